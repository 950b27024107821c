import { importFile } from "@hr/testing/imports";
import { aProject } from "@hr/testing/organisation";
import { changePerson } from "@hr/testing/people";
import { timesheetOf } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

const importHours = (user, lines, answers?) => importFile(user, "importHours", lines.join("\n"), answers);
const minutesOf = async (user) => (await timesheetOf(user)).entries.map(({ minutes }) => minutes);

test("hours written as 6.30 are asked about", async ({ company: { employee } }) => {
  const report = await importHours(employee, ["Date,Hours", "2027-03-01,6.30"]);

  expect(report).toMatchObject({ status: "unsettled", ambiguousHours: "6.30" });
});

test.for([
  ["minutes", 390],
  ["decimals", 375],
])("read with %s, 6.30 is rounded to %i minutes", async ([hourFraction, minutes], { company: { employee } }) => {
  await importHours(employee, ["Date,Hours", "2027-03-01,6.30"], { hourFraction });

  expect(await minutesOf(employee)).toEqual([minutes]);
});

test("absences, by a usual word or the company's pay code, and totals are not work", async ({
  company: { employee },
}) => {
  await importHours(employee, [
    "Data;Causale;Ore",
    "2027-03-01;Lavoro;6",
    "2027-03-02;Assenza;8",
    "2027-03-03;FE;8",
    "Totale;;22",
  ]);

  expect(await minutesOf(employee)).toEqual([360]);
});

test.for(["", "EMPLOYEE EMMA"])(
  "a payroll number beside the name %j finds the person",
  async (name, { company: { hr, employee } }) => {
    await changePerson(hr, employee, { payrollNumber: "00005" });

    await importHours(hr, ["Matricola;Nominativo;Data;Ore", `5;${name};2027-03-01;8`]);

    expect(await minutesOf(employee)).toEqual([480]);
  },
);

test("a payroll number beside someone else's name finds nobody", async ({ company: { hr, employee } }) => {
  await changePerson(hr, employee, { payrollNumber: "5" });

  const report = await importHours(hr, ["Employee ID,Name,Date,Hours", "5,Zoe,2027-03-01,8"]);

  expect(report.problems).toMatchObject([{ code: "TRACKED_PERSON_UNKNOWN" }]);
});

test("an archived project takes no new hours, and keeps those that it has", async ({ company: { hr, employee } }) => {
  const id = await aProject(hr);
  const file = ["Date,Project,Hours", "2027-03-01,Apollo,8"];
  await importHours(employee, file);
  await aProject(hr, { id, active: false });

  const report = await importHours(employee, [...file, "2027-03-02,Apollo,8"]);

  expect(report.problems).toMatchObject([{ row: 2, code: "IMPORTED_PROJECT_ARCHIVED" }]);
});
