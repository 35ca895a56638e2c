import type { Clock } from "@/services/clock/clock";

import type { WatchTransport } from "./watchTransport";

/** Implemented in nativeWatchTransport.ios.ts and nativeWatchTransport.android.ts. */
export function createNativeWatchTransport(clock: Clock): WatchTransport;
