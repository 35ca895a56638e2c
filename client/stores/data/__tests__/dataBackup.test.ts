import { millisecondsInDay } from "date-fns/constants";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { buildLogbookCsv } from "@test/builders/logbook";
import { recordSession } from "@test/builders/recordSession";
import { buildSession } from "@test/builders/session";
import { buildStep } from "@test/builders/workout";
import { DEFAULT_EPOCH_MS, flushMicrotasks } from "@test/fakes/fakeClock";
import {
  createBackupText,
  importLogbookText,
  pickBackupText,
  restoreBackupText,
} from "@test/stores/dataActions";
import { launchPhone, type LaunchedPhone } from "@test/stores/launchStores";

function getStart(daysAgo: number) {
  return new Date(DEFAULT_EPOCH_MS - daysAgo * millisecondsInDay).toISOString();
}

const recordArbitrary = fc
  .record({
    daysAgo: fc.integer({ min: 1, max: 60 }),
    seconds: fc.integer({ min: 60, max: 150 }),
    paceSeconds: fc.double({ min: 95, max: 180, noNaN: true }),
    hr: fc.option(fc.integer({ min: 100, max: 190 }), { nil: undefined }),
    source: fc.constantFrom("monitor", "watch"),
    pauses: fc.constantFrom([], [{ atSeconds: 20, durationSeconds: 12 }]),
    note: fc.string({ unit: "binary" }),
    logbookId: fc.option(fc.nat().map(String), { freq: 2 }),
    id: fc.uuid(),
  })
  .map(({ daysAgo, note, logbookId, ...script }) => {
    const { session, timeline } = recordSession({ ...script, startedAt: getStart(daysAgo) });
    return { session: { ...session, note, logbookId }, timeline: logbookId ? null : timeline };
  });

const dataArbitrary = fc.record({
  records: fc.uniqueArray(recordArbitrary, { maxLength: 5, selector: (r) => r.session.startedAt }),
  weightKg: fc.integer({ min: 30, max: 250 }),
  workoutNames: fc.array(fc.string(), { maxLength: 3 }),
  baseline: fc.option(fc.double({ min: 0.1, max: 50, noNaN: true })),
});

async function launchWithData({ records, weightKg = 80, workoutNames = [], baseline = null }) {
  const app = await launchPhone();
  await app.history.getState().addSessions(records);
  await app.settings.getState().updateSettings({ weightKg, onboarded: true });
  for (const name of workoutNames) {
    await app.workout.getState().saveWorkout({ name, steps: [buildStep()] });
  }
  if (baseline !== null) await app.watch.getState().restoreBaseline(baseline);
  return app;
}

/** Everything that a backup contains, as a new launch reads it from storage. */
async function readStoredData({ phone }: LaunchedPhone) {
  const { history, settings, workout, watch } = await launchPhone(phone);
  await history.getState().loadAll();
  const { sessions, loadTimeline } = history.getState();
  return {
    sessions,
    timelines: await Promise.all(sessions.map(loadTimeline)),
    settings: settings.getState().settings,
    workouts: await workout.getState().load(),
    baseline: watch.getState().sync.baseline,
  };
}

function buildRecords(count: number, seconds = 90) {
  const { session, timeline } = recordSession({ seconds, hr: 150 });
  return Array.from({ length: count }, (_, index) => ({
    session: {
      ...session,
      id: `s${index}`,
      startedAt: getStart(index + 1),
      note: "🎿".repeat(400),
    },
    timeline,
  }));
}

test("backup and restore reproduce all data", async () => {
  await fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => {
      const [source, target] = [await launchWithData(data), await launchPhone()];
      await restoreBackupText(target, await createBackupText(source));
      expect(await readStoredData(target)).toEqual(await readStoredData(source));
    }),
    { numRuns: 25 },
  );
});

