import { refusalOf } from "@hr/testing/api-user";
import { reject } from "@hr/testing/approvals";
import { changeAttendanceSettings, dayOf } from "@hr/testing/attendance";
import { anExpense, readExpense, submitExpense } from "@hr/testing/expenses";
import { anAllowanceRate, anApprovedTrip, claimAllowances, CLOSE_TRIP, readTripExpenses } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const [SATURDAY, SUNDAY, MONDAY] = ["2027-02-27", "2027-02-28", "2027-03-01"];

async function aTrip(company, start = SATURDAY, end = SUNDAY) {
  await anAllowanceRate(company.hr);
  return anApprovedTrip(company, { start, end, abroad: true });
}

async function aFullAllowance({ employee }, tripId, date) {
  await claimAllowances(employee, tripId, { [date]: "nothing" });
  return (await readTripExpenses(employee, tripId, "id setByTrip")).find(({ setByTrip }) => setByTrip);
}

async function warningsOnceSubmitted({ employee }, expense) {
  await submitExpense(employee, expense);
  return (await readExpense(employee, expense, "warnings { kind }")).warnings.map(({ kind }) => kind);
}

test("an allowance starts from the hotel and the meals of its day", async ({ company }) => {
  const tripId = await aTrip(company);
  await anExpense(company.employee, { tripId, date: SUNDAY, category: "Lodging" });
  await anExpense(company.employee, { date: SATURDAY, category: "Meals" });

  const days = await company.employee.send("query ($tripId: Id!) { allowanceDays(tripId: $tripId) { provided } }", {
    tripId,
  });

  expect(days).toEqual([{ provided: "both" }, { provided: "lodging" }]);
});

test("a full allowance beside that day's dinner warns the approver", async ({ company }) => {
  const allowance = await aFullAllowance(company, await aTrip(company), SATURDAY);
  await anExpense(company.employee, { date: SATURDAY });

  expect(await warningsOnceSubmitted(company, allowance)).toEqual(["allowanceTooHigh"]);
});

test("a dinner that is claimed after the full allowance warns its approver", async ({ company }) => {
  await submitExpense(company.employee, await aFullAllowance(company, await aTrip(company), SATURDAY));

  const dinner = await anExpense(company.employee, { date: SATURDAY });

  expect(await warningsOnceSubmitted(company, dinner)).toEqual(["besideAllowance"]);
});

test("a full allowance beside a meal voucher warns the approver", async ({ server, company }) => {
  const allowance = await aFullAllowance(company, await aTrip(company, MONDAY, MONDAY), MONDAY);
  server.setTime("2027-03-02T09:00:00+01:00");

  expect(await warningsOnceSubmitted(company, allowance)).toEqual(["allowanceWithVoucher"]);
});

test("trip days earn no voucher from the day on which HR switches that off", async ({ server, company }) => {
  await aTrip(company, "2027-02-26", MONDAY);

  await changeAttendanceSettings(company.hr, { tripsEarnVouchers: false });
  server.setTime("2027-03-02T09:00:00+01:00");

  expect(await dayOf(company.employee, "2027-02-26")).toMatchObject({ voucher: true });
  expect(await dayOf(company.employee, MONDAY)).toMatchObject({ voucher: false });
});

test("a rejected allowance of a closed trip is corrected within its report", async ({ company }) => {
  const { employee, manager } = company;
  const id = await aTrip(company);
  const allowance = await aFullAllowance(company, id, SATURDAY);
  const reportId = await submitExpense(employee, allowance);
  await employee.send(CLOSE_TRIP, { id, lastDay: SUNDAY });
  await reject(manager, reportId);

  await claimAllowances(employee, id, { [SATURDAY]: "both" });

  expect(await readExpense(employee, allowance, "amountBase reportId")).toEqual({ amountBase: 25_82, reportId });
});

test("a closed trip takes no new allowance", async ({ company }) => {
  const id = await company.employee.send(CLOSE_TRIP, { id: await aTrip(company), lastDay: SUNDAY });

  expect((await refusalOf(aFullAllowance(company, id, SATURDAY))).code).toBe("TRIP_HAS_MOVED_ON");
});
