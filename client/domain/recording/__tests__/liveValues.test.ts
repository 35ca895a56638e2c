import { describe, expect, it } from "vitest";

import { createRecorderDriver } from "./recorderDriver";

describe("stroke values", () => {
  it("have no pace before there is any distance", () => {
    expect(createRecorderDriver().getLive()).toMatchObject({
      paceSeconds: null,
      avgPaceSeconds: null,
    });
  });

  it("derive pace from the monitor's speed", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    expect(driver.getLive()).toMatchObject({ paceSeconds: 125, spm: 30, powerW: 180 });
  });

  it("hide the inflated rate of the first stroke after a pause", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.idle(20);
    driver.ski(1);
    driver.sendSample({ spm: 78 });
    expect(driver.getLive()).toMatchObject({ spm: null, consecutiveStrokes: 1 });
  });

  it("keep the power when a packet has no power field", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.sendSample({ spm: 31 });
    expect(driver.getLive().powerW).toBe(180);
  });

  it("derive rate and speed when the monitor sends neither", () => {
    const driver = createRecorderDriver();
    for (let strokeCount = 1; strokeCount <= 5; strokeCount++) {
      driver.move(4, 1.5);
      driver.sendSample({ strokeCount });
    }
    expect(driver.getLive()).toMatchObject({ spm: 40, speedMps: 4, hasPower: false });
  });

  it("save the last drag factor", () => {
    const driver = createRecorderDriver({}, { dragFactor: 102 });
    driver.ski(4);
    driver.monitor.dragFactor = 0;
    driver.idle(1);
    expect(driver.stop().session.dragFactor).toBe(102);
  });

  it("count the 500 m splits", () => {
    const driver = createRecorderDriver();
    driver.ski(100, 5);
    driver.ski(150, 4);
    const { completedSplitCount, lastSplitSeconds, splitProgress } = driver.getLive();
    expect([completedSplitCount, lastSplitSeconds]).toEqual([2, 125]);
    expect(splitProgress).toBeCloseTo(0.2);
  });
});

describe("heart rate", () => {
  it("prefers the monitor to the watch, and the watch to the health store", () => {
    const driver = createRecorderDriver();
    driver.send({ type: "heartRate", source: "watch", bpm: 140 });
    driver.send({ type: "heartRate", source: "health", bpm: 130 });
    expect(driver.getLive().hr).toBe(140);
    driver.sendSample({ hr: 150 });
    expect(driver.getLive().hr).toBe(150);
  });

  it("falls back to the next source when a reading is older than 15 s", () => {
    const driver = createRecorderDriver();
    driver.send({ type: "heartRate", source: "strap", bpm: 150 });
    driver.ski(16);
    driver.send({ type: "heartRate", source: "health", bpm: 130 });
    expect(driver.getLive().hr).toBe(130);
  });

  it.each([0, 255, null])("never stores the marker %s", (hr) => {
    const driver = createRecorderDriver();
    driver.sendSample({ hr });
    driver.ski(10);
    expect(driver.stop().session).toMatchObject({ avgHr: null, maxHr: null });
  });

  it("is averaged over the seconds that have one", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.sendSample({ hr: 140 });
    driver.ski(10);
    driver.sendSample({ hr: 160 });
    driver.ski(10);
    expect(driver.stop().session).toMatchObject({ avgHr: 150, maxHr: 160 });
  });
});

describe("calories", () => {
  it("follow the measured power and the weight", () => {
    const driver = createRecorderDriver();
    driver.ski(360);
    expect(driver.stop().session.kcal).toBe(90.3);
  });

  it("come from a watch that measured the whole session", () => {
    const driver = createRecorderDriver();
    driver.send({ type: "activeEnergy", kcal: 0 });
    driver.ski(360);
    driver.send({ type: "activeEnergy", kcal: 77 });
    expect(driver.stop().session.kcal).toBe(77);
  });

  it("do not come from a watch that joined late", () => {
    const driver = createRecorderDriver();
    driver.ski(360);
    driver.send({ type: "activeEnergy", kcal: 12 });
    expect(driver.stop().session.kcal).toBe(90.3);
  });
});
