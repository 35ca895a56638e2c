// Moved; import from the files below.
export * from "./stores/recordingActions";
export * from "./stores/watchActions";
