import { roundTo } from "@/domain/session/arithmetic";
import { estimateKcal, estimatePowerW } from "@/domain/session/calories";
import { findFastestWindows } from "@/domain/session/fastestWindow";
import { MIN_SESSION_DISTANCE_M } from "@/domain/session/minimumLength";
import type { RecordedSession } from "@/domain/session/recordedSession";
import type { Session, WatchEstimate } from "@/domain/session/session";
import type { Gap, Timeline, TimelinePoint } from "@/domain/session/timeline";
import type { NumberRange } from "@/domain/settings/settings";
import type { RecordingDocument } from "@watch/recordingDocument";
import { MAX_STROKE_LENGTH_M, MIN_STROKE_LENGTH_M } from "@watch/strokeLength";

const UNCALIBRATED_ESTIMATE: WatchEstimate = { baseline: null, isEnergyEstimated: true };

/** `session` is the replay of `document`. */
export function getWatchEstimate(document: RecordingDocument, session: Session): WatchEstimate {
  const { header, calibratedBaseline, events } = document;
  const isEnergyMeasured = events.some(
    (event) => event.type === "energy" && roundTo(event.activeKcal, 1) === session.kcal,
  );
  return { baseline: header.baseline ?? calibratedBaseline, isEnergyEstimated: !isEnergyMeasured };
}

/** The whole meters that the session's strokes can have covered, and that can be saved. */
export function getCorrectionRange({ strokes }: Pick<Session, "strokes">): NumberRange {
  return {
    min: Math.max(MIN_SESSION_DISTANCE_M, Math.ceil(strokes * MIN_STROKE_LENGTH_M)),
    max: Math.floor(strokes * MAX_STROKE_LENGTH_M),
  };
}

function scaleTimeline(timeline: Timeline, factor: number): Timeline {
  const { samples, segments, pauses, gaps, motionEdges } = timeline;
  const scaleSample = (value: number): number => roundTo(value * factor, 2);

  function scalePoint({ seconds, distanceM }: TimelinePoint): TimelinePoint {
    return { seconds, distanceM: distanceM * factor };
  }

  function scaleSpan<Span extends Gap>(span: Span): Span {
    return { ...span, start: scalePoint(span.start), end: scalePoint(span.end) };
  }

  return {
    ...timeline,
    samples: {
      ...samples,
      distanceM: samples.distanceM.map(scaleSample),
      speedMps: samples.speedMps.map(scaleSample),
    },
    segments: segments.map(scaleSpan),
    pauses: pauses.map((pause) => ({
      ...pause,
      position: scalePoint(pause.position),
      coastDistanceM: pause.coastDistanceM * factor,
    })),
    gaps: gaps.map(scaleSpan),
    motionEdges: motionEdges.map(scalePoint),
  };
}

/** The part of the calorie estimate that depends on speed. */
function getWorkKcal({ samples }: Timeline): number {
  return samples.speedMps.reduce(
    (sum, speedMps) => sum + estimateKcal(estimatePowerW(speedMps), 0, 1),
    0,
  );
}

/**
 * Scales every distance of a watch session so that it totals `distanceM`. Times do not change. The
 * new baseline follows from the session's own, so two sessions with the same error apply it once.
 */
export function correctDistance(
  { session, timeline }: RecordedSession,
  distanceM: number,
): RecordedSession {
  const { baseline, isEnergyEstimated } = session.watchEstimate ?? UNCALIBRATED_ESTIMATE;
  // `session.distanceM` is rounded, which could leave a 2,000 m piece a fraction short of its best.
  const exactDistanceM = timeline.segments.at(-1)?.end.distanceM ?? session.distanceM;
  const factor = distanceM / exactDistanceM;
  const scaledTimeline = scaleTimeline(timeline, factor);
  const addedKcal = isEnergyEstimated ? getWorkKcal(scaledTimeline) - getWorkKcal(timeline) : 0;
  return {
    session: {
      ...session,
      distanceM,
      workDistanceM: roundTo((distanceM * session.workDistanceM) / session.distanceM, 3),
      kcal: roundTo(Math.max(0, session.kcal + addedKcal), 1),
      fastestWindows: findFastestWindows(scaledTimeline),
      watchEstimate: { baseline: baseline && baseline / factor, isEnergyEstimated },
    },
    timeline: scaledTimeline,
  };
}
