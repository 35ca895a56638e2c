import { defineConfig } from "vitest/config";

import baseConfig from "../vitest.config.mjs";

export default defineConfig({
  ...baseConfig,
  test: {
    ...baseConfig.test,
    include: ["server/**/*.db.test.ts"],
    exclude: [],
    globalSetup: ["server/__tests__/requireDatabaseUrl.ts"],
    hookTimeout: 60_000,
  },
});
