import { addHours } from "date-fns/addHours";

import { isPlausibleScore } from "@shared/plausibility";
import type {
  LeaderboardEntry,
  LeaderboardRequest,
  LeaderboardResponse,
  SubmitScoresRequest,
} from "@shared/scores";

import { ApiError } from "../apiError";
import type { ServiceContext } from "./context";
import { ensureDevice } from "./deviceService";
import { convertFromSortKey, convertToSortKey } from "./sortKey";
import type { BoardRow } from "../db/repository";

const MAX_CLOCK_SKEW_HOURS = 24;
const EARLIEST_SCORE_DATE = new Date("2000-01-01T00:00:00Z");

export async function submitScores(
  { repository, getCurrentDate }: ServiceContext,
  deviceId: string,
  request: SubmitScoresRequest,
): Promise<void> {
  const achievedAt = new Date(request.achievedAt);
  if (achievedAt > addHours(getCurrentDate(), MAX_CLOCK_SKEW_HOURS)) {
    const message = `achievedAt is more than ${MAX_CLOCK_SKEW_HOURS} hours in the future.`;
    throw new ApiError("future_score", message);
  }
  if (achievedAt < EARLIEST_SCORE_DATE) {
    const message = `achievedAt is before ${EARLIEST_SCORE_DATE.toISOString()}.`;
    throw new ApiError("implausible_score", message);
  }

  const scores = request.scores.map(({ kind, value }) => {
    if (!isPlausibleScore(kind, value)) {
      throw new ApiError("implausible_score", `value ${value} is outside the limits of ${kind}.`);
    }
    return { kind, source: request.source, sortKey: convertToSortKey(kind, value), achievedAt };
  });

  await ensureDevice(repository, deviceId);
  await repository.replaceSessionScores(deviceId, request.sessionId, scores);
}

export async function getLeaderboard(
  { repository }: ServiceContext,
  deviceId: string,
  { kind, source, limit }: LeaderboardRequest,
): Promise<LeaderboardResponse> {
  const { topRows, ownRow, entryCount } = await repository.readBoard({ kind, source }, deviceId);

  function createEntry({ nickname, sortKey, isOwn }: BoardRow, rank: number): LeaderboardEntry {
    return { rank, nickname, value: convertFromSortKey(kind, sortKey), isOwn };
  }

  const sortKeys = topRows.map((row) => row.sortKey);
  return {
    // Equal values share the rank of the first of them.
    entries: topRows
      .slice(0, limit)
      .map((row) => createEntry(row, sortKeys.indexOf(row.sortKey) + 1)),
    ownEntry: ownRow && createEntry(ownRow, ownRow.rank),
    entryCount,
  };
}
