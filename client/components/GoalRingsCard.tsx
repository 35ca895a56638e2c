import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { DailyGoalProgress } from "@/domain/history/goalProgress";
import { formatInteger } from "@/format/numbers";
import { markEstimate } from "@/format/quantities";
import { useFontScale } from "@/hooks/useFontScale";
import { spacing } from "@/theme/metrics";
import { LARGE_FONT_SCALE } from "@/theme/typography";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { ProgressRing } from "./ProgressRing";

const RINGS = [
  { kind: "distanceM", icon: "flag", color: "accent" },
  { kind: "kcal", icon: "zap", color: "caloriesRing" },
  { kind: "minutes", icon: "clock", color: "minutesRing" },
] as const;

interface GoalRingsCardProps {
  progress: DailyGoalProgress;
  isDistanceEstimated?: boolean;
  isAnimated?: boolean;
}

const RING_DIAMETER = 42;
const COMPACT_RING_DIAMETER = 34;
/** From this distance the three values no longer fit beside full-size rings on a small phone. */
const COMPACT_DISTANCE_M = 20_000;

/** Today's meters, calories and minutes against their goals. */
export function GoalRingsCard({
  progress,
  isDistanceEstimated = false,
  isAnimated,
}: GoalRingsCardProps): ReactElement {
  const { t } = useTranslation();
  const isCompact =
    useFontScale() >= LARGE_FONT_SCALE || progress.distanceM.value >= COMPACT_DISTANCE_M;
  const diameter = isCompact ? COMPACT_RING_DIAMETER : RING_DIAMETER;

  return (
    <Card style={styles.card}>
      {RINGS.map(({ kind, icon, color }) => {
        const { value, goal, fraction } = progress[kind];
        const valueText = markEstimate(
          formatInteger(value),
          kind === "distanceM" && isDistanceEstimated,
        );
        const unit = t(`rings.${kind}`);
        return (
          <View
            key={kind}
            accessible
            role="img"
            aria-label={t("rings.summary", { value: valueText, goal: formatInteger(goal), unit })}
            style={styles.goal}
          >
            <ProgressRing
              progress={fraction}
              color={color}
              icon={icon}
              diameter={diameter}
              isAnimated={isAnimated}
            />
            <View>
              <AppText variant="numberTiny">{valueText}</AppText>
              <AppText variant="caption" color="textMuted">
                {t(`rings.captions.${kind}`)}
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", justifyContent: "space-between", paddingVertical: spacing.md },
  goal: { flexDirection: "row", alignItems: "center", gap: spacing.sm - spacing.xxs },
});
