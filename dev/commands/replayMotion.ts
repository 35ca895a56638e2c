import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";

import { buildPhoneContext } from "@test/builders/watchMessages";
import { createFakeWatchPlatform } from "@test/fakes/fakeWatchPlatform";
import { encodeMessage, type LiveStats } from "@watch/messages";
import { WRISTS, type MotionSample, type Wrist } from "@watch/strokeDetector";
import { createWatchController } from "@watch/watchController";

import { parseMotionFile } from "./motionFile";
import { runCommand } from "../../server/runCommand";

const USAGE = "Usage: npm run -s replay:motion -- FILE --wrist left|right";

/** Records `samples` as the first session of a new athlete, with auto-pause on. */
function recordMotion(samples: MotionSample[], wrist: Wrist): LiveStats | null {
  const platform = createFakeWatchPlatform();
  const controller = createWatchController(platform);
  controller.handleMessage(
    encodeMessage({ type: "context", context: buildPhoneContext({ wrist }) }, 1),
  );
  controller.pressStart();
  const startSeconds = samples[0]?.timeSeconds ?? 0;
  for (const sample of samples) {
    platform.advanceTime((sample.timeSeconds - startSeconds) * 1000 - platform.getMonotonicMs());
    controller.handleMotion(sample);
  }
  controller.pressCommand("stop");
  return controller.getScreen().stats;
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { wrist: { type: "string" } },
  });
  const [filePath, ...extraArguments] = positionals;
  const wrist = WRISTS.find((name) => name === values.wrist);
  if (!filePath || !wrist || extraArguments.length > 0) throw new Error(USAGE);

  const stats = recordMotion(parseMotionFile(readFileSync(filePath, "utf8")), wrist);
  if (!stats) throw new Error("The watch controller did not start a recording.");
  const distanceM = Number(stats.distanceM.toFixed(1));
  console.log(
    JSON.stringify({ strokeCount: stats.strokes, distanceM, movingSeconds: stats.movingSeconds }),
  );
});
