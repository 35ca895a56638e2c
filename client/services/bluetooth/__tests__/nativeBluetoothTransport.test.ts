import { beforeEach, describe, expect, test, vi } from "vitest";

import { flushMicrotasks } from "@test/fakes/fakeClock";

import { createNativeBluetoothTransport } from "../nativeBluetoothTransport";

const mocks = vi.hoisted(() => ({
  BleManager: vi.fn(),
  Platform: {},
  PermissionsAndroid: { check: vi.fn(), requestMultiple: vi.fn() },
}));

vi.mock("react-native", () => mocks);
vi.mock("react-native-ble-plx", () => ({
  BleManager: mocks.BleManager,
  ScanMode: { LowLatency: 2 },
  State: {
    PoweredOn: "PoweredOn",
    PoweredOff: "PoweredOff",
    Unauthorized: "Unauthorized",
    Unsupported: "Unsupported",
  },
  BleErrorCode: {
    BluetoothUnsupported: 100,
    BluetoothUnauthorized: 101,
    BluetoothPoweredOff: 102,
    LocationServicesDisabled: 601,
  },
}));

const ADDRESS = { serviceUuid: "service-a", characteristicUuid: "characteristic-b" };

function createMockManager() {
  const listeners = new Set();
  let currentState = "PoweredOn";

  function addListener(topic, listener) {
    const entry = { topic, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  }

  function emit(topic, ...parameters) {
    [...listeners].forEach((entry) => entry.topic === topic && entry.listener(...parameters));
  }

  return {
    emit,
    setState(state) {
      currentState = state;
      emit("state", state);
    },
    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) queueMicrotask(() => listener(currentState));
      return addListener("state", listener);
    },
    startDeviceScan: vi.fn(async (_uuids, _options, listener) => addListener("scan", listener)),
    stopDeviceScan: vi.fn(async () => {}),
    connectToDevice: vi.fn(async () => {}),
    cancelDeviceConnection: vi.fn(async (deviceId) => emit(`disconnect ${deviceId}`)),
    discoverAllServicesAndCharacteristicsForDevice: vi.fn(async () => {}),
    servicesForDevice: async () => [{ uuid: "SERVICE-A" }],
    characteristicsForDevice: async (_deviceId, serviceUUID) => [
      { serviceUUID, uuid: "CHARACTERISTIC-B" },
    ],
    onDeviceDisconnected: (deviceId, listener) => addListener(`disconnect ${deviceId}`, listener),
    monitorCharacteristicForDevice: (deviceId, _service, _characteristic, listener) =>
      addListener(`value ${deviceId}`, listener),
  };
}

let manager;
let transport;

function connect(deviceId, signal = new AbortController().signal) {
  return transport.connect(deviceId, signal);
}

beforeEach(() => {
  vi.resetAllMocks();
  manager = createMockManager();
  mocks.BleManager.mockImplementation(function () {
    return manager;
  });
  Object.assign(mocks.Platform, { OS: "ios", Version: "18.0" });
  transport = createNativeBluetoothTransport();
});

