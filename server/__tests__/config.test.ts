import { describe, expect, it } from "vitest";

import { parseConfig } from "../config";

const DATABASE_URL = "postgres://localhost/staka";

describe("parseConfig", () => {
  it("trusts no proxy by default", () => {
    expect(parseConfig({ DATABASE_URL }).TRUSTED_PROXY_COUNT).toBe(0);
  });

  it("requires DATABASE_URL", () => {
    expect(() => parseConfig({})).toThrow("DATABASE_URL: must be set");
  });

  it.each([
    ["PORT", "65536"],
    ["PORT", ""],
    ["TRUSTED_PROXY_COUNT", "true"],
    ["DATABASE_URL", "mysql://localhost/staka"],
  ])("names %s when it is %j", (name, value) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
  });
});
