import { screen } from "@testing-library/react-native";

import { renderPairedApp } from "@test/screens/renderApp";
import { startAndSki, stopSession } from "@test/screens/sessionActions";
import { pressButton, typeText } from "@test/screens/userActions";

async function renderPreset(name) {
  const phone = await renderPairedApp();
  await pressButton(phone, /^Workouts/);
  await pressButton(phone, name);
  return phone;
}

it("shows which interval is in progress", async () => {
  await startAndSki(await renderPreset(/^30\/30/), "Start workout", 70);

  expect(screen.getByText("Interval 2 of 12")).toBeOnTheScreen();
});

it("shows the last result and the next interval in a rest", async () => {
  await startAndSki(await renderPreset(/^Pyramid/), "Start workout", 70);

  expect(screen.getByTestId("live-last-time")).toHaveTextContent("1:02.5");
  expect(screen.getByText("Next: 500 m")).toBeOnTheScreen();
});

it("shows the result of an interval that is programmed on the PM5 in its rest", async () => {
  const phone = await renderPairedApp();
  const intervals = { count: 3, restSeconds: 30 };
  phone.monitor.programWorkout({ goal: { unit: "meters", amount: 100 }, intervals });
  await startAndSki(phone, "Start", 35);

  expect(screen.getByText("Rest · 1 done")).toBeOnTheScreen();
  expect(screen.getByTestId("live-last-time")).toHaveTextContent("0:25.0");
});

it("compares with the goal time that was entered before Start", async () => {
  const phone = await renderPreset(/^HYROX/);
  await typeText(phone, "Goal time, seconds", "00");

  await startAndSki(phone, "Start workout", 50);

  expect(screen.getByText("Behind")).toBeOnTheScreen();
  expect(screen.getByTestId("live-lead")).toHaveTextContent("2.0 s");
});

it("does not start with an impossible goal time", async () => {
  const phone = await renderPreset(/^HYROX/);
  await typeText(phone, "Goal time, minutes", "1");

  await pressButton(phone, "Start workout");

  expect(screen.getByText("Enter 2:00 to 10:00.")).toBeOnTheScreen();
});

it("repeats the whole of a workout that was stopped early", async () => {
  const phone = await renderPreset(/^30\/30/);
  await startAndSki(phone, "Start workout", 70);
  await stopSession(phone);
  await pressButton(phone, "Save");
  await pressButton(phone, /^30\/30/);

  await pressButton(phone, "Repeat workout");

  expect(screen.getByText("12 × 30 s")).toBeOnTheScreen();
});
