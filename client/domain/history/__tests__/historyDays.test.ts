import { describe, expect, it } from "vitest";

import { buildSessionOn } from "@test/builders/history";

import { listHistoryDays } from "../historyDays";

const SESSIONS = [
  buildSessionOn("2027-01-08", { id: "friday", distanceM: 9000 }),
  buildSessionOn("2027-01-13", { id: "wednesday", distanceM: 5000 }),
  buildSessionOn("2027-01-14", { id: "noon", distanceM: 1000 }),
  buildSessionOn("2027-01-14", {
    id: "evening",
    startedAt: "2027-01-14T18:00:00.000Z",
    distanceM: 2000,
  }),
];

describe("listHistoryDays", () => {
  it("lists days and their sessions newest first", () => {
    const days = listHistoryDays(SESSIONS, 1);

    expect(days.map((day) => day.sessions.map(({ id }) => id))).toEqual([
      ["evening", "noon"],
      ["wednesday"],
      ["friday"],
    ]);
  });

  it("gives each week's total once, on its latest day", () => {
    const days = listHistoryDays(SESSIONS, 1);

    expect(days.map((day) => day.weekTotals?.distanceM)).toEqual([8000, undefined, 9000]);
  });
});
