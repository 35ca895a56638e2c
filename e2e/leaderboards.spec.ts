import { expect, test } from "./support/fixtures";
import { selectOption } from "./support/formActions";
import {
  controlStandIn,
  listRequests,
  openChallengeSheet,
  openLeaderboards,
  readStoredNickname,
  readToken,
} from "./support/leaderboardActions";
import { setAirplaneMode } from "./support/phoneActions";
import { openPairedApp, saveShortSession, setEffort, skiFor } from "./support/sessionActions";

test("check 9: a session saved in airplane mode is submitted after a relaunch online", async ({
  app,
  page,
}) => {
  await openPairedApp(app, ["joined"]);
  await setAirplaneMode(app, true);
  await saveShortSession(app, page);

  await app.openTab("History");
  await expect(page.getByTestId("session-list")).toContainText("Morning ski");
  await app.openTab("Records");
  await expect(app.getText("Scores waiting to be sent")).toBeVisible();
  expect(await listRequests(app)).not.toContain("POST /scores");

  await app.terminateApp();
  await setAirplaneMode(app, false);
  await app.restartApp();

  await expect.poll(() => listRequests(app)).toContain("POST /scores");
  await openLeaderboards(app);
  await selectOption(page, "500 m");
  await expect(page.getByTestId("own-entry")).toContainText(/You.*2:0[45]\.\d/);
});

test("the app makes no request before the athlete opts in", async ({ app, page, baseURL }) => {
  const externalUrls: string[] = [];
  page.on("request", (request) => {
    const url = request.url();
    if (url.startsWith("http") && !url.startsWith(baseURL!)) externalUrls.push(url);
  });
  await openPairedApp(app);
  await saveShortSession(app, page);
  await app.restartApp();
  await openLeaderboards(app);
  await expect(app.getButton("Join leaderboards")).toBeVisible();

  expect(externalUrls).toEqual([]);

  await app.getButton("Join leaderboards").click();
  await expect(page.getByTestId("podium")).toBeVisible();
  expect(externalUrls[0]).toMatch(/\/device$/);
});

test("leaving while offline deletes the device's data once it is online", async ({ app, page }) => {
  await app.openApp(["challenges"]);
  const token = await readToken(app);

  await setAirplaneMode(app, true);
  await app.openTab("Settings");
  await app.getButton("Leave leaderboards").click();
  await app.getButton("Leave and erase").click();
  await expect(app.getText(/will be erased as soon as/)).toBeVisible();
  await app.restartApp();
  expect(await readStoredNickname(app, page, token)).toBe("Nordic Otter 12");

  await setAirplaneMode(app, false);

  await expect.poll(() => readStoredNickname(app, page, token)).toBeNull();
  await expect.poll(() => readToken(app)).toBeNull();
});

test("a shared challenge gets an opponent, whose time can be raced and beaten", async ({
  app,
  page,
}) => {
  await openPairedApp(app, ["joined"]);
  await openChallengeSheet(app);
  await selectOption(page, "500 m");
  await app.getButton("Create challenge").click();
  await app.getButton("Share invitation").click();
  const code = await page.getByTestId("challenge-code").textContent();
  expect(await app.controlPhone((phone) => phone.sharing.sharedItems)).toEqual([
    { kind: "text", text: expect.stringContaining(`staka://challenge/${code}`) },
  ]);

  await app.advanceTime(31_000);
  await app.getButton("Race Polar Fox 7").click();
  await setEffort(app, { paceSeconds: 110 });
  await app.getButton("Race").click();
  await expect(app.getText("On your marks")).toBeVisible();
  await skiFor(app, 120);
  await app.getButton("Save").click();

  await openChallengeSheet(app);
  await app.getButton(/^Your challenges/).click();
  await expect(app.getButton(/500 m vs Polar Fox 7\s*You lead by/)).toBeVisible();
});

test("a link opens the invitation after the athlete has opted in", async ({ app, page }) => {
  await app.openApp();
  await expect(app.getButton("Start")).toBeVisible();

  await app.controlPhone((phone) => phone.links.receiveUrl("staka://challenge/SKATE7"));
  await app.getButton("Join leaderboards").click();
  await expect(app.getText("Polar Fox 7 challenges you")).toBeVisible();
  await app.getButton("Accept challenge").click();

  await expect(page.getByTestId("challenge-scores")).toContainText(/Polar Fox 7\s*8:05\.2/);
});

test("a score that times out is sent again", async ({ app, page }) => {
  await openPairedApp(app, ["joined"]);
  await controlStandIn(app, page, { latencyMs: 60_000 });
  await saveShortSession(app, page);
  await expect.poll(() => listRequests(app)).toContain("POST /scores");
  await app.advanceTime(8_000);

  await controlStandIn(app, page, { latencyMs: 0 });
  await app.advanceTime(30_000);

  await openLeaderboards(app);
  await selectOption(page, "500 m");
  await expect(page.getByTestId("own-entry")).toBeVisible();
});

test("a cancelled challenge leaves the list", async ({ app }) => {
  await app.openApp(["joined"], { speed: 0 });
  await openChallengeSheet(app);
  await app.getButton("Your challenges").click();
  // The first sheet stays in the page while it fades out.
  await expect(app.getButton("Create challenge")).toBeHidden();
  await app.getButton("Challenge a friend").click();
  await app.getButton("Create challenge").click();

  await app.getButton("Cancel challenge").click();
  await app.getButton("Yes, cancel it").click();

  await expect(app.getText("No challenges yet")).toBeVisible();
});

test("a changed nickname reaches the server", async ({ app, page }) => {
  await app.openApp(["joined"]);
  await app.openTab("Settings");
  await app.getButton(/^Nickname/).click();
  await page.getByLabel("Nickname", { exact: true }).fill("Glacier  Goat ");

  await app.getButton("Save").click();

  await expect(app.getButton(/^Nickname\s*Glacier Goat$/)).toBeVisible();
  expect(await readStoredNickname(app, page, await readToken(app))).toBe("Glacier Goat");
});
