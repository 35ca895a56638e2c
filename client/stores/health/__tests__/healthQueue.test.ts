import { expect, test } from "vitest";

import { recordSession } from "@test/builders/recordSession";
import { createFakePhone } from "@test/fakePhone";
import { launchStores } from "@test/stores/launchStores";

const FIRST = recordSession({ id: "first", distanceM: 500 });
const SECOND = recordSession({ id: "second", distanceM: 600 });

async function launchWithHealth(healthState = {}) {
  const phone = createFakePhone();
  phone.health.setState({ access: "granted", ...healthState });
  return { ...(await launchStores(phone)), phone };
}

async function saveSession({ phone, history }, { session, timeline }) {
  await history.getState().saveSession(session, timeline);
  await phone.clock.advanceTime(0);
}

async function deleteSession({ phone, history }, { session }) {
  await history.getState().deleteSession(session);
  await phone.clock.advanceTime(0);
}

async function relaunchWithHealth({ phone }, healthState) {
  phone.health.setState(healthState);
  await launchStores(phone);
  await phone.clock.advanceTime(2_000);
}

function listWorkoutIds({ phone }) {
  return phone.health.listWorkouts().map((workout) => workout.sessionId);
}

test("a saved session stores the ID of its workout", async () => {
  const app = await launchWithHealth();
  await saveSession(app, FIRST);
  expect(app.history.getState().sessions[0].healthWorkoutId).toBe("workout-1");
});

test("a relaunch does not write a workout again", async () => {
  const app = await launchWithHealth();
  await saveSession(app, FIRST);
  await relaunchWithHealth(app, {});
  expect(app.phone.health.getState().saveCount).toBe(1);
});

test("a corrected session replaces its workout", async () => {
  const app = await launchWithHealth();
  await saveSession(app, FIRST);
  await app.history.getState().replaceSession({ ...FIRST.session, distanceM: 550 }, FIRST.timeline);
  await app.phone.clock.advanceTime(0);
  expect(app.phone.health.listWorkouts()).toMatchObject([{ sessionId: "first", distanceM: 550 }]);
});

test.each(["denied", "undetermined", "unavailable"])(
  "a session saved with the access %s stays local after access is granted",
  async (access) => {
    const app = await launchWithHealth({ access });
    await saveSession(app, FIRST);
    await relaunchWithHealth(app, { access: "granted" });
    expect(listWorkoutIds(app)).toEqual([]);
  },
);

test("a failed write is retried at the next save", async () => {
  const app = await launchWithHealth({ fault: "write" });
  await saveSession(app, FIRST);
  app.phone.health.setState({ fault: "none" });
  await saveSession(app, SECOND);
  expect(listWorkoutIds(app)).toEqual(["first", "second"]);
});

async function saveUntilStorageFills(app, keyCount) {
  const { storage, lifecycle, clock } = app.phone;
  storage.scheduleCrash(keyCount, () => storage.setFault("full"));
  await saveSession(app, FIRST);
  lifecycle.setForeground(false);
  storage.setFault("none");
  lifecycle.setForeground(true);
  await clock.advanceTime(0);
}

// The first three keys are the session's own.
test.each([3, 4, 5, 6])(
  "a write that full storage interrupted at key %i completes in the foreground",
  async (keyCount) => {
    const app = await launchWithHealth();
    await saveUntilStorageFills(app, keyCount);
    expect(app.history.getState().sessions[0].healthWorkoutId).toMatch(/^workout-/);
  },
);

test("a failed write is retried at launch", async () => {
  const app = await launchWithHealth({ fault: "write" });
  await saveSession(app, FIRST);
  await relaunchWithHealth(app, { fault: "none" });
  expect(listWorkoutIds(app)).toEqual(["first"]);
});

test("a failed delete is retried at launch", async () => {
  const app = await launchWithHealth({ fault: "delete" });
  await saveSession(app, FIRST);
  await deleteSession(app, FIRST);
  expect(listWorkoutIds(app)).toEqual(["first"]);
  await relaunchWithHealth(app, { fault: "none" });
  expect(listWorkoutIds(app)).toEqual([]);
});

test("a delete without access runs when access returns", async () => {
  const app = await launchWithHealth();
  await saveSession(app, FIRST);
  app.phone.health.setState({ access: "denied" });
  await deleteSession(app, FIRST);
  await relaunchWithHealth(app, { access: "granted" });
  expect(listWorkoutIds(app)).toEqual([]);
});

test("deleting a session cancels its pending write", async () => {
  const app = await launchWithHealth({ fault: "write" });
  await saveSession(app, FIRST);
  await deleteSession(app, FIRST);
  await relaunchWithHealth(app, { fault: "none" });
  expect(app.phone.health.getState().saveCount).toBe(0);
});

test("an invalid workout does not block later ones", async () => {
  const app = await launchWithHealth({ fault: "invalidData" });
  await saveSession(app, FIRST);
  app.phone.health.setState({ fault: "none" });
  await saveSession(app, SECOND);
  expect(listWorkoutIds(app)).toEqual(["second"]);
});

test("an invalid workout is reported", async () => {
  const app = await launchWithHealth({ fault: "invalidData" });
  await saveSession(app, FIRST);
  expect(app.toast.getState().toast.message).toMatch(/^Apple Health didn’t accept/);
});

test("clearQueue removes pending writes", async () => {
  const app = await launchWithHealth({ fault: "write" });
  await saveSession(app, FIRST);
  await app.health.getState().clearQueue();
  await relaunchWithHealth(app, { fault: "none" });
  expect(listWorkoutIds(app)).toEqual([]);
});
