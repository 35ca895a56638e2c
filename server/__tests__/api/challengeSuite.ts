import { beforeEach, describe, expect, it } from "vitest";

import { getFailure, NOW, startTestServer } from "./testServer";

const ENDS_AT = "2027-01-21T07:00:00.000Z";

export function describeChallengeApi(getRepository) {
  let server, fox, elk, owl, code;

  beforeEach(async () => {
    server = await startTestServer(getRepository());
    fox = await server.registerClient("Fox");
    elk = await server.registerClient("Elk");
    owl = await server.registerClient("Owl");
    ({ code } = await fox.createChallenge());
  });

  describe("creating", () => {
    it("opens a challenge for 7 days", async () => {
      expect((await fox.agent.get("/challenges")).body.challenges).toEqual([
        {
          code: expect.stringMatching(/^[A-Z2-9]{6}$/),
          distanceM: 2000,
          source: "monitor",
          startsAt: NOW,
          endsAt: ENDS_AT,
          status: "open",
          self: { nickname: "Fox", bestSeconds: null },
          opponent: null,
        },
      ]);
    });

    it("returns the same challenge for a repeated requestId", async () => {
      expect((await fox.createChallenge()).code).toBe(code);
    });

    it("rejects a distance that is not a race distance", async () => {
      const response = await fox.postChallenge({ requestId: "other", distanceM: 750 });

      expect(getFailure(response)).toEqual([400, "invalid_request"]);
    });

    it("refuses a 21st open challenge", async () => {
      for (let index = 2; index <= 20; index++) {
        await fox.createChallenge({ requestId: `${index}` });
      }

      const response = await fox.postChallenge({ requestId: "21" });

      expect(getFailure(response)).toEqual([409, "too_many_challenges"]);
    });
  });

  describe("joining", () => {
    it("shows the terms to the holder of the code", async () => {
      expect((await elk.agent.get(`/challenges/${code}/invitation`)).body).toEqual({
        code,
        distanceM: 2000,
        source: "monitor",
        endsAt: ENDS_AT,
        creatorNickname: "Fox",
      });
    });

    it("accepts a code in lower case with a space", async () => {
      const response = await elk.joinChallenge(
        `${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase(),
      );

      expect(response.body).toMatchObject({
        self: { nickname: "Elk" },
        opponent: { nickname: "Fox" },
      });
    });

    it("succeeds again when it is repeated", async () => {
      await elk.joinChallenge(code);

      expect((await elk.joinChallenge(code)).status).toBe(200);
    });

    it("refuses an unknown code", async () => {
      expect(getFailure(await elk.joinChallenge("222222"))).toEqual([404, "challenge_not_found"]);
    });

    it("refuses the creator", async () => {
      expect(getFailure(await fox.joinChallenge(code))).toEqual([409, "own_challenge"]);
    });

    it("refuses a third device", async () => {
      await elk.joinChallenge(code);

      expect(getFailure(await owl.joinChallenge(code))).toEqual([409, "challenge_taken"]);
    });

    it("refuses a device with 20 open challenges", async () => {
      for (let index = 1; index <= 20; index++) {
        await elk.createChallenge({ requestId: `${index}` });
      }

      expect(getFailure(await elk.joinChallenge(code))).toEqual([409, "too_many_challenges"]);
    });

    it("refuses a challenge that has ended", async () => {
      server.setDate(ENDS_AT);

      expect(getFailure(await elk.joinChallenge(code))).toEqual([410, "challenge_ended"]);
    });
  });

  describe("listing", () => {
    it("hides the challenges of other devices", async () => {
      await elk.joinChallenge(code);

      expect(await owl.getChallenges()).toEqual([]);
    });

    it("puts the newest challenge first", async () => {
      server.setDate("2027-01-15T07:00:00Z");
      await fox.createChallenge({ requestId: "later", distanceM: 500 });

      expect(await fox.getChallenges()).toMatchObject([{ distanceM: 500 }, { distanceM: 2000 }]);
    });

    it("counts only the best time of the challenge's distance, source and period", async () => {
      server.setDate(ENDS_AT);
      await fox.submitScores({ t2000: 480 }, { sessionId: "slow" });
      await fox.submitScores({ t2000: 470, t500: 100 }, { sessionId: "best" });
      await fox.submitScores({ t2000: 400 }, { sessionId: "watch", source: "watch" });
      await fox.submitScores({ t2000: 410 }, { sessionId: "late", achievedAt: ENDS_AT });
      const achievedAt = "2027-01-14T06:59:59Z";
      await fox.submitScores({ t2000: 420 }, { sessionId: "early", achievedAt });

      expect(await fox.getChallenges()).toMatchObject([{ self: { bestSeconds: 470 } }]);
    });

    it.each([
      [460, 470, "won", "lost"],
      [null, 470, "lost", "won"],
      [460, 460, "tied", "tied"],
      [null, null, "expired", "expired"],
    ])("ends %s s against %s s as %s and %s", async (foxSeconds, elkSeconds, ...statuses) => {
      await elk.joinChallenge(code);
      if (foxSeconds) await fox.submitScores({ t2000: foxSeconds });
      if (elkSeconds) await elk.submitScores({ t2000: elkSeconds });

      server.setDate(ENDS_AT);

      const challenges = [...(await fox.getChallenges()), ...(await elk.getChallenges())];
      expect(challenges.map((challenge) => challenge.status)).toEqual(statuses);
    });

    it("ends a challenge that nobody joined as expired", async () => {
      await fox.submitScores({ t2000: 460 });

      server.setDate(ENDS_AT);

      expect(await fox.getChallenges()).toMatchObject([{ status: "expired" }]);
    });
  });

  describe("cancelling", () => {
    it("removes a challenge that nobody joined", async () => {
      await fox.agent.delete(`/challenges/${code}`).expect(204);

      expect(await fox.getChallenges()).toEqual([]);
    });

    it("refuses once a friend has joined", async () => {
      await elk.joinChallenge(code);

      const response = await fox.agent.delete(`/challenges/${code}`);

      expect(getFailure(response)).toEqual([409, "challenge_taken"]);
    });

    it("has no effect from another device", async () => {
      await elk.agent.delete(`/challenges/${code}`).expect(204);

      expect(await fox.getChallenges()).toHaveLength(1);
    });
  });
}
