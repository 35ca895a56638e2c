import type { RecordingOptions } from "@/domain/recording/recording";
import type { RecordingInput } from "@/domain/recording/recordingEvent";

export type RecordingCommand = "pause" | "resume" | "stop";

/** The link between one recording and its source. */
interface SourceAttachment {
  /** For a device that owns the session: the recording changes only through `dispatch`. */
  sendCommand?(command: RecordingCommand): void;
  detach(): void;
}

/** A device that supplies distance. */
export interface RecordingSource {
  /** Resolves to null when connected, otherwise to a translated message that says what to do. */
  connect(): Promise<string | null>;
  /**
   * For a device that owns its sessions: asks it to start one, which then arrives through
   * `openMirror`. Resolves like `connect`.
   */
  requestStart?(options: RecordingOptions): Promise<string | null>;
  /** Passes the device's readings and link changes to `dispatch` until `detach`, but not during this call. */
  attach(options: RecordingOptions, dispatch: (input: RecordingInput) => void): SourceAttachment;
}
