import { screen } from "@testing-library/react-native";

import { renderHistory } from "@test/screens/renderHistory";
import { pressButton, pressControl } from "@test/screens/userActions";

async function openProgress() {
  const phone = await renderHistory({ hasSubscription: true });
  await pressControl(phone, "tab", "Records");
  await pressButton(phone, /^Progress/);
  return phone;
}

it("shows the progression of the best", async () => {
  await openProgress();

  expect(
    screen.getByRole("img", {
      name: "2 attempts at 2,000 m. The best went from 8:00.0 to 7:52.0.",
    }),
  ).toBeOnTheScreen();
});

it("separates watch times from monitor times", async () => {
  const phone = await openProgress();
  await pressControl(phone, "radio", "Watch");

  expect(screen.getByText("No attempts yet")).toBeOnTheScreen();
});
