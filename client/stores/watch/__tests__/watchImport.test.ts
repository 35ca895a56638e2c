import { describe, expect, test } from "vitest";

import { skiFor } from "@test/stores/recordingActions";
import {
  createWatchPhone,
  launchWatchPhone,
  recordOnWatch,
  startFromWatch,
  stopFromWatch,
} from "@test/stores/watchActions";

async function launchReview() {
  const app = await launchWatchPhone();
  await recordOnWatch(app.phone, 90);
  return app;
}

async function recordWithoutApp() {
  const phone = createWatchPhone();
  await recordOnWatch(phone, 90);
  return phone;
}

describe("a recording that the phone was showing", () => {
  test("awaits review", async () => {
    const { recording, history } = await launchReview();

    expect(recording.getState().finished.session).toMatchObject({ source: "watch", strokes: 60 });
    expect(history.getState().sessions).toEqual([]);
  });

  test("is acknowledged before the review ends", async () => {
    const { phone } = await launchReview();

    expect(phone.watch.getScreen().syncState).toBe("synced");
  });

  test("still awaits review after a restart", async () => {
    const { recording } = await launchWatchPhone((await launchReview()).phone);

    expect(recording.getState().finished.session.strokes).toBe(60);
  });

  test("counts once in the watch's meters, before and after Save", async () => {
    const { phone, recording } = await launchReview();
    const { distanceM } = recording.getState().finished.session;
    expect(phone.watch.getScreen().todayDistanceM).toBe(distanceM);

    await recording.getState().save();
    await phone.clock.advanceTime(1_000);
    expect(phone.watch.getScreen().todayDistanceM).toBe(distanceM);
  });

  test("does not return after Discard", async () => {
    const app = await launchReview();
    await app.recording.getState().discard();
    await app.phone.clock.advanceTime(0);
    const { phone, recording, history } = await launchWatchPhone(app.phone);

    expect(recording.getState().sessionState).toBe("idle");
    expect(history.getState().sessions).toEqual([]);
    expect(phone.watch.transport.files.size).toBe(0);
  });

  test("does not return after a crash right after Discard", async () => {
    const app = await launchReview();
    await app.recording.getState().discard();
    const { recording } = await launchWatchPhone(app.phone);

    expect(recording.getState().sessionState).toBe("idle");
  });

  test("stays in review, with a message, when its Discard cannot be stored", async () => {
    const { phone, recording, toast } = await launchReview();
    phone.storage.setFault("full");

    expect(await recording.getState().discard()).toBe(false);
    expect(recording.getState().sessionState).toBe("finished");
    expect(toast.getState().toast.message).toMatch(/^Couldn’t discard/);
  });

  test("is saved when the app is in the background", async () => {
    const { phone, recording, history } = await launchWatchPhone();
    phone.lifecycle.setForeground(false);
    await recordOnWatch(phone, 90);

    expect(recording.getState().sessionState).toBe("idle");
    expect(history.getState().sessions).toHaveLength(1);
  });

  test("is saved when it arrives after the athlete has stopped waiting", async () => {
    const { phone, recording, history } = await launchWatchPhone();
    await startFromWatch(phone);
    phone.watch.setInRange(false);
    await skiFor(phone, 90);
    await stopFromWatch(phone);
    recording.getState().closeMirror(recording.getState().options.id);
    phone.watch.setInRange(true);
    await phone.clock.advanceTime(1_000);

    expect(history.getState().sessions).toMatchObject([{ strokes: 60 }]);
  });

  test("stays in review when a second recording arrives", async () => {
    const { phone, recording, history } = await launchReview();
    phone.watch.setInRange(false);
    await recordOnWatch(phone, 120);
    phone.watch.setInRange(true);
    await phone.clock.advanceTime(1_000);

    expect(recording.getState().finished.session.strokes).toBe(60);
    expect(history.getState().sessions).toMatchObject([{ strokes: 80 }]);
  });
});

describe("a recording made while the app was closed", () => {
  test("is saved once at launch, however often it was transferred", async () => {
    const phone = await recordWithoutApp();
    await phone.clock.advanceTime(100_000);
    const { history } = await launchWatchPhone(phone);

    expect(history.getState().sessions).toMatchObject([{ strokes: 60, distanceEstimated: true }]);
    expect(phone.watch.getScreen().pendingCount).toBe(0);
    expect(phone.watch.transport.files.size).toBe(0);
  });

  test("does not return after it has been deleted", async () => {
    const phone = await recordWithoutApp();
    const [text] = phone.watch.transport.files.values();
    const { history } = await launchWatchPhone(phone);
    await history.getState().deleteSession(history.getState().sessions[0]);
    phone.watch.transport.receiveFile(text);
    await phone.clock.advanceTime(1_000);

    expect(history.getState().sessions).toEqual([]);
  });

  test("is acknowledged without saving when it is too short", async () => {
    const phone = createWatchPhone();
    await recordOnWatch(phone, 20);
    const { history } = await launchWatchPhone(phone);

    expect(history.getState().sessions).toEqual([]);
    expect(phone.watch.getScreen().pendingCount).toBe(0);
  });

  test("is not acknowledged until storage accepts it", async () => {
    const phone = await recordWithoutApp();
    phone.storage.setFault("full");
    const { history } = await launchWatchPhone(phone);
    expect(phone.watch.getScreen().pendingCount).toBe(1);

    phone.storage.setFault("none");
    await phone.clock.advanceTime(31_000);
    expect(history.getState().sessions).toHaveLength(1);
  });

  test.each([0, 1, 2, 3, 4, 5])("is stored once after a crash at write %i", async (keyCount) => {
    const { phone } = await launchWatchPhone();
    phone.watch.setInRange(false);
    await recordOnWatch(phone, 90);
    phone.storage.scheduleCrash(keyCount, phone.terminateProcess);
    phone.watch.setInRange(true);
    await phone.clock.advanceTime(1_000);
    phone.storage.cancelCrash();
    const { history } = await launchWatchPhone(phone);

    expect(history.getState().sessions).toHaveLength(1);
  });
});

describe("unreadable input", () => {
  test.each([
    ['{"version":1', "malformed"],
    ['{"version":2}', "unsupportedVersion"],
  ])("the message %s is reported as %s and the session continues", async (text, problem) => {
    const { phone, watch, recording } = await launchWatchPhone();
    await startFromWatch(phone);
    phone.watch.transport.receiveText(text);
    await skiFor(phone, 15);

    expect(watch.getState().problem).toBe(problem);
    expect(recording.getState().live.strokes).toBe(10);
  });

  test("a truncated recording is reported", async () => {
    const phone = await recordWithoutApp();
    const { files } = phone.watch.transport;
    files.forEach((text, fileName) => files.set(fileName, text.slice(0, -9)));
    const { watch } = await launchWatchPhone(phone);
    await phone.clock.advanceTime(31_000);

    expect(watch.getState().problem).toBe("malformed");
  });

  test("the next transfer of a truncated recording is saved", async () => {
    const phone = await recordWithoutApp();
    const { files } = phone.watch.transport;
    files.forEach((text, fileName) => files.set(fileName, text.slice(0, -9)));
    const { history } = await launchWatchPhone(phone);
    await phone.clock.advanceTime(31_000);

    expect(history.getState().sessions).toHaveLength(1);
  });

  test("a dismissed problem does not return with the next message", async () => {
    const { phone, watch } = await launchWatchPhone();
    phone.watch.transport.receiveText('{"version":2}');
    watch.getState().dismissProblem();
    phone.watch.transport.receiveText('{"version":2}');

    expect(watch.getState().problem).toBeNull();
  });
});
