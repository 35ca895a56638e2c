import { act, screen } from "@testing-library/react-native";
import { BackHandler, Modal } from "react-native";

import { buildSessionOn } from "@test/builders/history";
import { createFakePhone } from "@test/fakePhone";
import { advanceTime, launchApp, renderAppWithSessions } from "@test/screens/renderApp";
import { renderLiveSession, stopSession } from "@test/screens/sessionActions";
import { pressButton, pressControl, typeText } from "@test/screens/userActions";

const backListeners = new Set<() => boolean>();

beforeEach(() => {
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

/**
 * Dispatches as Android does: to a visible Modal, or else to the listeners, newest first.
 * Resolves to false when nothing handled the press, in which case Android leaves the app.
 */
async function pressBack(phone) {
  const modal = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
  let isHandled = true;
  act(() => {
    if (modal) modal.props.onRequestClose();
    else isHandled = [...backListeners].reverse().some((listener) => listener());
  });
  await advanceTime(phone, 0);
  return isHandled;
}

async function openPath(tabName, buttonNames) {
  const phone = await renderAppWithSessions([
    buildSessionOn("2027-01-13", { title: "2k test", distanceM: 2000 }),
  ]);
  await pressControl(phone, "tab", tabName);
  for (const name of buttonNames) await pressButton(phone, name);
  return phone;
}

function queryHeading(name) {
  return screen.queryByRole("heading", { name });
}

describe("on a screen", () => {
  it.each([
    ["Pair Monitor", "Home", "Pair Monitor"],
    ["Workouts", "Home", "Workouts"],
    ["Session Detail", "History", /^2k test/],
    ["Compare", "History", "Compare"],
    ["Arcade Race", "Records", "Race 500 m"],
    ["Progress", "Records", /^Progress/],
    ["Leaderboards", "Records", /^Leaderboards/],
    ["Pair Strap", "Settings", /^Pair a heart rate strap/],
    ["the paywall", "Settings", /^Staka Pro/],
    ["Your data", "Settings", /^Your data/],
    ["Privacy", "Settings", /^Privacy/],
  ])("returns from %s to %s", async (_screenName, tabName, buttonName) => {
    const phone = await openPath(tabName, [buttonName]);
    expect(screen.queryByRole("tab", { name: tabName })).toBeNull();

    await pressBack(phone);

    expect(screen.getByRole("tab", { name: tabName })).toBeSelected();
  });

  it("returns from another tab to Home", async () => {
    const phone = await openPath("Records", []);

    await pressBack(phone);

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  it("leaves the app from Home", async () => {
    const phone = await openPath("Home", []);

    expect(await pressBack(phone)).toBe(false);
  });

  it("returns to the previous onboarding step", async () => {
    const phone = createFakePhone();
    await launchApp(phone);
    await pressButton(phone, "Get started");

    await pressBack(phone);

    expect(queryHeading("Every stroke counts")).toBeOnTheScreen();
  });

  it("asks before it discards an edited title", async () => {
    const phone = await openPath("History", [/^2k test/, "Edit title and note"]);
    await typeText(phone, "Title", "Club final");

    await pressBack(phone);

    expect(screen.getByRole("button", { name: "Keep editing" })).toBeOnTheScreen();
  });
});

describe("on a sheet", () => {
  it.each([
    ["deletion", "History", [/^2k test/, "Delete"], "Keep it", "Session"],
    ["share", "History", [/^2k test/, "Share session"], "Close", "Session"],
    ["body weight", "Settings", [/^Body weight/], "Cancel", "Settings"],
  ])(
    "closes the %s sheet and stays on its screen",
    async (_sheetName, tabName, buttonNames, closeLabel, heading) => {
      const phone = await openPath(tabName, buttonNames);
      expect(screen.getByRole("button", { name: closeLabel })).toBeOnTheScreen();

      await pressBack(phone);

      expect(screen.queryByRole("button", { name: closeLabel })).toBeNull();
      expect(queryHeading(heading)).toBeOnTheScreen();
    },
  );
});

describe("during a session", () => {
  it("minimizes Live Session, which keeps running", async () => {
    const phone = await renderLiveSession(10);

    await pressBack(phone);

    expect(screen.getByRole("button", { name: "Open session" })).toHaveTextContent(/Running/);
  });

  it("leaves Summary's session on Home for review", async () => {
    const phone = await renderLiveSession(70);
    await stopSession(phone);

    await pressBack(phone);

    expect(screen.getByRole("button", { name: "Review" })).toBeOnTheScreen();
  });

  it("keeps the session when it closes the discard sheet", async () => {
    const phone = await renderLiveSession(70);
    await stopSession(phone);
    await pressButton(phone, "Discard");

    await pressBack(phone);

    expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
  });
});
