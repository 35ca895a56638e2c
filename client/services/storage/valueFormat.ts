import { z } from "zod";

export interface ValueFormat<Value> {
  version: number;
  /** Validates the parsed JSON. Its output must also be valid input. */
  schema: z.ZodType<Value>;
}

export type ParseResult<Value> =
  { status: "valid"; value: Value } | { status: "invalid" | "newerVersion" };

// Android cannot read back a value over 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
const MAX_TEXT_LENGTH = 650_000;

const envelopeSchema = z.object({ version: z.int(), value: z.unknown() });

/** Throws for a value that could not be read back. */
export function serializeValue<Value>(format: ValueFormat<Value>, value: Value): string {
  const text = JSON.stringify({ version: format.version, value: format.schema.parse(value) });
  if (text.length > MAX_TEXT_LENGTH) {
    throw new RangeError(`Serialized length ${text.length} exceeds ${MAX_TEXT_LENGTH}`);
  }
  return text;
}

export function parseValue<Value>(format: ValueFormat<Value>, text: string): ParseResult<Value> {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.version > format.version) return { status: "newerVersion" };
    if (envelope.version < format.version) return { status: "invalid" };
    return { status: "valid", value: format.schema.parse(envelope.value) };
  } catch {
    return { status: "invalid" };
  }
}
