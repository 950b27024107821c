import { refusalOf } from "@hr/testing/api-user";
import { importFile } from "@hr/testing/imports";
import { ADJUST_BALANCE, balancesOf, daysLeft, ferieAccountOf, ledgerOf } from "@hr/testing/leave";
import { changePerson } from "@hr/testing/people";
import { expect } from "vitest";
import { aCompany, test } from "../../../../test/fixtures.ts";

const FIRST_OF_JULY = "2027-07-01T09:00:00+02:00";
const PAYSLIP = "Res. AP;Maturato;Goduto;Saldo";

function importBalances(hr, ...rows) {
  return importFile(hr, "importOpeningBalances", ["E-mail;Category;Opening balance;Already taken", ...rows].join("\n"));
}

/** Imports one row for the employee. Its cells begin with the category. */
async function importRow({ hr, employee }, headings, cells, answers = {}) {
  const uploadId = await hr.upload(`E-mail;Causale;${headings}\n${employee.email};${cells}`);
  return hr.send(
    `mutation ($input: ImportInput!, $answers: BalanceAnswersInput!) {
      importOpeningBalances(input: $input, answers: $answers) { status questions { name example } items { detail } }
    }`,
    { input: { uploadId, apply: true }, answers },
  );
}

test("an opening balance finds its person by payroll number", async ({ company: { hr, employee } }) => {
  await changePerson(hr, employee, { payrollNumber: "007" });

  await importBalances(hr, "007;FE;4,5;");

  expect(await daysLeft(employee)).toBe(30.5);
});

test("leave already taken is a line of its own", async ({ company: { hr, employee } }) => {
  await importBalances(hr, `${employee.email};Annual leave (ferie);4;6`);

  expect(await ledgerOf(employee)).toMatchObject({
    balance: { left: 24, taken: -6 },
    lines: [
      { kind: "opening", amount: 4 },
      { kind: "alreadyTaken", amount: -6 },
      { kind: "grant", amount: 26 },
    ],
  });
});

test("a second import replaces the opening balance", async ({ company: { hr, employee } }) => {
  await importBalances(hr, `${employee.email};FE;5;`);

  await importBalances(hr, `${employee.email};FE;3;`);

  expect(await daysLeft(employee)).toBe(29);
});

test("a balance for the hours bank opens the bank", async ({ company: { hr, employee } }) => {
  await importBalances(hr, `${employee.email};Banca ore;6,5;`);

  expect(await balancesOf(employee)).toEqual([26, 72, 0, 6.5]);
});

test("a preview does not open the hours bank", async ({ company: { hr, employee } }) => {
  const file = `E-mail;Category;Opening balance\n${employee.email};Banca ore;6,5`;

  const { items } = await importFile(hr, "importOpeningBalances", file, { apply: false });

  expect(items).toMatchObject([{ detail: "Balance today: 6 h 30 min" }]);
  expect(await balancesOf(employee)).toEqual([26, 72, 0]);
});

test("a row can hold several balances, each in its category's column", async ({ company }) => {
  const headings = "Ferie residue (gg);ROL residui (ore);Banca ore";

  await importRow(company, headings, ";4,5;10;2", { meaning: "wholeYear" });

  expect(await balancesOf(company.employee)).toEqual([4.5, 10, 0, 2]);
});

test("an unknown person is named, and nothing is imported", async ({ company: { hr, employee } }) => {
  const { problems } = await importBalances(hr, `${employee.email};FE;5;`, "nobody@example.com;FE;5;");

  expect(problems).toMatchObject([{ row: 2, cell: "nobody@example.com", code: "OPENING_BALANCE_PERSON_UNKNOWN" }]);
  expect(await daysLeft(employee)).toBe(26);
});

test("a company that was set up in December starts its ledger with January's import", async ({ server }) => {
  server.setTime("2026-12-20T09:00:00+01:00");
  const { hr, employee } = await aCompany(server);
  server.setTime("2027-01-10T09:00:00+01:00");

  await importBalances(hr, `${employee.email};FE;4;`);

  expect(await daysLeft(employee)).toBe(30);
});

test.for([undefined, "2027-06-30", "2027-07-01"])(
  "June's payslip gives the same balance with the date %s",
  async (date, { server, company }) => {
    server.setTime(FIRST_OF_JULY);

    const { items } = await importRow(company, PAYSLIP, "FE;5;13;4;14", { date });

    expect(items).toEqual([{ detail: "Balance today: 27" }]);
    expect(await daysLeft(company.employee)).toBe(27);
  },
);

test("last December's payslip raises the question of its date", async ({ company }) => {
  expect(await importRow(company, PAYSLIP, "FE;5;26;20;11")).toMatchObject({
    status: "unsettled",
    questions: [{ name: "date" }],
  });
});

test("with its date, last December's payslip carries its balance over", async ({ company }) => {
  await importRow(company, PAYSLIP, "FE;5;26;20;11", { date: "2026-12-31" });

  expect(await daysLeft(company.employee)).toBe(37);
});

test("a lone balance is not imported until HR says what it holds", async ({ company }) => {
  const report = await importRow(company, "Residuo", "FE;12");

  expect(report).toMatchObject({ status: "unsettled", questions: [{ name: "meaning", example: "Residuo" }] });
  expect(await daysLeft(company.employee)).toBe(26);
});

test.for([
  ["earlierYears", 38],
  ["earnedSoFar", 25],
  ["wholeYear", 12],
])("a balance of 12 on 1 July that means %s leaves %s days", async ([meaning, days], { server, company }) => {
  server.setTime(FIRST_OF_JULY);

  await importRow(company, "Residuo", "FE;12", { date: "2027-07-01", meaning });

  expect(await daysLeft(company.employee)).toBe(days);
});

test("3.30 hours raises a question", async ({ company }) => {
  expect(await importRow(company, "Residuo AP", "ROL;3.30")).toMatchObject({
    status: "unsettled",
    questions: [{ name: "hourFraction", example: "3.30" }],
  });
});

test("the answer about hours holds for every figure", async ({ company }) => {
  await importRow(company, "Residuo AP;Goduto", "ROL;3.30;1.15", { hourFraction: "minutes" });

  expect(await balancesOf(company.employee)).toEqual([26, 74.25, 0]);
});

test("balances cannot stand at a date that has not come", async ({ company }) => {
  const refusal = await refusalOf(importRow(company, "Residuo AP", "FE;4", { date: "2028-01-01" }));

  expect(refusal.code).toBe("BALANCE_DATE_IN_FUTURE");
});

test("an adjustment from before the opening balance is refused", async ({ company }) => {
  await importRow(company, "Residuo AP", "FE;4", { date: "2027-03-01" });
  const input = { ...(await ferieAccountOf(company.employee)), amount: 1, date: "2027-02-10", reason: "Seniority" };

  expect((await refusalOf(company.hr.send(ADJUST_BALANCE, { input }))).code).toBe("BEFORE_OPENING_BALANCE");
});
