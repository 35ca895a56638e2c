import type { Clock } from "@/services/clock/clock";

import type { DeviceFault, FakeBluetooth, SimulatedPeripheral } from "./fakeBluetooth";
import { createSimulatedErgometer, type SimulatedErgometer } from "./monitor/simulatedErgometer";
import { createSimulatedFtmsMachine } from "./monitor/simulatedFtmsMachine";
import { createSimulatedPm5, type Pm5Options } from "./monitor/simulatedPm5";
import type { SimulatedAthlete } from "./simulatedAthlete";

const PM5_MODELS = {
  pm5: { nameSuffix: " Ski", machineType: 128 },
  pm5OldFirmware: { nameSuffix: "", machineType: null },
  pm5Multiplexed: {
    nameSuffix: " Ski",
    machineType: 128,
    silentIds: ["0031", "0032", "0035", "0036", "0037", "0039", "003d"],
  },
  pm5Rower: { nameSuffix: " Row", machineType: 0 },
  pm5Bike: { nameSuffix: " Bike", machineType: 192 },
} satisfies Record<string, Pm5Options & { nameSuffix: string }>;

export type MonitorModel = keyof typeof PM5_MODELS | "ftmsRower" | "ftmsCrossTrainer";

/** A machine in Bluetooth range, whose monitor can be replaced by another model. */
export interface SimulatedMonitor extends SimulatedErgometer {
  readonly deviceId: string;
  getName(): string;
  setModel(model: MonitorModel): void;
  getModel(): MonitorModel;
  setFault(fault: DeviceFault): void;
  getFault(): DeviceFault;
  /** Drops the link once; the monitor accepts a new connection. */
  dropLink(): void;
  isConnected(): boolean;
}

interface SimulatedMonitorOptions {
  clock: Clock;
  bluetooth: FakeBluetooth;
  athlete: SimulatedAthlete;
  serialNumber: string;
  rssiDbm: number;
}

function createSimulatedMonitor(options: SimulatedMonitorOptions): SimulatedMonitor {
  const { clock, bluetooth, serialNumber, rssiDbm } = options;
  const ergometer = createSimulatedErgometer(clock, options.athlete);
  const deviceId = `monitor-${serialNumber}`;
  let model: MonitorModel = "pm5";

  function getName(): string {
    if (model === "ftmsRower" || model === "ftmsCrossTrainer") return "Ski Trainer";
    return `PM5 ${serialNumber}${PM5_MODELS[model].nameSuffix}`;
  }

  function createPeripheral(): SimulatedPeripheral {
    const advertisement = { deviceId, name: getName(), rssiDbm };
    switch (model) {
      case "ftmsRower":
        return createSimulatedFtmsMachine(clock, ergometer, advertisement, "rower");
      case "ftmsCrossTrainer":
        return createSimulatedFtmsMachine(clock, ergometer, advertisement, "crossTrainer");
      default:
        return createSimulatedPm5(clock, ergometer, advertisement, PM5_MODELS[model]);
    }
  }

  bluetooth.addPeripheral(createPeripheral());

  return {
    ...ergometer,
    deviceId,
    getName,
    setModel(newModel) {
      model = newModel;
      bluetooth.addPeripheral(createPeripheral());
    },
    getModel: () => model,
    setFault: (fault) => bluetooth.setFault(deviceId, fault),
    getFault: () => bluetooth.getFault(deviceId),
    dropLink: () => bluetooth.dropLink(deviceId),
    isConnected: () => bluetooth.isConnected(deviceId),
  };
}

/** Two ski ergs in range. The athlete drives both, so either can be paired. */
export function createSimulatedMonitors(
  dependencies: Pick<SimulatedMonitorOptions, "clock" | "bluetooth" | "athlete">,
): { monitor: SimulatedMonitor; distantMonitor: SimulatedMonitor } {
  return {
    monitor: createSimulatedMonitor({ ...dependencies, serialNumber: "430000001", rssiDbm: -52 }),
    distantMonitor: createSimulatedMonitor({
      ...dependencies,
      serialNumber: "430000002",
      rssiDbm: -88,
    }),
  };
}
