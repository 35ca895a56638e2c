import { describe, expect, it } from "vitest";

import { buildSessionOn, buildTimeTrial } from "@test/builders/history";

import {
  findNewestRecord,
  findNewRecords,
  getRecordSessionIds,
  listHeldBests,
} from "../currentBests";

const OLD_BEST = buildTimeTrial("2026-12-01", 478.9);
const NEW_BEST = buildTimeTrial("2027-01-14", 472.4);

describe("findNewRecords", () => {
  it("gives an improved time with its previous value", () => {
    expect(findNewRecords([OLD_BEST], NEW_BEST)).toMatchObject([
      { best: { kind: "t2000", value: 472.4 }, previous: { value: 478.9 } },
    ]);
  });

  it("gives no previous value for a first session", () => {
    expect(findNewRecords([], NEW_BEST)).toMatchObject([
      { best: { kind: "t2000" }, previous: undefined },
      { best: { kind: "longestSession" }, previous: undefined },
      { best: { kind: "rolling14d" }, previous: undefined },
    ]);
  });

  it("is empty for a session that improves nothing", () => {
    expect(findNewRecords([OLD_BEST], buildTimeTrial("2027-01-14", 500))).toEqual([]);
  });

  it("does not count the session twice once it is saved", () => {
    expect(findNewRecords([NEW_BEST, OLD_BEST], NEW_BEST)).toMatchObject([
      { best: { kind: "t2000" }, previous: { value: 478.9 } },
    ]);
  });

  it("includes a 14-day total that a late-arriving earlier session improves", () => {
    const lateSession = buildSessionOn("2027-01-10", { distanceM: 1000 });

    expect(findNewRecords([NEW_BEST], lateSession)).toMatchObject([
      { best: { kind: "rolling14d", value: 3000 }, previous: { value: 2000 } },
    ]);
  });
});

describe("findNewestRecord", () => {
  it("is the best from the latest day", () => {
    const longSession = buildSessionOn("2027-01-20", { distanceM: 9000 });

    expect(findNewestRecord([NEW_BEST, longSession], "monitor")).toMatchObject({
      best: { kind: "longestSession", value: 9000 },
      previous: { value: 2000 },
    });
  });

  it("prefers a time to a distance from the same day", () => {
    expect(findNewestRecord([NEW_BEST], "monitor")?.best.kind).toBe("t2000");
  });

  it("is undefined for a source that has set no best", () => {
    expect(findNewestRecord([NEW_BEST], "watch")).toBeUndefined();
  });
});

describe("getRecordSessionIds", () => {
  it("contains the sessions with a current time of either source or the longest distance", () => {
    const sessions = [
      OLD_BEST,
      NEW_BEST,
      buildTimeTrial("2027-01-15", 500, { source: "watch" }),
      buildSessionOn("2027-01-16", { distanceM: 9000 }),
      buildSessionOn("2027-01-17", { distanceM: 1000 }),
    ];

    expect(getRecordSessionIds(sessions)).toEqual(
      new Set(["2027-01-14", "2027-01-15", "2027-01-16"]),
    );
  });

  it("returns the same object for the same array", () => {
    const sessions = [NEW_BEST];

    expect(getRecordSessionIds(sessions)).toBe(getRecordSessionIds(sessions));
  });
});

describe("listHeldBests", () => {
  it("leaves out a best that was beaten since", () => {
    expect(listHeldBests([NEW_BEST, OLD_BEST], OLD_BEST)).toMatchObject([
      { kind: "longestSession" },
    ]);
  });
});
