import { screen } from "@testing-library/react-native";

import { createFakePhone } from "@test/fakePhone";
import { launchApp } from "@test/screens/renderApp";
import { pressButton, pressControl } from "@test/screens/userActions";
import { launchStores } from "@test/stores/launchStores";

const WRIST_QUESTION = "Which wrist is your watch on?";

async function openHealthStep(healthState = {}) {
  const phone = createFakePhone();
  phone.health.setState(healthState);
  await launchApp(phone);
  await pressButton(phone, "Get started");
  return phone;
}

async function openWristStep() {
  const phone = await openHealthStep();
  while (!screen.queryByText(WRIST_QUESTION)) await pressButton(phone, "Skip");
  return phone;
}

test("skipping every step opens Home without a permission request", async () => {
  const phone = await openWristStep();
  await pressButton(phone, "Skip");
  expect(screen.getByTestId("home-screen")).toBeOnTheScreen();
  expect(phone.health.getState().access).toBe("undetermined");
});

test("granting health access opens the next step", async () => {
  const phone = await openHealthStep();
  await pressButton(phone, "Connect Apple Health");
  expect(screen.getByLabelText(/^Step 2 of/)).toBeOnTheScreen();
});

test("refusing health access explains that sessions stay local", async () => {
  const phone = await openHealthStep({ requestResult: "denied" });
  await pressButton(phone, "Connect Apple Health");
  expect(screen.getByText("Sessions are saved in Staka only")).toBeOnTheScreen();
});

test.each([
  ["Continue", "right"],
  ["Skip", "left"],
])("choosing Right and pressing %s stores the %s wrist", async (buttonName, expectedWrist) => {
  const phone = await openWristStep();
  await pressControl(phone, "radio", "Right");
  await pressButton(phone, buttonName);
  expect((await launchStores(phone)).settings.getState().settings.wrist).toBe(expectedWrist);
});
