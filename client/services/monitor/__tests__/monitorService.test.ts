import { describe, expect, test } from "vitest";

import { toStandardUuid } from "@/services/bluetooth/bluetoothTransport";
import { createFakePhone } from "@test/fakePhone";
import { createSimulatedPm5 } from "@test/fakes/monitor/simulatedPm5";
import { STEADY_EFFORT } from "@test/fakes/simulatedAthlete";

import { createMonitorService } from "../monitorService";
import { FTMS_SERVICE_UUID } from "../monitorUuids";

function createHarness(wrapTransport = (transport) => transport) {
  const phone = createFakePhone();
  const { clock, monitor, athlete } = phone;
  athlete.setEffort(STEADY_EFFORT);
  const service = createMonitorService({ transport: wrapTransport(phone.bluetooth), clock });
  const samples = [];
  service.onSample((sample) => samples.push(sample));
  return {
    ...phone,
    service,
    samples,
    getStatus: () => service.getLink().status,
    getLatestValues: () => Object.assign({}, ...samples),
    async connect(deviceId = monitor.deviceId) {
      const result = service.connect(deviceId);
      await clock.advanceTime(10_000);
      return result;
    },
    async ski(durationMs) {
      athlete.startSkiing();
      await clock.advanceTime(durationMs);
    },
    scanNames() {
      const names = [];
      service.scan({
        onDevices: (devices) => names.splice(0, Infinity, ...devices.map(({ name }) => name)),
        onError() {},
      });
      return names;
    },
  };
}

function addPeripheral(bluetooth, { name = "Device", serviceUuids = [], characteristics = [] }) {
  bluetooth.addPeripheral({
    advertisement: { deviceId: "added", name, rssiDbm: -40, serviceUuids },
    characteristics,
    acceptConnection: () => () => {},
  });
}

function silenceCharacteristics({ bluetooth, clock, monitor }, silentIds) {
  const advertisement = { deviceId: monitor.deviceId, name: "PM5", rssiDbm: -50 };
  bluetooth.addPeripheral(
    createSimulatedPm5(clock, monitor, advertisement, { machineType: 128, silentIds }),
  );
}

describe("scanning", () => {
  test.each(["PM5 1 Ski", "PM5 1 Row", "PM5 1"])("finds %s by its name alone", (name) => {
    const { bluetooth, scanNames } = createHarness();
    addPeripheral(bluetooth, { name });
    expect(scanNames()).toContain(name);
  });

  test("finds another make by the FTMS service", () => {
    const { monitor, scanNames } = createHarness();
    monitor.setModel("ftmsRower");
    expect(scanNames()).toContain("Ski Trainer");
  });

  test("ignores a device that is not a monitor", () => {
    const { bluetooth, scanNames } = createHarness();
    addPeripheral(bluetooth, { name: "Headphones" });
    expect(scanNames()).toEqual(["PM5 430000001 Ski", "PM5 430000002 Ski"]);
  });
});

describe("connecting", () => {
  test.each(["pm5", "pm5OldFirmware", "pm5Multiplexed", "ftmsRower", "ftmsCrossTrainer"])(
    "%s delivers distance, strokes, rate and power",
    async (model) => {
      const { monitor, connect, ski, getLatestValues } = createHarness();
      monitor.setModel(model);
      await connect();
      await ski(30_000);
      expect(getLatestValues()).toMatchObject({
        distanceM: 120,
        strokeCount: 20,
        spm: 40,
        speedMps: 4,
        powerW: 179,
      });
    },
  );

  test("the status is connected before the first sample", async () => {
    const { service, connect, getStatus } = createHarness();
    const statuses = new Set();
    service.onSample(() => statuses.add(getStatus()));
    await connect();
    expect([...statuses]).toEqual(["connected"]);
  });

  test("a monitor that connects and sends nothing fails", async () => {
    const { monitor, connect } = createHarness();
    monitor.setFault("silent");
    expect(await connect()).toBe("noData");
    expect(monitor.isConnected()).toBe(false);
  });

  test("a monitor out of range fails", async () => {
    const { monitor, connect } = createHarness();
    monitor.setFault("outOfRange");
    expect(await connect()).toBe("outOfReach");
  });

  test("Bluetooth that is off is the reported failure", async () => {
    const { bluetooth, connect } = createHarness();
    bluetooth.setState("poweredOff");
    expect(await connect()).toBe("poweredOff");
  });

  test("an attempt that fails at once is repeated", async () => {
    let attemptCount = 0;
    const { connect } = createHarness((transport) => ({
      ...transport,
      connect: (...parameters) =>
        attemptCount++ === 0
          ? Promise.reject(new Error("GATT 133"))
          : transport.connect(...parameters),
    }));
    expect(await connect()).toBeNull();
  });

  test.each([
    ["an FTMS bike", "2ad2", "bike"],
    ["an FTMS treadmill", "2acd", "unsupportedMachine"],
  ])("%s is refused", async (_description, characteristicId, expectedFailure) => {
    const { bluetooth, connect } = createHarness();
    const characteristicUuid = toStandardUuid(characteristicId);
    addPeripheral(bluetooth, {
      characteristics: [{ serviceUuid: FTMS_SERVICE_UUID, characteristicUuid }],
    });
    expect(await connect("added")).toBe(expectedFailure);
  });

  test("connecting to another monitor releases the first", async () => {
    const { monitor, distantMonitor, connect } = createHarness();
    await connect();
    await connect(distantMonitor.deviceId);
    expect([monitor.isConnected(), distantMonitor.isConnected()]).toEqual([false, true]);
  });

  test("disconnect cancels an attempt in progress", async () => {
    const { service, monitor, clock } = createHarness();
    const result = service.connect(monitor.deviceId);
    service.disconnect();
    await clock.advanceTime(1_000);
    expect(await result).toBe("cancelled");
    expect(monitor.isConnected()).toBe(false);
  });

  test.each(["pm5", "pm5Multiplexed"])("%s delivers one force curve per stroke", async (model) => {
    const { service, monitor, connect, ski } = createHarness();
    const curves = [];
    service.onForceCurve((curve) => curves.push(curve));
    monitor.setModel(model);
    await connect();
    await ski(4_000);
    expect(curves.map((curve) => curve.length)).toEqual([36, 36, 36]);
  });
});

