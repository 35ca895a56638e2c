import { checkpointSchema, getCheckpoint, recoverRecording } from "@/domain/recording/checkpoint";
import type { Recording } from "@/domain/recording/recording";
import { recordingChunkSchema } from "@/domain/recording/recordingChunk";
import { plannedSegmentSchema } from "@/domain/session/timelineSchema";
import { createSerialExecutor } from "@/utils/serialExecutor";

import type { AppStorage } from "./appStorage";

/** Stores the one recording that is not yet saved. Calls run in order, and reject on failure. */
export interface CheckpointRepository {
  readRecording(atMs: number): Promise<Recording | null>;
  /** Writes the checkpoint and the chunks sealed since the last call, so its cost is bounded. */
  writeRecording(recording: Recording): Promise<void>;
  removeRecording(sessionId: string): Promise<void>;
}

export const RECORDING_KEY_PREFIX = "recording:";

const CHECKPOINT_KEY = `${RECORDING_KEY_PREFIX}checkpoint`;
const CHECKPOINT_FORMAT = { version: 1, schema: checkpointSchema };
const CHUNK_FORMAT = { version: 1, schema: recordingChunkSchema };
const PLAN_FORMAT = { version: 1, schema: plannedSegmentSchema.array() };

/** A plan can be many times the size of a checkpoint and never changes, so it is stored once. */
function getPlanKey(sessionId: string): string {
  return `${RECORDING_KEY_PREFIX}plan:${sessionId}`;
}

function getChunkKey(sessionId: string, chunkIndex: number): string {
  return `${RECORDING_KEY_PREFIX}chunk:${sessionId}:${chunkIndex}`;
}

function getChunkKeys(sessionId: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, chunkIndex) => getChunkKey(sessionId, chunkIndex));
}

export function createCheckpointRepository(storage: AppStorage): CheckpointRepository {
  const runSerially = createSerialExecutor();
  let storedChunkCount = 0;
  let isPlanStored = false;

  async function readRecording(atMs: number): Promise<Recording | null> {
    const checkpoint = await storage.readValue(CHECKPOINT_KEY, CHECKPOINT_FORMAT);
    if (!checkpoint) return null;
    const keys = getChunkKeys(checkpoint.options.id, checkpoint.chunkCount);
    const chunks = await Promise.all(keys.map((key) => storage.readValue(key, CHUNK_FORMAT)));
    const plan = await storage.readValue(getPlanKey(checkpoint.options.id), PLAN_FORMAT);

    storedChunkCount = chunks.length;
    const options = { ...checkpoint.options, plan: plan ?? [] };
    return recoverRecording({ ...checkpoint, options }, chunks, atMs);
  }

  async function writeRecording(recording: Recording): Promise<void> {
    const { options, chunks } = recording;
    if (options.plan.length > 0 && !isPlanStored) {
      await storage.writeValues([[getPlanKey(options.id), options.plan]], PLAN_FORMAT);
      isPlanStored = true;
    }
    // Separate writes, because one `multiSet` is not atomic on iOS.
    await storage.writeValues(
      chunks
        .slice(storedChunkCount)
        .map((chunk, offset) => [getChunkKey(options.id, storedChunkCount + offset), chunk]),
      CHUNK_FORMAT,
    );
    storedChunkCount = chunks.length;
    const checkpoint = getCheckpoint({ ...recording, options: { ...options, plan: [] } });
    await storage.writeValues([[CHECKPOINT_KEY, checkpoint]], CHECKPOINT_FORMAT);
  }

  async function removeRecording(sessionId: string): Promise<void> {
    const chunkKeys = getChunkKeys(sessionId, storedChunkCount);
    storedChunkCount = 0;
    isPlanStored = false;
    await storage.removeKeys([CHECKPOINT_KEY]);
    // Orphaned values only use space.
    await storage.removeKeys([...chunkKeys, getPlanKey(sessionId)]).catch(() => undefined);
  }

  return {
    readRecording: (atMs) => runSerially(() => readRecording(atMs)),
    writeRecording: (recording) => runSerially(() => writeRecording(recording)),
    removeRecording: (sessionId) => runSerially(() => removeRecording(sessionId)),
  };
}
