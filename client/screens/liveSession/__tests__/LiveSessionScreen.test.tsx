import { act, screen } from "@testing-library/react-native";

import { ValueWithUnit } from "@/components/ValueWithUnit";
import { advanceTime, launchApp } from "@test/screens/renderApp";
import { renderLiveSession, stopSession } from "@test/screens/sessionActions";
import { pressButton } from "@test/screens/userActions";

// The real component inside a spy, which records each render of a number.
jest.mock("@/components/ValueWithUnit", () => {
  const actual = jest.requireActual("@/components/ValueWithUnit");
  return { ...actual, ValueWithUnit: jest.fn(actual.ValueWithUnit) };
});

it("waits for the first stroke", async () => {
  await renderLiveSession(0);

  expect(screen.getByText("Take a stroke to start the clock.")).toBeOnTheScreen();
  expect(screen.getByTestId("live-time")).toHaveTextContent("0:00");
});

it("shows the monitor's values", async () => {
  await renderLiveSession(30);

  expect(screen.getByTestId("live-hero")).toHaveTextContent("2:05");
  expect(screen.getByTestId("live-stroke-rate")).toHaveTextContent("40 spm");
  expect(screen.getByText("179")).toBeOnTheScreen();
  expect(screen.getByText("14.4")).toBeOnTheScreen();
});

it("renders only the numbers that changed", async () => {
  const phone = await renderLiveSession(30);
  ValueWithUnit.mockClear();

  await advanceTime(phone, 2_000);

  const renderedIds = ValueWithUnit.mock.calls.map(([props]) => props.testID).filter(Boolean);
  expect(new Set(renderedIds)).toEqual(new Set(["live-time", "live-distance"]));
});

it("check 3: auto-pauses after 6 s without a stroke, and runs again", async () => {
  const phone = await renderLiveSession(30);

  phone.athlete.stopSkiing();
  await advanceTime(phone, 6_000);
  expect(screen.getByText("Auto-paused")).toBeOnTheScreen();

  phone.athlete.startSkiing();
  await advanceTime(phone, 2_000);
  expect(screen.getByText("Running")).toBeOnTheScreen();
});

it("shows the pause's timer instead of the pace, and a dash for the rate", async () => {
  const phone = await renderLiveSession(30);
  phone.athlete.stopSkiing();

  await pressButton(phone, "Pause");
  await advanceTime(phone, 12_500);

  expect(screen.getByTestId("live-hero")).toHaveTextContent("0:12");
  expect(screen.getByTestId("live-stroke-rate")).toHaveTextContent("– spm");
});

it("shows a technique cue", async () => {
  const phone = await renderLiveSession(30);

  phone.athlete.setEffort({ spm: 24 });
  await advanceTime(phone, 15_000);

  expect(screen.getByText("Lift your stroke rate.")).toBeOnTheScreen();
});

it("warns when a checkpoint fails", async () => {
  const phone = await renderLiveSession(10);

  phone.storage.setFault("full");
  await advanceTime(phone, 6_000);

  expect(screen.getByText("Can’t store this session. Free up some space.")).toBeOnTheScreen();
});

it("shows Paused after a relaunch with the lost monitor in range", async () => {
  const phone = await renderLiveSession(10);
  phone.athlete.stopSkiing();
  act(() => phone.monitor.setFault("outOfRange"));
  await advanceTime(phone, 40_000);
  screen.unmount();

  phone.monitor.setFault("none");
  await launchApp(phone);
  await advanceTime(phone, 2_000);

  expect(screen.getByText("Paused")).toBeOnTheScreen();
});

it("opens at launch after a crash", async () => {
  const phone = await renderLiveSession(30);
  screen.unmount();

  await launchApp(phone);

  expect(screen.getByText("Session restored. Tap Resume to carry on.")).toBeOnTheScreen();
});

it("pauses from the minimized bar", async () => {
  const phone = await renderLiveSession(10);
  await pressButton(phone, "Minimize session");

  await pressButton(phone, "Pause");

  expect(screen.getByRole("button", { name: "Open session" })).toHaveTextContent(/Paused/);
});

it("plays a haptic at Stop", async () => {
  const phone = await renderLiveSession(10);

  await stopSession(phone);

  expect(phone.haptics.playedPatterns).toContain("success");
});

it("is replaced by Summary at Stop", async () => {
  await stopSession(await renderLiveSession(10));

  expect(screen.getByTestId("summary")).toBeOnTheScreen();
  expect(screen.queryByTestId("live-session", { includeHiddenElements: true })).toBeNull();
});
