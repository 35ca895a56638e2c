import { fireEvent, screen } from "@testing-library/react-native";

import { recordSession } from "@test/builders/recordSession";
import { createFakePhone } from "@test/fakePhone";
import { advanceTime, renderApp } from "@test/screens/renderApp";
import { renderLiveSession, stopSession } from "@test/screens/sessionActions";
import { pressButton, pressControl } from "@test/screens/userActions";
import { launchStores } from "@test/stores/launchStores";

const RINGS = { moveKcal: 310, moveGoalKcal: 600, exerciseMinutes: 12, exerciseGoalMinutes: 45 };

/** Opens Home with a session of 100 kcal saved today. */
async function renderHome(healthState) {
  const phone = createFakePhone();
  phone.health.setState(healthState);
  const { session, timeline } = recordSession({ startedAt: "2027-01-14T06:00:00.000Z" });
  const { history } = await launchStores(phone);
  await history.getState().saveSession({ ...session, kcal: 100, title: "2k test" }, timeline);
  await phone.clock.advanceTime(0);
  await renderApp(phone);
  return phone;
}

test("check 6: a saved session appears in the health store with distance and calories", async () => {
  const phone = await renderLiveSession(62);
  phone.health.setState({ access: "granted" });
  await stopSession(phone);
  await pressButton(phone, /^Save/);
  expect(phone.health.listWorkouts()).toMatchObject([
    { distanceM: expect.closeTo(245, -1), kcal: expect.closeTo(15, -1) },
  ]);
});

test("check 7: deleting in History removes the session, its meters and its workout", async () => {
  const phone = await renderHome({ access: "granted" });
  await pressControl(phone, "tab", "History");
  expect(phone.health.listWorkouts()).toHaveLength(1);

  // The screen reader's equivalent of the swipe, which runs on the UI thread.
  fireEvent(screen.getByRole("button", { name: /^2k test/ }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await pressButton(phone, "Delete session");

  expect(screen.getByText("No sessions yet")).toBeOnTheScreen();
  expect(phone.health.listWorkouts()).toEqual([]);
  await pressControl(phone, "tab", "Home");
  expect(screen.getByTestId("today-distance")).toHaveTextContent("0 m");
});

test("deleting in Session Detail removes the session's workout", async () => {
  const phone = await renderHome({ access: "granted" });
  expect(phone.health.listWorkouts()).toHaveLength(1);
  await pressButton(phone, /^2k test/);
  await pressButton(phone, /^Delete/);
  await pressButton(phone, "Delete session");
  expect(phone.health.listWorkouts()).toEqual([]);
});

test("the banner says that allowing access adds later sessions only", async () => {
  await renderHome({ access: "denied" });
  expect(screen.getByText(/add the sessions you save from then on/)).toBeOnTheScreen();
});

test.each([
  ["denied", "Sessions are saved in Staka only"],
  ["unavailable", "Sessions are saved in Staka only"],
  ["partial", "Some data stays in Staka"],
])("Home explains the access %s", async (access, expectedTitle) => {
  await renderHome({ access });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test("a dismissed banner stays hidden after a relaunch", async () => {
  const phone = await renderHome({ access: "denied" });
  await pressButton(phone, "Dismiss");
  screen.unmount();
  await renderApp(phone);
  expect(screen.queryByText("Sessions are saved in Staka only")).toBeNull();
});

test("a successful retry removes the failure banner", async () => {
  const phone = await renderHome({ access: "granted", fault: "write" });
  await advanceTime(phone, 0);
  phone.health.setState({ fault: "none" });
  await pressButton(phone, "Try again");
  expect(screen.queryByText("Apple Health isn’t up to date")).toBeNull();
});

test("the calorie ring counts a written session once, against Activity's goal", async () => {
  await renderHome({ access: "granted", rings: RINGS });
  expect(screen.getByLabelText("410 of 600 kcal today")).toBeOnTheScreen();
});

test("the calorie ring shows a session that Activity lacks", async () => {
  await renderHome({ access: "granted", fault: "write", rings: { ...RINGS, moveKcal: 0 } });
  expect(screen.getByLabelText("100 of 600 kcal today")).toBeOnTheScreen();
});
