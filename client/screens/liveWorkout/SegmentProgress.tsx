import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { LiveNumber } from "@/components/session/LiveNumber";
import { ValueWithUnit } from "@/components/ValueWithUnit";
import type { PlannedSegment } from "@/domain/session/plannedSegment";
import { getLeadSeconds, getTargetPosition } from "@/domain/workouts/target";
import { formatDuration, formatPace } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { getMetersQuantity } from "@/format/quantities";
import { formatLead } from "@/format/workouts";
import { useLiveValue } from "@/hooks/useLiveValue";
import { POSITION_COLORS } from "@/screens/liveSession/positionColors";
import { useInlineNumberVariant } from "@/screens/liveSession/useInlineNumberVariant";
import { spacing } from "@/theme/metrics";
import type { NumberVariant } from "@/theme/typography";

import { selectLastRateText } from "./workoutSelectors";

interface FactsProps {
  /** The planned interval in progress or, in a rest, the one before it. */
  work?: PlannedSegment;
  variant: NumberVariant;
}

function SegmentProgressBar({ isRest }: { isRest: boolean }): ReactElement {
  const { t } = useTranslation("workouts");
  const percent = useLiveValue(({ segment }) => Math.floor((segment.progress ?? 0) * 100)) ?? 0;
  return (
    <ProgressBar
      progress={percent / 100}
      color={isRest ? "strokeRate" : "accent"}
      label={t(isRest ? "live.restProgress" : "live.progress")}
    />
  );
}

/** The quantity that the goal leaves open, then the targets. */
function WorkFacts({ work, variant }: FactsProps): ReactElement {
  const { t } = useTranslation(["workouts", "common"]);
  const { targetPaceSeconds = null, targetSpm = null } = work ?? {};
  const unit = useLiveValue(({ segment }) => segment.goal?.unit ?? null) ?? "seconds";
  return (
    <>
      {unit === "seconds" ? (
        <LiveNumber
          selectText={({ segment }, { source }) =>
            getMetersQuantity(Math.floor(segment.distanceM), source === "watch").value
          }
          unit={t("common:units.m")}
          variant={variant}
        />
      ) : (
        <LiveNumber
          selectText={({ segment }) => formatDuration(segment.seconds)}
          unit={t("common:captions.time")}
          variant={variant}
        />
      )}
      <View style={styles.targets}>
        {(targetPaceSeconds !== null || targetSpm !== null) && (
          <AppText variant="caption" color="textMuted">
            {t("live.target")}
          </AppText>
        )}
        {targetPaceSeconds !== null && (
          <ValueWithUnit
            value={formatPace(targetPaceSeconds)}
            variant={variant}
            color="accentText"
          />
        )}
        {targetSpm !== null && (
          <ValueWithUnit
            value={formatInteger(targetSpm)}
            unit={t("common:units.spm")}
            variant={variant}
            color="strokeRate"
          />
        )}
      </View>
    </>
  );
}

function RestFacts({ work, variant }: FactsProps): ReactElement {
  const { t } = useTranslation("workouts");
  const leadSeconds = useLiveValue(
    ({ lastInterval }) => lastInterval && getLeadSeconds(lastInterval, work),
  );
  return (
    <>
      <LiveNumber selectText={selectLastRateText} unit={t("live.lastRate")} variant={variant} />
      {leadSeconds !== null && (
        <AppText
          variant="button"
          color={POSITION_COLORS[getTargetPosition(leadSeconds)]}
          numberOfLines={1}
        >
          {formatLead(leadSeconds)}
        </AppText>
      )}
    </>
  );
}

/** The position in the current segment, above a line of facts about its interval. */
export function SegmentProgress(props: { work?: PlannedSegment; isRest: boolean }): ReactElement {
  const { work, isRest } = props;
  const variant = useInlineNumberVariant();
  const Facts = isRest ? RestFacts : WorkFacts;
  return (
    <View style={styles.container}>
      <SegmentProgressBar isRest={isRest} />
      <View style={styles.facts}>
        <Facts work={work} variant={variant} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  facts: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  targets: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
});
