import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { settingsSchema } from "@/domain/settings/settings";
import { useSettings } from "@/hooks/useSettings";

import { ChoiceRow } from "./ChoiceRow";
import { SettingsSection } from "./SettingsSection";
import appConfig from "../../../app.json";

const THEMES = settingsSchema.shape.theme.options;

export function AppSection(): ReactElement {
  const { t } = useTranslation(["settings", "data"]);
  const navigation = useNavigation();
  const [{ theme }, updateSettings] = useSettings();
  return (
    <SettingsSection title={t("sections.app")}>
      <ChoiceRow
        icon="moon"
        title={t("theme.title")}
        options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={theme}
        onChange={(value) => updateSettings({ theme: value })}
      />
      <ListRow
        icon="database"
        title={t("data:title")}
        subtitle={t("data:subtitle")}
        onPress={() => navigation.navigate("YourData")}
      />
      <ListRow
        icon="shield"
        title={t("privacy.title")}
        subtitle={t("privacy.subtitle")}
        onPress={() => navigation.navigate("Privacy")}
      />
      <ListRow icon="info" title={t("version")} value={appConfig.expo.version} />
    </SettingsSection>
  );
}
