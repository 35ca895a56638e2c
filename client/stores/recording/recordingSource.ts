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
  /** Passes the device's readings and link changes to `dispatch` until `detach`, but not during this call. */
  attach(options: RecordingOptions, dispatch: (input: RecordingInput) => void): SourceAttachment;
}

/** A device that records its sessions itself, so that the phone only mirrors them. */
export interface MirroredSource extends RecordingSource {
  /** The started session arrives through `openMirror`. Resolves like `connect`. */
  requestStart(options: RecordingOptions): Promise<string | null>;
}

export interface RecordingSources {
  monitor: RecordingSource;
  watch: MirroredSource;
}
