import { expect, it } from "vitest";

import { getStanding, parseChallengeCode } from "../challenges";

it.each([
  [" ska-te7 ", "SKATE7"],
  ["staka://challenge/skate7", "SKATE7"],
  ["Can you beat me? Open staka://challenge/SKATE7 or enter the code.", "SKATE7"],
  ["staka://challenge/SKATE77", null],
  ["staka://challenge/../device", null],
  ["staka://privacy", null],
])("parseChallengeCode(%j) is %s", (text, expectedCode) => {
  expect(parseChallengeCode(text)).toBe(expectedCode);
});

it.each([
  [null, null, "noTimes"],
  [480, null, "ahead"],
  [null, 480, "behind"],
  [479.9, 480, "ahead"],
  [480, 480, "level"],
])("an open challenge with the times %s and %s is %s", (ownSeconds, otherSeconds, expected) => {
  const self = { bestSeconds: ownSeconds };
  const opponent = { bestSeconds: otherSeconds };

  expect(getStanding({ status: "open", self, opponent })).toBe(expected);
});
