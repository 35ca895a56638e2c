import { describe, expect, test } from "vitest";

import { skiFor } from "@test/stores/recordingActions";
import {
  createWatchPhone,
  launchWatchPhone,
  recordOnWatch,
  startFromPhone,
  startFromWatch,
  stopFromWatch,
} from "@test/stores/watchActions";

async function launchWatchSession(seconds) {
  const app = await launchWatchPhone();
  await startFromWatch(app.phone);
  await skiFor(app.phone, seconds);
  return app;
}

function createSegment(kind, seconds) {
  const goal = { unit: "seconds", amount: seconds };
  return { kind, goal, targetPaceSeconds: null, targetSpm: null };
}

describe("starting", () => {
  test("Start on the phone opens the watch app and starts it", async () => {
    const app = await launchWatchPhone();
    await startFromPhone(app);

    expect(app.phone.watch.transport.getOpenRequestCount()).toBe(1);
    expect(app.phone.watch.getScreen().kind).toBe("live");
    expect(app.recording.getState()).toMatchObject({
      sessionState: "running",
      isConnecting: false,
    });
  });

  test("Start on the phone waits for a watch that becomes reachable", async () => {
    const app = await launchWatchPhone();
    app.phone.watch.setInRange(false);
    await startFromPhone(app);
    app.phone.watch.setInRange(true);
    await app.phone.clock.advanceTime(2_000);

    expect(app.recording.getState().sessionState).toBe("running");
  });

  test("Start on the phone reports a watch that never answers", async () => {
    const app = await launchWatchPhone();
    app.phone.watch.setInRange(false);
    await startFromPhone(app);
    await app.phone.clock.advanceTime(15_000);

    expect(app.recording.getState()).toMatchObject({ sessionState: "idle", isConnecting: false });
    expect(app.toast.getState().toast.message).toMatch(/^Your watch didn’t answer/);
  });

  test("the phone mirrors a session that starts on the watch", async () => {
    const { recording } = await launchWatchSession(60);

    expect(recording.getState().options.source).toBe("watch");
    expect(recording.getState().live).toMatchObject({ strokes: 40, powerW: null });
    expect(recording.getState().live.hr).toBeGreaterThan(140);
  });

  test("a relaunched phone mirrors the race that the watch is still recording", async () => {
    const app = await launchWatchPhone();
    await startFromPhone(app, { arcadeTarget: 2000 });
    await skiFor(app.phone, 30);
    const { recording } = await launchWatchPhone(app.phone);

    expect(recording.getState()).toMatchObject({
      sessionState: "running",
      options: { arcadeTarget: 2000 },
    });
  });
});

describe("Start on the watch while a session awaits review", () => {
  async function startSecondSession(firstSessionSeconds) {
    const app = await launchWatchSession(firstSessionSeconds);
    await stopFromWatch(app.phone);
    await startFromWatch(app.phone);
    return app;
  }

  test("saves that session", async () => {
    const { history } = await startSecondSession(90);

    expect(history.getState().sessions).toMatchObject([{ strokes: 60 }]);
  });

  test.each([90, 10])("mirrors the new session after one of %i s", async (seconds) => {
    const { recording } = await startSecondSession(seconds);

    expect(recording.getState()).toMatchObject({ sessionState: "running", isMirror: true });
  });

  test("mirrors a session that started out of range", async () => {
    const { phone, recording } = await launchWatchSession(90);
    await stopFromWatch(phone);
    phone.watch.setInRange(false);
    await startFromWatch(phone);
    phone.watch.setInRange(true);
    await skiFor(phone, 4);

    expect(recording.getState()).toMatchObject({ sessionState: "running", isMirror: true });
  });

  test("keeps the review when storage is full", async () => {
    const { phone, recording } = await launchWatchSession(90);
    await stopFromWatch(phone);
    phone.storage.setFault("full");
    await startFromWatch(phone);

    expect(recording.getState().finished.session.strokes).toBe(60);
    expect(phone.watch.getScreen().kind).toBe("live");
  });
});

test("the calorie estimate takes the health store's weight", async () => {
  async function recordKcal(weightKg) {
    const phone = createWatchPhone();
    phone.health.setState({ access: "granted", weightKg });
    const { recording } = await launchWatchPhone(phone);
    await recordOnWatch(phone, 90);
    return recording.getState().finished.session.kcal;
  }

  // 3.78 kcal per kg and hour, for 60 kg and 90 s.
  expect((await recordKcal(120)) - (await recordKcal(60))).toBeCloseTo(5.7, 0);
});

