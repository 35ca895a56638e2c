import { z } from "zod";

import { roundTo } from "@/domain/session/arithmetic";
import type { Session } from "@/domain/session/session";
import type { RecordingDocument } from "@watch/recordingDocument";

/** Bounds the size of a `context` message. */
const MAX_RECEIPT_COUNT = 100;

const baselineSchema = z.number().positive().nullable();

const receiptSchema = z.object({
  sessionId: z.string(),
  /** The baseline that yields the session's current distance. */
  baseline: baselineSchema,
  isEnergyEstimated: z.boolean(),
  correctedDistanceM: z.number().positive().nullable(),
});

export const watchSyncSchema = z.object({
  /** Null until a recording has calibrated one. */
  baseline: baselineSchema,
  /** The acknowledged recordings, newest first. */
  receipts: z.array(receiptSchema),
  /** An acknowledged recording that awaits Save or Discard. Its file is the only copy. */
  reviewSessionId: z.string().nullable(),
});

/** What the phone stores about the watch. */
export type WatchSync = z.infer<typeof watchSyncSchema>;
type Receipt = z.infer<typeof receiptSchema>;

export const EMPTY_WATCH_SYNC: WatchSync = { baseline: null, receipts: [], reviewSessionId: null };

export function findReceipt({ receipts }: WatchSync, sessionId: string): Receipt | undefined {
  return receipts.find((receipt) => receipt.sessionId === sessionId);
}

/** Acknowledges `document`, from which `session` was replayed, and adopts a first baseline. */
export function addReceipt(
  sync: WatchSync,
  { header, calibratedBaseline, events }: RecordingDocument,
  session: Session,
): WatchSync {
  if (findReceipt(sync, header.sessionId)) return sync;
  const receipt = {
    sessionId: header.sessionId,
    baseline: header.baseline ?? calibratedBaseline,
    isEnergyEstimated: !events.some(
      (event) => event.type === "energy" && roundTo(event.activeKcal, 1) === session.kcal,
    ),
    correctedDistanceM: null,
  };
  return {
    ...sync,
    baseline: sync.baseline ?? calibratedBaseline,
    receipts: [receipt, ...sync.receipts].slice(0, MAX_RECEIPT_COUNT),
  };
}

/**
 * Adopts the baseline at which `session` would have measured `distanceM`. It is derived from the
 * session's own baseline, so correcting two sessions with the same error does not apply it twice.
 */
export function addCorrection(sync: WatchSync, session: Session, distanceM: number): WatchSync {
  const receipt = findReceipt(sync, session.id);
  if (!receipt) return sync;
  const baseline = receipt.baseline && (receipt.baseline * session.distanceM) / distanceM;
  const corrected = { ...receipt, baseline, correctedDistanceM: distanceM };
  return {
    ...sync,
    baseline: baseline ?? sync.baseline,
    receipts: sync.receipts.map((each) => (each === receipt ? corrected : each)),
  };
}

/** Keeps the acknowledged IDs, so that a deleted session does not return with a repeated transfer. */
export function removeMeasurements(sync: WatchSync): WatchSync {
  const receipts = sync.receipts.map((receipt) => ({
    ...receipt,
    baseline: null,
    correctedDistanceM: null,
  }));
  return { ...sync, baseline: null, receipts };
}
