import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";

import type { TokenStorage } from "@/services/leaderboard/tokenStorage";
import type { FakePhone } from "@test/fakePhone";
import { createFakeRandomSource } from "@test/fakes/fakeRandomSource";

import { getNamespaceUrl, STAND_IN_PORT, TIME_HEADER } from "../server/controls";

const TOKEN_KEY = "dev:leaderboardToken";

/** Survives a reload, as the persistent storage does. */
export const persistentTokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};

/** The stand-in runs on the host that serves the bundle. */
function getStandInOrigin(): string {
  // A development build has no `location`.
  const host = globalThis.location?.host ?? Constants.expoConfig?.hostUri ?? "localhost";
  return `http://${host.replace(/:\d+$/, "")}:${STAND_IN_PORT}`;
}

/** With `isIsolated`, the phone gets a new namespace, whose data no other phone changes. */
export function connectStandIn(phone: FakePhone, { isIsolated }: { isIsolated: boolean }): void {
  const origin = getStandInOrigin();
  const namespace = isIsolated ? createFakeRandomSource().createUuid() : "default";
  phone.server.setBaseUrl(getNamespaceUrl(origin, namespace));
  phone.server.setFetch((url, init) => {
    const headers = { ...init.headers, [TIME_HEADER]: String(phone.clock.getEpochMs()) };
    return fetch(url, { ...init, headers });
  });
}
