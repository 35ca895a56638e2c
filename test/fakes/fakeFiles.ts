import type { Clock } from "@/services/clock/clock";
import type { Files } from "@/services/files/files";

export interface FileContent {
  name: string;
  content: string | Uint8Array;
  /** Overrides the reported size, so that a test needs no huge file. */
  sizeBytes?: number;
}

type Picker = (options: { multiple: boolean }) => Promise<FileContent[]>;

export const FILE_FAULTS = ["none", "full", "unreadable"] as const;
type FileFault = (typeof FILE_FAULTS)[number];

export interface FakeFiles extends Files {
  /** The athlete's choice the next time that the picker opens. */
  setNextPick(files: FileContent[]): void;
  getNextPick(): FileContent[] | null;
  /** Answers the picker when no next pick is set. By default the athlete cancels. */
  setPicker(picker: Picker): void;
  /** With "full" every write rejects; with "unreadable" every read rejects. */
  setFault(fault: FileFault): void;
  getFault(): FileFault;
  /** Each read and write takes this long on the phone's clock. */
  setDelayMs(delayMs: number): void;
  getDelayMs(): number;
  getContent(uri: string): Uint8Array<ArrayBuffer>;
  listUris(): string[];
}

function encodeContent(content: string | Uint8Array): Uint8Array {
  return typeof content === "string" ? new TextEncoder().encode(content) : content;
}

export function createFakeFiles(clock: Clock): FakeFiles {
  const chunksByUri = new Map<string, Uint8Array[]>();
  let nextPick: FileContent[] | null = null;
  let picker: Picker = async () => [];
  let pickedFileCount = 0;
  let fault: FileFault = "none";
  let delayMs = 0;

  async function beginCall(rejectingFault: FileFault): Promise<void> {
    if (delayMs > 0) await new Promise<void>((resolve) => clock.scheduleTimeout(resolve, delayMs));
    if (fault === rejectingFault) throw new Error(`The file system is ${fault}`);
  }

  function getChunks(uri: string): Uint8Array[] {
    const chunks = chunksByUri.get(uri);
    if (!chunks) throw new Error(`No file exists at ${uri}`);
    return chunks;
  }

  function getSizeBytes(uri: string): number {
    return getChunks(uri).reduce((sum, chunk) => sum + chunk.length, 0);
  }

  function getContent(uri: string): Uint8Array<ArrayBuffer> {
    const content = new Uint8Array(getSizeBytes(uri));
    let offset = 0;
    for (const chunk of getChunks(uri)) {
      content.set(chunk, offset);
      offset += chunk.length;
    }
    return content;
  }

  return {
    setNextPick: (files) => void (nextPick = files),
    getNextPick: () => nextPick,
    setPicker: (nextPicker) => void (picker = nextPicker),
    setFault: (nextFault) => void (fault = nextFault),
    getFault: () => fault,
    setDelayMs: (nextDelayMs) => void (delayMs = nextDelayMs),
    getDelayMs: () => delayMs,
    getContent,
    listUris: () => [...chunksByUri.keys()],
    async pickFiles(options) {
      const pickedFiles = nextPick ?? (await picker(options));
      nextPick = null;
      return pickedFiles.map(({ name, content, sizeBytes }) => {
        const uri = `file:///picked/${++pickedFileCount}`;
        chunksByUri.set(uri, [encodeContent(content)]);
        return { uri, name, sizeBytes: sizeBytes ?? getSizeBytes(uri) };
      });
    },
    async readBytes(uri, offset, length) {
      await beginCall("unreadable");
      const [firstChunk, secondChunk] = getChunks(uri);
      const content = firstChunk && !secondChunk ? firstChunk : getContent(uri);
      return content.slice(offset, offset + length);
    },
    async createFile(name) {
      const uri = `file:///exports/${name}`;
      chunksByUri.set(uri, []);
      return uri;
    },
    async appendToFile(uri, content) {
      await beginCall("full");
      getChunks(uri).push(encodeContent(content));
    },
    getSizeBytes: async (uri) => getSizeBytes(uri),
    removeFile: async (uri) => void chunksByUri.delete(uri),
    removeAllFiles: async () => chunksByUri.clear(),
  };
}
