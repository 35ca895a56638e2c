import { describe, expect, it } from "vitest";

import { recordSession } from "@test/builders/recordSession";

import { encodedTimelineSchema, encodeTimeline } from "../timelineEncoding";

const ENCODED = encodeTimeline(recordSession({ seconds: 2 }).timeline);

describe("encodedTimelineSchema", () => {
  it.each([
    ["distanceDeltaCm", [0, 416.5, 417]],
    ["spmTenths", [0, null, 380]],
    ["speedCmps", [0, -1, 417]],
    ["powerW", [null, "203", 203]],
    ["hr", null],
    ["hr", undefined],
  ])("rejects a %s column of %j", (name, column) => {
    expect(encodedTimelineSchema.safeParse({ ...ENCODED, [name]: column }).success).toBe(false);
  });

  it("accepts a heart rate column with missing values", () => {
    expect(encodedTimelineSchema.safeParse({ ...ENCODED, hr: [null, 140, 141] }).success).toBe(
      true,
    );
  });
});
