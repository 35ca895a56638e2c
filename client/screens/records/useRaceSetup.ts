import { useNavigation } from "@react-navigation/native";

import type { RaceDistanceM, SessionSource } from "@/domain/session/session";
import { useInputSource } from "@/hooks/useInputSource";

/** Returns a function that opens Race Setup with the best time of `recordSource` as the ghost. */
export function useRaceSetup(recordSource: SessionSource): (distanceM: RaceDistanceM) => void {
  const navigation = useNavigation();
  const inputSource = useInputSource().kind;
  // Without a required source, Race Setup can offer the watch when the monitor is out of reach.
  const source = recordSource === inputSource ? undefined : recordSource;
  return (distanceM) => navigation.navigate("RaceSetup", { distanceM, source });
}
