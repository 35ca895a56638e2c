import { z } from "zod";

import { plannedSegmentSchema as storedSegmentSchema } from "@/domain/session/timelineSchema";

import { MAX_STROKE_LENGTH_M, MIN_STROKE_LENGTH_M } from "./strokeLength";

export const PROTOCOL_VERSION = 1;

export type DecodeError = "malformed" | "unsupportedVersion";
export type DecodeResult<Value> =
  { value: Value; error: null } | { value: null; error: DecodeError };

/** Swift's and Gson's encoders omit a null field, so an absent field is read as null. */
export function allowNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const versionSchema = z.literal(PROTOCOL_VERSION);
/** Both devices use the ID as a file name. */
export const sessionIdSchema = z.string().regex(/^[\w-]{1,64}$/);
export const amountSchema = z.number().nonnegative();
export const countSchema = z.int().nonnegative();
export const baselineSchema = allowNull(z.number().positive());
export const strokeLengthSchema = z.number().min(MIN_STROKE_LENGTH_M).max(MAX_STROKE_LENGTH_M);

export const plannedSegmentSchema = storedSegmentSchema.extend({
  targetPaceSeconds: allowNull(z.number().positive()),
  targetSpm: allowNull(z.number().positive()),
});

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const envelopeSchema = z.object({ version: z.int() });

export function decodeVersioned<Value>(
  schema: z.ZodType<Value>,
  text: string,
): DecodeResult<Value> {
  const json = parseJson(text);
  const version = envelopeSchema.safeParse(json).data?.version;
  if (version !== undefined && version !== PROTOCOL_VERSION) {
    return { value: null, error: "unsupportedVersion" };
  }
  const result = schema.safeParse(json);
  return result.success ? { value: result.data, error: null } : { value: null, error: "malformed" };
}
