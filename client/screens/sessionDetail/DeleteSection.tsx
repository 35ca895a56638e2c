import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { DeleteSessionSheet } from "@/components/history/DeleteSessionSheet";
import type { Session } from "@/domain/session/session";

export function DeleteSection({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t("actions.delete")}
        icon="trash-2"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <DeleteSessionSheet
        session={session}
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDeleted={navigation.goBack}
      />
    </>
  );
}
