import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { HealthUses } from "@/components/health/HealthUses";
import { useHealthStatus } from "@/components/health/useHealthStatus";
import { useAppContext } from "@/hooks/useAppContext";

import { HealthIllustration } from "./HealthIllustration";
import { StepLayout, type StepProps } from "./StepLayout";

/** Moves on by itself when everything is allowed. Any other answer is explained first. */
export function HealthStep(props: StepProps): ReactElement {
  const { t } = useTranslation(["onboarding", "health"]);
  const navigation = useNavigation();
  const { health } = useAppContext().stores;
  const { kind, name, title, message, action } = useHealthStatus();
  const [isRequesting, setIsRequesting] = useState(false);
  const canRequest = kind === "undetermined";
  const isGranted = kind === "granted";

  async function requestAccess(): Promise<void> {
    setIsRequesting(true);
    await health.getState().requestAccess();
    setIsRequesting(false);
    if (health.getState().access === "granted") props.onNext();
  }

  return (
    <StepLayout
      {...props}
      illustration={<HealthIllustration />}
      title={t("health.title", { name })}
      message={t("health.message")}
      footer={
        <Button
          label={canRequest ? t("health:actions.connect", { name }) : t("continue")}
          size="large"
          loading={isRequesting}
          onPress={canRequest ? () => void requestAccess() : props.onNext}
        />
      }
    >
      {canRequest ? (
        <HealthUses />
      ) : (
        <Banner
          tone={isGranted ? "success" : "info"}
          title={title}
          message={message}
          action={isGranted ? undefined : action}
        />
      )}
      <Button
        label={t("health.privacy")}
        icon="shield"
        variant="text"
        size="small"
        onPress={() => navigation.navigate("Privacy")}
      />
    </StepLayout>
  );
}
