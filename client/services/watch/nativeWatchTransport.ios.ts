import {
  startWatchApp,
  WorkoutActivityType,
  WorkoutSessionLocationType,
} from "@kingstinct/react-native-healthkit";
import { Directory, File, Paths } from "expo-file-system";
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  watchEvents,
} from "react-native-watch-connectivity";

import type { Clock } from "@/services/clock/clock";
import { unsubscribeAll } from "@/utils/emitter";

import type { WatchTransport } from "./watchTransport";

/** RNWatch.m copies each transferred file into this subdirectory of Documents. */
const RECEIVED_DIRECTORY_NAME = "FilesReceived";
/** WCSession reports no watch until it is activated, and the library emits no event for that. */
const ACTIVATION_DELAY_MS = 1_000;

function ignoreResult(): void {}

export function createNativeWatchTransport(clock: Clock): WatchTransport {
  const directory = new Directory(Paths.document, RECEIVED_DIRECTORY_NAME);

  return {
    async readConnection() {
      const [isPaired, isInstalled, isReachable] = await Promise.all([
        getIsPaired(),
        getIsWatchAppInstalled(),
        getReachability(),
      ]);
      return { isAvailable: isPaired && isInstalled, isReachable };
    },
    onConnectionChange(listener) {
      const subscriptions = [
        watchEvents.addListener("paired", listener),
        watchEvents.addListener("installed", listener),
        watchEvents.addListener("reachability", listener),
        clock.scheduleTimeout(listener, ACTIVATION_DELAY_MS),
      ];
      return () => unsubscribeAll(subscriptions);
    },
    // One JSON string, because a property list cannot hold null.
    sendText: (text) => sendMessage({ json: text }, ignoreResult, ignoreResult),
    onText: (listener) =>
      watchEvents.addListener("message", (message, reply) => {
        reply?.({});
        listener(typeof message.json === "string" ? message.json : "");
      }),
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    readFile: (fileName) => new File(directory, fileName).text(),
    deleteFile: async (fileName) => new File(directory, fileName).delete(),
    onFileReceived: (listener) => watchEvents.addListener("file-received", listener),
    async openWatchApp() {
      await startWatchApp({
        activityType: WorkoutActivityType.crossCountrySkiing,
        locationType: WorkoutSessionLocationType.indoor,
      });
    },
  };
}
