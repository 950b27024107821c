import { pino } from "pino";
import { expect, onTestFinished, test, vi } from "vitest";
import { shutDown } from "./shut-down.ts";

test.for([
  [24, []],
  [25, [[1]]],
])("%i seconds into a shutdown that hangs, the calls to exit are %j", ([seconds, calls]) => {
  const exit = vi.spyOn(process, "exit").mockImplementation(() => {});
  onTestFinished(() => exit.mockRestore());
  vi.useFakeTimers();

  void shutDown(() => new Promise(() => {}), pino({ level: "silent" }));
  vi.advanceTimersByTime(seconds * 1000).useRealTimers();

  expect(exit.mock.calls).toEqual(calls);
});
