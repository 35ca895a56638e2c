import { describe, expect, test } from "vitest";

import { recordSession } from "@test/builders/recordSession";
import { launchWatchPhone, recordOnWatch } from "@test/stores/watchActions";

/** Records 60 strokes and returns the session in review. */
async function recordStrokes({ phone, recording }) {
  await recordOnWatch(phone, 90);
  return recording.getState().finished.session;
}

async function saveStrokes(app) {
  await recordStrokes(app);
  await app.recording.getState().save();
  await app.phone.clock.advanceTime(1_000);
  return app.history.getState().sessions[0];
}

function getStrokeLengthM({ distanceM, strokes }) {
  return distanceM / strokes;
}

describe("the baseline", () => {
  test("gives 5.5 m strokes without monitor sessions", async () => {
    const session = await recordStrokes(await launchWatchPhone());

    expect(getStrokeLengthM(session)).toBeCloseTo(5.5, 0);
  });

  test("gives the stroke length of the athlete's monitor sessions", async () => {
    const app = await launchWatchPhone();
    await app.history.getState().addSessions([recordSession({ paceSeconds: 125, spm: 32 })]);

    expect(getStrokeLengthM(await recordStrokes(app))).toBeCloseTo(7.5, 0);
  });

  test("is kept, so that a harder session has longer strokes", async () => {
    const app = await launchWatchPhone();
    await saveStrokes(app);
    app.phone.athlete.setEffort({ paceSeconds: 100 });

    expect(getStrokeLengthM(await recordStrokes(app))).toBeGreaterThan(6.5);
  });

  test("is restored from a backup", async () => {
    const { watch } = await launchWatchPhone();
    await watch.getState().restoreBaseline(4.2);

    expect(watch.getState().sync.baseline).toBe(4.2);
  });

  test("is not replaced by a backup's", async () => {
    const { watch } = await launchWatchPhone();
    await watch.getState().restoreBaseline(4.2);
    await watch.getState().restoreBaseline(9);

    expect(watch.getState().sync.baseline).toBe(4.2);
  });

  test("is removed with the measurements, unlike the acknowledged IDs", async () => {
    const app = await launchWatchPhone();
    const { id } = await saveStrokes(app);
    await app.watch.getState().clearMeasurements();
    const { watch } = await launchWatchPhone(app.phone);

    expect(watch.getState().sync).toMatchObject({ baseline: null, acknowledgedSessionIds: [id] });
  });

  test("is calibrated again after a reset", async () => {
    const app = await launchWatchPhone();
    await saveStrokes(app);
    await app.watch.getState().resetBaseline();
    app.phone.athlete.setEffort({ paceSeconds: 100 });

    expect(getStrokeLengthM(await recordStrokes(app))).toBeCloseTo(5.5, 0);
  });
});

describe("a session that the phone no longer has an acknowledgement for", () => {
  async function correctRestoredSession() {
    const firstApp = await launchWatchPhone();
    const session = await saveStrokes(firstApp);
    const timeline = await firstApp.history.getState().loadTimeline(session);
    const app = await launchWatchPhone();
    await app.history.getState().addSessions([{ session: { ...session, id: "old" }, timeline }]);
    await app.watch.getState().correctSession(app.history.getState().sessions[0], 420);
    return { app, previousKcal: session.kcal };
  }

  test("has its calories corrected", async () => {
    const { app, previousKcal } = await correctRestoredSession();

    expect(app.history.getState().sessions[0].kcal).toBeGreaterThan(previousKcal);
  });

  test("corrects the next session's estimate", async () => {
    const { app } = await correctRestoredSession();

    expect(getStrokeLengthM(await recordStrokes(app))).toBeCloseTo(7, 0);
  });
});

describe("the distance from the machine", () => {
  test("corrects a session in review, also across a restart", async () => {
    const app = await launchWatchPhone();
    await app.watch.getState().correctSession(await recordStrokes(app), 420);
    const { recording } = await launchWatchPhone(app.phone);

    expect(app.recording.getState().finished.session.distanceM).toBe(420);
    expect(recording.getState().finished.session.distanceM).toBe(420);
  });

  test("corrects a saved session, which stays a watch session", async () => {
    const app = await launchWatchPhone();
    await app.watch.getState().correctSession(await saveStrokes(app), 420);

    expect(app.history.getState().sessions).toMatchObject([
      { distanceM: 420, source: "watch", distanceEstimated: true },
    ]);
  });

  test("corrects the next session's estimate", async () => {
    const app = await launchWatchPhone();
    await app.watch.getState().correctSession(await saveStrokes(app), 420);

    expect(getStrokeLengthM(await recordStrokes(app))).toBeCloseTo(7, 0);
  });

  test("replaces a mistyped one in the next session's estimate", async () => {
    const app = await launchWatchPhone();
    await app.watch.getState().correctSession(await saveStrokes(app), 240);
    await app.watch.getState().correctSession(app.history.getState().sessions[0], 420);

    expect(getStrokeLengthM(await recordStrokes(app))).toBeCloseTo(7, 0);
  });

  test("is not applied twice when two sessions had the same error", async () => {
    const app = await launchWatchPhone();
    for (const session of [await saveStrokes(app), await saveStrokes(app)]) {
      await app.watch.getState().correctSession(session, 420);
    }

    expect(getStrokeLengthM(await recordStrokes(app))).toBeCloseTo(7, 0);
  });

  test.each([89, 721, NaN])("%d m is refused for 60 strokes", async (distanceM) => {
    const app = await launchWatchPhone();
    const correction = app.watch.getState().correctSession(await recordStrokes(app), distanceM);

    await expect(correction).rejects.toThrow("distanceM must be from 90 to 720");
  });

  test("changes nothing when storage is full", async () => {
    const app = await launchWatchPhone();
    const session = await recordStrokes(app);
    app.phone.storage.setFault("full");

    expect(await app.watch.getState().correctSession(session, 420)).toBe(false);
    expect(app.recording.getState().finished.session).toEqual(session);
  });
});
