import { expect, test } from "vitest";

import { getTopPercent } from "../topPercent";

test.each([
  [1, 730, 1],
  [365, 730, 50],
  [366, 730, null],
])("rank %i of %i has the top percent %s", (rank, entryCount, expectedPercent) => {
  expect(getTopPercent(rank, entryCount)).toBe(expectedPercent);
});
