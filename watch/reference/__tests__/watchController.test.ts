import { describe, expect, test } from "vitest";

import { buildPlannedSegment } from "@test/builders/recordingOptions";
import {
  performStrokes,
  pressCommand,
  pressDismiss,
  pressStart,
  receiveCommand,
  receiveContext,
  receiveMonitorStatus,
  receiveStart,
  relaunchAfter,
  setReachable,
  waitSeconds,
} from "@test/watch/harnessActions";
import { createWatchHarness } from "@test/watch/watchHarness";

import { decodeWatchMessage } from "../messages";
import { decodeRecordingDocument } from "../recordingDocument";

function runWatch(...actions) {
  const { platform, runActions, getScreen } = createWatchHarness();
  runActions(...actions);
  const outputs = platform.takeOutputs();
  return {
    ...outputs,
    ...getScreen(),
    messages: outputs.messages.map((text) => decodeWatchMessage(text).value),
    documents: outputs.transfers.map((text) => decodeRecordingDocument(text).value),
    fileNames: platform.listFileNames(),
  };
}

const FINISHED_SESSION = [pressStart(), performStrokes(50), pressCommand("stop")];

describe("starting", () => {
  test("records at once without a phone", () => {
    expect(runWatch(pressStart())).toMatchObject({ kind: "live", workoutStates: ["running"] });
  });

  test("does not count the energy of a mirrored session that it replaces", () => {
    const watch = runWatch(
      receiveMonitorStatus(1),
      receiveStart(2),
      { type: "energy", amount: 200 },
      { type: "energy", amount: 203 },
      waitSeconds(1),
    );
    expect(watch.stats.activeKcal).toBe(3);
  });

  test("asks a reachable phone first", () => {
    const watch = runWatch(setReachable(true), pressStart());
    expect(watch.kind).toBe("starting");
    expect(watch.messages.at(-1)).toMatchObject({ type: "startRequest", sessionId: "watch-1" });
  });

  test("records when the phone has not answered in 3 s", () => {
    const watch = runWatch(setReachable(true), pressStart(), waitSeconds(3));
    expect(watch).toMatchObject({ kind: "live", isEstimated: true });
  });

  test("does not start a finished session again after a relaunch", () => {
    const watch = runWatch(
      receiveStart(1),
      pressCommand("stop"),
      relaunchAfter(1),
      receiveStart(1),
    );
    expect(watch.kind).toBe("start");
  });
});

describe("recording", () => {
  test("the clock waits for the first stroke", () => {
    const watch = runWatch(pressStart(), waitSeconds(20), performStrokes(1), pressCommand("stop"));
    expect(watch.stats.movingSeconds).toBeCloseTo(1.8, 0);
  });

  test("pauses 5 s after the last stroke", () => {
    const watch = runWatch(pressStart(), performStrokes(10), waitSeconds(60));
    expect(watch.stats.state).toBe("autoPaused");
    expect(watch.stats.movingSeconds).toBeCloseTo(19.7, 0);
  });

  test("the next stroke ends an auto-pause", () => {
    const watch = runWatch(pressStart(), performStrokes(3), waitSeconds(9), performStrokes(1));
    expect(watch.stats).toMatchObject({ state: "running", strokes: 4 });
  });

  test("keeps running without strokes when auto-pause is off", () => {
    const watch = runWatch(receiveContext(1, { autoPause: false }), pressStart(), waitSeconds(30));
    expect(watch.stats).toMatchObject({ state: "running", movingSeconds: 30, spm: null });
  });

  test("counts no strokes during a manual pause", () => {
    const watch = runWatch(pressStart(), pressCommand("pause"), performStrokes(5));
    expect(watch.stats).toMatchObject({ state: "paused", strokes: 0 });
  });

  test("a new athlete's steady strokes average 5.5 m", () => {
    const watch = runWatch(pressStart(), performStrokes(100));
    expect(watch.stats.distanceM / 100).toBeCloseTo(5.5, 1);
  });

  test("plays a haptic at each 500 m", () => {
    expect(runWatch(pressStart(), performStrokes(200)).haptics).toEqual(["split", "split"]);
  });

  test("drops a heart rate older than 15 s", () => {
    const watch = runWatch(pressStart(), { type: "heartRate", amount: 140 }, waitSeconds(16));
    expect(watch.stats.hr).toBeNull();
  });

  test("a race ends at its distance without the phone", () => {
    const plan = [buildPlannedSegment("work", 500, "meters")];
    const watch = runWatch(receiveStart(1, plan), performStrokes(100));
    expect(watch).toMatchObject({ kind: "done", stats: { distanceM: 500 }, haptics: ["finish"] });
  });

  test("a rest does not auto-pause", () => {
    const plan = [
      buildPlannedSegment("work", 10, "meters"),
      buildPlannedSegment("rest", 60, "seconds"),
    ];
    const watch = runWatch(receiveStart(1, plan), performStrokes(2), waitSeconds(30));
    expect(watch.stats).toMatchObject({ state: "running", segment: { index: 1 } });
  });

  test("ends after 24 hours of moving time", () => {
    const { platform, runActions, getScreen } = createWatchHarness();
    runActions(receiveContext(1, { autoPause: false }), pressStart());
    platform.advanceTime(25 * 3_600_000);
    runActions(waitSeconds(1));
    expect(getScreen().stats).toMatchObject({ state: "finished", movingSeconds: 86_400 });
  });
});

