import { lockDevice, refreshBestScores } from "./bestScores";
import { prepareBoardReader, type BoardReader } from "./boardReader";
import { runTransaction, type Database } from "./connection";
import type { ScoreRepository } from "./repository";

const DELETE_SESSION_SCORES = {
  name: "delete_session_scores",
  text: "delete from scores where device_id = $1 and session_id = $2",
};

const INSERT_SESSION_SCORES = {
  name: "insert_session_scores",
  text: `
    insert into scores (device_id, session_id, kind, source, sort_key, achieved_at)
    select $1, $2, score.*
    from json_to_recordset($3)
      as score(kind score_kind, source score_source, "sortKey" int, "achievedAt" timestamptz)`,
};

export function createScoreRepository(database: Database): ScoreRepository {
  const readersByBoard = new Map<string, BoardReader>();

  return {
    replaceSessionScores: (deviceId, sessionId, sessionScores) =>
      runTransaction(database, async (transaction) => {
        if (!(await lockDevice(transaction, deviceId))) return;
        const scoresJson = JSON.stringify(sessionScores);
        await transaction.query(DELETE_SESSION_SCORES, [deviceId, sessionId]);
        await transaction.query(INSERT_SESSION_SCORES, [deviceId, sessionId, scoresJson]);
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
