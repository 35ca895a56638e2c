import { describe, expect, it } from "vitest";

import { createRecorderDriver } from "./recorderDriver";

describe("auto-pause", () => {
  it("counts no moving time before the first stroke", () => {
    const driver = createRecorderDriver();
    driver.idle(3);
    expect(driver.getLive()).toMatchObject({ state: "running", movingSeconds: 0 });
  });

  it("records no pause for the wait before the first stroke", () => {
    const driver = createRecorderDriver();
    driver.idle(30);
    driver.ski(10);
    expect(driver.stop().timeline.pauses).toEqual([]);
  });

  it("keeps running for less than 5 s without a stroke", () => {
    const driver = createRecorderDriver();
    driver.ski(9);
    driver.idle(4.5);
    expect(driver.getLive().state).toBe("running");
  });

  it("stops the clock 5 s after the last stroke, although rate and speed stay frozen", () => {
    const driver = createRecorderDriver();
    driver.ski(9);
    driver.idle(900);
    expect(driver.getLive()).toMatchObject({
      state: "autoPaused",
      movingSeconds: 14,
      distanceM: 36,
      pausedSeconds: 895,
    });
  });

  it("shows no rate, power or speed while paused", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.idle(6);
    expect(driver.getLive()).toMatchObject({
      spm: null,
      powerW: null,
      speedMps: null,
      paceSeconds: null,
    });
  });

  it("pauses while the flywheel still coasts, and counts the coasting", () => {
    const driver = createRecorderDriver();
    driver.ski(9);
    driver.coast(6, 3);
    expect(driver.getLive().state).toBe("autoPaused");
    expect(driver.stop().session.distanceM).toBe(54);
  });

  it("backdates the resuming stroke to when the distance began to rise", () => {
    const driver = createRecorderDriver();
    driver.ski(9);
    driver.idle(25);
    driver.ski(1);
    expect(driver.getLive()).toMatchObject({ state: "running", movingSeconds: 15, distanceM: 40 });
  });

  it("does not backdate a stroke to coasting that has ended", () => {
    const driver = createRecorderDriver();
    driver.ski(9);
    driver.coast(6, 3);
    driver.idle(2);
    const pausedAtSeconds = driver.getLive().movingSeconds;
    driver.ski(1);
    expect(driver.getLive().movingSeconds - pausedAtSeconds).toBe(1);
  });

  it("stores the position and duration of the pause", () => {
    const driver = createRecorderDriver();
    driver.ski(9);
    driver.idle(25);
    driver.ski(4);
    expect(driver.stop().timeline.pauses).toEqual([
      { position: { seconds: 14, distanceM: 36 }, durationSeconds: 20, coastDistanceM: 0 },
    ]);
  });

  it("pauses even though the clock of a programmed interval keeps running", () => {
    const driver = createRecorderDriver({}, { isIntervalWorkout: true });
    driver.ski(9);
    for (let index = 0; index < 40; index++) {
      driver.monitor.elapsedSeconds += 0.5;
      driver.move(0);
    }
    expect(driver.getLive()).toMatchObject({ state: "autoPaused", movingSeconds: 14 });
  });

  it("counts all time from Start when it is off, although the monitor's clock stops", () => {
    const driver = createRecorderDriver({ autoPause: false });
    driver.idle(20);
    driver.ski(10);
    driver.idle(30);
    expect(driver.getLive()).toMatchObject({ state: "running", movingSeconds: 60, spm: null });
  });
});

describe("manual pause", () => {
  function pauseAfter40Meters() {
    const driver = createRecorderDriver({}, { distanceM: 320, elapsedSeconds: 80 });
    driver.ski(10);
    driver.send({ type: "pause" });
    return driver;
  }

  it("is not ended by strokes, which it reports instead", () => {
    const driver = pauseAfter40Meters();
    driver.ski(6);
    expect(driver.getLive()).toMatchObject({ state: "paused", strokesWhilePaused: 3, strokes: 5 });
  });

  it("keeps the distance when the counter did not start at 0", () => {
    const driver = pauseAfter40Meters();
    driver.idle(10);
    expect(driver.getLive().distanceM).toBe(40);
  });

  it("leaves out the time and distance until Resume", () => {
    const driver = pauseAfter40Meters();
    driver.ski(20);
    driver.send({ type: "resume" });
    driver.ski(10);
    expect(driver.getLive()).toMatchObject({ movingSeconds: 20, distanceM: 80, strokes: 10 });
  });

  it("leaves out distance that was skied in the pause without a link", () => {
    const driver = pauseAfter40Meters();
    driver.loseLink();
    driver.ski(20);
    driver.send({ type: "resume" });
    driver.isConnected = true;
    driver.idle(1);
    expect(driver.getLive().distanceM).toBe(40);
  });

  it("continues an auto-pause as one pause", () => {
    const driver = createRecorderDriver();
    driver.ski(9);
    driver.idle(10);
    driver.send({ type: "pause" });
    driver.idle(10);
    driver.send({ type: "resume" });
    expect(driver.stop().timeline.pauses).toMatchObject([{ durationSeconds: 15 }]);
  });
});

describe("the end of a recording", () => {
  it("ignores events after Stop", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.stop();
    driver.ski(10);
    expect(driver.getLive()).toMatchObject({ state: "finished", distanceM: 40 });
  });

  it("comes by itself at 24 hours of moving time", () => {
    const driver = createRecorderDriver();
    driver.ski(2);
    driver.atMs += 90_000_000;
    Object.assign(driver.monitor, { distanceM: 180_008, elapsedSeconds: 90_002 });
    driver.sendStatus();
    expect(driver.getLive()).toMatchObject({
      state: "finished",
      movingSeconds: 86_400,
      distanceM: 172_804,
    });
  });
});
