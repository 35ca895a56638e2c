import { act, fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, renderApp } from "@test/screens/renderApp";
import { stopSession } from "@test/screens/sessionActions";
import { pressButton, pressControl } from "@test/screens/userActions";
import { skiFor } from "@test/stores/recordingActions";
import { pairMonitor } from "@test/stores/seedStorage";
import { createWatchPhone, startFromWatch, stopFromWatch } from "@test/stores/watchActions";

async function renderWatchSession(seconds, phone = createWatchPhone()) {
  await renderApp(phone);
  await act(() => startFromWatch(phone));
  await act(() => skiFor(phone, seconds));
  return phone;
}

async function renderWithUnreachableMonitor() {
  const phone = createWatchPhone();
  await pairMonitor(phone);
  phone.bluetooth.setState("poweredOff");
  await renderApp(phone);
  return phone;
}

async function enterDistance(text) {
  const phone = await renderWatchSession(90);
  await act(() => stopFromWatch(phone));
  await pressButton(phone, /^Enter the distance from the machine/);
  fireEvent.changeText(screen.getByDisplayValue(""), text);
  await pressButton(phone, "Correct distance");
}

describe("Home", () => {
  it("starts a session from the watch as its source", async () => {
    const phone = createWatchPhone();
    await renderApp(phone);
    await pressButton(phone, "Start");
    await advanceTime(phone, 1_000);

    expect(screen.getByLabelText("Watch connected")).toBeOnTheScreen();
  });

  it("offers the watch when the monitor cannot be reached", async () => {
    const phone = await renderWithUnreachableMonitor();
    await pressButton(phone, "Start");
    await pressButton(phone, "Start with watch");
    await advanceTime(phone, 1_000);

    expect(phone.watch.getScreen()).toMatchObject({ kind: "live", isEstimated: true });
  });

  it("offers the watch for a race when the monitor cannot be reached", async () => {
    const phone = await renderWithUnreachableMonitor();
    await pressButton(phone, "Arcade Race");
    await pressButton(phone, "Race");
    await pressButton(phone, "Start with watch");
    await advanceTime(phone, 1_000);

    expect(phone.watch.getScreen().stats.segment.remainingAmount).toBe(500);
  });

  it("leaves a session in progress that started yesterday out of today's distance", async () => {
    const phone = createWatchPhone();
    phone.clock.setEpochMs(Date.parse("2027-01-14T23:59:30Z"));
    await renderWatchSession(40, phone);
    await pressButton(phone, "Minimize session");

    expect(screen.getByTestId("today-distance")).toHaveTextContent("0 m");
  });

  it("asks for an update when the watch has another version", async () => {
    const phone = createWatchPhone();
    await renderApp(phone);
    act(() => phone.watch.transport.receiveText('{"version":2}'));

    expect(screen.getByText("Update Staka")).toBeOnTheScreen();
  });
});

describe("Live Session", () => {
  it("asks for the usual effort while the watch calibrates", async () => {
    await renderWatchSession(10);

    expect(screen.getByText("Learning your stroke. Ski at your usual effort.")).toBeOnTheScreen();
  });

  it("check 4: Pause shows on the watch within 2 s", async () => {
    const phone = await renderWatchSession(10);
    await pressButton(phone, "Pause");
    await advanceTime(phone, 2_000);

    expect(phone.watch.getScreen().stats.state).toBe("paused");
  });

  it("says that the watch is disconnected", async () => {
    const phone = await renderWatchSession(10);
    phone.watch.setInRange(false);
    await advanceTime(phone, 0);

    expect(screen.getByText("Watch disconnected")).toBeOnTheScreen();
  });

  it("does not say that a paused watch is recording while it is disconnected", async () => {
    const phone = await renderWatchSession(10);
    await pressButton(phone, "Pause");
    await advanceTime(phone, 1_000);
    phone.watch.setInRange(false);
    await advanceTime(phone, 0);

    expect(screen.getByText("Paused. Tap Resume on your watch.")).toBeOnTheScreen();
  });
});

describe("Summary", () => {
  it("check 10: counts 100 strokes on the right wrist", async () => {
    const phone = createWatchPhone();
    phone.watch.setWrist("right");
    await renderApp(phone);
    await pressControl(phone, "tab", "Settings");
    await pressControl(phone, "radio", "Right");
    await act(() => startFromWatch(phone));
    await act(() => skiFor(phone, 150));
    await act(() => stopFromWatch(phone));

    expect(screen.getByText(/with 100 strokes/)).toBeOnTheScreen();
  });

  it("is replaced by Live Session when the watch starts again", async () => {
    const phone = await renderWatchSession(90);
    await act(() => stopFromWatch(phone));
    await act(() => startFromWatch(phone));

    expect(screen.getByRole("button", { name: "Hold to stop" })).toBeOnTheScreen();
  });

  it("returns to Home when the wait for the watch is closed", async () => {
    const phone = await renderWatchSession(10);
    phone.watch.setInRange(false);
    await stopSession(phone);
    await pressButton(phone, "Close");

    expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
  });

  it("shows the distance entered from the machine", async () => {
    await enterDistance("420");

    expect(screen.getByText(/^≈420 m in/)).toBeOnTheScreen();
  });

  it("refuses a distance that the strokes cannot have covered", async () => {
    await enterDistance("4200");

    expect(screen.getByText(/90 .* 720 m/)).toBeOnTheScreen();
  });
});

it("Settings resets the calibration", async () => {
  const phone = await renderWatchSession(90);
  await act(() => stopFromWatch(phone));
  await pressButton(phone, "Save");
  await pressControl(phone, "tab", "Settings");
  await pressButton(phone, "Reset stroke calibration");
  await pressButton(phone, "Reset calibration");

  expect(screen.getByText("Set by your next 20 strokes")).toBeOnTheScreen();
});
