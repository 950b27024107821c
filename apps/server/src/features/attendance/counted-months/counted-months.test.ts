import { addDays, periodOfMonth, weekdayOf } from "@hr/rules/calendar/dates";
import { addMinutes } from "@hr/rules/calendar/instants";
import { countMonth } from "@hr/rules/payroll/counted-month";
import { approve } from "@hr/testing/approvals";
import {
  aCorrection,
  aPunch,
  aSmartWorkingDay,
  changeAttendanceSettings,
  DECLARE_SMART_WORKING,
} from "@hr/testing/attendance";
import { decideExtraTime } from "@hr/testing/extra-time";
import { aPatronDay } from "@hr/testing/holidays";
import { anApprovedLeave, aSickNote } from "@hr/testing/leave";
import { SAVE_ORGANISATION, settingsOf } from "@hr/testing/organisation";
import { aPattern, changePerson, changeTerms } from "@hr/testing/people";
import { aPublishedChange } from "@hr/testing/roster";
import { aShift, changeStandardRules, EARLY, NIGHT } from "@hr/testing/schedules";
import { anApprovedTrip } from "@hr/testing/trips";
import * as fc from "fast-check";
import { sql } from "kysely";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { inOrganisation } from "../../../context/context.ts";
import { loadAttendanceFacts } from "../attendance-days.ts";
import { personFacts } from "../attendance-facts.ts";
import { countAheadJob } from "./count-ahead-job.ts";
import { countedMonths } from "./read-months.ts";

const MONTHS = ["2027-03", "2027-04", "2027-05"];

function jobOf({ runtime }, company) {
  return { runtime, inTransaction: (work) => inOrganisation(runtime, company.id, work) };
}

async function cachedMonth(task, { id }, month) {
  const months = await countedMonths(task, [id], periodOfMonth(month));
  return task.inTransaction(({ db }) =>
    db
      .selectFrom(months.as("counted"))
      .select(["outline", "flaggedDays", "lines", sql`to_json(reported_days)`.as("reportedDays")])
      .executeTakeFirst(),
  );
}

async function recountedMonth(task, { id }, month) {
  const facts = await task.inTransaction((context) => loadAttendanceFacts(context, [id], periodOfMonth(month)));
  const { outline, flaggedDays, lines, reportedDays } = countMonth(facts, personFacts(facts, id));
  return { outline, flaggedDays, lines, reportedDays };
}

/** Each changes the employee's days around a date. */
function changesOf(company, shiftId) {
  const { hr, manager, employee, siteIds } = company;
  const correct = (start, end) => async (date) =>
    approve(manager, await aCorrection(employee, { date, times: [start, end] }));
  return {
    longDay: correct("05:00", "19:30"),
    shortDay: correct("09:00", "12:00"),
    night: correct("21:00", "04:00"),
    decision: (date) => decideExtraTime(hr, employee, date, { paidMinutes: 30 }),
    smartWorking: (date) => hr.send(DECLARE_SMART_WORKING, { date, memberId: employee.id }),
    leave: (date) => anApprovedLeave(employee, manager, { start: date, end: addDays(date, 1) }),
    sickness: (date) => aSickNote(employee, { start: date, end: date }),
    trip: (date) => anApprovedTrip(company, { start: date, end: addDays(date, 2) }),
    roster: (date) => aPublishedChange(hr, employee, date, shiftId),
    holiday: (date) => aPatronDay(hr, siteIds.Milan, date),
    site: (validFrom) => changeTerms(hr, employee, { validFrom, siteId: siteIds.Turin }),
    hours: (validFrom) => changeTerms(hr, employee, { validFrom, pattern: aPattern(8, 8, 4, 4, 4, 4) }),
    shift: (validFrom) => aShift(hr, { ...NIGHT, id: shiftId, validFrom }),
    contract: (date) => changeStandardRules(hr, { countedBy: "week", extraTime: "pay" }, date),
    settings: (date) => changeAttendanceSettings(hr, { voucherHours: 1 + weekdayOf(date) }),
    clocksPerDay: async (date) =>
      hr.send(SAVE_ORGANISATION, {
        input: { ...(await settingsOf(hr)), clocksPerDay: [1, 2, 4][weekdayOf(date) % 3] },
      }),
    hireDate: (date) => changePerson(hr, employee, { hireDate: addDays(date, -25) }),
  };
}

