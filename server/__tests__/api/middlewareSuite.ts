import { beforeEach, describe, expect, it } from "vitest";

import { getFailure, startTestServer } from "./testServer";

export function describeMiddleware(getRepository) {
  let server, fox;

  async function guessCodes(client, attemptCount) {
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      await client.joinChallenge("222222").expect(404);
    }
  }

  beforeEach(async () => {
    server = await startTestServer(getRepository());
    fox = server.createClient("Fox");
  });

  describe("requests", () => {
    it("reports health without a token", async () => {
      expect((await server.anonymousAgent.get("/health")).body).toEqual({ status: "ok" });
    });

    it.each(["", "Bearer short", `Basic ${"x".repeat(43)}`])(
      "rejects the Authorization header %j",
      async (header) => {
        const response = await server.anonymousAgent.get("/device").set("Authorization", header);

        expect(getFailure(response)).toEqual([401, "invalid_token"]);
      },
    );

    it("rejects malformed JSON", async () => {
      const response = await fox.agent.post("/scores").type("json").send("{");

      expect(getFailure(response)).toEqual([400, "invalid_request"]);
    });

    it("rejects a malformed percent-encoding", async () => {
      expect(getFailure(await fox.agent.delete("/scores/%E0"))).toEqual([400, "invalid_request"]);
    });

    it("rejects a body over 2 KB", async () => {
      expect(getFailure(await fox.setNickname("x".repeat(2048)))).toEqual([413, "body_too_large"]);
    });

    it("answers an unknown route in the error format", async () => {
      expect(getFailure(await fox.agent.get("/athletes"))).toEqual([404, "route_not_found"]);
    });

    it("logs the route's pattern and nothing about the caller", async () => {
      await fox.agent.delete("/scores/private-session");

      expect(server.logLines.map((line) => JSON.parse(line))).toEqual([
        {
          level: 30,
          time: expect.any(Number),
          msg: "Request completed",
          method: "DELETE",
          route: "/scores/:sessionId",
          status: 204,
          durationMs: expect.any(Number),
        },
      ]);
    });
  });

  describe("rate limits", () => {
    it("limits a device to 120 requests a minute, but not others at its address", async () => {
      for (let count = 0; count < 120; count++) await fox.agent.get("/device").expect(200);

      expect(getFailure(await fox.agent.get("/device"))).toEqual([429, "rate_limited"]);
      expect((await server.createClient("Elk").agent.get("/device")).status).toBe(200);
    });

    it("limits a device to 30 codes an hour across instances", async () => {
      const otherServer = await startTestServer(getRepository());
      await guessCodes(fox, 30);

      const response = await otherServer.createClient("Fox").joinChallenge("222222");

      expect(getFailure(response)).toEqual([429, "rate_limited"]);
      expect(response.headers["retry-after"]).toBe("3600");
    });

    it("counts invitations toward the limit on codes", async () => {
      await guessCodes(fox, 30);

      expect((await fox.agent.get("/challenges/222222/invitation")).status).toBe(429);
    });

    it("accepts codes again after an hour", async () => {
      await guessCodes(fox, 30);

      server.setDate("2027-01-14T08:00:00Z");

      expect((await fox.joinChallenge("222222")).status).toBe(404);
    });

    it.each([
      [1, 404],
      [0, 429],
    ])(
      "after 300 codes from one address and with %d trusted proxies, answers another forwarded address with %d",
      async (trustedProxyCount, status) => {
        const { createClient } = await startTestServer(getRepository(), { trustedProxyCount });
        const clients = Array.from({ length: 10 }, (_, index) => createClient(`phone-${index}`));
        await Promise.all(clients.map((client) => guessCodes(client, 30)));
        await createClient("new").joinChallenge("222222").expect(429);

        const response = await createClient("new", "192.0.2.2").joinChallenge("222222");

        expect(response.status).toBe(status);
      },
    );
  });
}
