import fc from "fast-check";
import { beforeEach, describe, expect, it } from "vitest";

import { createInMemoryRepository } from "@test/fakes/inMemoryRepository";

import { createToken, NOW, startTestServer } from "./api/testServer";
import { setUpTestDatabase } from "./testDatabase";
import { applyMigrations } from "../db/applyMigrations";
import { deriveDeviceId } from "../services/deviceService";

const database = setUpTestDatabase();
let servers;

/** Consecutive indexes use different instances. */
function createClient(name, index) {
  return servers[index % 2].createClient(name);
}

function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

beforeEach(async () => {
  servers = await runConcurrently(2, () => startTestServer(database.getRepository()));
});

describe("concurrent requests to two instances", () => {
  it("store a repeated submission once", async () => {
    await runConcurrently(20, (index) =>
      createClient("Fox", index).submitScores({ t2000: 460 }).expect(204),
    );

    expect((await createClient("Fox", 0).getBoard()).entryCount).toBe(1);
  });

  it("keep the best of one device's sessions", async () => {
    await runConcurrently(20, (index) =>
      createClient("Fox", index)
        .submitScores({ t2000: 479 - index }, { sessionId: `session-${index}` })
        .expect(204),
    );

    expect(await createClient("Fox", 0).getBoard()).toMatchObject({
      ownEntry: { rank: 1, value: 460 },
      entryCount: 1,
    });
  });

  it("keep ranks exact while devices cross buckets in opposite directions", async () => {
    const clients = Array.from({ length: 20 }, (_, index) => createClient(`phone-${index}`, index));

    await runConcurrently(20, async (index) => {
      const [first, second] = index % 2 === 0 ? [400, 900] : [900, 400];
      await clients[index].submitScores({ t500: first, t2000: second }).expect(204);
      await clients[index].submitScores({ t2000: first, t500: second }).expect(204);
      await clients[index].submitScores({ t2000: 400 + index }).expect(204);
    });

    const boards = await runConcurrently(20, (index) => clients[index].getBoard());
    expect(boards.map((board) => board.ownEntry.rank)).toEqual(
      clients.map((_, index) => index + 1),
    );
  });

  it("keep the board's size exact when deletions race with submissions", async () => {
    await runConcurrently(20, (index) => {
      const client = createClient(`phone-${index % 5}`, index);
      const request =
        index % 2 === 0 ? client.submitScores({ t2000: 460 }) : client.agent.delete("/device");
      return request.expect(204);
    });

    const board = await createClient("Fox", 0).getBoard();
    expect(board.entryCount).toBe(board.entries.length);
  });

  it("create one challenge for one requestId", async () => {
    await runConcurrently(10, (index) => createClient("Fox", index).createChallenge());

    expect(await createClient("Fox", 0).getChallenges()).toHaveLength(1);
  });

  it("create no more than 20 open challenges for one device", async () => {
    await runConcurrently(30, (index) =>
      createClient("Fox", index).postChallenge({ requestId: `request-${index}` }),
    );

    expect(await createClient("Fox", 0).getChallenges()).toHaveLength(20);
  });

  it("let only one device join a challenge", async () => {
    const { code } = await createClient("Fox", 0).createChallenge();

    const responses = await runConcurrently(5, (index) =>
      createClient(`phone-${index}`, index).joinChallenge(code),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409, 409, 409]);
  });
});

describe("the PostgreSQL repository", () => {
  it("ranks like a full sort after submissions at bucket boundaries", async () => {
    const board = { kind: "rolling14d", source: "monitor" };
    const repositories = [database.getRepository(), createInMemoryRepository()];
    const deviceIds = Array.from({ length: 12 }, (_, index) => deriveDeviceId(`token-${index}`));
    const submission = fc.record({
      deviceId: fc.constantFrom(...deviceIds),
      sessionId: fc.constantFrom("first", "second"),
      base: fc.constantFrom(-8192, -4160, -4096, -64, 4096, 4160, 8192),
      offset: fc.integer({ min: -1, max: 1 }),
    });

    for (const { deviceId, sessionId, base, offset } of fc.sample(submission, 100)) {
      const score = { ...board, sortKey: base + offset, achievedAt: new Date(NOW) };
      const [actual, expected] = await runConcurrently(2, async (index) => {
        await repositories[index].insertDevice(deviceId, deviceId);
        await repositories[index].replaceSessionScores(deviceId, sessionId, [score]);
        return repositories[index].readBoard(board, deviceId);
      });
      expect(actual).toEqual(expected);
    }
  });

  it("stores neither the token nor the address", async () => {
    const fox = createClient("Fox", 0);
    await fox.submitScores({ t2000: 460 });
    await fox.joinChallenge((await fox.createChallenge()).code);

    const [{ dump }] = await database.queryRows(
      "select schema_to_xml('public', true, false, '')::text as dump",
    );

    expect(dump).toContain("session-1");
    expect(dump).not.toContain(createToken("Fox"));
    expect(dump).not.toContain("192.0.2.1");
  });

  it("keeps its data when the migrations run again", async () => {
    await createClient("Fox", 0).submitScores({ t2000: 460 });

    await applyMigrations(database.getUrl());

    expect((await createClient("Fox", 0).getBoard()).entryCount).toBe(1);
  });
});
