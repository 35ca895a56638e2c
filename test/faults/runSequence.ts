import fc from "fast-check";
import { expect } from "vitest";

import { DATA_STEPS } from "./dataSteps";
import { FAULT_STEPS, LASTING_FAULTS } from "./faultSteps";
import { HISTORY_STEPS } from "./historySteps";
import { checkInvariants, checkViolations } from "./invariants";
import { addIds } from "./model";
import {
  canSaveReview,
  discardSession,
  getReviewSession,
  RECORDING_STEPS,
  saveSession,
} from "./recordingSteps";
import { createSimulation, launchApp, waitSeconds, type Simulation } from "./simulation";
import { selectItem, tapButton, type Step, type StepInput } from "./step";

const STEP_COUNT = 50;
const STEPS = [...RECORDING_STEPS, ...HISTORY_STEPS, ...DATA_STEPS, ...FAULT_STEPS];
const SINGLE_TAP: StepInput = { variant: 0, isDoubleTap: false };

const inputArbitrary = fc.noBias(
  fc.record({ choice: fc.nat(), variant: fc.nat(999), isDoubleTap: fc.boolean() }),
);

function selectStep(simulation: Simulation, choice: number): Step {
  const enabledSteps = STEPS.filter((step) => step.isEnabled?.(simulation) ?? true);
  return selectItem(
    enabledSteps.flatMap((step) => Array<Step>(step.weight).fill(step)),
    choice,
  );
}

/** Without access, a session that is not yet in the health store stays on the phone. */
function exemptUnwrittenSessions({ phone, model }: Simulation): void {
  if (phone.health.getState().access === "granted") return;
  const writtenIds = phone.health.listWorkouts().map(({ sessionId }) => sessionId);
  const unwrittenIds = [...model.savedSessions.keys()].filter((id) => !writtenIds.includes(id));
  addIds(model.healthExemptIds, unwrittenIds);
}

async function runStep(simulation: Simulation, step: Step, input: StepInput): Promise<void> {
  await step.run(simulation, input);
  await simulation.phone.clock.advanceTime(500);
  while (!simulation.isRunning) {
    await launchApp(simulation);
    await simulation.phone.clock.advanceTime(500);
  }
  exemptUnwrittenSessions(simulation);
  checkViolations(simulation);
}

async function liftFaults(simulation: Simulation): Promise<void> {
  const { phone, serviceCrash, stores } = simulation;
  phone.storage.cancelCrash();
  serviceCrash.cancelCrash();
  // The athlete leaves the app to lift a fault, and "background" is the last of them.
  phone.lifecycle.setForeground(false);
  LASTING_FAULTS.forEach((fault) => fault.setActive(phone, false));
  // This problem's banner says to restart the app.
  if (stores.storageProblem.getState().problems.includes("readFailed")) await launchApp(simulation);
}

/** Stops and saves every session on the phone and the watch, as the athlete would. */
async function closeSessions(simulation: Simulation): Promise<void> {
  const { phone, stores } = simulation;
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    phone.watch.pressCommand("stop");
    stores.recording.getState().stop();
    await waitSeconds(simulation, 20);
    if (stores.recording.getState().sessionState === "idle") return;
    if (canSaveReview(simulation)) await saveSession(simulation, SINGLE_TAP);
    else if (getReviewSession(simulation)) await discardSession(simulation, SINGLE_TAP);
  }
  expect.fail(`The session remains "${stores.recording.getState().sessionState}"`);
}

async function checkRecovery(simulation: Simulation): Promise<void> {
  await closeSessions(simulation);
  await waitSeconds(simulation, 40);
  // After a clock change the watch can ignore messages for 60 s, and it repeats a transfer every 30 s.
  if (simulation.phone.watch.getScreen().pendingCount > 0) await waitSeconds(simulation, 60);
  await checkInvariants(simulation);
}

function describeState({ stores, model }: Simulation): string {
  const { sessionState, options, finished } = stores.recording.getState();
  const session = finished?.session ?? options;
  const details = [session?.source, session?.id.slice(0, 8), model.damagedKey].filter(Boolean);
  return [`${stores.history.getState().sessions.length} saved`, sessionState, ...details].join(
    ", ",
  );
}

/** Runs the sequence of `seed`, and rejects with its steps when an invariant fails. */
export async function runSequence(seed: number): Promise<void> {
  const simulation = await createSimulation();
  const trace: string[] = [];
  try {
    for (const { choice, ...input } of fc.sample(inputArbitrary, { seed, numRuns: STEP_COUNT })) {
      const step = selectStep(simulation, choice);
      trace.push(`${describeState(simulation)}: ${step.name} ${JSON.stringify(input)}`);
      await runStep(simulation, step, input);
    }
    trace.push("lift all faults");
    await liftFaults(simulation);
    await checkRecovery(simulation);

    trace.push("restart");
    await launchApp(simulation);
    await checkRecovery(simulation);

    trace.push("start a new session");
    const { start } = simulation.stores.recording.getState();
    const startOnWatch = (): Promise<boolean> => start({ source: "watch" });
    expect(await tapButton(simulation, SINGLE_TAP, startOnWatch)).toBe("confirmed");
  } catch (cause) {
    throw new Error(`Seed ${seed} failed after:\n${trace.join("\n")}`, { cause });
  }
}
