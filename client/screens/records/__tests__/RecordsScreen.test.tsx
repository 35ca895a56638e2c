import { screen } from "@testing-library/react-native";

import { buildTimeTrial } from "@test/builders/history";
import { createFakePhone } from "@test/fakePhone";
import { renderApp, renderAppWithSessions } from "@test/screens/renderApp";
import { renderLiveSession, stopSession } from "@test/screens/sessionActions";
import { pressButton, pressControl } from "@test/screens/userActions";
import { pairMonitor, storeSessions } from "@test/stores/seedStorage";
import { createWatchPhone } from "@test/stores/watchActions";

const SESSIONS = [
  buildTimeTrial("2027-01-14", 472.4, { title: "January test" }),
  buildTimeTrial("2027-01-05", 460, { source: "watch", distanceM: 5000 }),
  buildTimeTrial("2026-11-03", 478.9),
];

async function openRecords() {
  const phone = await renderAppWithSessions(SESSIONS);
  await pressControl(phone, "tab", "Records");
  return phone;
}

it("check 5: a faster 2,000 m is flagged on Summary and shown in Records", async () => {
  const phone = createFakePhone();
  await storeSessions(phone, [{ session: buildTimeTrial("2027-01-05", 510), timeline: null }]);
  await renderLiveSession(505, phone);
  await stopSession(phone);
  expect(screen.getByTestId("new-records")).toHaveTextContent(/Fastest 2,000 m8:20\.\dwas 8:30\.0/);

  await pressButton(phone, "Save");
  await pressControl(phone, "tab", "Records");

  expect(screen.getByTestId("newest-record")).toHaveTextContent(/Fastest 2,000 m8:20\.\d/);
});

describe("Records", () => {
  it("features the newest record with its gain over a best from months ago", async () => {
    await openRecords();

    expect(screen.getByTestId("newest-record")).toHaveTextContent(
      /Fastest 2,000 m7:52\.4.*6\.5 s faster than before/,
    );
  });

  it("shows estimated times under Watch", async () => {
    const phone = await openRecords();

    await pressControl(phone, "radio", "Watch");

    expect(screen.getByTestId("newest-record")).toHaveTextContent(
      /≈7:40\.0.*from a longer session/,
    );
  });

  it("opens the session of a record", async () => {
    const phone = await openRecords();

    await pressButton(phone, /Fastest 2,000 m/);

    expect(screen.getByRole("heading", { name: "January test" })).toBeOnTheScreen();
  });

  it.each([
    ["Race it", "2,000 m"],
    ["Race 500 m", "500 m"],
  ])("sets up a race from the button %s", async (buttonName, expectedDistance) => {
    const phone = await openRecords();

    await pressButton(phone, buttonName);

    expect(screen.getByRole("radio", { name: expectedDistance })).toBeChecked();
  });

  it("races the watch's record from the Watch list, although a monitor is paired", async () => {
    const phone = createWatchPhone();
    await pairMonitor(phone);
    await storeSessions(phone, SESSIONS);
    await renderApp(phone);
    await pressControl(phone, "tab", "Records");
    await pressControl(phone, "radio", "Watch");

    await pressButton(phone, "Race it");

    expect(screen.getByTestId("ghost-card")).toHaveTextContent(/≈7:40\.0Your best/);
  });

  it("shows the meters to the next milestone", async () => {
    await openRecords();

    expect(screen.getByText("Next: 10 km")).toBeOnTheScreen();
    expect(screen.getByText("1,000 m to go")).toBeOnTheScreen();
  });

  it("shows the streak of weeks", async () => {
    await openRecords();

    expect(screen.getByText("2 weeks in a row")).toBeOnTheScreen();
  });
});
