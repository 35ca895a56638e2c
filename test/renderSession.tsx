import { fireEvent, screen } from "@testing-library/react-native";

import { createFakePhone, type FakePhone } from "./fakePhone";
import { pairMonitor } from "./pairMonitor";
import { advanceTime, renderApp } from "./renderApp";

export async function pressButton(phone: FakePhone, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(phone, 0);
}

/** The whole app on Live Session, after `seconds` of skiing at exactly 4 m/s and 40 spm. */
export async function renderLiveSession(
  seconds: number,
  phone: FakePhone = createFakePhone(),
): Promise<FakePhone> {
  phone.athlete.setEffort({ paceSeconds: 125, spm: 40, variation: 0 });
  phone.monitor.setHasHeartRate(false);
  await pairMonitor(phone);
  await renderApp(phone);
  await advanceTime(phone, 1_000);
  await pressButton(phone, "Start");
  await advanceTime(phone, 1_000);
  if (seconds > 0) phone.athlete.startSkiing();
  await advanceTime(phone, seconds * 1_000);
  return phone;
}

/** Stops through the screen reader action, since the hold is timed on the UI thread. */
export async function stopSession(phone: FakePhone): Promise<void> {
  fireEvent(screen.getByRole("button", { name: "Hold to stop" }), "accessibilityAction", {
    nativeEvent: { actionName: "stop" },
  });
  await advanceTime(phone, 0);
}
