import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "./ConfirmationSheet";

interface UnsavedChangesSheetProps {
  hasChanges: boolean;
  /** Names what would be lost. */
  message: string;
}

/** While `hasChanges`, leaving the screen by any route asks first. */
export function UnsavedChangesSheet({
  hasChanges,
  message,
}: UnsavedChangesSheetProps): ReactElement {
  const { t } = useTranslation("history");
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      visible={blockedAction !== null}
      title={t("edit.discard.title")}
      message={message}
      confirmLabel={t("edit.discard.confirm")}
      cancelLabel={t("edit.discard.cancel")}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
