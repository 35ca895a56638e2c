import { expect, test } from "vitest";

import { buildPlan } from "@/domain/workouts/plan";
import { buildStep } from "@test/builders/workout";
import { launchStores } from "@test/stores/launchStores";
import { launchPairedPhone, skiSession } from "@test/stores/recordingActions";

async function skiWorkout(repeatCount) {
  const app = await launchPairedPhone();
  await skiSession(app, 70, { plan: buildPlan([buildStep({ repeatCount, restSeconds: 60 })]) });
  return app;
}

async function measureWrittenBytes({ phone }) {
  phone.storage.takeUsage();
  await phone.clock.advanceTime(30_000);
  return phone.storage.takeUsage().writtenBytes;
}

test("the checkpoints of 100 intervals are no larger than those of 2", async () => {
  const shortPlanBytes = await measureWrittenBytes(await skiWorkout(2));
  expect(await measureWrittenBytes(await skiWorkout(100))).toBeLessThanOrEqual(shortPlanBytes);
});

test("a workout reopens with its whole plan", async () => {
  const { recording } = await launchStores((await skiWorkout(100)).phone);
  expect(recording.getState().options.plan).toHaveLength(199);
});

test("a workout whose stored plan is corrupt keeps its distance", async () => {
  const app = await skiWorkout(2);
  app.phone.storage.entries.set(`recording:plan:${app.recording.getState().options.id}`, "{");
  const { recording } = await launchStores(app.phone);
  expect(recording.getState().live.distanceM).toBeGreaterThan(250);
});

test("Save removes the stored plan", async () => {
  const { phone, recording } = await skiWorkout(2);
  recording.getState().stop();
  await recording.getState().save();
  expect([...phone.storage.entries.keys()].join()).not.toMatch("recording:");
});
