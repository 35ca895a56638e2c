import { screen } from "@testing-library/react-native";

import { buildLogbookCsv } from "@test/builders/logbook";
import { recordSession } from "@test/builders/recordSession";
import { renderAppWithSessions } from "@test/screens/renderApp";
import { pressButton, pressControl } from "@test/screens/userActions";
import { readLastSharedText } from "@test/stores/dataActions";

const RECORD = recordSession({ startedAt: "2027-01-13T07:00:00.000Z", seconds: 90, title: "Easy" });

async function openYourData(records = [RECORD]) {
  const phone = await renderAppWithSessions(records);
  await pressControl(phone, "tab", "Settings");
  await pressButton(phone, /^Your data/);
  return phone;
}

async function openImportReview() {
  const phone = await openYourData([]);
  const content = buildLogbookCsv([{}, { Type: "RowErg" }, { "Work Distance": "far" }]);
  phone.files.setNextPick([{ name: "season.csv", content }]);
  await pressButton(phone, /^Import a Concept2 Logbook/);
  return phone;
}

test.each([
  ["another machine", "RowErg"],
  ["an unreadable row", "Work Distance can’t be “far”."],
])("the review of a logbook names %s", async (_description, expectedText) => {
  await openImportReview();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a confirmed import shows its session in History", async () => {
  const phone = await openImportReview();
  await pressButton(phone, "Import 1 session");
  await pressButton(phone, "See history");
  expect(screen.getByRole("button", { name: /^2000m SkiErg.*imported/ })).toBeOnTheScreen();
});

test("a file with ambiguous dates is refused with its line", async () => {
  const phone = await openYourData();
  phone.files.setNextPick([{ name: "a.csv", content: buildLogbookCsv([{ Date: "03/11/2026" }]) }]);
  await pressButton(phone, /^Import a Concept2 Logbook/);
  expect(screen.getByText(/day from the month in “03\/11\/2026” on line 2/)).toBeOnTheScreen();
});

test("a backup restores deleted data", async () => {
  const phone = await openYourData();
  await pressButton(phone, /^Back up everything/);
  await pressButton(phone, "Save or send");
  phone.files.setNextPick([{ name: "backup.jsonl", content: readLastSharedText(phone) }]);
  await pressButton(phone, "Close");

  await pressButton(phone, /^Delete all data/);
  await pressButton(phone, "Delete everything");
  expect(screen.getByText("0 sessions")).toBeOnTheScreen();

  await pressButton(phone, /^Restore a backup/);
  await pressButton(phone, "Restore");
  await pressButton(phone, "Done");
  expect(screen.getByText("1 session")).toBeOnTheScreen();
});

test.each([
  ["FIT file", "staka-2027-01-13-070000.fit"],
  ["CSV file", "staka-2027-01-13-070000.csv"],
])("Session Detail shares a %s", async (title, name) => {
  const phone = await renderAppWithSessions([RECORD]);
  await pressControl(phone, "tab", "History");
  await pressButton(phone, /^Easy/);
  await pressButton(phone, new RegExp(`^${title}`));
  expect(phone.sharing.sharedItems).toMatchObject([{ name }]);
});
