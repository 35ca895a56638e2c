import { registerRootComponent } from "expo";
import { getInitialURL } from "expo-linking";

import { DevRoot } from "./frame/DevRoot";
import { parseLaunchOptions } from "./launchOptions";
import { simulationStore } from "./simulationStore";

// Playwright and the browser console control the simulation through this global.
Object.assign(globalThis, { simulationStore });

void getInitialURL().then((url) =>
  simulationStore.getState().startSimulation(parseLaunchOptions(url)),
);

registerRootComponent(DevRoot);
