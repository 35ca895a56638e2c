import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { useAppStore } from "@/hooks/useAppStore";

export function PairedMonitorSection(): ReactElement | null {
  const { t } = useTranslation("monitor");
  const name = useAppStore("monitor", (state) => state.pairedMonitor?.name);
  const linkStatus = useAppStore("monitor", (state) => state.linkStatus);
  const forgetMonitor = useAppStore("monitor", (state) => state.forgetMonitor);
  const [isConfirming, setIsConfirming] = useState(false);
  if (name === undefined) return null;

  function confirmForget(): void {
    setIsConfirming(false);
    void forgetMonitor();
  }

  return (
    <>
      <SectionLabel label={t("paired.heading")} />
      <RowGroup>
        <ListRow
          leading={
            <IconTile icon="monitor" color={linkStatus === "connected" ? "success" : "textMuted"} />
          }
          title={name}
          subtitle={t(`linkStatus.${linkStatus}`)}
          trailing={
            <Button
              label={t("paired.forget")}
              aria-label={t("paired.forgetLabel", { name })}
              variant="outline"
              size="small"
              onPress={() => setIsConfirming(true)}
            />
          }
        />
      </RowGroup>
      <ConfirmationSheet
        visible={isConfirming}
        title={t("paired.forgetTitle")}
        message={t("paired.forgetMessage", { name })}
        confirmLabel={t("paired.forgetConfirm")}
        onConfirm={confirmForget}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
