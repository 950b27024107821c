import { closeMonth } from "@hr/testing/payroll";
import { invite } from "@hr/testing/people";
import { expect } from "vitest";
import { aCompany, test } from "../../../../test/fixtures.ts";
import { aWorkDay, FIRST_OF_APRIL, MARCH, monthFile } from "../../../../test/payroll-month.ts";

const CLIENTS = "{ payrollClients { month state } }";

test("a new client shows this month", async ({ company: { consultant } }) => {
  expect(await consultant.send(CLIENTS)).toEqual([{ month: "2027-03", state: "open" }]);
});

test("a consultant sees how last month stands at each client", async ({ server, company: { consultant } }) => {
  const other = await aCompany(server, { name: "Zenith" });
  await invite(other.hr, { email: consultant.email, role: "payroll" });
  server.setTime(FIRST_OF_APRIL);
  await closeMonth(other.hr, MARCH);

  expect(await consultant.send(CLIENTS)).toEqual([
    { month: "2027-03", state: "open" },
    { month: "2027-03", state: "closed" },
  ]);
});

test("only the consultant's own download of the attendance counts", async ({ server, company: { hr, consultant } }) => {
  await closeMonth(hr, MARCH);
  await monthFile(server, hr);
  await monthFile(server, consultant, { format: "vouchers" });
  expect(await consultant.send(CLIENTS)).toMatchObject([{ state: "closed" }]);

  await monthFile(server, consultant);

  expect(await consultant.send(CLIENTS)).toMatchObject([{ state: "downloaded" }]);
});

test("an old month that changed since its download comes first", async ({
  server,
  company: { hr, employee, consultant },
}) => {
  await closeMonth(hr, MARCH);
  await monthFile(server, consultant);
  await aWorkDay(server, employee, "2027-03-02");
  server.setTime("2027-06-01T09:00:00+02:00");

  await closeMonth(hr, MARCH);

  expect(await consultant.send(CLIENTS)).toEqual([{ month: "2027-03", state: "changed" }]);
});

test("an employee's own organisation is not their client", async ({ company: { employee } }) => {
  expect(await employee.send(CLIENTS)).toEqual([]);
});
