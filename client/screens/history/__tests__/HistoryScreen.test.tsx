import { act, fireEvent, screen } from "@testing-library/react-native";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { buildSessionOn } from "@test/builders/history";
import { advanceTime, renderAppWithSessions } from "@test/screens/renderApp";
import { pressButton, pressControl } from "@test/screens/userActions";

const SESSIONS = [
  buildSessionOn("2027-01-14", { id: "test", title: "2k test", distanceM: 2000 }),
  buildSessionOn("2027-01-14", { id: "warm-up", title: "Warm-up", distanceM: 1250 }),
  buildSessionOn("2027-01-13", { source: "watch", distanceM: 5000 }),
  buildSessionOn("2026-11-04", { title: "Autumn ski", distanceM: 9000 }),
];

async function openHistory() {
  const phone = await renderAppWithSessions(SESSIONS);
  await pressControl(phone, "tab", "History");
  return phone;
}

function requestDeletion(title) {
  fireEvent(screen.getByRole("button", { name: new RegExp(`^${title}`) }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
}

describe("History", () => {
  it("shows each day's and week's total, with estimates marked", async () => {
    await openHistory();

    expect(screen.getAllByTestId("day-total")[0]).toHaveTextContent("3,250 m");
    expect(screen.getAllByTestId("week-total")[0]).toHaveTextContent("≈8,250 m");
  });

  it("names a week of an earlier year with its year", async () => {
    await openHistory();

    expect(screen.getByRole("heading", { name: "2 Nov – 8 Nov 2026" })).toBeOnTheScreen();
  });

  it("moves today's sessions to yesterday at midnight", async () => {
    const phone = await openHistory();

    await advanceTime(phone, 17 * millisecondsInHour);

    expect(screen.getByRole("heading", { name: "Wed 13 Jan" })).toBeOnTheScreen();
    expect(screen.queryByRole("heading", { name: "Today" })).toBeNull();
  });

  it("reads the date again on returning to the foreground", async () => {
    const phone = await openHistory();

    await act(async () => phone.lifecycle.setForeground(false));
    phone.clock.skipTime(7 * millisecondsInDay);
    await act(async () => phone.lifecycle.setForeground(true));

    expect(screen.getByRole("heading", { name: "Last week" })).toBeOnTheScreen();
  });

  it("offers a retry when the older sessions cannot be read", async () => {
    const phone = await renderAppWithSessions(SESSIONS);
    phone.storage.setFault("unreadable");
    await pressControl(phone, "tab", "History");

    phone.storage.setFault("none");
    await pressButton(phone, "Try again");

    expect(screen.getByText("Autumn ski")).toBeOnTheScreen();
  });
});

describe("the screen reader's Delete action", () => {
  it("names the session in the confirmation", async () => {
    await openHistory();

    requestDeletion("2k test");

    expect(screen.getByText(/^2k test, 2,000 m on 14 Jan 2027/)).toBeOnTheScreen();
  });

  it("removes the session from the day's total once confirmed", async () => {
    const phone = await openHistory();

    requestDeletion("2k test");
    await pressButton(phone, "Delete session");

    expect(screen.getAllByTestId("day-total")[0]).toHaveTextContent("1,250 m");
  });

  it("keeps the session when cancelled", async () => {
    const phone = await openHistory();

    requestDeletion("2k test");
    await pressButton(phone, "Keep it");

    expect(screen.getByText("2k test")).toBeOnTheScreen();
  });

  it("keeps the session when storage fails", async () => {
    const phone = await openHistory();
    phone.storage.setFault("full");

    requestDeletion("2k test");
    await pressButton(phone, "Delete session");

    expect(screen.getByText("2k test")).toBeOnTheScreen();
    expect(screen.queryByText("Session deleted")).toBeNull();
  });
});
