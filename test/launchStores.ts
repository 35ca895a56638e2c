// Moved; import from the files below.
export * from "./stores/launchStores";
export * from "./stores/seedStorage";
