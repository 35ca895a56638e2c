import Papa from "papaparse";
import { expect, test } from "vitest";

import { recordSession } from "@test/builders/recordSession";
import { buildSession } from "@test/builders/session";

import { formatHistoryCsv, formatSamplesCsv } from "../csvExport";

function parseCsv(text: string) {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

test("the samples have one row per second", () => {
  const rows = parseCsv(
    formatSamplesCsv(recordSession({ seconds: 60, paceSeconds: 125, spm: 40 })),
  );
  expect(rows).toHaveLength(61);
  expect(rows[30]).toEqual({
    "Moving time (s)": "30",
    "Distance (m)": "120",
    "Pace (s/500 m)": "125",
    "Speed (m/s)": "4",
    "Stroke rate (spm)": "40",
    "Power (W)": "179",
    "Heart rate (bpm)": "",
    Segment: "work",
    "Distance estimated": "no",
  });
});

test("the samples of a watch session are marked as estimated", () => {
  const { timeline } = recordSession();
  const session = buildSession({ source: "watch", distanceEstimated: true });
  expect(parseCsv(formatSamplesCsv({ session, timeline }))[0]["Distance estimated"]).toBe("yes");
});

test("the history has the start in the session's own time zone", () => {
  const [row] = parseCsv(formatHistoryCsv([buildSession({ utcOffsetMinutes: -480 })]));
  expect(row).toMatchObject({
    "Start (local time)": "2026-03-09 23:00:00",
    "UTC offset (min)": "-480",
    "Distance (m)": "5000",
  });
});

test.each(["=1+1", "+1", "-2 s", "@SUM(A1)", " =1+1", "\t=1", "=1+1\nsecond line"])(
  "the text %j is escaped in a title and a note",
  (text) => {
    const [row] = parseCsv(formatHistoryCsv([buildSession({ title: text, note: text })]));
    expect([row.Title, row.Note]).toEqual([`'${text}`, `'${text}`]);
  },
);

test("other text is unchanged", () => {
  const note = 'Träning, "hård"\n5 x 500';
  expect(parseCsv(formatHistoryCsv([buildSession({ note })]))[0].Note).toBe(note);
});
