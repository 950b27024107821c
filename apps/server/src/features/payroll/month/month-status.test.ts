import { noticesOf } from "@hr/testing/notifications";
import { CHOOSE_USUAL_FILE, closeMonth } from "@hr/testing/payroll";
import { changeTerms, invite } from "@hr/testing/people";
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

test("a month is downloaded only once each of its sites has been", async ({ server, company }) => {
  const { hr, employee, consultant, siteIds } = company;
  await changeTerms(hr, employee, { siteId: siteIds.Turin });
  await closeMonth(hr, MARCH);
  await monthFile(server, consultant, { siteId: siteIds.Milan });
  expect(await consultant.send(CLIENTS)).toMatchObject([{ state: "closed" }]);

  await monthFile(server, consultant, { siteId: siteIds.Turin });

  expect(await consultant.send(CLIENTS)).toMatchObject([{ state: "downloaded" }]);
});

test("a look into the workbook does not count for someone whose usual file is another", async ({ server, company }) => {
  const { hr, consultant } = company;
  await consultant.send(CHOOSE_USUAL_FILE, { format: "csv" });
  await closeMonth(hr, MARCH);

  await monthFile(server, consultant, { format: "workbook" });

  expect(await consultant.send(CLIENTS)).toMatchObject([{ state: "closed" }]);
});

test("a month that lacks codes for the usual file is not called ready", async ({
  server,
  company: { hr, consultant },
}) => {
  await consultant.send(CHOOSE_USUAL_FILE, { format: "zucchetti" });
  server.setTime(FIRST_OF_APRIL);

  await closeMonth(hr, MARCH);

  expect(await consultant.send("{ payrollClients { lacksCodes } }")).toEqual([{ lacksCodes: true }]);
  expect(await noticesOf(consultant)).toMatchObject([
    { text: "Acme has closed March 2027. Your file needs numbers or codes that are missing." },
  ]);
});

test("a month that was closed early says so", async ({ company: { hr, consultant } }) => {
  const note = "The month was closed before it was over (1 Mar 2027).";

  await closeMonth(hr, MARCH);

  expect(await consultant.send("{ payrollClients { notes } }")).toEqual([{ notes: [note] }]);
  expect(await noticesOf(consultant)).toMatchObject([{ text: expect.stringContaining(note) }]);
});
