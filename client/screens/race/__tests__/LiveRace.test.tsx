import { screen, within } from "@testing-library/react-native";

import { advanceTime, renderApp, renderPairedApp } from "@test/screens/renderApp";
import { startAndSki, stopSession } from "@test/screens/sessionActions";
import { pressButton } from "@test/screens/userActions";
import { launchStores } from "@test/stores/launchStores";
import { launchPairedPhone, skiSession } from "@test/stores/recordingActions";
import { createWatchPhone } from "@test/stores/watchActions";

/** A 500 m race against the default ghost, after `seconds` at `paceSeconds`. */
async function renderRace(seconds, paceSeconds = 125) {
  const phone = await renderPairedApp();
  phone.athlete.setEffort({ paceSeconds });
  await pressButton(phone, "Arcade Race");
  await startAndSki(phone, "Race", seconds);
  phone.athlete.stopSkiing();
  return phone;
}

async function readSavedSessions(phone) {
  screen.unmount();
  return (await launchStores(phone)).history.getState().sessions;
}

it("check 11: ends at 500 m and shows the result on Summary", async () => {
  await renderRace(130);

  expect(screen.getByRole("heading", { name: "You beat your ghost" })).toBeOnTheScreen();
  expect(screen.getByText(/^2[45]\.\d s and 8\d m ahead over 500 m\.$/)).toBeOnTheScreen();
});

it("shows the gap to the ghost", async () => {
  await renderRace(30);

  expect(screen.getByText("Ahead of the ghost")).toBeOnTheScreen();
  expect(screen.getByTestId("live-hero")).toHaveTextContent(/^\+(19|20) m$/);
});

it("shows the projected finish", async () => {
  await renderRace(30);

  expect(screen.getByText("2:05 projected")).toBeOnTheScreen();
});

it("points to a ghost that is out of view ahead", async () => {
  await renderRace(40, 200);

  expect(screen.getByTestId("ghost-off-right", { includeHiddenElements: true })).toBeOnTheScreen();
});

it("saves the race before racing again", async () => {
  const phone = await renderRace(130);

  await pressButton(phone, "Race again");

  expect(screen.getByText("On your marks")).toBeOnTheScreen();
  expect(await readSavedSessions(phone)).toMatchObject([{ arcadeTarget: 500, distanceM: 500 }]);
});

it("stays on Summary when Race again cannot save", async () => {
  const phone = await renderRace(130);
  phone.storage.setFault("full");

  await pressButton(phone, "Race again");

  expect(screen.getByRole("heading", { name: "You beat your ghost" })).toBeOnTheScreen();
});

it("asks before Race again discards a race that is too short to save", async () => {
  const phone = await renderRace(20);
  await stopSession(phone);

  await pressButton(phone, "Race again");

  expect(screen.getByText("Discard and race again?")).toBeOnTheScreen();
});

it("races with a watch, and marks the margin as an estimate", async () => {
  const phone = createWatchPhone();
  await renderApp(phone);
  await advanceTime(phone, 1_000);
  await pressButton(phone, "Arcade Race");
  await startAndSki(phone, "Race", 150);

  expect(screen.getByText(/ s and ≈\d+ m ahead over 500 m\.$/)).toBeOnTheScreen();
});

describe("a race against a friend", () => {
  /** The athlete finishes 500 m in 125 s. The race is reopened from its checkpoint. */
  async function renderFriendResult(friendSeconds) {
    const app = await launchPairedPhone();
    const ghost = { kind: "friend", nickname: "Swift Lynx 42", seconds: friendSeconds };
    await skiSession(app, 130, { arcadeTarget: 500, ghost });
    app.phone.athlete.stopSkiing();
    await renderApp(app.phone);
    await pressButton(app.phone, "Review");
    return app.phone;
  }

  it.each([
    [140, "You beat Swift Lynx 42"],
    [110, "Swift Lynx 42 won"],
  ])("with a time of %i s ends with the heading %s", async (friendSeconds, name) => {
    await renderFriendResult(friendSeconds);

    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  });

  it("keeps the friend as the opponent of Race again", async () => {
    const phone = await renderFriendResult(110);
    await advanceTime(phone, 1_000);

    await pressButton(phone, "Race again");

    expect(screen.getByText("On your marks")).toBeOnTheScreen();
    expect(within(screen.getByTestId("race-track")).getByText("Swift Lynx 42")).toBeOnTheScreen();
  });
});
