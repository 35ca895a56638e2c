import { fireEvent, screen } from "@testing-library/react-native";

import { createFakePhone } from "@test/fakePhone";
import { pairMonitor } from "@test/pairMonitor";
import { advanceTime, renderApp } from "@test/renderApp";
import { pressButton, stopSession } from "@test/renderSession";

async function renderHome() {
  const phone = createFakePhone();
  phone.athlete.setEffort({ paceSeconds: 125, spm: 40, variation: 0 });
  await pairMonitor(phone);
  await renderApp(phone);
  await advanceTime(phone, 1_000);
  return phone;
}

async function renderPreset(name) {
  const phone = await renderHome();
  await pressButton(phone, /^Workouts/);
  await pressButton(phone, name);
  return phone;
}

async function skiWorkout(phone, seconds) {
  await pressButton(phone, "Start workout");
  await advanceTime(phone, 1_000);
  phone.athlete.startSkiing();
  await advanceTime(phone, seconds * 1_000);
}

it("shows which interval is in progress", async () => {
  await skiWorkout(await renderPreset(/^30\/30/), 70);

  expect(screen.getByText("Interval 2 of 12")).toBeOnTheScreen();
});

it("shows the last result and the next interval in a rest", async () => {
  await skiWorkout(await renderPreset(/^Pyramid/), 70);

  expect(screen.getByTestId("live-last-time")).toHaveTextContent("1:02.5");
  expect(screen.getByText("Next: 500 m")).toBeOnTheScreen();
});

it("shows the result of an interval that is programmed on the PM5 in its rest", async () => {
  const phone = await renderHome();
  const intervals = { count: 3, restSeconds: 30 };
  phone.monitor.programWorkout({ goal: { unit: "meters", amount: 100 }, intervals });
  await pressButton(phone, /^Start/);
  await advanceTime(phone, 1_000);
  phone.athlete.startSkiing();

  await advanceTime(phone, 35_000);

  expect(screen.getByText("Rest · 1 done")).toBeOnTheScreen();
  expect(screen.getByTestId("live-last-time")).toHaveTextContent("0:25.0");
});

it("compares with the goal time that was entered before Start", async () => {
  const phone = await renderPreset(/^HYROX/);
  fireEvent.changeText(screen.getByLabelText("Goal time, seconds"), "00");

  await skiWorkout(phone, 50);

  expect(screen.getByText("Behind")).toBeOnTheScreen();
  expect(screen.getByTestId("live-lead")).toHaveTextContent("2.0 s");
});

it("does not start with an impossible goal time", async () => {
  const phone = await renderPreset(/^HYROX/);
  fireEvent.changeText(screen.getByLabelText("Goal time, minutes"), "1");

  await pressButton(phone, "Start workout");

  expect(screen.getByText("Enter 2:00 to 10:00.")).toBeOnTheScreen();
});

it("repeats the whole of a workout that was stopped early", async () => {
  const phone = await renderPreset(/^30\/30/);
  await skiWorkout(phone, 70);
  await stopSession(phone);
  await pressButton(phone, "Save");
  await pressButton(phone, /^30\/30/);

  await pressButton(phone, "Repeat workout");

  expect(screen.getByText("12 × 30 s")).toBeOnTheScreen();
});
