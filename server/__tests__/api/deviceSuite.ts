import { beforeEach, describe, expect, it } from "vitest";

import { getFailure, startTestServer } from "./testServer";

export function describeDeviceApi(getRepository) {
  let server, fox, elk;

  beforeEach(async () => {
    server = await startTestServer(getRepository());
    fox = await server.registerClient("Fox");
    elk = await server.registerClient("Elk");
  });

  describe("PUT /device", () => {
    it("renames the device's existing scores", async () => {
      await fox.submitScores({ t2000: 460 });

      await fox.setNickname("  Åsa   O'Brien ").expect(200, { nickname: "Åsa O'Brien" });

      expect((await elk.getBoard()).entries).toMatchObject([{ nickname: "Åsa O'Brien" }]);
    });

    it.each([
      ["A", "nickname_too_short"],
      ["A".repeat(21), "nickname_too_long"],
      ["\u3164\u3164", "nickname_invalid_characters"],
      ["sh1t", "nickname_offensive"],
    ])("refuses %j as %s and keeps the previous nickname", async (nickname, code) => {
      expect(getFailure(await fox.setNickname(nickname))).toEqual([422, code]);
      expect((await fox.agent.get("/device")).body).toEqual({ nickname: "Fox" });
    });
  });

  describe("DELETE /device", () => {
    it("removes the nickname", async () => {
      await fox.agent.delete("/device").expect(204);

      expect((await fox.agent.get("/device")).body).toEqual({ nickname: null });
    });

    it("removes the device from the boards", async () => {
      await fox.submitScores({ t2000: 460 });
      await elk.submitScores({ t2000: 470 });

      await fox.agent.delete("/device");

      expect(await elk.getBoard()).toMatchObject({
        entries: [{ nickname: "Elk" }],
        ownEntry: { rank: 1 },
        entryCount: 1,
      });
    });

    it("removes the challenges that the device created or joined", async () => {
      await elk.joinChallenge((await fox.createChallenge()).code);
      await fox.joinChallenge((await elk.createChallenge()).code);

      await fox.agent.delete("/device");

      expect(await elk.getChallenges()).toEqual([]);
    });

    it("succeeds for a device that the server does not know", async () => {
      expect((await server.createClient("new").agent.delete("/device")).status).toBe(204);
    });
  });
}
