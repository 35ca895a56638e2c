import { expect, test } from "vitest";

import { createSequenceFilter, decodeWatchMessage, getNextSequence } from "../messages";
import { decodeRecordingDocument } from "../recordingDocument";

test("an absent field is read as null, as Swift and Kotlin omit it", () => {
  const text = '{"version":1,"sequence":7,"type":"heartRate","sessionId":"a"}';
  expect(decodeWatchMessage(text).value).toMatchObject({ hr: null });
});

test("a session ID that is not a plain file name is malformed", () => {
  const text = '{"version":1,"sequence":7,"type":"startRequest","sessionId":"../a"}';
  expect(decodeWatchMessage(text).error).toBe("malformed");
});

test.each([
  ['{"version":1,"header":{"sessi', "malformed"],
  ['{"version":2}', "unsupportedVersion"],
])("the recording %s is refused as %s", (text, error) => {
  expect(decodeRecordingDocument(text).error).toBe(error);
});

test("the sequence increases when the system time steps back", () => {
  expect(getNextSequence(5000, 1000)).toBe(5001);
});

test("the filter refuses a duplicate", () => {
  const messages = [1, 1].map((sequence) => ({ type: "start", sequence }));
  expect(messages.map(createSequenceFilter())).toEqual([true, false]);
});

test("the filter follows a sender that restarted after its clock was set back", () => {
  const messages = [3_600_000, 1_000, 1_000].map((sequence) => ({ type: "start", sequence }));
  expect(messages.map(createSequenceFilter())).toEqual([true, true, false]);
});

test("the filter accepts a command that a status has overtaken", () => {
  const messages = [
    { type: "monitorStatus", sequence: 2 },
    { type: "command", sequence: 1 },
  ];
  expect(messages.map(createSequenceFilter())).toEqual([true, true]);
});
