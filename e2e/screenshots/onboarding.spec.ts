import { test } from "../support/fixtures";
import { selectOption } from "../support/formActions";

test("onboarding", async ({ app, page, captureScreen }) => {
  await app.openApp(["firstLaunch"]);
  await captureScreen("onboarding-welcome");
  await app.getButton("Get started").click();
  await captureScreen("onboarding-health");
  await app.controlPhone((phone) => phone.health.setState({ requestResult: "denied" }));
  await app.getButton("Connect Apple Health").click();
  await captureScreen("onboarding-health-denied");
  await app.getButton("Continue").click();
  await captureScreen("onboarding-leaderboards");
  await app.getButton("Skip").click();
  await captureScreen("onboarding-wrist");
  await selectOption(page, "Right");
  await captureScreen("onboarding-wrist-right");
});
