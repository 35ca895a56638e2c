import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { SessionTotals } from "@/components/session/SessionTotals";
import { SplitTable } from "@/components/session/SplitTable";
import type { Session } from "@/domain/session/session";
import { useTimeline } from "@/hooks/useTimeline";

import { DeleteSection } from "./DeleteSection";
import { HeadingSection } from "./HeadingSection";
import { InsightsSection } from "./InsightsSection";
import { MissingTimelineNotice } from "./MissingTimelineNotice";
import { NoteSection } from "./NoteSection";

/** The summary is shown at once; the sections that need samples follow when those are loaded. */
export function SessionSections({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation("history");
  const result = useTimeline(session);

  return (
    <>
      <HeadingSection session={session} />
      <SessionTotals session={session} />
      {session.distanceEstimated && (
        <Banner tone="info" icon="watch" message={t("detail.estimatedNotice")} />
      )}
      {result.status === "loaded" ? (
        <>
          <SplitTable timeline={result.timeline} />
          <InsightsSection timeline={result.timeline} isEstimated={session.distanceEstimated} />
        </>
      ) : (
        <MissingTimelineNotice session={session} result={result} />
      )}
      <NoteSection session={session} />
      <DeleteSection session={session} />
    </>
  );
}
