// Moved; import from the files below.
export * from "./simulation/simulationStore";
