import { randomUUID } from "node:crypto";
import { refusalOf } from "@hr/testing/api-user";
import { SAVE_TIME_ENTRY } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../test/fixtures.ts";

const WEEK = `{ timesheetWeek(weekStart: "2027-03-01") { entries { minutes } } }`;

const anEntry = (minutes) => ({ id: randomUUID(), date: "2027-03-01", minutes });

test("a queued write that arrives five times at once is applied once", async ({ company: { employee } }) => {
  const write = employee.newWrite();

  await Promise.all(Array.from({ length: 5 }, () => employee.send(SAVE_TIME_ENTRY, { write, input: anEntry(60) })));

  expect(await employee.send(WEEK)).toEqual({ entries: [{ minutes: 60 }] });
});

test("a refused write can be fixed under the same id", async ({ company: { employee } }) => {
  const write = employee.newWrite();
  await refusalOf(employee.send(SAVE_TIME_ENTRY, { write, input: anEntry(25 * 60) }));

  await employee.send(SAVE_TIME_ENTRY, { write, input: anEntry(60) });

  expect(await employee.send(WEEK)).toEqual({ entries: [{ minutes: 60 }] });
});

test("a write that was queued by someone else is refused", async ({ company: { employee, colleague } }) => {
  const refusal = await refusalOf(colleague.send(SAVE_TIME_ENTRY, { write: employee.newWrite(), input: anEntry(60) }));

  expect(refusal.code).toBe("WRONG_MEMBER");
});
