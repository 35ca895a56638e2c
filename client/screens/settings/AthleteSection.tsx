import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { settingsSchema } from "@/domain/settings/settings";
import { useSettings } from "@/hooks/useSettings";

import { ChoiceRow } from "./ChoiceRow";
import { MaxHeartRateRow } from "./MaxHeartRateRow";
import { SettingsSection } from "./SettingsSection";
import { WeightRow } from "./WeightRow";

const { wrist, units } = settingsSchema.shape;

export function AthleteSection(): ReactElement {
  const { t } = useTranslation("settings");
  const [settings, updateSettings] = useSettings();
  return (
    <SettingsSection title={t("sections.athlete")}>
      <ChoiceRow
        icon="watch"
        title={t("wrist.title")}
        options={wrist.options.map((value) => ({ value, label: t(`wrist.${value}`) }))}
        value={settings.wrist}
        onChange={(value) => updateSettings({ wrist: value })}
      />
      <WeightRow />
      <MaxHeartRateRow />
      <ChoiceRow
        icon="globe"
        title={t("units.title")}
        options={units.options.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={settings.units}
        onChange={(value) => updateSettings({ units: value })}
      />
    </SettingsSection>
  );
}
