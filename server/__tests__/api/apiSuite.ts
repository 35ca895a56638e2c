import { describe } from "vitest";

import { describeChallengeApi } from "./challengeSuite";
import { describeDeviceApi } from "./deviceSuite";
import { describeMiddleware } from "./middlewareSuite";
import { describeScoreApi } from "./scoreSuite";

/** The tests that every repository must pass. It must be empty at the start of each test. */
export function describeApi(getRepository) {
  describe("scores", () => describeScoreApi(getRepository));
  describe("challenges", () => describeChallengeApi(getRepository));
  describe("device", () => describeDeviceApi(getRepository));
  describe("middleware", () => describeMiddleware(getRepository));
}
