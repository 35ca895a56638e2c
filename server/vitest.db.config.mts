import { defineConfig } from "vitest/config";

import baseConfig from "../vitest.config.mjs";

if (!process.env.DATABASE_URL) {
  console.error("DATABASE_URL must name a PostgreSQL server and a role with CREATEDB.");
  process.exit(1);
}

export default defineConfig({
  ...baseConfig,
  test: {
    ...baseConfig.test,
    include: ["server/**/*.db.test.ts"],
    exclude: [],
    hookTimeout: 60_000,
  },
});
