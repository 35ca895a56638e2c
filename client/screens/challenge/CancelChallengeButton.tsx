import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { formatChallengeError } from "@/format/challenges";
import { useAppStore } from "@/hooks/useAppStore";
import { useServerMutation } from "@/hooks/useServerQueries";

export function CancelChallengeButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation("challenges");
  const navigation = useNavigation();
  const showToast = useAppStore("toast", (state) => state.showToast);
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useServerMutation((queries) => queries.cancelChallenge(code));

  async function cancelChallenge(): Promise<void> {
    try {
      await cancellation.mutateAsync();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showToast("error", formatChallengeError(error));
    }
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        label={t("cancel.action")}
        variant="dangerText"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t("cancel.title")}
        message={t("cancel.message", { code })}
        confirmLabel={t("cancel.confirm")}
        cancelLabel={t("cancel.keep")}
        loading={cancellation.isPending}
        onConfirm={() => void cancelChallenge()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
