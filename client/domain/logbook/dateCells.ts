import { millisecondsInDay, millisecondsInSecond, secondsInDay } from "date-fns/constants";
import { isExists } from "date-fns/isExists";
import { parse } from "date-fns/parse";

import { parseNumberCell } from "./numberCells";
import { FileError } from "../files/fileError";

/** A wall-clock time as the epoch milliseconds that it would be in UTC. It has no time zone. */
export type LocalMs = number;

const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;
type DateOrder = (typeof DATE_ORDERS)[number];

interface DateCell {
  line: number;
  text: string;
}

const MIN_YEAR = 1980;
const MAX_YEAR = 2079;
const SEASON_MS = 366 * millisecondsInDay;
/** Spreadsheets count days from 1899-12-30. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/i;
const DATE_PATTERN =
  /^(\d{1,4}|[a-z]{3,9})([-/., ]+)(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{1,4})\.?(.*)$/i;
const TIME_PATTERN =
  /^(?:T|[, ]+(?:at )?)(\d{1,2})[:.](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?)?$/i;
const MAX_CELL_LENGTH = 60;

function isSupportedYear(year: number): boolean {
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function parseSerialDate(text: string): LocalMs | null {
  const dayCount = parseNumberCell(text, null);
  if (dayCount === null) return null;
  const localMs = SERIAL_EPOCH_MS + Math.round(dayCount * secondsInDay) * millisecondsInSecond;
  return isSupportedYear(new Date(localMs).getUTCFullYear()) ? localMs : null;
}

/** Milliseconds since midnight. */
function parseTime(text: string): number | null {
  if (text === "") return 0;
  const [, hourText, minuteText, secondText = "0", meridiem] = TIME_PATTERN.exec(text) ?? [];
  const [hour, minute, second] = [Number(hourText), Number(minuteText), Number(secondText)];
  if (!(hour <= (meridiem ? 12 : 23) && minute < 60 && second < 60)) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem.toLowerCase() === "p" ? 12 : 0) : hour;
  return Date.UTC(1970, 0, 1, hourOfDay, minute, second);
}

/** From 0. NaN for an unknown name. */
function parseMonth(text: string): number {
  if (/^\d/.test(text)) return Number(text) - 1;
  return parse(text.slice(0, 3), "MMM", new Date(MIN_YEAR, 0)).getMonth();
}

/** NaN unless `text` has two or four digits. */
function parseYear(text: string): number {
  if (text.length === 4) return Number(text);
  if (text.length !== 2) return NaN;
  const year = 1900 + Number(text);
  return year < MIN_YEAR ? year + 100 : year;
}

function parseInOrder(cell: string, order: DateOrder): LocalMs | null {
  if (cell.length > MAX_CELL_LENGTH) return null;
  const text = cell.normalize("NFKC").replace(WEEKDAY_PATTERN, "");
  const match = DATE_PATTERN.exec(text);
  if (!match) return parseSerialDate(text);

  const [, first = "", separator, second = "", third = "", timeText = ""] = match;
  // No locale puts the month first in a date with dots.
  if (order === "monthFirst" && separator === ".") return null;
  const [yearText, monthText, dayText] = {
    dayFirst: [third, second, first],
    monthFirst: [third, first, second],
    yearFirst: [first, second, third],
  }[order] as [string, string, string];
  const date = [parseYear(yearText), parseMonth(monthText), Number(dayText)] as const;
  const timeMs = parseTime(timeText);
  if (timeMs === null || !isSupportedYear(date[0]) || !isExists(...date)) return null;
  return Date.UTC(...date) + timeMs;
}

type Readings = Map<DateOrder, LocalMs>;

function listReadings(text: string): Readings {
  const readings: Readings = new Map();
  for (const order of DATE_ORDERS) {
    const localMs = parseInOrder(text, order);
    if (localMs !== null) readings.set(order, localMs);
  }
  return readings;
}

function fitsOneSeason(allReadings: Readings[], order: DateOrder): boolean {
  const times = allReadings.flatMap((readings) => readings.get(order) ?? []);
  times.sort((first, second) => first - second);
  return (times.at(-1) ?? 0) - (times[0] ?? 0) <= SEASON_MS;
}

/** The orders that agree with every date in the file whose year is not plainly first. */
function listPossibleOrders(dates: Readings[], otherDates: Readings[]): DateOrder[] {
  const evidence = [...dates, ...otherDates].filter(
    (readings) => readings.has("dayFirst") || readings.has("monthFirst"),
  );
  const orders = DATE_ORDERS.filter((order) => evidence.every((readings) => readings.has(order)));
  // Taking a two-digit year for the day, or the reverse, spreads one season over many years.
  const seasonOrders = orders.filter((order) => fitsOneSeason(dates, order));
  return orders.includes("yearFirst") && seasonOrders.length > 0 ? seasonOrders : orders;
}

/**
 * Parses the dates of one file, with null for a cell that is no date. `otherCells` only help to
 * determine the order of day, month and year. Throws `FileError` if that order stays open.
 */
export function parseDateCells(cells: DateCell[], otherCells: string[]): (LocalMs | null)[] {
  const dates = cells.map(({ text }) => listReadings(text));
  const isAmbiguous = dates.some((readings) => new Set(readings.values()).size > 1);
  const orders = isAmbiguous ? listPossibleOrders(dates, otherCells.map(listReadings)) : [];

  return cells.map(({ line, text }, index) => {
    const readings: Readings = dates[index] ?? new Map();
    const times = new Set(readings.values());
    if (times.size <= 1) return [...times][0] ?? null;
    const [time, otherTime] = new Set(orders.flatMap((order) => readings.get(order) ?? []));
    if (time === undefined || otherTime !== undefined) {
      throw new FileError({ code: "ambiguousDate", line, value: text });
    }
    return time;
  });
}
