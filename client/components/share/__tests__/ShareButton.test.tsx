import { screen } from "@testing-library/react-native";

import { buildSession } from "@test/builders/session";
import { renderAppWithSessions } from "@test/screens/renderApp";
import { renderLiveSession, stopSession } from "@test/screens/sessionActions";
import { pressButton, pressControl } from "@test/screens/userActions";

async function renderPreview(buttonName) {
  const fastestWindows = { 500: { startSeconds: 0, seconds: 110 } };
  const phone = await renderAppWithSessions([buildSession({ fastestWindows })]);
  await pressControl(phone, "tab", /Records/);
  await pressButton(phone, buttonName);
  return phone;
}

it("shares a session from Summary", async () => {
  const phone = await renderLiveSession(70);
  await stopSession(phone);

  await pressButton(phone, "Share session");
  await pressButton(phone, "Share");

  expect(phone.sharing.sharedItems).toEqual([{ kind: "image", title: "Morning ski" }]);
});

it("shares the record that the preview was paged to", async () => {
  const phone = await renderPreview("Share a record");

  await pressButton(phone, "Previous card");
  await pressButton(phone, "Share");

  expect(phone.sharing.sharedItems).toEqual([{ kind: "image", title: "Longest 14 days" }]);
});

it("offers a retry when sharing fails", async () => {
  const phone = await renderPreview("Share milestone: First session");
  phone.sharing.setFailing(true);

  await pressButton(phone, "Share");

  expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t share the image/);
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
