import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { DailyGoalProgress } from "@/domain/history/goalProgress";
import { formatInteger } from "@/format/numbers";
import { useFontScale } from "@/hooks/useFontScale";
import { spacing } from "@/theme/metrics";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { ProgressRing } from "./ProgressRing";

const RINGS = [
  { kind: "distanceM", icon: "flag", color: "accentText" },
  { kind: "kcal", icon: "zap", color: "heartRate" },
  { kind: "minutes", icon: "clock", color: "strokeRate" },
] as const;

const RING_DIAMETER = 42;
const LARGE_TEXT_RING_DIAMETER = 36;

/** Today's meters, calories and minutes against their goals. */
export function GoalRingsCard({ progress }: { progress: DailyGoalProgress }): ReactElement {
  const { t } = useTranslation();
  const diameter = useFontScale() > 1 ? LARGE_TEXT_RING_DIAMETER : RING_DIAMETER;

  return (
    <Card style={styles.card}>
      {RINGS.map(({ kind, icon, color }) => {
        const { value, goal, fraction } = progress[kind];
        const valueText = formatInteger(value);
        const unit = t(`rings.${kind}`);
        return (
          <View
            key={kind}
            accessible
            role="img"
            aria-label={t("rings.summary", { value: valueText, goal: formatInteger(goal), unit })}
            style={styles.goal}
          >
            <ProgressRing progress={fraction} color={color} icon={icon} diameter={diameter} />
            <View>
              <AppText variant="numberTiny">{valueText}</AppText>
              <AppText variant="caption" color="textMuted">
                {unit}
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
