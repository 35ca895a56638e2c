import { useState } from "react";

import type { SessionSource } from "@/domain/session/session";
import { useAppStore } from "@/hooks/useAppStore";
import type { ConnectFailure } from "@/services/bluetooth/deviceService";

export interface WatchOffer {
  /** Starts from `source`, or opens the offer when that is a monitor that cannot be reached. */
  requestStart(source: SessionSource): Promise<void>;
  isConnecting: boolean;
  isOpen: boolean;
  /** Why the monitor could not be reached. It outlasts `isOpen`, for the closing animation. */
  failure: ConnectFailure;
  acceptOffer(): void;
  closeOffer(): void;
}

/** The state of a `WatchOfferSheet`. Without a watch, `start` reports the monitor's failure. */
export function useWatchOffer(start: (source: SessionSource) => void): WatchOffer {
  const hasWatch = useAppStore("watch", (state) => state.isAvailable);
  const connectDevice = useAppStore("monitor", (state) => state.connectDevice);
  const [status, setStatus] = useState<"closed" | "connecting" | "open">("closed");
  const [failure, setFailure] = useState<ConnectFailure>("outOfReach");

  return {
    async requestStart(source) {
      if (source === "watch" || !hasWatch) return start(source);
      setStatus("connecting");
      const connectFailure = await connectDevice();
      setStatus(connectFailure ? "open" : "closed");
      if (connectFailure) setFailure(connectFailure);
      else start(source);
    },
    isConnecting: status === "connecting",
    isOpen: status === "open",
    failure,
    acceptOffer() {
      setStatus("closed");
      start("watch");
    },
    closeOffer: () => setStatus("closed"),
  };
}
