import { millisecondsInDay } from "date-fns/constants";
import Papa from "papaparse";

import { formatPreciseDuration } from "@/format/durations";

/** A 2,000 m piece in the Logbook's current layout. */
const DEFAULT_ROW = {
  "Log ID": "101",
  Date: "2026-11-21 08:30:00",
  Description: "2000m SkiErg",
  "Work Time (Formatted)": "8:02.5",
  "Work Time (Seconds)": "482.5",
  "Rest Time (Formatted)": "",
  "Rest Time (Seconds)": "",
  "Work Distance": "2000",
  "Rest Distance": "",
  "Stroke Rate/Cadence": "41",
  "Stroke Count": "330",
  Pace: "2:00.6",
  "Avg Watts": "199",
  "Cal/Hour": "986",
  "Total Cal": "132",
  "Avg Heart Rate": "164",
  "Drag Factor": "90",
  Age: "35",
  Weight: "",
  Type: "SkiErg",
  Ranked: "No",
  Comments: "",
  "Date Entered": "",
};

export type LogbookRow = Partial<typeof DEFAULT_ROW>;

/** A season file. Each row overrides a 2,000 m piece, and the IDs count from 101. */
export function buildLogbookCsv(rows: LogbookRow[], config: Papa.UnparseConfig = {}): string {
  const data = rows.map((row, index) => ({ ...DEFAULT_ROW, "Log ID": `${101 + index}`, ...row }));
  return Papa.unparse({ fields: Object.keys(DEFAULT_ROW), data }, { newline: "\n", ...config });
}

const SAMPLE_PIECES: { distanceM: number; paceSeconds: number; cells: LogbookRow }[] = [
  { distanceM: 2000, paceSeconds: 119, cells: { Comments: "Even splits, fast finish" } },
  { distanceM: 10000, paceSeconds: 138, cells: {} },
  {
    distanceM: 3000,
    paceSeconds: 117,
    cells: {
      Description: "6x500m/1:30r SkiErg",
      "Rest Time (Seconds)": "540",
      "Rest Distance": "96",
    },
  },
  { distanceM: 5000, paceSeconds: 128, cells: {} },
  { distanceM: 1000, paceSeconds: 113, cells: {} },
];

/** One SkiErg row a day, newest first, for the `rowCount` days before `endMs`. */
export function generateLogbookRows(rowCount: number, endMs: number): LogbookRow[] {
  return Array.from({ length: Math.ceil(rowCount / SAMPLE_PIECES.length) }, () => SAMPLE_PIECES)
    .flat()
    .slice(0, rowCount)
    .map(({ distanceM, paceSeconds: bestPaceSeconds, cells }, index) => {
      const dayMs = endMs - (index + 1) * millisecondsInDay;
      const paceSeconds = bestPaceSeconds + (index % 37) / 5;
      const seconds = (paceSeconds * distanceM) / 500;
      return {
        "Log ID": String(Math.floor(dayMs / millisecondsInDay)),
        Date: `${new Date(dayMs).toISOString().slice(0, 10)} 12:45:00`,
        Description: `${distanceM}m SkiErg`,
        "Work Time (Formatted)": formatPreciseDuration(seconds),
        "Work Time (Seconds)": seconds.toFixed(1),
        "Work Distance": String(distanceM),
        "Stroke Count": "",
        Pace: formatPreciseDuration(paceSeconds),
        "Avg Watts": (2.8 * (500 / paceSeconds) ** 3).toFixed(0),
        "Total Cal": "",
        ...cells,
      };
    });
}

/** Four months of skiing, with two rows from other machines and one that is unreadable. */
export function buildSampleLogbook(endMs: number): string {
  return buildLogbookCsv([
    ...generateLogbookRows(120, endMs),
    { Description: "2000m row", Type: "RowErg" },
    { Description: "2000m BikeErg", Type: "BikeErg" },
    { "Work Distance": "about 2k" },
  ]);
}
