import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import type { PlannedSegment } from "@/domain/session/plannedSegment";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useMeasuredHeight } from "@/hooks/useMeasuredHeight";
import { HeroMetric } from "@/screens/liveSession/HeroMetric";
import { SecondaryMetrics } from "@/screens/liveSession/SecondaryMetrics";
import { spacing } from "@/theme/metrics";

import { SegmentProgress } from "./SegmentProgress";
import { RestRows, TotalsRow, WorkRows } from "./WorkoutMetrics";
import { selectRemainingText } from "./workoutSelectors";

interface IntervalBodyProps {
  /** The planned interval in progress or, in a rest, the one before it. */
  work?: PlannedSegment;
  /** Shown above the numbers. */
  children?: ReactNode;
}

/** A shorter body leaves out the session's totals, so that the interval's numbers stay large. */
const MIN_HEIGHT_WITH_TOTALS = 500;
const HERO_UNIT_KEYS = { meters: "common:units.m", kcal: "common:units.kcal" } as const;

/** The numbers of the current interval or rest, whether the app or the monitor runs it. */
export function IntervalBody({ work, children }: IntervalBodyProps): ReactElement {
  const { t } = useTranslation(["workouts", "live", "common"]);
  const [height, measureHeight] = useMeasuredHeight();
  const isRest = useLiveValue(({ segment }) => segment.kind) === "rest";
  const unit = useLiveValue(({ segment }) => segment.goal?.unit ?? null);
  const workLabel = t(unit ? "live:metrics.toGo" : "live:metrics.time");
  const hasTotals = height >= MIN_HEIGHT_WITH_TOTALS;

  return (
    <View onLayout={measureHeight} style={styles.body}>
      {children}
      <View style={styles.remaining}>
        <HeroMetric
          label={isRest ? t("live.rest") : workLabel}
          selectText={selectRemainingText}
          unit={unit && unit !== "seconds" ? t(HERO_UNIT_KEYS[unit]) : undefined}
          color={isRest ? "strokeRate" : "textPrimary"}
        />
        <SegmentProgress work={work} isRest={isRest} />
      </View>
      <Card padded={false} style={hasTotals ? styles.fullGrid : styles.shortGrid}>
        {isRest ? <RestRows /> : <WorkRows />}
        {hasTotals && (
          <>
            <Divider />
            <TotalsRow />
            <Divider />
            <SecondaryMetrics />
          </>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.sm },
  remaining: { flex: 3 },
  fullGrid: { flex: 5 },
  shortGrid: { flex: 2.9 },
});
