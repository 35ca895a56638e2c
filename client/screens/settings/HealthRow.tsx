import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { HealthUses } from "@/components/health/HealthUses";
import { useHealthStatus } from "@/components/health/useHealthStatus";
import { ListRow } from "@/components/ListRow";

export function HealthRow(): ReactElement {
  const { t } = useTranslation();
  const { kind, name, label, title, message, action } = useHealthStatus();
  const [isOpen, setIsOpen] = useState(false);
  const isConnected = kind === "granted";
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <ListRow icon="heart" title={name} subtitle={label} onPress={() => setIsOpen(true)} />
      <BottomSheet visible={isOpen} title={name} onClose={closeSheet}>
        <AppText role="status" aria-live="polite" color="textMuted">
          <AppText variant="bodyStrong" color={isConnected ? "success" : "textPrimary"}>
            {title}
          </AppText>
          {`\n${message}`}
        </AppText>
        {kind !== "unavailable" && <HealthUses />}
        {action && <Button {...action} variant={isConnected ? "outline" : "primary"} />}
        <Button label={t("actions.close")} variant="text" onPress={closeSheet} />
      </BottomSheet>
    </>
  );
}
