import { expect, it } from "vitest";

import { buildTimeTrial } from "@test/builders/history";

import { listAttempts, omitLongerSessions } from "../attempts";

it("lists each attempt with the best of its time", () => {
  const sessions = [
    buildTimeTrial("2027-01-03", 472.4),
    buildTimeTrial("2027-01-02", 490),
    buildTimeTrial("2027-01-01", 480),
  ];

  expect(listAttempts(sessions, 2000, "monitor")).toMatchObject([
    { seconds: 480, isBest: true, bestSeconds: 480, differenceSeconds: null },
    { seconds: 490, isBest: false, bestSeconds: 480, differenceSeconds: 10 },
    { seconds: 472.4, isBest: true, bestSeconds: 472.4, differenceSeconds: -7.6 },
  ]);
});

it.each([
  ["another source", buildTimeTrial("2027-01-01", 480, { source: "watch" })],
  ["an implausible time", buildTimeTrial("2027-01-01", 200)],
])("leaves out %s", (_, session) => {
  expect(listAttempts([session], 2000, "monitor")).toEqual([]);
});

it("omits a time from a longer session unless it set a best", () => {
  const sessions = [
    buildTimeTrial("2027-01-02", 520, { distanceM: 5000 }),
    buildTimeTrial("2027-01-01", 500, { distanceM: 5000 }),
  ];

  expect(omitLongerSessions(listAttempts(sessions, 2000, "monitor"))).toMatchObject([
    { seconds: 500, isFromLongerSession: true },
  ]);
});
