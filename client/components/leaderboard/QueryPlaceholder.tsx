import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "@/hooks/useAppStore";

import { EmptyState } from "../EmptyState";
import { LoadingState } from "../LoadingState";

/** The loading, offline or error state of a query that has no data. */
export function QueryPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation(["leaderboards", "common"]);
  const isOnline = useAppStore("leaderboard", (state) => state.isOnline);

  if (!query.isError || query.isFetching) return <LoadingState />;
  if (!isOnline) {
    return <EmptyState icon="wifi-off" title={t("offline.title")} message={t("offline.message")} />;
  }
  return (
    <EmptyState
      icon="cloud-off"
      title={t("error.title")}
      message={t("error.message")}
      action={{ label: t("common:actions.retry"), onPress: () => void query.refetch() }}
    />
  );
}
