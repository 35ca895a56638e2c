import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import type { RaceDistanceM } from "@/domain/session/session";
import type { FakePhone } from "@test/fakePhone";
import { launchStores } from "@test/stores/launchStores";

import type { ScenarioMap } from "./scenario";

/** Oldest first. The stand-in's rival skis 2:01.3 per 500 m. */
const CHALLENGES: { daysAgo: number; distanceM: RaceDistanceM; seconds: number | null }[] = [
  { daysAgo: 44, distanceM: 500, seconds: null },
  { daysAgo: 35, distanceM: 500, seconds: 121.3 },
  { daysAgo: 26, distanceM: 1000, seconds: 245.1 },
  { daysAgo: 17, distanceM: 500, seconds: 106.3 },
  { daysAgo: 3, distanceM: 2000, seconds: 472.4 },
];

async function joinLeaderboards(phone: FakePhone): Promise<void> {
  const { leaderboard } = await launchStores(phone);
  await leaderboard.getState().saveNickname("Nordic Otter 12");
}

async function addChallenges(phone: FakePhone): Promise<void> {
  await joinLeaderboards(phone);
  const { leaderboard, random } = phone.startProcess();
  const nowMs = phone.clock.getEpochMs();
  for (const { daysAgo, distanceM, seconds } of CHALLENGES) {
    const startMs = nowMs - daysAgo * millisecondsInDay;
    phone.clock.setEpochMs(startMs);
    const requestId = random.createUuid();
    await leaderboard?.createChallenge({ requestId, distanceM, source: "monitor" });
    // The rival acts only during a request, so a challenge without a score expires.
    if (seconds === null) continue;
    phone.clock.setEpochMs(startMs + millisecondsInHour);
    await leaderboard?.submitScores({
      sessionId: random.createUuid(),
      source: "monitor",
      achievedAt: new Date(phone.clock.getEpochMs()).toISOString(),
      scores: [
        { kind: `t${distanceM}`, value: seconds },
        { kind: "rolling14d", value: 47_300 },
      ],
    });
  }
  phone.clock.setEpochMs(nowMs);
}

export const leaderboardScenarios: ScenarioMap = {
  joined: {
    description: "Has joined the leaderboards, with no score yet",
    setUpPhone: joinLeaderboards,
  },
  challenges: {
    description: "On the leaderboards, with a challenge in each state",
    setUpPhone: addChallenges,
  },
};
