import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "@/hooks/useAppStore";

import { EmptyState } from "../EmptyState";
import { LoadingState } from "../LoadingState";

/** Shown while `useAllSessions` returns null: a spinner, or the read error with a retry. */
export function HistoryLoadingState(): ReactElement {
  const { t } = useTranslation(["history", "common"]);
  const hasLoadFailed = useAppStore("history", (state) => state.hasLoadFailed);
  const loadAll = useAppStore("history", (state) => state.loadAll);

  if (!hasLoadFailed) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-triangle"
      title={t("loadFailed.title")}
      message={t("loadFailed.message")}
      action={{ label: t("common:actions.retry"), onPress: () => void loadAll() }}
    />
  );
}
