// Moved; import from the files below.
export * from "./screens/renderApp";
export * from "./screens/userActions";
