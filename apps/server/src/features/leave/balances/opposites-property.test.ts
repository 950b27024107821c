import { addDays, datesOf } from "@hr/rules/calendar/dates";
import { reject } from "@hr/testing/approvals";
import { aPatronDay, REMOVE_HOLIDAY } from "@hr/testing/holidays";
import { importFile } from "@hr/testing/imports";
import {
  absenceCategoryId,
  ADJUST_BALANCE,
  aLeaveRequest,
  aShutdown,
  CANCEL_LEAVE,
  CANCEL_SHUTDOWN,
  ferieAccountOf,
  setAllowance,
} from "@hr/testing/leave";
import { aPattern, changePerson, changeTerms, REMOVE_TERMS } from "@hr/testing/people";
import * as fc from "fast-check";
import { expect } from "vitest";
import { aCompany, test } from "../../../../test/fixtures.ts";

const EXPECTED_REFUSALS = ["LEAVE_OVERLAPS", "LEAVE_COUNTS_NOTHING", "LEAVE_DAYS_OVERDRAWN", "LEAVE_AFTER_LEAVING"];

async function enterLeave({ hr, employee }, leave) {
  const id = await aLeaveRequest(hr, { ...leave, memberId: employee.id });
  return () => hr.send(CANCEL_LEAVE, { id });
}

async function newTerms({ hr, employee }, terms) {
  await changeTerms(hr, employee, terms);
  return () => hr.send(REMOVE_TERMS, { id: employee.id, from: terms.validFrom });
}

async function adjust({ hr, employee }, date, amount) {
  const input = { ...(await ferieAccountOf(employee)), date, reason: "Agreed" };
  await hr.send(ADJUST_BALANCE, { input: { ...input, amount } });
  return () => hr.send(ADJUST_BALANCE, { input: { ...input, amount: -amount } });
}

// Each action gives its opposite.
const ACTIONS = {
  leave: (company, period) => enterLeave(company, period),
  hoursOff: (company, { start }) =>
    enterLeave(company, { category: "ROL", start, startTime: "09:00", endTime: "10:00" }),
  sickness: (company, period) =>
    enterLeave(company, { ...period, category: "malattia", certificate: "1", halfStart: true }),
  unpaidLeave: (company, period) => enterLeave(company, { ...period, category: "Unpaid" }),
  addition: (company, { start }) => adjust(company, start, 2),
  deduction: (company, { start }) => adjust(company, start, -1.5),
  partTime: (company) => newTerms(company, { validFrom: "2027-06-01", pattern: aPattern(8, 8, 6) }),
  move: (company, { start }) => newTerms(company, { validFrom: start, siteId: company.siteIds.Turin }),
  async request({ employee, manager }, period) {
    const id = await aLeaveRequest(employee, period);
    return () => reject(manager, id);
  },
  async holiday({ hr, siteIds }, { start }) {
    const id = await aPatronDay(hr, siteIds.Milan, start);
    return () => hr.send(REMOVE_HOLIDAY, { id });
  },
  async shutdown(company, period) {
    await aShutdown(company, { ...period, allowOverdraft: true });
    const { items } = await company.hr.send("{ shutdowns { items { id } } }");
    return () => company.hr.send(CANCEL_SHUTDOWN, items[0]);
  },
  async allowance({ hr, employee }) {
    await setAllowance(hr, employee, 30);
    return () => setAllowance(hr, employee, null);
  },
  async leaving({ hr, employee }, { end }) {
    await changePerson(hr, employee, { leavingDate: end });
    return () => changePerson(hr, employee, { leavingDate: null });
  },
};

// The days lie close together and around the date of expiry, so that the actions meet.
const aStep = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  start: fc.constantFrom(...datesOf({ start: "2027-06-24", end: "2027-07-02" })),
  length: fc.integer({ min: 1, max: 7 }),
});
const someSteps = fc.uniqueArray(aStep, { selector: ({ action }) => action, minLength: 8, maxLength: 10 });

async function aCompanyWithCarryOver(server, expiryMonth) {
  const company = await aCompany(server);
  const { hr, employee } = company;
  const input = { id: await absenceCategoryId(hr), name: "Ferie", policy: { allowance: 26, expiryMonth } };
  await hr.send("mutation ($input: AbsenceCategoryInput!) { saveAbsenceCategory(input: $input) }", { input });
  await importFile(hr, "importOpeningBalances", `E-mail,Category,Opening balance\n${employee.email},Ferie,12`);
  return company;
}

function balancesOf({ hr, employee }) {
  return hr.send("query ($id: Id!) { leaveBalances(memberId: $id) { balances { left forecast } } }", {
    id: employee.id,
  });
}

test.for([
  ["without", null],
  ["with", 6],
])("%s expiry, an action and its opposite leave every balance as it was", async ([, expiryMonth], { server }) => {
  const opposites = fc.asyncProperty(someSteps, async (steps) => {
    const company = await aCompanyWithCarryOver(server, expiryMonth);

    const done = [];
    for (const { action, start, length } of steps) {
      const before = await balancesOf(company);
      await ACTIONS[action](company, { start, end: addDays(start, length) }).then(
        (opposite) => done.push({ before, opposite }),
        ({ code }) => expect(EXPECTED_REFUSALS).toContain(code),
      );
    }

    for (const { before, opposite } of done.toReversed()) {
      await opposite();
      expect(await balancesOf(company)).toEqual(before);
    }
  });

  await fc.assert(opposites, { seed: 2027, numRuns: 6, endOnFailure: true });
});
