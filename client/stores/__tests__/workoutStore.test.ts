import { expect, it } from "vitest";

import { buildStep } from "@test/builders/workout";
import { createFakePhone } from "@test/fakePhone";
import { launchStores } from "@test/stores/launchStores";

const steps = [buildStep()];

async function launchWithWorkouts(...names) {
  const phone = createFakePhone();
  const { workout } = await launchStores(phone);
  const ids = [];
  for (const name of names) ids.push(await workout.getState().saveWorkout({ name, steps }));
  return { phone, ids, ...workout.getState() };
}

async function readNamesAfterRestart(phone) {
  const { workout } = await launchStores(phone);
  return (await workout.getState().load()).map(({ name }) => name);
}

it("keeps workouts across a restart, newest first", async () => {
  const { phone } = await launchWithWorkouts("First", "Second");
  expect(await readNamesAfterRestart(phone)).toEqual(["Second", "First"]);
});

it("replaces an edited workout at its index", async () => {
  const { phone, ids, saveWorkout } = await launchWithWorkouts("First", "Second");
  await saveWorkout({ name: "Edited", steps }, ids[0]);
  expect(await readNamesAfterRestart(phone)).toEqual(["Second", "Edited"]);
});

it("deletes one workout", async () => {
  const { phone, ids, deleteWorkout } = await launchWithWorkouts("First", "Second");
  await deleteWorkout(ids[1]);
  expect(await readNamesAfterRestart(phone)).toEqual(["First"]);
});

it("merges only the workouts whose IDs are new", async () => {
  const { phone, ids, mergeWorkouts } = await launchWithWorkouts("Current");
  await mergeWorkouts([
    { id: ids[0], name: "Outdated", steps },
    { id: "restored", name: "Restored", steps },
  ]);
  expect(await readNamesAfterRestart(phone)).toEqual(["Current", "Restored"]);
});

it("clears all workouts", async () => {
  const { phone, clearWorkouts } = await launchWithWorkouts("First");
  await clearWorkouts();
  expect(await readNamesAfterRestart(phone)).toEqual([]);
});

it("overwrites nothing when the stored workouts cannot be read", async () => {
  const { phone } = await launchWithWorkouts("First");
  const { workout } = await launchStores(phone);
  phone.storage.setFault("unreadable");
  await workout.getState().saveWorkout({ name: "Second", steps });
  phone.storage.setFault("none");
  expect(await readNamesAfterRestart(phone)).toEqual(["First"]);
});
