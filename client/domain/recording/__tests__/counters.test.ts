import { describe, expect, it } from "vitest";

import { createRecorderDriver } from "./recorderDriver";

describe("the distance counter", () => {
  it("takes the first reading as the baseline", () => {
    const driver = createRecorderDriver({}, { distanceM: 1234, elapsedSeconds: 300 });
    driver.ski(10);
    expect(driver.getLive().distanceM).toBe(40);
  });

  it("ignores a first packet that contains the previous workout", () => {
    const stale = { distanceM: 2000, elapsedSeconds: 480, workoutPhase: "waiting" } as const;
    const driver = createRecorderDriver({}, stale);
    driver.resetCounters({ workoutPhase: "work" });
    driver.ski(10);
    expect(driver.getLive()).toMatchObject({ distanceM: 40, movingSeconds: 10 });
  });

  it("counts distance that begins while the monitor is still waiting", () => {
    const driver = createRecorderDriver({}, { workoutPhase: "waiting" });
    driver.ski(2);
    driver.monitor.workoutPhase = "work";
    driver.ski(2);
    expect(driver.getLive()).toMatchObject({ distanceM: 16, movingSeconds: 4 });
  });

  it("counts the first reading after a reset in full", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.resetCounters();
    driver.move(4);
    expect(driver.getLive().distanceM).toBe(42);
  });

  it("continues as one work segment after Menu zeroes the counters", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.monitor.workoutPhase = "ended";
    driver.idle(1);
    driver.resetCounters({ workoutPhase: "waiting" });
    driver.idle(5);
    driver.monitor.workoutPhase = "work";
    driver.ski(10);
    expect(driver.stop().session).toMatchObject({ distanceM: 80, strokes: 10, intervalCount: 1 });
  });

  it("credits nothing for an impossible jump", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.monitor.distanceM += 50_000;
    driver.idle(0.5);
    driver.ski(10);
    expect(driver.getLive().distanceM).toBe(80);
  });

  it("does not take a small step back for a reset", () => {
    const driver = createRecorderDriver();
    driver.ski(4);
    driver.sendSample({ ...driver.monitor, distanceM: 15.7 });
    driver.ski(4);
    expect(driver.getLive().distanceM).toBe(32);
  });

  it("recognises a reset after a short distance from the restarted clock", () => {
    const driver = createRecorderDriver();
    driver.ski(20, 0.5);
    driver.resetCounters();
    driver.move(4, 2);
    expect(driver.getLive().distanceM).toBe(18);
  });

  it("adds nothing for a split of a free workout", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    const splitTotal = { number: 1, workSeconds: 10, workDistanceM: 42, restDistanceM: 0 };
    driver.sendSample({ splitTotal });
    expect(driver.stop().session).toMatchObject({ distanceM: 40, intervalCount: 1 });
  });

  it("adds the end of a workout whose end state was missed, from its summary", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.resetCounters({ workoutPhase: "waiting" });
    driver.idle(0.5);
    driver.sendSample({ workoutTotal: { workSeconds: 10.4, workDistanceM: 41.5 } });
    expect(driver.getLive().distanceM).toBe(41.5);
  });

  it("adds the end of a workout from a summary that precedes the reset", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.sendSample({ workoutTotal: { workSeconds: 10.4, workDistanceM: 41.5 } });
    driver.resetCounters({ workoutPhase: "waiting" });
    driver.idle(0.5);
    expect(driver.stop().session.distanceM).toBe(41.5);
  });

  it("adds the end of a terminated workout once", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.monitor.workoutPhase = "ended";
    driver.idle(0.5);
    driver.sendSample({ workoutTotal: { workSeconds: 10.4, workDistanceM: 41.5 } });
    driver.idle(1);
    driver.resetCounters({ workoutPhase: "waiting" });
    driver.idle(0.5);
    expect(driver.stop().session.distanceM).toBe(41.5);
  });

  it("adds nothing for the previous workout's summary during the next workout", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.sendSample({ workoutTotal: { workSeconds: 25, workDistanceM: 100 } });
    driver.ski(10);
    expect(driver.stop().session.distanceM).toBe(80);
  });

  it("adds nothing for a summary that is sent again", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.resetCounters({ workoutPhase: "waiting" });
    driver.idle(60);
    driver.sendSample({ workoutTotal: { workSeconds: 5, workDistanceM: 20 } });
    expect(driver.stop().session.distanceM).toBe(40);
  });

  it("takes a new baseline from another monitor", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.send({ type: "monitorChanged" });
    driver.monitor.distanceM = 55;
    driver.sendStatus();
    expect(driver.getLive().distanceM).toBe(40);
  });

  it("gives live and saved values the same distance", () => {
    const driver = createRecorderDriver();
    driver.ski(30, 3.7);
    expect([driver.getLive().distanceM, driver.stop().session.distanceM]).toEqual([111, 111]);
  });
});

describe("the stroke counter", () => {
  it("counts a stroke once although its packet arrives twice", () => {
    const driver = createRecorderDriver();
    driver.ski(20);
    expect(driver.getLive().strokes).toBe(10);
  });

  it("counts from a monitor whose count is already high", () => {
    const driver = createRecorderDriver();
    driver.strokeCount = 250;
    driver.ski(20);
    expect(driver.getLive().strokes).toBe(10);
  });

  it("takes a count of 0 for a boundary and not for a stroke", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.sendSample({ strokeCount: 0 });
    driver.ski(10);
    expect(driver.getLive().strokes).toBe(10);
  });

  it("continues when the count restarts", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.strokeCount = 0;
    driver.ski(10);
    expect(driver.getLive().strokes).toBe(10);
  });

  it("stays paused while the last stroke packet is repeated", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.idle(10);
    driver.sendSample({ strokeCount: 5, powerW: 180 });
    expect(driver.getLive().state).toBe("autoPaused");
  });

  it("uses the stroke state when no count arrives", () => {
    const driver = createRecorderDriver();
    driver.hasStrokePackets = false;
    driver.ski(20);
    expect(driver.getLive()).toMatchObject({ state: "running", strokes: 10, movingSeconds: 20 });
  });

  it("counts no drive after the monitor's piece has ended", () => {
    const driver = createRecorderDriver({}, { workoutPhase: "ended" });
    driver.sendStatus(true);
    expect(driver.getLive().strokes).toBe(0);
  });

  it("counts a drive that fell between status packets from the change in speed", () => {
    const driver = createRecorderDriver();
    for (const speedMps of [0, 3.9, 3.9, 4.1, 4.1, 4.05]) {
      driver.move(4, 1);
      driver.sendSample({ speedMps });
    }
    expect(driver.getLive().strokes).toBe(3);
  });
});

describe("a monitor that reports only distance", () => {
  function skiWithDistanceOnly(strokeCount?: number) {
    const driver = createRecorderDriver();
    driver.send({ type: "monitorChanged" });
    for (let second = 0; second <= 20; second++) {
      driver.passTime(second === 0 ? 0 : 1);
      driver.sendSample({ distanceM: 4 * second, strokeCount });
    }
    return driver;
  }

  it("runs while the distance rises", () => {
    expect(skiWithDistanceOnly().getLive()).toMatchObject({
      state: "running",
      movingSeconds: 20,
      speedMps: 4,
    });
  });

  it("runs although it sends a stroke count that stays 0", () => {
    expect(skiWithDistanceOnly(0).getLive().state).toBe("running");
  });

  it("pauses when it falls silent", () => {
    const driver = skiWithDistanceOnly();
    driver.passTime(60);
    expect(driver.getLive()).toMatchObject({ state: "autoPaused", movingSeconds: 25 });
  });
});
