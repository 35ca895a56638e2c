import { screen } from "@testing-library/react-native";

import { createFakePhone } from "@test/fakePhone";
import { pressControl } from "@test/historyActions";
import { launchStores } from "@test/launchStores";
import { launchApp } from "@test/renderApp";

const WRIST_QUESTION = "Which wrist is your watch on?";

async function openHealthStep(healthState = {}) {
  const phone = createFakePhone();
  phone.health.setState(healthState);
  await launchApp(phone);
  await pressControl(phone, "button", "Get started");
  return phone;
}

async function openWristStep() {
  const phone = await openHealthStep();
  while (!screen.queryByText(WRIST_QUESTION)) await pressControl(phone, "button", "Skip");
  return phone;
}

test("skipping every step opens Home without a permission request", async () => {
  const phone = await openWristStep();
  await pressControl(phone, "button", "Skip");
  expect(screen.getByTestId("home-screen")).toBeOnTheScreen();
  expect(phone.health.getState().access).toBe("undetermined");
});

test("granting health access opens the next step", async () => {
  const phone = await openHealthStep();
  await pressControl(phone, "button", "Connect Apple Health");
  expect(screen.getByLabelText(/^Step 2 of/)).toBeOnTheScreen();
});

test("refusing health access explains that sessions stay local", async () => {
  const phone = await openHealthStep({ requestResult: "denied" });
  await pressControl(phone, "button", "Connect Apple Health");
  expect(screen.getByText("Sessions are saved in Staka only")).toBeOnTheScreen();
});

test.each([
  ["Continue", "right"],
  ["Skip", "left"],
])("choosing Right and pressing %s stores the %s wrist", async (buttonName, expectedWrist) => {
  const phone = await openWristStep();
  await pressControl(phone, "radio", "Right");
  await pressControl(phone, "button", buttonName);
  expect((await launchStores(phone)).settings.getState().settings.wrist).toBe(expectedWrist);
});
