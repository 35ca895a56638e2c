import type { RefObject } from "react";
import type { View } from "react-native";

export interface SharedFile {
  uri: string;
  name: string;
  type: "csv" | "fit" | "backup";
}

/** The system share sheet. Cancelling it resolves; a failure to capture or to open it rejects. */
export interface Sharing {
  /** Shares a PNG of a mounted view. `title` names the image where the system shows a name. */
  shareImage(viewRef: RefObject<View | null>, title: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** The receiving app can still be reading the file when this resolves. */
  shareFile(file: SharedFile): Promise<void>;
}
