import type { StartOptions } from "@/stores/recording/recordingState";

import { createFakePhone, type FakePhone } from "../fakePhone";
import { launchStores, type LaunchedPhone } from "./launchStores";
import { pairMonitor } from "./seedStorage";
import { STEADY_EFFORT } from "../fakes/simulatedAthlete";

/** Pairs the monitor of `phone`, and sets the athlete to `STEADY_EFFORT`. */
export async function preparePairedPhone(phone = createFakePhone()): Promise<FakePhone> {
  phone.athlete.setEffort(STEADY_EFFORT);
  await pairMonitor(phone);
  return phone;
}

/** Launches the stores on `preparePairedPhone`, and lets the monitor connect. */
export async function launchPairedPhone(): Promise<LaunchedPhone> {
  const phone = await preparePairedPhone();
  const stores = await launchStores(phone);
  await phone.clock.advanceTime(1_000);
  return { ...stores, phone };
}

export async function skiFor(phone: FakePhone, seconds: number): Promise<void> {
  phone.athlete.startSkiing();
  await phone.clock.advanceTime(seconds * 1_000);
}

/** Starts a session and skis for `seconds`. The athlete is still skiing afterwards. */
export async function skiSession(
  { phone, recording }: LaunchedPhone,
  seconds: number,
  options?: StartOptions,
): Promise<void> {
  await recording.getState().start(options);
  await phone.clock.advanceTime(1_000);
  await skiFor(phone, seconds);
}

export async function launchSkiingPhone(seconds: number): Promise<LaunchedPhone> {
  const app = await launchPairedPhone();
  await skiSession(app, seconds);
  return app;
}

/** A launched app with a session of `seconds` that awaits review. */
export async function launchFinishedPhone(seconds: number): Promise<LaunchedPhone> {
  const app = await launchSkiingPhone(seconds);
  app.recording.getState().stop();
  app.phone.athlete.stopSkiing();
  await app.phone.clock.advanceTime(0);
  return app;
}
