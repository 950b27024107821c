import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { pacedTurns } from "./paced-turns.ts";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("of 2,000 apps, 21 have had their turn after a second", () => {
  const takeTurn = pacedTurns(50);
  let served = 0;
  for (let app = 0; app < 2000; app++) takeTurn(() => served++);

  vi.advanceTimersByTime(1000);

  expect(served).toBe(21);
});

test("a turn that is given up keeps nobody waiting", () => {
  const takeTurn = pacedTurns(50);
  const served = [];
  const [, giveUp] = ["first", "second", "third"].map((app) => takeTurn(() => served.push(app)));

  giveUp();
  vi.advanceTimersByTime(50);

  expect(served).toEqual(["first", "third"]);
});