test("restoring twice adds nothing", async () => {
  await fc.assert(
    fc.asyncProperty(dataArbitrary, dataArbitrary, async (sourceData, targetData) => {
      const text = await createBackupText(await launchWithData(sourceData));
      const target = await launchWithData(targetData);
      await restoreBackupText(target, text);
      const entries = new Map(target.phone.storage.entries);
      await restoreBackupText(target, text);
      expect(target.phone.storage.entries).toEqual(entries);
    }),
    { numRuns: 15 },
  );
});

test("a restore that crashes at any write is completed by running it again", async () => {
  const source = await launchWithData({
    records: buildRecords(3),
    workoutNames: ["A"],
    baseline: 2,
  });
  const text = await createBackupText(source);
  const expected = await readStoredData(source);
  for (let keyCount = 0; keyCount < 9; keyCount++) {
    const app = await launchPhone();
    const { phone } = app;
    const crash = new Promise((resolve) => {
      phone.storage.scheduleCrash(keyCount, () => resolve(phone.terminateProcess()));
    });
    await Promise.race([crash, restoreBackupText(app, text)]);
    phone.storage.cancelCrash();
    await restoreBackupText(await launchPhone(phone), text);
    expect(await readStoredData(app)).toEqual(expected);
  }
});

test("a backup contains no token, opt-in or health store ID", async () => {
  const session = buildSession({ healthWorkoutId: "health-workout-1" });
  const app = await launchWithData({ records: [{ session, timeline: null }] });
  await app.leaderboard.getState().saveNickname("Quiet Lynx 5");
  const text = await createBackupText(app);
  expect(text).not.toMatch(/health-workout-1|Quiet Lynx|token|queue|entitlement/i);
});

test("a backup reports a session whose samples are damaged", async () => {
  const { data } = await launchWithData({ records: [{ session: buildSession(), timeline: null }] });
  await data.getState().createBackup();
  expect(data.getState().transfer).toMatchObject({ step: "backupReady", missingTimelineCount: 1 });
});

test("a backup that cannot be written leaves no file", async () => {
  const { data, phone } = await launchPhone();
  phone.files.setFault("full");
  await data.getState().createBackup();
  expect(data.getState().transfer).toEqual({ step: "failed", task: "backup" });
  await data.getState().closeTransfer();
  expect(phone.files.listUris()).toEqual([]);
});

test("a shared backup stays for the receiving app until the next launch", async () => {
  const app = await launchPhone();
  await createBackupText(app);
  expect(app.phone.files.listUris()).toEqual(["file:///exports/staka-backup-2027-01-14.jsonl"]);
  await launchPhone(app.phone);
  expect(app.phone.files.listUris()).toEqual([]);
});

describe("merging", () => {
  const recording = recordSession({ startedAt: "2026-11-21T08:21:00.000Z", seconds: 500 });

  test("keeps the phone's version of a session", async () => {
    const app = await launchWithData({ records: [recording] });
    const text = await createBackupText(app);
    await app.history.getState().updateSession(recording.session, { title: "Edited" });
    await restoreBackupText(app, text);
    expect(app.history.getState().sessions).toMatchObject([{ title: "Edited" }]);
  });

  test("keeps the phone's settings when asked to", async () => {
    const app = await launchWithData({ records: [], weightKg: 60 });
    await pickBackupText(app, await createBackupText(await launchWithData({ records: [] })));
    await app.data.getState().confirmRestore({ includesSettings: false });
    expect(app.settings.getState().settings.weightKg).toBe(60);
  });

  test("replaces an import with the backup's recording of it, and keeps its note", async () => {
    const app = await launchPhone();
    await importLogbookText(app, buildLogbookCsv([{ Comments: "Windy" }]));
    await restoreBackupText(
      app,
      await createBackupText(await launchWithData({ records: [recording] })),
    );
    expect(app.history.getState().sessions).toMatchObject([{ logbookId: null, note: "Windy" }]);
  });

  test("skips the backup's import of a session that the phone recorded", async () => {
    const source = await launchPhone();
    await importLogbookText(source, buildLogbookCsv([{}]));
    const app = await launchWithData({ records: [recording] });
    await restoreBackupText(app, await createBackupText(source));
    expect(app.history.getState().sessions).toMatchObject([{ logbookId: null }]);
  });

  test("queues nothing for the health store", async () => {
    const app = await launchPhone();
    await restoreBackupText(
      app,
      await createBackupText(await launchWithData({ records: [recording] })),
    );
    await flushMicrotasks();
    expect(app.phone.storage.entries.has("health:queue")).toBe(false);
  });
});

