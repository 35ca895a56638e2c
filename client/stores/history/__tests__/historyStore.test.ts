import { describe, expect, it } from "vitest";

import { buildSessionOn } from "@test/builders/history";
import { recordSession } from "@test/builders/recordSession";
import { createFakePhone } from "@test/fakePhone";
import { launchStores } from "@test/stores/launchStores";

const { session, timeline } = recordSession({
  id: "recorded",
  startedAt: "2027-01-13T12:00:00.000Z",
  seconds: 100,
});

function buildRecords(isoDates) {
  return isoDates.map((isoDate) => ({ session: buildSessionOn(isoDate), timeline: null }));
}

async function launchHistory(phone) {
  return (await launchStores(phone)).history;
}

/** The fake clock's date is 2027-01-14. */
async function createPhoneWithSessions(isoDates) {
  const phone = createFakePhone();
  await (await launchHistory(phone)).getState().addSessions(buildRecords(isoDates));
  return phone;
}

async function launchWithSavedSession() {
  const phone = createFakePhone();
  const history = await launchHistory(phone);
  await history.getState().saveSession(session, timeline);
  return { phone, history };
}

function getIds(history) {
  return history.getState().sessions.map(({ id }) => id);
}

function findKeys(phone, prefix) {
  return [...phone.storage.entries.keys()].filter((key) => key.startsWith(prefix));
}

describe("loading the history", () => {
  it("is complete at once on a fresh install", async () => {
    const history = await launchHistory(createFakePhone());
    expect(history.getState()).toMatchObject({ sessions: [], isComplete: true });
  });

  it("reads only the recent sessions at launch", async () => {
    const phone = await createPhoneWithSessions(["2026-06-01", "2027-01-01", "2027-01-13"]);
    const history = await launchHistory(phone);
    expect(getIds(history)).toEqual(["2027-01-13", "2027-01-01"]);
    expect(history.getState().isComplete).toBe(false);
  });

  it("reads the last session at launch, however old", async () => {
    const phone = await createPhoneWithSessions(["2019-03-01", "2020-03-01"]);
    expect(getIds(await launchHistory(phone))).toEqual(["2020-03-01"]);
  });

  it("reads the previous session at launch when the last was deleted", async () => {
    const phone = await createPhoneWithSessions(["2019-03-01", "2020-03-01"]);
    await (await launchHistory(phone)).getState().deleteSession(buildSessionOn("2020-03-01"));
    expect(getIds(await launchHistory(phone))).toEqual(["2019-03-01"]);
  });

  it("completes by itself after launch, newest first", async () => {
    const years = Array.from({ length: 20 }, (_, index) => 2027 - index);
    const isoDates = years.map((year) => `${year}-01-10`);
    const phone = await createPhoneWithSessions([...isoDates].reverse());
    const history = await launchHistory(phone);
    await phone.clock.advanceTime(1_000);
    expect(getIds(history)).toEqual(isoDates);
    expect(history.getState().isComplete).toBe(true);
  });

  it("can be repeated after a failed read", async () => {
    const phone = await createPhoneWithSessions(["2027-01-13"]);
    phone.storage.setFault("unreadable");
    const history = await launchHistory(phone);
    expect(history.getState().hasLoadFailed).toBe(true);
    phone.storage.setFault("none");
    expect(await history.getState().loadAll()).toBe(true);
    expect(getIds(history)).toEqual(["2027-01-13"]);
  });

  it("finds every session when the index is corrupt", async () => {
    const phone = await createPhoneWithSessions(["2020-03-01", "2027-01-13"]);
    phone.storage.entries.set("history:index", "{corrupt");
    const history = await launchHistory(phone);
    await history.getState().loadAll();
    expect(getIds(history)).toEqual(["2027-01-13", "2020-03-01"]);
  });

  it("keeps the other weeks when one page is corrupt", async () => {
    const phone = await createPhoneWithSessions(["2027-01-13", "2027-01-01"]);
    phone.storage.entries.set(findKeys(phone, "history:page:")[0], "{corrupt");
    expect(getIds(await launchHistory(phone))).toEqual(["2027-01-01"]);
  });
});

