import {
  CommonActions,
  type NavigationContainerRef,
  type NavigationState,
} from "@react-navigation/native";
import { useEffect } from "react";

import { isInProgress, type SessionState } from "@/domain/session/sessionState";
import { useAppContext } from "@/hooks/useAppContext";

import type { RootStackParamList } from "./routes";

type SessionRoute = "LiveSession" | "Summary";

function getSessionRoute(state: SessionState): SessionRoute | null {
  if (isInProgress(state)) return "LiveSession";
  return state === "finished" ? "Summary" : null;
}

/** Puts `name` directly above the tabs, so that leaving it never returns to a setup screen. */
function createOpenAction(name: SessionRoute, state: NavigationState): CommonActions.Action {
  const route = state.routes.find((candidate) => candidate.name === name) ?? { name };
  return CommonActions.reset({ index: 1, routes: [...state.routes.slice(0, 1), route] });
}

/**
 * Opens Live Session when a session starts or is recovered, and Summary when it finishes,
 * whichever screen or device caused it. A session left for review at launch stays on Home.
 */
export function useSessionRouting(
  navigation: NavigationContainerRef<RootStackParamList>,
  isNavigationReady: boolean,
): void {
  const { recording } = useAppContext().stores;

  useEffect(() => {
    if (!isNavigationReady) return undefined;

    function openRoute(name: SessionRoute): void {
      navigation.dispatch(createOpenAction(name, navigation.getRootState()));
    }

    if (isInProgress(recording.getState().sessionState)) openRoute("LiveSession");
    return recording.subscribe((state, previousState) => {
      const route = getSessionRoute(state.sessionState);
      if (route && route !== getSessionRoute(previousState.sessionState)) openRoute(route);
    });
  }, [isNavigationReady, navigation, recording]);
}
