import { describe, expect, it } from "vitest";

import { launchPairedPhone, launchSkiingPhone, skiSession } from "@test/stores/recordingActions";

async function skiAtRate({ phone }, spm, seconds) {
  phone.athlete.setEffort({ spm });
  await phone.clock.advanceTime(seconds * 1_000);
}

describe("technique cues", () => {
  it("says nothing to an athlete who skis steadily", async () => {
    const { phone, coaching } = await launchSkiingPhone(180);

    expect(coaching.getState().feedback).toBe("steady");
    expect(phone.speech.spokenTexts).toEqual([]);
  });

  it("shows and speaks a cue for a low stroke rate", async () => {
    const app = await launchSkiingPhone(30);

    await skiAtRate(app, 24, 20);

    expect(app.coaching.getState().feedback).toBe("lowRate");
    expect(app.phone.speech.spokenTexts).toEqual(["Lift your stroke rate."]);
  });

  it("speaks a cue for a drop in pace", async () => {
    const { phone } = await launchSkiingPhone(90);

    phone.athlete.setEffort({ paceSeconds: 150 });
    await phone.clock.advanceTime(15_000);

    expect(phone.speech.spokenTexts).toEqual(["Pace is dropping. Drive harder."]);
  });

  it("shows a cue without speaking it when voice is off", async () => {
    const app = await launchSkiingPhone(30);
    await app.settings.getState().updateSettings({ voice: false });

    await skiAtRate(app, 56, 15);

    expect(app.coaching.getState().feedback).toBe("highRate");
    expect(app.phone.speech.spokenTexts).toEqual([]);
  });

  it("uses the stroke rate range from the settings", async () => {
    const app = await launchSkiingPhone(30);
    await app.settings.getState().updateSettings({ minSpm: 20 });

    await skiAtRate(app, 24, 30);

    expect(app.coaching.getState().feedback).toBe("steady");
  });

  it("gives no cue for stopping and starting again", async () => {
    const { phone } = await launchSkiingPhone(90);

    phone.athlete.stopSkiing();
    await phone.clock.advanceTime(20_000);
    phone.athlete.startSkiing();
    await phone.clock.advanceTime(30_000);

    expect(phone.speech.spokenTexts).toEqual([]);
  });

  it("lets a racer sprint above the stroke rate range", async () => {
    const app = await launchPairedPhone();
    await skiSession(app, 30, { arcadeTarget: 2000 });

    await skiAtRate(app, 58, 20);

    expect(app.coaching.getState().feedback).toBe("steady");
  });

  it("gives no cue during a rest", async () => {
    const app = await launchPairedPhone();
    const targets = { targetPaceSeconds: null, targetSpm: null };
    const plan = [
      { kind: "work", goal: { unit: "seconds", amount: 30 }, ...targets },
      { kind: "rest", goal: { unit: "seconds", amount: 120 }, ...targets },
    ];
    await skiSession(app, 31, { plan });

    await skiAtRate(app, 18, 60);

    expect(app.phone.speech.spokenTexts.at(-1)).toBe("Rest 2 minutes. That was 120 meters.");
  });

  it("starts each session with a quiet period", async () => {
    const app = await launchSkiingPhone(30);
    app.recording.getState().stop();
    await app.recording.getState().discard();

    await skiSession(app, 10);

    expect(app.coaching.getState().feedback).toBe("neutral");
  });
});

describe("alerts", () => {
  it("alerts an athlete who skis in a manual pause every 15 s", async () => {
    const { phone, recording } = await launchSkiingPhone(30);

    recording.getState().pause();
    await phone.clock.advanceTime(25_000);

    expect(phone.speech.spokenTexts).toEqual([
      "You’re paused. Tap Resume to record.",
      "You’re paused. Tap Resume to record.",
    ]);
    expect(phone.haptics.playedPatterns).toEqual(["warning", "warning"]);
  });

  it("announces a lost monitor and its return", async () => {
    const { phone } = await launchSkiingPhone(30);

    phone.monitor.setFault("outOfRange");
    await phone.clock.advanceTime(10_000);
    phone.monitor.setFault("none");
    await phone.clock.advanceTime(15_000);

    expect(phone.speech.spokenTexts).toEqual([
      "Monitor signal lost. Reconnecting.",
      "Monitor connected again.",
    ]);
  });

  it("announces the pause when the reconnection times out", async () => {
    const { phone } = await launchSkiingPhone(30);

    phone.monitor.setFault("outOfRange");
    await phone.clock.advanceTime(40_000);

    expect(phone.speech.spokenTexts.at(-1)).toBe("Monitor lost. Your session is paused.");
  });

  it("plays the haptic of an alert when voice is off", async () => {
    const { phone, settings } = await launchSkiingPhone(30);
    await settings.getState().updateSettings({ voice: false });

    phone.monitor.setFault("outOfRange");
    await phone.clock.advanceTime(10_000);

    expect(phone.haptics.playedPatterns).toEqual(["warning"]);
    expect(phone.speech.spokenTexts).toEqual([]);
  });
});

describe("spoken splits", () => {
  it("speaks each 500 m when they are on", async () => {
    const app = await launchPairedPhone();
    await app.settings.getState().updateSettings({ spokenSplits: true });

    await skiSession(app, 260);

    expect(app.phone.speech.spokenTexts).toEqual([
      expect.stringMatching(/^500 meters\. Split 2 minutes \d seconds\.$/),
      "1000 meters. Split 2 minutes 5 seconds.",
    ]);
  });
});
