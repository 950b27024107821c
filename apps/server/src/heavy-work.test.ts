import { expect } from "vitest";
import { test } from "../test/fixtures.ts";
import { asHeavyWork } from "./heavy-work.ts";

test("heavy work starts only when the work before it has ended its thread, even by failing", async ({ server }) => {
  let firstThread;
  const first = asHeavyWork(server.runtime, async ({ threads }) => {
    [firstThread] = threads.threads;
    throw new Error("Failed.");
  });
  const second = asHeavyWork(server.runtime, async () => firstThread.threadId);

  await expect(first).rejects.toThrow("Failed.");
  expect(await second).toBe(-1);
});
