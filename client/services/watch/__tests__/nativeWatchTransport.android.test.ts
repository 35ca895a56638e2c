import { expect, test, vi } from "vitest";

import { createNativeWatchTransport } from "../nativeWatchTransport.android";

const { listeners, wearLink } = vi.hoisted(() => {
  const listeners = new Map();
  const wearLink = {
    getStatus: async () => ({ isAppInstalled: true, isReachable: false }),
    sendMessage: vi.fn(() => Promise.reject(new Error("No watch is reachable"))),
    listRecordings: async () => ["a.json"],
    readRecording: async (fileName) => `text of ${fileName}`,
    deleteRecording: vi.fn(),
    addListener(name, listener) {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    },
  };
  return { listeners, wearLink };
});

vi.mock("@modules/wear-link/wearLink", () => ({ wearLink }));

const transport = createNativeWatchTransport();

test("a watch with the app is available while out of range", async () => {
  expect(await transport.readConnection()).toEqual({ isAvailable: true, isReachable: false });
});

test("a failed send is not an unhandled rejection", () => {
  transport.sendText("{}");

  expect(wearLink.sendMessage).toHaveBeenCalledWith("{}");
});

test("a message's text is passed on", () => {
  const listener = vi.fn();
  transport.onText(listener);
  listeners.get("onMessage")({ text: "{}" });

  expect(listener).toHaveBeenCalledWith("{}");
});

test.each([
  ["onConnectionChange", "onStatusChange"],
  ["onFileReceived", "onRecordingReceived"],
])("%s follows the event %s until unsubscribed", (method, eventName) => {
  const listener = vi.fn();
  const unsubscribe = transport[method](listener);
  listeners.get(eventName)();
  unsubscribe();

  expect(listener).toHaveBeenCalledOnce();
  expect(listeners.has(eventName)).toBe(false);
});

test("recordings are listed, read and deleted by file name", async () => {
  expect(await transport.listFileNames()).toEqual(["a.json"]);
  expect(await transport.readFile("a.json")).toBe("text of a.json");
  await transport.deleteFile("a.json");
  expect(wearLink.deleteRecording).toHaveBeenCalledWith("a.json");
});
