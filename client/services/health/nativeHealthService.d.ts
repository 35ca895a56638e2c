import type { Clock } from "@/services/clock/clock";

import type { HealthService } from "./healthService";

/** Implemented in nativeHealthService.ios.ts and nativeHealthService.android.ts. */
export function createNativeHealthService(clock: Clock): HealthService;
