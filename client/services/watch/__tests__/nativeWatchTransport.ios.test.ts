import { beforeEach, expect, test, vi } from "vitest";

import { createFakeClock } from "@test/fakes/fakeClock";

import { createNativeWatchTransport } from "../nativeWatchTransport.ios";

const mocks = vi.hoisted(() => ({
  files: new Map(),
  listeners: new Map(),
  isInstalled: true,
  sendMessage: vi.fn(),
  startWatchApp: vi.fn(),
}));

vi.mock("@kingstinct/react-native-healthkit", () => ({
  startWatchApp: mocks.startWatchApp,
  WorkoutActivityType: { crossCountrySkiing: 60 },
  WorkoutSessionLocationType: { indoor: 2 },
}));
vi.mock("react-native-watch-connectivity", () => ({
  getIsPaired: async () => true,
  getIsWatchAppInstalled: async () => mocks.isInstalled,
  getReachability: async () => false,
  sendMessage: mocks.sendMessage,
  watchEvents: {
    addListener(name, listener) {
      mocks.listeners.set(name, listener);
      return () => mocks.listeners.delete(name);
    },
  },
}));
vi.mock("expo-file-system", () => ({
  Paths: { document: "Documents" },
  Directory: class {
    constructor(parent, name) {
      this.path = `${parent}/${name}`;
    }
    get exists() {
      return mocks.files.size > 0;
    }
    list() {
      if (!this.exists) throw new Error("The directory does not exist");
      return [...mocks.files.keys()].map((path) => ({ name: path.split("/").at(-1) }));
    }
  },
  File: class {
    constructor(directory, name) {
      this.path = `${directory.path}/${name}`;
    }
    text = async () => mocks.files.get(this.path);
    delete = () => void mocks.files.delete(this.path);
  },
}));

let clock;
let transport;

beforeEach(() => {
  mocks.files.clear();
  mocks.listeners.clear();
  clock = createFakeClock();
  transport = createNativeWatchTransport(clock);
});

test.each([true, false])(
  "a paired watch is available when installed is %s",
  async (isInstalled) => {
    mocks.isInstalled = isInstalled;

    expect(await transport.readConnection()).toEqual({
      isAvailable: isInstalled,
      isReachable: false,
    });
  },
);

test.each(["paired", "installed", "reachability"])("%s signals a connection change", (name) => {
  const listener = vi.fn();
  transport.onConnectionChange(listener);
  mocks.listeners.get(name)(true);

  expect(listener).toHaveBeenCalledOnce();
});

test("a connection change is signalled after the session's silent activation", async () => {
  const listener = vi.fn();
  transport.onConnectionChange(listener);
  await clock.advanceTime(1_000);

  expect(listener).toHaveBeenCalledOnce();
});

test("text is sent as the field json, with both callbacks", () => {
  transport.sendText("{}");

  expect(mocks.sendMessage).toHaveBeenCalledWith(
    { json: "{}" },
    expect.any(Function),
    expect.any(Function),
  );
});

test("a received message is answered and its text passed on", () => {
  const [listener, reply] = [vi.fn(), vi.fn()];
  transport.onText(listener);
  mocks.listeners.get("message")({ json: "{}", id: "1" }, reply);

  expect(listener).toHaveBeenCalledWith("{}");
  expect(reply).toHaveBeenCalledWith({});
});

test("a message without the field json becomes empty text, which decodes as malformed", () => {
  const listener = vi.fn();
  transport.onText(listener);
  mocks.listeners.get("message")({ count: 1 }, null);

  expect(listener).toHaveBeenCalledWith("");
});

test("no files are listed before the library has created its directory", async () => {
  expect(await transport.listFileNames()).toEqual([]);
});

test("files are listed, read and deleted in FilesReceived", async () => {
  mocks.files.set("Documents/FilesReceived/a.json", "{}");

  expect(await transport.listFileNames()).toEqual(["a.json"]);
  expect(await transport.readFile("a.json")).toBe("{}");
  await transport.deleteFile("a.json");
  expect(mocks.files.size).toBe(0);
});

test("the watch app is opened with an indoor skiing workout", async () => {
  await transport.openWatchApp();

  expect(mocks.startWatchApp).toHaveBeenCalledWith({ activityType: 60, locationType: 2 });
});
