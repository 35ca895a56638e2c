import type { Network } from "@/services/network/network";
import { createEmitter } from "@/utils/emitter";

export interface FakeNetwork extends Network {
  setAirplaneMode(isOn: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    onOnlineChange: changes.subscribe,
    setAirplaneMode(isOn) {
      if (isOnline === !isOn) return;
      isOnline = !isOn;
      changes.emit(isOnline);
    },
  };
}
