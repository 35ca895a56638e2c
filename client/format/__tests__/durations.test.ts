import { describe, expect, it } from "vitest";

import {
  formatDuration,
  formatDurationInWords,
  formatPace,
  formatPreciseDuration,
  formatPrecisePace,
} from "../durations";

describe("formatDuration", () => {
  it.each([
    [0, "0:00"],
    [59.99, "0:59"],
    [746, "12:26"],
    [3600, "1:00:00"],
    [14_399, "3:59:59"],
    [-1, "0:00"],
    [null, "–"],
    [NaN, "–"],
  ])("formats %s s as %s", (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
  });
});

describe("formatPreciseDuration", () => {
  it("rounds to a tenth", () => {
    expect(formatPreciseDuration(472.36)).toBe("7:52.4");
  });

  it("carries a rounded tenth into the minutes", () => {
    expect(formatPreciseDuration(119.96)).toBe("2:00.0");
  });
});

describe("formatDurationInWords", () => {
  it.each([
    [45, "45 s"],
    [472, "8 min"],
    [3590, "1 h"],
    [3900, "1 h 5 min"],
    [4_500_000, "1,250 h"],
  ])("formats %s s as %s", (seconds, expected) => {
    expect(formatDurationInWords(seconds)).toBe(expected);
  });
});

describe("formatPace", () => {
  it("rounds to a second", () => {
    expect(formatPace(126.6)).toBe("2:07");
  });

  it.each([null, 0, 3600, Infinity, NaN])("shows a dash for %s", (paceSeconds) => {
    expect(formatPace(paceSeconds)).toBe("–");
  });
});

describe("formatPrecisePace", () => {
  it("rounds to a tenth", () => {
    expect(formatPrecisePace(118.14)).toBe("1:58.1");
  });
});
