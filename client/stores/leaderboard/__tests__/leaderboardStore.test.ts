import { QueryObserver } from "@tanstack/react-query";
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";

import { buildTimeTrial } from "@test/builders/history";
import { recordSession } from "@test/builders/recordSession";
import { createLeaderboardServer, createMemberPhone } from "@test/server/leaderboardServer";
import { launchStores } from "@test/stores/launchStores";

const { timeline: TIMELINE } = recordSession();
const MONDAY = buildTimeTrial("2027-01-11", 470);
const TUESDAY = buildTimeTrial("2027-01-12", 480);

let server;
let phone;
let stores;

beforeEach(async () => {
  server = createLeaderboardServer();
  phone = server.createPhone();
  stores = await launchStores(phone);
});

const getState = () => stores.leaderboard.getState();

async function flushQueue() {
  await phone.clock.advanceTime(0);
  await getState().synchronize();
}

async function joinAs(nickname) {
  const result = await getState().saveNickname(nickname);
  await flushQueue();
  return result;
}

async function saveSession(session) {
  await stores.history.getState().saveSession(session, TIMELINE);
  await flushQueue();
}

async function deleteSession(session) {
  await stores.history.getState().deleteSession(session);
  await flushQueue();
}

/** The board as another phone sees it. */
async function readBoard(kind = "t2000") {
  const { leaderboard } = server.createPhone().startProcess();
  const { entries } = await leaderboard.getLeaderboard(kind, "monitor");
  return entries.map(({ nickname, value }) => [nickname, value]);
}

describe("before joining", () => {
  it("makes no request for a save, a delete, leaving, a reconnection or a launch", async () => {
    await saveSession(MONDAY);
    await deleteSession(MONDAY);
    await getState().leave();
    phone.network.setAirplaneMode(true);
    phone.network.setAirplaneMode(false);
    stores = await launchStores(phone);
    await flushQueue();

    expect(phone.server.requests).toEqual([]);
  });

  it("does not join with an offensive nickname", async () => {
    expect(await joinAs("Fuck you")).toBe("nickname_offensive");
    expect(getState().nickname).toBeNull();
  });

  it("joins offline, and sends the nickname before the first score", async () => {
    phone.network.setAirplaneMode(true);
    await joinAs("Otter");
    await saveSession(MONDAY);

    phone.network.setAirplaneMode(false);
    await flushQueue();

    expect(phone.server.requests).toEqual(["PUT /device", "POST /scores"]);
  });

  it("never publishes an earlier session, also when its total changes", async () => {
    await saveSession(MONDAY);
    await saveSession(TUESDAY);
    await joinAs("Otter");

    await deleteSession(MONDAY);

    expect(await readBoard()).toEqual([]);
  });
});

