import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["packages/rules/**/*.test.ts", "apps/server/**/*.test.ts", "scripts/*.test.ts"],
    // Each worker keeps one server for all its files. Three of them stay under 50 connections.
    isolate: false,
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Far from Italy and from UTC, so that a date that passes through the machine's zone shows.
    env: { TZ: "America/Sao_Paulo" },
  },
});
