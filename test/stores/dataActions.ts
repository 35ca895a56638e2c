import type { FakePhone } from "../fakePhone";
import type { LaunchedPhone } from "./launchStores";

export function readLastSharedText({ files, sharing }: FakePhone): string {
  const item = sharing.sharedItems.at(-1);
  if (item?.kind !== "file") throw new Error("The last shared item is not a file");
  return new TextDecoder().decode(files.getContent(item.uri));
}

/** Makes and shares a backup, and returns its text. */
export async function createBackupText({ phone, data }: LaunchedPhone): Promise<string> {
  await data.getState().createBackup();
  await data.getState().shareBackup();
  await data.getState().closeTransfer();
  return readLastSharedText(phone);
}

export async function pickBackupText(
  { phone, data }: LaunchedPhone,
  content: string,
): Promise<void> {
  phone.files.setNextPick([{ name: "backup.jsonl", content }]);
  await data.getState().pickBackup();
}

export async function restoreBackupText(app: LaunchedPhone, content: string): Promise<void> {
  await pickBackupText(app, content);
  await app.data.getState().confirmRestore({ includesSettings: true });
}

export async function importLogbookText(
  { phone, data }: LaunchedPhone,
  content: string,
): Promise<void> {
  phone.files.setNextPick([{ name: "season.csv", content }]);
  await data.getState().pickLogbook();
  await data.getState().confirmImport();
}
