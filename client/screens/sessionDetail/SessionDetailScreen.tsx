import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Deferred } from "@/components/Deferred";
import { EmptyState } from "@/components/EmptyState";
import { HistoryLoadingState } from "@/components/history/HistoryLoadingState";
import { Screen } from "@/components/Screen";
import { SessionTotals } from "@/components/session/SessionTotals";
import { ShareSessionButton } from "@/components/share/ShareSessionButton";
import { DistanceCorrectionCard } from "@/components/watch/DistanceCorrectionCard";
import { useAllSessions } from "@/hooks/useAllSessions";
import { useSavedSession } from "@/hooks/useSavedSession";
import type { RootScreenProps } from "@/navigation/routes";

import { DeleteSection } from "./DeleteSection";
import { HeadingSection } from "./HeadingSection";
import { NoteSection } from "./NoteSection";
import { TimelineSections } from "./TimelineSections";

export function SessionDetailScreen({
  navigation,
  route,
}: RootScreenProps<"SessionDetail">): ReactElement {
  const { t } = useTranslation("history");
  const isHistoryLoaded = useAllSessions() !== null;
  const session = useSavedSession(route.params.sessionId);

  if (!session) {
    return (
      <Screen title={t("detail.title")} onBack={navigation.goBack}>
        {isHistoryLoaded ? (
          <EmptyState title={t("detail.notFound.title")} message={t("detail.notFound.message")} />
        ) : (
          <HistoryLoadingState />
        )}
      </Screen>
    );
  }

  const hasNote = session.note !== "";
  return (
    <Screen
      title={t("detail.title")}
      onBack={navigation.goBack}
      headerRight={<ShareSessionButton session={session} />}
      testID="session-detail"
    >
      <HeadingSection session={session} />
      <SessionTotals session={session} />
      {session.distanceEstimated && (
        <AppText variant="small" color="textMuted" align="center">
          {t("detail.estimatedNotice")}
        </AppText>
      )}
      <DistanceCorrectionCard session={session} />
      {hasNote && <NoteSection session={session} />}
      <TimelineSections session={session} />
      <Deferred>
        {!hasNote && <NoteSection session={session} />}
        <DeleteSection session={session} />
      </Deferred>
    </Screen>
  );
}
