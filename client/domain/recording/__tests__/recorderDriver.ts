import { buildRecordingOptions } from "@test/builders/recordingOptions";

import { getLiveValues } from "../liveValues";
import type { MonitorSample } from "../monitorSample";
import { buildRecordedSession } from "../recordedSession";
import { applyEvent } from "../recorder";
import { type RecordingOptions, startRecording } from "../recording";
import type { RecordingInput } from "../recordingEvent";

const STATUS_PERIOD_SECONDS = 0.5;
const STATUS_PACKETS_PER_STROKE = 4;

/**
 * Drives the recorder with a PM5's samples. `monitor` holds the monitor's counters, which a test
 * changes directly. The athlete skis at 4 m/s and 30 spm unless told otherwise.
 */
export function createRecorderDriver(
  options: Partial<RecordingOptions> = {},
  initialStatus: MonitorSample = {},
) {
  const monitor = {
    distanceM: 0,
    elapsedSeconds: 0,
    workoutPhase: "work",
    isIntervalWorkout: false,
    ...initialStatus,
  } as MonitorSample & { distanceM: number; elapsedSeconds: number };

  const driver = {
    monitor,
    atMs: 0,
    strokeCount: 0,
    hasStrokePackets: true,
    isConnected: true,
    recording: startRecording(buildRecordingOptions(options)),

    send(input: RecordingInput) {
      driver.recording = applyEvent(driver.recording, { ...input, atMs: driver.atMs });
    },

    sendSample(sample: MonitorSample) {
      if (driver.isConnected) driver.send({ type: "monitorSample", sample });
    },

    sendStatus(isDriving = false) {
      driver.sendSample({ ...monitor, isDriving });
    },

    /** Lets time pass with ticks and no packet. */
    passTime(seconds: number) {
      for (let remaining = seconds; remaining > 0; remaining--) {
        driver.atMs += Math.min(1, remaining) * 1000;
        driver.send({ type: "tick" });
      }
    },

    /** Moves the counters on by one status period, or by `seconds`, and sends the status. */
    move(speedMps: number, seconds = STATUS_PERIOD_SECONDS, isDriving = false) {
      driver.passTime(seconds);
      monitor.distanceM += speedMps * seconds;
      monitor.elapsedSeconds += speedMps > 0 ? seconds : 0;
      driver.sendStatus(isDriving);
    },

    /** Each stroke lasts 2 s. Its count arrives after 1 s, and again at its end. */
    ski(seconds: number, speedMps = 4) {
      for (let index = 0; index < seconds / STATUS_PERIOD_SECONDS; index++) {
        const strokePhase = index % STATUS_PACKETS_PER_STROKE;
        driver.move(speedMps, STATUS_PERIOD_SECONDS, strokePhase === 0);
        if (strokePhase === 1) driver.strokeCount++;
        if (strokePhase % 2 === 1 && driver.hasStrokePackets) {
          driver.sendSample({ strokeCount: driver.strokeCount, powerW: 180 });
        }
        driver.sendSample({ spm: 30, speedMps });
      }
    },

    /** Sends status packets without strokes. Rate and speed keep their last values. */
    coast(seconds: number, speedMps: number) {
      for (let index = 0; index < seconds / STATUS_PERIOD_SECONDS; index++) {
        driver.move(speedMps);
        driver.sendSample({ spm: 30, speedMps: 4 });
      }
    },

    idle(seconds: number) {
      driver.coast(seconds, 0);
    },

    resetCounters(status: MonitorSample = {}) {
      Object.assign(monitor, { distanceM: 0, elapsedSeconds: 0 }, status);
      driver.strokeCount = 0;
    },

    loseLink() {
      driver.isConnected = false;
      driver.send({ type: "linkLost" });
    },

    getLive: () => getLiveValues(driver.recording),

    stop() {
      driver.send({ type: "stop" });
      return buildRecordedSession(driver.recording);
    },
  };
  driver.sendStatus();
  return driver;
}

export type RecorderDriver = ReturnType<typeof createRecorderDriver>;
