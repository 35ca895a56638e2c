import type { Unsubscribe } from "@/utils/emitter";

/** The system's connection state. A connection does not guarantee that a server is reachable. */
export interface Network {
  /** True until the system reports otherwise. */
  isOnline(): boolean;
  onOnlineChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
