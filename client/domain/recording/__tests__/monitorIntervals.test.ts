import { describe, expect, it } from "vitest";

import type { Timeline } from "@/domain/session/timeline";
import { getLength } from "@/domain/session/timelineLookup";

import { createRecorderDriver, type RecorderDriver } from "./recorderDriver";

function startIntervals(amount: number, unit: "meters" | "seconds") {
  return createRecorderDriver({}, { isIntervalWorkout: true, workoutGoal: { unit, amount } });
}

function sendSplitTotal(driver: RecorderDriver, workDistanceM: number, restDistanceM = 0) {
  driver.sendSample({ splitTotal: { number: 1, workSeconds: 20, workDistanceM, restDistanceM } });
}

function listSegments({ segments }: Timeline) {
  return segments.map((segment) => {
    const { seconds, distanceM } = getLength(segment);
    return `${segment.kind} ${distanceM.toFixed(1)} m ${seconds.toFixed(2)} s`;
  });
}

describe("intervals programmed on the monitor", () => {
  function skiIntoRest() {
    const driver = startIntervals(81, "meters");
    driver.ski(20);
    driver.monitor.workoutPhase = "rest";
    driver.move(4);
    return driver;
  }

  it("become work and rest segments that meet exactly at the goal", () => {
    const driver = skiIntoRest();
    driver.ski(10, 2);
    driver.resetCounters({ workoutPhase: "work" });
    driver.ski(10);
    expect(listSegments(driver.stop().timeline)).toEqual([
      "work 81.0 m 20.25 s",
      "rest 21.0 m 10.25 s",
      "work 40.0 m 10.00 s",
    ]);
  });

  it("end a time interval exactly at its duration", () => {
    const driver = startIntervals(20.25, "seconds");
    driver.ski(20);
    driver.monitor.workoutPhase = "rest";
    driver.move(4);
    expect(listSegments(driver.stop().timeline)[0]).toBe("work 81.0 m 20.25 s");
  });

  it("end a calorie interval midway between two readings", () => {
    const driver = createRecorderDriver({}, { isIntervalWorkout: true });
    driver.ski(20);
    driver.monitor.workoutPhase = "rest";
    driver.move(4);
    expect(listSegments(driver.stop().timeline)[0]).toBe("work 81.0 m 20.25 s");
  });

  it("count rest meters in the total but not in the work", () => {
    const driver = skiIntoRest();
    driver.ski(10, 2);
    expect(driver.stop().session).toMatchObject({ distanceM: 102, workDistanceM: 81 });
  });

  it("keep running through a rest without strokes", () => {
    const driver = skiIntoRest();
    driver.idle(60);
    expect(driver.getLive()).toMatchObject({ state: "running", movingSeconds: 80.5 });
  });

  it("keep an interval whose rest had no strokes", () => {
    const driver = skiIntoRest();
    driver.idle(30);
    driver.resetCounters({ workoutPhase: "work" });
    driver.ski(10);
    expect(driver.stop().session.intervalCount).toBe(2);
  });

  it("ignore the monitor's clock stepping back during a rest", () => {
    const driver = skiIntoRest();
    driver.coast(5, 2);
    driver.monitor.elapsedSeconds -= 6;
    driver.coast(5, 2);
    expect(driver.getLive()).toMatchObject({ movingSeconds: 30.5, distanceM: 102 });
  });

  it("pause when the workout is ended during a rest", () => {
    const driver = skiIntoRest();
    driver.monitor.workoutPhase = "ended";
    driver.idle(1);
    expect(driver.getLive().state).toBe("autoPaused");
  });

  it("start a new segment after a warm-up in a free workout", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.resetCounters({ workoutPhase: "waiting", isIntervalWorkout: true });
    driver.idle(20);
    driver.monitor.workoutPhase = "work";
    driver.ski(20);
    expect(listSegments(driver.stop().timeline)[1]).toBe("work 80.0 m 20.00 s");
  });
});

