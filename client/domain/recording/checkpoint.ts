import { z } from "zod";

import { isInProgress } from "@/domain/session/sessionState";

import { advanceClock } from "./idleTime";
import { pauseRecording } from "./pauses";
import { type Recording, recordingStateSchema } from "./recording";
import type { RecordingChunk } from "./recordingChunk";

export { recordingChunkSchema } from "./recordingChunk";

export const checkpointSchema = recordingStateSchema.extend({ chunkCount: z.int().nonnegative() });

/** A recording without its sealed chunks, which are stored once each. Its size is bounded. */
export type Checkpoint = z.infer<typeof checkpointSchema>;

export function getCheckpoint({ chunks, ...state }: Recording): Checkpoint {
  return { ...state, chunkCount: chunks.length };
}

/**
 * Reopens a recording at the system time `atMs`: paused, unless it had finished. Chunks beyond
 * `chunkCount`, which were stored just before the crash, are ignored.
 */
export function recoverRecording(
  { chunkCount, ...state }: Checkpoint,
  chunks: readonly RecordingChunk[],
  atMs: number,
): Recording {
  if (chunks.length < chunkCount) {
    throw new Error(
      `The checkpoint has chunkCount ${chunkCount}, but got ${chunks.length} chunks.`,
    );
  }
  const recording = { ...state, chunks: chunks.slice(0, chunkCount) };
  if (!isInProgress(recording.state)) return recording;
  return advanceClock(pauseRecording({ ...recording, isLinkLost: true }, "recovery"), atMs);
}
