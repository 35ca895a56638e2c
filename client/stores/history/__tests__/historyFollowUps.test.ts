import { describe, expect, it } from "vitest";
import { z } from "zod";

import { createAppStorage } from "@/services/storage/appStorage";
import { createDurableQueue } from "@/services/storage/durableQueue";
import { recordSession } from "@test/builders/recordSession";
import { createFakePhone } from "@test/fakePhone";

import { createToastStore } from "../../toastStore";
import { createHistoryStore } from "../historyStore";

const original = recordSession({ id: "session", seconds: 100 });
const corrected = recordSession({ id: "session", seconds: 120 });
/** More than any one change writes, so the last case has no crash. */
const CRASH_KEY_COUNTS = [0, 1, 2, 3, 4, 5, 6];

/** A history whose follow-ups go to a queue, as those of the health store and leaderboards do. */
async function launchHistory(phone) {
  const services = phone.startProcess();
  const storage = createAppStorage(services);
  const history = createHistoryStore({ ...services, storage, toast: createToastStore() });
  const queue = createDurableQueue(storage, {
    key: "queue",
    version: 1,
    itemSchema: z.string(),
    handleItem: async () => "retry",
  });
  const launched = { history, queuedKinds: [] };
  queue.onItemsChange((kinds) => (launched.queuedKinds = kinds));
  history.getState().addFollowUpListener(({ id, kind }) => queue.enqueue(id, [kind]));
  await Promise.all([history.getState().load(), queue.load()]);
  await phone.clock.advanceTime(0);
  return launched;
}

async function crashDuringChange({ storedRecords, keyCount, startChange }) {
  const phone = createFakePhone();
  const { history } = await launchHistory(phone);
  await history.getState().addSessions(storedRecords);
  phone.storage.scheduleCrash(keyCount, phone.terminateProcess);
  void startChange(history.getState());
  await phone.clock.advanceTime(0);
  phone.storage.cancelCrash();

  const restarted = await launchHistory(phone);
  const [session] = restarted.history.getState().sessions;
  const timeline = await restarted.history.getState().loadTimeline(original.session);
  return {
    movingSeconds: session?.movingSeconds,
    sampleCount: timeline?.samples.distanceM.length,
    queuedKinds: restarted.queuedKinds,
  };
}

describe.each(CRASH_KEY_COUNTS)("after a crash at key write %i", (keyCount) => {
  it("a save is absent, or complete with one follow-up", async () => {
    const result = await crashDuringChange({
      storedRecords: [],
      keyCount,
      startChange: (history) => history.saveSession(original.session, original.timeline),
    });
    expect(result).toEqual(
      keyCount < 3
        ? { queuedKinds: [] }
        : { movingSeconds: 100, sampleCount: 101, queuedKinds: ["saved"] },
    );
  });

  it("a replacement is absent, or complete with one follow-up", async () => {
    const result = await crashDuringChange({
      storedRecords: [original],
      keyCount,
      startChange: (history) => history.replaceSession(corrected.session, corrected.timeline),
    });
    expect(result).toEqual(
      keyCount < 2
        ? { movingSeconds: 100, sampleCount: 101, queuedKinds: [] }
        : { movingSeconds: 120, sampleCount: 121, queuedKinds: ["replaced"] },
    );
  });

  it("a deletion is absent, or complete with one follow-up", async () => {
    const result = await crashDuringChange({
      storedRecords: [original],
      keyCount,
      startChange: (history) => history.deleteSession(original.session),
    });
    expect(result).toEqual(
      keyCount < 1
        ? { movingSeconds: 100, sampleCount: 101, queuedKinds: [] }
        : { queuedKinds: ["deleted"] },
    );
  });
});

describe("follow-ups", () => {
  it("are not created by an import or a restore", async () => {
    const phone = createFakePhone();
    await (await launchHistory(phone)).history.getState().addSessions([original]);
    expect((await launchHistory(phone)).queuedKinds).toEqual([]);
  });

  it("reach each listener once and in order after another listener rejected", async () => {
    const phone = createFakePhone();
    const { history } = await launchHistory(phone);
    history.getState().addFollowUpListener(() => Promise.reject(new Error("unavailable")));
    await history.getState().saveSession(original.session, original.timeline);
    await history.getState().deleteSession(original.session);
    await phone.clock.advanceTime(0);
    expect((await launchHistory(phone)).queuedKinds).toEqual(["saved", "deleted"]);
  });
});
