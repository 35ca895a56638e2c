import { getCalendarDay } from "@/domain/history/calendarDay";
import { canSaveSession } from "@/domain/session/minimumLength";

import {
  decodePhoneMessage,
  encodeMessage,
  getNextSequence,
  type MessageBody,
  type PhoneContext,
  type WatchMessage,
} from "./messages";
import { DEFAULT_USUAL_STROKE_LENGTH_M } from "./strokeLength";
import type { WatchPlatform } from "./watchPlatform";
import { LOG_EXTENSION, type WatchRecording } from "./watchRecording";

const CONTEXT_FILE_NAME = "context.json";
const RETRY_INTERVAL_MS = 30_000;

const DEFAULT_CONTEXT: PhoneContext = {
  wrist: "left",
  autoPause: true,
  weightKg: 75,
  baseline: null,
  usualStrokeLengthM: DEFAULT_USUAL_STROKE_LENGTH_M,
  epochDay: 0,
  todayDistanceM: 0,
  acknowledgedSessionIds: [],
};

/** The phone's latest context, and the finished recordings that it has not acknowledged. */
export interface PhoneSync {
  sendMessage(body: MessageBody<WatchMessage>): void;
  setReachable(isReachable: boolean): void;
  isReachable(): boolean;
  /** `text` is the message that carried `context`. It is stored for the next launch. */
  applyContext(context: PhoneContext, text: string): void;
  getContext(): PhoneContext;
  addFinishedRecording(recording: WatchRecording): void;
  retryIfDue(): void;
  getPendingSessionIds(): string[];
  getBaseline(): number | null;
  getTodayDistanceM(): number;
}

export function createPhoneSync(platform: WatchPlatform): PhoneSync {
  const storedMessage = decodePhoneMessage(platform.readFile(CONTEXT_FILE_NAME) ?? "").value;
  let context = storedMessage?.type === "context" ? storedMessage.context : DEFAULT_CONTEXT;
  let isContextCurrent = false;
  let isReachable = false;
  let sequence = 0;
  let retryAtMs = 0;
  let pendingRecordings: WatchRecording[] = [];

  function sendMessage(body: MessageBody<WatchMessage>): void {
    if (!isReachable) return;
    sequence = getNextSequence(sequence, platform.getEpochMs());
    platform.sendMessage(encodeMessage(body, sequence));
  }

  function transferRecording(recording: WatchRecording): void {
    retryAtMs = platform.getMonotonicMs() + RETRY_INTERVAL_MS;
    platform.transferRecording(recording.header.sessionId, recording.encodeDocument());
  }

  function synchronize(): void {
    retryAtMs = platform.getMonotonicMs() + RETRY_INTERVAL_MS;
    if (!isContextCurrent) sendMessage({ type: "contextRequest" });
    pendingRecordings.forEach(transferRecording);
  }

  function deleteAcknowledgedRecordings(): void {
    const isAcknowledged = ({ header }: WatchRecording): boolean =>
      context.acknowledgedSessionIds.includes(header.sessionId);
    for (const { header } of pendingRecordings.filter(isAcknowledged)) {
      platform.deleteFile(header.sessionId + LOG_EXTENSION);
    }
    pendingRecordings = pendingRecordings.filter((recording) => !isAcknowledged(recording));
  }

  return {
    sendMessage,
    setReachable(isNowReachable) {
      if (isNowReachable === isReachable) return;
      isReachable = isNowReachable;
      if (isReachable) synchronize();
      else isContextCurrent = false;
    },
    isReachable: () => isReachable,
    applyContext(newContext, text) {
      context = newContext;
      isContextCurrent = true;
      platform.writeFile(CONTEXT_FILE_NAME, text);
      deleteAcknowledgedRecordings();
    },
    getContext: () => context,
    addFinishedRecording(recording) {
      pendingRecordings.push(recording);
      deleteAcknowledgedRecordings();
      // Also while unreachable: watchOS queues a file and delivers it after the app has closed.
      if (pendingRecordings.includes(recording)) transferRecording(recording);
    },
    retryIfDue() {
      if (isReachable && platform.getMonotonicMs() >= retryAtMs) synchronize();
    },
    getPendingSessionIds: () => pendingRecordings.map(({ header }) => header.sessionId),
    getBaseline: () =>
      pendingRecordings.reduce(
        (baseline, recording) => baseline ?? recording.getCalibratedBaseline(),
        context.baseline,
      ),
    getTodayDistanceM() {
      const today = getCalendarDay(platform.getEpochMs(), platform.getUtcOffsetMinutes());
      return pendingRecordings
        .filter(
          ({ header }) =>
            getCalendarDay(header.startedAtEpochMs, header.utcOffsetMinutes) === today,
        )
        .map((recording) => recording.getStats())
        .filter(canSaveSession)
        .reduce(
          (sumM, stats) => sumM + stats.distanceM,
          context.epochDay === today ? context.todayDistanceM : 0,
        );
    },
  };
}
