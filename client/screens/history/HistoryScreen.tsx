import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { DeleteSessionSheet } from "@/components/history/DeleteSessionSheet";
import { HistoryLoadingState } from "@/components/history/HistoryLoadingState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import type { Session } from "@/domain/session/session";
import { useAllSessions } from "@/hooks/useAllSessions";
import { useIsScrolled } from "@/hooks/useIsScrolled";

import { SessionList } from "./SessionList";

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation(["history", "analysis", "common"]);
  const navigation = useNavigation();
  const sessions = useAllSessions();
  // The session is kept after the sheet is hidden, so that its name stays while the sheet closes.
  const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isScrolled, trackScroll] = useIsScrolled();
  const hasSessions = sessions !== null && sessions.length > 0;

  const requestDeletion = useCallback((session: Session) => {
    setSessionToDelete(session);
    setIsConfirming(true);
  }, []);

  return (
    <Screen
      title={t("common:tabs.History")}
      layout={hasSessions ? "bare" : "scroll"}
      isListScrolled={hasSessions && isScrolled}
      headerRight={
        hasSessions && (
          <IconButton
            icon="bar-chart-2"
            label={t("analysis:compare.title")}
            onPress={() => navigation.navigate("Compare")}
          />
        )
      }
    >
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
      {hasSessions && (
        <SessionList sessions={sessions} onDelete={requestDeletion} onScroll={trackScroll} />
      )}
      {sessionToDelete && (
        <DeleteSessionSheet
          session={sessionToDelete}
          visible={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
