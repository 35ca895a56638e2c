import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import type { IconName } from "@/components/Icon";
import { isInProgress } from "@/domain/session/sessionState";
import { useAppStore } from "@/hooks/useAppStore";

interface StartFooterProps {
  label: string;
  icon: IconName;
  /** Says what happens after the tap or, without a source, how to get one. */
  hint: string;
  hasSource: boolean;
  /** False when a monitor could not be the source. */
  canPair?: boolean;
  isStarting: boolean;
  onStart: () => void;
}

function HintedAction({ hint, children }: { hint: string; children: ReactNode }): ReactElement {
  return (
    <>
      <AppText variant="small" color="textMuted" align="center" aria-live="polite">
        {hint}
      </AppText>
      {children}
    </>
  );
}

/** The button that starts a race or a workout, or the step that has to come before it. */
export function StartFooter(props: StartFooterProps): ReactElement {
  const { label, icon, hint, hasSource, canPair = true, isStarting, onStart } = props;
  const { t } = useTranslation(["home", "monitor"]);
  const navigation = useNavigation();
  const sessionState = useAppStore("recording", (state) => state.sessionState);

  if (sessionState !== "idle" && !isStarting) {
    const isRecording = isInProgress(sessionState);
    return (
      <HintedAction hint={t(isRecording ? "blocked.inProgress" : "blocked.reviewPending")}>
        <Button
          label={t(isRecording ? "backToSession" : "review.action")}
          size="large"
          onPress={() => navigation.navigate(isRecording ? "LiveSession" : "Summary")}
        />
      </HintedAction>
    );
  }
  return (
    <HintedAction hint={hint}>
      {!hasSource && canPair && (
        <Button
          label={t("monitor:title")}
          icon="bluetooth"
          size="large"
          onPress={() => navigation.navigate("PairMonitor")}
        />
      )}
      <Button
        label={isStarting ? t("monitor:linkStatus.connecting") : label}
        variant="accent"
        icon={icon}
        size="large"
        disabled={!hasSource}
        loading={isStarting}
        onPress={onStart}
      />
    </HintedAction>
  );
}
