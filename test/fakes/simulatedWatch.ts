import { clamp } from "@/domain/session/arithmetic";
import type { Clock } from "@/services/clock/clock";
import type { Unsubscribe } from "@/utils/emitter";
import type { Wrist } from "@watch/strokeDetector";
import { createWatchController, type WatchController } from "@watch/watchController";
import type { Haptic, WatchPlatform } from "@watch/watchPlatform";

import { createFakeRandomSource } from "./fakeRandomSource";
import { createFakeWatchPlatform } from "./fakeWatchPlatform";
import { createFakeWatchTransport, type FakeWatchTransport } from "./fakeWatchTransport";
import { createFakeWrist } from "./fakeWrist";
import type { SimulatedAthlete } from "./simulatedAthlete";

/** Returns the delay of each delivery of one transmission: none drops it, and two repeat it. */
export type DeliveryPolicy = () => readonly number[];

type WatchControls = Pick<
  WatchController,
  "pressStart" | "pressCommand" | "pressDismiss" | "getScreen"
>;

/** The reference controller on the athlete's wrist. It is not paired at first. */
export interface SimulatedWatch extends WatchControls {
  transport: FakeWatchTransport;
  setPaired(isPaired: boolean): void;
  isPaired(): boolean;
  setInRange(isInRange: boolean): void;
  isInRange(): boolean;
  /** The wrist that wears the watch, which can differ from the app's setting. */
  setWrist(wrist: Wrist): void;
  getWrist(): Wrist;
  setDeliveryPolicy(policy: DeliveryPolicy): void;
  getHaptics(): readonly Haptic[];
}

const LATENCY_MS = 100;
const SAMPLE_INTERVAL_MS = 50;
/** Motion is delivered in batches, since each timer of the fake clock is expensive. */
const BATCH_INTERVAL_MS = 250;
const TICK_INTERVAL_MS = 1_000;
/** The stroke length for which the wrist travels 1 m. */
const REFERENCE_STROKE_LENGTH_M = 6;

export function createSimulatedWatch(clock: Clock, athlete: SimulatedAthlete): SimulatedWatch {
  const transport = createFakeWatchTransport();
  const haptics: Haptic[] = [];
  let getDelaysMs: DeliveryPolicy = () => [LATENCY_MS];
  let isPaired = false;
  let isInRange = true;
  let wrist: Wrist = "left";
  let motion = createFakeWrist(wrist);
  let stopTicks: Unsubscribe | null = null;
  let stopSensors: Unsubscribe | null = null;

  function isReachable(): boolean {
    return isPaired && isInRange;
  }

  function scheduleDelivery(deliver: () => void): void {
    if (!isReachable()) return;
    for (const delayMs of getDelaysMs()) {
      clock.scheduleTimeout(() => isReachable() && deliver(), delayMs);
    }
  }

  function startSensors(): Unsubscribe {
    let sampleAtMs = clock.getMonotonicMs();
    function deliverSamples(): void {
      for (; sampleAtMs <= clock.getMonotonicMs(); sampleAtMs += SAMPLE_INTERVAL_MS) {
        controller.handleMotion(motion.readSample(sampleAtMs / 1000));
      }
    }
    motion = createFakeWrist(wrist);
    const subscriptions = [
      clock.scheduleInterval(deliverSamples, BATCH_INTERVAL_MS),
      athlete.onStroke(({ durationMs, speedMps }) => {
        deliverSamples();
        const lengthM = (speedMps * durationMs) / 1000;
        const travelM = clamp(lengthM / REFERENCE_STROKE_LENGTH_M, 0.5, 1.6);
        motion.performStrokes(1, { spm: 60_000 / durationMs, travelM });
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  const platform: WatchPlatform = {
    ...createFakeWatchPlatform(),
    getEpochMs: clock.getEpochMs,
    getMonotonicMs: clock.getMonotonicMs,
    getUtcOffsetMinutes: clock.getUtcOffsetMinutes,
    createSessionId: createFakeRandomSource().createUuid,
    sendMessage: (text) => scheduleDelivery(() => transport.receiveText(text)),
    transferRecording: (_sessionId, text) => scheduleDelivery(() => transport.receiveFile(text)),
    playHaptic: (haptic) => haptics.push(haptic),
    setWorkoutState(state) {
      if (state === "ended") stopSensors?.();
      stopSensors = state === "ended" ? null : (stopSensors ?? startSensors());
    },
  };
  const controller = createWatchController(platform);
  transport.onSentText((text) => scheduleDelivery(() => controller.handleMessage(text)));

  function handleTick(): void {
    if (stopSensors) controller.handleHeartRate(athlete.getHeartRate());
    controller.handleTick();
  }

  function publishConnection(): void {
    transport.setConnection({ isAvailable: isPaired, isReachable: isReachable() });
    controller.handleReachability(isReachable());
  }

  return {
    transport,
    pressStart: controller.pressStart,
    pressCommand: controller.pressCommand,
    pressDismiss: controller.pressDismiss,
    getScreen: controller.getScreen,
    setPaired(isNowPaired) {
      isPaired = isNowPaired;
      stopTicks ??= clock.scheduleInterval(handleTick, TICK_INTERVAL_MS);
      publishConnection();
    },
    isPaired: () => isPaired,
    setInRange(isNowInRange) {
      isInRange = isNowInRange;
      publishConnection();
    },
    isInRange: () => isInRange,
    setWrist(nextWrist) {
      wrist = nextWrist;
      motion = createFakeWrist(wrist);
    },
    getWrist: () => wrist,
    setDeliveryPolicy(policy) {
      getDelaysMs = policy;
    },
    getHaptics: () => haptics,
  };
}
