import type { FakeClock } from "@test/fakes/fakeClock";

const TICK_INTERVAL_MS = 50;

/** Moves a fake clock along with real time. */
export interface ClockDriver {
  getSpeed(): number;
  /** Simulated seconds per real second; 0 stops time. */
  setSpeed(speed: number): void;
  /** Runs `durationMs` of simulated time at once. */
  advanceTime(durationMs: number): Promise<void>;
  stopDriver(): void;
}

export function startClockDriver(clock: FakeClock, initialSpeed: number): ClockDriver {
  let speed = initialSpeed;
  let lastTickMs = performance.now();
  let lastAdvance = Promise.resolve();

  // Advances are serialized, because overlapping ones would run timers out of order.
  function advanceTime(durationMs: number): Promise<void> {
    const advanceClock = (): Promise<void> => clock.advanceTime(durationMs);
    lastAdvance = lastAdvance.then(advanceClock, advanceClock);
    return lastAdvance;
  }

  const timer = setInterval(() => {
    const nowMs = performance.now();
    void advanceTime(Math.round((nowMs - lastTickMs) * speed));
    lastTickMs = nowMs;
  }, TICK_INTERVAL_MS);

  return {
    getSpeed: () => speed,
    setSpeed(value) {
      speed = value;
    },
    advanceTime,
    stopDriver: () => clearInterval(timer),
  };
}
