import type { PlannedSegment } from "@/domain/session/plannedSegment";
import {
  encodeMessage,
  type Command,
  type LiveStats,
  type MessageBody,
  type PhoneContext,
  type PhoneMessage,
} from "@watch/messages";
import type { Wrist } from "@watch/strokeDetector";

import { buildLiveStats, buildPhoneContext } from "../builders/watchMessages";
import { createFakeWrist, type StrokeStyle } from "../fakes/fakeWrist";

/** The vectors store these actions, so the Swift and Kotlin tests implement each of them too. */
export type WatchAction =
  | { type: "pressStart" | "pressDismiss" }
  | { type: "pressCommand"; command: Command }
  | { type: "message"; text: string }
  | { type: "reachability" | "storageFull"; isOn: boolean }
  | { type: "heartRate" | "energy" | "wait"; amount: number }
  /** Plays `rows` of [ax, ay, az, gx, gy, gz] `amount` times. */
  | { type: "motion"; rows: number[][]; amount: number }
  /** A crash, and a launch `amount` seconds later. */
  | { type: "relaunch"; amount: number }
  | { type: "appendFile"; fileName: string; text: string };

export const SAMPLE_INTERVAL_MS = 50;

export const pressStart = (): WatchAction => ({ type: "pressStart" });
export const pressDismiss = (): WatchAction => ({ type: "pressDismiss" });
export const pressCommand = (command: Command): WatchAction => ({ type: "pressCommand", command });
export const setReachable = (isOn: boolean): WatchAction => ({ type: "reachability", isOn });
export const waitSeconds = (amount: number): WatchAction => ({ type: "wait", amount });
export const relaunchAfter = (amount: number): WatchAction => ({ type: "relaunch", amount });

function receiveMessage(sequence: number, body: MessageBody<PhoneMessage>): WatchAction {
  return { type: "message", text: encodeMessage(body, sequence) };
}

export function receiveContext(
  sequence: number,
  overrides: Partial<PhoneContext> = {},
): WatchAction {
  return receiveMessage(sequence, { type: "context", context: buildPhoneContext(overrides) });
}

/** The phone starts the watch session "phone-1". */
export function receiveStart(sequence: number, plan: PlannedSegment[] = []): WatchAction {
  const setup = { plan, metadata: '{"title":"Ski"}' };
  return receiveMessage(sequence, { type: "start", sessionId: "phone-1", setup });
}

/** The phone reports the monitor session "monitor-1". */
export function receiveMonitorStatus(
  sequence: number,
  overrides: Partial<LiveStats> = {},
): WatchAction {
  const stats = buildLiveStats(overrides);
  return receiveMessage(sequence, { type: "monitorStatus", sessionId: "monitor-1", stats });
}

export function receiveCommand(sequence: number, sessionId: string, command: Command): WatchAction {
  return receiveMessage(sequence, { type: "command", sessionId, command });
}

/** Repeats one synthetic stroke, which keeps the vectors small. */
export function performStrokes(
  count: number,
  style: Partial<StrokeStyle> = {},
  wrist: Wrist = "left",
): Extract<WatchAction, { type: "motion" }> {
  const fakeWrist = createFakeWrist(wrist);
  fakeWrist.performStrokes(1, style);
  const rows: number[][] = [];
  for (let timeMs = 0; ; timeMs += SAMPLE_INTERVAL_MS) {
    const { ax, ay, az, gx, gy, gz } = fakeWrist.readSample(timeMs / 1000);
    if (!fakeWrist.isStroking()) return { type: "motion", rows, amount: count };
    rows.push([ax, ay, az, gx, gy, gz].map((value) => Number(value.toFixed(1))));
  }
}
