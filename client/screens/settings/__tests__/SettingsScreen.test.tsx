import { screen } from "@testing-library/react-native";

import { createFakePhone } from "@test/fakePhone";
import { renderApp } from "@test/screens/renderApp";
import { pressButton, pressControl, typeText } from "@test/screens/userActions";
import { launchStores } from "@test/stores/launchStores";
import { pairMonitor } from "@test/stores/seedStorage";

async function openSettings(phone = createFakePhone()) {
  await renderApp(phone);
  await pressControl(phone, "tab", /Settings/);
  return phone;
}

async function saveNumber(phone, rowName, label, text) {
  await pressButton(phone, rowName);
  await typeText(phone, label, text);
  await pressButton(phone, "Save");
}

async function readStoredSettings(phone) {
  return (await launchStores(phone)).settings.getState().settings;
}

test.each([
  ["Right", { wrist: "right" }],
  ["Imperial", { units: "imperial" }],
  ["Dark", { theme: "dark" }],
])("choosing %s stores %j", async (name, expectedSettings) => {
  const phone = await openSettings();
  await pressControl(phone, "radio", name);
  expect(await readStoredSettings(phone)).toMatchObject(expectedSettings);
});

test.each([
  [/Voice feedback/, { voice: false }],
  [/Spoken splits/, { spokenSplits: true }],
  [/Auto-pause/, { autoPause: false }],
])("switching %s stores %j", async (name, expectedSettings) => {
  const phone = await openSettings();
  await pressControl(phone, "switch", name);
  expect(await readStoredSettings(phone)).toMatchObject(expectedSettings);
});

test("a weight in pounds is stored in kilograms", async () => {
  const phone = await openSettings();
  await pressControl(phone, "radio", "Imperial");
  await saveNumber(phone, /Body weight/, "Weight", "180,5");
  expect((await readStoredSettings(phone)).weightKg).toBeCloseTo(81.87);
});

test("the lowest weight in pounds is stored as the lowest in kilograms", async () => {
  const phone = await openSettings();
  await pressControl(phone, "radio", "Imperial");
  await saveNumber(phone, /Body weight/, "Weight", "66.1");
  expect((await readStoredSettings(phone)).weightKg).toBe(30);
});

test("a stroke rate range in the wrong order is refused", async () => {
  const phone = await openSettings();
  await saveNumber(phone, /Stroke rate/, "Lowest", "50");
  expect(screen.getByText("The highest rate must be above the lowest.")).toBeOnTheScreen();
});

test("Cancel discards the typed text", async () => {
  const phone = await openSettings();
  await pressButton(phone, /Body weight/);
  await typeText(phone, "Weight", "90");
  await pressButton(phone, "Cancel");
  await pressButton(phone, /Body weight/);
  expect(screen.getByLabelText("Weight")).toHaveDisplayValue("75");
});

test("a confirmed Forget removes the monitor", async () => {
  const phone = createFakePhone();
  await pairMonitor(phone);
  await openSettings(phone);
  await pressButton(phone, "Forget PM5 430000001 Ski");
  await pressButton(phone, "Forget monitor");
  expect(screen.getByText("No monitor paired")).toBeOnTheScreen();
});

test("the health store can be connected after onboarding", async () => {
  const phone = await openSettings();
  await pressButton(phone, /Apple Health/);
  await pressButton(phone, "Connect Apple Health");
  expect(phone.health.getState().access).toBe("granted");
});
