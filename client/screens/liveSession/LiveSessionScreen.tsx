import { useMemo, type ReactElement } from "react";

import { getRace } from "@/domain/race/ghost";
import { isGuidedWorkout } from "@/domain/workouts/cues";
import { useAppStore } from "@/hooks/useAppStore";
import { useLiveValue } from "@/hooks/useLiveValue";
import { LiveMonitorIntervals } from "@/screens/liveWorkout/LiveMonitorIntervals";
import { LiveWorkout } from "@/screens/liveWorkout/LiveWorkout";
import { LiveRace } from "@/screens/race/LiveRace";

import { FreeSessionBody } from "./FreeSessionBody";
import { LiveSessionFrame } from "./LiveSessionFrame";

export function LiveSessionScreen(): ReactElement {
  const options = useAppStore("recording", (state) => state.options);
  const race = useMemo(() => options && getRace(options), [options]);
  const isMonitorInterval = useLiveValue(({ segment }) => segment.isMonitorInterval);

  if (race) return <LiveRace race={race} />;
  if (options && isGuidedWorkout(options)) return <LiveWorkout options={options} />;
  if (isMonitorInterval) return <LiveMonitorIntervals />;
  return (
    <LiveSessionFrame>
      <FreeSessionBody />
    </LiveSessionFrame>
  );
}
