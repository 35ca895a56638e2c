import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NicknameField } from "./NicknameField";
import { useNicknameForm } from "./useNicknameForm";
import { AppText } from "../AppText";
import { Button } from "../Button";

/** Relies on its parent's gap. */
export function JoinForm(): ReactElement {
  const { t } = useTranslation("leaderboards");
  const form = useNicknameForm();
  return (
    <>
      <NicknameField form={form} />
      <Button label={t("join.action")} loading={form.isSubmitting} onPress={form.submitForm} />
      <AppText variant="small" color="textMuted" align="center">
        {t("join.privacy")}
      </AppText>
    </>
  );
}
