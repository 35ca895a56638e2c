import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import type { IconName } from "@/components/Icon";
import { MAX_NOTE_LENGTH } from "@/domain/history/sessionText";
import { sumSessions } from "@/domain/history/totals";
import { SKIP_REASONS, type SkipReason } from "@/domain/logbook/importPlan";
import { formatRowProblem } from "@/format/files";
import { formatInteger } from "@/format/numbers";
import { joinDetails } from "@/format/sessions";
import { useAppStore } from "@/hooks/useAppStore";
import type { ImportReview } from "@/stores/data/transfer";

import { PreviewList } from "./PreviewList";
import { RefusedFileBanners } from "./RefusedFileBanners";
import { SessionPreview } from "./SessionPreview";
import { TotalsCard } from "./TotalsCard";
import { TransferLayout } from "./TransferLayout";

const SKIP_ICONS: Record<SkipReason, IconName> = {
  otherMachine: "slash",
  alreadyImported: "check",
  repeated: "copy",
  recorded: "monitor",
  unreadable: "alert-triangle",
};
const INITIAL_UNREADABLE_ROW_COUNT = 5;
const MAX_MACHINE_NAME_COUNT = 6;

export function ImportReviewStep({ plan, fileNames, refusedFiles }: ImportReview): ReactElement {
  const { t } = useTranslation("data");
  const confirmImport = useAppStore("data", (state) => state.confirmImport);
  const pickLogbook = useAppStore("data", (state) => state.pickLogbook);
  const { sessions, skippedCounts, truncatedNoteCount, garbledTextCount } = plan;
  const hasSessions = sessions.length > 0;
  const machines = plan.otherMachines.slice(0, MAX_MACHINE_NAME_COUNT).join(", ");
  const confirmLabel = t("import.confirm", {
    count: sessions.length,
    formattedCount: formatInteger(sessions.length),
  });
  const action = hasSessions
    ? { label: confirmLabel, onPress: confirmImport }
    : { label: t("transfer.chooseAgain"), onPress: pickLogbook };

  return (
    <TransferLayout task="import" action={action} closeLabel={hasSessions ? "cancel" : "close"}>
      <TotalsCard
        label={t(hasSessions ? "import.label" : "import.nothingLabel")}
        caption={t("import.files", { count: fileNames.length, name: fileNames[0] })}
        totals={sumSessions(sessions)}
      />
      <RefusedFileBanners files={refusedFiles} />
      {garbledTextCount > 0 && (
        <Banner tone="warning" message={t("import.garbledText", { count: garbledTextCount })} />
      )}
      {truncatedNoteCount > 0 && (
        <Banner
          tone="info"
          message={t("import.truncatedNotes", {
            count: truncatedNoteCount,
            limit: formatInteger(MAX_NOTE_LENGTH),
          })}
        />
      )}
      <PreviewList
        label={t("import.skipped")}
        items={SKIP_REASONS.filter((reason) => skippedCounts[reason] > 0)}
        initialRowCount={SKIP_REASONS.length}
        getRow={(reason) => ({
          icon: SKIP_ICONS[reason],
          title: t(`skipReasons.${reason}.title`),
          subtitle: t(`skipReasons.${reason}.subtitle`, { machines }),
          value: formatInteger(skippedCounts[reason]),
        })}
      />
      <PreviewList
        label={t("import.unreadableRows")}
        items={plan.unreadableRows}
        initialRowCount={INITIAL_UNREADABLE_ROW_COUNT}
        getRow={({ fileName, line, problem }) => ({
          title: joinDetails(t("import.line", { line }), fileNames.length > 1 && fileName),
          subtitle: formatRowProblem(problem),
        })}
      />
      <SessionPreview sessions={sessions} />
      {hasSessions && (
        <AppText variant="small" color="textMuted">
          {t("import.notice")}
        </AppText>
      )}
    </TransferLayout>
  );
}
