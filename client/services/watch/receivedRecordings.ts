import { decodeRecordingDocument, type RecordingDocument } from "@watch/recordingDocument";
import type { DecodeError } from "@watch/wireFormat";

import type { WatchTransport } from "./watchTransport";

export interface ReceivedRecording {
  document: RecordingDocument;
  deleteFile(): Promise<void>;
}

/**
 * Returns one recording per session, oldest first. Duplicate and undecodable files are deleted:
 * the watch keeps its own copy, and sends it again, until the phone acknowledges it.
 */
export async function readReceivedRecordings(
  transport: WatchTransport,
  onDecodeError: (error: DecodeError) => void,
): Promise<ReceivedRecording[]> {
  const recordingsById = new Map<string, ReceivedRecording>();
  for (const fileName of await transport.listFileNames()) {
    const deleteFile = (): Promise<void> => transport.deleteFile(fileName);
    // A file that is not UTF-8 rejects, and must not block the others.
    const text = await transport.readFile(fileName).catch(() => null);
    if (text === null) {
      onDecodeError("malformed");
      continue;
    }
    const { value: document, error } = decodeRecordingDocument(text);
    if (error) onDecodeError(error);
    if (!document || recordingsById.has(document.header.sessionId)) await deleteFile();
    else recordingsById.set(document.header.sessionId, { document, deleteFile });
  }
  return [...recordingsById.values()].sort(
    (first, second) =>
      first.document.header.startedAtEpochMs - second.document.header.startedAtEpochMs,
  );
}
