import { createStores, loadStores, type Stores } from "@/stores/stores";

import type { FakePhone } from "../fakePhone";
import { createModel, observeApp, observeWatchFile, type Model } from "./model";
import { createServerProxy, type ServerProxy } from "./serverProxy";
import { createServiceCrash, type ServiceCrash } from "./serviceCrash";
import { pairMonitor } from "../stores/seedStorage";
import { createWatchPhone } from "../stores/watchActions";

/** The most recording time that a crash may lose. */
const CHECKPOINT_INTERVAL_MS = 5_000;
const POLL_INTERVAL_MS = 250;
const ACTION_TIMEOUT_MS = 60_000;

/** One phone, its server, and the model of what the athlete expects of both. */
export interface Simulation {
  readonly phone: FakePhone;
  readonly server: ServerProxy;
  readonly serviceCrash: ServiceCrash;
  readonly model: Model;
  /** The stores of the latest process. */
  stores: Stores;
  isRunning: boolean;
}

export function crashApp(simulation: Simulation): void {
  simulation.isRunning = false;
  simulation.phone.terminateProcess();
}

async function advanceTime({ phone, server }: Simulation, durationMs: number): Promise<void> {
  await phone.clock.advanceTime(durationMs);
  await server.deliverRequests();
}

/** Advances time until `action` resolves. Resolves to "crashed" when the app crashes first. */
export async function awaitAction<Result>(
  simulation: Simulation,
  action: Promise<Result>,
): Promise<Result | "crashed"> {
  let isPending = true;
  const markSettled = (): void => void (isPending = false);
  action.then(markSettled, markSettled);
  await advanceTime(simulation, 0);
  for (let elapsedMs = 0; isPending && simulation.isRunning; elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs > ACTION_TIMEOUT_MS) throw new Error(`The action is pending at ${elapsedMs} ms`);
    await advanceTime(simulation, POLL_INTERVAL_MS);
  }
  return isPending ? "crashed" : action;
}

/** Lets time pass, and records the progress that must have reached a checkpoint by then. */
export async function waitSeconds(simulation: Simulation, seconds: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < seconds * 1_000; elapsedMs += CHECKPOINT_INTERVAL_MS) {
    const { options, live } = simulation.stores.recording.getState();
    await advanceTime(simulation, CHECKPOINT_INTERVAL_MS);
    const canWrite = simulation.isRunning && simulation.phone.storage.getFault() !== "full";
    if (canWrite && live && options?.source === "monitor") {
      simulation.model.checkpointedSeconds.set(options.id, Math.floor(live.movingSeconds));
    }
  }
}

/** Starts a new process, again after each crash during the launch. */
export async function launchApp(simulation: Simulation): Promise<void> {
  do {
    const stores = createStores(simulation.phone.startProcess());
    Object.assign(simulation, { stores, isRunning: true });
    observeApp(simulation, stores);
    await awaitAction(simulation, loadStores(stores));
  } while (!simulation.isRunning);
}

/** A launched app past onboarding, with a monitor, a watch and health access. */
export async function createSimulation(): Promise<Simulation> {
  const phone = createWatchPhone();
  const server = createServerProxy();
  const model = createModel();
  phone.server.setFetch(server.fetch);
  phone.health.setState({ access: "granted" });
  const { receiveFile } = phone.watch.transport;
  phone.watch.transport.receiveFile = (text) => {
    observeWatchFile(model, text);
    receiveFile(text);
  };
  await pairMonitor(phone);

  const simulation: Simulation = {
    phone,
    server,
    model,
    serviceCrash: createServiceCrash(phone, () => crashApp(simulation)),
    stores: createStores(phone.startProcess()),
    isRunning: false,
  };
  await simulation.stores.settings.getState().updateSettings({ onboarded: true });
  await launchApp(simulation);
  await waitSeconds(simulation, 5);
  return simulation;
}