describe("a refused backup", () => {
  function removeLastLine(text: string) {
    return text.slice(0, text.trimEnd().lastIndexOf("\n") + 1);
  }

  test.each<[string, (text: string) => string, object]>([
    ["is empty", () => "", { code: "empty" }],
    ["is a logbook", () => buildLogbookCsv([{}]), { code: "notBackup" }],
    ["is newer", (text) => text.replace('"version":1', '"version":2'), { code: "newerBackup" }],
    ["lacks its last line", removeLastLine, { code: "incompleteBackup" }],
    ["ends inside a line", (text) => text.slice(0, -50), { code: "damagedBackup", line: 4 }],
    [
      "has a changed digit",
      (text) => text.replace('"s1"', '"s7"'),
      { code: "damagedBackup", line: 4 },
    ],
    [
      "has one session in place of another",
      (text) => removeLastLine(text) + text.split("\n")[2],
      { code: "damagedBackup", line: 4 },
    ],
  ])("changes nothing when it %s", async (_name, changeText, problem) => {
    const text = await createBackupText(await launchWithData({ records: buildRecords(2) }));
    const app = await launchPhone();
    await restoreBackupText(app, changeText(text));
    expect(app.data.getState().transfer).toMatchObject({ refusedFiles: [{ problem }] });
    expect(app.phone.storage.takeUsage().writtenBytes).toBe(0);
  });

  test("is not read when it is above the size limit", async () => {
    const { data, phone } = await launchPhone();
    phone.files.setFault("unreadable");
    phone.files.setNextPick([{ name: "video.mp4", content: "", sizeBytes: 2_000_000_001 }]);
    await data.getState().pickBackup();
    expect(data.getState().transfer).toMatchObject({
      refusedFiles: [{ problem: { code: "tooLarge" } }],
    });
  });
});

describe("a backup of several chunks", () => {
  async function createLargeBackup() {
    const source = await launchWithData({ records: buildRecords(24, 1800) });
    return { source, text: await createBackupText(source) };
  }

  test("is restored with a byte order mark and CRLF line ends", async () => {
    const { source, text } = await createLargeBackup();
    const app = await launchPhone();
    await restoreBackupText(app, `\ufeff${text.replace(/\n/g, "\r\n")}`);
    expect((await readStoredData(app)).sessions).toEqual(source.history.getState().sessions);
  });

  async function restoreFirstChunk() {
    const app = await launchPhone();
    await pickBackupText(app, (await createLargeBackup()).text);
    app.phone.files.setDelayMs(100);
    void app.data.getState().confirmRestore({ includesSettings: true });
    await app.phone.clock.advanceTime(100);
    await app.phone.clock.advanceTime(0);
    return app;
  }

  test("shows progress while it is restored", async () => {
    const { transfer } = (await restoreFirstChunk()).data.getState();
    expect(transfer).toMatchObject({ step: "working", task: "restore" });
    expect(transfer.progress).toBeGreaterThan(0.2);
  });

  test("stops early when the restore is cancelled", async () => {
    const { data, phone, history } = await restoreFirstChunk();
    const closing = data.getState().closeTransfer();
    for (let step = 0; step < 5; step++) await phone.clock.advanceTime(100);
    await closing;
    expect(history.getState().sessions.length).toBeLessThan(24);
    expect(data.getState().transfer).toBeNull();
  });
});
