import { importFile } from "@hr/testing/imports";
import { balancesOf, daysLeft, leaveOf } from "@hr/testing/leave";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

function importLeave(hr, person, ...rows) {
  const lines = rows.map((row) => `${person.email};${row}`);
  return importFile(hr, "importBookedLeave", ["E-mail;Causale;Dal;Al;Dalle;Alle;Protocollo", ...lines].join("\n"));
}

test("imported leave is approved, and charged to the balance", async ({ company: { hr, employee } }) => {
  await importLeave(hr, employee, "Ferie;15/03/2027;19/03/2027");

  expect(await leaveOf(employee)).toMatchObject([{ start: "2027-03-15", counted: 5, status: "approved" }]);
  expect(await daysLeft(employee)).toBe(21);
});

test("a row with times is leave by the hour", async ({ company: { hr, employee } }) => {
  await importLeave(hr, employee, "ROL;15/03/2027;;9;11.30");

  expect(await balancesOf(employee)).toEqual([26, 69.5, 0]);
});

function importRow({ hr, employee }, headings, cells) {
  return importFile(hr, "importBookedLeave", `E-mail;Causale;${headings}\n${employee.email};${cells}`);
}

test.for([
  ["ROL;15/03/2027 09:00;15/03/2027 11:00", [26, 70, 0]],
  ["ROL;15/03/2027 00:00;15/03/2027 23:59", [26, 64, 0]],
  ["FE;15/03/2027 08:00;15/03/2027 17:00", [25, 72, 0]],
])("times in the dates count only for leave by the hour: %s", async ([cells, balances], { company }) => {
  await importRow(company, "Dal;Al", cells);

  expect(await balancesOf(company.employee)).toEqual(balances);
});

test.for([
  ["ROL;15/03/2027;;2", "hours"],
  ["FE;15/03/2027;0,5;", "days"],
  ["FE;15/03/2027;0;4:00", "hours"],
])("part of a day is not booked as a whole day: %s", async ([cells, column], { company }) => {
  const { problems } = await importRow(company, "Data;Giorni;Ore", cells);

  expect(problems).toMatchObject([{ column, code: "BOOKED_LEAVE_LENGTH_DIFFERS" }]);
});

test("an approved row whose length agrees with its dates is booked", async ({ company }) => {
  await importRow(company, "Dal;Fino al;Giorni;Ore;Stato", "FE;15/03/2027;19/03/2027;5;40;Approvato");

  expect(await daysLeft(company.employee)).toBe(21);
});

test("leave that the file calls rejected is left out", async ({ company }) => {
  const { notes } = await importRow(company, "Dal;Stato", "FE;15/03/2027;Rifiutata");

  expect(notes).toEqual(["Rows left out because their leave is not approved: 1."]);
  expect(await leaveOf(company.employee)).toEqual([]);
});

test("the same file twice books its leave once", async ({ company: { hr, employee } }) => {
  await importLeave(hr, employee, "FE;15/03/2027;19/03/2027");

  expect(await importLeave(hr, employee, "FE;15/03/2027;19/03/2027")).toMatchObject({ added: 0, unchanged: 1 });
  expect(await daysLeft(employee)).toBe(21);
});

test("a row that overlaps an earlier one is named, and nothing is imported", async ({ company: { hr, employee } }) => {
  const { problems } = await importLeave(hr, employee, "FE;15/03/2027;19/03/2027", "ROL;19/03/2027");

  expect(problems).toMatchObject([{ row: 2, code: "LEAVE_OVERLAPS" }]);
  expect(await leaveOf(employee)).toEqual([]);
});

test("a person's rows cannot together exceed their balance", async ({ company: { hr, employee } }) => {
  const { problems } = await importLeave(hr, employee, "FE;05/07/2027;30/07/2027", "FE;06/09/2027;17/09/2027");

  expect(problems).toMatchObject([{ row: 2, code: "LEAVE_DAYS_OVERDRAWN" }]);
});

test.for([
  ["FE;15/03/2027;19/03/2027", "MA;18/03/2027;19/03/2027;;;123"],
  ["MA;18/03/2027;19/03/2027;;;123", "FE;15/03/2027;19/03/2027"],
])("sickness takes the place of leave in the same file: %s, %s", async (rows, { server, company }) => {
  server.setTime("2027-03-22T09:00:00+01:00");

  await importLeave(company.hr, company.employee, ...rows);

  expect(await daysLeft(company.employee)).toBe(23);
});

test("HR's own leave is left out", async ({ company: { hr } }) => {
  const { notes } = await importLeave(hr, hr, "FE;15/03/2027;19/03/2027");

  expect(notes).toEqual([expect.stringContaining("Your own leave is left out")]);
  expect(await leaveOf(hr)).toEqual([]);
});
