import type { FakePhone } from "../fakePhone";

export interface ServiceCrash {
  /** Lets `callCount` more calls return. The next takes effect, and then the app crashes. */
  scheduleCrash(callCount: number): void;
  cancelCrash(): void;
}

type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/** Wraps the service calls that change something outside the app. Call it before the launch. */
export function createServiceCrash(phone: FakePhone, crash: () => void): ServiceCrash {
  let remainingCallCount = Infinity;

  function countCall(): void {
    if (remainingCallCount-- > 0) return;
    remainingCallCount = Infinity;
    crash();
  }

  function wrapMethods<Name extends string>(
    service: Record<NoInfer<Name>, AsyncMethod>,
    names: Name[],
  ): void {
    for (const name of names) {
      const method = service[name];
      service[name] = (...parameters) => method(...parameters).finally(countCall);
    }
  }

  wrapMethods(phone.health, ["saveWorkout", "deleteWorkout"]);
  wrapMethods(phone.server, ["fetch"]);
  wrapMethods(phone.tokenStorage, ["writeToken", "deleteToken"]);
  wrapMethods(phone.watch.transport, ["readFile", "deleteFile"]);
  wrapMethods(phone.files, ["appendToFile", "readBytes"]);

  return {
    scheduleCrash: (callCount) => void (remainingCallCount = callCount),
    cancelCrash: () => void (remainingCallCount = Infinity),
  };
}
