import { z } from "zod";

import { SESSION_STATES } from "@/domain/session/sessionState";

import { WRISTS } from "./strokeDetector";
import {
  allowNull,
  amountSchema,
  baselineSchema,
  countSchema,
  type DecodeResult,
  decodeVersioned,
  plannedSegmentSchema,
  PROTOCOL_VERSION,
  sessionIdSchema,
  strokeLengthSchema,
  versionSchema,
} from "./wireFormat";

const commandSchema = z.enum(["pause", "resume", "stop"]);

const liveStatsSchema = z.object({
  state: z.enum(SESSION_STATES),
  movingSeconds: amountSchema,
  distanceM: amountSchema,
  strokes: countSchema,
  /** Seconds per 500 m: of the latest strokes, and of all work segments. */
  paceSeconds: allowNull(amountSchema),
  averagePaceSeconds: allowNull(amountSchema),
  spm: allowNull(amountSchema),
  hr: allowNull(countSchema),
  activeKcal: allowNull(amountSchema),
  /** Null in a free session. `remainingAmount` has the unit of `plan.goal`. */
  segment: allowNull(
    z.object({
      index: countSchema,
      count: countSchema,
      plan: plannedSegmentSchema,
      remainingAmount: amountSchema,
    }),
  ),
});

const phoneContextSchema = z.object({
  wrist: z.enum(WRISTS),
  autoPause: z.boolean(),
  weightKg: z.number().positive(),
  baseline: baselineSchema,
  usualStrokeLengthM: strokeLengthSchema,
  /** The local day of `todayDistanceM`, as days since 1970-01-01. */
  epochDay: z.int(),
  todayDistanceM: amountSchema,
  /** The acknowledgement: the watch deletes these recordings. */
  acknowledgedSessionIds: z.array(z.string()),
});

const sessionSetupSchema = z.object({
  plan: z.array(plannedSegmentSchema),
  /** The phone's own data, such as a race's ghost. The watch returns it unchanged. */
  metadata: allowNull(z.string()),
});

const envelope = z.object({ version: versionSchema, sequence: countSchema });
const sessionEnvelope = envelope.extend({ sessionId: sessionIdSchema });
const commandMessage = sessionEnvelope.extend({
  type: z.literal("command"),
  command: commandSchema,
});

const phoneMessageSchema = z.discriminatedUnion("type", [
  envelope.extend({ type: z.literal("context"), context: phoneContextSchema }),
  sessionEnvelope.extend({ type: z.literal("start"), setup: sessionSetupSchema }),
  sessionEnvelope.extend({ type: z.literal("monitorStatus"), stats: liveStatsSchema }),
  commandMessage,
]);

const watchMessageSchema = z.discriminatedUnion("type", [
  envelope.extend({ type: z.literal("contextRequest") }),
  sessionEnvelope.extend({ type: z.literal("startRequest") }),
  sessionEnvelope.extend({
    type: z.literal("watchStatus"),
    stats: liveStatsSchema,
    startedAtEpochMs: countSchema,
    metadata: allowNull(z.string()),
  }),
  sessionEnvelope.extend({ type: z.literal("heartRate"), hr: allowNull(countSchema) }),
  commandMessage,
]);

export type Command = z.infer<typeof commandSchema>;
export type LiveStats = z.infer<typeof liveStatsSchema>;
export type PhoneContext = z.infer<typeof phoneContextSchema>;
export type SessionSetup = z.infer<typeof sessionSetupSchema>;
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;
export type WatchMessage = z.infer<typeof watchMessageSchema>;

/** A message without the fields that `encodeMessage` adds. */
export type MessageBody<Message> = Message extends unknown
  ? Omit<Message, "version" | "sequence">
  : never;

export function encodeMessage(
  body: MessageBody<PhoneMessage | WatchMessage>,
  sequence: number,
): string {
  return JSON.stringify({ version: PROTOCOL_VERSION, sequence, ...body });
}

export function decodePhoneMessage(text: string): DecodeResult<PhoneMessage> {
  return decodeVersioned(phoneMessageSchema, text);
}

export function decodeWatchMessage(text: string): DecodeResult<WatchMessage> {
  return decodeVersioned(watchMessageSchema, text);
}

/** Following the system time keeps the sequence increasing across restarts and reinstalls. */
export function getNextSequence(previousSequence: number, epochMs: number): number {
  return Math.max(previousSequence + 1, Math.floor(epochMs));
}

/** A sequence further behind comes from a sender that restarted after its clock was set back. */
const MAX_MESSAGE_DELAY_MS = 60_000;

/** The returned function refuses a duplicate, and a message that another of its type has overtaken. */
export function createSequenceFilter(): (message: PhoneMessage | WatchMessage) => boolean {
  const sequenceByType = new Map<string, number>();
  return ({ type, sequence }) => {
    const delayMs = (sequenceByType.get(type) ?? -1) - sequence;
    if (delayMs >= 0 && delayMs <= MAX_MESSAGE_DELAY_MS) return false;
    sequenceByType.set(type, sequence);
    return true;
  };
}
