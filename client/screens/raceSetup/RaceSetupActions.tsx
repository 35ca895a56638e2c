import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import type { SessionSource } from "@/domain/session/session";
import { isInProgress } from "@/domain/session/sessionState";
import { useAppStore } from "@/hooks/useAppStore";
import { useInputSource } from "@/hooks/useInputSource";

interface RaceSetupActionsProps {
  /** The source that a challenge demands. */
  requiredSource: SessionSource | undefined;
  /** The monitor is being reached before the race starts. */
  isConnecting: boolean;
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

/** The Race button, or the step that has to come before it. */
export function RaceSetupActions({
  requiredSource,
  isConnecting,
  onStart,
}: RaceSetupActionsProps): ReactElement {
  const { t } = useTranslation(["race", "home"]);
  const navigation = useNavigation();
  const source = useInputSource().kind;
  const sessionState = useAppStore("recording", (state) => state.sessionState);
  const isStarting = useAppStore("race", (state) => state.isStarting) || isConnecting;
  const hasWatch = useAppStore("watch", (state) => state.isAvailable);
  const availability = { any: source !== null, monitor: source === "monitor", watch: hasWatch };
  const hasSource = availability[requiredSource ?? "any"];

  if (sessionState !== "idle" && !isStarting) {
    const isRecording = isInProgress(sessionState);
    return (
      <HintedAction hint={t(isRecording ? "setup.inProgress" : "setup.reviewPending")}>
        <Button
          label={t(isRecording ? "home:backToSession" : "home:review.action")}
          size="large"
          onPress={() => navigation.navigate(isRecording ? "LiveSession" : "Summary")}
        />
      </HintedAction>
    );
  }
  return (
    <HintedAction
      hint={t(hasSource ? "setup.startHint" : `setup.noSource.${requiredSource ?? "any"}`)}
    >
      {!hasSource && requiredSource !== "watch" && (
        <Button
          label={t("home:pairMonitor")}
          icon="bluetooth"
          size="large"
          onPress={() => navigation.navigate("PairMonitor")}
        />
      )}
      <Button
        label={t(isStarting ? "home:connecting" : "setup.start")}
        variant="accent"
        icon="flag"
        size="large"
        disabled={!hasSource}
        loading={isStarting}
        onPress={onStart}
      />
    </HintedAction>
  );
}
