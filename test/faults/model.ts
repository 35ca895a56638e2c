import type { Session } from "@/domain/session/session";
import { getSessionPeriod, type TimeRange } from "@/domain/session/timeRange";
import type { Stores } from "@/stores/stores";
import { decodeRecordingDocument, type RecordingDocument } from "@watch/recordingDocument";

import type { Simulation } from "./simulation";

/** What the athlete has seen and been told. A crash during an action makes both outcomes valid. */
export interface Model {
  /** Each session as History last showed it. */
  savedSessions: Map<string, Session>;
  /** Sessions whose Delete or Discard was confirmed. */
  removedIds: Set<string>;
  /** Sessions that may be absent: their removal was interrupted, or their value was damaged. */
  optionalIds: Set<string>;
  /** Sessions that may differ from `savedSessions`, because a change was interrupted. */
  interruptedChangeIds: Set<string>;
  /** Sessions that the health store need not match: restored, or changed without access. */
  healthExemptIds: Set<string>;
  /** Sessions that the server need not match. */
  serverExemptIds: Set<string>;
  /** Sessions that were saved during the current membership. */
  submittedIds: Set<string>;
  membership: "joined" | "left" | "unknown";
  /** The moving time that each monitor session must keep after a crash. */
  checkpointedSeconds: Map<string, number>;
  /** The moving time with which each session last finished. */
  finishedSeconds: Map<string, number>;
  /** The periods of all monitor sessions, whose distance a watch recording must not repeat. */
  monitorPeriods: Map<string, TimeRange>;
  watchDocuments: Map<string, RecordingDocument>;
  backupText: string | null;
  damagedKey: string | null;
  isDamageReported: boolean;
  errorMessageCount: number;
  /** Failures that listeners have observed, where an exception would reach the app's code. */
  violations: string[];
}

export function createModel(): Model {
  return {
    savedSessions: new Map(),
    removedIds: new Set(),
    optionalIds: new Set(),
    interruptedChangeIds: new Set(),
    healthExemptIds: new Set(),
    serverExemptIds: new Set(),
    submittedIds: new Set(),
    membership: "left",
    checkpointedSeconds: new Map(),
    finishedSeconds: new Map(),
    monitorPeriods: new Map(),
    watchDocuments: new Map(),
    backupText: null,
    damagedKey: null,
    isDamageReported: false,
    errorMessageCount: 0,
    violations: [],
  };
}

/** Every session that has been recorded, imported or restored so far. */
export function listKnownIds(model: Model): string[] {
  const { savedSessions, monitorPeriods, watchDocuments } = model;
  return [...savedSessions.keys(), ...monitorPeriods.keys(), ...watchDocuments.keys()];
}

export function addIds(target: Set<string>, ids: Iterable<string>): void {
  for (const id of ids) target.add(id);
}

export function observeWatchFile(model: Model, text: string): void {
  const { value: document } = decodeRecordingDocument(text);
  if (document) model.watchDocuments.set(document.header.sessionId, document);
}

function observeSession(model: Model, session: Session): void {
  const { id, logbookId } = session;
  const previous = model.savedSessions.get(id);
  if (model.removedIds.has(id)) model.violations.push(`Removed session ${id} is in the history`);
  if (!previous && logbookId === null && model.membership === "joined") model.submittedIds.add(id);
  if (!previous || model.interruptedChangeIds.has(id)) model.savedSessions.set(id, session);
}

/** Updates the model with what the screens of a new process would show. */
export function observeApp(simulation: Simulation, stores: Stores): void {
  const { model, phone } = simulation;
  const isVisible = (): boolean => simulation.isRunning && simulation.stores === stores;

  stores.history.subscribe(({ sessions }, previous) => {
    if (!isVisible() || sessions === previous.sessions) return;
    sessions.forEach((session) => observeSession(model, session));
  });
  stores.recording.subscribe(({ options, live, finished }) => {
    const id = finished?.session.id ?? options?.id;
    if (!isVisible() || id === undefined) return;
    if (model.removedIds.has(id)) model.violations.push(`Removed session ${id} is open`);
    if (live && !(live.distanceM >= 0 && live.movingSeconds >= 0 && live.kcal >= 0)) {
      model.violations.push(`Session ${id} has invalid live values: ${JSON.stringify(live)}`);
    }
    if (finished) model.finishedSeconds.set(id, finished.session.movingSeconds);
    if (options?.source !== "monitor") return;
    const openPeriod = { startMs: options.startedAtMs, endMs: phone.clock.getEpochMs() };
    model.monitorPeriods.set(id, finished ? getSessionPeriod(finished.session) : openPeriod);
  });
  stores.toast.subscribe(({ toast }) => {
    if (toast?.tone === "error") model.errorMessageCount++;
  });
  stores.storageProblem.subscribe(({ problems }) => {
    model.isDamageReported ||= problems.includes("invalid");
  });
  stores.leaderboard.subscribe(({ refusal }) => {
    // The server refuses a session that a wrong clock has dated in the future.
    if (refusal === "futureScore") addIds(model.serverExemptIds, listKnownIds(model));
  });
}
