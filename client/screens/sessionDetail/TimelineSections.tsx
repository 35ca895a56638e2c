import type { ReactElement } from "react";

import { SplitTable } from "@/components/session/SplitTable";
import type { Session } from "@/domain/session/session";
import { useTimeline } from "@/hooks/useTimeline";

import { InsightsSection } from "./InsightsSection";
import { MissingTimelineNotice } from "./MissingTimelineNotice";

/** The sections that need the session's samples, which load after the screen opens. */
export function TimelineSections({ session }: { session: Session }): ReactElement {
  const result = useTimeline(session);
  if (result.status !== "loaded") {
    return <MissingTimelineNotice session={session} result={result} />;
  }

  const { timeline } = result;
  return (
    <>
      <SplitTable timeline={timeline} />
      <InsightsSection timeline={timeline} isEstimated={session.distanceEstimated} />
    </>
  );
}
