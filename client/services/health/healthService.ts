import type { ActivityRings } from "@/domain/health/activityRings";
import type { HealthAccess } from "@/domain/health/healthAccess";
import type { HealthWorkout, TimedValue } from "@/domain/health/healthWorkout";
import type { EnergySample } from "@/domain/health/watchEnergy";
import type { TimeRange } from "@/domain/session/timeRange";
import type { Unsubscribe } from "@/utils/emitter";

export type HealthProvider = "appleHealth" | "healthConnect";

/** The phone's health store. A read without permission gives no data and does not reject. */
export interface HealthService {
  provider: HealthProvider;
  getAccess(): Promise<HealthAccess>;
  /** Shows the system's permission sheet, if the system still allows that. */
  requestPermissions(): Promise<HealthAccess>;
  /** Opens the app in which the athlete changes permissions, or its page in the store. */
  openSettings(): Promise<void>;
  /**
   * Writes the permitted parts of `workout` in place of any earlier write for its session, and
   * resolves to the health store's workout ID. A rejection can leave some parts written.
   */
  saveWorkout(workout: HealthWorkout): Promise<string>;
  /** Removes everything written for `sessionId`, and also resolves when there is nothing. */
  deleteWorkout(sessionId: string): Promise<void>;
  /** Whether `error` from `saveWorkout` means that the same workout can never be written. */
  isInvalidDataError(error: unknown): boolean;
  /** Emits the newest heart rate in bpm, which can be old or emitted before. */
  subscribeHeartRate(listener: (heartRate: TimedValue) => void): Unsubscribe;
  readWeightKg(): Promise<number | null>;
  /** The active energy samples from a watch that overlap `range`. */
  readWatchEnergy(range: TimeRange): Promise<EnergySample[]>;
  /** Always null on Android. */
  readActivityRings(): Promise<ActivityRings | null>;
}
