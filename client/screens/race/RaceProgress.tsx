import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import type { RaceMotion } from "@/components/race/RaceScene";
import type { Race } from "@/domain/race/ghost";
import { formatMeters } from "@/format/quantities";
import { formatGhostName } from "@/format/race";
import { useLiveValue } from "@/hooks/useLiveValue";
import { createStylesHook } from "@/theme/createStylesHook";
import { radii, spacing } from "@/theme/metrics";

import { useStanding } from "./useStanding";

/** The whole race as one bar, with a tick for the ghost, above both distances. */
export function RaceProgress({ race, motion }: { race: Race; motion: RaceMotion }): ReactElement {
  const { t } = useTranslation(["race", "common"]);
  const styles = useStyles();
  const { distanceM } = race;
  const { athleteM, ghostM } = motion;
  const isEstimated = useLiveValue((_live, { source }) => source === "watch") ?? false;
  const athleteWholeM = useStanding((standing) => Math.floor(standing.athleteM)) ?? 0;
  // Derived from the rounded gap, so that the two distances always differ by the gap on screen.
  const ghostWholeM = useStanding((standing) =>
    standing.ghostM === distanceM
      ? distanceM
      : Math.max(0, Math.floor(standing.athleteM) - Math.round(standing.gapM)),
  );
  const athleteStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: athleteM.get() / distanceM }],
  }));
  const ghostStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(100 * ghostM.get()) / distanceM}%` }],
  }));

  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={t("live.progress")}
        aria-valuemin={0}
        aria-valuemax={distanceM}
        aria-valuenow={athleteWholeM}
        style={styles.bar}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, athleteStyle]} />
        </View>
        <Animated.View style={[styles.ghostLayer, ghostStyle]}>
          <View style={styles.ghostTick} />
        </Animated.View>
      </View>
      <View style={styles.labels}>
        <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.name}>
          {formatGhostName(race.ghost)}
        </AppText>
        <AppText variant="numberTiny" color="strokeRate" style={styles.ghostDistance}>
          {formatMeters(ghostWholeM ?? 0)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t("common:you")}
        </AppText>
        <AppText variant="numberTiny" color="accentText">
          {formatMeters(athleteWholeM, isEstimated)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  bar: { height: spacing.lg, justifyContent: "center" },
  track: {
    height: spacing.sm,
    overflow: "hidden",
    borderRadius: radii.capsule,
    backgroundColor: colors.controlFill,
  },
  fill: { flex: 1, transformOrigin: "left", backgroundColor: colors.accent },
  ghostLayer: { position: "absolute", width: "100%", height: "100%" },
  ghostTick: {
    flex: 1,
    width: spacing.xs,
    marginLeft: -spacing.xxs,
    borderRadius: radii.capsule,
    backgroundColor: colors.strokeRate,
  },
  labels: { flexDirection: "row", alignItems: "baseline", gap: spacing.xs },
  name: { flexShrink: 1 },
  ghostDistance: { flexGrow: 1, flexShrink: 0 },
}));
