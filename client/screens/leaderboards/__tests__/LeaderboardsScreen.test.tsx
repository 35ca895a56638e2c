import { screen } from "@testing-library/react-native";

import { buildTimeTrial } from "@test/builders/history";
import { recordSession } from "@test/builders/recordSession";
import { launchApp, renderApp } from "@test/screens/renderApp";
import { renderLiveSession, stopSession } from "@test/screens/sessionActions";
import { pressButton, pressControl, typeText } from "@test/screens/userActions";
import {
  createLeaderboardServer,
  createMemberPhone,
  WAIT_OPTIONS,
} from "@test/server/leaderboardServer";
import { launchStores } from "@test/stores/launchStores";

async function openLeaderboards(phone) {
  await pressControl(phone, "tab", "Records");
  await pressButton(phone, /^Leaderboards/);
}

async function openRankedBoard() {
  const server = createLeaderboardServer();
  await createMemberPhone(server, "Lynx", 400);
  const phone = await createMemberPhone(server, "Otter", 472.4);
  await renderApp(phone);
  await openLeaderboards(phone);
  await screen.findByTestId("own-entry", {}, WAIT_OPTIONS);
  return { server, phone };
}

it("check 9: a session saved in airplane mode is submitted after a relaunch online", async () => {
  const phone = await createMemberPhone(createLeaderboardServer(), "Otter", 472.4);
  phone.network.setAirplaneMode(true);
  await renderLiveSession(130, phone);
  await stopSession(phone);
  await pressButton(phone, "Save");
  expect(screen.getByTestId("last-session")).toHaveTextContent(/Morning ski/);
  screen.unmount();
  phone.terminateProcess();

  phone.network.setAirplaneMode(false);
  await launchApp(phone);
  await openLeaderboards(phone);
  await pressControl(phone, "radio", "500 m");

  expect(await screen.findByTestId("own-entry", {}, WAIT_OPTIONS)).toHaveTextContent(
    /You.*2:0[45]\.\d/,
  );
});

it("shows the leader on the podium", async () => {
  await openRankedBoard();

  expect(screen.getByLabelText("Rank 1, Lynx, 6:40.0")).toBeOnTheScreen();
});

it("pins the athlete's own row", async () => {
  await openRankedBoard();

  expect(screen.getByTestId("own-entry")).toHaveTextContent("2You2 of 27:52.4");
});

it("shows the last result offline after a restart", async () => {
  const { phone } = await openRankedBoard();
  screen.unmount();
  phone.network.setAirplaneMode(true);

  await launchApp(phone);
  await openLeaderboards(phone);

  expect(await screen.findByText("Last updated: Today, 07:00", {}, WAIT_OPTIONS)).toBeOnTheScreen();
  expect(screen.getByTestId("own-entry")).toHaveTextContent(/7:52\.4/);
});

it("shows waiting scores beside a waiting withdrawal", async () => {
  const phone = await createMemberPhone(createLeaderboardServer(), "Otter", 472.4);
  phone.network.setAirplaneMode(true);
  const { saveSession, deleteSession } = (await launchStores(phone)).history.getState();
  const { timeline } = recordSession();
  const deletedSession = buildTimeTrial("2027-01-12", 480);
  await saveSession(buildTimeTrial("2027-01-11", 470), timeline);
  await saveSession(deletedSession, timeline);
  await deleteSession(deletedSession);
  await renderApp(phone);

  await openLeaderboards(phone);

  expect(screen.getByText(/1 deleted session are waiting to be removed/)).toBeOnTheScreen();
  expect(screen.getByText(/1 session are waiting to be sent/)).toBeOnTheScreen();
});

it("names the source that an unranked athlete needs", async () => {
  const { server, phone } = await openRankedBoard();
  await server
    .createPhone()
    .startProcess()
    .leaderboard.submitScores({
      sessionId: "session-1",
      source: "watch",
      achievedAt: "2027-01-11T07:00:00Z",
      scores: [{ kind: "t2000", value: 450 }],
    });

  await pressControl(phone, "radio", "Watch");

  expect(await screen.findByText(/^Save a/, {}, WAIT_OPTIONS)).toHaveTextContent(
    /^Save a watch session of 2,000\sm or more\.$/,
  );
});

it("loads a board again after an error", async () => {
  const { server, phone } = await openRankedBoard();
  server.setFailureStatus(503);
  await pressControl(phone, "radio", "500 m");
  await screen.findByText("Couldn’t reach the server", {}, WAIT_OPTIONS);

  server.setFailureStatus(null);
  await pressButton(phone, "Try again");

  expect(await screen.findByText("No scores yet", {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

it("shows why a nickname is refused beside the field", async () => {
  const phone = createLeaderboardServer().createPhone();
  await renderApp(phone);
  await openLeaderboards(phone);

  await typeText(phone, "Nickname", "Dickhead");
  await pressButton(phone, "Join leaderboards");

  expect(await screen.findByText(/nickname isn’t allowed/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

it("says that leaderboards are unavailable in a build without a server address", async () => {
  const phone = createLeaderboardServer().createPhone();
  phone.server.setBaseUrl(undefined);
  await renderApp(phone);

  await openLeaderboards(phone);

  expect(screen.getByText(/has no leaderboards or challenges/)).toBeOnTheScreen();
});
