import type { Unsubscribe } from "@/utils/emitter";

export interface WatchConnection {
  /** A paired watch has the app installed. */
  isAvailable: boolean;
  /** Text can be sent now. On watchOS this also requires the watch app to be running. */
  isReachable: boolean;
}

/** The platform's channel to the watch app. It does not interpret the protocol. */
export interface WatchTransport {
  readConnection(): Promise<WatchConnection>;
  /** Signals that `readConnection` may have a new result. */
  onConnectionChange(listener: () => void): Unsubscribe;
  /** Best effort: a failure is not reported. */
  sendText(text: string): void;
  onText(listener: (text: string) => void): Unsubscribe;
  /** Received files stay on disk until `deleteFile`, also those that arrived while the app was closed. */
  listFileNames(): Promise<string[]>;
  readFile(fileName: string): Promise<string>;
  deleteFile(fileName: string): Promise<void>;
  onFileReceived(listener: () => void): Unsubscribe;
  openWatchApp(): Promise<void>;
}
