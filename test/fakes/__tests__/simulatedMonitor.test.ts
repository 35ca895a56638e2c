import { expect, test } from "vitest";

import { createFakePhone } from "../../fakePhone";
import { STEADY_EFFORT } from "../simulatedAthlete";

/** Connects to the simulated PM5, and starts to ski at 4 m/s with a stroke every 1.5 s. */
async function startSkiing(program = null) {
  const phone = createFakePhone();
  const { monitor: service } = phone.startProcess();
  const samples = [];
  service.onSample((sample) => samples.push(sample));
  phone.monitor.programWorkout(program);
  void service.connect(phone.monitor.deviceId);
  await phone.clock.advanceTime(0);
  phone.athlete.setEffort(STEADY_EFFORT);
  phone.athlete.startSkiing();
  const getValues = (field) => samples.flatMap((sample) => sample[field] ?? []);
  return { ...phone, getValues };
}

test("each stroke count is sent after the drive in two packets and again after the recovery", async () => {
  const { clock, getValues } = await startSkiing();
  await clock.advanceTime(3_000);
  expect(getValues("strokeCount")).toEqual([1, 1, 1, 2, 2, 2]);
});

test("rate and speed stay unchanged after a stop", async () => {
  const { clock, athlete, getValues } = await startSkiing();
  await clock.advanceTime(10_000);
  athlete.stopSkiing();
  await clock.advanceTime(60_000);
  expect([getValues("spm").at(-1), getValues("speedMps").at(-1)]).toEqual([40, 4]);
});

test("the counters keep advancing for 6 s and 17.5 m after the last drive", async () => {
  const { clock, athlete, getValues } = await startSkiing();
  athlete.stopSkiing();
  await clock.advanceTime(60_000);
  // The drive itself takes 0.57 s and 2.3 m.
  expect([getValues("elapsedSeconds").at(-1), getValues("distanceM").at(-1)]).toEqual([6.57, 19.8]);
});

test("a fixed-distance piece stops at its goal and sends its total", async () => {
  const { clock, getValues } = await startSkiing({ goal: { unit: "meters", amount: 100 } });
  await clock.advanceTime(40_000);
  expect(getValues("distanceM").at(-1)).toBe(100);
  expect(getValues("workoutTotal")).toEqual([{ workSeconds: 25, workDistanceM: 100 }]);
});

test("intervals reset the counters and send a total for each", async () => {
  const { clock, getValues } = await startSkiing({
    goal: { unit: "seconds", amount: 20 },
    intervals: { count: 2, restSeconds: 10 },
  });
  await clock.advanceTime(60_000);
  expect(getValues("distanceM").at(-1)).toBe(80);
  expect(getValues("splitTotal")).toEqual([
    { number: 1, workSeconds: 20, workDistanceM: 80, restDistanceM: 40 },
    { number: 2, workSeconds: 20, workDistanceM: 80, restDistanceM: 0 },
  ]);
});
