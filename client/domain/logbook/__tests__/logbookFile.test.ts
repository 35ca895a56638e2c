import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { FileError } from "@/domain/files/fileError";
import { buildLogbookCsv, type LogbookRow } from "@test/builders/logbook";

import { parseLogbookFile } from "../logbookFile";

function parseText(text: string) {
  return parseLogbookFile(new TextEncoder().encode(text));
}

function parseRows(...rows: LogbookRow[]) {
  return parseText(buildLogbookCsv(rows));
}

function parseDates(...dates: string[]) {
  const { results } = parseRows(...dates.map((date) => ({ Date: date })));
  return results.map(({ endLocalMs }) => new Date(endLocalMs).toISOString().slice(0, 19));
}

function getProblem(parse: () => unknown) {
  try {
    parse();
  } catch (error) {
    if (error instanceof FileError) return error.problem;
    throw error;
  }
  return null;
}

test("reads a row of the current layout", () => {
  expect(parseRows({ Comments: "Tungt på slutet" }).results).toEqual([
    {
      logbookId: "101",
      endLocalMs: Date.UTC(2026, 10, 21, 8, 30),
      description: "2000m SkiErg",
      comments: "Tungt på slutet",
      workSeconds: 482.5,
      restSeconds: 0,
      workDistanceM: 2000,
      restDistanceM: 0,
      spm: 41,
      strokes: 330,
      powerW: 199,
      kcal: 132,
      hr: 164,
      dragFactor: 90,
    },
  ]);
});

test("reads the older layout like the current one", () => {
  const row = { "Work Time (Formatted)": '"8:02.5"' };
  const legacyText = buildLogbookCsv([row], { quotes: true, newline: "\r\n" })
    .replace("Log ID", "ID")
    .replace(/,"Date Entered"|,""$/g, "");
  expect(parseText(legacyText)).toEqual(parseRows({}));
});

test("takes a heart rate of 0 as not measured", () => {
  expect(parseRows({ "Avg Heart Rate": "0" }).results[0].hr).toBeNull();
});

test("names the machine of each other row", () => {
  const file = parseRows({ Type: "Indoor Rower" }, { Type: "BikeErg" });
  expect(file.otherMachines).toEqual(["Indoor Rower", "BikeErg"]);
});

describe("a file that was saved again", () => {
  const rows = [{ Comments: 'Hard, but "fun"' }, { Type: "RowErg" }, {}];
  const text = buildLogbookCsv(rows);
  const [header, ...lines] = text.split("\n");

  const variants = {
    semicolons: buildLogbookCsv(rows, { delimiter: ";" }),
    tabs: buildLogbookCsv(rows, { delimiter: "\t" }),
    "a space after each comma": buildLogbookCsv(rows, { delimiter: "~" }).replace(/~/g, ", "),
    "decimal commas": buildLogbookCsv(rows, { delimiter: ";" }).replace(/482\.5/g, "482,5"),
    "a byte order mark": `\ufeff${text}`,
    "CR line ends": text.replace(/\n/g, "\r"),
    "mixed line ends": text.replace("\n", "\r\n"),
    "an uppercase header": [header.toUpperCase(), ...lines].join("\n"),
    "empty rows": [header, "", ",,,", ...lines, "  ", ""].join("\n"),
    "a title row": `My "season,2027\n\n${text}`,
    "a totals row": `${text}\nTotal,,,,1447.5,,,6000`,
    "a repeated header": [header, lines[0], header, ...lines.slice(1)].join("\n"),
  };

  test.each(Object.entries(variants))("gives the same result with %s", (_name, variant) => {
    expect(parseText(variant)).toEqual(parseText(text));
  });

  test.each([
    ["little-endian", (bytes) => bytes],
    ["big-endian", (bytes) => bytes.swap16()],
  ])("gives the same result in %s UTF-16", (_name, applyByteOrder) => {
    const bytes = applyByteOrder(Buffer.from(`\ufeff${variants.tabs}`, "utf16le"));
    expect(parseLogbookFile(bytes)).toEqual(parseText(text));
  });
});

describe("numbers", () => {
  test.each([
    ["12,040", "3254.6"],
    ["12.040", "3.254,6"],
    ["12\u00a0040", "3\u202f254,6"],
    ["12'040", "3'254.6"],
    ["1.204E+04", "3.2546e3"],
    ["12040.000", "3254.600"],
  ])("reads %s m and %s s", (distance, seconds) => {
    const [result] = parseRows({
      "Work Distance": distance,
      "Work Time (Seconds)": seconds,
    }).results;
    expect([result.workDistanceM, result.workSeconds]).toEqual([12040, 3254.6]);
  });

  test("takes three digits as decimals in a file with that decimal separator", () => {
    const { results } = parseRows(
      {},
      { "Work Distance": "500.000", "Work Time (Seconds)": "110.000" },
    );
    expect(results[1].workDistanceM).toBe(500);
  });

  test("takes three digits as thousands in a file without a fraction", () => {
    const { results } = parseRows({ "Work Distance": "2.000", "Work Time (Seconds)": "480" });
    expect(results[0].workDistanceM).toBe(2000);
  });
});

