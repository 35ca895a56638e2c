import { act, screen } from "@testing-library/react-native";

import { launchApp, renderApp } from "@test/screens/renderApp";
import { pressButton } from "@test/screens/userActions";
import {
  createLeaderboardServer,
  createMemberPhone,
  WAIT_OPTIONS,
} from "@test/server/leaderboardServer";

async function createInvitation() {
  const server = createLeaderboardServer();
  const friendPhone = await createMemberPhone(server, "Lynx", 400);
  const { code } = await friendPhone
    .startProcess()
    .leaderboard.createChallenge({ requestId: "a", distanceM: 2000, source: "monitor" });
  return { server, friendPhone, link: `staka://challenge/${code}` };
}

it("joins a challenge from the link that launched the app", async () => {
  const { server, link } = await createInvitation();
  const phone = await createMemberPhone(server, "Otter", 472.4);
  phone.links.setInitialUrl(link);
  await renderApp(phone);
  await screen.findByText("Lynx challenges you", {}, WAIT_OPTIONS);

  await pressButton(phone, "Accept challenge");

  expect(await screen.findByTestId("challenge-scores", {}, WAIT_OPTIONS)).toHaveTextContent(
    /You’re behind.*7:52\.4.*Lynx6:40\.0/,
  );
});

it("opens the challenge itself from the creator's own link", async () => {
  const { friendPhone, link } = await createInvitation();
  await renderApp(friendPhone);

  await act(async () => friendPhone.links.receiveUrl(link));

  expect(await screen.findByText("Waiting for a friend", {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

it("holds a link until onboarding has ended", async () => {
  const { server, link } = await createInvitation();
  const phone = server.createPhone();
  phone.links.setInitialUrl(link);
  await launchApp(phone);

  await pressButton(phone, "Get started");
  while (screen.queryByText("Skip")) await pressButton(phone, "Skip");

  expect(screen.getByRole("heading", { name: "Join a challenge" })).toBeOnTheScreen();
});
