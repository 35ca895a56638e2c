import { fireEvent, screen } from "@testing-library/react-native";

import { createFakePhone, type FakePhone } from "../fakePhone";
import { advanceTime, renderApp } from "./renderApp";
import { pressButton } from "./userActions";
import { preparePairedPhone } from "../stores/recordingActions";

/** Presses the button that starts a session, and skis for `seconds`. The athlete keeps skiing. */
export async function startAndSki(
  phone: FakePhone,
  buttonName: string | RegExp,
  seconds: number,
): Promise<void> {
  await pressButton(phone, buttonName);
  await advanceTime(phone, 1_000);
  if (seconds > 0) phone.athlete.startSkiing();
  await advanceTime(phone, seconds * 1_000);
}

/** The whole app on Live Session, after `seconds` at `STEADY_EFFORT` without a heart rate. */
export async function renderLiveSession(
  seconds: number,
  phone: FakePhone = createFakePhone(),
): Promise<FakePhone> {
  await preparePairedPhone(phone);
  phone.monitor.setHasHeartRate(false);
  await renderApp(phone);
  await advanceTime(phone, 1_000);
  await startAndSki(phone, "Start", seconds);
  return phone;
}

/** Stops through the screen reader action, since the hold is timed on the UI thread. */
export async function stopSession(phone: FakePhone): Promise<void> {
  fireEvent(screen.getByRole("button", { name: "Hold to stop" }), "accessibilityAction", {
    nativeEvent: { actionName: "stop" },
  });
  await advanceTime(phone, 0);
}