describe("after joining", () => {
  beforeEach(() => joinAs("Otter"));

  it("submits a saved session at once", async () => {
    await stores.history.getState().saveSession(MONDAY, TIMELINE);

    await vi.waitFor(async () => expect(await readBoard()).toEqual([["Otter", 470]]), 20_000);
  });

  it("submits a queued score on reconnection", async () => {
    phone.network.setAirplaneMode(true);
    await saveSession(MONDAY);

    phone.network.setAirplaneMode(false);

    await vi.waitFor(async () => expect(await readBoard()).toEqual([["Otter", 470]]), 20_000);
  });

  it("keeps the queue across a restart", async () => {
    phone.network.setAirplaneMode(true);
    await saveSession(MONDAY);

    stores = await launchStores(phone);

    expect(getState().pendingSubmissionCount).toBe(1);
  });

  it.each([408, 429, 500, 503])("keeps a score after status %i", async (status) => {
    server.setFailureStatus(status);
    await saveSession(MONDAY);

    expect(getState()).toMatchObject({ pendingSubmissionCount: 1, refusal: null });
  });

  it("retries a score by itself after a server error", async () => {
    server.setFailureStatus(503);
    await saveSession(MONDAY);
    server.setFailureStatus(null);

    await phone.clock.advanceTime(60_000);

    await vi.waitFor(async () => expect(await readBoard()).toEqual([["Otter", 470]]), 20_000);
  });

  it("reports a refused score", async () => {
    phone.network.setAirplaneMode(true);
    await saveSession(buildTimeTrial("2027-06-01", 400));
    await saveSession(MONDAY);

    phone.network.setAirplaneMode(false);
    await flushQueue();

    expect(getState().refusal).toBe("futureScore");
  });

  it("sends the score after a refused one", async () => {
    phone.network.setAirplaneMode(true);
    await saveSession(buildTimeTrial("2027-06-01", 400));
    await saveSession(MONDAY);

    phone.network.setAirplaneMode(false);
    await flushQueue();

    expect(await readBoard()).toEqual([["Otter", 470]]);
  });

  it("withdraws the time of a deleted session", async () => {
    await saveSession(MONDAY);
    await saveSession(TUESDAY);

    await deleteSession(MONDAY);

    expect(await readBoard("t2000")).toEqual([["Otter", 480]]);
  });

  it("corrects the total that included a deleted session", async () => {
    await saveSession(MONDAY);
    await saveSession(TUESDAY);
    expect(await readBoard("rolling14d")).toEqual([["Otter", 4000]]);

    await deleteSession(MONDAY);

    expect(await readBoard("rolling14d")).toEqual([["Otter", 2000]]);
  });

  it("replaces a corrected session's scores and the later totals", async () => {
    await saveSession(MONDAY);
    await saveSession(TUESDAY);

    const correction = { ...MONDAY, distanceM: 1500, fastestWindows: {} };
    await stores.history.getState().replaceSession(correction, TIMELINE);
    await flushQueue();

    expect(await readBoard("t2000")).toEqual([["Otter", 480]]);
    expect(await readBoard("rolling14d")).toEqual([["Otter", 3500]]);
  });

  it("never sends the scores of a session that was deleted while queued", async () => {
    phone.network.setAirplaneMode(true);
    await saveSession(MONDAY);
    await deleteSession(MONDAY);

    phone.network.setAirplaneMode(false);
    await flushQueue();

    expect(phone.server.requests).not.toContain("POST /scores");
  });

  it("keeps the nickname on a new phone, whose system backup holds no token", async () => {
    await phone.tokenStorage.deleteToken();
    stores = await launchStores(phone);

    await saveSession(MONDAY);

    expect(await readBoard()).toEqual([["Otter", 470]]);
  });

  it("shows the friend whose joining made a cancellation fail", async () => {
    const { queryClient, challengesQuery, createChallenge, cancelChallenge } = getState().queries;
    const { code } = await createChallenge({ requestId: "a", distanceM: 500, source: "monitor" });
    const observer = new QueryObserver(queryClient, challengesQuery);
    onTestFinished(observer.subscribe(() => undefined));
    await observer.refetch();
    const friendPhone = await createMemberPhone(server, "Lynx", 400);
    await friendPhone.startProcess().leaderboard.joinChallenge(code);

    await expect(cancelChallenge(code)).rejects.toThrow("challenge_taken");

    await vi.waitFor(() => {
      const [challenge] = observer.getCurrentResult().data.body.challenges;
      expect(challenge.opponent?.nickname).toBe("Lynx");
    }, 5000);
  });

  it("restores the accepted nickname when one that was chosen offline is refused", async () => {
    phone.network.setAirplaneMode(true);
    await joinAs("Fuck you");

    phone.network.setAirplaneMode(false);
    await flushQueue();

    expect(getState()).toMatchObject({ nickname: "Otter", refusal: "nickname" });
  });
});

describe("leaving", () => {
  beforeEach(async () => {
    await joinAs("Otter");
    await saveSession(MONDAY);
  });

  it("keeps the token until the server confirms the deletion", async () => {
    server.setFailureStatus(403);
    await getState().leave();
    await flushQueue();
    expect(await phone.tokenStorage.readToken()).not.toBeNull();

    server.setFailureStatus(null);
    stores = await launchStores(phone);
    await flushQueue();

    expect(await phone.tokenStorage.readToken()).toBeNull();
    expect(await readBoard()).toEqual([]);
  });

  it("erases the scores when only the token is left, as after a reinstall", async () => {
    phone.storage.entries.clear();
    stores = await launchStores(phone);

    await getState().leave();
    await flushQueue();

    expect(await readBoard()).toEqual([]);
  });

  it("discards queued scores", async () => {
    phone.network.setAirplaneMode(true);
    await saveSession(TUESDAY);
    await getState().leave();
    phone.server.requests.length = 0;

    phone.network.setAirplaneMode(false);
    await flushQueue();

    expect(phone.server.requests).toEqual(["DELETE /device"]);
  });

  it("removes the stored results", async () => {
    const { queryClient, getBoardQuery } = getState().queries;
    await queryClient.fetchQuery(getBoardQuery("t2000", "monitor"));

    await getState().leave();

    expect([...phone.storage.entries.values()].join()).not.toContain("Otter");
  });

  it("erases only the old scores when the athlete rejoins before the deletion", async () => {
    phone.network.setAirplaneMode(true);
    await getState().leave();
    await joinAs("Marten");
    await saveSession(TUESDAY);

    phone.network.setAirplaneMode(false);
    await flushQueue();

    expect(await readBoard()).toEqual([["Marten", 480]]);
  });
});
