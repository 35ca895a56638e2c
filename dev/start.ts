import { spawn } from "node:child_process";
import { once } from "node:events";

import { startStandIn } from "./server/standIn";
import { runCommand } from "../server/runCommand";

const EXPO_ARGUMENTS = ["start", "dev", "--web", "--dev-client", ...process.argv.slice(2)];

runCommand(async () => {
  await startStandIn();
  const expo = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...EXPO_ARGUMENTS], {
    stdio: "inherit",
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));

  const [exitCode] = await once(expo, "exit");
  process.exit(exitCode ?? 0);
});
