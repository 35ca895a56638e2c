import { didResolve } from "@/utils/didResolve";
import { wearLink } from "@modules/wear-link/wearLink";

import type { WatchTransport } from "./watchTransport";

export function createNativeWatchTransport(): WatchTransport {
  return {
    async readConnection() {
      const { isAppInstalled, isReachable } = await wearLink.getStatus();
      return { isAvailable: isAppInstalled, isReachable };
    },
    onConnectionChange(listener) {
      const subscription = wearLink.addListener("onStatusChange", listener);
      return () => subscription.remove();
    },
    sendText: (text) => void didResolve(wearLink.sendMessage(text)),
    onText(listener) {
      const subscription = wearLink.addListener("onMessage", ({ text }) => listener(text));
      return () => subscription.remove();
    },
    listFileNames: () => wearLink.listRecordings(),
    readFile: (fileName) => wearLink.readRecording(fileName),
    deleteFile: (fileName) => wearLink.deleteRecording(fileName),
    onFileReceived(listener) {
      const subscription = wearLink.addListener("onRecordingReceived", listener);
      return () => subscription.remove();
    },
    openWatchApp: () => wearLink.openWatchApp(),
  };
}
