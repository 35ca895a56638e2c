import { describe, expect, it } from "vitest";

import { getLength } from "@/domain/session/timelineLookup";
import { buildPlannedSegment } from "@test/builders/recordingOptions";

import { createRecorderDriver } from "./recorderDriver";

describe("a race", () => {
  const race = { plan: [buildPlannedSegment("work", 500, "meters")], arcadeTarget: 500 as const };

  it("starts its clock with the first stroke, also when auto-pause is off", () => {
    const driver = createRecorderDriver({ ...race, autoPause: false });
    driver.idle(30);
    driver.ski(2);
    expect(driver.getLive()).toMatchObject({ isAwaitingFirstStroke: false, movingSeconds: 2 });
  });

  it("gives no head start from a flywheel that coasted before it", () => {
    const driver = createRecorderDriver(race);
    driver.coast(4, 3);
    driver.idle(3);
    driver.ski(2);
    expect(driver.getLive().distanceM).toBe(8);
  });

  it("finishes by itself at the interpolated time", () => {
    const driver = createRecorderDriver(race);
    driver.ski(140, 3.9);
    expect(driver.stop().session).toMatchObject({
      mode: "arcade",
      distanceM: 500,
      workSeconds: 128.205,
      fastestWindows: { 500: { startSeconds: 0, seconds: 128.21 } },
    });
  });

  it("has a result but no best after a pause", () => {
    const driver = createRecorderDriver(race);
    driver.ski(60);
    driver.idle(20);
    driver.ski(80);
    const { distanceM, fastestWindows } = driver.stop().session;
    expect({ distanceM, fastestWindows }).toEqual({ distanceM: 500, fastestWindows: {} });
  });
});

describe("guided intervals", () => {
  const plan = [
    buildPlannedSegment("work", 101, "meters"),
    buildPlannedSegment("rest", 30, "seconds"),
    buildPlannedSegment("work", 20, "seconds"),
  ];

  it("end exactly at their meters and seconds", () => {
    const driver = createRecorderDriver({ plan });
    driver.ski(100);
    expect(driver.stop().timeline.segments.map(getLength)).toEqual([
      { seconds: 25.25, distanceM: 101 },
      { seconds: 30, distanceM: 120 },
      { seconds: 20, distanceM: 80 },
    ]);
  });

  it("end exactly at their calories", () => {
    const driver = createRecorderDriver({ plan: [buildPlannedSegment("work", 5, "kcal")] });
    driver.ski(60);
    expect(driver.getLive().kcal).toBeCloseTo(5, 6);
  });

  it("report the progress of the current segment", () => {
    const driver = createRecorderDriver({ plan });
    driver.ski(40);
    expect(driver.getLive().segment).toMatchObject({
      kind: "rest",
      planIndex: 1,
      intervalNumber: 1,
      remaining: 15.25,
    });
  });

  it("report the last interval's result during the rest", () => {
    const driver = createRecorderDriver({ plan });
    driver.ski(40);
    expect(driver.getLive().lastInterval).toEqual({
      number: 1,
      seconds: 25.25,
      distanceM: 101,
      strokes: 13,
    });
  });

  it("do not auto-pause in a rest", () => {
    const driver = createRecorderDriver({ plan });
    driver.ski(26);
    driver.idle(29);
    expect(driver.getLive()).toMatchObject({ state: "running", movingSeconds: 55 });
  });

  it("auto-pause when the athlete does not start after a rest", () => {
    const driver = createRecorderDriver({ plan });
    driver.ski(26);
    driver.idle(60);
    expect(driver.getLive()).toMatchObject({ state: "autoPaused", segment: { planIndex: 2 } });
  });

  it("leave rest out of the averages", () => {
    const driver = createRecorderDriver({ plan });
    driver.ski(26);
    driver.idle(29);
    driver.ski(30);
    expect(driver.getLive().avgPaceSeconds).toBeCloseTo(125, 6);
  });

  it("take precedence over the monitor's intervals", () => {
    const driver = createRecorderDriver({ plan }, { isIntervalWorkout: true });
    driver.ski(10);
    driver.monitor.workoutPhase = "rest";
    driver.ski(4);
    expect(driver.getLive().segment).toMatchObject({ kind: "work", distanceM: 56 });
  });
});
