import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { HistoryLoadingState } from "@/components/history/HistoryLoadingState";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { MIN_COMPARED_SESSIONS } from "@/domain/analysis/comparison";
import { useAllSessions } from "@/hooks/useAllSessions";
import type { RootScreenProps } from "@/navigation/routes";

import { RangeComparison } from "./RangeComparison";
import { SelectionComparison } from "./SelectionComparison";

const MODES = ["sessions", "range"] as const;

export function CompareScreen({ navigation, route }: RootScreenProps<"Compare">): ReactElement {
  const { t } = useTranslation("analysis");
  const sessions = useAllSessions();
  const [mode, setMode] = useState<(typeof MODES)[number]>("sessions");

  function renderContent(): ReactElement {
    if (sessions === null) return <HistoryLoadingState />;
    if (sessions.length < MIN_COMPARED_SESSIONS) {
      return <EmptyState title={t("compare.empty.title")} message={t("compare.empty.message")} />;
    }
    return (
      <>
        <SegmentedControl
          label={t("compare.modeLabel")}
          options={MODES.map((value) => ({ value, label: t(`compare.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {mode === "range" ? (
          <RangeComparison sessions={sessions} />
        ) : (
          <SelectionComparison
            sessions={sessions}
            sessionIds={route.params?.sessionIds}
            onChange={(sessionIds) => navigation.setParams({ sessionIds })}
          />
        )}
      </>
    );
  }

  return (
    <Screen title={t("compare.title")} onBack={navigation.goBack} testID="compare">
      {renderContent()}
    </Screen>
  );
}
