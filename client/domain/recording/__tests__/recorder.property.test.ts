import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { sessionSchema } from "@/domain/session/sessionSchema";
import { getSplits } from "@/domain/session/splits";
import { getLength } from "@/domain/session/timelineLookup";
import { timelineSchema } from "@/domain/session/timelineSchema";
import { buildPlannedSegment } from "@test/builders/recordingOptions";

import { checkpointSchema, getCheckpoint, recoverRecording } from "../checkpoint";
import { WORKOUT_PHASES } from "../monitorSample";
import { buildRecordedSession } from "../recordedSession";
import { applyEvent } from "../recorder";
import { createRecorderDriver, type RecorderDriver } from "./recorderDriver";

const PROPERTY_OPTIONS = { seed: 20_260_310, numRuns: 60 };

function generateAction<Value>(
  name: string,
  values: fc.Arbitrary<Value>,
  run: (driver: RecorderDriver, value: Value) => unknown,
) {
  return values.map((value) => ({
    name,
    value,
    run: (driver: RecorderDriver) => run(driver, value),
  }));
}

const durations = fc.integer({ min: 1, max: 40 });
const amounts = fc.integer({ min: 0, max: 3000 }).map((tenths) => tenths / 10);
const controls = fc.constantFrom("pause", "resume", "linkLost", "linkTimeout", "monitorChanged");

const actions = fc.oneof(
  {
    weight: 4,
    arbitrary: generateAction("ski", durations, (driver, seconds) => driver.ski(seconds, 4.3)),
  },
  generateAction("coast", durations, (driver, seconds) => driver.coast(seconds / 4, 2.1)),
  generateAction("idle", durations, (driver, seconds) => driver.idle(seconds)),
  generateAction("passTime", durations, (driver, seconds) => driver.passTime(seconds / 3)),
  generateAction("control", controls, (driver, type) => driver.send({ type })),
  generateAction("connect", fc.boolean(), (driver, isOn) => (driver.isConnected = isOn)),
  generateAction(
    "stepClock",
    fc.integer({ min: -99_000, max: 99_000 }),
    (driver, stepMs) => (driver.atMs += stepMs),
  ),
  generateAction("reset", fc.boolean(), (driver, isIntervalWorkout) =>
    driver.resetCounters({ isIntervalWorkout }),
  ),
  generateAction(
    "phase",
    fc.constantFrom(...WORKOUT_PHASES, undefined),
    (driver, phase) => (driver.monitor.workoutPhase = phase),
  ),
  generateAction("jump", amounts, (driver, distanceM) => (driver.monitor.distanceM = distanceM)),
  generateAction(
    "goal",
    fc.record({ unit: fc.constantFrom("meters", "seconds"), amount: durations }),
    (driver, goal) => (driver.monitor.workoutGoal = goal),
  ),
  generateAction("splitTotal", amounts, (driver, workDistanceM) =>
    driver.sendSample({
      splitTotal: { number: 1, workSeconds: 60, workDistanceM, restDistanceM: 0 },
    }),
  ),
  generateAction("restart", fc.constant(null), (driver) => {
    const { recording, atMs } = driver;
    const checkpoint = checkpointSchema.parse(JSON.parse(JSON.stringify(getCheckpoint(recording))));
    driver.recording = recoverRecording(checkpoint, recording.chunks, atMs);
  }),
);

const plannedSegments = fc
  .tuple(fc.constantFrom("work", "rest"), durations, fc.constantFrom("meters", "seconds", "kcal"))
  .map(([kind, amount, unit]) => buildPlannedSegment(kind, amount, unit));

const scripts = fc.record({
  autoPause: fc.boolean(),
  plan: fc.oneof(fc.constant([]), fc.array(plannedSegments, { maxLength: 8 })),
  steps: fc.array(actions, { maxLength: 40, size: "max" }),
});

type Script = typeof scripts extends fc.Arbitrary<infer Value> ? Value : never;

function runScript({ autoPause, plan, steps }: Script) {
  const driver = createRecorderDriver({ autoPause, plan: [...plan] });
  const history = steps.map(({ run }) => {
    run(driver);
    return driver.getLive();
  });
  return { history, recording: driver.recording, ...driver.stop() };
}

function assertForAnyScript(check: (result: ReturnType<typeof runScript>) => void) {
  fc.assert(
    fc.property(scripts, (script) => check(runScript(script))),
    PROPERTY_OPTIONS,
  );
}

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const isAscending = (values: number[]) =>
  values.every((value, index) => value >= (values[index - 1] ?? 0));

describe("for any order of events", () => {
  it("distance and moving time never decrease or become NaN", () => {
    assertForAnyScript(({ history }) => {
      expect(isAscending(history.map(({ distanceM }) => distanceM))).toBe(true);
      expect(isAscending(history.map(({ movingSeconds }) => movingSeconds))).toBe(true);
    });
  });

  it("there is one sample for each second of moving time, in ascending distance", () => {
    assertForAnyScript(({ session, timeline }) => {
      expect(timeline.samples.distanceM).toHaveLength(session.movingSeconds + 1);
      expect(isAscending(timeline.samples.distanceM)).toBe(true);
    });
  });

  it("the splits add up to the session's work", () => {
    assertForAnyScript(({ session, timeline }) => {
      const splits = getSplits(timeline);
      const expectedSeconds = splits.length > 0 ? session.workSeconds : 0;
      expect(sumValues(splits.map(({ distanceM }) => distanceM))).toBeCloseTo(
        session.workDistanceM,
        2,
      );
      expect(sumValues(splits.map(({ seconds }) => seconds))).toBeCloseTo(expectedSeconds, 2);
    });
  });

  it("work plus rest equals the session", () => {
    assertForAnyScript(({ session, timeline }) => {
      const rests = timeline.segments.filter(({ kind }) => kind === "rest").map(getLength);
      const restM = sumValues(rests.map(({ distanceM }) => distanceM));
      const restSeconds = sumValues(rests.map(({ seconds }) => seconds));
      expect(session.workDistanceM + restM).toBeCloseTo(session.distanceM, 2);
      expect(Math.floor(session.workSeconds + restSeconds + 0.001)).toBe(session.movingSeconds);
    });
  });

  it("the result is valid for storage", () => {
    assertForAnyScript(({ session, timeline }) => {
      expect(sessionSchema.parse(session)).toEqual(session);
      expect(timelineSchema.parse(timeline)).toEqual(timeline);
    });
  });

  it("a restart keeps everything up to its checkpoint", () => {
    assertForAnyScript(({ recording }) => {
      const checkpoint = checkpointSchema.parse(
        JSON.parse(JSON.stringify(getCheckpoint(recording))),
      );
      const recovered = recoverRecording(checkpoint, recording.chunks, 0);
      const stopped = applyEvent(recovered, { type: "stop", atMs: 0 });
      const { samples } = buildRecordedSession(recording).timeline;
      expect(buildRecordedSession(stopped).timeline.samples).toEqual(samples);
    });
  });
});
