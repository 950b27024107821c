import { refusalOf } from "@hr/testing/api-user";
import { absenceCategoryId } from "@hr/testing/leave";
import { closeMonth, LET_CONSULTANT_KEEP_CODES, SAVE_PAYROLL_CODES } from "@hr/testing/payroll";
import { expect } from "vitest";
import { aCompany, test } from "../../../../test/fixtures.ts";
import { aWorkDay, boardLines, MARCH, monthFile, readCsv } from "../../../../test/payroll-month.ts";

const NEW_ORDINARY_CODE = { codes: [{ key: "ordinary", code: "ORD" }], month: MARCH };

async function saveAsConsultant({ hr, consultant }, input) {
  await hr.send(LET_CONSULTANT_KEEP_CODES);
  return consultant.send(SAVE_PAYROLL_CODES, { input });
}

async function aClosedMonth(server, { hr, employee }) {
  await aWorkDay(server, employee, "2027-03-02");
  await closeMonth(hr, MARCH);
}

test("a consultant's numbers and codes reach a closed month without HR", async ({ server, company }) => {
  await aClosedMonth(server, company);

  await saveAsConsultant(company, {
    ...NEW_ORDINARY_CODE,
    numbers: [{ memberId: company.employee.id, payrollNumber: "007" }],
  });

  const { days } = readCsv(await monthFile(server, company.consultant), "ORD");
  expect(days).toMatchObject([{ "Payroll number": "007", Minutes: "480", Version: "v2" }]);
  expect(await boardLines(company.hr, "difference")).toEqual([]);
});

test("new codes bring in no time that HR has not closed", async ({ server, company }) => {
  await aClosedMonth(server, company);
  await aWorkDay(server, company.employee, "2027-03-03");

  await saveAsConsultant(company, NEW_ORDINARY_CODE);

  expect(readCsv(await monthFile(server, company.consultant), "ORD").days).toMatchObject([{ Date: "2027-03-02" }]);
});

test("saving the same codes again makes no further version", async ({ server, company }) => {
  await aClosedMonth(server, company);

  expect(await saveAsConsultant(company, NEW_ORDINARY_CODE)).toBe(2);
  expect(await saveAsConsultant(company, NEW_ORDINARY_CODE)).toBeNull();
});

test("a consultant sets the codes of absences and reimbursements too", async ({ company }) => {
  const { hr } = company;
  const codes = [
    { key: await absenceCategoryId(hr), code: "FERI" },
    { key: "expenses", code: "420" },
    { key: "mileage", code: "421" },
  ];

  await saveAsConsultant(company, { codes });

  expect(await hr.send("{ absenceCategories { payCode } }")).toContainEqual({ payCode: "FERI" });
  expect(await hr.send("{ paymentSettings { payCode partCodes { mileage } } }")).toEqual({
    payCode: "420",
    partCodes: { mileage: "421" },
  });
});

test("a consultant changes nothing once HR has switched that off", async ({ company: { hr, consultant } }) => {
  await hr.send(LET_CONSULTANT_KEEP_CODES);
  await hr.send(LET_CONSULTANT_KEEP_CODES, { allowed: false });

  expect((await refusalOf(consultant.send(SAVE_PAYROLL_CODES, { input: NEW_ORDINARY_CODE }))).code).toBe("NOT_ALLOWED");
});

test("a number that two people would share is refused with their names", async ({ company }) => {
  const numbers = [company.employee, company.hr].map(({ id }) => ({ memberId: id, payrollNumber: "7" }));

  expect(await refusalOf(saveAsConsultant(company, { numbers }))).toMatchObject({
    code: "PAYROLL_NUMBER_SHARED",
    values: { number: "7", names: "Emma Employee, Hanna Human" },
  });
});

test("a number for another company's employee is refused", async ({ server, company }) => {
  const numbers = [{ memberId: (await aCompany(server)).employee.id, payrollNumber: "7" }];

  expect((await refusalOf(saveAsConsultant(company, { numbers }))).code).toBe("NOT_ALLOWED");
});
