import type { Session } from "./session";
import type { Timeline } from "./timeline";

export interface RecordedSession {
  session: Session;
  timeline: Timeline;
}
