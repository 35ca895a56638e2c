import fc from "fast-check";
import { expect, test } from "vitest";

import { buildPlannedSegment } from "@test/builders/recordingOptions";
import {
  performStrokes,
  pressCommand,
  receiveStart,
  relaunchAfter,
  waitSeconds,
} from "@test/watch/harnessActions";
import { createWatchHarness } from "@test/watch/watchHarness";

import { decodeRecordingDocument } from "../recordingDocument";
import { replayRecording } from "../replayRecording";

function recordAndReplay(plan, actions) {
  const { platform, runActions, getScreen } = createWatchHarness();
  runActions(receiveStart(1, plan));
  for (const action of [...actions, pressCommand("stop")]) {
    if (getScreen().kind === "live") runActions(action);
  }
  const document = decodeRecordingDocument(platform.takeOutputs().transfers[0]).value;
  const details = { arcadeTarget: null, ghost: null, title: "" };
  return { stats: getScreen().stats, ...replayRecording(document, details) };
}

test("a 500 m race sets a 500 m time equal to the watch's", () => {
  const plan = [buildPlannedSegment("work", 500, "meters")];
  const { stats, session } = recordAndReplay(plan, [waitSeconds(20), performStrokes(100)]);
  expect(session.distanceM).toBe(500);
  expect(session.fastestWindows[500].seconds).toBeCloseTo(stats.movingSeconds, 1);
});

test("the session is marked as estimated", () => {
  const { session } = recordAndReplay([], [performStrokes(5)]);
  expect(session).toMatchObject({ id: "phone-1", source: "watch", distanceEstimated: true });
});

test("a manual pause keeps its duration", () => {
  const pause = [pressCommand("pause"), waitSeconds(30), pressCommand("resume")];
  const { timeline } = recordAndReplay([], [performStrokes(4), ...pause, performStrokes(4)]);
  expect(timeline.pauses.map((entry) => entry.durationSeconds)).toEqual([30]);
});

test("heart rate reaches the session", () => {
  const { session } = recordAndReplay([], [{ type: "heartRate", amount: 142 }, performStrokes(6)]);
  expect(session).toMatchObject({ avgHr: 142, maxHr: 142 });
});

test("a long rest keeps its heart rate and has no stroke rate", () => {
  const plan = [
    buildPlannedSegment("work", 20, "meters"),
    buildPlannedSegment("rest", 60, "seconds"),
  ];
  const rest = [150, 140, 130, 120, 110, 100].flatMap((amount) => [
    { type: "heartRate", amount },
    waitSeconds(10),
  ]);
  const { samples } = recordAndReplay(plan, [performStrokes(4), ...rest]).timeline;
  expect([samples.hr[20], samples.hr[40], samples.spm[40]]).toEqual([140, 120, 0]);
});

test("the phone's totals equal the watch's for any plan and any actions", () => {
  const segment = fc.oneof(
    fc.integer({ min: 10, max: 80 }).map((meters) => buildPlannedSegment("work", meters, "meters")),
    fc
      .integer({ min: 5, max: 20 })
      .map((seconds) => buildPlannedSegment("work", seconds, "seconds")),
    fc
      .integer({ min: 5, max: 20 })
      .map((seconds) => buildPlannedSegment("rest", seconds, "seconds")),
    fc.integer({ min: 1, max: 4 }).map((kcal) => buildPlannedSegment("work", kcal, "kcal")),
  );
  const action = fc.oneof(
    fc.integer({ min: 1, max: 12 }).map((count) => performStrokes(count)),
    fc.integer({ min: 1, max: 12 }).map((count) => performStrokes(count, { spm: 30 })),
    fc.integer({ min: 1, max: 15 }).map(waitSeconds),
    fc.constantFrom(pressCommand("pause"), pressCommand("resume"), relaunchAfter(3)),
    fc.constant({ type: "heartRate", amount: 130 }),
  );
  const plans = fc.array(segment, { maxLength: 4 });
  const actionLists = fc.array(action, { minLength: 6, maxLength: 20 });
  fc.assert(
    fc.property(plans, actionLists, (plan, actions) => {
      const { stats, session } = recordAndReplay(plan, actions);
      expect(session.strokes).toBe(stats.strokes);
      expect(session.distanceM).toBeCloseTo(stats.distanceM, 1);
      expect(Math.abs(session.movingSeconds + 0.5 - stats.movingSeconds)).toBeLessThan(0.51);
    }),
    { seed: 4, numRuns: 200 },
  );
});
