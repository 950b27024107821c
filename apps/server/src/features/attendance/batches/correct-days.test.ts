import { refusalOf } from "@hr/testing/api-user";
import { aCorrection, dayOf } from "@hr/testing/attendance";
import { CORRECT_DAYS, correctedDay, gridDayOf, UNDO_BATCH } from "@hr/testing/month-grid";
import { noticesOf } from "@hr/testing/notifications";
import { auditOf } from "@hr/testing/organisation";
import { giveShift, NIGHT } from "@hr/testing/schedules";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay } from "../../../../test/payroll-month.ts";

const DAY = "2027-02-23";

async function correct(hr, person, times?: string[]) {
  return hr.send(CORRECT_DAYS, { days: [await correctedDay(person, DAY, times)] });
}

test("HR's correction counts at once, with no request", async ({ server, company: { hr, employee } }) => {
  await aWorkDay(server, employee, DAY, ["09:00"]);

  await correct(hr, employee);

  expect(await dayOf(employee, DAY)).toMatchObject({
    countedMinutes: 480,
    requests: [],
    punches: [{ source: "mobile" }, { source: "correction" }],
  });
});

test("a night shift's Out falls on the next date", async ({ server, company: { hr, employee } }) => {
  await giveShift(hr, employee, NIGHT);
  await aWorkDay(server, employee, DAY, ["22:00"]);

  await correct(hr, employee, ["22:00", "06:00"]);

  expect(await dayOf(employee, DAY)).toMatchObject({ countedMinutes: 480, nightMinutes: 480 });
});

test("a correction is audited with its reason, and its person is told", async ({
  server,
  company: { hr, employee },
}) => {
  await aWorkDay(server, employee, DAY, ["09:00"]);

  await correct(hr, employee);

  expect(await auditOf(hr, "punches")).toMatchObject([
    { changes: [{ before: "09:00–…", after: "09:00–18:00" }, { after: "Forgot" }] },
  ]);
  expect(await noticesOf(employee)).toMatchObject([{ text: "Hanna Human corrected your punches (23 Feb 2027)" }]);
});

test("HR's own day still needs a request", async ({ company: { hr } }) => {
  expect(await refusalOf(correct(hr, hr))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("one day that has changed stops the whole batch, and is named", async ({
  server,
  company: { hr, employee, colleague },
}) => {
  const days = [await correctedDay(colleague, DAY), await correctedDay(employee, DAY)];
  await aWorkDay(server, employee, DAY);

  expect(await refusalOf(hr.send(CORRECT_DAYS, { days }))).toMatchObject({
    code: "DAY_CHANGED",
    values: { refusedMemberId: employee.id, refusedDate: DAY },
  });
  expect((await dayOf(colleague, DAY)).punches).toEqual([]);
});

test("two days of one batch cannot run into each other", async ({ company: { hr, employee } }) => {
  const days = [await correctedDay(employee, DAY, ["22:00", "10:00"]), await correctedDay(employee, "2027-02-24")];

  expect(await refusalOf(hr.send(CORRECT_DAYS, { days }))).toMatchObject({ code: "PUNCHES_OVERLAP_OTHER_DAY" });
});

test("a day with a waiting correction is left to its approver", async ({ company: { hr, employee } }) => {
  await aCorrection(employee, { date: DAY });

  expect(await refusalOf(correct(hr, employee))).toMatchObject({ code: "DAY_HAS_REQUEST" });
});

test("undoing brings a moved punch back", async ({ server, company: { hr, employee } }) => {
  await aWorkDay(server, employee, DAY, ["09:20"]);

  await hr.send(UNDO_BATCH, { id: await correct(hr, employee) });

  expect((await gridDayOf(employee, DAY)).times).toBe("09:20–…");
});

test("undoing keeps a day that has changed again", async ({ company: { hr, employee, colleague } }) => {
  const id = await hr.send(CORRECT_DAYS, {
    days: [await correctedDay(employee, DAY), await correctedDay(colleague, DAY)],
  });
  await correct(hr, employee, ["09:00", "19:00"]);

  expect(await hr.send(UNDO_BATCH, { id })).toEqual({ undone: 1, kept: 1 });
  expect((await gridDayOf(employee, DAY)).times).toBe("09:00–19:00");
});

test("a batch is undone only once", async ({ company: { hr, employee } }) => {
  const id = await correct(hr, employee);
  await hr.send(UNDO_BATCH, { id });

  expect(await refusalOf(hr.send(UNDO_BATCH, { id }))).toMatchObject({ code: "BATCH_UNDONE" });
});
