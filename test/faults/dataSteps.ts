import { isSessionRunning } from "@/stores/data/deleteAllData";
import type { Transfer } from "@/stores/data/transfer";

import { recordLeave } from "./historySteps";
import { addIds, listKnownIds } from "./model";
import { getReviewSession } from "./recordingSteps";
import { awaitAction, type Simulation } from "./simulation";
import { tapButton, type Step, type StepInput } from "./step";
import { buildLogbookCsv, generateLogbookRows } from "../builders/logbook";
import { DEFAULT_EPOCH_MS } from "../fakes/fakeClock";
import { readLastSharedText } from "../stores/dataActions";

// Ends a week before any recording, and spans two pages of the history.
const LOGBOOK_CSV = buildLogbookCsv(generateLogbookRows(4, DEFAULT_EPOCH_MS - 12 * 86_400_000));

/** Resolves to the transfer that the screen then shows, or to null after a crash. */
async function tapTransferButton(
  simulation: Simulation,
  input: StepInput,
  action: () => Promise<void>,
): Promise<Transfer | null> {
  if (!simulation.isRunning) return null;
  if ((await tapButton(simulation, input, action)) === "crashed") return null;
  const { transfer } = simulation.stores.data.getState();
  if (transfer?.step === "working") throw new Error(`Task "${transfer.task}" never ended`);
  return transfer;
}

async function closeTransfer(simulation: Simulation): Promise<void> {
  await awaitAction(simulation, simulation.stores.data.getState().closeTransfer());
}

async function importLogbook(simulation: Simulation, input: StepInput): Promise<void> {
  const { model, phone, stores } = simulation;
  const { pickLogbook, confirmImport } = stores.data.getState();
  phone.files.setNextPick([{ name: "season.csv", content: LOGBOOK_CSV }]);
  const review = await tapTransferButton(simulation, input, pickLogbook);
  if (review?.step === "importReview") {
    const ids = review.plan.sessions.map(({ id }) => id);
    allowReturn(simulation, ids);
    const result = await tapTransferButton(simulation, input, confirmImport);
    if (result?.step === "finished") ids.forEach((id) => model.optionalIds.delete(id));
  }
  await closeTransfer(simulation);
}

/** An import or a restore brings back deleted sessions, in the state that its file has. */
function allowReturn({ model }: Simulation, ids: string[]): void {
  for (const id of ids) {
    model.removedIds.delete(id);
    model.submittedIds.delete(id);
  }
  const { optionalIds, interruptedChangeIds, healthExemptIds, serverExemptIds } = model;
  for (const set of [optionalIds, interruptedChangeIds, healthExemptIds, serverExemptIds]) {
    addIds(set, ids);
  }
}

async function createBackup(simulation: Simulation, input: StepInput): Promise<void> {
  const { model, phone, stores } = simulation;
  const result = await tapTransferButton(simulation, input, stores.data.getState().createBackup);
  if (result?.step === "backupReady") {
    await tapTransferButton(simulation, input, stores.data.getState().shareBackup);
    if (simulation.isRunning) model.backupText = readLastSharedText(phone);
  }
  await closeTransfer(simulation);
}

async function restoreBackup(simulation: Simulation, input: StepInput): Promise<void> {
  const { model, phone, stores } = simulation;
  const { pickBackup, confirmRestore } = stores.data.getState();
  phone.files.setNextPick([{ name: "backup.jsonl", content: model.backupText ?? "" }]);
  const review = await tapTransferButton(simulation, input, pickBackup);
  if (review?.step === "refused") throw new Error("The app refused its own backup");
  if (review?.step === "restoreReview") {
    const ids = review.plan.sessions.map(({ id }) => id);
    allowReturn(simulation, ids);
    const result = await tapTransferButton(simulation, input, () =>
      confirmRestore({ includesSettings: true }),
    );
    if (result?.step === "finished") ids.forEach((id) => model.optionalIds.delete(id));
  }
  await closeTransfer(simulation);
}

async function deleteAllData(simulation: Simulation, input: StepInput): Promise<void> {
  const { model, phone, stores } = simulation;
  const ids = [...model.savedSessions.keys(), getReviewSession(simulation)?.id ?? []].flat();
  const outcome = await tapButton(simulation, input, stores.data.getState().deleteAllData);
  addIds(outcome === "confirmed" ? model.removedIds : model.optionalIds, ids);
  addIds(model.optionalIds, listKnownIds(model));
  // The confirmation says that workouts stay in the health store.
  addIds(model.healthExemptIds, listKnownIds(model));
  if (outcome !== "confirmed") addIds(model.serverExemptIds, listKnownIds(model));
  recordLeave(simulation, outcome);
  if (!simulation.isRunning) return;
  const monitor = { deviceId: phone.monitor.deviceId, name: phone.monitor.getName() };
  await awaitAction(simulation, stores.monitor.getState().pairDevice(monitor));
}

export const DATA_STEPS: Step[] = [
  { name: "import", weight: 1, run: importLogbook },
  { name: "back up", weight: 2, run: createBackup },
  {
    name: "restore",
    weight: 2,
    isEnabled: ({ model }) => model.backupText !== null,
    run: restoreBackup,
  },
  {
    name: "delete all data",
    weight: 1,
    isEnabled: ({ stores }) => !isSessionRunning(stores.recording.getState()),
    run: deleteAllData,
  },
];
