import { act, fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "@test/screens/renderApp";
import { renderHistory } from "@test/screens/renderHistory";
import { pressButton, pressControl } from "@test/screens/userActions";

async function openPaywall(billingState = {}) {
  const phone = await renderHistory();
  phone.billing.setState(billingState);
  await pressButton(phone, /^New test/);
  await pressButton(phone, "Unlock");
  return phone;
}

async function changePhone(phone, applyChange) {
  act(applyChange);
  await advanceTime(phone, 0);
}

it("check 8: a purchase returns to Session Detail with its charts", async () => {
  const phone = await openPaywall();
  await pressButton(phone, "Subscribe");

  expect(screen.queryByTestId("paywall")).toBeNull();
  expect(
    screen.getAllByRole("img", { name: /^(Split|Stroke rate|Power) over 8 min/ }),
  ).toHaveLength(3);
});

it("buys the plan that is selected", async () => {
  const phone = await openPaywall();
  await pressControl(phone, "radio", /Monthly/);
  await pressButton(phone, "Subscribe");

  expect(phone.billing.getState().activePlan).toBe("monthly");
});

it.each([
  ["cancel", "Subscribe", "Purchase canceled"],
  ["error", "Subscribe", "The purchase didn’t go through"],
  ["pending", "Subscribe", "Waiting for approval"],
  ["expired", "Subscribe", "No active subscription yet"],
  ["success", "Restore purchases", "Nothing to restore"],
  ["error", "Restore purchases", "Couldn’t restore"],
])("stays locked after the outcome %s of %s", async (outcome, buttonName, notice) => {
  const phone = await openPaywall({ outcome });
  await pressButton(phone, buttonName);

  expect(screen.getByText(notice)).toBeOnTheScreen();
});

it("unlocks after a restore", async () => {
  const phone = await openPaywall({ restorablePlan: "monthly" });
  await pressButton(phone, "Restore purchases");

  expect(screen.getByTestId("chart-pace")).toBeOnTheScreen();
});

it("announces a pending purchase that is approved after the paywall closed", async () => {
  const phone = await openPaywall({ outcome: "pending" });
  await pressButton(phone, "Subscribe");
  await pressButton(phone, "Close");
  await changePhone(phone, () => phone.billing.changeSubscription("yearly"));

  expect(screen.getByText("Staka Pro is unlocked.")).toBeOnTheScreen();
});

it("times out a price request after 15 s", async () => {
  const phone = await openPaywall({ fault: "unresponsive" });
  await advanceTime(phone, 15_000);

  expect(screen.getByText("The store isn’t answering")).toBeOnTheScreen();
});

it("loads the prices when the connection returns", async () => {
  const phone = await openPaywall();
  await changePhone(phone, () => phone.network.setAirplaneMode(true));
  expect(screen.getByRole("button", { name: "Subscribe" })).toBeDisabled();
  await changePhone(phone, () => phone.network.setAirplaneMode(false));

  expect(screen.getByText("$29.99")).toBeOnTheScreen();
});

it.each([
  ["History", "Compare", "compare"],
  ["Records", /^Progress/, "progress"],
])("guards the Pro screen of %s until a purchase", async (tabName, buttonName, testId) => {
  const phone = await renderHistory();
  await pressControl(phone, "tab", tabName);
  await pressButton(phone, buttonName);
  expect(screen.queryByTestId(testId, { includeHiddenElements: true })).toBeNull();
  await pressButton(phone, "Subscribe");

  expect(screen.getByTestId(testId)).toBeOnTheScreen();
});

it("replaces an open Pro screen when the subscription expires", async () => {
  const phone = await renderHistory({ hasSubscription: true });
  await pressButton(phone, "Compare");
  await pressButton(phone, "Add a session");
  await changePhone(phone, () => phone.billing.changeSubscription(null));

  expect(
    screen.queryByTestId(/compare|session-picker/, { includeHiddenElements: true }),
  ).toBeNull();
});

it("keeps the splits when the subscription expires", async () => {
  const phone = await renderHistory({ hasSubscription: true });
  await pressButton(phone, /^New test/);
  await changePhone(phone, () => phone.billing.changeSubscription(null));

  expect(screen.getByTestId("locked-charts")).toBeOnTheScreen();
  expect(screen.getAllByRole("group", { name: /1:58\.0/ })).toHaveLength(4);
});

it("shows the plan in Settings", async () => {
  const phone = await renderHistory({ hasSubscription: true });

  await pressControl(phone, "tab", "Settings");

  expect(screen.getByText("Yearly plan · paid until 14 Jan 2028")).toBeOnTheScreen();
});

it("links from Settings to the subscription in the store", async () => {
  const phone = await renderHistory({ hasSubscription: true });
  await pressControl(phone, "tab", "Settings");

  fireEvent.press(screen.getByRole("link", { name: /Manage subscription/ }));

  expect(phone.links.openedPages).toEqual([
    "https://store.example/subscriptions/app.staka.tracker.pro.yearly",
  ]);
});
