import { screen } from "@testing-library/react-native";

import { createFakePhone } from "@test/fakePhone";
import { renderApp } from "@test/screens/renderApp";
import { pressButton, typeText } from "@test/screens/userActions";

async function renderEditor() {
  const phone = createFakePhone();
  await renderApp(phone);
  await pressButton(phone, /^Workouts/);
  await pressButton(phone, /^Build a workout/);
  return phone;
}

it("lists a saved workout under a name from its steps", async () => {
  const phone = await renderEditor();
  await typeText(phone, "Repeats", "6");
  await pressButton(phone, "Save");

  await pressButton(phone, "Back");

  expect(screen.getByRole("button", { name: /^6 × 500 m/ })).toBeOnTheScreen();
});

it("opens a closed step that has an error", async () => {
  const phone = await renderEditor();
  await pressButton(phone, "Add a step");
  await typeText(phone, "Distance", "5");
  await pressButton(phone, /4 × 500 m/);

  await pressButton(phone, "Save");

  expect(screen.getByText("Enter 50 to 100,000.")).toBeOnTheScreen();
});

it("asks before discarding changes", async () => {
  const phone = await renderEditor();
  await typeText(phone, "Rest after each, seconds", "45");

  await pressButton(phone, "Close");

  expect(screen.getByText("Your changes to this workout haven’t been saved.")).toBeOnTheScreen();
});

it("keeps the typed values when storage is full", async () => {
  const phone = await renderEditor();
  await typeText(phone, "Name", "Tuesday");
  phone.storage.setFault("full");

  await pressButton(phone, "Save");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Tuesday");
});

it("shows an edit on the workout's page", async () => {
  const phone = await renderEditor();
  await pressButton(phone, "Save");
  await pressButton(phone, "Edit");
  await typeText(phone, "Name", "Tuesday");

  await pressButton(phone, "Save");

  expect(screen.getByRole("heading", { name: "Tuesday" })).toBeOnTheScreen();
});

it("deletes a workout after a confirmation", async () => {
  const phone = await renderEditor();
  await pressButton(phone, "Save");
  await pressButton(phone, "Delete");

  await pressButton(phone, "Delete workout");

  expect(screen.queryByText("4 × 500 m")).toBeNull();
});
