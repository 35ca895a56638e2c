import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { SegmentedControl } from "@/components/SegmentedControl";
import { settingsSchema } from "@/domain/settings/settings";
import { useSettings } from "@/hooks/useSettings";

import { StepLayout, type StepProps } from "./StepLayout";
import { WristIllustration } from "./WristIllustration";

const WRISTS = settingsSchema.shape.wrist.options;

export function WristStep(props: StepProps): ReactElement {
  const { t } = useTranslation(["onboarding", "settings"]);
  const [settings, updateSettings] = useSettings();
  const [wrist, setWrist] = useState(settings.wrist);

  function saveWrist(): void {
    updateSettings({ wrist });
    props.onNext();
  }

  return (
    <StepLayout
      {...props}
      illustration={<WristIllustration wrist={wrist} />}
      title={t("wrist.title")}
      message={t("wrist.message")}
      footer={<Button label={t("continue")} size="large" onPress={saveWrist} />}
    >
      <SegmentedControl
        label={t("wrist.title")}
        options={WRISTS.map((value) => ({ value, label: t(`settings:wrist.${value}`) }))}
        value={wrist}
        onChange={setWrist}
      />
    </StepLayout>
  );
}
