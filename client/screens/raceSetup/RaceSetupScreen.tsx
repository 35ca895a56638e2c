import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { HistoryLoadingState } from "@/components/history/HistoryLoadingState";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useWatchOffer } from "@/components/watch/useWatchOffer";
import { WatchOfferSheet } from "@/components/watch/WatchOfferSheet";
import { createEvenGhost, findBestEffort } from "@/domain/race/ghost";
import { RACE_DISTANCES_M, type RaceDistanceM, type SessionSource } from "@/domain/session/session";
import { formatMeters } from "@/format/quantities";
import { useAllSessions } from "@/hooks/useAllSessions";
import { useAppStore } from "@/hooks/useAppStore";
import { useInputSource } from "@/hooks/useInputSource";
import type { RootScreenProps } from "@/navigation/routes";

import { GhostCard } from "./GhostCard";
import { RaceSetupActions } from "./RaceSetupActions";

const DEFAULT_DISTANCE_M = 500;

/** Picks a distance and shows its ghost. A friend's ghost fixes the distance. */
export function RaceSetupScreen({ navigation, route }: RootScreenProps<"RaceSetup">): ReactElement {
  const { t } = useTranslation(["race", "common"]);
  const { friendGhost, source: requiredSource } = route.params ?? {};
  const [selectedM, setSelectedM] = useState<RaceDistanceM | null>(null);
  const distanceM = selectedM ?? route.params?.distanceM ?? DEFAULT_DISTANCE_M;
  const sessions = useAllSessions();
  const inputSource = useInputSource().kind;
  const startRace = useAppStore("race", (state) => state.startRace);

  // With no source, the ghost is the one for the kind of device that was used last.
  const source = requiredSource ?? inputSource ?? sessions?.[0]?.source ?? "monitor";
  const best = sessions && !friendGhost ? findBestEffort(sessions, distanceM, source) : null;
  const ghost = friendGhost ?? createEvenGhost(distanceM, best);

  function startRaceWith(chosenSource: SessionSource): void {
    void startRace({ distanceM, source: chosenSource, friendGhost });
  }
  const offer = useWatchOffer(startRaceWith);

  return (
    <Screen
      title={t("setup.title")}
      onClose={navigation.goBack}
      footer={
        <RaceSetupActions
          requiredSource={requiredSource}
          isConnecting={offer.isConnecting}
          onStart={() => (requiredSource ? startRaceWith(source) : void offer.requestStart(source))}
        />
      }
      testID="race-setup"
    >
      {friendGhost ? (
        <AppText role="heading" variant="title" align="center">
          {t("common:session.titles.race", { distance: formatMeters(distanceM) })}
        </AppText>
      ) : (
        <SegmentedControl
          label={t("setup.distance")}
          options={RACE_DISTANCES_M.map((value) => ({ value, label: formatMeters(value) }))}
          value={distanceM}
          onChange={setSelectedM}
        />
      )}
      {sessions || friendGhost ? (
        <GhostCard
          race={{ distanceM, ghost }}
          bestSession={best?.session}
          isEstimated={source === "watch" && ghost.kind !== "defaultPace"}
        />
      ) : (
        <HistoryLoadingState />
      )}
      <WatchOfferSheet offer={offer} />
    </Screen>
  );
}
