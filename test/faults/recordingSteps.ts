import { canSaveSession } from "@/domain/session/minimumLength";
import type { PlannedSegment } from "@/domain/session/plannedSegment";
import { SESSION_SOURCES, type Session } from "@/domain/session/session";
import { isInProgress } from "@/domain/session/sessionState";

import { waitSeconds, type Simulation } from "./simulation";
import { selectItem, tapButton, type Step, type StepInput } from "./step";

const NO_TARGETS = { targetPaceSeconds: null, targetSpm: null };
const WORKOUT_PLAN: PlannedSegment[] = [
  { kind: "work", goal: { unit: "meters", amount: 200 }, ...NO_TARGETS },
  { kind: "rest", goal: { unit: "seconds", amount: 15 }, ...NO_TARGETS },
  { kind: "work", goal: { unit: "seconds", amount: 40 }, ...NO_TARGETS },
];

function isIdle({ stores }: Simulation): boolean {
  return stores.recording.getState().sessionState === "idle";
}

function isRecording({ stores }: Simulation): boolean {
  return isInProgress(stores.recording.getState().sessionState);
}

/** The session that Summary offers to save or discard. */
export function getReviewSession({ stores }: Simulation): Session | undefined {
  const { finished, isMirror } = stores.recording.getState();
  return isMirror ? undefined : finished?.session;
}

export function canSaveReview(simulation: Simulation): boolean {
  const session = getReviewSession(simulation);
  return session !== undefined && canSaveSession(session);
}

async function skiSeconds(simulation: Simulation, seconds: number): Promise<void> {
  simulation.phone.athlete.startSkiing();
  await waitSeconds(simulation, seconds);
  simulation.phone.athlete.stopSkiing();
}

async function startSession(simulation: Simulation, input: StepInput): Promise<void> {
  const { recording, race } = simulation.stores;
  const source = selectItem(SESSION_SOURCES, input.variant);
  const starts = [
    () => recording.getState().start({ source }),
    () => recording.getState().start({ source, plan: WORKOUT_PLAN, title: "Intervals" }),
    () => race.getState().startRace({ source, distanceM: 500 }),
  ];
  const start = selectItem(starts, input.variant);
  // After a failed read at launch, Start opens the recovered session in place of a new one.
  const outcome = await tapButton(
    simulation,
    input,
    async () => (await start()) || !isIdle(simulation),
  );
  if (outcome === "confirmed") {
    await skiSeconds(simulation, selectItem([70, 70, 70, 70, 10], input.variant));
  }
}

export async function saveSession(simulation: Simulation, input: StepInput): Promise<void> {
  const session = getReviewSession(simulation);
  const outcome = await tapButton(simulation, input, simulation.stores.recording.getState().save);
  if (session && outcome === "confirmed") simulation.model.savedSessions.set(session.id, session);
}

export async function discardSession(simulation: Simulation, input: StepInput): Promise<void> {
  const { model, stores } = simulation;
  const session = getReviewSession(simulation);
  const outcome = await tapButton(simulation, input, stores.recording.getState().discard);
  if (session && outcome === "confirmed") model.removedIds.add(session.id);
  if (session && outcome === "crashed") model.optionalIds.add(session.id);
}

export const RECORDING_STEPS: Step[] = [
  { name: "start", weight: 14, isEnabled: isIdle, run: startSession },
  {
    name: "start on the watch",
    weight: 2,
    async run(simulation, { isDoubleTap }) {
      const { watch } = simulation.phone;
      watch.pressDismiss();
      watch.pressStart();
      if (isDoubleTap) watch.pressStart();
      await skiSeconds(simulation, 70);
    },
  },
  {
    name: "press a button on the watch",
    weight: 5,
    isEnabled: ({ phone }) => phone.watch.getScreen().kind === "live",
    run({ phone }, { variant, isDoubleTap }) {
      const command = selectItem(["stop", "stop", "pause", "resume"] as const, variant);
      phone.watch.pressCommand(command);
      if (isDoubleTap) phone.watch.pressCommand(command);
    },
  },
  {
    name: "ski",
    weight: 5,
    isEnabled: isRecording,
    run: (simulation, { variant }) => skiSeconds(simulation, selectItem([5, 20, 65], variant)),
  },
  {
    name: "pause",
    weight: 2,
    isEnabled: isRecording,
    run: (simulation, input) =>
      tapButton(simulation, input, simulation.stores.recording.getState().pause),
  },
  {
    name: "resume",
    weight: 8,
    isEnabled: ({ stores }) => Boolean(stores.recording.getState().live?.pauseReason),
    run: (simulation, input) =>
      tapButton(simulation, input, async () => {
        // Without a message, `resume` also gives false when the session ends meanwhile.
        const { recording } = simulation.stores;
        return (await recording.getState().resume()) || !isRecording(simulation);
      }),
  },
  {
    name: "stop",
    weight: 20,
    isEnabled: isRecording,
    run: (simulation, input) =>
      tapButton(simulation, input, simulation.stores.recording.getState().stop),
  },
  { name: "save", weight: 25, isEnabled: canSaveReview, run: saveSession },
  {
    name: "discard",
    weight: 9,
    isEnabled: (simulation) => getReviewSession(simulation) !== undefined,
    run: discardSession,
  },
];
