import CRC32 from "crc-32";
import { z } from "zod";

import { FileError } from "@/domain/files/fileError";
import { sessionSchema } from "@/domain/session/sessionSchema";
import { settingsSchema } from "@/domain/settings/settings";
import { watchSyncSchema } from "@/domain/watch/watchSync";
import { workoutListSchema } from "@/domain/workouts/workout";

import type { SessionRecord } from "../storage/sessions/sessionRepository";
import { encodedTimelineSchema, encodeTimeline } from "../storage/sessions/timelineEncoding";

// A backup is JSON Lines: a signature, a header, and one line per session.
const SIGNATURE = { format: "staka-backup", version: 1 } as const;

const signatureSchema = z.object({ format: z.literal(SIGNATURE.format), version: z.int().min(1) });

const headerSchema = z.object({
  createdAt: z.iso.datetime(),
  /** Exposes a file that was cut off between two lines. */
  sessionCount: z.int().nonnegative(),
  settings: settingsSchema,
  workouts: workoutListSchema,
  watchBaseline: watchSyncSchema.shape.baseline,
});

const entrySchema = z.object({
  // A workout ID is valid only in the health store of the phone that wrote it.
  session: sessionSchema.omit({ healthWorkoutId: true }).extend({ state: z.literal("saved") }),
  timeline: encodedTimelineSchema.nullable(),
});

const envelopeSchema = z.object({ crc32: z.int(), data: z.looseObject({}) });

export type BackupHeader = z.infer<typeof headerSchema>;
export type BackupEntry = z.infer<typeof entrySchema>;

function getChecksum(json: string): number {
  return CRC32.str(json) >>> 0;
}

function formatLine(data: object): string {
  const json = JSON.stringify(data);
  return `{"crc32":${getChecksum(json)},"data":${json}}\n`;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseLine<Data>(schema: z.ZodType<Data>, text: string, line: number): Data {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  const isIntact = envelope && envelope.crc32 === getChecksum(JSON.stringify(envelope.data));
  const data = isIntact ? schema.safeParse(envelope.data).data : undefined;
  if (data === undefined) throw new FileError({ code: "damagedBackup", line });
  return data;
}

export function formatBackupStart(header: BackupHeader): string {
  return `${JSON.stringify(SIGNATURE)}\n${formatLine(headerSchema.parse(header))}`;
}

export function formatBackupEntry({ session, timeline }: SessionRecord): string {
  const { healthWorkoutId, ...portableSession } = session;
  return formatLine({
    session: { ...portableSession, state: "saved" },
    timeline: timeline && encodeTimeline(timeline),
  } satisfies BackupEntry);
}

export function assertSignature(text: string): void {
  const signature = signatureSchema.safeParse(parseJson(text)).data;
  if (!signature) throw new FileError({ code: "notBackup" });
  if (signature.version > SIGNATURE.version) throw new FileError({ code: "newerBackup" });
}

export function parseBackupHeader(text: string, line: number): BackupHeader {
  return parseLine(headerSchema, text, line);
}

export function parseBackupEntry(text: string, line: number): BackupEntry {
  return parseLine(entrySchema, text, line);
}
