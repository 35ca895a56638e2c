import { act, render } from "@testing-library/react-native";

import { App } from "@/App";

import type { FakePhone } from "./fakePhone";
import { skipOnboarding } from "./launchStores";

/** Advances the phone's clock and renders the resulting state. */
export async function advanceTime(phone: FakePhone, durationMs: number): Promise<void> {
  await act(() => phone.clock.advanceTime(durationMs));
}

/** Launches the whole app on `phone` in its current state. */
export async function launchApp(phone: FakePhone): Promise<void> {
  render(<App services={phone.startProcess()} />);
  await advanceTime(phone, 0);
}

/** Launches the whole app on `phone`, past onboarding. */
export async function renderApp(phone: FakePhone): Promise<void> {
  await skipOnboarding(phone);
  await launchApp(phone);
}
