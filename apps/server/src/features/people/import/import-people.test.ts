import { importFile } from "@hr/testing/imports";
import { auditOf } from "@hr/testing/organisation";
import { aPattern, changePerson, changeTerms, detailsOf, renameSelf, TERMS } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

function importPeople(hr, lines, answers?) {
  return importFile(hr, "importPeople", lines.join("\n"), answers);
}

async function newcomers(hr, fields = "name") {
  return (await hr.send(`{ people(statuses: notInvited) { items { ${fields} } } }`)).items;
}

test("an impossible date in the third row is named, and nothing changes", async ({ company: { hr } }) => {
  const report = await importPeople(
    hr,
    ["Name,E-mail,Hire date", "A,a@x.it,04/03/2027", "B,b@x.it,05/03/2027", "C,c@x.it,31/02/2027"],
    { dateOrder: "dayFirst" },
  );

  expect(report.problems).toEqual([{ row: 3, line: 4, column: "hireDate", cell: "31/02/2027", code: "NOT_A_DATE" }]);
  expect(await newcomers(hr)).toEqual([]);
});

test("a file whose only date is 03/04/2027 asks which is the day, and waits", async ({ company: { hr } }) => {
  const report = await importPeople(hr, ["Name,E-mail,Hire date", "A,a@x.it,03/04/2027"]);

  expect(report).toMatchObject({ status: "unsettled", ambiguousDate: "03/04/2027" });
  expect(await newcomers(hr)).toEqual([]);
});

test("the answer about the day decides the date", async ({ company: { hr } }) => {
  await importPeople(hr, ["Name,E-mail,Hire date", "A,a@x.it,03/04/2027"], { dateOrder: "monthFirst" });

  expect(await newcomers(hr, "hireDate")).toEqual([{ hireDate: "2027-03-04" }]);
});

test("taking the name that a file gives as a manager's brings no team", async ({ company: { hr, employee } }) => {
  await renameSelf(employee, "Bruno Boss");

  const report = await importPeople(hr, ["Name,E-mail,Manager", "Anna,a@x.it,Bruno Boss"]);

  expect(report.problems).toMatchObject([{ row: 1, code: "UNKNOWN_MANAGER" }]);
});

test("a newcomer can be exempt from clocking from the start", async ({ company: { hr } }) => {
  await importPeople(hr, ["Nome,E-mail,Non timbra", "Anna,a@x.it,SÌ"]);

  const [{ id }] = await newcomers(hr, "id");
  expect(await hr.send(TERMS, { id })).toMatchObject([{ validFrom: "1900-01-01", exemptFromClocking: true }]);
});

test("someone who is already here becomes exempt from today", async ({ company: { hr, employee } }) => {
  await importPeople(hr, ["Name,E-mail,Exempt from clocking", `Emma Employee,${employee.email},Yes`]);

  expect(await hr.send(TERMS, { id: employee.id })).toMatchObject([
    { exemptFromClocking: false },
    { validFrom: "2027-03-01", exemptFromClocking: true },
  ]);
});

test("a file says who keeps no timesheet, and later changes to their terms leave that alone", async ({
  company: { hr, employee, siteIds },
}) => {
  await importPeople(hr, ["Name,E-mail,Keeps a timesheet", `Emma Employee,${employee.email},No`]);
  await changeTerms(hr, employee, { siteId: siteIds.Turin });

  const { workplace } = await employee.send("{ viewer { workplace { flags { keepsTimesheet } } } }");
  expect(workplace.flags.keepsTimesheet).toBe(false);
});

test("an imported move to another site keeps an exemption", async ({ company: { hr, employee } }) => {
  await changeTerms(hr, employee, { exemptFromClocking: true });

  await importPeople(hr, ["Name,E-mail,Site", `Emma Employee,${employee.email},Turin`]);

  expect((await hr.send(TERMS, { id: employee.id }))[1].exemptFromClocking).toBe(true);
});

test("a column with an unknown heading can be matched by hand", async ({ company: { hr } }) => {
  await importPeople(hr, ["Chi,E-mail", "Anna,a@x.it"], { mapping: [{ key: "name", position: 0 }] });

  expect(await newcomers(hr)).toEqual([{ name: "Anna" }]);
});

