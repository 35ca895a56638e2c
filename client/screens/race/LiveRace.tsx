import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ValueWithUnit } from "@/components/ValueWithUnit";
import type { Race } from "@/domain/race/ghost";
import { getRacePhase } from "@/domain/race/phase";
import { getPosition } from "@/domain/race/standing";
import { getPaceSeconds } from "@/domain/session/pace";
import { formatPace, formatPreciseDuration, formatPrecisePace } from "@/format/durations";
import { MISSING_VALUE } from "@/format/numbers";
import { formatMeters } from "@/format/quantities";
import { formatGap } from "@/format/race";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useMeasuredHeight } from "@/hooks/useMeasuredHeight";
import { HeroMetric } from "@/screens/liveSession/HeroMetric";
import { LiveSessionFrame } from "@/screens/liveSession/LiveSessionFrame";
import { POSITION_COLORS } from "@/screens/liveSession/positionColors";
import { useInlineNumberVariant } from "@/screens/liveSession/useInlineNumberVariant";
import { spacing } from "@/theme/metrics";

import { RaceMetricGrid, RaceMetricRow } from "./RaceMetrics";
import { RaceTrackCard } from "./RaceTrackCard";
import { useStanding } from "./useStanding";

/** Below it the metrics shrink to one row, which leaves the track its space. */
const MIN_HEIGHT_WITH_GRID = 500;

function GapMetric({ race }: { race: Race }): ReactElement {
  const { t } = useTranslation(["race", "common"]);
  const position = useStanding(({ gapM }) => getPosition(gapM)) ?? "level";
  const gapText = useStanding(({ gapM }) => formatGap(gapM)) ?? MISSING_VALUE;
  const isAwaitingFirstStroke = useLiveValue((live) => live.isAwaitingFirstStroke);
  const opponent = t(`live.opponent.${race.ghost.kind}`);
  return (
    <HeroMetric
      label={isAwaitingFirstStroke ? t("live.ready") : t(`live.${position}`, { opponent })}
      selectText={() => gapText}
      unit={t("common:units.m")}
      color={POSITION_COLORS[position]}
    />
  );
}

function FinishTimes({ race }: { race: Race }): ReactElement {
  const { t } = useTranslation("race");
  const projected = useStanding(({ projectedSeconds }) => formatPace(projectedSeconds));
  const variant = useInlineNumberVariant();
  const toBeat = formatPreciseDuration(race.ghost.seconds);
  return (
    <View style={styles.finishTimes}>
      <ValueWithUnit
        value={projected ?? MISSING_VALUE}
        unit={t("live.projected")}
        variant={variant}
      />
      <ValueWithUnit value={toBeat} unit={t("live.toBeat")} variant={variant} />
    </View>
  );
}

function RaceBody({ race }: { race: Race }): ReactElement {
  const [height, measureHeight] = useMeasuredHeight();
  return (
    <View onLayout={measureHeight} style={styles.body}>
      <View style={styles.gap}>
        <GapMetric race={race} />
      </View>
      <FinishTimes race={race} />
      <RaceTrackCard race={race} style={styles.track} />
      {height >= MIN_HEIGHT_WITH_GRID ? <RaceMetricGrid /> : <RaceMetricRow />}
    </View>
  );
}

/** Live Session for a race. */
export function LiveRace({ race }: { race: Race }): ReactElement {
  const { t } = useTranslation(["race", "common"]);
  const phase = useStanding((standing) => getRacePhase(race, standing)) ?? "racing";
  const pace = formatPrecisePace(getPaceSeconds(race.ghost.seconds, race.distanceM));
  return (
    <LiveSessionFrame
      runningLabel={t("common:session.titles.race", { distance: formatMeters(race.distanceM) })}
      runningFeedback={{
        text: t(`live.feedback.${phase}`, { pace }),
        icon: "flag",
        color: "accentText",
        isUrgent: phase === "finalStretch",
      }}
    >
      <RaceBody race={race} />
    </LiveSessionFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.sm },
  gap: { flex: 2.4, marginBottom: -spacing.sm },
  finishTimes: { flexDirection: "row", justifyContent: "space-between", gap: spacing.sm },
  track: { flex: 4.8 },
});
