import { defineConfig } from "vitest/config";
import { BaseSequencer, type TestSpecification } from "vitest/node";

/** It takes a quarter of the whole time. If it started last, the other workers would stand idle. */
const LONGEST_FILE = "access/access.test.ts";

class LongestFileFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const placeOf = ({ moduleId }: TestSpecification): number => (moduleId.endsWith(LONGEST_FILE) ? 0 : 1);
    return (await super.sort(files)).toSorted((one, other) => placeOf(one) - placeOf(other));
  }
}

export default defineConfig({
  test: {
    include: ["packages/rules/**/*.test.ts", "apps/server/**/*.test.ts", "scripts/*.test.ts"],
    // Each worker keeps one server for all its files. Three of them stay under 50 connections.
    isolate: false,
    maxWorkers: 3,
    sequence: { sequencer: LongestFileFirst },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Far from Italy and from UTC, so that a date that passes through the machine's zone shows.
    env: { TZ: "America/Sao_Paulo" },
  },
});
