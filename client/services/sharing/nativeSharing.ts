import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Sharing } from "./sharing";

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
};
