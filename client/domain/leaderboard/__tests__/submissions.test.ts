import { describe, expect, it } from "vitest";

import { buildSessionOn, buildTimeTrial } from "@test/builders/history";

import { buildSubmission } from "../submissions";

const SESSION = buildSessionOn("2027-01-14", { distanceM: 5000 });

function getTotalM(otherSession) {
  return buildSubmission(SESSION, [SESSION, otherSession]).scores.at(-1).value;
}

describe("buildSubmission", () => {
  it("contains each fastest window and the 14-day total, dated at the session's end", () => {
    const session = buildTimeTrial("2027-01-14", 472.44);

    expect(buildSubmission(session, [session])).toEqual({
      sessionId: "2027-01-14",
      source: "monitor",
      achievedAt: "2027-01-14T12:30:00.000Z",
      scores: [
        { kind: "t2000", value: 472.4 },
        { kind: "rolling14d", value: 2000 },
      ],
    });
  });

  it("omits an implausible time and keeps the other scores", () => {
    const session = buildTimeTrial("2027-01-14", 300);

    expect(buildSubmission(session, [session]).scores).toEqual([
      { kind: "rolling14d", value: 2000 },
    ]);
  });

  it("counts a session from 13 days earlier in the total", () => {
    expect(getTotalM(buildSessionOn("2027-01-01", { distanceM: 1000 }))).toBe(6000);
  });

  it.each([
    ["from 14 days earlier", buildSessionOn("2026-12-31")],
    ["that is later", buildSessionOn("2027-01-15")],
    ["of the other source", buildSessionOn("2027-01-13", { source: "watch" })],
    ["that was imported", buildSessionOn("2027-01-13", { logbookId: "7" })],
  ])("leaves a session %s out of the total", (_description, session) => {
    expect(getTotalM(session)).toBe(5000);
  });
});
