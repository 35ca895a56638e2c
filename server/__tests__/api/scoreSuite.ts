import { beforeEach, describe, expect, it } from "vitest";

import { getFailure, startTestServer } from "./testServer";

export function describeScoreApi(getRepository) {
  let server, fox, elk;

  async function getRows(kind = "t2000", query = {}) {
    const { entries } = await fox.getBoard(kind, query);
    return entries.map((entry) => [entry.rank, entry.nickname, entry.value]);
  }

  beforeEach(async () => {
    server = await startTestServer(getRepository());
    fox = await server.registerClient("Fox");
    elk = await server.registerClient("Elk");
  });

  describe("GET /leaderboards/{kind}", () => {
    it("returns an empty board before any score", async () => {
      expect(await fox.getBoard()).toEqual({ entries: [], ownEntry: null, entryCount: 0 });
    });

    it("lists the fastest time first, with no field that identifies a device", async () => {
      await fox.submitScores({ t2000: 472.4 }).expect(204);
      await elk.submitScores({ t2000: 455 }).expect(204);

      const response = await fox.agent.get("/leaderboards/t2000?source=monitor");

      expect(response.body).toEqual({
        entries: [
          { rank: 1, nickname: "Elk", value: 455, isOwn: false },
          { rank: 2, nickname: "Fox", value: 472.4, isOwn: true },
        ],
        ownEntry: { rank: 2, nickname: "Fox", value: 472.4, isOwn: true },
        entryCount: 2,
      });
    });

    it("lists the longest 14-day total first", async () => {
      await fox.submitScores({ rolling14d: 47_300.4 });
      await elk.submitScores({ rolling14d: 90_000 });

      expect(await getRows("rolling14d")).toEqual([
        [1, "Elk", 90_000],
        [2, "Fox", 47_300],
      ]);
    });

    it("shows only the best score of each device", async () => {
      await fox.submitScores({ t2000: 460 }, { sessionId: "fast" });
      await fox.submitScores({ t2000: 480 }, { sessionId: "slow" });

      expect(await getRows()).toEqual([[1, "Fox", 460]]);
    });

    it("separates monitor and watch scores", async () => {
      await fox.submitScores({ t2000: 460 });
      await elk.submitScores({ t2000: 400 }, { source: "watch" });

      expect(await getRows("t2000", { source: "watch" })).toEqual([[1, "Elk", 400]]);
    });

    it("gives times that are equal to a tenth one rank, the earlier first", async () => {
      const owl = await server.registerClient("Owl");
      await fox.submitScores({ t2000: 459.96 }, { achievedAt: "2027-01-12T07:00:00Z" });
      await elk.submitScores({ t2000: 460.04 }, { achievedAt: "2027-01-11T07:00:00Z" });
      await owl.submitScores({ t2000: 460.1 });

      expect(await getRows()).toEqual([
        [1, "Elk", 460],
        [1, "Fox", 460],
        [3, "Owl", 460.1],
      ]);
    });

    it("reports the caller's rank and the board's size beyond the limit", async () => {
      await fox.submitScores({ t2000: 900 });
      await elk.submitScores({ t2000: 400 });

      expect(await fox.getBoard("t2000", { limit: 1 })).toMatchObject({
        entries: [{ nickname: "Elk" }],
        ownEntry: { rank: 2 },
        entryCount: 2,
      });
    });

    it.each([
      "t3000?source=monitor",
      "t2000",
      "t2000?source=bike",
      "t2000?source=monitor&limit=0",
      "t2000?source=monitor&limit=101",
      "t2000?source=monitor&limit=ten",
    ])("rejects /leaderboards/%s", async (path) => {
      const response = await fox.agent.get(`/leaderboards/${path}`);

      expect(getFailure(response)).toEqual([400, "invalid_request"]);
    });
  });

  describe("POST /scores", () => {
    it("changes nothing when it is repeated", async () => {
      await fox.submitScores({ t2000: 460 });
      const firstBoard = await fox.getBoard();

      await fox.submitScores({ t2000: 460 }).expect(204);

      expect(await fox.getBoard()).toEqual(firstBoard);
    });

    it("corrects a 14-day total downwards", async () => {
      await fox.submitScores({ rolling14d: 50_000 });
      await fox.submitScores({ rolling14d: 42_000 });

      expect(await getRows("rolling14d")).toEqual([[1, "Fox", 42_000]]);
    });

    it("removes a kind that a correction omits", async () => {
      await fox.submitScores({ t1000: 220, t2000: 460 });
      await fox.submitScores({ t1000: 240 });

      expect(await getRows("t2000")).toEqual([]);
    });

    it("generates a nickname for a device without one", async () => {
      await server.createClient("new").submitScores({ t2000: 460 }).expect(204);

      expect(await getRows()).toEqual([[1, expect.stringMatching(/^\w+ \w+ \d+$/), 460]]);
    });

    it("stores nothing of a session with an implausible score", async () => {
      const response = await fox.submitScores({ t2000: 460, t500: 64.9 });

      expect(getFailure(response)).toEqual([422, "implausible_score"]);
      expect(await getRows()).toEqual([]);
    });

    it.each([
      ["2027-01-15T07:00:00Z", 204, undefined],
      ["2027-01-15T07:00:01Z", 422, "future_score"],
      ["0000-01-01T00:00:00Z", 422, "implausible_score"],
    ])("answers a score dated %s with %d", async (achievedAt, status, code) => {
      const response = await fox.submitScores({ t2000: 460 }, { achievedAt });

      expect(getFailure(response)).toEqual([status, code]);
    });

    it.each([
      { scores: [] },
      { scores: [{ kind: "t2000", value: "460" }] },
      { scores: Array(2).fill({ kind: "t2000", value: 460 }) },
      { sessionId: "null\u0000byte" },
      { achievedAt: "yesterday" },
    ])("rejects the body %j", async (overrides) => {
      const response = await fox.submitScores({ t2000: 460 }, overrides);

      expect(getFailure(response)).toEqual([400, "invalid_request"]);
    });
  });

  describe("DELETE /scores/{sessionId}", () => {
    it("restores the previous best", async () => {
      await fox.submitScores({ t2000: 480 }, { sessionId: "slow" });
      await fox.submitScores({ t2000: 460 }, { sessionId: "fast" });

      await fox.agent.delete("/scores/fast").expect(204);

      expect(await getRows()).toEqual([[1, "Fox", 480]]);
    });

    it("improves the rank of each lower-ranked device by one", async () => {
      await fox.submitScores({ t2000: 480 });
      await elk.submitScores({ t2000: 460 });

      await elk.agent.delete("/scores/session-1");

      expect(await fox.getBoard()).toMatchObject({ ownEntry: { rank: 1 }, entryCount: 1 });
    });

    it("keeps another device's session with the same ID", async () => {
      await fox.submitScores({ t2000: 480 });

      await elk.agent.delete("/scores/session-1").expect(204);

      expect(await getRows()).toEqual([[1, "Fox", 480]]);
    });
  });
}
