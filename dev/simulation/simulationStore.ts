import { createStore } from "zustand/vanilla";

import type { Services } from "@/services/services";
import { createFakePhone, type FakePhone } from "@test/fakePhone";

import { startClockDriver, type ClockDriver } from "./clockDriver";
import { connectBrowserFiles } from "./connectBrowserFiles";
import { connectStandIn, persistentTokenStorage } from "./connectStandIn";
import { followSession } from "./followSession";
import type { LaunchOptions } from "./launchOptions";
import { loadPersistentStorage } from "./persistentStorage";
import { applyScenarios } from "../scenarios/applyScenarios";

/** The simulated phone and the app process that runs on it. */
export interface Simulation {
  options: LaunchOptions;
  phone: FakePhone;
  clockDriver: ClockDriver;
  /** Null while the app is closed. */
  services: Services | null;
  /** Counts launches; a new value mounts `<App>` again. */
  processId: number;
}

export interface SimulationState {
  simulation: Simulation | null;
  errorMessage: string | null;
  /** Replaces the phone. With a scenario its storage is in memory, otherwise it is persistent. */
  startSimulation(options: LaunchOptions): Promise<void>;
  /** Ends the app without warning, as a crash does. */
  terminateApp(): void;
  restartApp(): void;
}

let nextProcessId = 1;

async function createPhone(options: LaunchOptions): Promise<FakePhone> {
  const hasScenario = options.scenarioNames.length > 0;
  const persistence = hasScenario
    ? {}
    : { storage: await loadPersistentStorage(), tokenStorage: persistentTokenStorage };
  const phone = createFakePhone({ epochMs: options.epochMs, ...persistence });
  connectStandIn(phone, { isIsolated: hasScenario });
  phone.clock.setUtcOffsetMinutes(-new Date(options.epochMs).getTimezoneOffset());
  connectBrowserFiles(phone);
  await applyScenarios(phone, options.scenarioNames);
  return phone;
}

function startApp(phone: FakePhone): Pick<Simulation, "services" | "processId"> {
  const services = phone.startProcess();
  followSession(phone.athlete, services);
  return { services, processId: nextProcessId++ };
}

export const simulationStore = createStore<SimulationState>((set, get) => ({
  simulation: null,
  errorMessage: null,

  async startSimulation(options) {
    get().terminateApp();
    get().simulation?.clockDriver.stopDriver();
    set({ simulation: null, errorMessage: null });
    try {
      const phone = await createPhone(options);
      const clockDriver = startClockDriver(phone.clock, options.speed);
      set({ simulation: { options, phone, clockDriver, ...startApp(phone) } });
    } catch (error) {
      console.error(error);
      set({ errorMessage: String(error) });
    }
  },

  terminateApp() {
    const { simulation } = get();
    if (!simulation) return;
    simulation.phone.terminateProcess();
    set({ simulation: { ...simulation, services: null } });
  },

  restartApp() {
    const { simulation } = get();
    if (!simulation) return;
    set({ simulation: { ...simulation, ...startApp(simulation.phone) } });
  },
}));
