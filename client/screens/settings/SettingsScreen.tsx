import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/Screen";

import { AppSection } from "./AppSection";
import { AthleteSection } from "./AthleteSection";
import { ConnectionsSection } from "./ConnectionsSection";
import { GoalsSection } from "./GoalsSection";
import { LeaderboardSection } from "./LeaderboardSection";
import { SessionSection } from "./SessionSection";
import { SubscriptionSection } from "./SubscriptionSection";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.Settings")} testID="settings-screen">
      <ConnectionsSection />
      <AthleteSection />
      <SessionSection />
      <GoalsSection />
      <LeaderboardSection />
      <SubscriptionSection />
      <AppSection />
    </Screen>
  );
}
