import { formatHistoryCsv, formatSamplesCsv } from "@/domain/export/csvExport";
import { encodeFitActivity } from "@/domain/export/fitExport";
import type { Session } from "@/domain/session/session";
import type { Clock } from "@/services/clock/clock";
import type { Files } from "@/services/files/files";
import type { SharedFile, Sharing } from "@/services/sharing/sharing";

import { getDatedFileName, getSessionFileName } from "./fileNames";
import { loadAllSessions } from "../history/allSessions";
import type { HistoryStore } from "../history/historyStore";

export type SessionFileType = "fit" | "csv";

export interface ExportDependencies {
  files: Files;
  sharing: Sharing;
  clock: Clock;
  history: HistoryStore;
}

async function shareContent(
  { files, sharing }: ExportDependencies,
  { name, type }: Omit<SharedFile, "uri">,
  content: string | Uint8Array,
): Promise<void> {
  const uri = await files.createFile(name);
  try {
    await files.appendToFile(uri, content);
    await sharing.shareFile({ uri, name, type });
  } catch (error) {
    await files.removeFile(uri);
    throw error;
  }
}

export async function shareSession(
  dependencies: ExportDependencies,
  session: Session,
  type: SessionFileType,
): Promise<void> {
  const timeline = await dependencies.history.getState().loadTimeline(session);
  if (!timeline) throw new Error(`Session ${session.id} has no timeline`);
  const recorded = { session, timeline };
  const content = type === "fit" ? await encodeFitActivity(recorded) : formatSamplesCsv(recorded);
  await shareContent(dependencies, { name: getSessionFileName(session, type), type }, content);
}

export async function shareHistory(dependencies: ExportDependencies): Promise<void> {
  const content = formatHistoryCsv(await loadAllSessions(dependencies.history));
  const name = getDatedFileName(dependencies.clock, "history", "csv");
  await shareContent(dependencies, { name, type: "csv" }, content);
}
