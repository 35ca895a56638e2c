import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { createTemporaryDatabase, executeStatement } from "@test/server/temporaryDatabase";

import { spawnServer } from "../../bench/server/serverProcess";
import { createProxy } from "../../dev/server/proxy";
import { expect, test as appTest } from "../support/fixtures";
import { selectOption } from "../support/formActions";
import { openLeaderboards } from "../support/leaderboardActions";
import { openPairedApp, saveShortSession } from "../support/sessionActions";

const test = appTest.extend<{ backend: { proxyUrl: string; databaseUrl: string } }>({
  async backend({ browserName: _browserName }, provideFixture) {
    const database = await createTemporaryDatabase();
    const server = await spawnServer(database.url);
    const proxy = createProxy(server.url).listen(0, "127.0.0.1");
    await once(proxy, "listening");
    const { port } = proxy.address() as AddressInfo;
    await provideFixture({ proxyUrl: `http://127.0.0.1:${port}`, databaseUrl: database.url });
    proxy.close().closeAllConnections();
    await server.stop();
    await database.drop();
  },
});

test("a saved session reaches PostgreSQL through the real server, and leaving erases it", async ({
  app,
  page,
  backend,
}) => {
  const selectRows = (statement: string) => executeStatement(backend.databaseUrl, statement);
  await openPairedApp(app);
  await app.controlPhone((phone, proxyUrl) => {
    phone.server.setBaseUrl(`${proxyUrl}/namespaces/default`);
    // The real server refuses a score that is dated more than a day ahead of its own clock.
    phone.clock.setEpochMs(Date.now());
  }, backend.proxyUrl);
  await app.restartApp();

  await openLeaderboards(app);
  await page.getByLabel("Nickname", { exact: true }).fill("Glacier Goat");
  await app.getButton("Join leaderboards").click();
  await expect(app.getText("No scores yet")).toBeVisible();
  await app.getButton("Back").click();
  await app.openTab("Home");
  await app.advanceTime(1_000);
  await saveShortSession(app, page);
  await openLeaderboards(app);
  await selectOption(page, "500 m");

  await expect(page.getByTestId("own-entry")).toContainText(/1 of 1\s*2:0[45]\.\d/);
  expect(await selectRows("select nickname from devices")).toEqual([{ nickname: "Glacier Goat" }]);
  expect(await selectRows("select kind from scores order by kind::text")).toEqual([
    { kind: "rolling14d" },
    { kind: "t500" },
  ]);

  await app.getButton("Back").click();
  await app.openTab("Settings");
  await app.getButton("Leave leaderboards").click();
  await app.getButton("Leave and erase").click();

  await expect.poll(() => selectRows("select nickname from devices")).toEqual([]);
  expect(await selectRows("select kind from scores")).toEqual([]);
});
