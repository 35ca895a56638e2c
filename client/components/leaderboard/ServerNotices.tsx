import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getCalendarDay } from "@/domain/history/calendarDay";
import { formatRelativeDay } from "@/format/dates";
import { useFormatters } from "@/format/useFormatters";
import { useAppContext } from "@/hooks/useAppContext";
import { useAppStore } from "@/hooks/useAppStore";
import type { StoredQueryResult } from "@/hooks/useServerQueries";
import { useToday } from "@/hooks/useToday";

import { Banner } from "../Banner";

/** Banners for an outdated result, queued scores and a refusal. Relies on its parent's gap. */
export function ServerNotices({ query }: { query: StoredQueryResult<unknown> }): ReactElement {
  const { t } = useTranslation(["leaderboards", "common"]);
  const { clock } = useAppContext().services;
  const { formatStartTime } = useFormatters();
  const today = useToday();
  const state = useAppStore("leaderboard", (leaderboard) => leaderboard);
  const { isOnline, refusal, pendingSubmissionCount, pendingWithdrawalCount } = state;

  function formatLastUpdate(fetchedAtMs: number): string {
    const utcOffsetMinutes = clock.getUtcOffsetMinutes();
    return t("lastUpdated", {
      day: formatRelativeDay(getCalendarDay(fetchedAtMs, utcOffsetMinutes), today),
      time: formatStartTime({ startedAt: new Date(fetchedAtMs).toISOString(), utcOffsetMinutes }),
    });
  }

  function retryRequests(): void {
    void state.synchronize();
    void query.refetch();
  }

  const retryAction = { label: t("common:actions.retry"), onPress: retryRequests };
  return (
    <>
      {query.data && (query.isError || !isOnline) && (
        <Banner
          tone="warning"
          icon={isOnline ? "cloud-off" : "wifi-off"}
          title={t(isOnline ? "error.title" : "offline.title")}
          message={formatLastUpdate(query.data.fetchedAtMs)}
          action={isOnline ? retryAction : undefined}
        />
      )}
      {pendingSubmissionCount > 0 && (
        <Banner
          tone="info"
          icon="upload-cloud"
          message={t("pendingScores", { count: pendingSubmissionCount })}
        />
      )}
      {pendingWithdrawalCount > 0 && (
        <Banner
          tone="info"
          icon="clock"
          message={t("pendingWithdrawals", { count: pendingWithdrawalCount })}
        />
      )}
      {refusal !== null && (
        <Banner
          tone="error"
          message={t(`refusals.${refusal}`)}
          onDismiss={() => void state.dismissRefusal()}
        />
      )}
    </>
  );
}
