import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressControl } from "@test/historyActions";
import { renderHistory } from "@test/proActions";
import { advanceTime } from "@test/renderApp";

async function openPaywall(billingState = {}) {
  const phone = await renderHistory();
  phone.billing.setState(billingState);
  await pressControl(phone, "button", /^New test/);
  await pressControl(phone, "button", "Unlock");
  return phone;
}

async function changePhone(phone, applyChange) {
  act(applyChange);
  await advanceTime(phone, 0);
}

it("check 8: a purchase returns to Session Detail with its charts", async () => {
  const phone = await openPaywall();
  await pressControl(phone, "button", "Subscribe");

  expect(screen.queryByTestId("paywall")).toBeNull();
  expect(
    screen.getAllByRole("img", { name: /^(Split|Stroke rate|Power) over 8 min/ }),
  ).toHaveLength(3);
});

it("buys the plan that is selected", async () => {
  const phone = await openPaywall();
  await pressControl(phone, "radio", /Monthly/);
  await pressControl(phone, "button", "Subscribe");

  expect(phone.billing.getState().activePlan).toBe("monthly");
});

it.each([
  ["cancel", "Subscribe", "Purchase cancelled"],
  ["error", "Subscribe", "The purchase didn’t go through"],
  ["pending", "Subscribe", "Waiting for approval"],
  ["expired", "Subscribe", "No active subscription yet"],
  ["success", "Restore purchases", "Nothing to restore"],
  ["error", "Restore purchases", "Couldn’t restore"],
])("stays locked after the outcome %s of %s", async (outcome, buttonName, notice) => {
  const phone = await openPaywall({ outcome });
  await pressControl(phone, "button", buttonName);

  expect(screen.getByText(notice)).toBeOnTheScreen();
});

it("unlocks after a restore", async () => {
  const phone = await openPaywall({ restorablePlan: "monthly" });
  await pressControl(phone, "button", "Restore purchases");

  expect(screen.getByTestId("chart-pace")).toBeOnTheScreen();
});

it("announces a pending purchase that is approved after the paywall closed", async () => {
  const phone = await openPaywall({ outcome: "pending" });
  await pressControl(phone, "button", "Subscribe");
  await pressControl(phone, "button", "Close");
  await changePhone(phone, () => phone.billing.changeSubscription("yearly"));

  expect(screen.getByText("Staka Pro is unlocked.")).toBeOnTheScreen();
});

it("gives up on prices after 15 s", async () => {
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
  await pressControl(phone, "button", buttonName);
  expect(screen.queryByTestId(testId, { includeHiddenElements: true })).toBeNull();
  await pressControl(phone, "button", "Subscribe");

  expect(screen.getByTestId(testId)).toBeOnTheScreen();
});

it("replaces an open Pro screen when the subscription expires", async () => {
  const phone = await renderHistory({ hasSubscription: true });
  await pressControl(phone, "button", "Compare");
  await pressControl(phone, "button", "Add a session");
  await changePhone(phone, () => phone.billing.changeSubscription(null));

  expect(
    screen.queryByTestId(/compare|session-picker/, { includeHiddenElements: true }),
  ).toBeNull();
});

it("keeps the splits when the subscription expires", async () => {
  const phone = await renderHistory({ hasSubscription: true });
  await pressControl(phone, "button", /^New test/);
  await changePhone(phone, () => phone.billing.changeSubscription(null));

  expect(screen.getByTestId("locked-charts")).toBeOnTheScreen();
  expect(screen.getAllByRole("group", { name: /1:58\.0/ })).toHaveLength(4);
});

it("shows the plan in Settings, with a link to the store", async () => {
  const phone = await renderHistory({ hasSubscription: true });
  await pressControl(phone, "tab", "Settings");
  fireEvent.press(screen.getByRole("link", { name: /Manage subscription/ }));

  expect(screen.getByText("Yearly plan · paid until 14 Jan 2028")).toBeOnTheScreen();
  expect(phone.links.openedPages).toEqual([
    "https://store.example/subscriptions/app.staka.tracker.pro.yearly",
  ]);
});