describe("commands", () => {
  test("Pause on the phone pauses the watch", async () => {
    const { phone, recording } = await launchWatchSession(10);
    recording.getState().pause();
    await phone.clock.advanceTime(500);

    expect(phone.watch.getScreen().stats.state).toBe("paused");
  });

  test("Resume on the phone ends a pause from the watch", async () => {
    const { phone, recording } = await launchWatchSession(10);
    phone.watch.pressCommand("pause");
    await phone.clock.advanceTime(500);
    await recording.getState().resume();
    await phone.clock.advanceTime(500);

    expect(phone.watch.getScreen().stats.state).toBe("running");
    expect(recording.getState().sessionState).toBe("running");
  });

  test("Stop on the phone ends the watch's session", async () => {
    const { phone, recording } = await launchWatchSession(70);
    recording.getState().stop();
    await phone.clock.advanceTime(1_000);

    expect(phone.watch.getScreen()).toMatchObject({ kind: "done", syncState: "synced" });
    expect(recording.getState()).toMatchObject({ sessionState: "finished", isMirror: false });
  });
});

describe("plans", () => {
  test("a race ends at its target on both devices", async () => {
    const app = await launchWatchPhone();
    await startFromPhone(app, { arcadeTarget: 500 });
    await skiFor(app.phone, 150);

    expect(app.phone.watch.getScreen()).toMatchObject({ kind: "done", stats: { distanceM: 500 } });
    expect(app.recording.getState().finished.session).toMatchObject({
      mode: "arcade",
      distanceM: 500,
    });
  });

  test("intervals end on the watch while the phone is out of range", async () => {
    const app = await launchWatchPhone();
    const plan = [createSegment("work", 30), createSegment("rest", 10), createSegment("work", 30)];
    await startFromPhone(app, { plan, title: "2 × 30 s" });
    app.phone.watch.setInRange(false);
    await skiFor(app.phone, 80);
    app.phone.watch.setInRange(true);
    await app.phone.clock.advanceTime(1_000);

    expect(app.recording.getState().finished.session).toMatchObject({
      title: "2 × 30 s",
      intervalCount: 2,
      movingSeconds: 70,
    });
  });
});

describe("a lost link", () => {
  async function launchDisconnectedSession() {
    const app = await launchWatchSession(30);
    app.phone.watch.setInRange(false);
    await skiFor(app.phone, 60);
    return app;
  }

  test("is shown while the watch keeps recording", async () => {
    const { phone, recording } = await launchDisconnectedSession();

    expect(recording.getState().live.isLinkLost).toBe(true);
    expect(phone.watch.getScreen().stats.strokes).toBe(60);
  });

  test("includes silence from a reachable watch", async () => {
    const { phone, recording } = await launchWatchSession(10);
    phone.watch.setDeliveryPolicy(() => []);
    await skiFor(phone, 6);

    expect(recording.getState().live.isLinkLost).toBe(true);
  });

  test("refuses Pause, since the watch would not stop its clock", async () => {
    const { recording, toast } = await launchDisconnectedSession();
    recording.getState().pause();

    expect(recording.getState().sessionState).toBe("running");
    expect(toast.getState().toast.message).toBe("Your watch is out of reach. Pause on the watch.");
  });

  test("leaves no gap in the finished session", async () => {
    const { phone, recording } = await launchDisconnectedSession();
    phone.watch.setInRange(true);
    await stopFromWatch(phone);

    expect(recording.getState().finished).toMatchObject({
      session: { strokes: 60 },
      timeline: { gaps: [] },
    });
  });

  test("delays Stop until the watch returns", async () => {
    const { phone, recording } = await launchDisconnectedSession();
    recording.getState().stop();
    phone.watch.setInRange(true);
    await phone.clock.advanceTime(2_000);

    expect(phone.watch.getScreen().kind).toBe("done");
  });

  test("keeps a delayed Stop across a restart", async () => {
    const { phone, recording } = await launchDisconnectedSession();
    recording.getState().stop();
    await phone.clock.advanceTime(0);
    await launchWatchPhone(phone);
    phone.watch.setInRange(true);
    await phone.clock.advanceTime(2_000);

    expect(phone.watch.getScreen().kind).toBe("done");
  });

  test("does not let the phone's incomplete copy be saved", async () => {
    const app = await launchWatchSession(70);
    app.phone.watch.setInRange(false);
    app.recording.getState().stop();

    expect(await app.recording.getState().save()).toBe(false);
  });
});
