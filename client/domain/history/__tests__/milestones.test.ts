import { describe, expect, it } from "vitest";

import { buildSessionOn } from "@test/builders/history";

import { findNewMilestones, getNextMilestone, getReachedMilestones } from "../milestones";

const FIRST = buildSessionOn("2027-01-01", { distanceM: 4000 });
const SECOND = buildSessionOn("2027-01-02", { distanceM: 6000 });

describe("getReachedMilestones", () => {
  it("is empty without a session", () => {
    expect(getReachedMilestones([])).toEqual([]);
  });

  it("credits each milestone to the session that reached it", () => {
    expect(getReachedMilestones([SECOND, FIRST])).toMatchObject([
      { distanceM: 0, sessionId: "2027-01-01" },
      { distanceM: 10_000, sessionId: "2027-01-02" },
    ]);
  });
});

describe("getNextMilestone", () => {
  it("gives the meters that remain", () => {
    expect(getNextMilestone(4000)).toEqual({
      distanceM: 10_000,
      remainingM: 6000,
      fraction: 0.4,
    });
  });

  it("is null past the last milestone", () => {
    expect(getNextMilestone(50_000_000)).toBeNull();
  });
});

describe("findNewMilestones", () => {
  it("lists every milestone that one session passes", () => {
    const marathon = buildSessionOn("2027-01-02", { distanceM: 42_195 });

    expect(findNewMilestones([FIRST], marathon)).toMatchObject([
      { distanceM: 10_000 },
      { distanceM: 42_195 },
    ]);
  });

  it("does not count the session twice once it is saved", () => {
    expect(findNewMilestones([SECOND], SECOND)).toMatchObject([{ distanceM: 0 }]);
  });
});
