import { buildRecordedSession } from "@/domain/recording/recordedSession";
import { applyEvent } from "@/domain/recording/recorder";
import {
  type Recording,
  type RecordingOptions,
  startRecording,
} from "@/domain/recording/recording";
import type { RecordingInput, WatchReading } from "@/domain/recording/recordingEvent";
import { estimatePowerW } from "@/domain/session/calories";
import { PACE_DISTANCE_M } from "@/domain/session/pace";
import type { RecordedSession } from "@/domain/session/recordedSession";

import { buildRecordingOptions } from "./recordingOptions";

/** A constant, or a function of the distance so far. */
type Profile = number | ((distanceM: number) => number);

export interface SessionScript extends Partial<Omit<RecordingOptions, "startedAtMs">> {
  startedAt?: string;
  /** The session ends at `distanceM`, `seconds` or the end of `plan`; without any, at 2,000 m. */
  distanceM?: number;
  seconds?: number;
  paceSeconds?: Profile;
  spm?: Profile;
  /** The level that the heart rate approaches during work. Absent for no heart rate. */
  hr?: Profile;
  /** Manual pauses, at whole seconds of moving time. */
  pauses?: { atSeconds: number; durationSeconds: number }[];
}

const REST_SPEED_MPS = 1.2;
const REST_SPM = 20;
const REST_HR_FRACTION = 0.72;
const HR_TIME_CONSTANT_SECONDS = 25;

function evaluateProfile(profile: Profile, distanceM: number): number {
  return typeof profile === "number" ? profile : profile(distanceM);
}

function toInput({ options }: Recording, reading: WatchReading): RecordingInput {
  if (options.source === "watch") return { type: "watchReading", reading };
  const { distanceM, strokes, spm, speedMps } = reading;
  const powerW = Math.round(estimatePowerW(speedMps));
  const sample = { distanceM, strokeCount: strokes, spm, speedMps, powerW, dragFactor: 105 };
  return { type: "monitorSample", sample };
}

/** Skis `script` through the real recorder, with one reading a second, and returns it as saved. */
export function recordSession(script: SessionScript = {}): RecordedSession {
  const {
    startedAt = "2026-03-10T07:00:00.000Z",
    seconds: endSeconds = Infinity,
    distanceM: endM = script.seconds !== undefined || script.plan?.length ? Infinity : 2000,
    paceSeconds = 120,
    spm = 38,
    hr,
    pauses = [],
    ...options
  } = script;
  let atMs = Date.parse(startedAt);
  let recording = startRecording(buildRecordingOptions({ ...options, startedAtMs: atMs }));
  const applyInput = (input: RecordingInput): void => {
    recording = applyEvent(recording, { ...input, atMs });
  };
  let reading: WatchReading = {
    state: "running",
    movingSeconds: 0,
    distanceM: 0,
    strokes: 0,
    spm: 0,
    speedMps: 0,
  };
  let exactStrokes = 0;
  let bpm = hr === undefined ? 0 : REST_HR_FRACTION * evaluateProfile(hr, 0);
  applyInput(toInput(recording, reading));

  while (recording.state !== "finished") {
    const { movingSeconds, distanceM } = reading;
    const isRest = recording.segment.kind === "rest";
    const speedMps = isRest
      ? REST_SPEED_MPS
      : PACE_DISTANCE_M / evaluateProfile(paceSeconds, distanceM);
    const rate = isRest ? REST_SPM : evaluateProfile(spm, distanceM);
    const stepSeconds = Math.min(1, endSeconds - movingSeconds, (endM - distanceM) / speedMps);
    atMs += stepSeconds * 1000;
    exactStrokes += (rate * stepSeconds) / 60;
    reading = {
      state: "running",
      movingSeconds: movingSeconds + stepSeconds,
      distanceM: distanceM + speedMps * stepSeconds,
      strokes: Math.ceil(exactStrokes - 1e-9),
      spm: Math.round(rate),
      speedMps,
    };
    if (hr !== undefined) {
      const targetBpm = evaluateProfile(hr, distanceM) * (isRest ? REST_HR_FRACTION : 1);
      bpm += (targetBpm - bpm) / HR_TIME_CONSTANT_SECONDS;
      applyInput({ type: "heartRate", source: "strap", bpm });
    }
    applyInput(toInput(recording, reading));

    const pause = pauses.find(({ atSeconds }) => atSeconds === reading.movingSeconds);
    if (pause) {
      applyInput({ type: "pause" });
      atMs += pause.durationSeconds * 1000;
      applyInput(toInput(recording, { ...reading, state: "paused" }));
      applyInput({ type: "resume" });
    }
    if (stepSeconds < 1) applyInput({ type: "stop" });
  }

  const { session, timeline } = buildRecordedSession(recording);
  return { session: { ...session, state: "saved" }, timeline };
}
