/** The `t` kinds are times in seconds over that many meters. `rolling14d` is a total in meters. */
export const SCORE_KINDS = ["t500", "t1000", "t2000", "rolling14d"] as const;

export type ScoreKind = (typeof SCORE_KINDS)[number];

export const MAX_SESSION_SECONDS = 24 * 60 * 60;

/** Inclusive. The fastest times and the longest total slightly exceed the world records. */
const PLAUSIBLE_RANGES: Record<ScoreKind, { minimum: number; maximum: number }> = {
  t500: { minimum: 65, maximum: MAX_SESSION_SECONDS },
  t1000: { minimum: 150, maximum: MAX_SESSION_SECONDS },
  t2000: { minimum: 325, maximum: MAX_SESSION_SECONDS },
  rolling14d: { minimum: 1, maximum: 4_000_000 },
};

export function isPlausibleScore(kind: ScoreKind, value: number): boolean {
  const { minimum, maximum } = PLAUSIBLE_RANGES[kind];
  return value >= minimum && value <= maximum;
}
