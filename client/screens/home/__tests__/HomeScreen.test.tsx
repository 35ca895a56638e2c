import { screen } from "@testing-library/react-native";

import { buildSessionOn } from "@test/builders/history";
import { createFakePhone } from "@test/fakePhone";
import { advanceTime, launchApp, renderApp } from "@test/screens/renderApp";
import { pressButton, pressControl } from "@test/screens/userActions";
import { launchStores } from "@test/stores/launchStores";
import { preparePairedPhone } from "@test/stores/recordingActions";
import { storeSessions } from "@test/stores/seedStorage";

function getButton(name) {
  return screen.getByRole("button", { name });
}

/** The phone's date is Thursday 14 January 2027. */
async function createPhoneWithSessions(settings = {}) {
  const phone = createFakePhone();
  await storeSessions(phone, [
    buildSessionOn("2027-01-08", { distanceM: 9000 }),
    buildSessionOn("2027-01-11", { distanceM: 6200 }),
    buildSessionOn("2027-01-14", { distanceM: 3250, title: "Steady state" }),
  ]);
  const stores = await launchStores(phone);
  await stores.settings.getState().updateSettings(settings);
  return phone;
}

describe("Home without a source", () => {
  it("check 1: disables Start and shows the pairing hint", async () => {
    await renderApp(createFakePhone());
    expect(getButton("Start")).toBeDisabled();
    expect(screen.getByText("Pair a monitor or open the watch app to start.")).toBeOnTheScreen();
  });

  it.each([
    ["History", "No sessions yet"],
    ["Records", "No records yet"],
  ])("check 1: leads to the empty state of %s", async (tabName, expectedTitle) => {
    const phone = createFakePhone();
    await renderApp(phone);
    await pressControl(phone, "tab", tabName);
    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe("Home with a paired monitor", () => {
  it("names the monitor and its link status", async () => {
    const phone = await preparePairedPhone();
    await renderApp(phone);
    await advanceTime(phone, 2000);
    expect(screen.getByText("PM5 430000001 Ski · Connected")).toBeOnTheScreen();
  });

  it("opens Pair Monitor on a press of the source", async () => {
    const phone = await preparePairedPhone();
    await renderApp(phone);
    await pressButton(phone, "Monitor. Choose a monitor");
    expect(screen.getByRole("heading", { name: "Pair Monitor" })).toBeOnTheScreen();
  });

  it("stays on Home and says so when the monitor is out of reach at Start", async () => {
    const phone = await preparePairedPhone();
    phone.monitor.setFault("outOfRange");
    await renderApp(phone);
    await pressButton(phone, "Start");
    await advanceTime(phone, 10_000);
    expect(screen.getByText(/The monitor is out of reach/)).toBeOnTheScreen();
    expect(getButton("Start")).toBeEnabled();
  });

  it("offers a finished session for review after a restart", async () => {
    const phone = await preparePairedPhone();
    const { recording } = await launchStores(phone);
    void recording.getState().start();
    phone.athlete.startSkiing();
    await phone.clock.advanceTime(70_000);
    recording.getState().stop();
    await phone.clock.advanceTime(5000);

    await renderApp(phone);

    expect(getButton("Review")).toBeOnTheScreen();
  });
});

describe("Home with saved sessions", () => {
  it("totals today", async () => {
    await renderApp(await createPhoneWithSessions());
    expect(screen.getByTestId("today-distance")).toHaveTextContent("3,250 m");
  });

  it("totals the current week only", async () => {
    await renderApp(await createPhoneWithSessions());
    expect(screen.getByText("9,450 m")).toBeOnTheScreen();
  });

  it("describes the progress of a ring against its goal", async () => {
    await renderApp(await createPhoneWithSessions({ dailyGoalM: 8000 }));
    expect(screen.getByLabelText("3,250 of 8,000 meters today")).toBeOnTheScreen();
  });

  it("shows totals in miles and the last session in meters for imperial units", async () => {
    await renderApp(await createPhoneWithSessions({ units: "imperial" }));
    expect(screen.getByTestId("today-distance")).toHaveTextContent("2.0 mi");
    expect(screen.getByTestId("last-session")).toHaveTextContent(/Steady state.*3,250 m/);
  });

  it("offers a retry, not the empty state, when storage is unreadable", async () => {
    const phone = await createPhoneWithSessions();
    phone.storage.setFault("unreadable");
    await launchApp(phone);
    expect(screen.queryByText("No sessions yet")).toBeNull();

    phone.storage.setFault("none");
    await pressButton(phone, "Try again");
    await advanceTime(phone, 100);

    expect(screen.getByText("Steady state")).toBeOnTheScreen();
  });

  it("reports a damaged stored value until it is dismissed", async () => {
    const phone = await createPhoneWithSessions();
    phone.storage.entries.set("settings", "{");
    await launchApp(phone);
    expect(screen.getByText("Some saved data is damaged")).toBeOnTheScreen();

    await pressButton(phone, "Dismiss");

    expect(screen.queryByText("Some saved data is damaged")).toBeNull();
  });
});
