import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StartFooter } from "@/components/session/StartFooter";
import type { SessionSource } from "@/domain/session/session";
import { useAppStore } from "@/hooks/useAppStore";
import { useInputSource } from "@/hooks/useInputSource";

interface RaceSetupActionsProps {
  /** The source that a challenge demands. */
  requiredSource: SessionSource | undefined;
  /** The monitor is being reached before the race starts. */
  isConnecting: boolean;
  onStart: () => void;
}

/** The Race button, or the step that has to come before it. */
export function RaceSetupActions({
  requiredSource,
  isConnecting,
  onStart,
}: RaceSetupActionsProps): ReactElement {
  const { t } = useTranslation(["race", "live"]);
  const source = useInputSource().kind;
  const isStarting = useAppStore("race", (state) => state.isStarting) || isConnecting;
  const hasWatch = useAppStore("watch", (state) => state.isAvailable);
  const availability = { any: source !== null, monitor: source === "monitor", watch: hasWatch };
  const hasSource = availability[requiredSource ?? "any"];

  return (
    <StartFooter
      label={t("setup.start")}
      icon="flag"
      hint={t(hasSource ? "live:startHint" : `setup.noSource.${requiredSource ?? "any"}`)}
      hasSource={hasSource}
      canPair={requiredSource !== "watch"}
      isStarting={isStarting}
      onStart={onStart}
    />
  );
}
