import { describe, expect, it } from "vitest";

import { applyBreak, applyStroke, INITIAL_COACH } from "../coach";

/** Every stroke takes 2 s, so that stroke counts convert to time without rounding. */
function setUpCoach(range = { minSpm: 30, maxSpm: 50 }) {
  let coach = INITIAL_COACH;
  let movingSeconds = 0;
  let distanceM = 0;
  const spokenCues = [];

  return {
    spokenCues,
    getFeedback: () => coach.feedback,
    takeBreak() {
      coach = applyBreak(coach);
    },
    takeStrokes(strokeCount, { spm = 40, paceSeconds = 120 } = {}) {
      const speedMps = 500 / paceSeconds;
      for (let strokeIndex = 0; strokeIndex < strokeCount; strokeIndex++) {
        movingSeconds += 2;
        distanceM += 2 * speedMps;
        const reading = { movingSeconds, distanceM, spm, speedMps };
        coach = applyStroke(coach, reading, range, movingSeconds * 1000);
        if (coach.spokenCue) spokenCues.push(`${coach.spokenCue} at ${movingSeconds} s`);
      }
    },
  };
}

describe("stroke rate", () => {
  it.each([
    [29, "lowRate"],
    [30, "steady"],
    [50, "steady"],
    [51, "highRate"],
  ])("at %d spm the feedback is %s", (spm, expected) => {
    const { takeStrokes, getFeedback } = setUpCoach();
    takeStrokes(11, { spm });
    expect(getFeedback()).toBe(expected);
  });

  it("uses the athlete's own range", () => {
    const { takeStrokes, getFeedback } = setUpCoach({ minSpm: 22, maxSpm: 28 });
    takeStrokes(11, { spm: 25 });
    expect(getFeedback()).toBe("steady");
  });

  it("ignores a spike to 66 spm", () => {
    const { takeStrokes, spokenCues } = setUpCoach();
    takeStrokes(15);
    takeStrokes(2, { spm: 66 });
    takeStrokes(5);
    expect(spokenCues).toEqual([]);
  });
});

describe("pace", () => {
  it("cues a pace more than 10% slower than the rolling average", () => {
    const { takeStrokes, spokenCues } = setUpCoach();
    takeStrokes(40, { paceSeconds: 120 });
    takeStrokes(3, { paceSeconds: 135 });
    expect(spokenCues).toEqual(["paceDrop at 86 s"]);
  });

  it.each([131, 100])("does not cue a change from 120 to %d s", (paceSeconds) => {
    const { takeStrokes, spokenCues } = setUpCoach();
    takeStrokes(40, { paceSeconds: 120 });
    takeStrokes(10, { paceSeconds });
    expect(spokenCues).toEqual([]);
  });

  it("excludes strokes older than 60 s from the average", () => {
    const { takeStrokes, getFeedback } = setUpCoach();
    takeStrokes(200, { paceSeconds: 100 });
    takeStrokes(30, { paceSeconds: 140 });
    expect(getFeedback()).toBe("steady");
  });

  it("does not compare with the pace before a break", () => {
    const { takeStrokes, takeBreak, spokenCues } = setUpCoach();
    takeStrokes(40, { paceSeconds: 100 });
    takeBreak();
    takeStrokes(10, { paceSeconds: 150 });
    expect(spokenCues).toEqual([]);
  });
});

describe("quiet periods", () => {
  it("gives the first cue at stroke 11", () => {
    const { takeStrokes, spokenCues } = setUpCoach();
    takeStrokes(11, { spm: 20 });
    expect(spokenCues).toEqual(["lowRate at 22 s"]);
  });

  it("gives the first cue after a break at stroke 4", () => {
    const { takeStrokes, takeBreak, spokenCues } = setUpCoach();
    takeStrokes(20);
    takeBreak();
    takeStrokes(4, { spm: 20 });
    expect(spokenCues).toEqual(["lowRate at 48 s"]);
  });

  it("does not shorten the first quiet period for a break", () => {
    const { takeStrokes, takeBreak, spokenCues } = setUpCoach();
    takeStrokes(2, { spm: 20 });
    takeBreak();
    takeStrokes(8, { spm: 20 });
    expect(spokenCues).toEqual([]);
  });
});

describe("repetition", () => {
  it("keeps different cues 30 s apart", () => {
    const { takeStrokes, spokenCues } = setUpCoach();
    takeStrokes(11, { spm: 20 });
    takeStrokes(15, { spm: 60 });
    expect(spokenCues).toEqual(["lowRate at 22 s", "highRate at 52 s"]);
  });

  it("is neutral about a new fault while cues are throttled", () => {
    const { takeStrokes, getFeedback } = setUpCoach();
    takeStrokes(11, { spm: 20 });
    takeStrokes(5, { spm: 60 });
    expect(getFeedback()).toBe("neutral");
  });

  it("keeps a cue on screen only after it was spoken twice without effect", () => {
    const { takeStrokes, spokenCues, getFeedback } = setUpCoach();
    takeStrokes(200, { spm: 20 });
    expect(spokenCues).toEqual(["lowRate at 22 s", "lowRate at 52 s"]);
    expect(getFeedback()).toBe("lowRate");
  });

  it("speaks a cue again after it had an effect", () => {
    const { takeStrokes, spokenCues } = setUpCoach();
    takeStrokes(50, { spm: 20 });
    takeStrokes(20);
    takeStrokes(3, { spm: 20 });
    expect(spokenCues.at(-1)).toBe("lowRate at 146 s");
  });

  it("speaks only twice about a rate that hovers at the limit", () => {
    const { takeStrokes, spokenCues } = setUpCoach();
    for (let cycleIndex = 0; cycleIndex < 20; cycleIndex++) {
      takeStrokes(5, { spm: 29 });
      takeStrokes(5, { spm: 30 });
    }
    expect(spokenCues).toHaveLength(2);
  });

  it("speaks a pace cue while the rate cue is on screen only", () => {
    const { takeStrokes, spokenCues } = setUpCoach();
    takeStrokes(50, { spm: 20 });
    takeStrokes(3, { spm: 20, paceSeconds: 150 });
    expect(spokenCues.at(-1)).toBe("paceDrop at 106 s");
  });
});
