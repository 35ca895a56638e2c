import { expect, type Page } from "@playwright/test";

import type { AppDriver } from "./appDriver";
import { skiFor, startSession, stopSession } from "./sessionActions";
import type { StandInControls } from "../../dev/server/controls";

export async function setAirplaneMode(app: AppDriver, isOn: boolean): Promise<void> {
  await app.controlPhone((phone, value) => phone.network.setAirplaneMode(value), isOn);
}

export function listRequests(app: AppDriver): Promise<string[]> {
  return app.controlPhone((phone) => phone.server.requests);
}

export async function getServerUrl(app: AppDriver): Promise<string> {
  return (await app.controlPhone((phone) => phone.server.getBaseUrl()))!;
}

export async function controlStandIn(app: AppDriver, page: Page, data: Partial<StandInControls>) {
  await expect(await page.request.patch(`${await getServerUrl(app)}/controls`, { data })).toBeOK();
}

/** Saves a session whose fastest 500 m is 2:05 after `openPairedApp`. */
export async function saveShortSession(app: AppDriver, page: Page): Promise<void> {
  await startSession(app);
  await skiFor(app, 140);
  await stopSession(app, page);
  await app.getButton("Save").click();
}

export async function openLeaderboards(app: AppDriver): Promise<void> {
  await app.openTab("Records");
  await app.getButton(/^Leaderboards/).click();
}

export async function openChallengeSheet(app: AppDriver): Promise<void> {
  await app.openTab("Records");
  await app.getButton(/^Challenge a friend/).click();
}

export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).last().click();
}

export function readToken(app: AppDriver): Promise<string | null> {
  return app.controlPhone((phone) => phone.tokenStorage.readToken());
}

/** The nickname that the server holds for `token`, or null for an unknown device. */
export async function readStoredNickname(app: AppDriver, page: Page, token: string | null) {
  const headers = { Authorization: `Bearer ${token}` };
  const response = await page.request.get(`${await getServerUrl(app)}/device`, { headers });
  return (await response.json()).nickname;
}
