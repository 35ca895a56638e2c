import type { Clock } from "@/services/clock/clock";

/** One run of the app. After `terminate`, its code gets no events, timers or results. */
export interface FakeProcess {
  /** The process's view of the phone's clock, with monotonic time starting at 0. */
  clock: Clock;
  /** Returns a view of `service` that stops working when the process terminates. */
  bindService<Service extends object>(service: Service): Service;
  terminate(): void;
}

type Method = (...parameters: unknown[]) => unknown;

/** Methods that return an `Unsubscribe`, which React calls when it unmounts a terminated app. */
const SUBSCRIPTION_NAME_PATTERN = /^(on|subscribe)[A-Z]/;

function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

export function createFakeProcess(phoneClock: Clock): FakeProcess {
  const startMs = phoneClock.getMonotonicMs();
  const subscriptions = new Set<Method>();
  let isTerminated = false;

  function trackSubscription(unsubscribe: Method): () => void {
    subscriptions.add(unsubscribe);
    return () => {
      if (subscriptions.delete(unsubscribe)) unsubscribe();
    };
  }

  function bindMethod(name: string, method: Method): Method {
    return (...parameters) => {
      if (isTerminated) {
        return SUBSCRIPTION_NAME_PATTERN.test(name) ? () => {} : createPendingPromise();
      }
      const result = method(...parameters);
      if (typeof result === "function") return trackSubscription(result as Method);
      if (!(result instanceof Promise)) return result;
      return result.finally(() => (isTerminated ? createPendingPromise() : undefined));
    };
  }

  function bindService<Service extends object>(service: Service): Service {
    const members = Object.entries(service).map(([name, member]) => [
      name,
      typeof member === "function" ? bindMethod(name, member as Method) : member,
    ]);
    return Object.fromEntries(members) as Service;
  }

  function bindScheduler(scheduleTimer: Clock["scheduleTimeout"]): Clock["scheduleTimeout"] {
    return (callback, delayMs) =>
      isTerminated ? () => {} : trackSubscription(scheduleTimer(callback, delayMs));
  }

  return {
    clock: {
      scheduleTimeout: bindScheduler(phoneClock.scheduleTimeout),
      scheduleInterval: bindScheduler(phoneClock.scheduleInterval),
      getEpochMs: phoneClock.getEpochMs,
      getUtcOffsetMinutes: phoneClock.getUtcOffsetMinutes,
      getMonotonicMs: () => phoneClock.getMonotonicMs() - startMs,
    },
    bindService,
    terminate() {
      isTerminated = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions.clear();
    },
  };
}
