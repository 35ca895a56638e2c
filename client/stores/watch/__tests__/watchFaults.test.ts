import { expect, test } from "vitest";

import { launchWatchPhone, recordOnWatch } from "@test/stores/watchActions";

function setClockBack({ clock }, offsetMs) {
  clock.setEpochMs(clock.getEpochMs() - offsetMs);
}

test("a deleted session does not return when storage filled during its Save", async () => {
  const { phone, recording, history } = await launchWatchPhone();
  await recordOnWatch(phone, 90);
  const { session } = recording.getState().finished;
  // The first three keys are the session's own.
  phone.storage.scheduleCrash(3, () => phone.storage.setFault("full"));
  await recording.getState().save();
  await phone.clock.advanceTime(0);
  phone.storage.setFault("none");
  await history.getState().deleteSession(session);
  await phone.clock.advanceTime(0);

  expect((await launchWatchPhone(phone)).recording.getState().sessionState).toBe("idle");
});

test("the watch accepts messages of an app that restarted after the clock was set back", async () => {
  const { phone } = await launchWatchPhone();
  setClockBack(phone, 3_600_000);
  await launchWatchPhone(phone);
  await recordOnWatch(phone, 90);

  expect(phone.watch.getScreen().syncState).toBe("synced");
});

test("the watch accepts messages when the clock was set back before and after a restart", async () => {
  const { phone } = await launchWatchPhone();
  setClockBack(phone, 30_000);
  await launchWatchPhone(phone);
  setClockBack(phone, 3_600_000);
  await recordOnWatch(phone, 90);

  expect(phone.watch.getScreen().syncState).toBe("synced");
});
