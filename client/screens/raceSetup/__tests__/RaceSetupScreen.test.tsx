import { screen } from "@testing-library/react-native";

import { buildSession } from "@test/builders/session";
import { renderAppWithSessions } from "@test/screens/renderApp";
import { renderScreen } from "@test/screens/renderScreen";
import { renderLiveSession, stopSession } from "@test/screens/sessionActions";
import { pressButton, pressControl } from "@test/screens/userActions";

import { RaceSetupScreen } from "../RaceSetupScreen";

async function renderSetupFromRecords() {
  const fastestWindows = { 500: { startSeconds: 0, seconds: 110 } };
  const phone = await renderAppWithSessions([buildSession({ fastestWindows })]);
  await pressControl(phone, "tab", /Records/);
  await pressButton(phone, "Race it");
  return phone;
}

async function renderChallenge() {
  const friendGhost = { kind: "friend", nickname: "Swift Lynx 42", seconds: 230 };
  await renderScreen(RaceSetupScreen, { distanceM: 1000, source: "watch", friendGhost });
}

it("shows the best of the chosen distance as the time to beat", async () => {
  await renderSetupFromRecords();

  expect(screen.getByTestId("ghost-card")).toHaveTextContent(/1:50\.0Your best/);
});

it("shows the default ghost for a distance without a best", async () => {
  const phone = await renderSetupFromRecords();

  await pressControl(phone, "radio", "2,000 m");

  expect(screen.getByTestId("ghost-card")).toHaveTextContent(/10:00\.0Starter ghost/);
});

it("disables Race without a source", async () => {
  await renderSetupFromRecords();

  expect(screen.getByRole("button", { name: "Race" })).toBeDisabled();
});

it("asks to finish a session in progress first", async () => {
  const phone = await renderLiveSession(70);
  await stopSession(phone);
  await pressButton(phone, "Save");
  await pressButton(phone, "Start");
  await pressButton(phone, "Minimize session");
  await pressControl(phone, "tab", /Records/);

  await pressButton(phone, "Race 500 m");

  expect(screen.getByText("Finish your current session first.")).toBeOnTheScreen();
});

it("fixes the distance for a friend's ghost", async () => {
  await renderChallenge();

  expect(screen.getByText("Swift Lynx 42 · 1:55.0 pace")).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});

it("names the source that a challenge needs", async () => {
  await renderChallenge();

  expect(screen.getByText(/^This race needs a watch/)).toBeOnTheScreen();
});
