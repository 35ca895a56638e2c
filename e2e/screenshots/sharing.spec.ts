import { test } from "../support/fixtures";
import { selectOption } from "../support/formActions";

test("share cards", async ({ app, page, captureScreen }) => {
  await app.openApp(["twelveWeeks"]);
  await app.openTab("Records");
  await app.getButton("Share a record").click();
  await captureScreen("share-record");
  await app.getButton("Close").click();

  await app.getButton("Share milestone: A marathon").click();
  await captureScreen("share-milestone");
  await app.controlPhone((phone) => phone.sharing.setFailing(true));
  await app.getButton("Share").click();
  await captureScreen("share-failed");
  await app.getButton("Close").click();

  await selectOption(page, "Watch");
  await app.getButton(/^Fastest 500 m/).click();
  await app.getButton(/^Edit/).first().click();
  await page
    .getByRole("textbox", { name: "Title" })
    .fill("Long Sunday pull before the spring marathon in the mountains");
  await app.getButton("Save").click();
  await app.getButton("Share session").click();
  await captureScreen("share-estimated-session");
});
