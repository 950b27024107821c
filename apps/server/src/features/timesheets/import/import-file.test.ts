import { refusalOf } from "@hr/testing/api-user";
import { importFile } from "@hr/testing/imports";
import { aProject } from "@hr/testing/organisation";
import { aSubmittedWeek, confirmNamesOf, MATCH_NAME, timesheetOf } from "@hr/testing/timesheets";
import { describe, expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

const importHours = (user, lines, answers?) => importFile(user, "importHours", lines.join("\n"), answers);
const minutesOf = async (user) => (await timesheetOf(user)).entries.map(({ minutes }) => minutes);

describe("the same entry", () => {
  test.for([
    [
      "Kimai",
      "Date,From,To,Duration,Name,User,E-mail,Customer,Project,Description,Billable,Type",
      "2027-03-02,09:00,12:30,3:30,Emma,emma,EMAIL,Acme,Apollo,' Added tests,1,timesheet",
    ],
    [
      "Kimai in Italian",
      "Data;Da;A;Durata;Nome;Utente;E-mail;Cliente;Progetto;Descrizione;Fatturabile",
      "2027-03-02;22:00;01:30;3.5;Emma;emma;EMAIL;Acme;Apollo;Added tests;1",
    ],
    [
      "an older Kimai in German",
      "Datum,Von,Bis,Dauer,Name,Benutzer,Kunde,Projekt,Beschreibung,Abrechenbar",
      "2027-03-02,09:00,12:30,3:30:00,Emma Employee,emma,Acme,Apollo,Added tests,1",
    ],
    [
      "Clockify",
      "Project,Description,User,Email,Billable,Start Date,Start Time,End Date,End Time,Duration (h),Duration (decimal)",
      "Apollo,Added tests,Emma,EMAIL,Yes,03/02/2027,09:00 AM,03/02/2027,12:30 PM,03:30:00,0.00",
    ],
    [
      "Toggl Track",
      "\uFEFFUser,Email,Client,Project,Description,Billable,Start date,Start time,End date,End time,Duration",
      "Emma,EMAIL,-,Apollo,Added tests,Yes,2027-03-02,09:00:00,2027-03-02,12:30:00,03:30:00",
    ],
    [
      "Harvest",
      "Date,Client,Project,Project Code,Notes,Hours,Billable?,First Name,Last Name,Employee?",
      '2027-03-02,Acme,Moon landing,APO,Added tests,"3,5",Yes,Emma,Employee,Yes',
    ],
    ["a plain table", "Person,Date,Project,Hours,Billable,Note", "emma employee,2027-03-02,apo,3.5,yes,Added tests"],
  ])("is read from %s", async ([, headings, row], { company: { hr, employee } }) => {
    await aProject(hr, { code: "APO", name: "Apollo" });
    await confirmNamesOf(hr, employee);

    await importHours(hr, [headings, row.replace("EMAIL", employee.email)], { dateOrder: "monthFirst" });

    expect((await timesheetOf(employee)).entries).toMatchObject([
      {
        date: "2027-03-02",
        minutes: 210,
        projectName: "Apollo",
        billable: true,
        note: "Added tests",
        source: "import",
      },
    ]);
  });
});

test("a preview names each week's hours and changes nothing", async ({ company: { hr, employee } }) => {
  await aProject(hr);

  const report = await importHours(employee, ["Date,Project,Hours", "2027-03-01,Apollo,7.5"], { apply: false });

  expect(report.items).toEqual([
    { title: "Emma Employee, 1 Mar – 7 Mar 2027", detail: "Apollo: 7.5 h", outcome: "added" },
  ]);
  expect(await minutesOf(employee)).toEqual([]);
});

test("an impossible date names its row, and nothing changes", async ({ company: { employee } }) => {
  const file = ["Date,Hours", "04/03/2027,8", "05/03/2027,8", "31/02/2027,8"];

  const report = await importHours(employee, file, { dateOrder: "dayFirst" });

  expect(report.problems).toMatchObject([{ row: 3, code: "NOT_A_DATE", cell: "31/02/2027" }]);
  expect(await minutesOf(employee)).toEqual([]);
});

test("a date that reads two ways is asked about", async ({ company: { employee } }) => {
  const report = await importHours(employee, ["Date,Hours", "03/04/2027,8"]);

  expect(report).toMatchObject({ status: "unsettled", ambiguousDate: "03/04/2027" });
});

test("each unknown person and project is named once", async ({ company: { hr } }) => {
  const report = await importHours(hr, ["Person,Date,Project,Hours", "Zoe,2027-03-01,Zeus,8", "Zoe,2027-03-02,Zeus,8"]);

  expect(report.problems).toMatchObject([
    { row: 1, code: "TRACKED_PERSON_UNKNOWN" },
    { row: 1, code: "TRACKED_PROJECT_UNKNOWN" },
  ]);
});

test("HR's file gives nobody hours by a name that HR has not confirmed", async ({ company: { hr } }) => {
  const report = await importHours(hr, ["Person,Date,Hours", "Emma Employee,2027-03-01,8"]);

  expect(report.problems).toMatchObject([{ row: 1, code: "TRACKED_PERSON_UNKNOWN" }]);
});

test("the rows of a person whom HR ignores are left out", async ({ company: { hr, employee } }) => {
  await confirmNamesOf(hr, employee);
  await hr.send(MATCH_NAME, { kind: "person", name: "Zoe", ignored: true });

  await importHours(hr, ["Person,Date,Hours", "Zoe,2027-03-01,8", "Emma Employee,2027-03-01,4"]);

  expect(await minutesOf(employee)).toEqual([240]);
});

test("one locked week stops the whole file", async ({ company: { hr, employee, colleague } }) => {
  await confirmNamesOf(hr, employee, colleague);
  await aSubmittedWeek(colleague);

  const report = await importHours(hr, [
    "Person,Date,Hours",
    "Emma Employee,2027-03-01,8",
    "Carlo Colleague,2027-03-02,8",
  ]);

  expect(report.problems).toMatchObject([{ row: 2, code: "IMPORTED_WEEK_LOCKED" }]);
  expect(await minutesOf(employee)).toEqual([]);
});

test("a manager's import fills nobody's week but their own", async ({ company: { manager, employee } }) => {
  await importHours(manager, ["Person,Date,Hours", "Mara Manager,2027-03-01,8", "Emma Employee,2027-03-01,4"]);

  expect([await minutesOf(manager), await minutesOf(employee)]).toEqual([[480], []]);
});

test("a file with none of the employee's rows says so", async ({ company: { employee } }) => {
  const refusal = await refusalOf(importHours(employee, ["Person,Date,Hours", "Carlo Colleague,2027-03-01,8"]));

  expect(refusal.code).toBe("NO_HOURS_OF_YOURS");
});

test("a nameless row among named ones is not taken for the importer's", async ({ company: { hr } }) => {
  const report = await importHours(hr, ["Person,Date,Hours", "Hanna Human,2027-03-01,8", ",2027-03-02,8"]);

  expect(report.problems).toMatchObject([{ row: 2, code: "ROW_WITHOUT_PERSON" }]);
});

test("a file that begins in mid-week keeps what was imported for the days before", async ({
  company: { employee },
}) => {
  await importHours(employee, ["Date,Hours", "2027-03-01,8", "2027-03-02,8"]);

  await importHours(employee, ["Date,Hours", "2027-03-02,6", "2027-03-03,7"]);

  expect(await minutesOf(employee)).toEqual([480, 360, 420]);
});

test.for([
  ["Friday", "2027-03-05", "Fri 5 Mar"],
  ["the next Monday", "2027-03-08", "Mon 8 Mar"],
])("hours that a corrected file moves from %s count once", async ([, date, day], { company: { employee } }) => {
  await importHours(employee, ["Date,Hours", "2027-03-01,8", `${date},6`]);

  const { items } = await importHours(employee, ["Date,Hours", "2027-03-01,8", "2027-03-04,6"]);

  expect(items.at(-1).detail).toContain(`Removes the hours of ${day}`);
  expect((await timesheetOf(employee, date)).entries).not.toContainEqual(expect.objectContaining({ date }));
});

test("a mistyped year is refused before it can replace the years between", async ({ company: { employee } }) => {
  const refusal = await refusalOf(importHours(employee, ["Date,Hours", "2027-03-01,8", "2017-03-02,8"]));

  expect(refusal).toMatchObject({ code: "HOURS_FILE_TOO_LONG", values: { start: "2017-03-02" } });
});

test("a week's imported hours can be removed together", async ({ company: { employee } }) => {
  await importHours(employee, ["Date,Hours", "2027-03-01,8"]);

  await employee.send(`mutation { removeImportedHours(weekStart: "2027-03-01") }`);

  expect(await minutesOf(employee)).toEqual([]);
});
