import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/SwitchRow";
import { STROKE_TIMEOUT_MS } from "@/domain/session/sessionState";
import { SETTING_RANGES } from "@/domain/settings/settings";
import { useSettings } from "@/hooks/useSettings";

import { NumberSettingRow } from "./NumberSettingRow";
import { SettingsSection } from "./SettingsSection";

export function SessionSection(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const [{ voice, spokenSplits, autoPause, minSpm, maxSpm }, updateSettings] = useSettings();
  const unit = t("common:units.spm");
  return (
    <SettingsSection title={t("sections.session")}>
      <SwitchRow
        icon="volume-2"
        title={t("voice.title")}
        subtitle={t("voice.subtitle")}
        value={voice}
        onValueChange={(value) => updateSettings({ voice: value })}
      />
      <SwitchRow
        icon="message-circle"
        title={t("spokenSplits.title")}
        subtitle={t(voice ? "spokenSplits.subtitle" : "spokenSplits.needsVoice")}
        value={spokenSplits}
        onValueChange={(value) => updateSettings({ spokenSplits: value })}
      />
      <SwitchRow
        icon="pause"
        title={t("autoPause.title")}
        subtitle={t("autoPause.subtitle", { seconds: STROKE_TIMEOUT_MS / 1000 })}
        value={autoPause}
        onValueChange={(value) => updateSettings({ autoPause: value })}
      />
      <NumberSettingRow
        icon="activity"
        title={t("strokeRate.title")}
        value={`${minSpm}–${maxSpm} ${unit}`}
        description={t("strokeRate.description")}
        fields={{
          minSpm: { label: t("strokeRate.min"), unit, value: minSpm, range: SETTING_RANGES.minSpm },
          maxSpm: { label: t("strokeRate.max"), unit, value: maxSpm, range: SETTING_RANGES.maxSpm },
        }}
        rule={{
          name: "maxSpm",
          message: t("strokeRate.order"),
          isMet: (values) => values.minSpm < values.maxSpm,
        }}
        onSave={updateSettings}
      />
    </SettingsSection>
  );
}
