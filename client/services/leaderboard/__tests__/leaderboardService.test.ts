import { expect, it, vi } from "vitest";

import { createFakeClock } from "@test/fakes/fakeClock";
import { createFakeRandomSource } from "@test/fakes/fakeRandomSource";
import { createFakeTokenStorage } from "@test/fakes/fakeTokenStorage";

import { createLeaderboardService } from "../leaderboardService";

function createService(fetch, baseUrl = "https://leaderboard.invalid/") {
  const clock = createFakeClock();
  const dependencies = { random: createFakeRandomSource(), tokenStorage: createFakeTokenStorage() };
  return { clock, service: createLeaderboardService({ baseUrl, fetch, clock, ...dependencies }) };
}

it("does not exist without a base URL", () => {
  expect(createService(vi.fn(), "").service).toBeNull();
});

it("aborts a request after 8 s", async () => {
  const { service, clock } = createService(
    (_url, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)),
  );
  const onError = vi.fn();
  service.listChallenges().catch(onError);

  await clock.advanceTime(7_999);
  expect(onError).not.toHaveBeenCalled();
  await clock.advanceTime(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "unreachable" }));
});

it("rejects a response that violates the contract", async () => {
  const { service } = createService(async () => Response.json({ challenges: [{}] }));

  await expect(service.listChallenges()).rejects.toMatchObject({ code: "invalid_response" });
});

it("does not take a captive portal's page for a confirmation", async () => {
  const { service } = createService(async () => new Response("<html>Sign in</html>"));

  await expect(service.withdrawScores("a")).rejects.toMatchObject({ code: "invalid_response" });
});

it("sends one token with concurrent first requests", async () => {
  const fetch = vi.fn(async () => Response.json({ challenges: [] }));
  const { service } = createService(fetch);

  await Promise.all([service.listChallenges(), service.listChallenges()]);

  expect(new Set(fetch.mock.calls.map(([, init]) => init.headers.Authorization)).size).toBe(1);
});
