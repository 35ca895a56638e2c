import { createWatchController } from "@watch/watchController";
import type { WatchScreen } from "@watch/watchScreen";

import { SAMPLE_INTERVAL_MS, type WatchAction } from "./harnessActions";
import { createFakeWatchPlatform, type FakeWatchPlatform } from "../fakes/fakeWatchPlatform";

export interface WatchHarness {
  platform: FakeWatchPlatform;
  runActions(...actions: WatchAction[]): void;
  getScreen(): WatchScreen;
}

/** The reference controller on a fake platform, with a tick at each whole second. */
export function createWatchHarness(): WatchHarness {
  const platform = createFakeWatchPlatform();
  let controller = createWatchController(platform);

  function advanceOneSample(): void {
    platform.advanceTime(SAMPLE_INTERVAL_MS);
    if (platform.getMonotonicMs() % 1000 === 0) controller.handleTick();
  }

  function playMotion(rows: number[][]): void {
    for (const [ax = 0, ay = 0, az = 0, gx = 0, gy = 0, gz = 0] of rows) {
      advanceOneSample();
      const timeSeconds = platform.getMonotonicMs() / 1000;
      controller.handleMotion({ timeSeconds, ax, ay, az, gx, gy, gz });
    }
  }

  function runAction(action: WatchAction): void {
    switch (action.type) {
      case "pressStart":
        return controller.pressStart();
      case "pressDismiss":
        return controller.pressDismiss();
      case "pressCommand":
        return controller.pressCommand(action.command);
      case "message":
        return controller.handleMessage(action.text);
      case "reachability":
        return controller.handleReachability(action.isOn);
      case "storageFull":
        return platform.setStorageFull(action.isOn);
      case "heartRate":
        return controller.handleHeartRate(action.amount);
      case "energy":
        return controller.handleEnergy(action.amount);
      case "wait":
        for (let ms = 0; ms < action.amount * 1000; ms += SAMPLE_INTERVAL_MS) advanceOneSample();
        return;
      case "motion":
        for (let index = 0; index < action.amount; index++) playMotion(action.rows);
        return;
      case "relaunch":
        platform.advanceTime(action.amount * 1000);
        controller = createWatchController(platform);
        return;
      case "appendFile":
        platform.appendFile(action.fileName, action.text);
    }
  }

  return {
    platform,
    runActions: (...actions) => actions.forEach(runAction),
    getScreen: () => controller.getScreen(),
  };
}
