import { screen } from "@testing-library/react-native";

import { createFakePhone } from "@test/fakePhone";
import { advanceTime, renderApp } from "@test/screens/renderApp";
import { stopSession } from "@test/screens/sessionActions";
import { pressButton, pressControl } from "@test/screens/userActions";
import { pairMonitor, pairStrap } from "@test/stores/seedStorage";

async function openSettings(phone) {
  await renderApp(phone);
  await pressControl(phone, "tab", "Settings");
  await advanceTime(phone, 2_000);
}

async function skiWithStrap(bpm) {
  const phone = createFakePhone();
  phone.strap.setFixedBpm(bpm);
  await pairMonitor(phone);
  await pairStrap(phone);
  await renderApp(phone);
  await advanceTime(phone, 1_000);
  await pressButton(phone, "Start");
  await advanceTime(phone, 2_000);
  phone.athlete.startSkiing();
  await advanceTime(phone, 10_000);
  return phone;
}

test("pairing a strap from Settings shows its heart rate", async () => {
  const phone = createFakePhone();
  await openSettings(phone);
  await pressButton(phone, /^Pair a heart rate strap/);
  await pressButton(phone, "HR Strap 7A21, Strong signal");
  await advanceTime(phone, 2_000);
  expect(screen.getByText("Strap connected")).toBeOnTheScreen();
  expect(screen.getByText("78 bpm")).toBeOnTheScreen();
});

test("Settings says when the strap has no skin contact", async () => {
  const phone = createFakePhone();
  phone.strap.setContact(false);
  await pairStrap(phone);
  await openSettings(phone);
  expect(screen.getByText(/^No skin contact/)).toBeOnTheScreen();
});

test("Forget removes the strap after a confirmation", async () => {
  const phone = createFakePhone();
  await pairStrap(phone);
  await openSettings(phone);
  await pressButton(phone, "Forget HR Strap 7A21");
  await pressButton(phone, "Forget strap");
  expect(screen.getByText("No strap paired")).toBeOnTheScreen();
});

test("Live Session names the zone", async () => {
  await skiWithStrap(160);
  expect(screen.getByText("Zone 4 · Hard")).toBeOnTheScreen();
});

test("Summary shows the time in the zone", async () => {
  await stopSession(await skiWithStrap(160));
  expect(screen.getByLabelText(/^Zone 4, Hard, 152–170 bpm, .*, 100 percent$/)).toBeOnTheScreen();
});
