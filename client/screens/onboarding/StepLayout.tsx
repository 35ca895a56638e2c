import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RidgeLine } from "@/components/art/RidgeLine";
import { Button } from "@/components/Button";
import { ProgressBar } from "@/components/ProgressBar";
import { Screen } from "@/components/Screen";
import { spacing } from "@/theme/metrics";

import { StepHeading } from "./StepHeading";

/** What each entry of `ONBOARDING_STEPS` receives, and passes on to `StepLayout`. */
export interface StepProps {
  /** From 1. */
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
  /** Opens the next step, or ends onboarding after the last. Skip calls it too. */
  onNext: () => void;
}

interface StepLayoutProps extends StepProps {
  /** Drawn over the ridge line, in the height that the content leaves. */
  illustration: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

const PROGRESS_WIDTH = 132;
const MIN_ILLUSTRATION_HEIGHT = 96;

export function StepLayout(props: StepLayoutProps): ReactElement {
  const { stepNumber, stepCount, onBack, onNext, illustration, title, message } = props;
  const { t } = useTranslation("onboarding");
  return (
    <Screen
      onBack={onBack}
      headerCenter={
        <ProgressBar
          progress={stepNumber / stepCount}
          label={t("progress", { stepNumber, stepCount })}
          style={styles.progress}
        />
      }
      headerRight={<Button label={t("skip")} variant="text" size="small" onPress={onNext} />}
      footer={props.footer}
      contentStyle={styles.content}
    >
      <View aria-hidden style={styles.illustrationArea}>
        <RidgeLine style={styles.ridge} />
        <View style={StyleSheet.absoluteFill}>{illustration}</View>
      </View>
      <StepHeading title={title} message={message} />
      {props.children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  progress: { width: PROGRESS_WIDTH },
  illustrationArea: {
    flexGrow: 1,
    minHeight: MIN_ILLUSTRATION_HEIGHT,
    marginHorizontal: -spacing.lg,
  },
  ridge: { ...StyleSheet.absoluteFill, top: "12%" },
});
