import type { MotionSample, Wrist } from "@watch/strokeDetector";

export interface StrokeStyle {
  spm: number;
  /** Vertical travel of the wrist. */
  travelM: number;
  /** The downward drive's share of a stroke. A harder pull has a smaller one. */
  driveRatio: number;
}

export interface FakeWrist {
  /** Starts `count` strokes after the current one. Infinity keeps going, and 0 stops. */
  performStrokes(count: number, style?: Partial<StrokeStyle>): void;
  /** `timeSeconds` must increase from call to call. */
  readSample(timeSeconds: number): MotionSample;
  /** Strokes begun so far. */
  getStrokeCount(): number;
  isStroking(): boolean;
}

const DEFAULT_STYLE: StrokeStyle = { spm: 40, travelM: 1, driveRatio: 0.42 };
const GRAVITY_MPS2 = 9.81;
const NOISE_MPS2 = 0.4;
const LOWEST_ELEVATION_RADIANS = -1.2;
const ELEVATION_RANGE_RADIANS = 2.1;

interface ArmPose {
  /** 0 with the arm down, 1 at the top. */
  heightRatio: number;
  upwardAcceleration: number;
}

/** A stroke is two half cosines: the recovery upward, then the drive downward. */
function getArmPose({ spm, travelM, driveRatio }: StrokeStyle, elapsedSeconds: number): ArmPose {
  const driveSeconds = (60 / spm) * driveRatio;
  const recoverySeconds = 60 / spm - driveSeconds;
  const isDriving = elapsedSeconds >= recoverySeconds;
  const angularSpeed = Math.PI / (isDriving ? driveSeconds : recoverySeconds);
  const cosine = -Math.cos(angularSpeed * (elapsedSeconds - recoverySeconds));
  return {
    heightRatio: (1 - cosine) / 2,
    upwardAcceleration: (travelM / 2) * angularSpeed ** 2 * cosine,
  };
}

/** Synthetic double-poling, as the motion sensors of a watch on `wrist` report it. */
export function createFakeWrist(wrist: Wrist): FakeWrist {
  const mirrorSign = wrist === "right" ? -1 : 1;
  let nextStyle = DEFAULT_STYLE;
  let remainingCount = 0;
  let strokeCount = 0;
  let stroke: { style: StrokeStyle; startSeconds: number } | null = null;
  let noiseState = 1;

  // The Park-Miller generator, so that every run has the same noise.
  function getNoise(): number {
    noiseState = (noiseState * 16_807) % 2_147_483_647;
    return (noiseState / 2_147_483_647 - 0.5) * 2 * NOISE_MPS2;
  }

  function advanceStroke(timeSeconds: number): void {
    const endSeconds = stroke ? stroke.startSeconds + 60 / stroke.style.spm : timeSeconds;
    if (timeSeconds < endSeconds) return;
    stroke = remainingCount > 0 ? { style: nextStyle, startSeconds: endSeconds } : null;
    if (!stroke) return;
    remainingCount -= 1;
    strokeCount += 1;
  }

  return {
    performStrokes(count, style) {
      remainingCount = count;
      nextStyle = { ...DEFAULT_STYLE, ...style };
    },
    readSample(timeSeconds) {
      advanceStroke(timeSeconds);
      const { heightRatio, upwardAcceleration } = stroke
        ? getArmPose(stroke.style, timeSeconds - stroke.startSeconds)
        : { heightRatio: 0, upwardAcceleration: 0 };
      const elevation = LOWEST_ELEVATION_RADIANS + ELEVATION_RANGE_RADIANS * heightRatio;
      const downX = -mirrorSign * Math.sin(elevation);
      const downZ = -Math.cos(elevation);
      return {
        timeSeconds,
        ax: upwardAcceleration * downX + getNoise(),
        ay: getNoise(),
        az: upwardAcceleration * downZ + getNoise(),
        gx: GRAVITY_MPS2 * downX,
        gy: 0,
        gz: GRAVITY_MPS2 * downZ,
      };
    },
    getStrokeCount: () => strokeCount,
    isStroking: () => stroke !== null || remainingCount > 0,
  };
}
