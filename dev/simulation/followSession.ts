import { getAppInstance } from "@/appInstance";
import { isInProgress } from "@/domain/session/sessionState";
import type { Services } from "@/services/services";
import type { SimulatedAthlete } from "@test/fakes/simulatedAthlete";

/** Makes the simulated athlete start skiing when a session starts, and stop when it ends. */
export function followSession(athlete: SimulatedAthlete, services: Services): void {
  getAppInstance(services).stores.recording.subscribe((state, previousState) => {
    const wasInProgress = isInProgress(previousState.sessionState);
    if (previousState.sessionState === "idle" && state.sessionState === "running") {
      athlete.startSkiing();
    } else if (wasInProgress && !isInProgress(state.sessionState)) {
      athlete.stopSkiing();
    }
  });
}
