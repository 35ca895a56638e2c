import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { HealthBanner } from "@/components/health/HealthBanner";
import { TimeInZones } from "@/components/heartRate/TimeInZones";
import { RaceAgainButton } from "@/components/race/RaceAgainButton";
import { RaceResultCard } from "@/components/race/RaceResultCard";
import { NewRecordsCard } from "@/components/records/NewRecordsCard";
import { Screen } from "@/components/Screen";
import { IntervalTable } from "@/components/session/IntervalTable";
import { SessionTotals } from "@/components/session/SessionTotals";
import { SplitTable } from "@/components/session/SplitTable";
import { DistanceCorrectionCard } from "@/components/watch/DistanceCorrectionCard";
import { getRaceResult } from "@/domain/race/result";
import { canSaveSession } from "@/domain/session/minimumLength";
import { useAppStore } from "@/hooks/useAppStore";
import type { RootScreenProps } from "@/navigation/routes";

import { SummaryActions } from "./SummaryActions";
import { SummaryHeading } from "./SummaryHeading";
import { WatchTransfer } from "./WatchTransfer";

/** Reviews the finished session. Leaving without Save or Discard keeps it for later. */
export function SummaryScreen({ navigation }: RootScreenProps<"Summary">): ReactElement | null {
  const { t } = useTranslation("summary");
  const finished = useAppStore("recording", (state) => state.finished);
  const isMirror = useAppStore("recording", (state) => state.isMirror);
  // Save and Discard clear the store, while the screen is still visible as it slides away.
  const [displayed, setDisplayed] = useState({ finished, isMirror });
  if (finished && finished !== displayed.finished) setDisplayed({ finished, isMirror });

  useEffect(() => {
    if (!finished && navigation.isFocused()) navigation.popToTop();
  }, [finished, navigation]);

  if (!displayed.finished) return null;
  const { session, timeline } = displayed.finished;
  if (displayed.isMirror) return <WatchTransfer session={session} />;
  const canSave = canSaveSession(session);
  const raceResult = getRaceResult(session, timeline);
  return (
    <Screen footer={<SummaryActions session={session} />} testID="summary">
      <SummaryHeading
        session={session}
        raceResult={raceResult}
        onClose={() => navigation.goBack()}
      />
      {!canSave && (
        <Banner tone="warning" title={t("tooShort.title")} message={t("tooShort.message")} />
      )}
      {canSave && <NewRecordsCard session={session} />}
      {raceResult && (
        <RaceResultCard
          result={raceResult}
          isEstimated={session.distanceEstimated}
          hasHeading={false}
        />
      )}
      {raceResult && <RaceAgainButton session={session} race={raceResult} />}
      <SessionTotals session={session} />
      <DistanceCorrectionCard session={session} />
      {canSave && <HealthBanner offersConnection />}
      <IntervalTable session={session} timeline={timeline} />
      <SplitTable timeline={timeline} />
      <TimeInZones timeline={timeline} />
    </Screen>
  );
}
