import { describe, expect, it } from "vitest";

import { buildSessionOn } from "@test/builders/history";

import { listHistoryItems } from "../historyItems";

const SESSIONS = [
  buildSessionOn("2027-01-08", { id: "friday", distanceM: 8000 }),
  buildSessionOn("2027-01-13", { id: "wednesday", distanceM: 5000 }),
  buildSessionOn("2027-01-14", { id: "noon", distanceM: 1000 }),
  buildSessionOn("2027-01-14", {
    id: "evening",
    startedAt: "2027-01-14T18:00:00.000Z",
    distanceM: 2000,
  }),
];

describe("listHistoryItems", () => {
  it("lists sessions newest first under week and day totals", () => {
    const items = listHistoryItems(SESSIONS, 1).map((item) =>
      item.type === "session" ? item.session.id : `${item.type} ${item.totals.distanceM}`,
    );

    expect(items).toEqual([
      ...["week 8000", "day 3000", "evening", "noon", "day 5000", "wednesday"],
      ...["week 8000", "day 8000", "friday"],
    ]);
  });

  it("marks the first and last session of a day", () => {
    expect(listHistoryItems(SESSIONS, 1).slice(2, 4)).toMatchObject([
      { isFirst: true, isLast: false },
      { isFirst: false, isLast: true },
    ]);
  });
});
