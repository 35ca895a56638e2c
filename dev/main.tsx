import { registerRootComponent } from "expo";
import { getInitialURL } from "expo-linking";
import { LogBox } from "react-native";

import { DevRoot } from "./frame/DevRoot";
import { parseLaunchOptions } from "./simulation/launchOptions";
import { simulationStore } from "./simulation/simulationStore";

// react-native-svg logs this in a browser for the rotation inside react-native-circular-progress.
LogBox.ignoreLogs([/Invalid DOM property .*transform-origin/]);

// Playwright and the browser console control the simulation through this global.
Object.assign(globalThis, { simulationStore });

void getInitialURL().then((url) =>
  simulationStore.getState().startSimulation(parseLaunchOptions(url)),
);

registerRootComponent(DevRoot);
