import { expect, test } from "vitest";

import { skiFor } from "@test/stores/recordingActions";
import { pairStrap } from "@test/stores/seedStorage";
import {
  createWatchPhone,
  launchWatchPhone,
  recordOnWatch,
  startFromWatch,
  stopFromWatch,
} from "@test/stores/watchActions";

const STRAP_BPM = 201;

async function launchWithStrap() {
  const phone = createWatchPhone();
  phone.strap.setFixedBpm(STRAP_BPM);
  await pairStrap(phone);
  return launchWatchPhone(phone);
}

test("a watch session has the strap's heart rate", async () => {
  const { phone, recording } = await launchWithStrap();
  await recordOnWatch(phone, 90);

  expect(recording.getState().finished.session.avgHr).toBe(STRAP_BPM);
});

test("a watch session in review keeps the strap's heart rate after a restart", async () => {
  const { phone } = await launchWithStrap();
  await recordOnWatch(phone, 90);
  const { recording } = await launchWatchPhone(phone);

  expect(recording.getState().finished.session.avgHr).toBe(STRAP_BPM);
});

test("the watch's heart rate follows that of a lost strap", async () => {
  const { phone, recording } = await launchWithStrap();
  await startFromWatch(phone);
  await skiFor(phone, 30);
  phone.strap.setFault("outOfRange");
  await skiFor(phone, 60);
  await stopFromWatch(phone);

  const { hr } = recording.getState().finished.timeline.samples;
  expect(hr[20]).toBe(STRAP_BPM);
  expect(hr[50]).toBeGreaterThan(0);
  expect(hr[50]).toBeLessThan(STRAP_BPM);
});

test.each(["save", "discard"])("%s removes the stored strap readings", async (action) => {
  const { phone, recording } = await launchWithStrap();
  await recordOnWatch(phone, 90);
  await recording.getState()[action]();
  await phone.clock.advanceTime(1_000);

  expect([...phone.storage.entries.keys()].join()).not.toMatch("recording:");
});
