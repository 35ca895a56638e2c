import { describe, expect, test } from "vitest";

import { getSessionDay } from "@/domain/history/calendarDay";
import { getProgression } from "@/domain/personalBests/progression";
import type { Session } from "@/domain/session/session";
import { parseDay } from "@test/builders/history";
import { buildLogbookCsv, type LogbookRow } from "@test/builders/logbook";
import { buildSession } from "@test/builders/session";

import { planImport } from "../importPlan";
import { parseLogbookFile } from "../logbookFile";

const CONTEXT = { utcOffsetMinutes: 60, weightKg: 75 };
const INTERVALS = {
  Description: "4x500m/1:00r SkiErg",
  "Rest Time (Seconds)": "240",
  "Rest Distance": "55",
};

function buildFile(rows: LogbookRow[]) {
  return { ...parseLogbookFile(new TextEncoder().encode(buildLogbookCsv(rows))), name: "a.csv" };
}

function planRows(rows: LogbookRow[], savedSessions: Session[] = []) {
  return planImport([buildFile(rows)], savedSessions, CONTEXT);
}

function importRow(row: LogbookRow) {
  return planRows([row]).sessions[0];
}

describe("an imported session", () => {
  test("ends at the row's date, in local time", () => {
    expect(importRow({})).toMatchObject({
      startedAt: "2026-11-21T07:21:57.500Z",
      endedAt: "2026-11-21T07:30:00.000Z",
    });
  });

  test("stays on its date when the row has no time of day", () => {
    expect(getSessionDay(importRow({ Date: "2026-11-21 00:00:00" }))).toBe(parseDay("2026-11-21"));
  });

  test("counts rest in its totals but not in its work", () => {
    expect(importRow(INTERVALS)).toMatchObject({
      distanceM: 2055,
      movingSeconds: 723,
      workDistanceM: 2000,
      workSeconds: 482.5,
      intervalCount: 4,
    });
  });

  test("has the count of variable intervals", () => {
    expect(importRow({ Description: "v500m/2:00r...5 SkiErg" }).intervalCount).toBe(5);
  });

  test("is a personal best when it is a single piece of a race distance", () => {
    expect(getProgression([importRow({})], "t2000", "monitor")[0].value).toBe(482.5);
  });

  test.each([INTERVALS, { "Work Distance": "2001" }])("sets no time otherwise (%#)", (row) => {
    expect(importRow(row).fastestWindows).toEqual({});
  });

  test("derives a missing stroke count from the rate", () => {
    expect(importRow({ "Stroke Count": "" }).strokes).toBe(330);
  });

  test("has a long comment shortened, without half of a character", () => {
    const plan = planRows([{ Comments: `${"a".repeat(999)}🎿` }]);
    expect([plan.sessions[0].note, plan.truncatedNoteCount]).toEqual(["a".repeat(999), 1]);
  });
});

test("text that is not UTF-8 is reported", () => {
  const bytes = Buffer.from(buildLogbookCsv([{ Comments: "på" }]), "latin1");
  const plan = planImport([{ ...parseLogbookFile(bytes), name: "a.csv" }], [], CONTEXT);
  expect(plan.garbledTextCount).toBe(1);
});

test("a row in two files is imported once", () => {
  const plan = planImport([buildFile([{}]), buildFile([{}, {}])], [], CONTEXT);
  expect([plan.sessions.length, plan.skippedCounts.repeated]).toEqual([2, 1]);
});

test("a row that was imported in another time zone is skipped", () => {
  const { sessions } = planImport([buildFile([{}])], [], { ...CONTEXT, utcOffsetMinutes: -480 });
  expect(planRows([{}], sessions).skippedCounts.alreadyImported).toBe(1);
});

describe("beside a recording from 08:00 to 08:30 local time", () => {
  const recording = buildSession({
    startedAt: "2026-11-21T13:00:00.000Z",
    utcOffsetMinutes: -300,
    movingSeconds: 1800,
    distanceM: 7000,
  });
  const sameWork = { "Work Distance": "6995", "Work Time (Seconds)": "1796" };

  function listImportedIds(rows: LogbookRow[]) {
    return planRows(rows, [recording]).sessions.map(({ logbookId }) => logbookId);
  }

  test("each piece during it is skipped", () => {
    const plan = planRows([{}, { Date: "2026-11-21 08:08:00" }], [recording]);
    expect(plan.skippedCounts.recorded).toBe(2);
  });

  test("the pieces directly before and after it are imported", () => {
    const rows = [{ Date: "2026-11-21 08:38:00" }, { Date: "2026-11-21 08:00:00" }];
    expect(listImportedIds(rows)).toEqual(["101", "102"]);
  });

  test("the same work without a time of day is skipped", () => {
    expect(listImportedIds([{ ...sameWork, Date: "2026-11-21 00:00:00" }])).toEqual([]);
  });

  test("only the nearer of two rows with the same work is skipped", () => {
    const rows = ["18:30", "09:30"].map((time) => ({ ...sameWork, Date: `2026-11-21 ${time}` }));
    expect(listImportedIds(rows)).toEqual(["101"]);
  });

  test("the same work on another day is imported", () => {
    expect(listImportedIds([{ ...sameWork, Date: "2026-11-22 08:30:00" }])).toEqual(["101"]);
  });
});
