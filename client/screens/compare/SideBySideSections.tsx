import { useDeferredValue, useMemo, type ReactElement } from "react";

import type { Session } from "@/domain/session/session";

import { assignLineStyles } from "./comparedSessions";
import { DifferenceTable } from "./DifferenceTable";
import { OverlayCard } from "./OverlayCard";
import { SplitComparison } from "./SplitComparison";
import { useTimelines } from "./useTimelines";

/** `sessions` holds two to six, newest first, and keeps its identity between renders. */
export function SideBySideSections({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const items = useMemo(() => assignLineStyles(sessions), [sessions]);
  // The table starts below the screen, so the chart is drawn first.
  const tableItems = useDeferredValue(items, []);
  const result = useTimelines(sessions);
  const [timeline, referenceTimeline] =
    result.status === "loaded" && sessions.length === 2 ? result.timelines : [];

  return (
    <>
      <OverlayCard items={items} result={result} />
      <DifferenceTable items={tableItems} />
      {timeline && referenceTimeline && (
        <SplitComparison timeline={timeline} referenceTimeline={referenceTimeline} />
      )}
    </>
  );
}
