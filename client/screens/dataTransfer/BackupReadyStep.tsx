import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { formatFileSize } from "@/format/files";
import { useAppStore } from "@/hooks/useAppStore";
import type { BackupResult } from "@/stores/data/transfer";

import { TotalsCard } from "./TotalsCard";
import { TransferLayout } from "./TransferLayout";

export function BackupReadyStep({
  file,
  totals,
  missingTimelineCount,
}: BackupResult): ReactElement {
  const { t } = useTranslation("data");
  const shareBackup = useAppStore("data", (state) => state.shareBackup);
  const isSharing = useAppStore("data", (state) => state.activeExport === "backup");
  return (
    <TransferLayout
      task="backup"
      action={{ label: t("backup.share"), icon: "share", loading: isSharing, onPress: shareBackup }}
      closeLabel="close"
    >
      <TotalsCard label={t("backup.label")} caption={t("backup.contents")} totals={totals} />
      <RowGroup>
        <ListRow icon="file-text" title={file.name} subtitle={formatFileSize(file.sizeBytes)} />
      </RowGroup>
      {missingTimelineCount > 0 && (
        <Banner
          tone="warning"
          message={t("backup.missingTimelines", { count: missingTimelineCount })}
        />
      )}
      <Banner tone="info" title={t("backup.noticeTitle")} message={t("backup.notice")} />
    </TransferLayout>
  );
}
