import { createLeaderboardService } from "@/services/leaderboard/leaderboardService";
import type { TokenStorage } from "@/services/leaderboard/tokenStorage";
import { createMonitorService } from "@/services/monitor/monitorService";
import type { Services } from "@/services/services";
import { createStrapService } from "@/services/strap/strapService";
import { createVoice } from "@/services/voice/voice";
import { createWatchLink } from "@/services/watch/transportWatchLink";

import {
  createFakeBackgroundService,
  type FakeBackgroundService,
} from "./fakes/fakeBackgroundService";
import { createFakeBluetooth, type FakeBluetooth } from "./fakes/fakeBluetooth";
import { createFakeClock, type FakeClock } from "./fakes/fakeClock";
import { createFakeDevice, type FakeDevice } from "./fakes/fakeDevice";
import { createFakeFiles, type FakeFiles } from "./fakes/fakeFiles";
import { createFakeHaptics, type FakeHaptics } from "./fakes/fakeHaptics";
import { createFakeHealthService, type FakeHealthService } from "./fakes/fakeHealthService";
import { createFakeLifecycle, type FakeLifecycle } from "./fakes/fakeLifecycle";
import { createFakeLinks, type FakeLinks } from "./fakes/fakeLinks";
import { createFakeNetwork, type FakeNetwork } from "./fakes/fakeNetwork";
import { createFakeProcess, type FakeProcess } from "./fakes/fakeProcess";
import { createFakeRandomSource } from "./fakes/fakeRandomSource";
import { createFakeServerLink, type FakeServerLink } from "./fakes/fakeServerLink";
import { createFakeSharing, type FakeSharing } from "./fakes/fakeSharing";
import { createFakeSpeechEngine, type FakeSpeechEngine } from "./fakes/fakeSpeechEngine";
import { createFakeStorage, type FakeStorage } from "./fakes/fakeStorage";
import { createFakeTokenStorage } from "./fakes/fakeTokenStorage";
import { createSimulatedAthlete, type SimulatedAthlete } from "./fakes/simulatedAthlete";
import { createSimulatedMonitors, type SimulatedMonitor } from "./fakes/simulatedMonitor";
import { createSimulatedStrap, type SimulatedStrap } from "./fakes/simulatedStrap";
import { createSimulatedWatch, type SimulatedWatch } from "./fakes/simulatedWatch";
import {
  createFakeBillingService,
  type FakeBillingService,
} from "../dev/billing/fakeBillingService";

/** A phone and the devices around it. They keep their state when the app restarts. */
export interface FakePhone {
  athlete: SimulatedAthlete;
  background: FakeBackgroundService;
  bluetooth: FakeBluetooth;
  clock: FakeClock;
  device: FakeDevice;
  haptics: FakeHaptics;
  health: FakeHealthService;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  monitor: SimulatedMonitor;
  distantMonitor: SimulatedMonitor;
  speech: FakeSpeechEngine;
  storage: FakeStorage;
  files: FakeFiles;
  strap: SimulatedStrap;
  billing: FakeBillingService;
  watch: SimulatedWatch;
  tokenStorage: TokenStorage;
  server: FakeServerLink;
  network: FakeNetwork;
  sharing: FakeSharing;
  /** Terminates the running app, if any, and returns the services of a new process. */
  startProcess(): Services;
  /** Ends the app without warning, as a crash does. */
  terminateProcess(): void;
}

export interface FakePhoneOptions {
  epochMs?: number;
  storage?: FakeStorage;
  tokenStorage?: TokenStorage;
}

export function createFakePhone(options: FakePhoneOptions = {}): FakePhone {
  const clock = createFakeClock(options.epochMs);
  const lifecycle = createFakeLifecycle();
  const bluetooth = createFakeBluetooth(clock);
  const athlete = createSimulatedAthlete(clock);
  const network = createFakeNetwork();
  let currentProcess: FakeProcess | null = null;

  const phone: FakePhone = {
    ...createSimulatedMonitors({ clock, bluetooth, athlete }),
    athlete,
    background: createFakeBackgroundService(lifecycle),
    bluetooth,
    clock,
    device: createFakeDevice(),
    haptics: createFakeHaptics(),
    health: createFakeHealthService(clock),
    lifecycle,
    links: createFakeLinks(),
    speech: createFakeSpeechEngine(clock),
    storage: options.storage ?? createFakeStorage(),
    files: createFakeFiles(clock),
    strap: createSimulatedStrap({ clock, bluetooth, athlete }),
    billing: createFakeBillingService(clock),
    watch: createSimulatedWatch(clock, athlete),
    tokenStorage: options.tokenStorage ?? createFakeTokenStorage(),
    server: createFakeServerLink(network),
    network,
    sharing: createFakeSharing(),
    startProcess() {
      phone.terminateProcess();
      currentProcess = createFakeProcess(clock);
      return createServices(phone, currentProcess);
    },
    terminateProcess() {
      currentProcess?.terminate();
      bluetooth.releaseConnections();
    },
  };
  return phone;
}

function createServices(phone: FakePhone, { clock, bindService }: FakeProcess): Services {
  const random = createFakeRandomSource();
  return {
    background: bindService(phone.background),
    clock,
    device: phone.device,
    haptics: bindService(phone.haptics),
    health: bindService(phone.health),
    lifecycle: bindService(phone.lifecycle),
    links: bindService(phone.links),
    monitor: createMonitorService({ transport: bindService(phone.bluetooth), clock }),
    random,
    storage: bindService(phone.storage),
    files: bindService(phone.files),
    strap: createStrapService({ transport: bindService(phone.bluetooth), clock }),
    billing: bindService(phone.billing),
    watch: createWatchLink(bindService(phone.watch.transport), clock),

    leaderboard: createLeaderboardService({
      baseUrl: phone.server.getBaseUrl(),
      fetch: bindService(phone.server).fetch,
      clock,
      random,
      tokenStorage: bindService(phone.tokenStorage),
    }),
    network: bindService(phone.network),
    sharing: bindService(phone.sharing),
    voice: createVoice(bindService(phone.speech), clock),
  };
}
