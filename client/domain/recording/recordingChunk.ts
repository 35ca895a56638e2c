import { z } from "zod";

import type { SampleColumns } from "@/domain/session/timeline";
import { segmentSchema, timelineSchema } from "@/domain/session/timelineSchema";

/** The number of samples at which a chunk is sealed. */
export const CHUNK_SAMPLE_COUNT = 60;

/** A segment ends where the next one starts, so only its start is recorded. */
export const segmentStartSchema = segmentSchema
  .pick({ kind: true, start: true, plan: true, monitorInterval: true })
  .extend({ strokesBefore: z.number() });

export const recordingChunkSchema = timelineSchema
  .omit({ segments: true, unfinishedPlan: true })
  .extend({ segmentStarts: z.array(segmentStartSchema) });

/** Everything that was added to the timeline during one span of moving time. */
export type RecordingChunk = z.infer<typeof recordingChunkSchema>;

export type Sample = { [Name in keyof SampleColumns]: SampleColumns[Name][number] };

export function createEmptyChunk(): RecordingChunk {
  return {
    samples: { distanceM: [], spm: [], speedMps: [], powerW: [], hr: [] },
    segmentStarts: [],
    pauses: [],
    gaps: [],
    motionEdges: [],
  };
}

export function appendSample(chunk: RecordingChunk, sample: Sample): RecordingChunk {
  const { distanceM, spm, speedMps, powerW, hr } = chunk.samples;
  return {
    ...chunk,
    samples: {
      distanceM: [...distanceM, sample.distanceM],
      spm: [...spm, sample.spm],
      speedMps: [...speedMps, sample.speedMps],
      powerW: [...powerW, sample.powerW],
      hr: [...hr, sample.hr],
    },
  };
}

export function mergeChunks(chunks: readonly RecordingChunk[]): RecordingChunk {
  return {
    samples: {
      distanceM: chunks.flatMap(({ samples }) => samples.distanceM),
      spm: chunks.flatMap(({ samples }) => samples.spm),
      speedMps: chunks.flatMap(({ samples }) => samples.speedMps),
      powerW: chunks.flatMap(({ samples }) => samples.powerW),
      hr: chunks.flatMap(({ samples }) => samples.hr),
    },
    segmentStarts: chunks.flatMap(({ segmentStarts }) => segmentStarts),
    pauses: chunks.flatMap(({ pauses }) => pauses),
    gaps: chunks.flatMap(({ gaps }) => gaps),
    motionEdges: chunks.flatMap(({ motionEdges }) => motionEdges),
  };
}
