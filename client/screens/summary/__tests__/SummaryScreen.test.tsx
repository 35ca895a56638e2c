import { screen } from "@testing-library/react-native";

import { renderLiveSession, stopSession } from "@test/screens/sessionActions";
import { pressButton } from "@test/screens/userActions";
import { launchStores } from "@test/stores/launchStores";

async function renderSummary(seconds) {
  const phone = await renderLiveSession(seconds);
  await stopSession(phone);
  return phone;
}

async function readStoredState(phone) {
  screen.unmount();
  const { history, recording } = await launchStores(phone);
  return {
    savedCount: history.getState().sessions.length,
    sessionState: recording.getState().sessionState,
  };
}

it("lists each split, with the remainder last", async () => {
  await renderSummary(280);

  expect(screen.getByLabelText(/^1,000 m, 2:05\.0, 40 strokes per minute/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^\+1[12]\d m, 0:(29|30)/)).toBeOnTheScreen();
});

it("collapses the splits of a long session", async () => {
  const phone = await renderSummary(1_600);
  expect(screen.queryByText("5,500 m")).toBeNull();

  await pressButton(phone, "Show all 13 splits");

  expect(screen.getByText("5,500 m")).toBeOnTheScreen();
});

it("saves the session and closes", async () => {
  const phone = await renderSummary(70);

  await pressButton(phone, "Save");

  expect(screen.queryByTestId("summary")).toBeNull();
  expect(await readStoredState(phone)).toEqual({ savedCount: 1, sessionState: "idle" });
});

it("offers only Discard for a session under a minute", async () => {
  await renderSummary(50);

  expect(screen.getByText("Too short to save")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

it("saves on a retry after a failed save", async () => {
  const phone = await renderSummary(70);
  phone.storage.setFault("full");
  await pressButton(phone, "Save");

  phone.storage.setFault("none");
  await pressButton(phone, "Try again");

  expect(await readStoredState(phone)).toEqual({ savedCount: 1, sessionState: "idle" });
});

it("discards the session after a confirmation", async () => {
  const phone = await renderSummary(70);

  await pressButton(phone, "Discard");
  await pressButton(phone, "Discard session");

  expect(await readStoredState(phone)).toEqual({ savedCount: 0, sessionState: "idle" });
});

it("keeps the session when the confirmation is declined", async () => {
  const phone = await renderSummary(70);

  await pressButton(phone, "Discard");
  await pressButton(phone, "Keep it");

  expect(await readStoredState(phone)).toEqual({ savedCount: 0, sessionState: "finished" });
});

it("keeps the session for review when it is closed", async () => {
  const phone = await renderSummary(70);

  await pressButton(phone, "Review later");

  expect(await readStoredState(phone)).toEqual({ savedCount: 0, sessionState: "finished" });
});
