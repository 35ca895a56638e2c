import { isInProgress } from "@/domain/session/sessionState";
import type { Clock } from "@/services/clock/clock";
import { didResolve } from "@/utils/didResolve";
import { createEmitter, unsubscribeAll } from "@/utils/emitter";
import { createSerialExecutor } from "@/utils/serialExecutor";
import {
  type Command,
  createSequenceFilter,
  decodeWatchMessage,
  encodeMessage,
  getNextSequence,
  type MessageBody,
  type PhoneContext,
  type PhoneMessage,
  type SessionSetup,
  type WatchMessage,
} from "@watch/messages";
import type { DecodeError } from "@watch/wireFormat";

import { readReceivedRecordings } from "./receivedRecordings";
import type { WatchLink, WatchStatus } from "./watchLink";
import type { WatchConnection, WatchTransport } from "./watchTransport";

const START_RETRY_INTERVAL_MS = 1_000;
/** Includes a cold launch of the watch app. */
const START_TIMEOUT_MS = 15_000;

/** Resolves to true once the watch reports `sessionId` or another session in progress. */
function repeatUntilStarted(
  clock: Clock,
  onStatus: WatchLink["onLiveStats"],
  sessionId: string,
  sendStart: () => void,
): Promise<boolean> {
  return new Promise((resolve) => {
    const subscriptions = [
      clock.scheduleInterval(sendStart, START_RETRY_INTERVAL_MS),
      clock.scheduleTimeout(() => settleStart(false), START_TIMEOUT_MS),
      onStatus((status) => {
        if (status.sessionId === sessionId || isInProgress(status.stats.state)) settleStart(true);
      }),
    ];
    function settleStart(isStarted: boolean): void {
      unsubscribeAll(subscriptions);
      resolve(isStarted);
    }
    sendStart();
  });
}

export function createWatchLink(transport: WatchTransport, clock: Clock): WatchLink {
  const connections = createEmitter<WatchConnection>();
  const statuses = createEmitter<WatchStatus>();
  const startRequests = createEmitter<string>();
  const stops = createEmitter<string>();
  const heartRates = createEmitter<{ sessionId: string; hr: number | null }>();
  const commands = createEmitter<{ sessionId: string; command: Command }>();
  const receivedFiles = createEmitter();
  const decodeErrors = createEmitter<DecodeError>();
  const isNewMessage = createSequenceFilter();
  const runSerially = createSerialExecutor();
  const stoppedSessionIds = new Set<string>();
  let connection: WatchConnection = { isAvailable: false, isReachable: false };
  let getContext = (): PhoneContext | null => null;
  let sequence = 0;
  const launchEpochMs = clock.getEpochMs() - clock.getMonotonicMs();

  function sendMessage(body: MessageBody<PhoneMessage>): void {
    if (!connection.isReachable) return;
    // Monotonic time keeps the sequence advancing after the system clock is set back.
    const epochMs = Math.max(clock.getEpochMs(), launchEpochMs + clock.getMonotonicMs());
    sequence = getNextSequence(sequence, epochMs);
    transport.sendText(encodeMessage(body, sequence));
  }

  function sendCommand(sessionId: string, command: Command): void {
    sendMessage({ type: "command", sessionId, command });
  }

  function sendContext(): void {
    const context = connection.isReachable ? getContext() : null;
    if (context) sendMessage({ type: "context", context });
  }

  function openWatchApp(): void {
    // After a refusal the athlete can still open the app on the watch.
    if (connection.isAvailable) void didResolve(transport.openWatchApp());
  }

  async function readConnection(): Promise<void> {
    const wasReachable = connection.isReachable;
    connection = await transport.readConnection();
    if (!wasReachable) sendContext();
    connections.emit(connection);
  }

  function refreshConnection(): void {
    void didResolve(runSerially(readConnection));
  }

  function dispatchMessage(message: WatchMessage): void {
    switch (message.type) {
      case "contextRequest":
        return sendContext();
      case "startRequest":
        return startRequests.emit(message.sessionId);
      case "heartRate":
        return heartRates.emit(message);
      case "command":
        return commands.emit(message);
      case "watchStatus":
        if (!stoppedSessionIds.has(message.sessionId)) statuses.emit(message);
        else if (isInProgress(message.stats.state)) sendCommand(message.sessionId, "stop");
    }
  }

  function handleText(text: string): void {
    // The platform can deliver a message before, or without, its change of reachability.
    if (!connection.isReachable) refreshConnection();
    const { value: message, error } = decodeWatchMessage(text);
    if (error) decodeErrors.emit(error);
    else if (isNewMessage(message)) dispatchMessage(message);
  }

  function startSession(sessionId: string, setup: SessionSetup): Promise<boolean> {
    return repeatUntilStarted(clock, statuses.subscribe, sessionId, () => {
      // The watch fixes the wrist and the baseline at Start.
      sendContext();
      sendMessage({ type: "start", sessionId, setup });
    });
  }

  return {
    connect(contextProvider) {
      getContext = contextProvider;
      // In one tick, because iOS flushes its buffered events when the first listener is added.
      transport.onText(handleText);
      transport.onConnectionChange(refreshConnection);
      transport.onFileReceived(() => receivedFiles.emit());
      refreshConnection();
    },
    getConnection: () => connection,
    onConnectionChange: connections.subscribe,
    openWatchApp,
    sendContext,
    start: startSession,
    pause: (sessionId) => sendCommand(sessionId, "pause"),
    resume: (sessionId) => sendCommand(sessionId, "resume"),
    stop(sessionId) {
      stoppedSessionIds.add(sessionId);
      sendCommand(sessionId, "stop");
      stops.emit(sessionId);
    },
    onStop: stops.subscribe,
    onLiveStats: statuses.subscribe,
    onStartRequest: startRequests.subscribe,
    sendMonitorStats: (sessionId, stats) =>
      sendMessage({ type: "monitorStatus", sessionId, stats }),
    onHeartRate: heartRates.subscribe,
    onCommand: commands.subscribe,
    readRecordings: () => readReceivedRecordings(transport, decodeErrors.emit),
    onRecordingReceived: receivedFiles.subscribe,
    onDecodeError: decodeErrors.subscribe,
  };
}
