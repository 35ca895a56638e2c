import { isInProgress } from "@/domain/session/sessionState";

import { MAX_LATENCY_SECONDS } from "./distanceCounter";
import { addHeartRate } from "./heartRate";
import { advanceClock, passTimeWithoutReading } from "./idleTime";
import { addMeasuredEnergy } from "./measuredEnergy";
import { applyMonitorSample } from "./monitorInput";
import { applyEarlyTotal } from "./monitorTotals";
import { pauseRecording, resumeRecording, settlePendingStep } from "./pauses";
import { finishRecording } from "./progress";
import type { Recording } from "./recording";
import type { RecordingEvent, RecordingInput } from "./recordingEvent";
import { createStrokeCounter } from "./strokeCounter";
import { applyWatchReading } from "./watchInput";

/** Makes the next readings the new baselines. */
function clearCounters(recording: Recording): Recording {
  return { ...recording, distanceCounter: null, strokeCounter: createStrokeCounter() };
}

/** Whether the monitor's counters may have risen unobserved during a manual pause. */
function hasUnobservedPause({ pauseReason, distanceCounter, nowMs }: Recording): boolean {
  const silenceMs = nowMs - (distanceCounter?.readAtMs ?? nowMs);
  return pauseReason === "manual" && silenceMs > MAX_LATENCY_SECONDS * 1000;
}

function stopRecording(recording: Recording): Recording {
  const settled = settlePendingStep(passTimeWithoutReading(recording, true));
  return finishRecording(applyEarlyTotal(settled));
}

function applyInput(recording: Recording, input: RecordingInput): Recording {
  switch (input.type) {
    case "monitorSample":
      return applyMonitorSample(recording, input.sample);
    case "watchReading":
      return applyWatchReading(recording, input.reading);
    case "heartRate": {
      const { heartRates, nowMs } = recording;
      return { ...recording, heartRates: addHeartRate(heartRates, input.source, input.bpm, nowMs) };
    }
    case "activeEnergy":
      return addMeasuredEnergy(recording, input.kcal);
    case "tick":
      return passTimeWithoutReading(recording, false);
    case "pause":
      return pauseRecording(passTimeWithoutReading(recording, true), "manual");
    case "resume":
      return resumeRecording(hasUnobservedPause(recording) ? clearCounters(recording) : recording);
    case "stop":
      return stopRecording(recording);
    case "linkLost":
      return { ...recording, isLinkLost: true };
    case "linkTimeout":
      return pauseRecording({ ...recording, isLinkLost: true }, "linkTimeout");
    case "monitorChanged":
      return clearCounters(recording);
  }
}

/** The recorder: returns the recording after `event`. A finished recording no longer changes. */
export function applyEvent(recording: Recording, event: RecordingEvent): Recording {
  if (!isInProgress(recording.state)) return recording;
  return applyInput(advanceClock(recording, event.atMs), event);
}
