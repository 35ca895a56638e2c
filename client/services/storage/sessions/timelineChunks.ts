import type { Timeline } from "@/domain/session/timeline";

import type { AppStorage } from "../appStorage";
import {
  decodeTimeline,
  encodedTimelineSchema,
  encodeTimeline,
  type EncodedTimeline,
} from "./timelineEncoding";

export const TIMELINE_KEY_PREFIX = "history:timeline:";

/** Locates a stored timeline. A replacement is written beside it, under the next `revision`. */
export interface TimelineReference {
  revision: number;
  chunkCount: number;
}

/** Elements of each column and list in one chunk: 30 minutes of samples. */
const CHUNK_LENGTH = 1_800;
const CHUNK_FORMAT = { version: 1, schema: encodedTimelineSchema };

function getChunkKey(sessionId: string, revision: number, chunkIndex: number): string {
  return `${TIMELINE_KEY_PREFIX}${sessionId}:${revision}:${chunkIndex}`;
}

export function getChunkKeys(sessionId: string, reference: TimelineReference): string[] {
  return Array.from({ length: reference.chunkCount }, (_, chunkIndex) =>
    getChunkKey(sessionId, reference.revision, chunkIndex),
  );
}

/** Builds each column and list of an encoded timeline with `getColumn`. */
function buildFromColumns(getColumn: (name: keyof EncodedTimeline) => unknown[]): EncodedTimeline {
  const names = encodedTimelineSchema.keyof().options;
  return Object.fromEntries(names.map((name) => [name, getColumn(name)])) as EncodedTimeline;
}

export async function writeTimeline(
  storage: AppStorage,
  sessionId: string,
  revision: number,
  timeline: Timeline,
): Promise<TimelineReference> {
  const encoded = encodeTimeline(timeline);
  const maxLength = Math.max(1, ...Object.values(encoded).map((column) => column.length));
  const reference = { revision, chunkCount: Math.ceil(maxLength / CHUNK_LENGTH) };
  await storage.writeValues(
    getChunkKeys(sessionId, reference).map((key, chunkIndex) => {
      const startIndex = chunkIndex * CHUNK_LENGTH;
      const endIndex = startIndex + CHUNK_LENGTH;
      return [key, buildFromColumns((name) => encoded[name].slice(startIndex, endIndex))];
    }),
    CHUNK_FORMAT,
  );
  return reference;
}

/** Null when a chunk is missing or invalid. */
export async function readTimeline(
  storage: AppStorage,
  sessionId: string,
  reference: TimelineReference,
): Promise<Timeline | null> {
  const chunks = await Promise.all(
    getChunkKeys(sessionId, reference).map((key) => storage.readValue(key, CHUNK_FORMAT)),
  );
  if (!chunks.every((chunk) => chunk !== null)) return null;
  // `concat` copies whole arrays, where `flatMap` visits each sample.
  const emptyColumn: unknown[] = [];
  return decodeTimeline(
    buildFromColumns((name) => emptyColumn.concat(...chunks.map((chunk) => chunk[name]))),
  );
}
