import { screen } from "@testing-library/react-native";

import { buildSessionOn } from "@test/builders/history";
import { recordSession } from "@test/builders/recordSession";
import { renderAppWithSessions } from "@test/screens/renderApp";
import { renderScreen } from "@test/screens/renderScreen";
import { pressButton } from "@test/screens/userActions";

import { SessionDetailScreen } from "../SessionDetailScreen";

function recordTest(script = {}) {
  return recordSession({ startedAt: "2027-01-14T06:00:00.000Z", title: "2k test", ...script });
}

async function openSession(session) {
  const phone = await renderAppWithSessions([session]);
  await pressButton(phone, /^2k test/);
  return phone;
}

describe("Session Detail", () => {
  it("suggests a starting pace after a session that faded", async () => {
    await openSession(recordTest({ paceSeconds: (distanceM) => (distanceM < 1000 ? 116 : 124) }));

    expect(screen.getByText(/8\.0 s per 500 m slower.*start at 2:00/)).toBeOnTheScreen();
  });

  it("gives the time below the stroke rate range", async () => {
    await openSession(recordTest({ spm: 25 }));

    expect(screen.getByText(/^8 min below your range/)).toBeOnTheScreen();
  });

  it("names the records that the session holds", async () => {
    await openSession(recordTest());

    expect(screen.getByText("2,000 m best 8:00.0")).toBeOnTheScreen();
  });

  it("explains an estimated distance", async () => {
    await openSession(recordTest({ source: "watch" }));

    expect(screen.getByText(/^Your watch estimated this distance/)).toBeOnTheScreen();
  });

  it("explains why an imported session has no splits", async () => {
    await openSession(buildSessionOn("2027-01-13", { title: "2k test", logbookId: "1001" }));

    expect(screen.getByText("Totals only")).toBeOnTheScreen();
  });

  it("says so when a recorded session has lost its splits", async () => {
    await openSession(buildSessionOn("2027-01-13", { title: "2k test" }));

    expect(screen.getByText("The splits of this session are damaged")).toBeOnTheScreen();
  });

  it("loads the splits on a retry after a read error", async () => {
    const phone = await renderAppWithSessions([recordTest()]);
    phone.storage.setFault("unreadable");
    await pressButton(phone, /^2k test/);

    phone.storage.setFault("none");
    await pressButton(phone, "Try again");

    expect(screen.getByText("Even pacing")).toBeOnTheScreen();
  });

  it("says so when no session has the route's ID", async () => {
    await renderScreen(SessionDetailScreen, { sessionId: "unknown" });

    expect(screen.getByText("Session not found")).toBeOnTheScreen();
  });

  it("closes after its session is deleted", async () => {
    const phone = await openSession(recordTest());

    await pressButton(phone, "Delete");
    await pressButton(phone, "Delete session");

    expect(screen.getByText("No sessions yet")).toBeOnTheScreen();
  });
});
