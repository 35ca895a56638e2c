import { describe, expect, it } from "vitest";

import { buildSession } from "@test/builders/session";

import { formatSessionTitle } from "../sessions";

describe("formatSessionTitle", () => {
  it("prefers the athlete's title", () => {
    expect(formatSessionTitle(buildSession({ title: "2k test", arcadeTarget: 2000 }))).toBe(
      "2k test",
    );
  });

  it("names a race by its distance", () => {
    expect(formatSessionTitle(buildSession({ title: "", arcadeTarget: 1000 }))).toBe(
      "1,000 m race",
    );
  });

  it("names an interval session by its count", () => {
    expect(formatSessionTitle(buildSession({ title: "", intervalCount: 8 }))).toBe("8 intervals");
  });

  it.each([
    ["03:59", "Night ski"],
    ["04:00", "Morning ski"],
    ["12:00", "Afternoon ski"],
    ["17:00", "Evening ski"],
    ["22:00", "Night ski"],
  ])("names a session at %s local time %s", (time, expected) => {
    const startedAt = new Date(`2027-01-14T${time}+02:00`).toISOString();
    const session = buildSession({ title: "", startedAt, utcOffsetMinutes: 120 });
    expect(formatSessionTitle(session)).toBe(expected);
  });
});
