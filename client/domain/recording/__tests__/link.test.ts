import { describe, expect, it } from "vitest";

import { checkpointSchema, getCheckpoint, recoverRecording } from "../checkpoint";
import { recordingChunkSchema } from "../recordingChunk";
import { createRecorderDriver, type RecorderDriver } from "./recorderDriver";

function reconnect(driver: RecorderDriver) {
  driver.isConnected = true;
  driver.sendStatus();
}

function loseLinkAfter10Seconds() {
  const driver = createRecorderDriver();
  driver.ski(10);
  driver.loseLink();
  return driver;
}

describe("a lost link", () => {
  it("suspends auto-pause", () => {
    const driver = loseLinkAfter10Seconds();
    driver.passTime(20);
    expect(driver.getLive()).toMatchObject({ state: "running", isLinkLost: true });
  });

  it("is assumed from a silent PM5 before it is reported", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.passTime(8);
    expect(driver.getLive()).toMatchObject({ state: "running", movingSeconds: 10 });
  });

  it("pauses at the last reading after the timeout", () => {
    const driver = loseLinkAfter10Seconds();
    driver.passTime(30);
    driver.send({ type: "linkTimeout" });
    expect(driver.getLive()).toMatchObject({
      state: "paused",
      pauseReason: "linkTimeout",
      movingSeconds: 10,
      pausedSeconds: 30,
    });
  });

  it("credits the gap's time, distance and strokes when the monitor returns", () => {
    const driver = loseLinkAfter10Seconds();
    driver.ski(20);
    reconnect(driver);
    driver.ski(2);
    expect(driver.getLive()).toMatchObject({
      isLinkLost: false,
      movingSeconds: 32,
      distanceM: 128,
      strokes: 16,
    });
  });

  it("spreads the gap's distance evenly and marks it", () => {
    const driver = loseLinkAfter10Seconds();
    driver.ski(10, 5);
    driver.ski(10, 3);
    reconnect(driver);
    const { samples, gaps } = driver.stop().timeline;
    expect(samples.distanceM[20]).toBe(80);
    expect(gaps).toEqual([
      { start: { seconds: 10, distanceM: 40 }, end: { seconds: 30, distanceM: 120 } },
    ]);
  });

  it("credits only the time in which the flywheel turned", () => {
    const driver = loseLinkAfter10Seconds();
    driver.ski(8);
    driver.idle(20);
    reconnect(driver);
    expect(driver.getLive().movingSeconds).toBe(18);
  });

  it("credits the gap when the monitor returns after the timeout and Resume", () => {
    const driver = loseLinkAfter10Seconds();
    driver.ski(30);
    driver.send({ type: "linkTimeout" });
    driver.send({ type: "resume" });
    reconnect(driver);
    expect(driver.getLive()).toMatchObject({ movingSeconds: 40, distanceM: 160 });
  });

  it("credits nothing when the counter was reset meanwhile", () => {
    const driver = loseLinkAfter10Seconds();
    driver.resetCounters();
    driver.ski(4);
    reconnect(driver);
    expect(driver.getLive().distanceM).toBe(40);
  });

  it("leaves no pause and no gap after a dropout of 4 s", () => {
    const driver = loseLinkAfter10Seconds();
    driver.ski(4);
    reconnect(driver);
    driver.ski(10);
    expect(driver.stop().timeline).toMatchObject({ pauses: [], gaps: [] });
  });
});

describe("the system clock", () => {
  it.each([-3_600_000, 3_600_000])("adds no moving time when it steps by %i ms", (stepMs) => {
    const driver = createRecorderDriver({ autoPause: false });
    driver.ski(10);
    driver.atMs += stepMs;
    driver.ski(10);
    expect(driver.getLive()).toMatchObject({ movingSeconds: 20, distanceM: 80 });
  });

  it("adds no moving time for a suspended process in which nothing moved", () => {
    const driver = createRecorderDriver({ autoPause: false });
    driver.ski(10);
    driver.atMs += 600_000;
    driver.sendStatus();
    expect(driver.getLive().movingSeconds).toBe(10);
  });

  it("gives queued packets that arrive at once the monitor's own time", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    for (let index = 1; index <= 6; index++) {
      driver.sendSample({
        ...driver.monitor,
        distanceM: 40 + 2 * index,
        elapsedSeconds: 10 + index / 2,
      });
    }
    expect(driver.getLive()).toMatchObject({ movingSeconds: 13, distanceM: 52 });
  });
});

describe("recovery", () => {
  function restart(driver: RecorderDriver, stored = driver.recording) {
    const checkpoint = checkpointSchema.parse(JSON.parse(JSON.stringify(getCheckpoint(stored))));
    const chunks = driver.recording.chunks.map((chunk) => recordingChunkSchema.parse(chunk));
    driver.recording = recoverRecording(checkpoint, chunks, driver.atMs);
  }

  it("reopens paused with the totals of the checkpoint", () => {
    const driver = createRecorderDriver();
    driver.ski(300);
    restart(driver);
    expect(driver.getLive()).toMatchObject({
      state: "paused",
      pauseReason: "recovery",
      movingSeconds: 300,
      distanceM: 1200,
    });
  });

  it("credits what was skied since the checkpoint, and stays paused", () => {
    const driver = createRecorderDriver();
    driver.ski(100);
    const stored = driver.recording;
    driver.ski(40);
    restart(driver, stored);
    driver.sendStatus();
    expect(driver.getLive()).toMatchObject({ state: "paused", movingSeconds: 140, distanceM: 560 });
  });

  it("ignores a chunk that was stored after the checkpoint", () => {
    const driver = createRecorderDriver();
    driver.ski(116);
    const stored = driver.recording;
    driver.ski(4);
    restart(driver, stored);
    expect(driver.stop().timeline.samples.distanceM).toHaveLength(117);
  });

  it("keeps a finished recording finished", () => {
    const driver = createRecorderDriver();
    driver.ski(10);
    driver.stop();
    restart(driver);
    expect(driver.getLive().state).toBe("finished");
  });

  function restartWithoutChunk(driver: RecorderDriver, lostIndex: number) {
    const chunks = driver.recording.chunks.map((chunk, index) =>
      index === lostIndex ? null : chunk,
    );
    driver.recording = recoverRecording(getCheckpoint(driver.recording), chunks, driver.atMs);
  }

  it("replaces an unreadable chunk with a gap", () => {
    const driver = createRecorderDriver();
    driver.ski(200);
    restartWithoutChunk(driver, 1);
    const { samples, gaps } = driver.stop().timeline;
    expect(samples.distanceM[90]).toBe(360);
    expect(gaps).toEqual([
      { start: { seconds: 59, distanceM: 236 }, end: { seconds: 120, distanceM: 480 } },
    ]);
  });

  it("keeps the first interval's distance when its chunk is unreadable", () => {
    const driver = createRecorderDriver({}, { isIntervalWorkout: true });
    driver.ski(20);
    driver.resetCounters();
    driver.ski(100);
    restartWithoutChunk(driver, 0);
    expect(driver.stop().session.workDistanceM).toBe(480);
  });

  it("never changes a sealed chunk", () => {
    const driver = createRecorderDriver();
    driver.ski(130);
    const [firstChunk] = driver.recording.chunks;
    driver.ski(300);
    expect(driver.recording.chunks[0]).toBe(firstChunk);
  });
});
