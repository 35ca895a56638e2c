import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/Icon";
import { useAppStore } from "@/hooks/useAppStore";
import { useLiveStatus, useLiveValue } from "@/hooks/useLiveValue";
import type { ColorToken } from "@/theme/palettes";
import { CALIBRATION_STROKE_COUNT } from "@watch/strokeLength";

export interface Feedback {
  text: string;
  icon: IconName;
  color: ColorToken;
  /** The athlete has to act. */
  isUrgent: boolean;
}

const NOTE = { color: "accentText", isUrgent: false } as const;
const CUE = { color: "accentText", isUrgent: true } as const;
const WARNING = { color: "personalBest", isUrgent: true } as const;
const ERROR = { color: "danger", isUrgent: true } as const;

const MESSAGES = {
  awaitingStroke: { textKey: "live:feedback.awaitingStroke", icon: "play-circle", ...NOTE },
  neutral: { textKey: "live:feedback.neutral", icon: "activity", ...NOTE },
  calibrating: { textKey: "watch:calibrating", icon: "target", ...NOTE },
  steady: { textKey: "live:feedback.steady", icon: "activity", ...NOTE },
  autoPaused: { textKey: "live:feedback.autoPaused", icon: "pause-circle", ...NOTE },
  paused: { textKey: "live:feedback.paused", icon: "pause-circle", ...NOTE },
  connecting: { textKey: "live:feedback.connecting", icon: "bluetooth", ...NOTE },
  lowRate: { textKey: "coaching:cues.lowRate", icon: "chevrons-up", ...CUE },
  highRate: { textKey: "coaching:cues.highRate", icon: "chevrons-down", ...CUE },
  paceDrop: { textKey: "coaching:cues.paceDrop", icon: "trending-down", ...CUE },
  recovered: { textKey: "live:feedback.recovered", icon: "rotate-ccw", ...WARNING },
  skiingWhilePaused: {
    textKey: "coaching:alerts.skiingWhilePaused",
    icon: "pause-circle",
    ...ERROR,
  },
  monitorReconnecting: {
    textKey: "live:feedback.monitorReconnecting",
    icon: "bluetooth",
    ...WARNING,
  },
  monitorTimedOut: { textKey: "live:feedback.monitorTimedOut", icon: "bluetooth", ...ERROR },
  watchDisconnected: { textKey: "live:feedback.watchDisconnected", icon: "watch", ...WARNING },
  watchPausedDisconnected: { textKey: "watch:pausedDisconnected", icon: "watch", ...WARNING },
  checkpointFailed: { textKey: "live:feedback.checkpointFailed", icon: "hard-drive", ...ERROR },
} as const;

function useMessageName(): keyof typeof MESSAGES {
  const status = useLiveStatus() ?? "paused";
  const technique = useAppStore("coaching", (state) => state.feedback);
  const isSkiingWhilePaused = useLiveValue((live) => live.strokesWhilePaused > 0);
  const isPaused = useLiveValue((live) => live.state === "paused");
  const isLinkLost = useLiveValue((live) => live.isLinkLost);
  const hasCheckpointFailed = useAppStore("recording", (state) => state.hasCheckpointFailed);
  const isConnecting = useAppStore("recording", (state) => state.isConnecting);
  const hasBaseline = useAppStore("watch", (state) => Boolean(state.sync?.baseline));
  const isCalibrating = useLiveValue(
    (live, { source }) =>
      source === "watch" && !hasBaseline && live.strokes <= CALIBRATION_STROKE_COUNT,
  );

  if (isConnecting && isLinkLost) return "connecting";
  if (isSkiingWhilePaused) return "skiingWhilePaused";
  if (isPaused && status === "watchDisconnected") return "watchPausedDisconnected";
  if (isCalibrating && status === "running") return "calibrating";
  const name = status === "running" ? technique : status;
  return hasCheckpointFailed && !MESSAGES[name].isUrgent ? "checkpointFailed" : name;
}

/** `runningFeedback` replaces the technique messages that ask for no change. */
export function useFeedback(runningFeedback?: Feedback): Feedback {
  const { t } = useTranslation(["live", "coaching", "watch"]);
  const name = useMessageName();
  if (runningFeedback && (name === "neutral" || name === "steady")) return runningFeedback;
  const { textKey, ...appearance } = MESSAGES[name];
  return { text: t(textKey), ...appearance };
}
