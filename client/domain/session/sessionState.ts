export const SESSION_STATES = [
  "idle",
  "running",
  "autoPaused",
  "paused",
  "finished",
  "saved",
  "discarded",
] as const;

export type SessionState = (typeof SESSION_STATES)[number];

export type SessionTrigger =
  "start" | "strokeTimeout" | "stroke" | "pause" | "resume" | "stop" | "save" | "discard";

/** Time without a stroke after which a running session pauses automatically. */
export const STROKE_TIMEOUT_MS = 5_000;

const TRANSITIONS: Record<SessionState, Partial<Record<SessionTrigger, SessionState>>> = {
  idle: { start: "running" },
  running: { strokeTimeout: "autoPaused", pause: "paused", stop: "finished" },
  autoPaused: { stroke: "running", pause: "paused", stop: "finished" },
  paused: { resume: "running", stop: "finished" },
  finished: { save: "saved", discard: "discarded" },
  saved: {},
  discarded: {},
};

/** Returns `state` unchanged when `trigger` does not apply to it. */
export function getNextState(state: SessionState, trigger: SessionTrigger): SessionState {
  return TRANSITIONS[state][trigger] ?? state;
}

export function isInProgress(state: SessionState): boolean {
  return state === "running" || state === "autoPaused" || state === "paused";
}
