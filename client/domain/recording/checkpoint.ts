import { z } from "zod";

import { roundTo } from "@/domain/session/arithmetic";
import { isInProgress } from "@/domain/session/sessionState";

import { advanceClock } from "./idleTime";
import { replaceLostChunks } from "./lostChunks";
import { pauseRecording } from "./pauses";
import { type Recording, recordingStateSchema } from "./recording";
import type { RecordingChunk } from "./recordingChunk";

export const checkpointSchema = recordingStateSchema.extend({
  chunkCount: z.int().nonnegative(),
  /** The distances of `openChunk` are relative to this, so they are as short in any hour. */
  openChunkStartM: z.number(),
});

/** A recording without its sealed chunks, which are stored once each. Its size is bounded. */
type Checkpoint = z.infer<typeof checkpointSchema>;

function offsetDistances(chunk: RecordingChunk, offsetM: number): RecordingChunk {
  const distanceM = chunk.samples.distanceM.map((sampleM) => roundTo(sampleM + offsetM, 2));
  return { ...chunk, samples: { ...chunk.samples, distanceM } };
}

export function getCheckpoint({ chunks, ...state }: Recording): Checkpoint {
  const openChunkStartM = state.openChunk.samples.distanceM[0] ?? 0;
  const openChunk = offsetDistances(state.openChunk, -openChunkStartM);
  return { ...state, openChunk, openChunkStartM, chunkCount: chunks.length };
}

/**
 * Reopens a recording at the system time `atMs`: paused, unless it had finished. A chunk that is
 * null or missing becomes a gap. One beyond `chunkCount`, stored just before the crash, is ignored.
 */
export function recoverRecording(
  { chunkCount, openChunkStartM, ...stored }: Checkpoint,
  storedChunks: readonly (RecordingChunk | null)[],
  atMs: number,
): Recording {
  const state = { ...stored, openChunk: offsetDistances(stored.openChunk, openChunkStartM) };
  const chunks = Array.from({ length: chunkCount }, (_, index) => storedChunks[index] ?? null);
  const recording = { ...state, chunks: replaceLostChunks(chunks, state) };
  if (!isInProgress(recording.state)) return recording;
  return advanceClock(pauseRecording({ ...recording, isLinkLost: true }, "recovery"), atMs);
}
