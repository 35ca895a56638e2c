import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { HistoryLoadingState } from "@/components/history/HistoryLoadingState";
import { Screen } from "@/components/Screen";
import { useAllSessions } from "@/hooks/useAllSessions";
import { useSavedSession } from "@/hooks/useSavedSession";
import type { RootScreenProps } from "@/navigation/routes";

import { SessionSections } from "./SessionSections";

export function SessionDetailScreen({
  navigation,
  route,
}: RootScreenProps<"SessionDetail">): ReactElement {
  const { t } = useTranslation("history");
  const isHistoryLoaded = useAllSessions() !== null;
  const session = useSavedSession(route.params.sessionId);

  return (
    <Screen title={t("detail.title")} onBack={navigation.goBack} testID="session-detail">
      {session && <SessionSections session={session} />}
      {!session && !isHistoryLoaded && <HistoryLoadingState />}
      {!session && isHistoryLoaded && (
        <EmptyState title={t("detail.notFound.title")} message={t("detail.notFound.message")} />
      )}
    </Screen>
  );
}
