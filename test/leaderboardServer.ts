// Moved; import from the files below.
export * from "./server/leaderboardServer";
