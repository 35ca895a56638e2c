import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Deferred } from "@/components/Deferred";
import { EmptyState } from "@/components/EmptyState";
import { HistoryLoadingState } from "@/components/history/HistoryLoadingState";
import { Screen } from "@/components/Screen";
import { useAllSessions } from "@/hooks/useAllSessions";

import { CompetitionSection } from "./CompetitionSection";
import { LifetimeSection } from "./LifetimeSection";
import { MilestonesSection } from "./MilestonesSection";
import { PersonalBestsSection } from "./PersonalBestsSection";

export function RecordsScreen(): ReactElement {
  const { t } = useTranslation(["records", "common"]);
  const navigation = useNavigation();
  const sessions = useAllSessions();
  const hasSessions = sessions !== null && sessions.length > 0;

  return (
    <Screen title={t("common:tabs.Records")}>
      {sessions === null && <HistoryLoadingState />}
      {sessions?.length === 0 && (
        <EmptyState
          title={t("empty.title")}
          message={t("empty.message")}
          action={{
            label: t("common:actions.goHome"),
            onPress: () => navigation.navigate("Tabs", { screen: "Home" }),
          }}
        />
      )}
      {sessions?.length === 0 && <CompetitionSection source="monitor" />}
      {hasSessions && <PersonalBestsSection sessions={sessions} />}
      {hasSessions && <LifetimeSection sessions={sessions} />}
      {hasSessions && (
        <Deferred>
          <MilestonesSection sessions={sessions} />
        </Deferred>
      )}
    </Screen>
  );
}
