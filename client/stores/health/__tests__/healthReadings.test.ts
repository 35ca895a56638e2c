import { expect, test } from "vitest";

import { launchPairedPhone, skiSession } from "@test/stores/recordingActions";

async function skiWithHealth(healthState, seconds) {
  const app = await launchPairedPhone();
  app.phone.health.setState({ access: "granted", ...healthState });
  app.phone.monitor.setHasHeartRate(false);
  await app.health.getState().synchronize();
  await skiSession(app, seconds);
  return app;
}

test("the health store's heart rate reaches the session", async () => {
  const { recording } = await skiWithHealth({ heartRateBpm: 133 }, 5);
  expect(recording.getState().live.hr).toBe(133);
});

test("a heart rate older than 15 s is ignored", async () => {
  const { recording } = await skiWithHealth({ heartRateDelayMs: 16_000 }, 5);
  expect(recording.getState().live.hr).toBeNull();
});

test("the health store's weight takes priority over Settings", async () => {
  const { recording } = await skiWithHealth({ weightKg: 82 }, 1);
  expect(recording.getState().options.weightKg).toBe(82);
});

test("a weight outside the allowed range is ignored", async () => {
  const { recording } = await skiWithHealth({ weightKg: 8.2 }, 1);
  expect(recording.getState().options.weightKg).toBe(75);
});

test("energy that a watch measured replaces the estimate", async () => {
  const { recording } = await skiWithHealth({ watchKcalPerMinute: 30 }, 120);
  expect(recording.getState().live.kcal).toBeCloseTo(60);
});

test("the rings are not read again during a session", async () => {
  const rings = { moveKcal: 100, moveGoalKcal: 600, exerciseMinutes: 0, exerciseGoalMinutes: 30 };
  const { phone, health } = await skiWithHealth({ rings }, 5);
  phone.health.setState({ rings: { ...rings, moveKcal: 150 } });
  await health.getState().synchronize();
  expect(health.getState().activity.rings.moveKcal).toBe(100);
});
