import { afterEach, describe, expect, it, vi } from "vitest";

import { parseDay } from "@test/builders/history";

import { formatRelativeDay, formatStartTime } from "../dates";

describe("formatRelativeDay", () => {
  it.each([
    ["2027-01-14", "Today"],
    ["2027-01-13", "Yesterday"],
    ["2027-01-11", "Mon 11 Jan"],
    ["2026-12-19", "19 Dec 2026"],
  ])("formats %s as %s on 14 January 2027", (isoDate, expected) => {
    expect(formatRelativeDay(parseDay(isoDate), parseDay("2027-01-14"))).toBe(expected);
  });
});

describe("formatStartTime", () => {
  afterEach(() => vi.unstubAllEnvs());

  it("uses the UTC offset of the session", () => {
    const session = { startedAt: "2027-01-14T01:42:00Z", utcOffsetMinutes: 330 };
    expect(formatStartTime(session, true)).toBe("07:12");
  });

  it("follows a 12-hour clock", () => {
    const session = { startedAt: "2027-01-14T18:30:00Z", utcOffsetMinutes: 0 };
    expect(formatStartTime(session, false)).toBe("6:30 PM");
  });

  it("keeps a time that daylight saving skips in the phone's time zone", () => {
    vi.stubEnv("TZ", "Europe/Stockholm");
    const session = { startedAt: "2027-03-28T02:30:00Z", utcOffsetMinutes: 0 };
    expect(formatStartTime(session, true)).toBe("02:30");
  });
});
