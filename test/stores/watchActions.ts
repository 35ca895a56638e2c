import type { StartOptions } from "@/stores/recording/recordingState";

import { createFakePhone, type FakePhone } from "../fakePhone";
import { launchStores, type LaunchedPhone } from "./launchStores";
import { skiFor } from "./recordingActions";
import { STEADY_EFFORT } from "../fakes/simulatedAthlete";

/** A phone with a watch in range, and an athlete at `STEADY_EFFORT` once started. */
export function createWatchPhone(): FakePhone {
  const phone = createFakePhone();
  phone.athlete.setEffort(STEADY_EFFORT);
  phone.watch.setPaired(true);
  return phone;
}

/** Launches the stores past onboarding, and lets the watch receive the context. */
export async function launchWatchPhone(phone = createWatchPhone()): Promise<LaunchedPhone> {
  const stores = await launchStores(phone);
  await stores.settings.getState().updateSettings({ onboarded: true });
  await phone.clock.advanceTime(1_000);
  return { ...stores, phone };
}

export async function startFromPhone(app: LaunchedPhone, options?: StartOptions): Promise<void> {
  void app.recording.getState().start({ ...options, source: "watch" });
  await app.phone.clock.advanceTime(1_000);
}

/** Includes the 3 s for which the watch waits for a phone that does not answer. */
export async function startFromWatch(phone: FakePhone): Promise<void> {
  phone.watch.pressDismiss();
  phone.watch.pressStart();
  await phone.clock.advanceTime(4_000);
}

export async function stopFromWatch(phone: FakePhone): Promise<void> {
  phone.watch.pressCommand("stop");
  phone.athlete.stopSkiing();
  await phone.clock.advanceTime(2_000);
}

export async function recordOnWatch(phone: FakePhone, seconds: number): Promise<void> {
  await startFromWatch(phone);
  await skiFor(phone, seconds);
  await stopFromWatch(phone);
}
