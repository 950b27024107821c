import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    projects: [
      { extends: true, test: { name: "folder", include: ["drills/*.test.ts"], exclude: ["drills/bucket.test.ts"] } },
      {
        extends: true,
        test: {
          name: "bucket",
          include: ["drills/{bucket,outages,killed-worker,queued-writes}.test.ts"],
          provide: { storage: "bucket" },
        },
      },
    ],
    globalSetup: "e2e/build-web-app.ts",
    // One installation at a time: two servers take up to 36 database connections.
    maxWorkers: 1,
    isolate: false,
    // These only bound a drill that has failed. One that passes waits for events, not for time.
    testTimeout: 600_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 120_000, interval: 50 } },
  },
});
