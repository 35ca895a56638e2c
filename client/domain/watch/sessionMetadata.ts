import type { z } from "zod";

import { recordingStateSchema } from "@/domain/recording/recording";
import { parseJson } from "@watch/wireFormat";

const metadataSchema = recordingStateSchema.shape.options.pick({
  title: true,
  arcadeTarget: true,
  ghost: true,
  plan: true,
});

/** What the phone needs to display and store a session, carried in the protocol's `metadata`. */
export type SessionMetadata = z.infer<typeof metadataSchema>;

const FREE_SESSION: SessionMetadata = { title: "", arcadeTarget: null, ghost: null, plan: [] };

export function encodeMetadata({ title, arcadeTarget, ghost, plan }: SessionMetadata): string {
  return JSON.stringify({ title, arcadeTarget, ghost, plan });
}

/** Absent or invalid `text` gives a free session, so that the distance is never lost. */
export function decodeMetadata(text: string | null): SessionMetadata {
  return metadataSchema.safeParse(parseJson(text ?? "")).data ?? FREE_SESSION;
}
