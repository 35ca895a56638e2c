import { expect, test } from "vitest";

import { buildHealthWorkout } from "@/domain/health/healthWorkout";
import { launchStores } from "@test/stores/launchStores";
import { launchSkiingPhone } from "@test/stores/recordingActions";

test.each([
  ["watch", true],
  ["strap", false],
])("heart rate from a %s gives isMeasuredByWatch %s after a restart", async (source, expected) => {
  const { phone, recording } = await launchSkiingPhone(70);
  recording.getState().reportHeartRate(source, 150);
  recording.getState().stop();
  await recording.getState().save();

  const [session] = (await launchStores(phone)).history.getState().sessions;
  expect(buildHealthWorkout(session, null).isMeasuredByWatch).toBe(expected);
});