describe("dates", () => {
  test.each([
    "2026-11-21T20:30:00",
    "2026/11/21 20:30",
    "21/11/2026 20:30",
    "11/21/2026 8:30:00 PM",
    "21.11.2026, 20.30",
    "21 Nov 2026 20:30",
    "Saturday, November 21, 2026 at 8:30 p.m.",
    "46347.854166667",
  ])("reads %s", (date) => {
    expect(parseDates(date)).toEqual(["2026-11-21T20:30:00"]);
  });

  test("takes the order of day and month from another row", () => {
    expect(parseDates("03/11/2026", "21/11/2026")[0]).toBe("2026-11-03T00:00:00");
    expect(parseDates("03/11/2026", "11/21/2026")[0]).toBe("2026-03-11T00:00:00");
  });

  test("takes the order of day and month from the date of entry", () => {
    const { results } = parseRows({ Date: "12/11/2026", "Date Entered": "13/11/2026" });
    expect(results[0].endLocalMs).toBe(Date.UTC(2026, 10, 12));
  });

  test("takes the day first in a date with dots", () => {
    expect(parseDates("03.11.2026")).toEqual(["2026-11-03T00:00:00"]);
  });

  test.each([
    ["21/11/26", "03/12/26"],
    ["26-11-21", "26-12-03"],
    ["21-Nov-26", "3-Dec-26"],
  ])("finds the two-digit year in %s from the length of a season", (...dates) => {
    expect(parseDates(...dates)).toEqual(["2026-11-21T00:00:00", "2026-12-03T00:00:00"]);
  });

  test("refuses a file in which day and month could be swapped", () => {
    expect(getProblem(() => parseDates("11/11/2026", "03/11/2026"))).toEqual({
      code: "ambiguousDate",
      line: 3,
      value: "03/11/2026",
    });
  });

  test("refuses an ambiguous date in a file that uses both orders", () => {
    const problem = getProblem(() => parseDates("21/11/2026", "11/21/2026", "03/11/2026"));
    expect(problem).toMatchObject({ code: "ambiguousDate", line: 4 });
  });
});

describe("an unreadable row", () => {
  test.each<[keyof LogbookRow, string]>([
    ["Log ID", "1.23457E+08"],
    ["Date", "2026-02-30 08:00:00"],
    ["Date", "2026-02-03 25:00:00"],
    ["Work Time (Seconds)", "#VALUE!"],
    ["Work Distance", "-2000"],
    ["Work Distance", "0"],
    ["Rest Distance", "n/a"],
  ])("is reported when %s is %s", (column, value) => {
    expect(parseRows({ [column]: value }).unreadableRows).toEqual([
      { line: 2, problem: { code: "invalidCell", column, value } },
    ]);
  });

  test("is reported when time and distance don’t fit together", () => {
    const [row] = parseRows({ "Work Distance": "2" }).unreadableRows;
    expect(row.problem).toEqual({ code: "implausiblePace" });
  });

  test("is reported when it is cut off", () => {
    const [row] = parseText(`${buildLogbookCsv([{}])}\n102,2026-11-2`).unreadableRows;
    expect(row).toEqual({ line: 3, problem: { code: "emptyCell", column: "Type" } });
  });

  test("has its line in the file, after a title and a comment of two lines", () => {
    const text = buildLogbookCsv([{ Comments: "one\ntwo" }, { "Work Distance": "" }]);
    expect(parseText(`Season\n${text}`).unreadableRows[0].line).toBe(5);
  });
});

describe("a refused file", () => {
  const text = buildLogbookCsv([{ Comments: "good" }, {}]);

  test.each([
    ["\n", { code: "empty" }],
    ["PK\x03\x04\0\0", { code: "notText" }],
    [[...text].join("\0"), { code: "notText" }],
    ['Number,"Time (seconds)","Distance (meters)"\n1,0.7,2.4', { code: "strokeFile" }],
    ['{"format":"staka-backup","version":1}', { code: "backupFile" }],
    ["Name,Price\nWax,12", { code: "notLogbook" }],
    [text.replace("Rest Distance", "Other"), { code: "missingColumn", column: "Rest Distance" }],
    [text.replace("good", '"good'), { code: "unclosedQuote", line: 2 }],
  ])("names its cause (%#)", (content, problem) => {
    expect(getProblem(() => parseText(content))).toEqual(problem);
  });
});

test("any comment survives, and leaves the other rows intact", () => {
  const comments = fc.string({ unit: fc.constantFrom(...'a,;" \n\té') }).map((text) => text.trim());
  fc.assert(
    fc.property(comments, (comment) => {
      const { results } = parseRows({ Comments: comment }, {});
      expect(results.map((result) => result.comments)).toEqual([comment, ""]);
    }),
  );
});
