import { shareAsync, type SharingOptions } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { SharedFile, Sharing } from "./sharing";

const FILE_TYPES: Record<SharedFile["type"], SharingOptions> = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  // Neither system registers a type for these two formats.
  fit: { mimeType: "application/octet-stream", UTI: "public.data" },
  backup: { mimeType: "application/octet-stream", UTI: "public.data" },
};

export const nativeSharing: Sharing = {
  async shareImage(viewRef, title) {
    // The file is not released, since the receiving app can read it after the sheet has closed.
    const fileUri = await captureRef(viewRef, { format: "png", result: "tmpfile" });
    await shareAsync(fileUri, { mimeType: "image/png", UTI: "public.png", dialogTitle: title });
  },
  async shareText(text) {
    // expo-sharing takes files only.
    await Share.share({ message: text });
  },
  shareFile: ({ uri, name, type }) => shareAsync(uri, { ...FILE_TYPES[type], dialogTitle: name }),
};
