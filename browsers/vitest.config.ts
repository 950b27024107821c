import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["browsers/*.test.ts"],
    globalSetup: "e2e/setup.ts",
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
  },
});
