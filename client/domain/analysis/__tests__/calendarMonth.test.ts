import { expect, it } from "vitest";

import { parseDay } from "@test/builders/history";

import { getMonthStart, listGridWeeks } from "../calendarMonth";

it("steps back a month across the new year", () => {
  expect(getMonthStart(parseDay("2027-01-31"), -1)).toBe(parseDay("2026-12-01"));
});

it("starts the grid on the locale's first weekday", () => {
  expect(listGridWeeks(parseDay("2027-01-01"), 0)[0][0]).toBe(parseDay("2026-12-27"));
});
