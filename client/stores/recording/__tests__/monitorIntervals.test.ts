import { describe, expect, test } from "vitest";

import {
  findFastestInterval,
  getIntervalResults,
  getIntervalTotal,
} from "@/domain/workouts/intervalResults";
import { launchPairedPhone, skiSession } from "@test/stores/recordingActions";

const THREE_BY_200 = {
  goal: { unit: "meters", amount: 200 },
  intervals: { count: 3, restSeconds: 30 },
};

/** An interval takes 50 s. */
async function skiProgram(seconds, program = THREE_BY_200) {
  const app = await launchPairedPhone();
  app.phone.monitor.programWorkout(program);
  await skiSession(app, seconds);
  return app;
}

async function skiAfterMenu({ phone }, program, paceSeconds, seconds) {
  phone.athlete.stopSkiing();
  await phone.clock.advanceTime(15_000);
  phone.monitor.programWorkout(program);
  await phone.clock.advanceTime(5_000);
  phone.athlete.setEffort({ paceSeconds });
  phone.athlete.startSkiing();
  await phone.clock.advanceTime(seconds * 1_000);
}

async function skiProgramAfterWarmUp(seconds) {
  const app = await launchPairedPhone();
  app.phone.athlete.setEffort({ paceSeconds: 180 });
  await skiSession(app, 120);
  await skiAfterMenu(app, THREE_BY_200, 125, seconds);
  return app;
}

function getSegment({ recording }) {
  return recording.getState().live.segment;
}

function stopSession({ recording }) {
  recording.getState().stop();
  return recording.getState().finished;
}

describe("an interval that is programmed on the PM5", () => {
  test("counts its meters down", async () => {
    expect(getSegment(await skiProgram(20)).remaining).toBeCloseTo(120, -1);
  });

  test("counts its seconds down", async () => {
    const program = { ...THREE_BY_200, goal: { unit: "seconds", amount: 60 } };
    expect(getSegment(await skiProgram(20, program)).remaining).toBeCloseTo(40, 0);
  });

  test("counts its rest down", async () => {
    expect(getSegment(await skiProgram(60)).remaining).toBeCloseTo(20, 0);
  });

  test("is unfinished when the athlete stops within it", async () => {
    const results = getIntervalResults(stopSession(await skiProgram(90)).timeline);
    expect(results.map(({ isComplete }) => isComplete)).toEqual([true, false]);
  });

  test("is finished when it ends the workout", async () => {
    const results = getIntervalResults(stopSession(await skiProgram(220)).timeline);
    expect(results.map(({ isComplete }) => isComplete)).toEqual([true, true, true]);
  });
});

describe("a warm-up before the PM5's intervals", () => {
  test("does not advance the live interval number", async () => {
    expect(getSegment(await skiProgramAfterWarmUp(20)).intervalNumber).toBe(1);
  });

  test("has a result without a number", async () => {
    const { timeline } = stopSession(await skiProgramAfterWarmUp(220));
    expect(getIntervalResults(timeline).map(({ number }) => number)).toEqual([null, 1, 2, 3]);
  });

  test("is not in the session's interval count", async () => {
    expect(stopSession(await skiProgramAfterWarmUp(220)).session.intervalCount).toBe(3);
  });

  test("is not in the average pace of the intervals", async () => {
    const { timeline } = stopSession(await skiProgramAfterWarmUp(220));
    expect(getIntervalTotal(timeline).paceSeconds).toBeCloseTo(125, 0);
  });
});

test("a sprint after the PM5's intervals is not the fastest interval", async () => {
  const app = await skiProgram(220);
  await skiAfterMenu(app, null, 100, 20);
  const results = getIntervalResults(stopSession(app).timeline);
  expect(findFastestInterval(results).paceSeconds).toBeCloseTo(125, 0);
});
