// Moved; import from the files below.
export * from "./stores/seedStorage";
