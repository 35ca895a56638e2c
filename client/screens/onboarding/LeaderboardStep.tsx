import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { NicknameField } from "@/components/leaderboard/NicknameField";
import { PodiumIllustration } from "@/components/leaderboard/PodiumIllustration";
import { useNicknameForm } from "@/components/leaderboard/useNicknameForm";
import { useAppStore } from "@/hooks/useAppStore";

import { StepLayout, type StepProps } from "./StepLayout";

export function LeaderboardStep(props: StepProps): ReactElement {
  const { t } = useTranslation(["leaderboards", "onboarding"]);
  const isAvailable = useAppStore("leaderboard", (state) => state.isAvailable);
  const nickname = useAppStore("leaderboard", (state) => state.nickname);
  const form = useNicknameForm(props.onNext);
  const canJoin = isAvailable && nickname === null;

  return (
    <StepLayout
      {...props}
      illustration={<PodiumIllustration />}
      title={t(isAvailable ? "join.title" : "title")}
      message={t(isAvailable ? "join.message" : "unavailable.message")}
      footer={
        <Button
          label={t(canJoin ? "join.action" : "onboarding:continue")}
          size="large"
          loading={form.isSubmitting}
          onPress={canJoin ? form.submitForm : props.onNext}
        />
      }
    >
      {canJoin && <NicknameField form={form} />}
      {nickname !== null && <Banner tone="success" message={t("join.joined", { nickname })} />}
      {isAvailable && (
        <AppText variant="small" color="textMuted">
          {t("join.privacy")}
        </AppText>
      )}
    </StepLayout>
  );
}
