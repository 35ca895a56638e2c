import type { StartOptions } from "@/stores/recording/recordingState";
import type { Stores } from "@/stores/stores";

import { createFakePhone, type FakePhone } from "./fakePhone";
import { launchStores } from "./launchStores";
import { pairMonitor } from "./pairMonitor";

export interface LaunchedPhone extends Stores {
  phone: FakePhone;
}

/** A launched app with a connected monitor, and an athlete who skis exactly 4 m/s once started. */
export async function launchPairedPhone(): Promise<LaunchedPhone> {
  const phone = createFakePhone();
  phone.athlete.setEffort({ paceSeconds: 125, spm: 40, variation: 0 });
  await pairMonitor(phone);
  const stores = await launchStores(phone);
  await phone.clock.advanceTime(1_000);
  return { ...stores, phone };
}

/** Starts a session and skis for `seconds`. The athlete is still skiing afterwards. */
export async function skiSession(
  { phone, recording }: LaunchedPhone,
  seconds: number,
  options?: StartOptions,
): Promise<void> {
  await recording.getState().start(options);
  await phone.clock.advanceTime(1_000);
  phone.athlete.startSkiing();
  await phone.clock.advanceTime(seconds * 1_000);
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
