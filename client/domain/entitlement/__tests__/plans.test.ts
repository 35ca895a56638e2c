import { expect, it } from "vitest";

import { getSavingPercent } from "../plans";

const MONTHLY = { plan: "monthly", price: 3.99 };

it("rounds the yearly plan's saving down", () => {
  expect(getSavingPercent({ plan: "yearly", price: 29.9 }, [MONTHLY])).toBe(37);
});

it("gives no saving for a yearly plan that costs more", () => {
  expect(getSavingPercent({ plan: "yearly", price: 60 }, [MONTHLY])).toBe(0);
});

it("gives no saving without a monthly plan", () => {
  expect(getSavingPercent({ plan: "yearly", price: 29.99 }, [])).toBe(0);
});
