import { defineConfig } from "vitest/config";

import baseConfig from "../vitest.config.mjs";
import { parseConfig } from "./config";

// Fails once, before any test file starts, if DATABASE_URL is missing.
parseConfig(process.env);

export default defineConfig({
  ...baseConfig,
  test: {
    ...baseConfig.test,
    include: ["server/**/*.db.test.ts"],
    exclude: [],
    hookTimeout: 60_000,
  },
});
