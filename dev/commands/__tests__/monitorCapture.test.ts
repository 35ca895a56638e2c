import { describe, expect, it } from "vitest";

import { getLength, getWorkSegments } from "@/domain/session/timelineLookup";
import { type CaptureScript, capturePm5Packets } from "@test/builders/pm5Capture";

import { type Notification, parseCapture, replayCapture } from "../monitorCapture";

async function captureNotifications(script: CaptureScript): Promise<Notification[]> {
  return (await capturePm5Packets(script)).map(({ bytes, ...packet }) => ({
    ...packet,
    hex: Buffer.from(bytes).toString("hex"),
  }));
}

describe("replayCapture", () => {
  const intervals: CaptureScript = {
    phasesSeconds: [160, 10],
    program: { goal: { unit: "meters", amount: 100 }, intervals: { count: 6, restSeconds: 0 } },
  };

  it("gives the monitor's total over six intervals", async () => {
    const { session } = replayCapture(await captureNotifications(intervals), true);
    expect(session).toMatchObject({ distanceM: 600, intervalCount: 6 });
  });

  it("gives the same total from the multiplexed stream", async () => {
    const notifications = await captureNotifications({ ...intervals, isMultiplexed: true });
    expect(replayCapture(notifications, true).session.distanceM).toBe(600);
  });

  it("gives the same total without times", async () => {
    const notifications = (await captureNotifications(intervals)).map((line) => ({
      ...line,
      timeMs: null,
    }));
    expect(replayCapture(notifications, true).session.distanceM).toBe(600);
  });

  it("times a standstill by the capture's own status period when it has no times", async () => {
    const notifications = await captureNotifications({ phasesSeconds: [60, 120, 60] });
    const everySecond = notifications
      .filter(({ characteristic }) => characteristic === "0031")
      .filter((_, index) => index % 2 === 0)
      .map((line) => ({ ...line, timeMs: null }));
    const { movingSeconds } = replayCapture(everySecond, false).session;
    expect(Math.round(movingSeconds / 60)).toBe(4);
  });

  it("gives the same strokes without stroke notifications", async () => {
    const notifications = await captureNotifications({ phasesSeconds: [60, 10] });
    const statusOnly = notifications.filter(({ characteristic }) => characteristic < "0035");
    expect(replayCapture(statusOnly, true).session.strokes).toBe(
      replayCapture(notifications, true).session.strokes,
    );
  });

  it("separates work from the meters that were skied in the rests", async () => {
    const notifications = await captureNotifications({
      phasesSeconds: [140, 10],
      program: { goal: { unit: "seconds", amount: 30 }, intervals: { count: 3, restSeconds: 20 } },
    });
    const { timeline } = replayCapture(notifications, true);
    const workSeconds = getWorkSegments(timeline).map((segment) =>
      getLength(segment).seconds.toFixed(1),
    );
    expect(workSeconds).toEqual(["30.0", "30.0", "30.0"]);
  });

  it.each([
    [true, 2],
    [false, 17],
  ])(
    "counts a 15-minute idle with auto-pause %s as %i minutes in all",
    async (autoPause, minutes) => {
      const notifications = await captureNotifications({ phasesSeconds: [60, 900, 60] });
      const { movingSeconds } = replayCapture(notifications, autoPause).session;
      expect(Math.round(movingSeconds / 60)).toBe(minutes);
    },
  );
});

describe("parseCapture", () => {
  it("names the line that it cannot read", () => {
    const text = '{"timeMs":0,"characteristic":"0031","hex":"00"}\n{"hex":"xyz"}';
    expect(() => parseCapture(text)).toThrow("Line 2");
  });

  it("refuses an empty file", () => {
    expect(() => parseCapture("\n")).toThrow("no notifications");
  });
});
