import { approve } from "@hr/testing/approvals";
import { aMileageRate, aSubmittedReport, categoryNamed, JOURNEY } from "@hr/testing/expenses";
import { changePerson } from "@hr/testing/people";
import {
  amend,
  approvedExpenses,
  aRun,
  duePayments,
  EXPORT_RUN,
  MARK_RUN_PAID,
  paidExpenses,
  payEveryone,
  savePayer,
} from "@hr/testing/reimbursements";
import { anAllowanceRate, anApprovedTrip, claimAllowances, readTripExpenses } from "@hr/testing/trips";
import Papa from "papaparse";
import { expect } from "vitest";
import { downloadExport } from "../../../../test/download-export.ts";
import { test } from "../../../../test/fixtures.ts";

const PART_CODES = {
  mileage: "KM",
  allowanceHome: "IT",
  allowanceAbroad: "EST",
  aboveLimit: "TAX",
  untraceable: "CASH",
};
const SAVE_LIMIT = `mutation { saveTaxFreeLimit(input: { validFrom: "2027-01-01", home: 5000, abroad: 9000 }) }`;

async function anAllowanceAbroad(company, abroad: number) {
  const { hr, employee, manager } = company;
  await anAllowanceRate(hr, { abroad });
  const id = await anApprovedTrip(company, { abroad: true });
  await claimAllowances(employee, id, { "2027-03-01": "nothing" });
  await approve(manager, await aSubmittedReport(employee, await readTripExpenses(employee, id, "id")));
}

async function aPayrollRun({ hr, employee }, partCodes = PART_CODES) {
  await savePayer(hr, { partCodes });
  await changePerson(hr, employee, { payrollNumber: "007" });
  return aRun(hr, { route: "payroll" });
}

async function aCashMealPaidThroughPayroll(company) {
  const [meal] = await approvedExpenses(company, { amount: 50_00, paymentMethod: "cash" });
  await company.hr.send(MARK_RUN_PAID, { id: await aPayrollRun(company) });
  return meal;
}

async function rowsOf(server, { hr }, id: string) {
  const { bytes } = await downloadExport(server, hr, await hr.send(EXPORT_RUN, { id, file: "payrollCsv" }));
  return Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
}

async function amountsByCode(server, company, id: string) {
  return Object.fromEntries((await rowsOf(server, company, id)).map((row) => [row["Pay code"], row.Amount]));
}

test("each kind of reimbursement has its own code, and so has what is taxable", async ({ server, company }) => {
  await aMileageRate(company.hr);
  await anAllowanceAbroad(company, 100_00);
  const mileage = { category: "Mileage", journey: JOURNEY, amount: null };
  await approvedExpenses(company, { amount: 38_50 }, { amount: 12_00, paymentMethod: "cash" }, mileage);

  const amounts = await amountsByCode(server, company, await aPayrollRun(company));

  expect(amounts).toEqual({ "0420": "38.50", KM: "96.00", EST: "77.47", TAX: "22.53", CASH: "12.00" });
});

test("with one pay code a person has one row, which still says what is taxable", async ({ server, company }) => {
  await anAllowanceAbroad(company, 100_00);

  const rows = await rowsOf(server, company, await aPayrollRun(company, {}));

  expect(rows).toMatchObject([{ Amount: "100.00", "Taxable: allowances above the limit": "22.53" }]);
});

test("the company's own limit takes the place of Italy's", async ({ server, company }) => {
  await anAllowanceAbroad(company, 100_00);
  await company.hr.send(SAVE_LIMIT);

  expect(await amountsByCode(server, company, await aPayrollRun(company))).toEqual({ EST: "90.00", TAX: "10.00" });
});

test("a run keeps the limits that it started with", async ({ server, company }) => {
  await anAllowanceAbroad(company, 100_00);
  const id = await aPayrollRun(company);

  await company.hr.send(SAVE_LIMIT);

  expect(await amountsByCode(server, company, id)).toEqual({ EST: "77.47", TAX: "22.53" });
});

test("a correction takes money back under the code that it was paid with", async ({ server, company }) => {
  const [meal] = await paidExpenses(company, { amount: 50_00, paymentMethod: "cash" });

  await amend(company.hr, meal, { amount: 40_00, paymentMethod: "card" });

  const id = await aPayrollRun(company, { ...PART_CODES, offsets: "OWED" });
  expect(await amountsByCode(server, company, id)).toEqual({ "0420": "40.00", CASH: "-50.00", OWED: "10.00" });
});

test("a cash meal that went to another category and back is taxable again", async ({ server, company }) => {
  const { hr } = company;
  const [meal] = await paidExpenses(company, { amount: 50_00, paymentMethod: "cash" });
  await amend(hr, meal, { categoryId: await categoryNamed(hr, "Other") });
  await payEveryone(hr);

  await amend(hr, meal, {});

  expect(await amountsByCode(server, company, await aPayrollRun(company))).toEqual({ "0420": "-50.00", CASH: "50.00" });
});

test("a taxed meal that turns out to be paid by card is taxed no more", async ({ server, company }) => {
  const meal = await aCashMealPaidThroughPayroll(company);

  await amend(company.hr, meal, { paymentMethod: "card" });

  expect(await amountsByCode(server, company, await aPayrollRun(company))).toEqual({ "0420": "50.00", CASH: "-50.00" });
});

test("a new note on a taxed meal needs no correction", async ({ company }) => {
  const meal = await aCashMealPaidThroughPayroll(company);

  await amend(company.hr, meal, { note: "With the customer" });

  expect(await duePayments(company.hr, "amount")).toEqual([]);
});

test("a new payment method needs no correction if the bank paid the expense", async ({ company }) => {
  const [meal] = await paidExpenses(company, { amount: 50_00, paymentMethod: "cash" });

  await amend(company.hr, meal, { paymentMethod: "card" });

  expect(await duePayments(company.hr, "amount")).toEqual([]);
});