describe("access", () => {
  test("the manager is not created before Bluetooth is used", () => {
    transport.onStateChange(() => {});
    expect(mocks.BleManager).not.toHaveBeenCalled();
  });

  test("the state waits for the answer to the iOS permission dialog", async () => {
    manager.setState("Unknown");
    const state = transport.requestAccess();
    await flushMicrotasks();
    manager.setState("Unauthorized");
    expect(await state).toBe("unauthorized");
  });

  test.each([
    [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
    [30, ["android.permission.ACCESS_FINE_LOCATION"]],
  ])("Android API level %i requests %j", async (apiLevel, expectedPermissions) => {
    Object.assign(mocks.Platform, { OS: "android", Version: apiLevel });
    await transport.requestAccess();
    expect(mocks.PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  test("a missing Android permission is reported without a dialog", async () => {
    Object.assign(mocks.Platform, { OS: "android", Version: 34 });
    expect(await transport.getState()).toBe("unauthorized");
    expect(mocks.PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });
});

describe("scanning", () => {
  test("an advertisement is normalised", () => {
    const listener = vi.fn();
    transport.scan(listener, vi.fn());
    const device = {
      id: "a",
      name: "Cached",
      localName: "PM5 1",
      rssi: 127,
      serviceUUIDs: ["CE06"],
    };
    manager.emit("scan", null, device);
    expect(listener).toHaveBeenCalledWith({
      deviceId: "a",
      name: "PM5 1",
      rssiDbm: null,
      serviceUuids: ["ce06"],
    });
  });

  test("two scans share the native scan until both have stopped", () => {
    const stopFirst = transport.scan(vi.fn(), vi.fn());
    const stopSecond = transport.scan(vi.fn(), vi.fn());
    stopFirst();
    expect(manager.stopDeviceScan).not.toHaveBeenCalled();
    stopSecond();
    expect(manager.startDeviceScan).toHaveBeenCalledOnce();
    expect(manager.stopDeviceScan).toHaveBeenCalledOnce();
  });

  test.each([
    [601, "locationOff"],
    [600, "scanFailed"],
  ])("error code %i is reported as %s", (errorCode, expectedFailure) => {
    const onError = vi.fn();
    transport.scan(vi.fn(), onError);
    manager.emit("scan", { errorCode }, null);
    expect(onError).toHaveBeenCalledExactlyOnceWith(expectedFailure);
  });
});

describe("connections", () => {
  test("discovered characteristics have lower-case UUIDs", async () => {
    expect((await connect("monitor")).characteristics).toEqual([ADDRESS]);
  });

  test("a notification is delivered as bytes", async () => {
    const listener = vi.fn();
    (await connect("monitor")).subscribe(ADDRESS, listener);
    manager.emit("value monitor", null, { value: "AQL/" });
    expect(listener).toHaveBeenCalledWith(Uint8Array.of(1, 2, 255));
  });

  test("a subscription error is not delivered", async () => {
    const listener = vi.fn();
    (await connect("monitor")).subscribe(ADDRESS, listener);
    manager.emit("value monitor", { errorCode: 403 }, null);
    expect(listener).not.toHaveBeenCalled();
  });

  test("disconnecting one device leaves the other's notifications running", async () => {
    const listener = vi.fn();
    const monitorConnection = await connect("monitor");
    (await connect("strap")).subscribe(ADDRESS, listener);
    monitorConnection.disconnect();
    manager.emit("value strap", null, { value: "Bkw=" });
    expect(listener).toHaveBeenCalledOnce();
  });

  test("a lost link is reported", async () => {
    const listener = vi.fn();
    (await connect("monitor")).onDisconnect(listener);
    manager.emit("disconnect monitor");
    expect(listener).toHaveBeenCalledOnce();
  });

  test("the app's own disconnection is not reported as a lost link", async () => {
    const listener = vi.fn();
    const connection = await connect("monitor");
    connection.onDisconnect(listener);
    connection.disconnect();
    expect(listener).not.toHaveBeenCalled();
  });

  test("an abort cancels the native attempt", async () => {
    manager.connectToDevice.mockReturnValue(new Promise(() => {}));
    const abortController = new AbortController();
    void connect("monitor", abortController.signal);
    await flushMicrotasks();
    abortController.abort();
    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith("monitor");
  });

  test("a failed discovery releases the device", async () => {
    manager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(new Error("300"));
    await expect(connect("monitor")).rejects.toThrow("300");
    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith("monitor");
  });

  test("a new attempt waits for the previous disconnection", async () => {
    manager.cancelDeviceConnection.mockReturnValue(new Promise(() => {}));
    (await connect("monitor")).disconnect();
    void connect("monitor");
    await flushMicrotasks();
    expect(manager.connectToDevice).toHaveBeenCalledOnce();
  });
});
