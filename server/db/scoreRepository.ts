import { and, eq } from "drizzle-orm";

import { lockDevice, refreshBestScores } from "./bestScores";
import { prepareBoardReader, type BoardReader } from "./boardReader";
import { runTransaction, type Database } from "./connection";
import type { ScoreRepository } from "./repository";
import { scores } from "./schema";

export function createScoreRepository(database: Database): ScoreRepository {
  const readersByBoard = new Map<string, BoardReader>();

  return {
    replaceSessionScores: (deviceId, sessionId, sessionScores) =>
      runTransaction(database, async (transaction) => {
        if (!(await lockDevice(transaction, deviceId))) return;
        await transaction
          .delete(scores)
          .where(and(eq(scores.deviceId, deviceId), eq(scores.sessionId, sessionId)));
        if (sessionScores.length > 0) {
          const rows = sessionScores.map((score) => ({ ...score, deviceId, sessionId }));
          await transaction.insert(scores).values(rows);
        }
        await refreshBestScores(transaction, deviceId);
      }),

    readBoard(board, deviceId) {
      const key = `${board.kind}/${board.source}`;
      const readSnapshot = readersByBoard.get(key) ?? prepareBoardReader(database, board);
      readersByBoard.set(key, readSnapshot);
      return readSnapshot(deviceId);
    },
  };
}
