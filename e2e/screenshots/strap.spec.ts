import { expect, test } from "../support/fixtures";

test("pairing a strap", async ({ app, captureScreen }) => {
  await app.openApp(["paired"], { speed: 0 });
  await app.controlPhone((phone) => phone.strap.setFault("outOfRange"));
  await app.openTab("Settings");
  await app.getButton(/^Pair a heart rate strap/).click();
  await captureScreen("strap-scanning");
  await app.advanceTime(10_000);
  await captureScreen("strap-nothing-found");

  await app.controlPhone((phone) => phone.bluetooth.setState("poweredOff"));
  await captureScreen("strap-bluetooth-off");
  await app.controlPhone((phone) => {
    phone.strap.setFault("silent");
    phone.bluetooth.setState("ready");
  });
  await captureScreen("strap-list");
  await app.getButton(/^HR Strap/).click();
  await captureScreen("strap-connecting");
  await app.advanceTime(10_000);
  await captureScreen("strap-failed");

  await app.controlPhone((phone) => phone.strap.setFault("none"));
  await app.getButton("Try again").click();
  await app.advanceTime(2_000);
  await expect(app.getText("Strap connected")).toBeVisible();
  await captureScreen("strap-connected");
});

test("a paired strap in Settings", async ({ app, captureScreen }) => {
  await app.openApp(["paired", "strapPaired"], { speed: 0 });
  await app.openTab("Settings");
  await app.advanceTime(2_000);
  await captureScreen("settings-strap", { height: 1_300 });

  await app.controlPhone((phone) => phone.strap.setContact(false));
  await app.advanceTime(1_000);
  await captureScreen("settings-strap-no-contact", { height: 1_300 });

  await app.getButton(/^Maximum heart rate/).click();
  await captureScreen("settings-max-heart-rate");
  await app.getButton("Cancel").click();
  await app.getButton(/^Forget HR Strap/).click();
  await captureScreen("strap-forget");
});
