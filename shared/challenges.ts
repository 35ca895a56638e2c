import { z } from "zod";

import { SCORE_SOURCES } from "./scores";

export const CHALLENGE_DURATION_DAYS = 7;
export const CHALLENGE_CODE_LENGTH = 6;
/** It omits 0, 1, I, L and O, which are easily confused. */
export const CHALLENGE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/** Accepts a code as typed, in either case and with spaces or hyphens, and normalizes it. */
export const challengeCodeSchema = z
  .string()
  .overwrite((input) => input.replace(/[\s-]/g, "").toUpperCase())
  .regex(new RegExp(`^[${CHALLENGE_CODE_ALPHABET}]{${CHALLENGE_CODE_LENGTH}}$`));

const termsSchema = z.object({
  distanceM: z.literal([500, 1000, 2000]),
  source: z.enum(SCORE_SOURCES),
});

/** POST /challenges. A repeated `requestId` returns the challenge that it first created. */
export const createChallengeRequestSchema = termsSchema.extend({
  requestId: z.string().regex(/^[\w-]{1,64}$/),
});

const participantSchema = z.object({
  nickname: z.string(),
  /** The best time between `startsAt` and `endsAt`, or null without one. */
  bestSeconds: z.number().nullable(),
});

/** A challenge as the caller sees it. POST /challenges and POST /challenges/{code}/join. */
export const challengeSchema = termsSchema.extend({
  code: z.string(),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
  /** `open` until `endsAt`. `expired` if nobody joined or neither side set a time. */
  status: z.enum(["open", "won", "lost", "tied", "expired"]),
  self: participantSchema,
  /** Null until a friend joins. */
  opponent: participantSchema.nullable(),
});

/** GET /challenges, newest first. */
export const challengeListResponseSchema = z.object({ challenges: z.array(challengeSchema) });

/** GET /challenges/{code}/invitation: what the holder of a code sees before joining. */
export const invitationSchema = termsSchema.extend({
  code: z.string(),
  endsAt: z.iso.datetime(),
  creatorNickname: z.string(),
});

export type CreateChallengeRequest = z.infer<typeof createChallengeRequestSchema>;
export type Challenge = z.infer<typeof challengeSchema>;
export type ChallengeListResponse = z.infer<typeof challengeListResponseSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
