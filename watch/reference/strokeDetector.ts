export const WRISTS = ["left", "right"] as const;
export type Wrist = (typeof WRISTS)[number];

/**
 * Acceleration without gravity (`a`) and gravity (`g`) in m/s², with Core Motion's signs: gravity
 * points to the ground, and on the left wrist x points from the elbow to the hand.
 */
export interface MotionSample {
  /** The sensor's own timestamp, with any origin. */
  timeSeconds: number;
  ax: number;
  ay: number;
  az: number;
  gx: number;
  gy: number;
  gz: number;
}

export interface DetectedStroke {
  /** Time since the previous stroke, or null for the first stroke after a break. */
  periodSeconds: number | null;
  /** Peak downward acceleration × period², in meters. Null when `periodSeconds` is null. */
  normalizedPeakAcceleration: number | null;
}

export interface StrokeDetector {
  /** Returns two strokes when the second one confirms the first. */
  addSample(sample: MotionSample): DetectedStroke[];
}

// docs/watch-estimate.md explains each parameter.
const BIAS_TIME_CONSTANT_SECONDS = 5;
const VELOCITY_TIME_CONSTANT_SECONDS = 1;
const ENVELOPE_TIME_CONSTANT_SECONDS = 3;
const ACCELERATION_TIME_CONSTANT_SECONDS = 0.05;
const MIN_SPEED_THRESHOLD_MPS = 0.45;
const ENVELOPE_THRESHOLD_RATIO = 0.35;
const REARM_THRESHOLD_RATIO = 0.5;
const MIN_TRAVEL_M = 0.25;
const MIN_FOREARM_ELEVATION_SINE = 0.3;
const FOREARM_WINDOW_SECONDS = 1.5;
const MIN_PERIOD_SECONDS = 0.8;
const MAX_PERIOD_SECONDS = 5;
const MAX_SAMPLE_INTERVAL_SECONDS = 0.5;

const FIRST_STROKE: DetectedStroke = { periodSeconds: null, normalizedPeakAcceleration: null };

/** Counts downward swings of a raised arm, from the wrist's vertical velocity. */
export function createStrokeDetector(wrist: Wrist): StrokeDetector {
  // Mirroring negates x in both vectors. Their dot product is unchanged, so only the gate uses it.
  const mirrorSign = wrist === "right" ? -1 : 1;

  let previousTimeSeconds = -Infinity;
  let bias = 0;
  let velocityMps = 0;
  let envelopeMps = 0;
  let smoothedAcceleration = 0;
  let peakAcceleration = 0;
  let travelM = 0;
  let peakSpeedMps = 0;
  let isArmed = true;
  let forearmRaisedAtSeconds = -Infinity;
  let forearmLoweredAtSeconds = -Infinity;
  let isFirstStrokePending = false;
  let strokeAtSeconds = -Infinity;
  let previousPeriodSeconds = Infinity;

  function updateFilters(upwardAcceleration: number, intervalSeconds: number): void {
    bias += ((upwardAcceleration - bias) * intervalSeconds) / BIAS_TIME_CONSTANT_SECONDS;
    const acceleration = upwardAcceleration - bias;
    velocityMps += (acceleration - velocityMps / VELOCITY_TIME_CONSTANT_SECONDS) * intervalSeconds;
    const envelopeDecay = 1 - intervalSeconds / ENVELOPE_TIME_CONSTANT_SECONDS;
    envelopeMps = Math.max(Math.abs(velocityMps), envelopeMps * envelopeDecay);

    const smoothing = intervalSeconds / (ACCELERATION_TIME_CONSTANT_SECONDS + intervalSeconds);
    smoothedAcceleration += (acceleration - smoothedAcceleration) * smoothing;
    peakAcceleration = Math.max(peakAcceleration, -smoothedAcceleration);

    const isMovingDown = velocityMps < 0;
    travelM = isMovingDown ? travelM - velocityMps * intervalSeconds : 0;
    peakSpeedMps = isMovingDown ? Math.max(peakSpeedMps, -velocityMps) : 0;
  }

  function detectDownswing(): boolean {
    const thresholdMps = Math.max(MIN_SPEED_THRESHOLD_MPS, ENVELOPE_THRESHOLD_RATIO * envelopeMps);
    if (!isArmed && velocityMps > REARM_THRESHOLD_RATIO * thresholdMps) {
      isArmed = true;
      peakAcceleration = 0;
    }
    if (!isArmed || peakSpeedMps <= thresholdMps || travelM < MIN_TRAVEL_M) return false;
    isArmed = false;
    return true;
  }

  function acceptDownswing(timeSeconds: number): DetectedStroke[] {
    const periodSeconds = timeSeconds - strokeAtSeconds;
    if (periodSeconds < MIN_PERIOD_SECONDS) return [];
    if (timeSeconds - forearmRaisedAtSeconds > FOREARM_WINDOW_SECONDS) return [];

    // The shorter of two periods, so that one hesitation does not count as a harder pull.
    const cycleSeconds = Math.min(periodSeconds, previousPeriodSeconds);
    const confirmedStrokes = isFirstStrokePending ? [FIRST_STROKE] : [];
    strokeAtSeconds = timeSeconds;
    previousPeriodSeconds = periodSeconds;
    isFirstStrokePending = periodSeconds > MAX_PERIOD_SECONDS;
    if (isFirstStrokePending) return confirmFirstStroke();
    const normalizedPeakAcceleration = peakAcceleration * cycleSeconds * cycleSeconds;
    return [...confirmedStrokes, { periodSeconds, normalizedPeakAcceleration }];
  }

  /** Sitting down is a single downswing too, but the forearm does not rotate through it. */
  function confirmFirstStroke(): DetectedStroke[] {
    if (!isFirstStrokePending) return [];
    if (Math.abs(strokeAtSeconds - forearmLoweredAtSeconds) > FOREARM_WINDOW_SECONDS) return [];
    isFirstStrokePending = false;
    return [FIRST_STROKE];
  }

  return {
    addSample({ timeSeconds, ax, ay, az, gx, gy, gz }) {
      const gravity = Math.sqrt(gx * gx + gy * gy + gz * gz);
      const upwardAcceleration = (ax * gx + ay * gy + az * gz) / gravity;
      const intervalSeconds = timeSeconds - previousTimeSeconds;
      if (!Number.isFinite(upwardAcceleration) || !(intervalSeconds > 0)) return [];

      previousTimeSeconds = timeSeconds;
      const elevationSine = (-mirrorSign * gx) / gravity;
      if (elevationSine > MIN_FOREARM_ELEVATION_SINE) forearmRaisedAtSeconds = timeSeconds;
      if (elevationSine < -MIN_FOREARM_ELEVATION_SINE) forearmLoweredAtSeconds = timeSeconds;
      if (intervalSeconds > MAX_SAMPLE_INTERVAL_SECONDS) {
        velocityMps = 0;
        return [];
      }
      updateFilters(upwardAcceleration, intervalSeconds);
      return detectDownswing() ? acceptDownswing(timeSeconds) : confirmFirstStroke();
    },
  };
}