describe("after a crash", () => {
  test("reopens paused with every stroke", () => {
    const watch = runWatch(pressStart(), performStrokes(10), relaunchAfter(60));
    expect(watch.stats).toMatchObject({ state: "paused", strokes: 10, distanceM: 55 });
  });

  test("skips a truncated line of the log", () => {
    const truncation = { type: "appendFile", fileName: "watch-1.jsonl", text: '{"time' };
    const watch = runWatch(pressStart(), performStrokes(4), truncation, relaunchAfter(1));
    expect(watch.stats.strokes).toBe(4);
  });

  test("reports an unreadable log and keeps it", () => {
    const corruption = { type: "appendFile", fileName: "other.jsonl", text: "?" };
    const watch = runWatch(corruption, relaunchAfter(1));
    expect(watch).toMatchObject({ problem: "storageFailed", fileNames: ["other.jsonl"] });
  });
});

describe("a finished recording", () => {
  test("is sent again every 30 s until it is acknowledged", () => {
    const acknowledgement = receiveContext(1, { acknowledgedSessionIds: ["watch-1"] });
    const actions = [setReachable(true), waitSeconds(61), acknowledgement, waitSeconds(61)];
    expect(runWatch(...FINISHED_SESSION, ...actions).documents).toHaveLength(4);
  });

  test("survives a relaunch", () => {
    const watch = runWatch(...FINISHED_SESSION, relaunchAfter(5));
    expect(watch.pendingCount).toBe(1);
    expect(watch.documents[1]).toEqual(watch.documents[0]);
  });

  test("is sent although the storage is full", () => {
    const watch = runWatch({ type: "storageFull", isOn: true }, ...FINISHED_SESSION);
    expect(watch.problem).toBe("storageFailed");
    expect(watch.documents[0].events).toHaveLength(51);
  });

  test("counts in today's meters while it is pending", () => {
    const watch = runWatch(receiveContext(1, { todayDistanceM: 1000 }), ...FINISHED_SESSION);
    expect(watch.todayDistanceM).toBeCloseTo(1275, -1);
  });

  test("is deleted and not counted twice after the acknowledgement", () => {
    const context = { todayDistanceM: 275, acknowledgedSessionIds: ["watch-1"] };
    expect(runWatch(...FINISHED_SESSION, receiveContext(1, context))).toMatchObject({
      todayDistanceM: 275,
      syncState: "synced",
      fileNames: ["context.json"],
    });
  });

  test("no longer counts on the next day", () => {
    expect(runWatch(...FINISHED_SESSION, relaunchAfter(86_400)).todayDistanceM).toBe(0);
  });

  test("passes its baseline to the next session", () => {
    expect(runWatch(...FINISHED_SESSION, pressDismiss(), pressStart()).isCalibrating).toBe(false);
  });
});

describe("with a monitor", () => {
  const MIRRORING = [setReachable(true), pressStart(), receiveMonitorStatus(1)];

  test("shows the monitor's numbers and records nothing", () => {
    const watch = runWatch(...MIRRORING, performStrokes(2));
    expect(watch).toMatchObject({ isEstimated: false, stats: { distanceM: 480 }, fileNames: [] });
  });

  test("sends the heart rate", () => {
    const watch = runWatch(...MIRRORING, { type: "heartRate", amount: 151 }, waitSeconds(1));
    expect(watch.messages.at(-1)).toMatchObject({ type: "heartRate", hr: 151 });
  });

  test("forwards Pause to the phone", () => {
    const watch = runWatch(...MIRRORING, pressCommand("pause"));
    expect(watch.messages.at(-1)).toMatchObject({ sessionId: "monitor-1", command: "pause" });
  });

  test("repeats a Stop that the phone has missed", () => {
    const missedStop = [setReachable(false), pressCommand("stop"), setReachable(true)];
    const watch = runWatch(...MIRRORING, ...missedStop, receiveMonitorStatus(2));
    expect(watch.messages.at(-1)).toMatchObject({ sessionId: "monitor-1", command: "stop" });
  });

  test("ends the workout session after 10 minutes without the phone", () => {
    expect(runWatch(...MIRRORING, waitSeconds(600)).workoutStates).toEqual(["running", "ended"]);
  });
});

describe("messages", () => {
  test("a late command does not undo a newer one", () => {
    const commands = [
      receiveCommand(3, "phone-1", "resume"),
      receiveCommand(2, "phone-1", "pause"),
    ];
    expect(runWatch(receiveStart(1), ...commands).stats.state).toBe("running");
  });

  test("a command for another session changes nothing", () => {
    expect(runWatch(receiveStart(1), receiveCommand(2, "other", "stop")).kind).toBe("live");
  });

  test.each([
    ["{", "malformed"],
    ['{"version":2,"type":"command"}', "unsupportedVersion"],
  ])("%s is reported as %s and the recording continues", (text, problem) => {
    expect(runWatch(pressStart(), { type: "message", text })).toMatchObject({
      kind: "live",
      problem,
    });
  });
});
