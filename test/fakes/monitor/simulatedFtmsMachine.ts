import { toStandardUuid, type Advertisement } from "@/services/bluetooth/bluetoothTransport";
import type { Clock } from "@/services/clock/clock";
import { FTMS_SERVICE_UUID } from "@/services/monitor/monitorUuids";

import type { SimulatedPeripheral } from "../fakeBluetooth";
import { encodeFields } from "./encodeFields";
import type { ErgometerReading, SimulatedErgometer } from "./simulatedErgometer";

const NOTIFICATION_INTERVAL_MS = 1_000;

/** Unlike a PM5, the machine zeroes these values when the flywheel stops. */
function getLiveValues({ flywheel, stroke, spm }: ErgometerReading): {
  spm: number;
  speedMps: number;
  powerW: number;
} {
  if (flywheel === "stopped" || stroke === null) return { spm: 0, speedMps: 0, powerW: 0 };
  return { spm, speedMps: stroke.speedMps, powerW: stroke.powerW };
}

/** One reading is split over two packets, as on some real machines. */
function encodeRowerData(reading: ErgometerReading): Uint8Array[] {
  const { spm, speedMps, powerW } = getLiveValues(reading);
  return [
    encodeFields(
      [0x0804, 2], // flags: strokes, distance, elapsed time
      [spm * 2, 1],
      [reading.strokeCount, 2],
      [reading.distanceM, 3],
      [reading.elapsedSeconds, 2],
    ),
    encodeFields(
      [0x0229, 2], // flags: more data, pace, power, heart rate
      [speedMps > 0 ? 500 / speedMps : 0, 2],
      [powerW, 2],
      [reading.heartRate ?? 0, 1],
    ),
  ];
}

function encodeCrossTrainerData(reading: ErgometerReading): Uint8Array[] {
  const { spm, speedMps, powerW } = getLiveValues(reading);
  return [
    encodeFields(
      [0x00291c, 3], // flags: speed, distance, step rates, strides, power, heart rate, elapsed time
      [speedMps * 360, 2],
      [reading.distanceM, 3],
      [spm, 2],
      [spm, 2],
      [reading.strokeCount * 10, 2],
      [powerW, 2],
      [reading.heartRate ?? 0, 1],
      [reading.elapsedSeconds, 2],
    ),
  ];
}

const PROFILES = {
  rower: { characteristicUuid: toStandardUuid("2ad1"), encodeReading: encodeRowerData },
  crossTrainer: {
    characteristicUuid: toStandardUuid("2ace"),
    encodeReading: encodeCrossTrainerData,
  },
};

export function createSimulatedFtmsMachine(
  clock: Clock,
  ergometer: SimulatedErgometer,
  advertisement: Omit<Advertisement, "serviceUuids">,
  profile: keyof typeof PROFILES,
): SimulatedPeripheral {
  const { characteristicUuid, encodeReading } = PROFILES[profile];
  return {
    advertisement: { ...advertisement, serviceUuids: [FTMS_SERVICE_UUID] },
    characteristics: [{ serviceUuid: FTMS_SERVICE_UUID, characteristicUuid }],
    acceptConnection: (link) =>
      clock.scheduleInterval(() => {
        for (const bytes of encodeReading(ergometer.getReading())) {
          link.notify(characteristicUuid, bytes);
        }
      }, NOTIFICATION_INTERVAL_MS),
  };
}
