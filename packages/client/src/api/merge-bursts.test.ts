import { mergeBursts } from "./merge-bursts.ts";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a burst of changes makes one reload at once, and one for all the rest", async () => {
  const reload = jest.fn(async () => {});
  const onChange = mergeBursts(reload);

  for (const topic of ["expense", "leave", "trip", "leave"]) onChange([topic]);
  await jest.runAllTimersAsync();

  expect(reload.mock.calls).toEqual([[["expense"]], [["leave", "trip"]]]);
});
