import { screen } from "@testing-library/react-native";

import { createFakePhone } from "@test/fakePhone";
import { renderApp } from "@test/screens/renderApp";
import { pressButton } from "@test/screens/userActions";

async function openPairMonitor(phone) {
  await renderApp(phone);
  await pressButton(phone, "Pair Monitor");
}

test("check 2: tapping a monitor shows a connected message and makes it Home's source", async () => {
  const phone = createFakePhone();
  await openPairMonitor(phone);
  await pressButton(phone, "PM5 430000001 Ski, Strong signal");
  expect(screen.getByText("Monitor connected")).toBeOnTheScreen();
  await pressButton(phone, "Done");
  expect(screen.getByText("Monitor")).toBeOnTheScreen();
});

test.each([
  ["poweredOff", "bluetoothSettings"],
  ["unauthorized", "appSettings"],
  ["locationOff", "locationSettings"],
])("the state %s links to %s", async (state, expectedPage) => {
  const phone = createFakePhone();
  phone.bluetooth.setState(state);
  await openPairMonitor(phone);
  await pressButton(phone, "Open Settings");
  expect(phone.links.openedPages).toEqual([expectedPage]);
});
