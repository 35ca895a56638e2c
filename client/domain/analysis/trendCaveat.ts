import type { Session } from "@/domain/session/session";

import { getSessionKind } from "./sessionKind";

/** Why the pace of `sessions` can change without a change in fitness. */
export function findTrendCaveat(
  sessions: readonly Session[],
): "mixedSources" | "mixedKinds" | null {
  if (new Set(sessions.map(({ source }) => source)).size > 1) return "mixedSources";
  return new Set(sessions.map(getSessionKind)).size > 1 ? "mixedKinds" : null;
}
