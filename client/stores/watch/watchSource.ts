import { isInProgress } from "@/domain/session/sessionState";
import { encodeMetadata } from "@/domain/watch/sessionMetadata";
import { i18n } from "@/locales/i18n";
import type { Clock } from "@/services/clock/clock";
import type { WatchLink, WatchStatus } from "@/services/watch/watchLink";
import { unsubscribeAll } from "@/utils/emitter";
import { toWatchReading } from "@watch/replayRecording";

import type { MirroredSource } from "../recording/recordingSource";
import type { ToastStore } from "../toastStore";

/** The watch sends a status every second. */
const STATUS_TIMEOUT_MS = 5_000;

export function createWatchSource(dependencies: {
  link: WatchLink;
  clock: Clock;
  toast: ToastStore;
}): MirroredSource {
  const { link, clock, toast } = dependencies;

  return {
    // `sendCommand` reports an unreachable watch.
    connect: async () => null,
    async requestStart(options) {
      link.openWatchApp();
      const setup = { plan: options.plan, metadata: encodeMetadata(options) };
      return (await link.start(options.id, setup)) ? null : i18n.t("watch:startFailed");
    },
    attach({ id }, dispatch) {
      const reportLinkLost = (): void => dispatch({ type: "linkLost" });
      let cancelTimeout = clock.scheduleTimeout(reportLinkLost, STATUS_TIMEOUT_MS);

      function handleStatus({ sessionId, stats }: WatchStatus): void {
        if (sessionId !== id) return;
        cancelTimeout();
        cancelTimeout = clock.scheduleTimeout(reportLinkLost, STATUS_TIMEOUT_MS);
        if (stats.hr !== null) dispatch({ type: "heartRate", source: "watch", bpm: stats.hr });
        if (stats.activeKcal !== null) dispatch({ type: "activeEnergy", kcal: stats.activeKcal });
        dispatch({ type: "watchReading", reading: toWatchReading(stats) });
        if (!isInProgress(stats.state)) dispatch({ type: "stop" });
      }

      const subscriptions = [
        link.onLiveStats(handleStatus),
        link.onConnectionChange(({ isReachable }) => {
          if (!isReachable) reportLinkLost();
        }),
      ];
      return {
        sendCommand(command) {
          link[command](id);
          // The link repeats a stop until it arrives. A pause or resume shows in the next status.
          if (command === "stop") {
            dispatch({ type: "stop" });
          } else if (!link.getConnection().isReachable) {
            toast.getState().showToast("error", i18n.t(`watch:commandFailed.${command}`));
          }
        },
        detach() {
          cancelTimeout();
          unsubscribeAll(subscriptions);
        },
      };
    },
  };
}
