import type { Unsubscribe } from "@/utils/emitter";
import type { Command, LiveStats, PhoneContext, SessionSetup, WatchMessage } from "@watch/messages";
import type { DecodeError } from "@watch/wireFormat";

import type { ReceivedRecording } from "./receivedRecordings";
import type { WatchConnection } from "./watchTransport";

export type WatchStatus = Extract<WatchMessage, { type: "watchStatus" }>;

/** The phone's side of docs/watch-protocol.md. Listeners receive no duplicate or late message. */
export interface WatchLink {
  /** Starts receiving. `getContext` returns null while the phone has no reliable context. */
  connect(getContext: () => PhoneContext | null): void;
  getConnection(): WatchConnection;
  onConnectionChange(listener: (connection: WatchConnection) => void): Unsubscribe;
  openWatchApp(): void;
  /** The link also sends it when the watch becomes reachable or asks, and before each `start`. */
  sendContext(): void;

  /** Resolves to true when the watch reports a session in progress, or to false on timeout. */
  start(sessionId: string, setup: SessionSetup): Promise<boolean>;
  pause(sessionId: string): void;
  resume(sessionId: string): void;
  /** Repeated in answer to each later status of the session, which `onLiveStats` then omits. */
  stop(sessionId: string): void;
  /** Reports each call of `stop`, so that it can be repeated after a restart. */
  onStop(listener: (sessionId: string) => void): Unsubscribe;
  onLiveStats(listener: (status: WatchStatus) => void): Unsubscribe;
  onStartRequest(listener: (sessionId: string) => void): Unsubscribe;

  sendMonitorStats(sessionId: string, stats: LiveStats): void;
  onHeartRate(listener: (reading: { sessionId: string; hr: number | null }) => void): Unsubscribe;
  onCommand(listener: (request: { sessionId: string; command: Command }) => void): Unsubscribe;

  /** The finished recordings on the phone's disk. Rejects when they cannot be listed. */
  readRecordings(): Promise<ReceivedRecording[]>;
  onRecordingReceived(listener: () => void): Unsubscribe;
  onDecodeError(listener: (error: DecodeError) => void): Unsubscribe;
}
