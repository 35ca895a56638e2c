import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { SessionRow } from "@/components/SessionRow";
import { getSessionDay } from "@/domain/history/calendarDay";
import { formatRelativeDay } from "@/format/dates";
import { useAppStore } from "@/hooks/useAppStore";
import { useRecordSessionIds } from "@/hooks/useRecordSessionIds";
import { useToday } from "@/hooks/useToday";

import { WeekCard } from "./WeekCard";

/** This week and the last session, or the reason why there are none. */
export function RecentTraining(): ReactElement {
  const { t } = useTranslation(["home", "common"]);
  const navigation = useNavigation();
  const today = useToday();
  const recordSessionIds = useRecordSessionIds();
  const lastSession = useAppStore("history", (state) => state.sessions[0]);
  const hasLoadFailed = useAppStore("history", (state) => state.hasLoadFailed);
  const loadAll = useAppStore("history", (state) => state.loadAll);

  if (lastSession === undefined && hasLoadFailed) {
    return (
      <EmptyState
        icon="alert-triangle"
        title={t("loadFailed.title")}
        message={t("loadFailed.message")}
        action={{ label: t("common:actions.retry"), onPress: () => void loadAll() }}
      />
    );
  }
  if (lastSession === undefined) {
    return <EmptyState title={t("empty.title")} message={t("empty.message")} />;
  }

  return (
    <>
      <WeekCard />
      <SectionLabel label={t("lastSession")} />
      <RowGroup>
        <SessionRow
          session={lastSession}
          dayLabel={formatRelativeDay(getSessionDay(lastSession), today, "dayMonth")}
          isRecord={recordSessionIds.has(lastSession.id)}
          onPress={() => navigation.navigate("SessionDetail", { sessionId: lastSession.id })}
          testID="last-session"
        />
      </RowGroup>
    </>
  );
}
