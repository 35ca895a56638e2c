import { describe, expect, it } from "vitest";

import { createFakeClock } from "@test/fakes/fakeClock";
import { createFakeSpeechEngine } from "@test/fakes/fakeSpeechEngine";

import { createVoice } from "../voice";

function setUpVoice() {
  const clock = createFakeClock();
  const engine = createFakeSpeechEngine(clock);
  return { clock, engine, voice: createVoice(engine, clock) };
}

describe("voice", () => {
  it("starts an utterance only after the previous one has ended", async () => {
    const { clock, engine, voice } = setUpVoice();
    voice.speakText("first");
    voice.speakText("second");

    await clock.advanceTime(1_999);
    expect(engine.spokenTexts).toEqual(["first"]);

    await clock.advanceTime(1);
    expect(engine.spokenTexts).toEqual(["first", "second"]);
  });

  it("ducks other audio until the last queued utterance has ended", async () => {
    const { clock, engine, voice } = setUpVoice();
    voice.speakText("first");
    voice.speakText("second");

    await clock.advanceTime(3_999);
    expect(engine.isDucking()).toBe(true);

    await clock.advanceTime(1);
    expect(engine.isDucking()).toBe(false);
  });

  it("does not speak during a call", async () => {
    const { clock, engine, voice } = setUpVoice();
    engine.setFault("inCall");
    voice.speakText("cue");

    await clock.advanceTime(5_000);

    expect(engine.spokenTexts).toEqual([]);
  });

  it.each(["engineError", "interrupted"])("stops ducking after the fault %s", async (fault) => {
    const { clock, engine, voice } = setUpVoice();
    engine.setFault(fault);
    voice.speakText("cue");

    await clock.advanceTime(10_000);

    expect(engine.isDucking()).toBe(false);
  });

  it("drops an utterance that has been queued for 10 s", async () => {
    const { clock, engine, voice } = setUpVoice();
    engine.setFault("interrupted");
    voice.speakText("first");
    voice.speakText("stale");
    await clock.advanceTime(5_000);
    voice.speakText("recent");

    await clock.advanceTime(5_000);

    expect(engine.spokenTexts).toEqual(["first", "recent"]);
  });

  it("empties the queue on cancellation", async () => {
    const { clock, engine, voice } = setUpVoice();
    voice.speakText("first");
    voice.speakText("second");
    await clock.advanceTime(100);

    voice.cancelSpeech();
    await clock.advanceTime(5_000);

    expect(engine.spokenTexts).toEqual(["first"]);
  });
});
