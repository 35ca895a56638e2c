import { expect, test } from "../support/fixtures";
import { openChallengeSheet } from "../support/leaderboardActions";
import { setAirplaneMode } from "../support/phoneActions";

test("challenges in each state", async ({ app, captureScreen }) => {
  await app.openApp(["challenges"]);
  await openChallengeSheet(app);
  await expect(app.getButton(/^Your challenges\s*1 challenge running/)).toBeVisible();
  await captureScreen("challenge-sheet");
  await app.getButton(/^Your challenges/).click();
  await captureScreen("challenges");

  const states = { open: /You lead/, won: /You won/, lost: /You lost/, expired: /Expired/ };
  for (const [name, text] of Object.entries(states)) {
    await app.getButton(text).click();
    await captureScreen(`challenge-${name}`);
    await app.getButton("Back").click();
  }
  await setAirplaneMode(app, true);
  await captureScreen("challenges-offline");
});

test("a first challenge", async ({ app, captureScreen }) => {
  await app.openApp(["empty"], { speed: 0 });
  await openChallengeSheet(app);
  await captureScreen("challenge-sheet-not-joined");
  await app.getButton("Join leaderboards").click();
  await app.getButton("Your challenges").click();
  await expect(app.getText("No challenges yet")).toBeVisible();
  await captureScreen("challenges-empty");

  await app.getButton("Challenge a friend").click();
  await setAirplaneMode(app, true);
  await app.getButton("Create challenge").click();
  await captureScreen("challenge-sheet-offline");
  await setAirplaneMode(app, false);
  await app.getButton("Create challenge").click();
  await expect(app.getButton("Share invitation")).toBeVisible();
  await captureScreen("challenge-invite");
});

test.describe("with an unknown code", () => {
  test.use({ expectedHttpStatuses: [404] });

  test("joining by code", async ({ app, page, captureScreen }) => {
    await app.openApp(["joined"]);
    await openChallengeSheet(app);
    await app.getButton("Enter a code").click();
    await page.getByLabel("Challenge code").fill("SKATE8");
    await captureScreen("join-challenge-code");
    await app.getButton("Find challenge").click();
    await expect(app.getButton("Change code")).toBeVisible();
    await captureScreen("join-challenge-unknown");

    await app.getButton("Change code").click();
    await page.getByLabel("Challenge code").fill("skate7");
    await app.getButton("Find challenge").click();
    await expect(app.getButton("Accept challenge")).toBeVisible();
    await captureScreen("join-challenge-invitation");
  });
});