describe("saving a session", () => {
  it("survives a restart", async () => {
    const { phone } = await launchWithSavedSession();
    const history = await launchHistory(phone);
    expect(history.getState().sessions).toEqual([{ ...session, state: "saved" }]);
  });

  it("twice stores it once", async () => {
    const { history } = await launchWithSavedSession();
    await history.getState().saveSession(session, timeline);
    expect(getIds(history)).toEqual(["recorded"]);
  });

  it("after a failed read keeps the sessions of the same week", async () => {
    const phone = await createPhoneWithSessions(["2027-01-12"]);
    phone.storage.setFault("unreadable");
    const history = await launchHistory(phone);
    phone.storage.setFault("none");
    await history.getState().saveSession(session, timeline);
    expect(getIds(await launchHistory(phone))).toEqual(["recorded", "2027-01-12"]);
  });

  it("on a full disk shows the failure and lists nothing", async () => {
    const phone = createFakePhone();
    const { history, toast } = await launchStores(phone);
    phone.storage.setFault("full");
    expect(await history.getState().saveSession(session, timeline)).toBe(false);
    expect(getIds(history)).toEqual([]);
    expect(toast.getState().toast.message).toMatch("Couldn’t save this session");
  });
});

describe("changing the history", () => {
  it("keeps both of two concurrent edits", async () => {
    const { phone, history } = await launchWithSavedSession();
    await Promise.all([
      history.getState().updateSession(session, { title: "Sprints" }),
      history.getState().updateSession(session, { healthWorkoutId: "workout" }),
    ]);
    expect((await launchHistory(phone)).getState().sessions).toMatchObject([
      { title: "Sprints", healthWorkoutId: "workout" },
    ]);
  });

  it("does not restore a deleted session by editing it", async () => {
    const { history } = await launchWithSavedSession();
    await history.getState().deleteSession(session);
    await history.getState().updateSession(session, { healthWorkoutId: "workout" });
    expect(getIds(history)).toEqual([]);
  });

  it("keeps the title when the measurements are replaced", async () => {
    const { history } = await launchWithSavedSession();
    await history.getState().updateSession(session, { title: "Sprints" });
    await history.getState().replaceSession({ ...session, distanceM: 444 }, timeline);
    expect(history.getState().sessions).toMatchObject([{ title: "Sprints", distanceM: 444 }]);
  });

  it("removes the timeline of a deleted session", async () => {
    const { phone, history } = await launchWithSavedSession();
    await history.getState().deleteSession(session);
    expect(findKeys(phone, "history:timeline:")).toEqual([]);
  });

  it("adds only the sessions that are not stored yet", async () => {
    const history = await launchHistory(await createPhoneWithSessions(["2020-03-01"]));
    const records = buildRecords(["2020-03-01", "2020-03-02", "2020-03-02"]);
    expect(await history.getState().addSessions(records)).toBe(1);
  });

  it("leaves no key after deleting all sessions", async () => {
    const { phone, history } = await launchWithSavedSession();
    phone.storage.entries.set("quarantine:history:page:1:a", "{corrupt");
    await history.getState().deleteAllSessions();
    expect([getIds(history), findKeys(phone, "")]).toEqual([[], []]);
  });
});

describe("loading a timeline", () => {
  it("gives null for an imported session", async () => {
    const history = await launchHistory(await createPhoneWithSessions(["2027-01-13"]));
    expect(await history.getState().loadTimeline(buildSessionOn("2027-01-13"))).toBeNull();
  });

  it("gives null for a corrupt chunk, and keeps the summary", async () => {
    const { phone, history } = await launchWithSavedSession();
    phone.storage.entries.set("history:timeline:recorded:0:0", "{corrupt");
    expect(await history.getState().loadTimeline(session)).toBeNull();
    expect(getIds(history)).toEqual(["recorded"]);
  });
});
