import { describe, expect, it } from "vitest";
import { z } from "zod";

import { createFakePhone } from "@test/fakePhone";
import { launchAppStorage } from "@test/stores/launchStores";

import { createStoredValue } from "../storedValue";

const DEFINITION = { key: "names", version: 2, schema: z.array(z.string()), defaultValue: [] };
const STORED_TEXT = '{"version":2,"value":["a"]}';

function setUp(storedText) {
  const phone = createFakePhone();
  if (storedText) phone.storage.entries.set("names", storedText);
  const storage = launchAppStorage(phone);
  const problems = [];
  storage.onProblem((problem) => problems.push(problem));
  return { phone, storage, problems, value: createStoredValue(storage, DEFINITION) };
}

function appendName(name) {
  return (names) => [...names, name];
}

describe("a stored value", () => {
  it("is the default while the key is absent", async () => {
    expect(await setUp().value.read()).toEqual([]);
  });

  it("is stored with its format version", async () => {
    const { phone, value } = setUp();
    await value.update(appendName("a"));
    expect(phone.storage.entries.get("names")).toBe(STORED_TEXT);
  });

  it("shares one storage call with the other reads of the same tick", async () => {
    const { phone, storage } = setUp();
    const values = ["a", "b", "c"].map((key) => createStoredValue(storage, { ...DEFINITION, key }));
    await Promise.all(values.map((value) => value.readOrDefault()));
    expect(phone.storage.takeUsage().callCount).toBe(1);
  });

  it("applies concurrent updates in call order", async () => {
    const { value } = setUp();
    await Promise.all(["a", "b", "c"].map((name) => value.update(appendName(name))));
    expect(await value.read()).toEqual(["a", "b", "c"]);
  });

  it("is the default again after removal", async () => {
    const { phone, value } = setUp(STORED_TEXT);
    await value.remove();
    expect([await value.read(), phone.storage.entries.size]).toEqual([[], 0]);
  });
});

describe("an unusable value", () => {
  it.each([
    ["truncated JSON", '{"version":2,"val', "invalid"],
    ["a schema mismatch", '{"version":2,"value":[1]}', "invalid"],
    ["an unknown older version", '{"version":1,"value":["a"]}', "invalid"],
    ["a newer version", '{"version":3,"value":["a"]}', "newerVersion"],
  ])("with %s is quarantined and reported", async (_name, text, expectedProblem) => {
    const { phone, value, problems } = setUp(text);
    await value.update(appendName("a"));
    expect([...phone.storage.entries]).toEqual([
      [expect.stringMatching(/^quarantine:names:/), text],
      ["names", STORED_TEXT],
    ]);
    expect(problems).toEqual([expectedProblem]);
  });

  it("stays in its key when the quarantine copy cannot be written", async () => {
    const { phone, value } = setUp("{corrupt");
    phone.storage.setFault("full");
    await value.readOrDefault();
    expect(phone.storage.entries.get("names")).toBe("{corrupt");
  });
});

describe("a failed read", () => {
  it("blocks updates", async () => {
    const { phone, value } = setUp(STORED_TEXT);
    phone.storage.setFault("unreadable");
    await expect(value.update(appendName("b"))).rejects.toThrow("unreadable");
    expect(phone.storage.entries.get("names")).toBe(STORED_TEXT);
  });

  it("is repeated by the next update, which receives the stored value", async () => {
    const { phone, value } = setUp(STORED_TEXT);
    phone.storage.setFault("unreadable");
    expect(await value.readOrDefault()).toEqual([]);
    phone.storage.setFault("none");
    expect(await value.update(appendName("b"))).toEqual(["a", "b"]);
  });
});

describe("a write", () => {
  it("that fails is reported and leaves the value unchanged", async () => {
    const { phone, value, problems } = setUp(STORED_TEXT);
    phone.storage.setFault("full");
    await expect(value.update(appendName("b"))).rejects.toThrow("full");
    expect([await value.read(), problems]).toEqual([["a"], ["writeFailed"]]);
  });

  it("is refused for a value outside the schema", async () => {
    await expect(setUp().value.update(appendName(1))).rejects.toThrow("expected string");
  });

  it("is refused for a value that Android could not read back", async () => {
    const longName = "€".repeat(700_000);
    await expect(setUp().value.update(appendName(longName))).rejects.toThrow("exceeds 650000");
  });
});
