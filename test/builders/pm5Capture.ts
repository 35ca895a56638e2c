import { createFakeClock } from "../fakes/fakeClock";
import { createSimulatedErgometer } from "../fakes/monitor/simulatedErgometer";
import { createSimulatedPm5 } from "../fakes/monitor/simulatedPm5";
import type { MonitorProgram } from "../fakes/monitor/workoutCounters";
import { createSimulatedAthlete } from "../fakes/simulatedAthlete";

export interface CapturedPacket {
  timeMs: number;
  /** The short ID, such as "0031". */
  characteristic: string;
  bytes: Uint8Array;
}

export interface CaptureScript {
  /** Alternating durations of skiing and standing still, which starts with skiing. */
  phasesSeconds: number[];
  program?: MonitorProgram;
  isMultiplexed?: boolean;
}

const SKI_ERG_MACHINE_TYPE = 128;
const MULTIPLEXED_ID = "0080";

function getShortId(uuid: string): string {
  return uuid.slice(4, 8);
}

/** Every packet that the simulated PM5 sends while the simulated athlete follows `script`. */
export async function capturePm5Packets(script: CaptureScript): Promise<CapturedPacket[]> {
  const clock = createFakeClock();
  const athlete = createSimulatedAthlete(clock);
  const ergometer = createSimulatedErgometer(clock, athlete);
  ergometer.programWorkout(script.program ?? null);
  const packets: CapturedPacket[] = [];
  const advertisement = { deviceId: "pm5", name: "PM5", rssiDbm: -50 };
  createSimulatedPm5(clock, ergometer, advertisement, {
    machineType: SKI_ERG_MACHINE_TYPE,
  }).acceptConnection({
    isSubscribed: (uuid) => !script.isMultiplexed || getShortId(uuid) === MULTIPLEXED_ID,
    notify: (uuid, bytes) => {
      packets.push({ timeMs: clock.getMonotonicMs(), characteristic: getShortId(uuid), bytes });
    },
  });

  await clock.advanceTime(1_200);
  for (const [index, seconds] of script.phasesSeconds.entries()) {
    if (index % 2 === 0) athlete.startSkiing();
    else athlete.stopSkiing();
    await clock.advanceTime(seconds * 1_000);
  }
  return packets;
}
