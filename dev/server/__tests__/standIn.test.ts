import supertest from "supertest";
import { beforeEach, describe, expect, it } from "vitest";

import { RIVAL_CHALLENGE_CODE, RIVAL_RESPONSE_DELAY_MS, TIME_HEADER } from "../controls";
import { createStandIn } from "../standIn";

const EPOCH_MS = Date.UTC(2040, 0, 1);
const BOARD_PATH = "/leaderboards/t2000?source=monitor";

let agent;

beforeEach(() => {
  agent = supertest.agent(createStandIn()).set("Authorization", `Bearer ${"x".repeat(43)}`);
});

describe("the stand-in server", () => {
  it("has seeded athletes", async () => {
    const response = await agent.get("/leaderboards/rolling14d?source=watch&limit=100");

    expect(response.body.entries).toHaveLength(100);
  });

  it("has empty boards after an unseeded reset", async () => {
    await agent.post("/namespaces/first/reset").send({ isSeeded: false }).expect(204);

    expect((await agent.get(`/namespaces/first${BOARD_PATH}`)).body.entryCount).toBe(0);
  });

  it("applies a failure mode to one namespace only", async () => {
    await agent.patch("/namespaces/first/controls").send({ failureMode: "unavailable" });

    expect((await agent.get(`/namespaces/first${BOARD_PATH}`)).status).toBe(503);
    expect((await agent.get(`/namespaces/second${BOARD_PATH}`)).status).toBe(200);
  });

  it("keeps the rival's challenge open when the time advances", async () => {
    await agent.get("/challenges");

    const response = await agent
      .post(`/challenges/${RIVAL_CHALLENGE_CODE}/join`)
      .set(TIME_HEADER, String(EPOCH_MS));

    expect(response.body).toMatchObject({ status: "open", opponent: { bestSeconds: 485.2 } });
  });

  it("has the rival answer a challenge after the delay", async () => {
    await agent.patch("/controls").send({ epochMs: EPOCH_MS });
    await agent.post("/challenges").send({ requestId: "first", distanceM: 500, source: "watch" });

    await agent.patch("/controls").send({ epochMs: EPOCH_MS + RIVAL_RESPONSE_DELAY_MS });

    expect((await agent.get("/challenges")).body.challenges).toMatchObject([
      { opponent: { nickname: "Polar Fox 7", bestSeconds: 121.3 } },
    ]);
  });
});
