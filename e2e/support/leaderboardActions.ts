import { expect, type Page } from "@playwright/test";

import type { AppDriver } from "./appDriver";
import type { StandInControls } from "../../dev/server/controls";

export function listRequests(app: AppDriver): Promise<string[]> {
  return app.controlPhone((phone) => phone.server.requests);
}

export async function getServerUrl(app: AppDriver): Promise<string> {
  return (await app.controlPhone((phone) => phone.server.getBaseUrl()))!;
}

export async function controlStandIn(app: AppDriver, page: Page, data: Partial<StandInControls>) {
  await expect(await page.request.patch(`${await getServerUrl(app)}/controls`, { data })).toBeOK();
}

export async function openLeaderboards(app: AppDriver): Promise<void> {
  await app.openTab("Records");
  await app.getButton(/^Leaderboards/).click();
}

export async function openChallengeSheet(app: AppDriver): Promise<void> {
  await app.openTab("Records");
  await app.getButton(/^Challenge a friend/).click();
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
