import { isInProgress } from "@/domain/session/sessionState";
import { getMonitorStats } from "@/domain/watch/monitorStats";
import type { Clock } from "@/services/clock/clock";
import type { WatchLink } from "@/services/watch/watchLink";

import type { RecordingStore } from "../recording/recordingStore";

/** Shows a monitor session on the watch, and takes the watch's heart rate and commands. */
export function subscribeMonitorMirror(dependencies: {
  link: WatchLink;
  clock: Clock;
  recording: RecordingStore;
}): void {
  const { link, clock, recording } = dependencies;
  let lastSentSecond = -1;

  function getMonitorSessionId(): string | null {
    const { sessionState, options } = recording.getState();
    return options?.source === "monitor" && isInProgress(sessionState) ? options.id : null;
  }

  function reportHeartRate(hr: number | null): void {
    if (hr !== null) recording.getState().reportHeartRate("watch", hr);
  }

  // Driven by the store and not by a timer, which a locked phone may not run.
  recording.subscribe(({ sessionState, options, live }, previousState) => {
    if (options?.source !== "monitor" || !live) return;
    if (previousState.sessionState === "idle" && sessionState === "running") link.openWatchApp();
    const second = Math.floor(clock.getMonotonicMs() / 1000);
    if (sessionState === previousState.sessionState && second === lastSentSecond) return;
    lastSentSecond = second;
    link.sendMonitorStats(options.id, getMonitorStats(live, options.plan));
  });

  link.onHeartRate(({ sessionId, hr }) => {
    if (sessionId === getMonitorSessionId()) reportHeartRate(hr);
    else link.stop(sessionId);
  });

  link.onCommand(({ sessionId, command }) => {
    if (sessionId === getMonitorSessionId()) void recording.getState()[command]();
  });

  // The monitor has priority. Once its own recording has stopped, the watch mirrors this session.
  link.onLiveStats(({ sessionId, stats }) => {
    if (getMonitorSessionId() === null || !isInProgress(stats.state)) return;
    reportHeartRate(stats.hr);
    link.stop(sessionId);
  });
}
