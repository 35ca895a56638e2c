import { expect, test } from "vitest";

import { launchPairedPhone, launchSkiingPhone, skiSession } from "@test/stores/recordingActions";

test("each stroke of a session joins the average", async () => {
  const { technique } = await launchSkiingPhone(15);
  expect(technique.getState().average.strokeCount).toBe(10);
});

test("strokes outside a session are ignored", async () => {
  const { phone, technique } = await launchPairedPhone();
  phone.athlete.startSkiing();
  await phone.clock.advanceTime(15_000);
  expect(technique.getState().lastCurve).toBeNull();
});

test("strokes in a manual pause stay out of the average", async () => {
  const { phone, recording, technique } = await launchSkiingPhone(15);
  recording.getState().pause();
  await phone.clock.advanceTime(15_000);
  expect(technique.getState().average.strokeCount).toBe(10);
});

test("strokes in a rest stay out of the average", async () => {
  const app = await launchPairedPhone();
  const step = { targetPaceSeconds: null, targetSpm: null };
  const plan = [
    { ...step, kind: "work", goal: { unit: "seconds", amount: 15 } },
    { ...step, kind: "rest", goal: { unit: "seconds", amount: 60 } },
    { ...step, kind: "work", goal: { unit: "seconds", amount: 15 } },
  ];
  await skiSession(app, 45, { plan });
  expect(app.technique.getState().average.strokeCount).toBe(10);
});

test("a new session starts without curves", async () => {
  const { recording, technique } = await launchSkiingPhone(15);
  recording.getState().stop();
  await recording.getState().discard();
  await recording.getState().start();
  expect(technique.getState()).toEqual({ lastCurve: null, average: null, isCurveMissing: false });
});

test.each([
  ["pm5", false],
  ["pm5OldFirmware", true],
  ["ftmsRower", true],
])("with the model %s, isCurveMissing is %s", async (model, expected) => {
  const app = await launchPairedPhone();
  app.phone.monitor.setModel(model);
  await app.phone.clock.advanceTime(2_000);
  await skiSession(app, 15);
  expect(app.technique.getState().isCurveMissing).toBe(expected);
});
