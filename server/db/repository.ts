import type { Challenge } from "@shared/challenges";
import type { ScoreKind } from "@shared/plausibility";
import type { ScoreSource } from "@shared/scores";

export const MAX_LISTED_CHALLENGE_COUNT = 100;
export const MAX_OPEN_CHALLENGE_COUNT = 20;

export interface Board {
  kind: ScoreKind;
  source: ScoreSource;
}

export interface Score extends Board {
  /** An integer for which lower is better on every board. See services/sortKey.ts. */
  sortKey: number;
  achievedAt: Date;
}

export interface BoardRow {
  nickname: string;
  sortKey: number;
  isOwn: boolean;
}

export interface BoardSnapshot {
  /** The best `MAX_LEADERBOARD_LIMIT` devices, by `sortKey` and then by `achievedAt`. */
  topRows: BoardRow[];
  ownRow: (BoardRow & { rank: number }) | null;
  entryCount: number;
}

export interface NewChallenge {
  code: string;
  creatorId: string;
  requestId: string;
  distanceM: Challenge["distanceM"];
  source: ScoreSource;
  startsAt: Date;
  endsAt: Date;
}

export interface Participant {
  deviceId: string;
  nickname: string;
  /** The best score from `startsAt` (inclusive) to `endsAt` (exclusive). */
  bestSortKey: number | null;
}

export interface StoredChallenge extends Omit<NewChallenge, "creatorId"> {
  creator: Participant;
  opponent: Participant | null;
}

export interface RateLimitCounter {
  hitCount: number;
  expiresAt: Date;
}

export interface DeviceRepository {
  findNickname(deviceId: string): Promise<string | null>;
  /** Does nothing if the device exists. */
  insertDevice(deviceId: string, nickname: string): Promise<void>;
  upsertDevice(deviceId: string, nickname: string): Promise<void>;
  /** Also deletes its scores and every challenge in which it takes part. */
  deleteDevice(deviceId: string): Promise<void>;
}

export interface ScoreRepository {
  /** Does nothing if the device does not exist. */
  replaceSessionScores(deviceId: string, sessionId: string, scores: Score[]): Promise<void>;
  readBoard(board: Board, deviceId: string): Promise<BoardSnapshot>;
}

export interface ChallengeRepository {
  /**
   * Does nothing if `code` exists, if the creator has used `requestId`, or if the creator has
   * `MAX_OPEN_CHALLENGE_COUNT` open challenges at `startsAt`.
   */
  insertChallenge(challenge: NewChallenge): Promise<void>;
  findChallenge(code: string): Promise<StoredChallenge | null>;
  findChallengeByRequest(creatorId: string, requestId: string): Promise<StoredChallenge | null>;
  /** The device's newest `MAX_LISTED_CHALLENGE_COUNT` challenges, newest first. */
  listChallenges(deviceId: string): Promise<StoredChallenge[]>;
  /**
   * Does nothing if the challenge has an opponent, or if `opponentId` has
   * `MAX_OPEN_CHALLENGE_COUNT` open challenges at `now`.
   */
  setOpponent(code: string, opponentId: string, now: Date): Promise<void>;
  /** Does nothing if the challenge has an opponent or another creator. */
  deleteUnansweredChallenge(code: string, creatorId: string): Promise<void>;
}

/** All state of the server. Each method is atomic. */
export interface Repository extends DeviceRepository, ScoreRepository, ChallengeRepository {
  /** Rejects if the storage is unreachable or has no schema. */
  checkConnection(): Promise<void>;
  /** Counts a hit in the fixed window of `key`. A window starts at its first hit. */
  incrementCounter(key: string, now: Date, windowMs: number): Promise<RateLimitCounter>;
}
