import fc from "fast-check";
import { expect, test } from "vitest";

import { buildLogbookCsv, generateLogbookRows } from "@test/builders/logbook";
import { recordSession } from "@test/builders/recordSession";
import { DEFAULT_EPOCH_MS, flushMicrotasks } from "@test/fakes/fakeClock";
import { importLogbookText } from "@test/stores/dataActions";
import { launchPhone } from "@test/stores/launchStores";

const SEASON = { name: "season.csv", content: buildLogbookCsv([{}]) };

test("importing twice adds nothing", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(generateLogbookRows(150, DEFAULT_EPOCH_MS)),
      async (rows) => {
        const app = await launchPhone();
        await importLogbookText(app, buildLogbookCsv(rows));
        await importLogbookText(app, buildLogbookCsv([...rows].reverse()));
        expect(app.history.getState().sessions).toHaveLength(rows.length);
      },
    ),
    { numRuns: 15 },
  );
});

test("the review writes nothing", async () => {
  const { data, phone } = await launchPhone();
  phone.files.setNextPick([SEASON]);
  await data.getState().pickLogbook();
  expect(data.getState().transfer.step).toBe("importReview");
  expect(phone.storage.takeUsage().writtenBytes).toBe(0);
});

test("a refused file does not block the others", async () => {
  const { data, phone } = await launchPhone();
  phone.files.setNextPick([{ name: "empty.csv", content: "" }, SEASON]);
  await data.getState().pickLogbook();
  expect(data.getState().transfer).toMatchObject({
    fileNames: ["season.csv"],
    refusedFiles: [{ name: "empty.csv", problem: { code: "empty" } }],
  });
});

test("a file above the size limit is not read", async () => {
  const { data, phone } = await launchPhone();
  phone.files.setFault("unreadable");
  phone.files.setNextPick([{ ...SEASON, sizeBytes: 10_000_001 }]);
  await data.getState().pickLogbook();
  expect(data.getState().transfer).toMatchObject({
    refusedFiles: [{ problem: { code: "tooLarge" } }],
  });
});

test("the size limit is for the files of one import together", async () => {
  const { data, phone } = await launchPhone();
  phone.files.setNextPick([SEASON, SEASON].map((file) => ({ ...file, sizeBytes: 6_000_000 })));
  await data.getState().pickLogbook();
  expect(data.getState().transfer).toMatchObject({
    refusedFiles: [{ problem: { code: "tooManyFiles" } }],
  });
});

test("cancelling the picker opens nothing", async () => {
  const { data } = await launchPhone();
  await data.getState().pickLogbook();
  expect(data.getState().transfer).toBeNull();
});

test("closing removes the picked copy", async () => {
  const app = await launchPhone();
  await importLogbookText(app, SEASON.content);
  await app.data.getState().closeTransfer();
  expect(app.phone.files.listUris()).toEqual([]);
});

test("a full storage fails the import", async () => {
  const app = await launchPhone();
  app.phone.storage.setFault("full");
  await importLogbookText(app, SEASON.content);
  expect(app.data.getState().transfer).toEqual({ step: "failed", task: "import" });
});

test("imported sessions go to neither the health store nor the leaderboards", async () => {
  const app = await launchPhone();
  await app.health.getState().requestAccess();
  await app.leaderboard.getState().saveNickname("Quiet Lynx 5");
  await importLogbookText(app, SEASON.content);
  await flushMicrotasks();
  expect(app.phone.health.listWorkouts()).toEqual([]);
  expect(app.leaderboard.getState().pendingSubmissionCount).toBe(0);
});

test("an export that cannot be shared shows an error and leaves no file", async () => {
  const { data, history, phone, toast } = await launchPhone();
  const recorded = recordSession({ seconds: 60 });
  await history.getState().addSessions([recorded]);
  phone.sharing.setFailing(true);
  await data.getState().exportSession(recorded.session, "fit");
  expect([toast.getState().toast.tone, phone.files.listUris()]).toEqual(["error", []]);
});
