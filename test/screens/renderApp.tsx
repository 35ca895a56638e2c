import { act, render } from "@testing-library/react-native";

import { App } from "@/App";
import type { Session } from "@/domain/session/session";
import type { SessionRecord } from "@/services/storage/sessions/sessionRepository";

import { createFakePhone, type FakePhone } from "../fakePhone";
import { preparePairedPhone } from "../stores/recordingActions";
import { skipOnboarding, storeSessions } from "../stores/seedStorage";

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

/** Launches the whole app on Thursday 14 January 2027 with these sessions saved. */
export async function renderAppWithSessions(
  sessions: (Session | SessionRecord)[],
): Promise<FakePhone> {
  const phone = createFakePhone();
  await storeSessions(phone, sessions);
  await renderApp(phone);
  return phone;
}

/** Launches the whole app on `preparePairedPhone`, and lets the monitor connect. */
export async function renderPairedApp(): Promise<FakePhone> {
  const phone = await preparePairedPhone();
  await renderApp(phone);
  await advanceTime(phone, 1_000);
  return phone;
}
