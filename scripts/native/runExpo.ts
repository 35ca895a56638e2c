import { execFileSync } from "node:child_process";

export function runExpo(parameters: string[], workingDirectory = process.cwd()): void {
  execFileSync("npx", ["expo", ...parameters], {
    cwd: workingDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}
