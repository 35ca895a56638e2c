import type { BackgroundService } from "./background/backgroundService";
import type { BillingService } from "./billing/billingService";
import type { Clock } from "./clock/clock";
import type { DevicePreferences } from "./device/devicePreferences";
import type { Files } from "./files/files";
import type { Haptics } from "./haptics/haptics";
import type { HealthService } from "./health/healthService";
import type { LeaderboardService } from "./leaderboard/leaderboardService";
import type { AppLifecycle } from "./lifecycle/appLifecycle";
import type { SystemLinks } from "./links/systemLinks";
import type { MonitorService } from "./monitor/monitorService";
import type { Network } from "./network/network";
import type { RandomSource } from "./random/randomSource";
import type { Sharing } from "./sharing/sharing";
import type { KeyValueStorage } from "./storage/keyValueStorage";
import type { StrapService } from "./strap/strapService";
import type { Voice } from "./voice/voice";
import type { WatchLink } from "./watch/watchLink";

/** Everything outside the app. An entry point builds it once and passes it to `<App>`. */
export interface Services {
  background: BackgroundService;
  clock: Clock;
  device: DevicePreferences;
  haptics: Haptics;
  health: HealthService;
  lifecycle: AppLifecycle;
  links: SystemLinks;
  monitor: MonitorService;
  random: RandomSource;
  storage: KeyValueStorage;
  voice: Voice;
  sharing: Sharing;
  network: Network;
  /** Null in a build without a server address. */
  leaderboard: LeaderboardService | null;
  watch: WatchLink;
  billing: BillingService;
  strap: StrapService;
  files: Files;
}
