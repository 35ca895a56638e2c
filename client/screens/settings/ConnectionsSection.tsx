import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HealthRow } from "./HealthRow";
import { MonitorRow } from "./MonitorRow";
import { SettingsSection } from "./SettingsSection";
import { StrapRow } from "./StrapRow";
import { WatchRows } from "./WatchRows";

export function ConnectionsSection(): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <SettingsSection title={t("sections.connections")}>
      <MonitorRow />
      <StrapRow />
      <WatchRows />
      <HealthRow />
    </SettingsSection>
  );
}
