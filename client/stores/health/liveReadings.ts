import { getMeasuredKcal } from "@/domain/health/watchEnergy";
import { HEART_RATE_TIMEOUT_MS } from "@/domain/heartRate/readings";
import type { Clock } from "@/services/clock/clock";
import type { HealthService } from "@/services/health/healthService";
import { didResolve } from "@/utils/didResolve";
import { unsubscribeAll, type Unsubscribe } from "@/utils/emitter";

import type { RecordingStore } from "../recording/recordingStore";
import { subscribeSessionActivity } from "../recording/sessionActivity";

const ENERGY_POLL_INTERVAL_MS = 20_000;

/** Reports the health store's heart rate and measured energy to the session in progress. */
export function subscribeLiveReadings(dependencies: {
  health: HealthService;
  clock: Clock;
  recording: RecordingStore;
}): void {
  const { health, clock, recording } = dependencies;
  let subscriptions: Unsubscribe[] = [];

  function subscribeHeartRate(): Unsubscribe {
    let reportedEpochMs: number | null = null;
    return health.subscribeHeartRate(({ epochMs, value }) => {
      const isStale = clock.getEpochMs() - epochMs > HEART_RATE_TIMEOUT_MS;
      if (isStale || epochMs === reportedEpochMs) return;
      reportedEpochMs = epochMs;
      recording.getState().reportHeartRate("health", value);
    });
  }

  async function reportEnergy(): Promise<void> {
    const { options } = recording.getState();
    if (!options) return;
    const range = { startMs: options.startedAtMs, endMs: clock.getEpochMs() };
    const kcal = getMeasuredKcal(await health.readWatchEnergy(range), range);
    const isSameSession = recording.getState().options?.id === options.id;
    if (kcal !== null && isSameSession) recording.getState().reportActiveEnergy(kcal);
  }

  subscribeSessionActivity(recording, (isSessionActive) => {
    unsubscribeAll(subscriptions);
    subscriptions = isSessionActive
      ? [
          subscribeHeartRate(),
          clock.scheduleInterval(() => void didResolve(reportEnergy()), ENERGY_POLL_INTERVAL_MS),
        ]
      : [];
  });
}
