import type { WatchConnection, WatchTransport } from "@/services/watch/watchTransport";
import { createEmitter, type Unsubscribe } from "@/utils/emitter";

export interface FakeWatchTransport extends WatchTransport {
  /** The received files, which outlive the app's process. */
  readonly files: Map<string, string>;
  setConnection(connection: WatchConnection): void;
  /** Text is lost when the app is closed. */
  receiveText(text: string): void;
  receiveFile(text: string): void;
  onSentText(listener: (text: string) => void): Unsubscribe;
  getOpenRequestCount(): number;
}

export function createFakeWatchTransport(): FakeWatchTransport {
  const files = new Map<string, string>();
  const connectionChanges = createEmitter();
  const receivedFiles = createEmitter();
  const receivedTexts = createEmitter<string>();
  const sentTexts = createEmitter<string>();
  let connection: WatchConnection = { isAvailable: false, isReachable: false };
  let receivedFileCount = 0;
  let openRequestCount = 0;

  return {
    files,
    readConnection: async () => connection,
    onConnectionChange: connectionChanges.subscribe,
    sendText: sentTexts.emit,
    onText: receivedTexts.subscribe,
    listFileNames: async () => [...files.keys()],
    async readFile(fileName) {
      const text = files.get(fileName);
      if (text === undefined) throw new Error(`fileName "${fileName}" does not exist`);
      return text;
    },
    deleteFile: async (fileName) => void files.delete(fileName),
    onFileReceived: receivedFiles.subscribe,
    openWatchApp: async () => void openRequestCount++,
    setConnection(nextConnection) {
      connection = nextConnection;
      connectionChanges.emit();
    },
    receiveText: receivedTexts.emit,
    receiveFile(text) {
      files.set(`recording-${++receivedFileCount}.json`, text);
      receivedFiles.emit();
    },
    onSentText: sentTexts.subscribe,
    getOpenRequestCount: () => openRequestCount,
  };
}
