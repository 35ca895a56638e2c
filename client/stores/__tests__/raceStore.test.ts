import { expect, it } from "vitest";

import { recordSession } from "@test/builders/recordSession";
import { launchStores } from "@test/stores/launchStores";
import { launchPairedPhone } from "@test/stores/recordingActions";

const REQUEST = { distanceM: 500, source: "monitor" };

/** 500 m in 130 s: the first half in 50 s and the second in 80 s. */
function recordFadingBest() {
  return recordSession({
    distanceM: 500,
    paceSeconds: (positionM) => (positionM < 250 ? 100 : 160),
  });
}

/** Races at 4 m/s for `seconds`. */
async function launchRace(seconds, records = [recordFadingBest()]) {
  const app = await launchPairedPhone();
  await app.history.getState().addSessions(records);
  await app.race.getState().startRace(REQUEST);
  await app.phone.clock.advanceTime(20_000);
  if (seconds > 0) app.phone.athlete.startSkiing();
  await app.phone.clock.advanceTime(seconds * 1_000);
  return app;
}

it("does not advance the ghost before the first stroke", async () => {
  const { race } = await launchRace(0);

  expect(race.getState().standing).toMatchObject({ seconds: 0, ghostM: 0 });
});

it("does not advance the ghost during a pause", async () => {
  const { race, recording, phone } = await launchRace(30);
  recording.getState().pause();
  const { ghostM } = race.getState().standing;

  await phone.clock.advanceTime(30_000);

  expect(race.getState().standing.ghostM).toBe(ghostM);
});

it("keeps the ghost's pace curve after a crash", async () => {
  const { phone } = await launchRace(45);

  const { standing } = (await launchStores(phone)).race.getState();

  expect(standing.ghostM / standing.seconds).toBeCloseTo(5);
});

it("gives an imported best an even pace", async () => {
  const session = { ...recordFadingBest().session, logbookId: "1" };

  const { recording } = await launchRace(0, [{ session, timeline: null }]);

  expect(recording.getState().options.ghost).toEqual({
    kind: "personalBest",
    nickname: null,
    seconds: 130,
  });
});

it("races a friend's ghost when one is given", async () => {
  const { race, recording } = await launchPairedPhone();
  const friendGhost = { kind: "friend", nickname: "Swift Lynx 42", seconds: 111 };

  await race.getState().startRace({ ...REQUEST, friendGhost });

  expect(recording.getState().options.ghost).toEqual(friendGhost);
});

it("speaks the last 100 m and the result", async () => {
  const { phone } = await launchRace(135);

  expect(phone.speech.spokenTexts).toEqual(
    expect.arrayContaining(["Last 100 meters.", "You beat your ghost"]),
  );
});

it("plays only haptics with voice off", async () => {
  const { phone, settings } = await launchRace(10);
  await settings.getState().updateSettings({ voice: false });

  await phone.clock.advanceTime(100_000);

  expect(phone.speech.spokenTexts).toEqual([]);
  expect(phone.haptics.playedPatterns).toEqual(["impact"]);
});
