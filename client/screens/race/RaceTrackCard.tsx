import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Pill } from "@/components/Pill";
import { MARKER_INTERVAL_M, RaceScene, VISIBLE_RANGE_M } from "@/components/race/RaceScene";
import type { Race } from "@/domain/race/ghost";
import { formatInteger } from "@/format/numbers";
import { formatMeters, joinQuantity } from "@/format/quantities";
import { useLiveStatus, useLiveValue } from "@/hooks/useLiveValue";
import { spacing } from "@/theme/metrics";

import { RaceProgress } from "./RaceProgress";
import { useRaceMotion } from "./useRaceMotion";
import { useStanding } from "./useStanding";

/** Points to a ghost that is out of view. */
function EdgeIndicator(): ReactElement | null {
  const gapM = useStanding(({ gapM }) => Math.abs(gapM) > VISIBLE_RANGE_M && Math.round(gapM));
  if (!gapM) return null;
  const side = gapM > 0 ? "left" : "right";
  return (
    <View aria-hidden style={[styles.indicator, styles[side]]} testID={`ghost-off-${side}`}>
      <Pill
        label={formatMeters(Math.abs(gapM))}
        color="textInverse"
        fill="strokeRate"
        leading={<Icon name={`chevrons-${side}`} size="small" color="textInverse" />}
      />
    </View>
  );
}

function HeartRateBadge(): ReactElement | null {
  const { t } = useTranslation();
  const hr = useLiveValue((live) => live.hr);
  if (hr === null) return null;
  return (
    <View style={[styles.badge, styles.left]}>
      <Pill
        label={joinQuantity({ value: formatInteger(hr), unit: t("units.bpm") })}
        fill="cardBottom"
        leading={<Icon name="heart" size="small" color="heartRate" />}
      />
    </View>
  );
}

interface RaceTrackCardProps {
  race: Race;
  style: StyleProp<ViewStyle>;
}

export function RaceTrackCard({ race, style }: RaceTrackCardProps): ReactElement {
  const motion = useRaceMotion(race);
  const markerIndex = useStanding(({ athleteM }) => Math.round(athleteM / MARKER_INTERVAL_M)) ?? 0;
  const status = useLiveStatus();
  const isInterrupted = status !== "running" && status !== "awaitingStroke";

  return (
    <Card highlighted={!isInterrupted} padded={false} style={style} testID="race-track">
      <View style={styles.scene}>
        <View style={[styles.scene, isInterrupted && styles.interrupted]}>
          <RaceScene
            distanceM={race.distanceM}
            motion={motion}
            nearestMarkerM={markerIndex * MARKER_INTERVAL_M}
          />
        </View>
        <HeartRateBadge />
        <EdgeIndicator />
      </View>
      <RaceProgress race={race} motion={motion} />
    </Card>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  interrupted: { opacity: 0.45 },
  badge: { position: "absolute", top: spacing.sm },
  indicator: { position: "absolute", bottom: "24%" },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
});
