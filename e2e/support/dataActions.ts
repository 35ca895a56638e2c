import type { AppDriver } from "./appDriver";

export async function openYourData(app: AppDriver): Promise<void> {
  await app.openTab("Settings");
  await app.getButton(/^Your data/).click();
}

/** Presses `buttonName`, and answers the picker with `files`. */
export async function pickFiles(
  app: AppDriver,
  buttonName: string | RegExp,
  files: { name: string; content: string; sizeBytes?: number }[],
): Promise<void> {
  await app.controlPhone((phone, pick) => phone.files.setNextPick(pick), files);
  await app.getButton(buttonName).click();
}
