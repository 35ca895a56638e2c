import type { Session } from "@/domain/session/session";
import { getCorrectionRange } from "@/domain/watch/distanceCorrection";

import { getReviewSession } from "./recordingSteps";
import type { Simulation } from "./simulation";
import { selectItem, tapButton, type Outcome, type Step, type StepInput } from "./step";

function listSessions({ stores }: Simulation): Session[] {
  return stores.history.getState().sessions;
}

function hasSessions(simulation: Simulation): boolean {
  return listSessions(simulation).length > 0;
}

function listCorrectableSessions(simulation: Simulation): Session[] {
  return [getReviewSession(simulation) ?? [], ...listSessions(simulation)]
    .flat()
    .filter((session) => {
      const { min, max } = getCorrectionRange(session);
      return session.source === "watch" && min <= max;
    });
}

function recordChange(
  { model }: Simulation,
  outcome: Outcome,
  id: string,
  changes: Partial<Session>,
): void {
  const session = model.savedSessions.get(id);
  if (session && outcome === "confirmed") model.savedSessions.set(id, { ...session, ...changes });
  if (outcome === "crashed") model.interruptedChangeIds.add(id);
}

async function editSession(simulation: Simulation, input: StepInput): Promise<void> {
  const session = selectItem(listSessions(simulation), input.variant);
  const edits = { note: `Note ${input.variant}` };
  const { updateSession } = simulation.stores.history.getState();
  const outcome = await tapButton(simulation, input, () => updateSession(session, edits));
  recordChange(simulation, outcome, session.id, edits);
}

async function correctSession(simulation: Simulation, input: StepInput): Promise<void> {
  const session = selectItem(listCorrectableSessions(simulation), input.variant);
  const { min, max } = getCorrectionRange(session);
  const distanceM = min + (input.variant % (max - min + 1));
  const { watch } = simulation.stores;
  const outcome = await tapButton(simulation, input, async () => {
    // The form shows this failure beside its field.
    if (await watch.getState().correctSession(session, distanceM)) return true;
    simulation.model.errorMessageCount++;
    return false;
  });
  // A failure can come after the session's write, at the baseline's. Trying again completes it.
  recordChange(simulation, outcome, session.id, { distanceM });
  const storedSession = listSessions(simulation).find(({ id }) => id === session.id);
  if (outcome === "failed" && storedSession) {
    simulation.model.savedSessions.set(session.id, storedSession);
  }
}

async function deleteSession(simulation: Simulation, input: StepInput): Promise<void> {
  const { model, stores } = simulation;
  const session = selectItem(listSessions(simulation), input.variant);
  const outcome = await tapButton(simulation, input, () =>
    stores.history.getState().deleteSession(session),
  );
  if (outcome === "confirmed") model.removedIds.add(session.id);
  if (outcome === "crashed") model.optionalIds.add(session.id);
}

async function joinLeaderboards(simulation: Simulation, input: StepInput): Promise<void> {
  const { model, stores } = simulation;
  const outcome = await tapButton(
    simulation,
    input,
    async () => (await stores.leaderboard.getState().saveNickname("Swift Lynx")) === "saved",
  );
  if (outcome === "confirmed") model.membership = "joined";
  if (outcome === "crashed") model.membership = "unknown";
}

/** Call it after an action that includes leaving the leaderboards. */
export function recordLeave({ model }: Simulation, outcome: Outcome): void {
  model.membership = outcome === "confirmed" ? "left" : "unknown";
  model.submittedIds.clear();
}

async function leaveLeaderboards(simulation: Simulation, input: StepInput): Promise<void> {
  const { leave } = simulation.stores.leaderboard.getState();
  const outcome = await tapButton(simulation, input, leave);
  if (outcome !== "failed") recordLeave(simulation, outcome);
}

function isMember({ stores }: Simulation): boolean {
  return stores.leaderboard.getState().nickname !== null;
}

export const HISTORY_STEPS: Step[] = [
  { name: "edit", weight: 2, isEnabled: hasSessions, run: editSession },
  { name: "delete", weight: 4, isEnabled: hasSessions, run: deleteSession },
  {
    name: "correct a distance",
    weight: 3,
    isEnabled: (simulation) => listCorrectableSessions(simulation).length > 0,
    run: correctSession,
  },
  {
    name: "join",
    weight: 8,
    isEnabled: (simulation) => !isMember(simulation),
    run: joinLeaderboards,
  },
  { name: "leave", weight: 1, isEnabled: isMember, run: leaveLeaderboards },
];
