import { describe, it } from "vitest";

import { runSequence } from "../runSequence";

const FIRST_SEED = Number(process.env.FAULT_FIRST_SEED ?? 1);
const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 8);
const SEEDS = Array.from({ length: RUN_COUNT }, (_, index) => FIRST_SEED + index);

describe("a random sequence of actions and faults", () => {
  it.each(SEEDS)("loses and doubles nothing with seed %i", (seed) => runSequence(seed));
});
