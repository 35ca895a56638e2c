import { z } from "zod";

import { SCORE_KINDS } from "./plausibility";

export const SCORE_SOURCES = ["monitor", "watch"] as const;
export type ScoreSource = (typeof SCORE_SOURCES)[number];

export const MAX_LEADERBOARD_LIMIT = 100;

export const sessionIdSchema = z.string().regex(/^\w[\w:.-]{0,99}$/);

/** POST /scores. It replaces all scores of the session, so it both submits and corrects. */
export const submitScoresRequestSchema = z.object({
  sessionId: sessionIdSchema,
  source: z.enum(SCORE_SOURCES),
  achievedAt: z.iso.datetime({ offset: true }),
  scores: z
    .array(z.object({ kind: z.enum(SCORE_KINDS), value: z.number() }))
    .min(1)
    .max(SCORE_KINDS.length)
    .refine(
      (scores) => new Set(scores.map((score) => score.kind)).size === scores.length,
      "Each kind must appear at most once",
    ),
});

/** The path and query parameters of GET /leaderboards/{kind}. */
export const leaderboardRequestSchema = z.object({
  kind: z.enum(SCORE_KINDS),
  source: z.enum(SCORE_SOURCES),
  limit: z.coerce.number().int().min(1).max(MAX_LEADERBOARD_LIMIT).default(50),
});

const leaderboardEntrySchema = z.object({
  /** Equal values share a rank, so it is not a unique key. */
  rank: z.int(),
  nickname: z.string(),
  /** Seconds to a tenth, or whole meters. */
  value: z.number(),
  isOwn: z.boolean(),
});

export const leaderboardResponseSchema = z.object({
  entries: z.array(leaderboardEntrySchema),
  /** The caller's entry, also when it lies beyond `limit`. Null without a score on this board. */
  ownEntry: leaderboardEntrySchema.nullable(),
  /** The number of devices on the whole board. */
  entryCount: z.int(),
});

export type SubmitScoresRequest = z.infer<typeof submitScoresRequestSchema>;
export type LeaderboardRequest = z.infer<typeof leaderboardRequestSchema>;
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;
export type LeaderboardResponse = z.infer<typeof leaderboardResponseSchema>;
