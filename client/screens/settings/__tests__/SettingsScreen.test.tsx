import { fireEvent, screen } from "@testing-library/react-native";

import { createFakePhone } from "@test/fakePhone";
import { pressControl } from "@test/historyActions";
import { launchStores } from "@test/launchStores";
import { pairMonitor } from "@test/pairMonitor";
import { renderApp } from "@test/renderApp";

async function openSettings(phone = createFakePhone()) {
  await renderApp(phone);
  await pressControl(phone, "tab", /Settings/);
  return phone;
}

async function saveNumber(phone, rowName, label, text) {
  await pressControl(phone, "button", rowName);
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressControl(phone, "button", "Save");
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
  await pressControl(phone, "button", /Body weight/);
  fireEvent.changeText(screen.getByLabelText("Weight"), "90");
  await pressControl(phone, "button", "Cancel");
  await pressControl(phone, "button", /Body weight/);
  expect(screen.getByLabelText("Weight")).toHaveDisplayValue("75");
});

test("a confirmed Forget removes the monitor", async () => {
  const phone = createFakePhone();
  await pairMonitor(phone);
  await openSettings(phone);
  await pressControl(phone, "button", "Forget PM5 430000001 Ski");
  await pressControl(phone, "button", "Forget monitor");
  expect(screen.getByText("No monitor paired")).toBeOnTheScreen();
});

test("the health store can be connected after onboarding", async () => {
  const phone = await openSettings();
  await pressControl(phone, "button", /Apple Health/);
  await pressControl(phone, "button", "Connect Apple Health");
  expect(phone.health.getState().access).toBe("granted");
});
