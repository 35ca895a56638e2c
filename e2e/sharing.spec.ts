import { expect, test } from "./support/fixtures";

test("a saved session is shared as a 4:5 image", async ({ app, page }) => {
  await app.openApp(["twelveWeeks"]);
  await app.openTab("Records");
  await app.getButton(/^Fastest 2,000 m/).click();

  await app.getButton("Share session").click();
  await app.getButton("Share").click();

  const box = await page.getByTestId("share-card").boundingBox();
  expect(box && box.width / box.height).toBeCloseTo(0.8);
  expect(await app.controlPhone((phone) => phone.sharing.sharedItems)).toMatchObject([
    { kind: "image" },
  ]);
});
