import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { QUARANTINE_KEY_PREFIX } from "@/services/storage/appStorage";

import { crashApp, waitSeconds, type Simulation } from "./simulation";
import { selectItem, type Step, type StepInput } from "./step";
import type { FakePhone } from "../fakePhone";

const CLOCK_OFFSETS_MS = [millisecondsInMinute, millisecondsInHour, 8 * millisecondsInDay].flatMap(
  (offsetMs) => [offsetMs, -offsetMs],
);

/** A fault that lasts until a later step lifts it. */
interface LastingFault {
  name: string;
  isActive(phone: FakePhone): boolean;
  setActive(phone: FakePhone, isActive: boolean): void;
}

export const LASTING_FAULTS: LastingFault[] = [
  {
    name: "full storage",
    isActive: ({ storage }) => storage.getFault() === "full",
    setActive: ({ storage }, isActive) => storage.setFault(isActive ? "full" : "none"),
  },
  {
    name: "unreadable storage",
    isActive: ({ storage }) => storage.getFault() === "unreadable",
    setActive: ({ storage }, isActive) => storage.setFault(isActive ? "unreadable" : "none"),
  },
  {
    name: "revoked Bluetooth permission",
    isActive: ({ bluetooth }) => bluetooth.getCurrentState() !== "ready",
    setActive: ({ bluetooth }, isActive) => bluetooth.setState(isActive ? "unauthorized" : "ready"),
  },
  {
    name: "revoked health permission",
    isActive: ({ health }) => health.getState().access === "denied",
    setActive: ({ health }, isActive) =>
      health.setState({ access: isActive ? "denied" : "granted" }),
  },
  {
    name: "watch out of range",
    isActive: ({ watch }) => !watch.isInRange(),
    setActive: ({ watch }, isActive) => watch.setInRange(!isActive),
  },
  {
    name: "airplane mode",
    isActive: ({ network }) => !network.isOnline(),
    setActive: ({ network }, isActive) => network.setAirplaneMode(isActive),
  },
  {
    name: "background",
    isActive: ({ lifecycle }) => !lifecycle.isForeground(),
    setActive: ({ lifecycle }, isActive) => lifecycle.setForeground(!isActive),
  },
];

function createToggleSteps({ name, isActive, setActive }: LastingFault): Step[] {
  return [
    {
      name: `begin ${name}`,
      weight: name === "full storage" ? 3 : 1,
      isEnabled: ({ phone }) => !isActive(phone),
      run: ({ phone }) => setActive(phone, true),
    },
    {
      name: `end ${name}`,
      weight: 10,
      isEnabled: ({ phone }) => isActive(phone),
      run: ({ phone }) => setActive(phone, false),
    },
  ];
}

function damageValue({ phone, model }: Simulation, { variant }: StepInput): void {
  const { entries } = phone.storage;
  const keys = [...entries.keys()].filter((key) => !key.startsWith(QUARANTINE_KEY_PREFIX));
  const key = selectItem(keys, variant);
  entries.set(key, entries.get(key)?.slice(0, -2) ?? "");
  model.damagedKey = key;
}

export const FAULT_STEPS: Step[] = [
  ...LASTING_FAULTS.flatMap(createToggleSteps),
  { name: "crash", weight: 4, run: crashApp },
  {
    name: "crash at a later storage write",
    weight: 6,
    run: (simulation, { variant }) =>
      simulation.phone.storage.scheduleCrash(variant % 10, () => crashApp(simulation)),
  },
  {
    name: "fill the storage at a later write",
    weight: 3,
    // The write that meets the limit fails, and the process continues.
    run: ({ phone: { storage } }, { variant }) =>
      storage.scheduleCrash(variant % 10, () => storage.setFault("full")),
  },
  {
    name: "crash at a later service call",
    weight: 3,
    run: ({ serviceCrash }, { variant }) => serviceCrash.scheduleCrash(variant % 3),
  },
  {
    name: "damage a stored value",
    weight: 1,
    isEnabled: ({ model }) => model.damagedKey === null,
    run: damageValue,
  },
  {
    name: "set the clock",
    weight: 1,
    run: ({ phone: { clock } }, { variant }) =>
      clock.setEpochMs(clock.getEpochMs() + selectItem(CLOCK_OFFSETS_MS, variant)),
  },
  {
    name: "change the time zone",
    weight: 1,
    run: ({ phone }, { variant }) =>
      phone.clock.setUtcOffsetMinutes(selectItem([-720, -210, 60, 840], variant)),
  },
  { name: "wait", weight: 4, run: (simulation) => waitSeconds(simulation, 10) },
];
