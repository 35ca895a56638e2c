import { expect, test } from "vitest";

import { createNumberSchema } from "../numberInput";

const weightSchema = createNumberSchema({
  unit: "kg",
  range: { min: 30, max: 250 },
  hasTenths: true,
});
const distanceSchema = createNumberSchema({ unit: "m", range: { min: 500, max: 100_000 } });

test.each([
  ["72,5", 72.5],
  ["72.5", 72.5],
  [" 72, ", 72],
  ["72,46", 72.5],
  ["30", 30],
  ["250", 250],
])("the decimal %j is %d", (text, expectedValue) => {
  expect(weightSchema.parse(text)).toBe(expectedValue);
});

test.each(["", "abc", "29,9", "250.1", "-70", "7e1", "0x40", "72,5,1"])(
  "the decimal %j is refused with the range",
  (text) => {
    expect(weightSchema.safeParse(text).error.issues[0].message).toBe(
      "Enter a number from 30 to 250 kg.",
    );
  },
);

test.each(["5000", "5,000", "5.000", "5 000", "5000,0"])("the integer %j is 5000", (text) => {
  expect(distanceSchema.parse(text)).toBe(5000);
});

test.each(["499", "100001", "5000,5"])("the integer %j is refused with the range", (text) => {
  expect(distanceSchema.safeParse(text).error.issues[0].message).toBe(
    "Enter a whole number from 500 to 100,000 m.",
  );
});
