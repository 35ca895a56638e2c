import { expect, test } from "vitest";

import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { EMPTY_WATCH_SYNC } from "@/domain/watch/watchSync";
import { recordSession } from "@test/builders/recordSession";
import { buildStep } from "@test/builders/workout";
import { createBackupText } from "@test/stores/dataActions";
import { launchPhone } from "@test/stores/launchStores";
import { launchFinishedPhone, launchSkiingPhone } from "@test/stores/recordingActions";

/** An app with a value under every kind of key, and a session that awaits review. */
async function launchUsedPhone() {
  const app = await launchFinishedPhone(70);
  const { session, timeline } = recordSession({ seconds: 200, hr: 150 });
  await app.health.getState().requestAccess();
  app.phone.health.setState({ fault: "write" });
  await app.leaderboard.getState().saveNickname("Quiet Lynx 5");
  await app.history.getState().saveSession(session, timeline);
  await app.settings.getState().updateSettings({ weightKg: 91, onboarded: true });
  await app.workout.getState().saveWorkout({ name: "Hills", steps: [buildStep()] });
  await app.watch.getState().restoreBaseline(2.5);
  await app.strap.getState().pairDevice(app.phone.strap);
  await createBackupText(app);
  app.phone.storage.entries.set("quarantine:settings:1", "{}");
  app.phone.storage.entries.set("recording:chunk:lost:0", "{}");
  app.phone.storage.entries.set("confirmedSkiErgIds", '{"version":1,"value":["erg"]}');
  await app.phone.clock.advanceTime(1_000);
  return app;
}

test("no personal value stays in storage", async () => {
  const { data, phone } = await launchUsedPhone();
  await data.getState().deleteAllData();
  await phone.clock.advanceTime(60_000);

  const values = [...phone.storage.entries].map(([key, text]) => [key, JSON.parse(text).value]);
  const emptyQueue = { entries: [], recentIds: expect.any(Array) };
  expect(Object.fromEntries(values)).toEqual({
    settings: { ...DEFAULT_SETTINGS, onboarded: true },
    pairedMonitor: null,
    pairedStrap: null,
    watch: EMPTY_WATCH_SYNC,
    "health:queue": emptyQueue,
    "leaderboard:queue": emptyQueue,
    "leaderboard:membership": {
      nickname: null,
      acceptedNickname: null,
      refusal: null,
      isDeletionPending: true,
    },
  });
});

test("no exported file stays", async () => {
  const { data, phone } = await launchUsedPhone();
  await data.getState().deleteAllData();
  expect(phone.files.listUris()).toEqual([]);
});

test("workouts stay in the health store", async () => {
  const { data, health, history, phone } = await launchPhone();
  const { session, timeline } = recordSession({ seconds: 200 });
  await health.getState().requestAccess();
  await history.getState().saveSession(session, timeline);
  await phone.clock.advanceTime(1_000);
  await data.getState().deleteAllData();
  await phone.clock.advanceTime(1_000);
  expect(phone.health.listWorkouts()).toHaveLength(1);
});

test("nothing is deleted during a session", async () => {
  const { data, history } = await launchSkiingPhone(5);
  await history.getState().addSessions([recordSession({ seconds: 60 })]);
  await data.getState().deleteAllData();
  expect(history.getState().sessions).toHaveLength(1);
});

test("a step that fails is reported", async () => {
  const { data, phone, toast } = await launchUsedPhone();
  phone.storage.setFault("full");
  await data.getState().deleteAllData();
  expect(toast.getState().toast.message).toBe("Some data couldn’t be deleted. Try again.");
});
