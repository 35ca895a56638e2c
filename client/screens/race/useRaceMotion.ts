import { millisecondsInMinute } from "date-fns/constants";
import { useEffect } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

import type { RaceMotion } from "@/components/race/RaceScene";
import { DRIVE_END_PHASE } from "@/components/race/skierPose";
import { getLiveStatus } from "@/domain/coaching/liveStatus";
import { getGhostDistanceM, type Race } from "@/domain/race/ghost";
import { useAppContext } from "@/hooks/useAppContext";

/** Positions animate to where they will be after this time, when the next reading is due. */
const LOOKAHEAD_SECONDS = 1;
/** Used until the source has measured a rate. */
const INITIAL_SPM = 40;
/** Strokes that were missed, as in the background, are skipped beyond this number. */
const MAX_CATCH_UP_STROKES = 3;

function animateLinearly(value: SharedValue<number>, target: number, durationMs: number): void {
  value.set(withTiming(target, { duration: durationMs, easing: Easing.linear }));
}

/** Feeds the stores into shared values, so that the scene moves without a React render. */
export function useRaceMotion(race: Race): RaceMotion {
  const { race: raceStore, recording } = useAppContext().stores;
  const athleteM = useSharedValue(raceStore.getState().standing?.athleteM ?? 0);
  const ghostM = useSharedValue(raceStore.getState().standing?.ghostM ?? 0);
  const strokeCycles = useSharedValue(0);

  useEffect(
    () =>
      raceStore.subscribe(({ standing }) => {
        const { live, options } = recording.getState();
        if (!standing || !live || !options) return;
        const isRunning = getLiveStatus(live, options.source) === "running";
        const seconds = isRunning ? LOOKAHEAD_SECONDS : 0;
        const durationMs = 1000 * LOOKAHEAD_SECONDS;
        animateLinearly(athleteM, standing.athleteM + seconds * (live.speedMps ?? 0), durationMs);
        animateLinearly(ghostM, getGhostDistanceM(race, standing.seconds + seconds), durationMs);
      }),
    [athleteM, ghostM, race, raceStore, recording],
  );

  useEffect(
    () =>
      recording.subscribe(({ live }, previous) => {
        if (!live || live.strokes === previous.live?.strokes) return;
        // A stroke is counted at the end of its drive, so this animates up to the next count.
        const target = live.strokes + DRIVE_END_PHASE;
        if (target - strokeCycles.get() > MAX_CATCH_UP_STROKES) strokeCycles.set(target - 1);
        animateLinearly(strokeCycles, target, millisecondsInMinute / (live.spm || INITIAL_SPM));
      }),
    [recording, strokeCycles],
  );

  return { athleteM, ghostM, strokeCycles };
}
