import { expect } from "vitest";

import { sumSessions } from "@/domain/history/totals";
import { buildSubmission } from "@/domain/leaderboard/submissions";
import { isTimeKind } from "@/domain/personalBests/personalBest";
import { canSaveSession } from "@/domain/session/minimumLength";
import type { Session } from "@/domain/session/session";
import { isOverlapping } from "@/domain/watch/monitorOverlap";
import { decodeMetadata } from "@/domain/watch/sessionMetadata";
import { QUARANTINE_KEY_PREFIX } from "@/services/storage/appStorage";
import { getPageNumber } from "@/services/storage/sessions/sessionPages";
import { replayRecording } from "@watch/replayRecording";

import type { Model } from "./model";
import type { Simulation } from "./simulation";

function listSessions({ stores }: Simulation): Session[] {
  return stores.history.getState().sessions;
}

function findSession(simulation: Simulation, sessionId: string): Session | undefined {
  return listSessions(simulation).find(({ id }) => id === sessionId);
}

/** Whether a value under `keyPrefix` was damaged, set aside and reported. */
function isQuarantined({ model }: Simulation, keyPrefix: string): boolean {
  return model.isDamageReported && Boolean(model.damagedKey?.startsWith(keyPrefix));
}

function isPageQuarantined(simulation: Simulation, { startedAt }: Session): boolean {
  return isQuarantined(simulation, `history:page:${getPageNumber(Date.parse(startedAt))}`);
}

function mayBeAbsent({ removedIds, optionalIds }: Model, id: string): boolean {
  return removedIds.has(id) || optionalIds.has(id);
}

function getComparedFields({ distanceM, movingSeconds, strokes, note }: Session): object {
  return { distanceM, movingSeconds, strokes, note };
}

async function checkSavedSessions(simulation: Simulation): Promise<void> {
  const { model, stores } = simulation;
  const ids = listSessions(simulation).map(({ id }) => id);
  expect(ids, "Each session is stored once").toEqual([...new Set(ids)]);

  for (const [id, expected] of model.savedSessions) {
    const session = findSession(simulation, id);
    if (!session) {
      const isExplained = mayBeAbsent(model, id) || isPageQuarantined(simulation, expected);
      expect(isExplained, `Saved session ${id} is missing`).toBe(true);
      continue;
    }
    // A session whose page is lost can return from its checkpoint or the watch, without its edits.
    if (!isPageQuarantined(simulation, session)) {
      expect(getComparedFields(session), `Session ${id}`).toEqual(getComparedFields(expected));
    }
    const timeline = await stores.history.getState().loadTimeline(session);
    if (session.logbookId !== null || isQuarantined(simulation, `history:timeline:${id}`)) continue;
    expect(timeline?.samples.distanceM.length, `Samples of ${id}`).toBe(session.movingSeconds + 1);
    expect(timeline?.segments.at(-1)?.end.distanceM).toBeCloseTo(session.distanceM, 1);
  }
}

/** Call it after every open session has been saved, or discarded as too short. */
function checkRecordedSessions(simulation: Simulation): void {
  const { model } = simulation;
  for (const [id, seconds] of model.checkpointedSeconds) {
    const keptSeconds = model.finishedSeconds.get(id);
    if (model.optionalIds.has(id) || isQuarantined(simulation, "recording:checkpoint")) continue;
    expect(keptSeconds, `Recovered seconds of ${id}`).toBeGreaterThanOrEqual(seconds);
    if (seconds < 60 || model.savedSessions.has(id) || model.removedIds.has(id)) continue;
    expect.fail(`Monitor session ${id} was neither saved nor discarded`);
  }
  for (const [id, document] of model.watchDocuments) {
    const { session } = replayRecording(document, decodeMetadata(document.header.metadata));
    const periods = [...model.monitorPeriods.values()];
    if (!canSaveSession(session) || periods.some((period) => isOverlapping(document, period))) {
      continue;
    }
    const isKept = model.savedSessions.has(id) || mayBeAbsent(model, id);
    expect(isKept || isPageQuarantined(simulation, session), `Watch session ${id}`).toBe(true);
  }
}

/** A lost page takes its follow-ups with it, and a lost queue its items. */
function isSyncLost(simulation: Simulation, keyPrefix: string): boolean {
  return isQuarantined(simulation, keyPrefix) || isQuarantined(simulation, "history:page:");
}

function checkHealthStore(simulation: Simulation): void {
  const { model, phone } = simulation;
  if (isSyncLost(simulation, "health:queue")) return;
  const isChecked = (id: string): boolean => !model.healthExemptIds.has(id);
  const workouts = phone.health.listWorkouts().filter(({ sessionId }) => isChecked(sessionId));
  const sessions = listSessions(simulation).filter(
    ({ id, logbookId }) => isChecked(id) && logbookId === null,
  );
  expect(
    workouts.map(({ sessionId, distanceM }) => `${sessionId} ${distanceM}`).sort(),
    "The health store's workouts",
  ).toEqual(sessions.map(({ id, distanceM }) => `${id} ${distanceM}`).sort());
}

function checkServer(simulation: Simulation): void {
  const { model, server, stores } = simulation;
  if (model.membership === "left") {
    expect([...server.submissions.keys()], "After leaving").toEqual([]);
  }
  const { pendingSubmissionCount, pendingWithdrawalCount, isDeletionPending, nickname } =
    stores.leaderboard.getState();
  const pendingCount = nickname === null ? 0 : pendingSubmissionCount + pendingWithdrawalCount;
  expect({ pendingCount, isDeletionPending }).toEqual({
    pendingCount: 0,
    isDeletionPending: false,
  });
  if (isSyncLost(simulation, "leaderboard:")) return;

  for (const id of new Set([...server.submissions.keys(), ...model.submittedIds])) {
    if (model.serverExemptIds.has(id)) continue;
    const session = findSession(simulation, id);
    const submission = server.submissions.get(id);
    expect(Boolean(submission), `The server holds session ${id}`).toBe(Boolean(session));
    if (!session || !submission) continue;
    // Totals are left out: a restore adds sessions to them without a new submission.
    const listTimes = ({ scores }: typeof submission): object[] =>
      scores.filter(({ kind }) => isTimeKind(kind));
    const expected = buildSubmission(session, listSessions(simulation));
    expect(listTimes(submission), `Scores of ${id}`).toEqual(expected && listTimes(expected));
  }
}

function checkTotals(simulation: Simulation): void {
  for (const [name, total] of Object.entries(sumSessions(listSessions(simulation)))) {
    // NaN fails this comparison too.
    if (typeof total === "number") expect(total, `Total ${name}`).toBeGreaterThanOrEqual(0);
  }
}

function checkQuarantine({ model, phone }: Simulation): void {
  const keys = [...phone.storage.entries.keys()];
  for (const key of keys.filter((name) => name.startsWith(QUARANTINE_KEY_PREFIX))) {
    expect(key, "Only the damaged value is set aside").toContain(model.damagedKey);
  }
}

export function checkViolations({ model }: Simulation): void {
  expect(model.violations[0]).toBeUndefined();
}

/** Call it once every fault is lifted and no session is open. */
export async function checkInvariants(simulation: Simulation): Promise<void> {
  expect(await simulation.stores.history.getState().loadAll(), "The history loads").toBe(true);
  await checkSavedSessions(simulation);
  checkRecordedSessions(simulation);
  checkHealthStore(simulation);
  checkServer(simulation);
  checkTotals(simulation);
  checkQuarantine(simulation);
  expect(simulation.phone.watch.getScreen().pendingCount, "Unsynced on the watch").toBe(0);
  checkViolations(simulation);
}