test.for([
  ["ROW_REPEATED", "Name,E-mail", "A,a@x.it", "B,A@X.it"],
  ["INVALID_EMAIL", "Name,E-mail", "A,a@x.it", "B,b at x.it"],
  ["REQUIRED", "Name,E-mail", "A,a@x.it", ",b@x.it"],
  ["ROW_TOO_LONG", "E-mail,Name", "a@x.it,A", "b@x.it,Rossi, Anna"],
  ["UNKNOWN_SITE", "Name,E-mail,Site", "A,a@x.it,Milan", "B,b@x.it,Paris"],
  ["UNKNOWN_MANAGER", "Name,E-mail,Manager", "A,a@x.it,", "B,b@x.it,Paola Payroll"],
  ["MANAGER_AMBIGUOUS", "Name,E-mail,Manager", "Mara Manager,a@x.it,", "B,b@x.it,Mara Manager"],
  ["MANAGER_CYCLE", "Name,E-mail,Manager", "A,a@x.it,b@x.it", "B,b@x.it,a@x.it"],
  ["PAYROLL_NUMBER_TAKEN", "Name,E-mail,Matricola", "A,a@x.it,7", "B,b@x.it,7"],
  ["LEAVING_BEFORE_HIRE", "Name,E-mail,Hired,End date", "A,a@x.it,,", "B,b@x.it,2027-02-01,2027-01-31"],
])("a row is refused with %s, and the good row is not applied", async ([code, ...lines], { company: { hr } }) => {
  const report = await importPeople(hr, lines);

  expect(report.problems.at(-1)).toMatchObject({ row: 2, code });
  expect(await newcomers(hr)).toEqual([]);
});

test("a cycle through someone who is not in the file is refused", async ({ company: { hr, manager, employee } }) => {
  const report = await importPeople(hr, ["Name,E-mail,Manager", `${manager.name},${manager.email},${employee.email}`]);

  expect(report.problems).toMatchObject([{ code: "MANAGER_CYCLE" }]);
});

test("an employee who is named as a manager becomes one", async ({ company: { hr, employee } }) => {
  const report = await importPeople(hr, ["Name,E-mail,Manager", "A,a@x.it,Emma Employee"]);

  expect(report.notes).toEqual(["They lead a team, and so become managers: Emma Employee"]);
  expect(await detailsOf(hr, employee, "role")).toEqual({ role: "manager" });
});

test("a list cannot take the role from an HR member", async ({ company: { hr } }) => {
  await importPeople(hr, ["Name,E-mail,Role", `${hr.name},${hr.email},Employee`]);

  expect(await detailsOf(hr, hr, "role")).toEqual({ role: "hr" });
});

test("an empty cell leaves what is stored", async ({ company: { hr, employee } }) => {
  await importPeople(hr, ["Name,E-mail,Manager,Profile", `${employee.name},${employee.email},,Sales`]);

  expect(await detailsOf(hr, employee, "managerName profileName")).toEqual({
    managerName: "Mara Manager",
    profileName: "Sales",
  });
});

test("a payroll number keeps the zeros that a spreadsheet dropped", async ({ company: { hr, employee } }) => {
  await changePerson(hr, employee, { payrollNumber: "00042" });

  await importPeople(hr, ["Name,E-mail,Matricola", `${employee.name},${employee.email},42`]);

  expect(await detailsOf(hr, employee, "payrollNumber")).toEqual({ payrollNumber: "00042" });
});

test("two people can swap payroll numbers", async ({ company: { hr } }) => {
  await importPeople(hr, ["Name,E-mail,Matricola", "A,a@x.it,1", "B,b@x.it,2"]);

  await importPeople(hr, ["Name,E-mail,Matricola", "A,a@x.it,2", "B,b@x.it,1"]);

  expect(await newcomers(hr, "payrollNumber")).toEqual([{ payrollNumber: "2" }, { payrollNumber: "1" }]);
});

test("another site applies from today, with the same hours", async ({ company: { hr, employee, siteIds } }) => {
  await changeTerms(hr, employee, { pattern: aPattern(4, 4) });

  await importPeople(hr, ["Name,E-mail,Site", `${employee.name},${employee.email},Turin`]);

  expect(await hr.send(TERMS, { id: employee.id })).toMatchObject([
    { siteId: siteIds.Milan },
    { siteId: siteIds.Turin, validFrom: "2027-03-01", pattern: aPattern(4, 4) },
  ]);
});

test("a planned change of hours does not take an imported move back", async ({
  company: { hr, employee, siteIds },
}) => {
  await changeTerms(hr, employee, { validFrom: "2027-06-01", pattern: aPattern(4, 4) });

  await importPeople(hr, ["Name,E-mail,Site", `${employee.name},${employee.email},Turin`]);

  expect((await hr.send(TERMS, { id: employee.id })).at(-1)).toMatchObject({
    siteId: siteIds.Turin,
    pattern: aPattern(4, 4),
  });
});

test("what an import changes is audited", async ({ company: { hr, employee } }) => {
  await importPeople(hr, ["Name,E-mail,Manager", `${employee.name},${employee.email},Otto Other`]);

  expect(await auditOf(hr, "Imported")).toMatchObject([
    { changes: [{ label: "Manager", before: "Mara Manager", after: "Otto Other" }] },
  ]);
});
