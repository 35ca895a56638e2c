import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/Icon";
import { useAppStore } from "@/hooks/useAppStore";
import { useHaptics } from "@/hooks/useHaptics";

interface PauseControl {
  label: string;
  icon: IconName;
  /** Resume is waiting for the monitor or watch. */
  isConnecting: boolean;
  togglePause(): void;
}

export function usePauseControl(): PauseControl {
  const { t } = useTranslation("live");
  const haptics = useHaptics();
  const isPaused = useAppStore("recording", (state) => state.sessionState === "paused");
  const isConnecting = useAppStore("recording", (state) => state.isConnecting);
  const pause = useAppStore("recording", (state) => state.pause);
  const resume = useAppStore("recording", (state) => state.resume);

  return {
    label: t(isPaused ? "controls.resume" : "controls.pause"),
    icon: isPaused ? "play" : "pause",
    isConnecting: isPaused && isConnecting,
    togglePause() {
      haptics.playPattern("impact");
      if (isPaused) void resume();
      else pause();
    },
  };
}
