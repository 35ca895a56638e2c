import { createHash } from "node:crypto";

import { generateNickname } from "@shared/nickname";
import { SCORE_SOURCES } from "@shared/scores";

import { RIVAL_NICKNAME } from "./controls";
import type { ServiceContext } from "../../server/services/context";
import { submitScores } from "../../server/services/scoreService";

const ATHLETE_COUNTS = { monitor: 730, watch: 214 };
const ACHIEVED_AT = "2025-01-01T12:00:00Z";

/** The same bytes for the same seed, so that every run shows the same boards. */
function createSeededBytes(seed: string): Buffer {
  return createHash("sha256").update(seed).digest();
}

/** From about 6:12 to 11:30, with few athletes at the fast end. */
function getSecondsFor2000M(quantile: number): number {
  return 368 + 150 * Math.sqrt(quantile) + 170 * quantile ** 4;
}

export async function seedAthletes(context: ServiceContext): Promise<void> {
  const usedNicknames = new Set([RIVAL_NICKNAME]);

  for (const source of SCORE_SOURCES) {
    for (let index = 1; index <= ATHLETE_COUNTS[source]; index++) {
      const deviceId = `${source}-athlete-${index}`;
      const bytes = createSeededBytes(deviceId);
      const nickname = generateNickname(() => bytes);
      if (usedNicknames.has(nickname)) continue;
      usedNicknames.add(nickname);

      const getFraction = (byteIndex: number): number => bytes.readUInt16BE(byteIndex) / 0xffff;
      const quantile = index / ATHLETE_COUNTS[source];
      const secondsFor2000M = getSecondsFor2000M(quantile) + 2 * getFraction(4);
      const totalM = 6000 + 260_000 * (1.1 - quantile) * getFraction(10) ** 3;

      await context.repository.upsertDevice(deviceId, nickname);
      await submitScores(context, deviceId, {
        sessionId: "seeded",
        source,
        achievedAt: ACHIEVED_AT,
        scores: [
          { kind: "t500", value: secondsFor2000M * (0.215 + 0.015 * getFraction(6)) },
          { kind: "t1000", value: secondsFor2000M * (0.465 + 0.02 * getFraction(8)) },
          { kind: "t2000", value: secondsFor2000M },
          { kind: "rolling14d", value: totalM },
        ],
      });
    }
  }
}
