import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SETTING_RANGES } from "@/domain/settings/settings";
import { formatInteger } from "@/format/numbers";
import { joinQuantity } from "@/format/quantities";
import { useActivityRings } from "@/hooks/useActivityRings";
import { useSettings } from "@/hooks/useSettings";

import { NumberSettingRow } from "./NumberSettingRow";
import { SettingsSection } from "./SettingsSection";

const GOALS = [
  { name: "dailyGoalM", icon: "flag", activityGoalName: null },
  { name: "dailyGoalKcal", icon: "zap", activityGoalName: "moveGoalKcal" },
  { name: "dailyGoalMinutes", icon: "clock", activityGoalName: "exerciseGoalMinutes" },
] as const;

export function GoalsSection(): ReactElement {
  const { t } = useTranslation("settings");
  const [settings, updateSettings] = useSettings();
  const rings = useActivityRings();
  return (
    <SettingsSection title={t("sections.goals")}>
      {GOALS.map(({ name, icon, activityGoalName }) => {
        const unit = t(`goals.${name}.unit`);
        const formatGoal = (goal: number): string =>
          joinQuantity({ value: formatInteger(goal), unit });
        const activityGoal = activityGoalName && rings?.[activityGoalName];
        const value = settings[name];
        return (
          <NumberSettingRow
            key={name}
            icon={icon}
            title={t(`goals.${name}.title`)}
            subtitle={
              activityGoal ? t("goals.fromActivity", { goal: formatGoal(activityGoal) }) : undefined
            }
            value={formatGoal(value)}
            description={t(`goals.${name}.description`)}
            fields={{ goal: { label: t("goals.label"), unit, value, range: SETTING_RANGES[name] } }}
            onSave={({ goal }) => updateSettings({ [name]: goal })}
          />
        );
      })}
    </SettingsSection>
  );
}
