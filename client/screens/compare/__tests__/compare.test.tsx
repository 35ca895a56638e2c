import { screen, within } from "@testing-library/react-native";

import { buildSessionOn } from "@test/builders/history";
import { renderHistory } from "@test/screens/renderHistory";
import { pressButton, pressControl } from "@test/screens/userActions";

const IMPORTED_RECORDS = [1, 2, 3, 4, 5, 6, 7].map((day) => ({
  session: buildSessionOn(`2027-01-0${day}`, { title: `Day ${day}`, logbookId: String(day) }),
  timeline: null,
}));

async function openCompare(records) {
  const phone = await renderHistory({ hasSubscription: true, records });
  await pressButton(phone, "Compare");
  return phone;
}

it("starts with the newest session against its last similar one", async () => {
  await openCompare();

  expect(screen.getByRole("group", { name: /^A · Split 1:58\.0 \(−2\.0\)/ })).toBeOnTheScreen();
});

it("compares two sessions split by split", async () => {
  await openCompare();

  expect(
    screen.getByRole("group", { name: "2,000 m: A 1:58.0, B 2:00.0, difference −2.0" }),
  ).toBeOnTheScreen();
});

it("asks for a second session after one is removed", async () => {
  const phone = await openCompare();
  await pressButton(phone, /^Remove Old test/);

  expect(screen.getByText(/Add at least two sessions/)).toBeOnTheScreen();
});

it("explains that imported sessions have no lines", async () => {
  await openCompare(IMPORTED_RECORDS);

  expect(screen.getByText(/These sessions have no readings of this/)).toBeOnTheScreen();
});

it("allows no seventh session", async () => {
  const phone = await openCompare(IMPORTED_RECORDS);
  await pressButton(phone, "Add a session");
  for (const day of [5, 4, 3, 2]) await pressControl(phone, "checkbox", new RegExp(`Day ${day}`));

  expect(screen.getByRole("checkbox", { name: /Day 1/ })).toBeDisabled();
});

it("names a custom period, whose ends are picked in either order", async () => {
  const phone = await openCompare();
  await pressControl(phone, "radio", "Date range");
  await pressControl(phone, "radio", "Pick dates");
  await pressControl(phone, "checkbox", "10 Jan 2027");
  await pressButton(phone, "Previous month");
  await pressControl(phone, "checkbox", "28 Dec 2026");
  await pressButton(phone, "Show this period");

  expect(
    within(screen.getByTestId("trend")).getByText("28 Dec 2026 – 10 Jan 2027"),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("img", {
      name: "Distance. Week of 28 Dec: no sessions. Week of 4 Jan: 2,000 m",
    }),
  ).toBeOnTheScreen();
});

it("needs two saved sessions", async () => {
  await openCompare(IMPORTED_RECORDS.slice(0, 1));

  expect(screen.getByText("Nothing to compare yet")).toBeOnTheScreen();
});