describe("multiplexed fallback", () => {
  test("the stroke rate arrives when only its characteristic is silent", async () => {
    const harness = createHarness();
    silenceCharacteristics(harness, ["0032"]);
    await harness.connect();
    await harness.ski(10_000);
    expect(harness.getLatestValues().spm).toBe(40);
  });

  test("power arrives when only the stroke characteristics are silent", async () => {
    const harness = createHarness();
    silenceCharacteristics(harness, ["0035", "0036"]);
    await harness.connect();
    await harness.ski(10_000);
    expect(harness.getLatestValues().powerW).toBe(179);
  });

  test("the machine kind is awaited until the fallback delivers it", async () => {
    const harness = createHarness();
    silenceCharacteristics(harness, ["0032"]);
    const { service, monitor, clock } = harness;
    const machineKind = service.connect(monitor.deviceId).then(service.identifyMachine);
    await clock.advanceTime(4_000);
    expect(await machineKind).toBe("ski");
  });
});

describe("a lost link", () => {
  async function loseLink() {
    const harness = createHarness();
    await harness.connect();
    harness.monitor.setFault("outOfRange");
    return harness;
  }

  test("is restored when the monitor returns within 30 s", async () => {
    const { monitor, clock, getStatus } = await loseLink();
    await clock.advanceTime(28_000);
    monitor.setFault("none");
    await clock.advanceTime(10_000);
    expect(getStatus()).toBe("connected");
  });

  test("is retried for exactly 30 s", async () => {
    const { clock, getStatus } = await loseLink();
    await clock.advanceTime(29_999);
    expect(getStatus()).toBe("reconnecting");
    await clock.advanceTime(1);
    expect(getStatus()).toBe("disconnected");
  });

  test("times out as soon as a suspended process resumes", async () => {
    const { clock, getStatus } = await loseLink();
    await clock.advanceTime(1_000);
    clock.skipTime(60_000);
    await clock.advanceTime(0);
    expect(getStatus()).toBe("disconnected");
  });

  test("is not restored after the timeout", async () => {
    const { monitor, clock } = await loseLink();
    await clock.advanceTime(30_000);
    monitor.setFault("none");
    await clock.advanceTime(10_000);
    expect(monitor.isConnected()).toBe(false);
  });

  test("is restored when Bluetooth is turned off and on", async () => {
    const { bluetooth, clock, connect, getStatus } = createHarness();
    await connect();
    bluetooth.setState("poweredOff");
    await clock.advanceTime(10_000);
    bluetooth.setState("ready");
    await clock.advanceTime(2_000);
    expect(getStatus()).toBe("connected");
  });

  test("includes silence from an idle PM5", async () => {
    const { monitor, clock, connect, getStatus } = createHarness();
    await connect();
    monitor.setFault("silent");
    await clock.advanceTime(4_000);
    expect(getStatus()).toBe("reconnecting");
  });

  test("includes silence from a moving FTMS machine", async () => {
    const { monitor, clock, connect, ski, getStatus } = createHarness();
    monitor.setModel("ftmsRower");
    await connect();
    await ski(5_000);
    monitor.setFault("silent");
    await clock.advanceTime(11_000);
    expect(getStatus()).toBe("reconnecting");
  });

  test("excludes silence from an idle FTMS machine", async () => {
    const { monitor, clock, connect, getStatus } = createHarness();
    monitor.setModel("ftmsRower");
    await connect();
    monitor.setFault("silent");
    await clock.advanceTime(60_000);
    expect(getStatus()).toBe("connected");
  });
});
