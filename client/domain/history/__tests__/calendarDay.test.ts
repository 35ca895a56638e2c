import { describe, expect, it, vi } from "vitest";

import { parseDay } from "@test/builders/history";

import { getSessionDay, getWeekStart, toLocalDate } from "../calendarDay";

describe("getSessionDay", () => {
  it.each([
    ["just before local midnight", "2027-01-14T22:59:59.000Z", 60, "2027-01-14"],
    ["at local midnight", "2027-01-14T23:00:00.000Z", 60, "2027-01-15"],
    ["west of UTC on New Year's Eve", "2027-01-01T03:00:00.000Z", -480, "2026-12-31"],
    ["in a zone with a 45-minute offset", "2027-01-14T18:15:00.000Z", 345, "2027-01-15"],
  ])("is the local date of a start %s", (_, startedAt, utcOffsetMinutes, expectedDate) => {
    expect(getSessionDay({ startedAt, utcOffsetMinutes })).toBe(parseDay(expectedDate));
  });
});

describe("getWeekStart", () => {
  it.each([
    ["Monday", 1, "2026-12-28"],
    ["Sunday", 0, "2026-12-27"],
    ["Saturday", 6, "2026-12-26"],
  ])("goes back across New Year to %s", (_, firstWeekday, expectedDate) => {
    expect(getWeekStart(parseDay("2027-01-01"), firstWeekday)).toBe(parseDay(expectedDate));
  });

  it("returns the first day of a week unchanged", () => {
    expect(getWeekStart(parseDay("2027-01-11"), 1)).toBe(parseDay("2027-01-11"));
  });
});

describe("toLocalDate", () => {
  it.for(["Pacific/Kiritimati", "America/Los_Angeles", "America/Havana"])(
    "keeps the date in %s, also when daylight saving starts",
    (timeZone, { onTestFinished }) => {
      vi.stubEnv("TZ", timeZone);
      onTestFinished(() => void vi.unstubAllEnvs());

      expect(toLocalDate(parseDay("2027-03-14")).toDateString()).toBe("Sun Mar 14 2027");
    },
  );
});
