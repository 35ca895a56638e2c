import { assertSizeLimit, FileError, MAX_BACKUP_BYTES } from "@/domain/files/fileError";

import {
  assertSignature,
  parseBackupEntry,
  parseBackupHeader,
  type BackupEntry,
  type BackupHeader,
} from "./backupFormat";
import type { Files, LocalFile } from "../files/files";

/** About four sessions of an hour. */
const CHUNK_BYTES = 256 * 1024;
/** Bounds the memory for one line. A session of 24 hours has about 2 million characters. */
const MAX_LINE_LENGTH = 16_000_000;

interface BackupParser {
  /** Returns the entries whose lines end in `text`. */
  parseChunk(text: string, isLastChunk: boolean): BackupEntry[];
  /** Throws unless the file had every session that its header announced. */
  getVerifiedHeader(): BackupHeader;
}

function createBackupParser(): BackupParser {
  const sessionIds = new Set<string>();
  let hasSignature = false;
  let header: BackupHeader | null = null;
  let partialLine = "";
  let line = 0;

  function parseLine(text: string): BackupEntry[] {
    line++;
    if (text.trim() === "") return [];
    if (!hasSignature) {
      assertSignature(text);
      hasSignature = true;
      return [];
    }
    if (!header) {
      header = parseBackupHeader(text, line);
      return [];
    }
    const entry = parseBackupEntry(text, line);
    if (sessionIds.has(entry.session.id) || sessionIds.size === header.sessionCount) {
      throw new FileError({ code: "damagedBackup", line });
    }
    sessionIds.add(entry.session.id);
    return [entry];
  }

  return {
    parseChunk(text, isLastChunk) {
      const lines = text.split("\n");
      lines[0] = partialLine + lines[0];
      partialLine = isLastChunk ? "" : (lines.pop() ?? "");
      const entries = lines.flatMap(parseLine);
      if (!hasSignature) throw new FileError({ code: "notBackup" });
      if (partialLine.length > MAX_LINE_LENGTH) {
        throw new FileError({ code: "damagedBackup", line: line + 1 });
      }
      return entries;
    },
    getVerifiedHeader() {
      if (header?.sessionCount !== sessionIds.size) {
        throw new FileError({ code: "incompleteBackup" });
      }
      return header;
    },
  };
}

/**
 * Streams the entries of `file` to `handleEntries`, with the fraction read so far. Throws
 * `FileError` at the first fault, which can come after some entries.
 */
export async function readBackup(
  files: Pick<Files, "readBytes">,
  file: LocalFile,
  handleEntries: (entries: BackupEntry[], progress: number) => Promise<void>,
): Promise<BackupHeader> {
  assertSizeLimit(file.sizeBytes, MAX_BACKUP_BYTES);
  if (file.sizeBytes === 0) throw new FileError({ code: "empty" });
  const decoder = new TextDecoder();
  const parser = createBackupParser();

  for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTES) {
    const progress = Math.min(1, (offset + CHUNK_BYTES) / file.sizeBytes);
    const isLastChunk = progress === 1;
    const bytes = await files.readBytes(file.uri, offset, CHUNK_BYTES);
    const text = decoder.decode(bytes, { stream: !isLastChunk });
    await handleEntries(parser.parseChunk(text, isLastChunk), progress);
  }
  return parser.getVerifiedHeader();
}
