import { describe, expect, it, vi } from "vitest";

import { buildSessionOn, parseDay } from "@test/builders/history";
import { buildSession } from "@test/builders/session";

import {
  getDailySeries,
  getDayTotals,
  getRollingTotals,
  getWeeklySeries,
  getWeekTotals,
} from "../totals";

const MONDAY = 1;
const SUNDAY = 0;

/** `localTime` is ISO 8601 with a whole-hour offset, such as "2027-01-14T23:50+01:00". */
function buildSessionAt(localTime, distanceM) {
  return buildSession({
    id: localTime,
    startedAt: new Date(localTime).toISOString(),
    utcOffsetMinutes: Number(localTime.slice(-6, -3)) * 60,
    movingSeconds: 1800,
    distanceM,
  });
}

describe("getDayTotals", () => {
  it("adds up the sessions of the day", () => {
    const sessions = [
      buildSessionOn("2027-01-14", { distanceM: 2000, movingSeconds: 480, kcal: 130 }),
      buildSessionOn("2027-01-14", { distanceM: 1250, movingSeconds: 360, kcal: 70 }),
      buildSessionOn("2027-01-13", { distanceM: 5000 }),
    ];

    expect(getDayTotals(sessions, parseDay("2027-01-14"))).toMatchObject({
      sessionCount: 2,
      distanceM: 3250,
      movingSeconds: 840,
      kcal: 200,
      distanceEstimated: false,
    });
  });

  it("is marked as estimated when one session is", () => {
    const sessions = [
      buildSessionOn("2027-01-14", { distanceEstimated: true }),
      buildSessionOn("2027-01-14", { distanceEstimated: false }),
    ];

    expect(getDayTotals(sessions, parseDay("2027-01-14")).distanceEstimated).toBe(true);
  });

  it("counts a session that crosses midnight on the day that it started", () => {
    const sessions = [buildSessionAt("2027-01-14T23:50+01:00", 6000)];

    expect(getDayTotals(sessions, parseDay("2027-01-14")).distanceM).toBe(6000);
    expect(getDayTotals(sessions, parseDay("2027-01-15")).distanceM).toBe(0);
  });

  it("covers all 25 hours of the day on which daylight saving ends", () => {
    const sessions = [
      buildSessionAt("2026-10-25T00:10+02:00", 1000),
      buildSessionAt("2026-10-25T23:50+01:00", 2000),
    ];

    expect(getDayTotals(sessions, parseDay("2026-10-25")).distanceM).toBe(3000);
  });

  it("keeps a session on its day after the phone changes time zone", ({ onTestFinished }) => {
    const sessions = [buildSessionAt("2027-01-14T07:00+09:00", 5000)];
    vi.stubEnv("TZ", "America/Los_Angeles");
    onTestFinished(() => void vi.unstubAllEnvs());

    expect(getDayTotals(sessions, parseDay("2027-01-14")).distanceM).toBe(5000);
  });
});

describe("getWeekTotals", () => {
  it.each([
    ["Monday", MONDAY, 2000],
    ["Sunday", SUNDAY, 3000],
  ])("starts the week on %s when the locale does", (_, firstWeekday, expectedM) => {
    const sessions = [
      buildSessionOn("2027-01-10", { distanceM: 1000 }),
      buildSessionOn("2027-01-11", { distanceM: 2000 }),
    ];

    expect(getWeekTotals(sessions, parseDay("2027-01-14"), firstWeekday).distanceM).toBe(expectedM);
  });

  it("spans New Year", () => {
    const sessions = [
      buildSessionAt("2026-12-31T23:30-08:00", 1000),
      buildSessionAt("2027-01-01T00:30-08:00", 2000),
    ];

    expect(getWeekTotals(sessions, parseDay("2027-01-03"), MONDAY).distanceM).toBe(3000);
  });

  it("ends at local midnight in the week in which daylight saving starts", () => {
    const sessions = [
      buildSessionAt("2027-03-22T00:10+01:00", 1000),
      buildSessionAt("2027-03-28T23:50+02:00", 2000),
      buildSessionAt("2027-03-29T00:10+02:00", 4000),
    ];

    expect(getWeekTotals(sessions, parseDay("2027-03-24"), MONDAY).distanceM).toBe(3000);
  });

  it("puts a later session in the earlier week after a flight across the date line", () => {
    const sessions = [
      buildSessionAt("2027-01-11T06:00+13:00", 1000),
      buildSessionAt("2027-01-10T21:00-10:00", 2000),
    ];

    expect(getWeekTotals(sessions, parseDay("2027-01-10"), MONDAY).distanceM).toBe(2000);
  });
});

describe("getRollingTotals", () => {
  it.each([
    ["New Year", "2026-12-24T23:50+01:00", "2026-12-25T00:10+01:00", "2027-01-07T23:50+01:00"],
    [
      "a clock change",
      "2027-03-19T23:50+01:00",
      "2027-03-20T00:10+01:00",
      "2027-04-02T23:50+02:00",
    ],
    ["travel", "2027-01-01T23:50+09:00", "2027-01-02T00:10+09:00", "2027-01-15T23:50-08:00"],
  ])("covers 14 calendar days across %s", (_, beforePeriod, periodStart, periodEnd) => {
    const sessions = [
      buildSessionAt(beforePeriod, 4000),
      buildSessionAt(periodStart, 2000),
      buildSessionAt(periodEnd, 1000),
    ];

    expect(getRollingTotals(sessions, parseDay(periodEnd.slice(0, 10))).distanceM).toBe(3000);
  });
});

describe("series", () => {
  const sessions = [
    buildSessionOn("2027-01-13", { distanceM: 5000 }),
    buildSessionOn("2026-12-29", { distanceM: 2000 }),
  ];

  it("lists all seven days of the week", () => {
    const days = getDailySeries(sessions, parseDay("2027-01-14"), MONDAY);

    expect(days.map((day) => day.distanceM)).toEqual([0, 0, 5000, 0, 0, 0, 0]);
  });

  it("lists weeks oldest first, empty ones included", () => {
    const weeks = getWeeklySeries(sessions, parseDay("2027-01-14"), MONDAY, 4);

    expect(weeks.map((week) => week.distanceM)).toEqual([0, 2000, 0, 5000]);
  });
});