describe("the tail that is missed at a reset", () => {
  it("is added from a split total that precedes the reset", () => {
    const driver = startIntervals(20.4, "seconds");
    driver.ski(20);
    sendSplitTotal(driver, 82);
    driver.resetCounters();
    driver.ski(10);
    expect(listSegments(driver.stop().timeline)).toEqual([
      "work 82.0 m 20.40 s",
      "work 40.0 m 10.00 s",
    ]);
  });

  it("goes to the previous interval when the split total follows the reset", () => {
    const driver = startIntervals(20.4, "seconds");
    driver.ski(20);
    driver.resetCounters();
    driver.ski(2);
    sendSplitTotal(driver, 82);
    driver.ski(8);
    expect(listSegments(driver.stop().timeline)).toEqual([
      "work 82.0 m 20.40 s",
      "work 40.0 m 10.00 s",
    ]);
  });

  it("includes the rest distance of the split total", () => {
    const driver = startIntervals(20, "seconds");
    driver.ski(20);
    driver.monitor.workoutPhase = "rest";
    driver.ski(10, 2);
    sendSplitTotal(driver, 80, 21);
    driver.resetCounters({ workoutPhase: "work" });
    driver.idle(0.5);
    expect(driver.getLive().distanceM).toBe(101);
  });

  it("is added from a distance goal when no split total arrives", () => {
    const driver = startIntervals(81, "meters");
    driver.ski(20);
    driver.resetCounters();
    driver.idle(0.5);
    expect(driver.getLive().distanceM).toBe(81);
  });

  it("is added once when both the goal and a repeated split total give it", () => {
    const driver = startIntervals(81, "meters");
    driver.ski(20);
    driver.resetCounters();
    driver.idle(0.5);
    sendSplitTotal(driver, 81);
    sendSplitTotal(driver, 81);
    expect(driver.getLive().distanceM).toBe(81);
  });

  it("takes the time of the split total, so that the interval's best is the monitor's", () => {
    const driver = startIntervals(500, "meters");
    driver.ski(124, 499 / 124);
    driver.sendSample({
      splitTotal: { number: 1, workSeconds: 124.3, workDistanceM: 500, restDistanceM: 0 },
    });
    driver.resetCounters();
    driver.idle(1);
    expect(driver.stop().session.fastestWindows[500]?.seconds).toBe(124.3);
  });

  it("is estimated from the speed when a time interval sends no split total", () => {
    const driver = startIntervals(20.5, "seconds");
    driver.ski(20);
    driver.resetCounters();
    driver.ski(10);
    expect(listSegments(driver.stop().timeline)[0]).toBe("work 82.0 m 20.50 s");
  });

  it("is estimated from the speed when a rest sends no split total", () => {
    const driver = startIntervals(20, "seconds");
    driver.ski(20);
    driver.monitor.workoutPhase = "rest";
    driver.ski(10);
    driver.resetCounters({ workoutPhase: "work" });
    driver.passTime(0.5);
    driver.move(4);
    expect(driver.getLive().distanceM).toBe(124);
  });

  it("takes its time from the speed, so that a late packet does not lengthen the interval", () => {
    const driver = startIntervals(81, "meters");
    driver.ski(20);
    driver.resetCounters();
    driver.passTime(1);
    driver.ski(10);
    expect(listSegments(driver.stop().timeline)[0]).toBe("work 81.0 m 20.25 s");
  });

  it("is added from a split total that follows the end of the workout", () => {
    const driver = startIntervals(60, "seconds");
    driver.ski(20);
    driver.monitor.workoutPhase = "ended";
    driver.idle(0.5);
    sendSplitTotal(driver, 82);
    expect(driver.getLive().distanceM).toBe(82);
  });

  it("is added from a split total that Stop follows before the reset", () => {
    const driver = startIntervals(20.4, "seconds");
    driver.ski(20);
    sendSplitTotal(driver, 82);
    expect(driver.stop().session.distanceM).toBe(82);
  });

  it("is never negative", () => {
    const driver = startIntervals(20, "seconds");
    driver.ski(20);
    sendSplitTotal(driver, 79);
    driver.resetCounters();
    driver.idle(0.5);
    expect(driver.getLive().distanceM).toBe(80);
  });
});

describe("a 2,000 m piece on the monitor", () => {
  /** The piece starts 0.2 s before a status packet, takes 480.3 s, and ends between two packets. */
  function skiPiece(autoPause: boolean, waitSeconds: number) {
    const workoutGoal = { unit: "meters", amount: 2000 } as const;
    const driver = createRecorderDriver({ autoPause }, { workoutPhase: "waiting", workoutGoal });
    driver.idle(waitSeconds);
    driver.passTime(0.5);
    Object.assign(driver.monitor, { distanceM: 0.5, elapsedSeconds: 0.2 });
    driver.sendStatus();
    driver.monitor.workoutPhase = "work";
    driver.ski(480, 1999.1 / 480);
    driver.passTime(0.9);
    Object.assign(driver.monitor, {
      distanceM: 2000,
      elapsedSeconds: 480.3,
      workoutPhase: "ended",
    });
    driver.sendStatus();
    driver.sendSample({ strokeCount: driver.strokeCount + 1 });
    driver.idle(waitSeconds);
    return driver.stop().session;
  }

  it.each([
    [true, 0],
    [true, 3.5],
    [true, 120],
    [false, 0],
    [false, 3.5],
    [false, 120],
  ])("sets the monitor's time as its best (auto-pause %s, wait %d s)", (autoPause, waitSeconds) => {
    expect(skiPiece(autoPause, waitSeconds).fastestWindows[2000]?.seconds).toBe(480.3);
  });

  it("has the monitor's time as its work time when auto-pause is on", () => {
    expect(skiPiece(true, 30)).toMatchObject({ workSeconds: 480.3, distanceM: 2000 });
  });

  it("counts a last stroke whose packet follows the end", () => {
    expect(skiPiece(true, 30).strokes).toBe(241);
  });
});
