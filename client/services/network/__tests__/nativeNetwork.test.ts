import NetInfo from "@react-native-community/netinfo";
import { expect, it, vi } from "vitest";

import { createNativeNetwork } from "../nativeNetwork";

vi.mock("@react-native-community/netinfo", () => ({
  default: { configure: vi.fn(), addEventListener: vi.fn() },
}));

it("turns off NetInfo's reachability request", () => {
  createNativeNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it("reports each change of the connection once, and ignores an unknown state", () => {
  const changes = [];
  createNativeNetwork().onOnlineChange((isOnline) => changes.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [null, true, false, false, null, true].forEach((isConnected) => emitState({ isConnected }));

  expect(changes).toEqual([false, true]);
});
