import { addDays, datesOf, weekdayOf } from "@hr/rules/calendar/dates";
import { sumOf } from "@hr/rules/sum";
import { approve, reject, waitingFor } from "@hr/testing/approvals";
import { aPatronDay } from "@hr/testing/holidays";
import { aLeaveRequest, CANCEL_LEAVE, daysLeft, leaveOf, ledgerOf } from "@hr/testing/leave";
import { aPattern, changeTerms } from "@hr/testing/people";
import * as fc from "fast-check";
import { expect } from "vitest";
import { aCompany, test } from "../../../../test/fixtures.ts";

const ALLOWANCE = 26;
const EXPECTED_REFUSALS = [
  "LEAVE_OVERLAPS",
  "LEAVE_COUNTS_NOTHING",
  "LEAVE_DAYS_OVERDRAWN",
  "LEAVE_STATUS_CHANGED",
  "HOLIDAY_EXISTS",
];

// Each action also notes in `model` what it changed about the calendar.
const ACTIONS = {
  request: ({ employee }, { date, size, flag }) =>
    aLeaveRequest(employee, { start: date, end: addDays(date, size * 2), halfStart: flag }),
  async decide({ manager }, { flag }) {
    const [id] = await waitingFor(manager);
    if (id) await (flag ? approve : reject)(manager, id);
  },
  async cancel({ employee }, { size }) {
    const requests = await leaveOf(employee);
    if (requests.length > 0) await employee.send(CANCEL_LEAVE, { id: requests[size % requests.length].id });
  },
  async addHoliday({ hr, siteIds }, { date }, model) {
    await aPatronDay(hr, siteIds.Milan, date);
    model.holidays.push(date);
  },
  async changeWeek({ hr, employee }, { size }, model) {
    await changeTerms(hr, employee, { pattern: aPattern(...Array(size).fill(8)) });
    model.daysAWeek = size;
  },
};

// These six weeks have no Italian public holiday.
const aStep = fc.record({
  action: fc.constantFrom("request", "request", ...Object.keys(ACTIONS)),
  date: fc.constantFrom(...datesOf({ start: "2027-06-21", end: "2027-07-31" })),
  size: fc.integer({ min: 1, max: 6 }),
  flag: fc.boolean(),
});

/** Counts the booked days afresh, without the product's rules. */
function daysBooked(requests, { holidays, daysAWeek }) {
  const isWorked = (date) => weekdayOf(date) < daysAWeek && !holidays.includes(date);
  const booked = requests.filter(({ status }) => status === "submitted" || status === "approved");
  return sumOf(
    booked,
    (leave) => datesOf(leave).filter(isWorked).length - (leave.halfStart && isWorked(leave.start) ? 0.5 : 0),
  );
}

test("after any run of requests, decisions, cancellations and calendar changes, the balance equals its ledger", async ({
  server,
}) => {
  const balanceEqualsLedger = fc.asyncProperty(fc.array(aStep, { minLength: 12, maxLength: 20 }), async (steps) => {
    const company = await aCompany(server);
    const model = { holidays: [], daysAWeek: 5 };

    for (const step of steps) {
      await ACTIONS[step.action](company, step, model).catch(({ code }) => expect(EXPECTED_REFUSALS).toContain(code));

      const balance = await daysLeft(company.employee);
      expect(sumOf((await ledgerOf(company.employee)).lines, ({ amount }) => amount)).toBeCloseTo(balance);
      const allowance = (ALLOWANCE * Math.min(model.daysAWeek, 5)) / 5;
      expect(allowance - daysBooked(await leaveOf(company.employee), model)).toBeCloseTo(balance);
    }
  });

  await fc.assert(balanceEqualsLedger, { seed: 2027, numRuns: 12 });
});
