import type { ReactElement } from "react";

import { Deferred } from "@/components/Deferred";
import { TimeInZones } from "@/components/heartRate/TimeInZones";
import { RaceResultCard } from "@/components/race/RaceResultCard";
import { IntervalTable } from "@/components/session/IntervalTable";
import { SplitTable } from "@/components/session/SplitTable";
import { getRaceResult } from "@/domain/race/result";
import type { Session } from "@/domain/session/session";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { useTimeline } from "@/hooks/useTimeline";

import { ChartsSection } from "./ChartsSection";
import { ExportSection } from "./ExportSection";
import { InsightsSection } from "./InsightsSection";
import { LockedCharts } from "./LockedCharts";
import { MissingTimelineNotice } from "./MissingTimelineNotice";
import { RepeatWorkoutButton } from "./RepeatWorkoutButton";
import { SimilarSessionSection } from "./SimilarSessionSection";

/** The sections that need the session's samples, which load after the screen opens. */
export function TimelineSections({ session }: { session: Session }): ReactElement {
  const hasSubscription = useHasSubscription();
  const result = useTimeline(session);
  const timeline = result.status === "loaded" ? result.timeline : null;
  const raceResult = getRaceResult(session, timeline);

  // For a subscriber these follow the charts, and start below the screen.
  const tables = (
    <>
      {hasSubscription && <SimilarSessionSection session={session} />}
      {timeline && <IntervalTable session={session} timeline={timeline} />}
      {timeline && <RepeatWorkoutButton session={session} timeline={timeline} />}
      {timeline && <SplitTable timeline={timeline} />}
      {timeline && <TimeInZones timeline={timeline} />}
      {timeline && !hasSubscription && <LockedCharts />}
      {timeline && <InsightsSection timeline={timeline} isEstimated={session.distanceEstimated} />}
      {timeline && (
        <Deferred>
          <ExportSection session={session} />
        </Deferred>
      )}
    </>
  );

  return (
    <>
      {raceResult && (
        <RaceResultCard result={raceResult} isEstimated={session.distanceEstimated} hasHeading />
      )}
      {result.status !== "loaded" && <MissingTimelineNotice session={session} result={result} />}
      {timeline && hasSubscription && <ChartsSection session={session} timeline={timeline} />}
      {hasSubscription ? result.status !== "loading" && <Deferred>{tables}</Deferred> : tables}
    </>
  );
}
