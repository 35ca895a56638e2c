import { z } from "zod";

// The control panel imports this file, so it must stay free of Node modules.

export const STAND_IN_PORT = 8090;

/** A request with this header, in epoch milliseconds, first sets the control `epochMs`. */
export const TIME_HEADER = "X-Stand-In-Time";

export const RIVAL_NICKNAME = "Polar Fox 7";
/** The rival's open challenge: 2,000 m on a monitor. */
export const RIVAL_CHALLENGE_CODE = "SKATE7";
/** The rival joins an unanswered challenge once it is this old, by the stand-in's time. */
export const RIVAL_RESPONSE_DELAY_MS = 30_000;

export const FAILURE_MODES = [
  "none",
  "unavailable",
  "rateLimited",
  "refused",
  "disconnected",
] as const;

export const controlsSchema = z.strictObject({
  latencyMs: z.int().min(0).max(60_000),
  /** Answers 503, 429 or 400, or closes the connection. */
  failureMode: z.enum(FAILURE_MODES),
  /** The stand-in's time, which stays at this value. Null follows the system clock. */
  epochMs: z.number().min(0).max(Date.UTC(9999, 0)).nullable(),
  /** The rival's seconds per 500 m. With null, the rival answers no challenge. */
  rivalPaceSeconds: z.number().min(85).max(600).nullable(),
});

export type StandInControls = z.infer<typeof controlsSchema>;

export const DEFAULT_CONTROLS: StandInControls = {
  latencyMs: 0,
  failureMode: "none",
  epochMs: null,
  rivalPaceSeconds: 121.3,
};

/** The API's base URL for one namespace, which has its own data and controls. */
export function getNamespaceUrl(origin: string, namespace: string): string {
  return `${origin}/namespaces/${encodeURIComponent(namespace)}`;
}
