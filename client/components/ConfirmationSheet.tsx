import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/metrics";

import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";

interface ConfirmationSheetProps {
  visible: boolean;
  title: string;
  /** Names the item and the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: "danger" | "primary";
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmVariant = "danger",
  loading,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet visible={visible} title={title} onClose={onCancel}>
      <AppText color="textMuted">{message}</AppText>
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          loading={loading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t("actions.cancel")} variant="text" onPress={onCancel} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
