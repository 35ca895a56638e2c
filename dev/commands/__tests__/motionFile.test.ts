import { expect, test } from "vitest";

import { parseMotionFile } from "../motionFile";

const HEADER = "time_s,ax,ay,az,gx,gy,gz\n";

test("reads columns by name, with a byte order mark and CRLF", () => {
  expect(parseMotionFile("\uFEFFgz,gy,gx,az,ay,ax,time_s\r\n-9.8,0,0,3,2,1,0.5\r\n")).toEqual([
    { timeSeconds: 0.5, ax: 1, ay: 2, az: 3, gx: 0, gy: 0, gz: -9.8 },
  ]);
});

test.each([
  ["time_s,ax,ay,az\n0,0,0,0", "Missing columns: gx, gy, gz."],
  [HEADER, "The file has no samples."],
  [`${HEADER}0,x,0,0,0,0,9.8`, 'Row 1: ax must be a number, got "x".'],
  [`${HEADER}0,0,0`, 'Row 1: az must be a number, got "".'],
  [`${HEADER}1,0,0,0,0,0,9.8\n0,0,0,0,0,0,9.8`, "Row 2: time_s must not decrease."],
  [`${HEADER}0,0,0,0,0,0,1`, "must be gravity in m/s², got a magnitude of 1.00."],
  [`${HEADER}0,0,0,0,0,0,9.8\n20,0,0,0,0,0,9.8`, "time_s must be seconds"],
])("refuses %j", (text, message) => {
  expect(() => parseMotionFile(text)).toThrow(message);
});