test("after any change, and as time passes, the cache equals a recount", async ({ server, company }) => {
  const task = jobOf(server, company);
  const changes = changesOf(company, await aShift(company.hr, EARLY));
  const step = fc.record({
    kind: fc.constantFrom(...Object.keys(changes)),
    day: fc.integer({ min: -4, max: 8 }),
    minutesLater: fc.integer({ min: 0, max: 300 }),
  });
  const made = new Set();
  let now = new Date("2027-03-29T08:00:00Z");

  for (const { kind, day, minutesLater } of await fc.sample(step, { seed: 1, numRuns: 120, unbiased: true })) {
    now = addMinutes(now, minutesLater);
    server.setTime(now.toISOString());
    const [outcome] = await Promise.allSettled([changes[kind](addDays("2027-03-29", day))]);
    if (outcome.status === "fulfilled") made.add(kind);

    for (const month of MONTHS) {
      expect(await cachedMonth(task, company.employee, month), kind).toEqual(
        await recountedMonth(task, company.employee, month),
      );
    }
  }
  expect(made).toEqual(new Set(Object.keys(changes)));
});

test("a forgotten Out shows in the minute in which its In lapses", async ({ server, company }) => {
  const task = jobOf(server, company);
  server.setTime("2027-03-01T17:00:00Z");
  await aPunch(company.employee, "in", "2027-03-01T17:00:00Z", "2027-03-01T17:00:00Z");

  server.setTime("2027-03-02T08:59:59Z");
  expect((await cachedMonth(task, company.employee, "2027-03")).flaggedDays).toEqual([]);
  server.setTime("2027-03-02T09:00:00Z");
  expect((await cachedMonth(task, company.employee, "2027-03")).flaggedDays).toMatchObject([
    { problems: ["missingPunch"] },
  ]);
});

test("a change that commits while a month is being counted is not lost", async ({ server, company }) => {
  const task = jobOf(server, company);
  async function changingAfterTheFacts(work) {
    const result = await task.inTransaction(work);
    if (result?.facts) await aSmartWorkingDay(company.employee, "2027-03-01");
    return result;
  }

  await cachedMonth({ ...task, inTransaction: changingAfterTheFacts }, company.employee, "2027-03");

  expect((await cachedMonth(task, company.employee, "2027-03")).outline.keys).toContain("smartWorking");
});

async function markCache({ inTransaction }) {
  await inTransaction(({ db }) => db.updateTable("countedMonths").set({ lines: '"kept"' }).execute());
}

test("a change leaves other people's months as they were counted", async ({ server, company }) => {
  const task = jobOf(server, company);
  await cachedMonth(task, company.colleague, "2027-03");
  await markCache(task);

  await aSmartWorkingDay(company.employee, "2027-03-01");

  expect((await cachedMonth(task, company.colleague, "2027-03")).lines).toBe("kept");
});

test("the nightly job counts nothing twice", async ({ server, company }) => {
  const task = jobOf(server, company);
  await cachedMonth(task, company.employee, "2027-03");
  await markCache(task);

  await countAheadJob.run({ runtime: server.runtime, orgId: company.id }, null);

  expect((await cachedMonth(task, company.employee, "2027-03")).lines).toBe("kept");
});

test("closing a month counts from the facts, whatever the cache holds", async ({ server, company }) => {
  const task = jobOf(server, company);
  await aSmartWorkingDay(company.employee, "2027-03-01");
  const { lines } = await cachedMonth(task, company.employee, "2027-03");
  await markCache(task);

  await company.hr.send('mutation { closeMonth(month: "2027-03") }');

  const closed = await task.inTransaction(({ db }) =>
    db.selectFrom("monthVersionPeople").select("lines").where("memberId", "=", company.employee.id).execute(),
  );
  expect(closed).toEqual([{ lines }]);
});

test("every table that counting reads marks the days that a change to it touches", async ({ server, company }) => {
  const { rows } = await inOrganisation(server.runtime, company.id, async (context) => {
    await loadAttendanceFacts(context, [company.employee.id], periodOfMonth("2027-03"));
    return sql`
      select relname as name, exists (select from pg_trigger where tgrelid = relation and tgname like 'mark_days%') as marks
      from pg_locks join pg_class on pg_class.oid = relation
      where pid = pg_backend_pid() and relkind = 'r' and relnamespace = 'public'::regnamespace
    `.execute(context.db);
  });

  expect(rows).toContainEqual({ name: "punches", marks: true });
  expect(rows.filter(({ marks }) => !marks)).toEqual([]);
});
