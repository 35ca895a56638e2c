import path from "node:path";

import { defineConfig } from "vitest/config";

function resolveDirectory(relativePath: string): string {
  return path.resolve(import.meta.dirname, relativePath);
}

export default defineConfig({
  resolve: {
    alias: {
      "@": resolveDirectory("client"),
      "@shared": resolveDirectory("shared"),
      "@watch": resolveDirectory("watch/reference"),
      "@modules": resolveDirectory("modules"),
      "@test": resolveDirectory("test"),
    },
  },
  test: {
    include: ["**/__tests__/**/*.test.ts"],
    exclude: ["**/node_modules/**", "**/*.db.test.ts"],
    setupFiles: ["test/setupVitest.ts"],
    testTimeout: 60_000,
  },
});
