import { assertSizeLimit, FileError, MAX_LOGBOOK_BYTES } from "@/domain/files/fileError";
import { sumSessions } from "@/domain/history/totals";
import { planImport, type ImportPlan, type NamedLogbookFile } from "@/domain/logbook/importPlan";
import { parseLogbookFile } from "@/domain/logbook/logbookFile";
import type { Clock } from "@/services/clock/clock";
import type { Files, LocalFile } from "@/services/files/files";

import { loadAllSessions } from "../history/allSessions";
import type { HistoryStore } from "../history/historyStore";
import type { SettingsStore } from "../settingsStore";
import type { RefusedFile, ReportProgress, Transfer } from "./transfer";

const SESSIONS_PER_WRITE = 100;

export async function reviewLogbook(
  dependencies: { files: Files; clock: Clock; history: HistoryStore; settings: SettingsStore },
  pickedFiles: LocalFile[],
  reportProgress: ReportProgress,
): Promise<Transfer> {
  const { files, clock, history, settings } = dependencies;
  const logbookFiles: NamedLogbookFile[] = [];
  const refusedFiles: RefusedFile[] = [];
  let readBytes = 0;

  for (const [index, { uri, name, sizeBytes }] of pickedFiles.entries()) {
    try {
      assertSizeLimit(sizeBytes, MAX_LOGBOOK_BYTES);
      if (readBytes + sizeBytes > MAX_LOGBOOK_BYTES) throw new FileError({ code: "tooManyFiles" });
      readBytes += sizeBytes;
      logbookFiles.push({ ...parseLogbookFile(await files.readBytes(uri, 0, sizeBytes)), name });
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
      refusedFiles.push({ name, problem: error.problem });
    }
    await reportProgress((index + 1) / pickedFiles.length);
  }
  if (logbookFiles.length === 0) return { step: "refused", task: "readLogbook", refusedFiles };

  const plan = planImport(logbookFiles, await loadAllSessions(history), {
    utcOffsetMinutes: clock.getUtcOffsetMinutes(),
    weightKg: settings.getState().settings.weightKg,
  });
  const fileNames = logbookFiles.map(({ name }) => name);
  return { step: "importReview", plan, fileNames, refusedFiles };
}

export async function importSessions(
  { history }: { history: HistoryStore },
  { sessions }: ImportPlan,
  reportProgress: ReportProgress,
): Promise<Transfer> {
  const { addSessions, batchAdditions } = history.getState();
  await batchAdditions(async () => {
    for (let index = 0; index < sessions.length; index += SESSIONS_PER_WRITE) {
      await reportProgress(index / sessions.length);
      const batch = sessions.slice(index, index + SESSIONS_PER_WRITE);
      await addSessions(batch.map((session) => ({ session, timeline: null })));
    }
  });
  return { step: "finished", task: "import", totals: sumSessions(sessions) };
}
