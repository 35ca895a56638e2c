import { expect, test } from "vitest";

import { createFakePhone } from "@test/fakePhone";
import { STEADY_EFFORT } from "@test/fakes/simulatedAthlete";
import { launchStores } from "@test/stores/launchStores";
import { pairMonitor } from "@test/stores/seedStorage";

const MODELS = ["pm5", "pm5OldFirmware", "pm5Multiplexed", "ftmsRower", "ftmsCrossTrainer"];

/** Records 120 s at 4 m/s and 40 strokes a minute, from the monitor's bytes to the live values. */
async function recordTwoMinutes(model) {
  const phone = createFakePhone();
  phone.monitor.setModel(model);
  await pairMonitor(phone);
  const { recording } = await launchStores(phone);
  await phone.clock.advanceTime(5_000);
  await recording.getState().start();
  await phone.clock.advanceTime(5_000);
  phone.athlete.setEffort(STEADY_EFFORT);
  phone.athlete.startSkiing();
  await phone.clock.advanceTime(120_000);
  return { phone, getLiveValues: () => recording.getState().live };
}

test.each(MODELS)("a session on %s has the machine's distance and strokes", async (model) => {
  const { getLiveValues } = await recordTwoMinutes(model);
  expect(getLiveValues()).toMatchObject({ state: "running", distanceM: 480, strokes: 80 });
});

test.each(MODELS)("a session on %s pauses when the athlete stops", async (model) => {
  const { phone, getLiveValues } = await recordTwoMinutes(model);
  phone.athlete.stopSkiing();
  await phone.clock.advanceTime(8_000);
  expect(getLiveValues().state).toBe("autoPaused");
});
