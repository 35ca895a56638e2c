import { describe, expect, it } from "vitest";

import {
  formatMeters,
  getSpeedQuantity,
  getTotalQuantity,
  getWeightQuantity,
  splitQuantity,
} from "../quantities";

describe("formatMeters", () => {
  it("rounds and groups thousands", () => {
    expect(formatMeters(42_194.6)).toBe("42,195 m");
  });

  it("marks an estimate", () => {
    expect(formatMeters(5000, true)).toBe("≈5,000 m");
  });
});

describe("getTotalQuantity", () => {
  it("gives meters for metric units", () => {
    expect(getTotalQuantity(14_450, false, "metric")).toEqual({ value: "14,450", unit: "m" });
  });

  it("gives miles for imperial units", () => {
    expect(getTotalQuantity(42_195, false, "imperial")).toEqual({ value: "26.2", unit: "mi" });
  });

  it("marks an estimate in miles", () => {
    expect(getTotalQuantity(5000, true, "imperial").value).toBe("≈3.1");
  });
});

describe("getSpeedQuantity", () => {
  it.each([
    [4, "metric", { value: "14.4", unit: "km/h" }],
    [4, "imperial", { value: "8.9", unit: "mph" }],
    [null, "metric", { value: "–", unit: "km/h" }],
  ])("converts %s m/s to %s units", (speedMps, units, expected) => {
    expect(getSpeedQuantity(speedMps, units)).toEqual(expected);
  });
});

describe("getWeightQuantity", () => {
  it.each([
    ["metric", { value: "75", unit: "kg" }],
    ["imperial", { value: "165.3", unit: "lb" }],
  ])("converts 75 kg to %s units", (units, expected) => {
    expect(getWeightQuantity(75, units)).toEqual(expected);
  });
});

describe("splitQuantity", () => {
  it("separates a value from its unit", () => {
    expect(splitQuantity("≈5,000 m")).toEqual({ value: "≈5,000", unit: "m" });
  });

  it.each(["7:52.4", "1 h 5 min"])("returns %s whole", (text) => {
    expect(splitQuantity(text)).toEqual({ value: text });
  });
});
