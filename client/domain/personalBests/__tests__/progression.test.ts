import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildSessionOn, buildTimeTrial, parseDay } from "@test/builders/history";

import { getProgression } from "../progression";

const WATCH = { source: "watch", distanceEstimated: true };

function getValues(sessions, kind, source = "monitor") {
  return getProgression(sessions, kind, source).map((best) => best.value);
}

describe("fastest times", () => {
  it("lists each time that was the best when it was set", () => {
    const sessions = [
      buildTimeTrial("2027-01-03", 472.4),
      buildTimeTrial("2027-01-02", 490),
      buildTimeTrial("2027-01-01", 478.9),
    ];

    expect(getValues(sessions, "t2000")).toEqual([478.9, 472.4]);
  });

  it("keeps the earlier of two times that are equal to a tenth of a second", () => {
    const sessions = [buildTimeTrial("2027-01-01", 472.44), buildTimeTrial("2027-01-02", 472.36)];

    expect(getValues(sessions, "t2000")).toEqual([472.44]);
  });

  it("keeps estimated times apart from measured ones", () => {
    const sessions = [buildTimeTrial("2027-01-01", 480), buildTimeTrial("2027-01-02", 450, WATCH)];

    expect(getValues(sessions, "t2000", "monitor")).toEqual([480]);
    expect(getValues(sessions, "t2000", "watch")).toEqual([450]);
  });

  it("ignores an implausible time", () => {
    const sessions = [buildTimeTrial("2027-01-01", 324.9), buildTimeTrial("2027-01-02", 480)];

    expect(getValues(sessions, "t2000")).toEqual([480]);
  });

  it.each([
    [2030, false],
    [5000, true],
  ])("marks 2,000 m out of %i m as from a longer session: %s", (distanceM, expected) => {
    const sessions = [buildTimeTrial("2027-01-01", 480, { distanceM })];

    expect(getProgression(sessions, "t2000", "monitor")[0].isFromLongerSession).toBe(expected);
  });
});

describe("longest session", () => {
  it("counts both sources and marks an estimate", () => {
    const sessions = [
      buildSessionOn("2027-01-01", { distanceM: 5000 }),
      buildSessionOn("2027-01-02", { distanceM: 8000, ...WATCH }),
    ];

    expect(getProgression(sessions, "longestSession", "monitor")).toMatchObject([
      { value: 5000, distanceEstimated: false },
      { value: 8000, distanceEstimated: true },
    ]);
  });
});

describe("longest 14 days", () => {
  it("ends with the last session of the best period", () => {
    const sessions = [
      buildSessionOn("2026-12-25", { distanceM: 5000 }),
      buildSessionOn("2027-01-07", { distanceM: 3000 }),
      buildSessionOn("2027-01-08", { distanceM: 4000 }),
    ];

    expect(getProgression(sessions, "rolling14d", "monitor").at(-1)).toMatchObject({
      value: 8000,
      sessionId: "2027-01-07",
      day: parseDay("2027-01-07"),
    });
  });

  it("ignores an implausible total", () => {
    const sessions = [buildSessionOn("2027-01-01", { distanceM: 4_000_001 })];

    expect(getValues(sessions, "rolling14d")).toEqual([]);
  });

  it("agrees with a brute-force search over every period", () => {
    const entry = fc.record({
      dayOfMonth: fc.integer({ min: 1, max: 31 }),
      distanceM: fc.integer({ min: 50, max: 20_000 }),
    });
    fc.assert(
      fc.property(fc.array(entry, { minLength: 1 }), (entries) => {
        const sessions = entries.map(({ dayOfMonth, distanceM }) =>
          buildSessionOn(`2027-01-${String(dayOfMonth).padStart(2, "0")}`, { distanceM }),
        );
        const periodTotalsM = Array.from({ length: 31 }, (_, offset) =>
          entries
            .filter(({ dayOfMonth }) => dayOfMonth > offset && dayOfMonth <= offset + 14)
            .reduce((sum, { distanceM }) => sum + distanceM, 0),
        );

        expect(getValues(sessions, "rolling14d").at(-1)).toBe(Math.max(...periodTotalsM));
      }),
    );
  });
});
