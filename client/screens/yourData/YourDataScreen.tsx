import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { ExportRow } from "@/components/ExportRow";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { SectionLabel } from "@/components/SectionLabel";
import { MAX_BACKUP_BYTES, MAX_LOGBOOK_BYTES } from "@/domain/files/fileError";
import { formatFileSize } from "@/format/files";
import { useAppStore } from "@/hooks/useAppStore";
import type { RootScreenProps } from "@/navigation/routes";
import { isSessionRunning } from "@/stores/data/deleteAllData";

import { DeleteAllSheet } from "./DeleteAllSheet";
import { OverviewCard } from "./OverviewCard";

export function YourDataScreen({ navigation }: RootScreenProps<"YourData">): ReactElement {
  const { t } = useTranslation("data");
  const hasTransfer = useAppStore("data", (state) => state.transfer !== null);
  const pickLogbook = useAppStore("data", (state) => state.pickLogbook);
  const pickBackup = useAppStore("data", (state) => state.pickBackup);
  const createBackup = useAppStore("data", (state) => state.createBackup);
  const exportHistory = useAppStore("data", (state) => state.exportHistory);
  const hasSessions = useAppStore("history", (state) => state.sessions.length > 0);
  const isDeleteBlocked = useAppStore("recording", isSessionRunning);
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    if (hasTransfer) navigation.navigate("DataTransfer");
  }, [hasTransfer, navigation]);

  return (
    <Screen title={t("title")} onBack={navigation.goBack} testID="your-data-screen">
      <OverviewCard />
      <SectionLabel label={t("sections.bringIn")} />
      <RowGroup>
        <ListRow
          icon="download"
          title={t("import.title")}
          subtitle={t("import.subtitle")}
          onPress={pickLogbook}
        />
        <ListRow
          icon="rotate-ccw"
          title={t("restore.title")}
          subtitle={t("restore.subtitle")}
          onPress={pickBackup}
        />
      </RowGroup>
      <AppText variant="small" color="textMuted">
        {t("import.help", {
          logbookLimit: formatFileSize(MAX_LOGBOOK_BYTES),
          backupLimit: formatFileSize(MAX_BACKUP_BYTES),
        })}
      </AppText>
      <SectionLabel label={t("sections.takeOut")} />
      <RowGroup>
        <ListRow
          icon="archive"
          title={t("backup.title")}
          subtitle={t("backup.subtitle")}
          onPress={createBackup}
        />
        {hasSessions && <ExportRow kind="history" onPress={exportHistory} />}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="trash-2"
          title={t("delete.title")}
          titleColor={isDeleteBlocked ? "textSubtle" : "danger"}
          subtitle={t(isDeleteBlocked ? "delete.unavailable" : "delete.subtitle")}
          hasChevron={false}
          disabled={isDeleteBlocked}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <DeleteAllSheet visible={isConfirming} onClose={() => setIsConfirming(false)} />
    </Screen>
  );
}
