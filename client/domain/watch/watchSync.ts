import { z } from "zod";

import type { Session } from "@/domain/session/session";
import type { RecordingDocument } from "@watch/recordingDocument";

/** Bounds the size of a `context` message. */
const MAX_ACKNOWLEDGED_COUNT = 100;

const reviewSchema = z.object({
  sessionId: z.string(),
  correctedDistanceM: z.number().positive().nullable(),
});

export const watchSyncSchema = z.object({
  /** Null until a recording has calibrated one. */
  baseline: z.number().positive().nullable(),
  /** Newest first. */
  acknowledgedSessionIds: z.array(z.string()),
  /** The acknowledged recordings that await Save or Discard. Their files are the only copies. */
  reviews: z.array(reviewSchema),
  /** The session that the phone stopped last. A disconnected watch has not received that Stop. */
  stoppedSessionId: z.string().nullable(),
});

/** What the phone stores about the watch. */
export type WatchSync = z.infer<typeof watchSyncSchema>;
type Review = z.infer<typeof reviewSchema>;

export const EMPTY_WATCH_SYNC: WatchSync = {
  baseline: null,
  acknowledgedSessionIds: [],
  reviews: [],
  stoppedSessionId: null,
};

export function isAcknowledged(sync: WatchSync, sessionId: string): boolean {
  return sync.acknowledgedSessionIds.includes(sessionId);
}

export function addAcknowledgedId(sync: WatchSync, sessionId: string): WatchSync {
  if (isAcknowledged(sync, sessionId)) return sync;
  const sessionIds = [sessionId, ...sync.acknowledgedSessionIds];
  return { ...sync, acknowledgedSessionIds: sessionIds.slice(0, MAX_ACKNOWLEDGED_COUNT) };
}

/** Acknowledges `document`, and adopts its baseline if none is stored. */
export function addAcknowledgement(sync: WatchSync, document: RecordingDocument): WatchSync {
  const { sessionId } = document.header;
  if (isAcknowledged(sync, sessionId)) return sync;
  const baseline = sync.baseline ?? document.calibratedBaseline;
  return { ...addAcknowledgedId(sync, sessionId), baseline };
}

export function findReview({ reviews }: WatchSync, sessionId: string): Review | undefined {
  return reviews.find((review) => review.sessionId === sessionId);
}

export function addReview(sync: WatchSync, sessionId: string): WatchSync {
  if (findReview(sync, sessionId)) return sync;
  return { ...sync, reviews: [...sync.reviews, { sessionId, correctedDistanceM: null }] };
}

export function removeReview(sync: WatchSync, sessionId: string): WatchSync {
  if (!findReview(sync, sessionId)) return sync;
  return { ...sync, reviews: sync.reviews.filter((review) => review.sessionId !== sessionId) };
}

/** Adopts the baseline of `correctedSession`, and keeps its distance while it is in review. */
export function addCorrection(sync: WatchSync, correctedSession: Session): WatchSync {
  const { id, distanceM, watchEstimate } = correctedSession;
  return {
    ...sync,
    baseline: watchEstimate?.baseline ?? sync.baseline,
    reviews: sync.reviews.map((review) =>
      review.sessionId === id ? { ...review, correctedDistanceM: distanceM } : review,
    ),
  };
}

export function setStoppedSession(sync: WatchSync, stoppedSessionId: string): WatchSync {
  return sync.stoppedSessionId === stoppedSessionId ? sync : { ...sync, stoppedSessionId };
}

/** Keeps the acknowledged IDs, so that a deleted session does not return with a repeated transfer. */
export function removeMeasurements(sync: WatchSync): WatchSync {
  return { ...sync, baseline: null, reviews: [] };
}
