import { describe, expect, it } from "vitest";

import { buildSessionOn, parseDay } from "@test/builders/history";

import { getStreak } from "../streak";

function getStreakOnThursday(isoDates) {
  const sessions = isoDates.map((isoDate) => buildSessionOn(isoDate));
  return getStreak(sessions, parseDay("2027-01-14"), 1);
}

describe("getStreak", () => {
  it("counts consecutive weeks across New Year, each once", () => {
    const streak = getStreakOnThursday(["2026-12-28", "2027-01-04", "2027-01-10", "2027-01-11"]);

    expect(streak).toEqual({ currentWeekCount: 3, longestWeekCount: 3, includesCurrentWeek: true });
  });

  it("continues while the current week has no session yet", () => {
    const streak = getStreakOnThursday(["2026-12-28", "2027-01-04"]);

    expect(streak).toMatchObject({ currentWeekCount: 2, includesCurrentWeek: false });
  });

  it("ends after a whole week without a session", () => {
    expect(getStreakOnThursday(["2026-12-21", "2027-01-03"]).currentWeekCount).toBe(0);
  });

  it("keeps the longest streak after a new one starts", () => {
    const streak = getStreakOnThursday(["2026-12-14", "2026-12-21", "2027-01-12"]);

    expect(streak).toMatchObject({ currentWeekCount: 1, longestWeekCount: 2 });
  });
});
