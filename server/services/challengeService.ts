import { randomInt } from "node:crypto";

import { addHours } from "date-fns/addHours";

import {
  CHALLENGE_CODE_ALPHABET,
  CHALLENGE_CODE_LENGTH,
  CHALLENGE_DURATION_DAYS,
  type Challenge,
  type CreateChallengeRequest,
  type Invitation,
} from "@shared/challenges";

import { ApiError } from "../apiError";
import { createChallengeView } from "./challengeView";
import type { ServiceContext } from "./context";
import { ensureDevice } from "./deviceService";
import { MAX_OPEN_CHALLENGE_COUNT, type StoredChallenge } from "../db/repository";

const MAX_CODE_ATTEMPT_COUNT = 5;

function generateCode(): string {
  return Array.from({ length: CHALLENGE_CODE_LENGTH }, () =>
    CHALLENGE_CODE_ALPHABET.charAt(randomInt(CHALLENGE_CODE_ALPHABET.length)),
  ).join("");
}

function createOpenLimitError(): ApiError {
  const message = `A device can have at most ${MAX_OPEN_CHALLENGE_COUNT} open challenges.`;
  return new ApiError("too_many_challenges", message);
}

async function countOpenChallenges(context: ServiceContext, deviceId: string): Promise<number> {
  const challenges = await listChallenges(context, deviceId);
  return challenges.filter((challenge) => challenge.status === "open").length;
}

/** Returns the challenge if `deviceId` can join it or has joined it, and throws otherwise. */
async function getJoinableChallenge(
  { repository, getCurrentDate }: ServiceContext,
  deviceId: string,
  code: string,
): Promise<StoredChallenge> {
  const challenge = await repository.findChallenge(code);
  if (!challenge) throw new ApiError("challenge_not_found", "No challenge has this code.");
  if (challenge.opponent?.deviceId === deviceId) return challenge;
  if (challenge.creator.deviceId === deviceId) {
    throw new ApiError("own_challenge", "The creator of a challenge cannot join it.");
  }
  if (challenge.opponent) throw new ApiError("challenge_taken", "The challenge has an opponent.");
  if (challenge.endsAt <= getCurrentDate()) {
    throw new ApiError("challenge_ended", "The challenge has ended.");
  }
  return challenge;
}

export async function listChallenges(
  { repository, getCurrentDate }: ServiceContext,
  deviceId: string,
): Promise<Challenge[]> {
  const challenges = await repository.listChallenges(deviceId);
  return challenges.map((challenge) => createChallengeView(challenge, deviceId, getCurrentDate()));
}

export async function createChallenge(
  context: ServiceContext,
  creatorId: string,
  request: CreateChallengeRequest,
): Promise<Challenge> {
  const { repository, getCurrentDate } = context;
  const now = getCurrentDate();
  await ensureDevice(repository, creatorId);

  // Counted in hours, so that the server's daylight saving time has no effect.
  const period = { startsAt: now, endsAt: addHours(now, CHALLENGE_DURATION_DAYS * 24) };
  for (let attempt = 0; attempt < MAX_CODE_ATTEMPT_COUNT; attempt++) {
    await repository.insertChallenge({ ...request, ...period, creatorId, code: generateCode() });
    const challenge = await repository.findChallengeByRequest(creatorId, request.requestId);
    if (challenge) return createChallengeView(challenge, creatorId, now);
    const openCount = await countOpenChallenges(context, creatorId);
    if (openCount >= MAX_OPEN_CHALLENGE_COUNT) throw createOpenLimitError();
  }
  throw new Error(`${MAX_CODE_ATTEMPT_COUNT} generated challenge codes were all in use.`);
}

export async function getInvitation(
  context: ServiceContext,
  deviceId: string,
  code: string,
): Promise<Invitation> {
  const { distanceM, source, endsAt, creator } = await getJoinableChallenge(
    context,
    deviceId,
    code,
  );
  return {
    code,
    distanceM,
    source,
    endsAt: endsAt.toISOString(),
    creatorNickname: creator.nickname,
  };
}

export async function joinChallenge(
  context: ServiceContext,
  deviceId: string,
  code: string,
): Promise<Challenge> {
  let challenge = await getJoinableChallenge(context, deviceId, code);
  if (!challenge.opponent) {
    await ensureDevice(context.repository, deviceId);
    await context.repository.setOpponent(code, deviceId, context.getCurrentDate());
    // Throws if a concurrent request set another opponent first.
    challenge = await getJoinableChallenge(context, deviceId, code);
    if (!challenge.opponent) throw createOpenLimitError();
  }
  return createChallengeView(challenge, deviceId, context.getCurrentDate());
}

/** Another device's challenge is treated like a missing one, so this route confirms no code. */
export async function cancelChallenge(
  { repository }: ServiceContext,
  deviceId: string,
  code: string,
): Promise<void> {
  await repository.deleteUnansweredChallenge(code, deviceId);
  const remainingChallenge = await repository.findChallenge(code);
  if (remainingChallenge?.creator.deviceId === deviceId) {
    throw new ApiError("challenge_taken", "A challenge with an opponent cannot be cancelled.");
  }
}
