import type { LiveValues } from "@/domain/recording/liveValues";
import type { SessionSource } from "@/domain/session/session";

/** The state of a session in progress, as the athlete sees it. */
export type LiveStatus =
  | "awaitingStroke"
  | "running"
  | "autoPaused"
  | "paused"
  | "recovered"
  | "monitorReconnecting"
  | "monitorTimedOut"
  | "watchDisconnected";

export function getLiveStatus(live: LiveValues, source: SessionSource): LiveStatus {
  if (source === "watch" && live.isLinkLost) return "watchDisconnected";
  if (live.pauseReason === "recovery") return "recovered";
  if (live.pauseReason === "linkTimeout" && live.isLinkLost) return "monitorTimedOut";
  if (live.state === "paused") return "paused";
  if (live.isLinkLost) return "monitorReconnecting";
  if (live.isAwaitingFirstStroke) return "awaitingStroke";
  return live.state === "autoPaused" ? "autoPaused" : "running";
}
