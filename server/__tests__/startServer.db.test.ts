import { Client } from "pg";
import { pino } from "pino";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { createClient, getFailure } from "./api/testServer";
import { startDatabaseProxy } from "./databaseProxy";
import { setUpTestDatabase } from "./testDatabase";
import { parseConfig } from "../config";
import { startServer } from "../startServer";

const BLOCKED_BACKENDS = `pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

const database = setUpTestDatabase();
let proxy, server, fox, logLines;

function submitScore() {
  return fox.submitScores({ t2000: 460 }, { achievedAt: "2025-01-01T00:00:00Z" });
}

/** Starts a submission that waits for a table lock in the middle of its transaction. */
async function startBlockedSubmission() {
  const lockHolder = new Client(database.getUrl());
  await lockHolder.connect();
  await lockHolder.query("begin; lock table best_scores");
  const response = Promise.resolve(submitScore());
  await vi.waitUntil(
    async () => (await database.queryRows(`select from ${BLOCKED_BACKENDS}`)).length > 0,
    { timeout: 10_000 },
  );
  return { response, releaseLock: () => lockHolder.end() };
}

beforeEach(async () => {
  logLines = [];
  proxy = await startDatabaseProxy(database.getUrl());
  // With one connection, a client that is never released blocks every later request.
  const environment = { HOST: "127.0.0.1", PORT: "0", DATABASE_POOL_SIZE: "1" };
  server = await startServer(
    parseConfig({ ...environment, DATABASE_URL: proxy.url }),
    pino({ base: null }, { write: (line) => logLines.push(line) }),
  );
  fox = createClient(`http://127.0.0.1:${server.port}`, "Fox");
  await fox.setNickname("Fox").expect(200);
});

afterEach(() => proxy.stop());

describe("during a database restart", () => {
  afterEach(() => server.stop());

  it.each(["/health", "/challenges"])("%s answers 503", async (path) => {
    proxy.stop();

    expect(getFailure(await fox.agent.get(path))).toEqual([503, "service_unavailable"]);
  });

  it("the server reconnects without a restart", async () => {
    proxy.stop();
    await submitScore().expect(503);

    await proxy.start();

    expect((await submitScore()).status).toBe(204);
  });

  it("the log holds neither an address nor a query parameter", async () => {
    proxy.stop();

    await fox.setNickname("Private Name").expect(503);
    await fox.setNickname("Private Name").expect(503);

    expect(logLines.join()).toContain("ECONNREFUSED");
    expect(logLines.join()).not.toMatch(/127\.0\.0\.1|Private Name/);
  });

  it("an interrupted transaction answers 503, and its retry succeeds", async () => {
    const { response, releaseLock } = await startBlockedSubmission();

    await database.queryRows(`select pg_terminate_backend(pid) from ${BLOCKED_BACKENDS}`);

    expect(getFailure(await response)).toEqual([503, "service_unavailable"]);
    await releaseLock();
    expect((await submitScore()).status).toBe(204);
  });
});

describe("before the migrations have run", () => {
  afterEach(async () => {
    await database.queryRows("alter table hidden_devices rename to devices");
    await server.stop();
  });

  it("/health reports a failure", async () => {
    await database.queryRows("alter table devices rename to hidden_devices");

    expect((await fox.agent.get("/health")).status).toBe(500);
  });
});

describe("stop", () => {
  it("completes a request in progress", async () => {
    const { response, releaseLock } = await startBlockedSubmission();

    const stopped = server.stop();
    await releaseLock();
    await stopped;

    expect((await response).status).toBe(204);
  });
});
