import Papa from "papaparse";

import { listExportSamples, type ExportSample } from "./exportSamples";
import { getLocalStart } from "../history/calendarDay";
import { roundTo } from "../session/arithmetic";
import { getAveragePaceSeconds, getPaceSeconds } from "../session/pace";
import type { RecordedSession } from "../session/recordedSession";
import { RACE_DISTANCES_M, type Session } from "../session/session";

type Columns<Row> = Record<string, (row: Row) => string | number | null>;

/** Papa Parse's own pattern misses text with leading spaces or with several lines. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
/** Without it, Excel reads UTF-8 in the system's code page. */
const BYTE_ORDER_MARK = "\ufeff";

function formatCsv<Row>(columns: Columns<Row>, rows: readonly Row[]): string {
  const getters = Object.values(columns);
  const table = [Object.keys(columns), ...rows.map((row) => getters.map((get) => get(row)))];
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

function roundToTenths(value: number | null | undefined): number | null {
  return typeof value === "number" ? roundTo(value, 1) : null;
}

function formatEstimateFlag({ distanceEstimated }: Session): string {
  return distanceEstimated ? "yes" : "no";
}

/** "2027-01-14 07:12:30", on the athlete's clock where the session was recorded. */
export function formatLocalStart(session: Session): string {
  return getLocalStart(session).toISOString().slice(0, 19).replace("T", " ");
}

const SAMPLE_COLUMNS: Columns<ExportSample> = {
  "Moving time (s)": ({ seconds }) => roundTo(seconds, 2),
  "Distance (m)": ({ distanceM }) => roundTo(distanceM, 2),
  "Pace (s/500 m)": ({ speedMps }) => roundToTenths(getPaceSeconds(1, speedMps)),
  "Speed (m/s)": ({ speedMps }) => roundTo(speedMps, 2),
  "Stroke rate (spm)": ({ spm }) => roundToTenths(spm),
  "Power (W)": ({ powerW }) => roundToTenths(powerW),
  "Heart rate (bpm)": ({ hr }) => roundToTenths(hr),
  Segment: ({ kind }) => kind,
};

const HISTORY_COLUMNS: Columns<Session> = {
  "Start (local time)": formatLocalStart,
  // The Logbook has no time zone.
  "UTC offset (min)": (session) => (session.logbookId === null ? session.utcOffsetMinutes : null),
  Title: ({ title }) => title,
  Source: ({ source, logbookId }) => (logbookId === null ? source : "logbook"),
  Mode: ({ mode }) => mode,
  "Distance (m)": ({ distanceM }) => roundToTenths(distanceM),
  "Distance estimated": formatEstimateFlag,
  "Moving time (s)": ({ movingSeconds }) => movingSeconds,
  "Work distance (m)": ({ workDistanceM }) => roundToTenths(workDistanceM),
  "Work time (s)": ({ workSeconds }) => roundToTenths(workSeconds),
  Intervals: ({ intervalCount }) => intervalCount,
  "Average pace (s/500 m)": (session) => roundToTenths(getAveragePaceSeconds(session)),
  Strokes: ({ strokes }) => strokes,
  "Average stroke rate (spm)": ({ avgSpm }) => roundToTenths(avgSpm),
  "Average power (W)": ({ avgPowerW }) => roundToTenths(avgPowerW),
  "Calories (kcal)": ({ kcal }) => roundToTenths(kcal),
  "Average heart rate (bpm)": ({ avgHr }) => roundToTenths(avgHr),
  "Maximum heart rate (bpm)": ({ maxHr }) => roundToTenths(maxHr),
  "Drag factor": ({ dragFactor }) => roundToTenths(dragFactor),
  ...Object.fromEntries(
    RACE_DISTANCES_M.map((distanceM) => [
      `Fastest ${distanceM} m (s)`,
      ({ fastestWindows }: Session) => roundToTenths(fastestWindows[distanceM]?.seconds),
    ]),
  ),
  Note: ({ note }) => note,
  "Session ID": ({ id }) => id,
};

export function formatSamplesCsv({ session, timeline }: RecordedSession): string {
  const columns = { ...SAMPLE_COLUMNS, "Distance estimated": () => formatEstimateFlag(session) };
  return formatCsv(columns, listExportSamples(timeline));
}

export function formatHistoryCsv(sessions: readonly Session[]): string {
  return formatCsv(HISTORY_COLUMNS, sessions);
}
