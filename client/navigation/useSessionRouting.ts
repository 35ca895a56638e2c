import { StackActions, type NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import { isInProgress, type SessionState } from "@/domain/session/sessionState";
import { useAppContext } from "@/hooks/useAppContext";

import type { RootStackParamList } from "./routes";

type SessionRoute = "LiveSession" | "Summary";

function getSessionRoute(state: SessionState): SessionRoute | null {
  if (isInProgress(state)) return "LiveSession";
  return state === "finished" ? "Summary" : null;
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
      if (navigation.getCurrentRoute()?.name === name) return;
      // Directly above the tabs, so that leaving it never returns to a setup screen.
      navigation.dispatch(StackActions.popTo("Tabs"));
      navigation.navigate(name);
    }

    if (isInProgress(recording.getState().sessionState)) openRoute("LiveSession");
    return recording.subscribe((state, previousState) => {
      const route = getSessionRoute(state.sessionState);
      if (route && route !== getSessionRoute(previousState.sessionState)) openRoute(route);
    });
  }, [isNavigationReady, navigation, recording]);
}
