import {
  getEpochSecond,
  strapReadingsSchema,
  type StrapReadings,
} from "@/domain/watch/strapReadings";
import type { Clock } from "@/services/clock/clock";
import type { AppStorage } from "@/services/storage/appStorage";
import { RECORDING_KEY_PREFIX } from "@/services/storage/checkpointRepository";
import { didResolve } from "@/utils/didResolve";
import { createSerialExecutor } from "@/utils/serialExecutor";

import type { RecordingStore } from "../recording/recordingStore";

/** The strap's heart rate during a watch session, which the watch's own recording lacks. */
interface StrapLog {
  /** Rejects when storage cannot be read. */
  listReadings(sessionId: string): Promise<StrapReadings>;
  removeReadings(sessionId: string): Promise<void>;
}

const CHUNK_READING_COUNT = 30;
const CHUNK_FORMAT = { version: 1, schema: strapReadingsSchema };

function getKeyPrefix(sessionId: string): string {
  return `${RECORDING_KEY_PREFIX}strap:${sessionId}:`;
}

export function createStrapLog(dependencies: {
  storage: AppStorage;
  clock: Clock;
  recording: RecordingStore;
}): StrapLog {
  const { storage, clock, recording } = dependencies;
  const runSerially = createSerialExecutor();
  let openChunk: { key: string; readings: StrapReadings } | null = null;
  let lastEpochSecond: number | null = null;

  /** After a failed write, the chunk's seconds keep the watch's heart rate. */
  function storeOpenChunk(): void {
    if (!openChunk) return;
    const { key, readings } = openChunk;
    openChunk = null;
    void didResolve(runSerially(() => storage.writeValues([[key, readings]], CHUNK_FORMAT)));
  }

  recording.subscribe(({ isMirror, sessionState, options, live }) => {
    if (!isMirror || sessionState === "finished") return storeOpenChunk();
    if (!options || live?.hrSource !== "strap" || live.hr === null) return;
    const epochMs = clock.getEpochMs();
    if (getEpochSecond(epochMs) === lastEpochSecond) return;
    lastEpochSecond = getEpochSecond(epochMs);
    openChunk ??= { key: `${getKeyPrefix(options.id)}${epochMs}`, readings: [] };
    openChunk.readings.push({ epochMs, bpm: live.hr });
    if (openChunk.readings.length === CHUNK_READING_COUNT) storeOpenChunk();
  });

  function listChunkKeys(sessionId: string): Promise<string[]> {
    storeOpenChunk();
    return runSerially(() => storage.listKeys(getKeyPrefix(sessionId)));
  }

  return {
    async listReadings(sessionId) {
      const keys = await listChunkKeys(sessionId);
      const chunks = await Promise.all(keys.map((key) => storage.readValue(key, CHUNK_FORMAT)));
      return chunks.flatMap((readings) => readings ?? []);
    },
    async removeReadings(sessionId) {
      const keys = await listChunkKeys(sessionId);
      if (keys.length > 0) await storage.removeKeys(keys);
    },
  };
}
