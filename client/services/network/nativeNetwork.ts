import NetInfo from "@react-native-community/netinfo";

import { createEmitter } from "@/utils/emitter";

import type { Network } from "./network";

export function createNativeNetwork(): Network {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // By default NetInfo polls a Google URL. `configure` removes listeners, so it must come first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === isOnline) return;
    isOnline = isConnected;
    changes.emit(isOnline);
  });

  return { isOnline: () => isOnline, onOnlineChange: changes.subscribe };
}
