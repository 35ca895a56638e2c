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
  type WatchAction,
} from "@test/watch/harnessActions";

const BASELINE = 14;

function receiveText(text: string): WatchAction {
  return { type: "message", text };
}

/** Replaces one value in an otherwise valid message. */
function corruptMessage(action: WatchAction, validText: string, invalidText: string): WatchAction {
  if (action.type !== "message" || !action.text.includes(validText)) {
    throw new Error(`action must be a message that contains ${validText}.`);
  }
  return receiveText(action.text.replace(validText, invalidText));
}

/** The vertical motion of strokes, with a forearm that stays vertical. */
function swingFixedForearm(count: number, direction: "up" | "down"): WatchAction {
  const sign = direction === "down" ? 1 : -1;
  const rows = performStrokes(1).rows.map(([ax = 0, , az = 0, gx = 0, , gz = 0]) => {
    const upwardAcceleration = Number(((ax * gx + az * gz) / 9.81).toFixed(1));
    return [sign * upwardAcceleration, 0, 0, sign * 9.8, 0, 0];
  });
  return { type: "motion", rows, amount: count };
}

/** Each scenario becomes one file in watch/vectors/. */
export const VECTOR_SCENARIOS: Record<string, WatchAction[]> = {
  detection: [
    receiveContext(1, { wrist: "right", autoPause: false, baseline: BASELINE }),
    pressStart(),
    performStrokes(5, { spm: 30 }, "right"),
    performStrokes(5, { spm: 60, travelM: 0.6 }, "right"),
    performStrokes(6, { spm: 100 }, "right"),
    { type: "motion", rows: [[0, 0, 0, 0, 0, 0]], amount: 20 },
    performStrokes(4, { travelM: 0.1 }, "right"),
    waitSeconds(10),
    performStrokes(3, { spm: 30, travelM: 1.3, driveRatio: 0.25 }, "right"),
    pressCommand("stop"),
    receiveContext(2),
    pressDismiss(),
    pressStart(),
    swingFixedForearm(5, "down"),
    waitSeconds(6),
    swingFixedForearm(1, "up"),
    swingFixedForearm(1, "up"),
    waitSeconds(6),
    swingFixedForearm(1, "up"),
    swingFixedForearm(1, "down"),
  ],
  calibrationAndSync: [
    pressStart(),
    performStrokes(12),
    performStrokes(32, { spm: 30, travelM: 1.1 }),
    pressCommand("stop"),
    pressDismiss(),
    pressStart(),
    pressCommand("stop"),
    receiveContext(1, { todayDistanceM: 1000, acknowledgedSessionIds: ["watch-2"] }),
    setReachable(true),
    receiveContext(3, { todayDistanceM: 1250, acknowledgedSessionIds: ["watch-1"] }),
    receiveContext(2),
    waitSeconds(31),
    relaunchAfter(60),
    relaunchAfter(86_400),
  ],
  pauses: [
    setReachable(true),
    receiveContext(1, { baseline: BASELINE }),
    pressStart(),
    waitSeconds(4),
    waitSeconds(6),
    { type: "heartRate", amount: 121.6 },
    { type: "heartRate", amount: 0 },
    performStrokes(4),
    { type: "energy", amount: 1.5 },
    waitSeconds(12),
    performStrokes(2),
    receiveCommand(3, "watch-1", "pause"),
    receiveCommand(2, "watch-1", "resume"),
    receiveCommand(4, "other", "resume"),
    performStrokes(2),
    pressCommand("resume"),
    performStrokes(2),
    receiveCommand(5, "watch-1", "stop"),
    waitSeconds(31),
  ],
  race: [
    receiveContext(1, { baseline: 6 }),
    receiveStart(2, [buildPlannedSegment("work", 510, "meters")]),
    performStrokes(42),
    performStrokes(3),
    receiveStart(3),
    receiveContext(4, { acknowledgedSessionIds: ["phone-1"] }),
    receiveStart(5),
  ],
  intervals: [
    setReachable(true),
    receiveStart(1, [
      buildPlannedSegment("work", 20, "meters"),
      buildPlannedSegment("rest", 12, "seconds"),
      buildPlannedSegment("work", 1, "kcal"),
      buildPlannedSegment("work", 6, "seconds"),
    ]),
    performStrokes(5),
    waitSeconds(8),
    waitSeconds(9),
    performStrokes(4),
    performStrokes(6),
  ],
  mirroring: [
    setReachable(true),
    pressStart(),
    receiveMonitorStatus(1),
    { type: "heartRate", amount: 150 },
    performStrokes(2),
    receiveMonitorStatus(3, { distanceM: 503, hr: 148 }),
    receiveMonitorStatus(2),
    pressCommand("pause"),
    receiveMonitorStatus(4, { state: "paused", distanceM: 505 }),
    waitSeconds(16),
    waitSeconds(590),
    receiveMonitorStatus(5),
    setReachable(false),
    pressCommand("stop"),
    setReachable(true),
    receiveMonitorStatus(6),
    receiveMonitorStatus(7, { state: "finished", distanceM: 520 }),
    pressDismiss(),
    receiveMonitorStatus(8, { state: "saved" }),
    receiveStart(9),
    receiveMonitorStatus(10),
  ],
  mirrorReplaced: [
    receiveMonitorStatus(1),
    receiveStart(2),
    { type: "energy", amount: 200 },
    { type: "energy", amount: 203 },
    waitSeconds(1),
  ],
  recovery: [
    pressStart(),
    performStrokes(4),
    { type: "energy", amount: 2 },
    { type: "appendFile", fileName: "watch-1.jsonl", text: '{"type":"str' },
    relaunchAfter(20),
    pressCommand("resume"),
    { type: "energy", amount: 3 },
    { type: "energy", amount: 4.5 },
    { type: "storageFull", isOn: true },
    performStrokes(2),
    { type: "storageFull", isOn: false },
    pressCommand("stop"),
    pressDismiss(),
    { type: "appendFile", fileName: "unreadable.jsonl", text: "{}" },
    relaunchAfter(5),
  ],
  phoneClockSetBack: [
    receiveMonitorStatus(3_600_000, { distanceM: 100 }),
    receiveMonitorStatus(3_540_000, { distanceM: 200 }),
    receiveMonitorStatus(3_539_999, { distanceM: 300 }),
    receiveMonitorStatus(3_539_999, { distanceM: 400 }),
  ],
  invalidMessages: [
    receiveText("not JSON"),
    receiveText('{"version":2,"type":"future"}'),
    receiveText("[]"),
    receiveText('{"version":1,"sequence":1,"type":"unknown","sessionId":"a"}'),
    receiveText('{"version":1,"sequence":1,"type":"start","sessionId":"a"}'),
    corruptMessage(receiveStart(1), "phone-1", "../context"),
    corruptMessage(receiveStart(1), '"sequence":1,', ""),
    receiveStart(1, [buildPlannedSegment("work", 0, "meters")]),
    corruptMessage(receiveStart(1, [buildPlannedSegment("work", 5, "meters")]), "meters", "yards"),
    receiveContext(1, { baseline: 0 }),
    receiveContext(1, { usualStrokeLengthM: 13 }),
    corruptMessage(receiveContext(1), '"left"', '"ankle"'),
    corruptMessage(receiveContext(1), '"autoPause":true,', ""),
    receiveMonitorStatus(1, { distanceM: -1 }),
    corruptMessage(receiveCommand(1, "a", "stop"), "stop", "halt"),
    corruptMessage(receiveStart(1), '"type"', '"addedLater":true,"type"'),
  ],
};
