import { fireEvent, screen, within } from "@testing-library/react-native";

import { recordSession } from "@test/builders/recordSession";
import { renderHistory } from "@test/screens/renderHistory";
import { pressButton } from "@test/screens/userActions";

async function openSession(script) {
  const records = script && [recordSession({ title: "New test", ...script })];
  const phone = await renderHistory({ hasSubscription: true, records });
  await pressButton(phone, /^New test/);
}

it("labels both axes of a constant session of 60 s", async () => {
  await openSession({ seconds: 60, paceSeconds: 125 });
  const chart = screen.getByRole("img", { name: /^Split over 1 min/ });
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });

  expect(
    within(chart)
      .getAllByText(/:/)
      .map((label) => label.props.children),
  ).toEqual(["2:03", "2:04", "2:05", "2:06", "2:07", "0:00", "0:15", "0:30", "0:45", "1:00"]);
});

it("says why a watch session has no power", async () => {
  await openSession({ source: "watch" });

  expect(screen.getByText(/A watch can’t measure power/)).toBeOnTheScreen();
});

it("says that no heart rate was recorded", async () => {
  await openSession();

  expect(screen.getByText(/No heart rate was recorded/)).toBeOnTheScreen();
});

it("shows the change from the last similar session", async () => {
  await openSession();

  expect(screen.getByTestId("similar-session")).toHaveTextContent(/2\.0 s faster.*Old test/);
});
