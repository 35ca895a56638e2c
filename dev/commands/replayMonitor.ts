import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";

import { parseCapture, replayCapture } from "./monitorCapture";
import { runCommand } from "../../server/runCommand";

const USAGE = "Usage: npm run -s replay:monitor -- FILE [--no-auto-pause]";

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { "no-auto-pause": { type: "boolean", default: false } },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) throw new Error(USAGE);
  const notifications = parseCapture(readFileSync(filePath, "utf8"));
  const { session } = replayCapture(notifications, !values["no-auto-pause"]);
  console.log(JSON.stringify(session, null, 2));
});
