import type { MonitorSample } from "./monitorSample";

/** In order of priority. */
export const HEART_RATE_SOURCES = ["strap", "monitor", "watch", "health"] as const;
export type HeartRateSource = (typeof HEART_RATE_SOURCES)[number];

/** The cumulative totals of a recording that a watch owns. The watch decides when it pauses. */
export interface WatchReading {
  state: "running" | "autoPaused" | "paused";
  movingSeconds: number;
  distanceM: number;
  strokes: number;
  spm: number;
  speedMps: number;
}

export type RecordingInput =
  | { type: "monitorSample"; sample: MonitorSample }
  | { type: "watchReading"; reading: WatchReading }
  | { type: "heartRate"; source: HeartRateSource; bpm: number }
  /** Active energy that a watch has measured since the session's start. */
  | { type: "activeEnergy"; kcal: number }
  /** Lets time pass while no reading arrives. Send one every second. */
  | { type: "tick" }
  | { type: "pause" }
  | { type: "resume" }
  | { type: "stop" }
  /** The monitor disconnected or fell silent. The next sample restores the link. */
  | { type: "linkLost" }
  /** The retries after `linkLost` have ended without success. */
  | { type: "linkTimeout" }
  /** Later samples come from another monitor, whose counters are unrelated. */
  | { type: "monitorChanged" };

/** `atMs` is the Unix time of the injected clock. It may step in either direction. */
export type RecordingEvent = RecordingInput & { atMs: number };
