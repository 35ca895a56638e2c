import { roundTo } from "@/domain/session/arithmetic";
import { getSpeedMps } from "@/domain/session/pace";
import type { Gap, TimelinePoint } from "@/domain/session/timeline";
import { getLength } from "@/domain/session/timelineLookup";

import type { Recording } from "./recording";
import {
  appendSample,
  CHUNK_SAMPLE_COUNT,
  createEmptyChunk,
  type RecordingChunk,
} from "./recordingChunk";

const ORIGIN: TimelinePoint = { seconds: 0, distanceM: 0 };

type StoredChunks = readonly (RecordingChunk | null)[];

/** The known samples on either side of the lost chunk at `lostIndex`. */
function findGap(chunks: StoredChunks, lostIndex: number, position: TimelinePoint): Gap {
  const gap = { start: ORIGIN, end: position };
  for (const [index, chunk] of chunks.entries()) {
    const sampleIndex = index < lostIndex ? CHUNK_SAMPLE_COUNT - 1 : 0;
    const distanceM = chunk?.samples.distanceM[sampleIndex];
    if (distanceM === undefined) continue;
    const point = { seconds: index * CHUNK_SAMPLE_COUNT + sampleIndex, distanceM };
    if (index > lostIndex) return { ...gap, end: point };
    gap.start = point;
  }
  return gap;
}

function interpolateChunk(gap: Gap, chunkIndex: number): RecordingChunk {
  const { seconds, distanceM } = getLength(gap);
  const speedMps = getSpeedMps(seconds, Math.max(0, distanceM));
  let chunk = { ...createEmptyChunk(), gaps: [gap] };
  for (let index = 0; index < CHUNK_SAMPLE_COUNT; index++) {
    const gapSeconds = chunkIndex * CHUNK_SAMPLE_COUNT + index - gap.start.seconds;
    chunk = appendSample(chunk, {
      distanceM: roundTo(gap.start.distanceM + gapSeconds * speedMps, 2),
      spm: 0,
      speedMps: roundTo(speedMps, 2),
      powerW: null,
      hr: null,
    });
  }
  return chunk;
}

/**
 * Replaces each unreadable chunk with a gap. The totals stay exact, but a segment that ended in a
 * lost chunk merges into the one before it.
 */
export function replaceLostChunks(
  chunks: StoredChunks,
  { openChunk, position, segment }: Omit<Recording, "chunks">,
): RecordingChunk[] {
  const allChunks = [...chunks, openChunk];
  const firstSegment = allChunks.flatMap((chunk) => chunk?.segmentStarts ?? [])[0] ?? segment;
  const originIndex = firstSegment.start.seconds > 0 ? chunks.indexOf(null) : -1;
  return chunks.map((chunk, index) => {
    if (chunk) return chunk;
    const replacement = interpolateChunk(findGap(allChunks, index, position), index);
    if (index !== originIndex) return replacement;
    const originStart = { kind: "work", start: ORIGIN, plan: null, strokesBefore: 0 } as const;
    return { ...replacement, segmentStarts: [originStart] };
  });
}
