import { aPunch, aSmartWorkingDay, somePunches } from "@hr/testing/attendance";
import { anApprovedLeave } from "@hr/testing/leave";
import { closeMonth, EXPORT_ATTENDANCE } from "@hr/testing/payroll";
import { changePerson, changeTerms, deactivate } from "@hr/testing/people";
import { changeStandardRules } from "@hr/testing/schedules";
import { anApprovedTrip } from "@hr/testing/trips";
import { sql } from "kysely";
import { expect } from "vitest";
import { downloadExport } from "../../../../test/download-export.ts";
import { START, test } from "../../../../test/fixtures.ts";
import { aWorkDay, employOnly, MARCH, monthFile, ORDINARY, readCsv } from "../../../../test/payroll-month.ts";
import { inOrganisation } from "../../../context/context.ts";

test("a shift that starts just after midnight is in the site's month, whatever the reader's zone", async ({
  server,
  company,
}) => {
  const { employee, consultant } = company;
  await somePunches(employee, ["2027-02-28T20:30:00-03:00", "2027-03-01T04:30:00-03:00"], START);

  const march = readCsv(await monthFile(server, consultant), ORDINARY);
  const february = readCsv(await monthFile(server, consultant, { month: "2027-02" }));

  expect(march.days[0]).toMatchObject({ Name: "Emma Employee", Date: "2027-03-01", Minutes: "480" });
  expect(february.days).toEqual([]);
});

test("a closed month names an absence in its reader's language", async ({ server, company }) => {
  const { hr, employee, manager, consultant } = company;
  await anApprovedLeave(employee, manager, { start: "2027-02-10" });
  await changePerson(hr, hr, { language: "it" });
  await closeMonth(hr);

  const { days } = readCsv(await monthFile(server, consultant, { month: "2027-02" }));

  expect(days.find((row) => row["Pay code"] === "FE").Description).toBe("Annual leave (ferie)");
});

test("there is a row for each day and pay code, and credited time is told from clocked", async ({
  server,
  company,
}) => {
  const { employee, manager, consultant } = company;
  await anApprovedLeave(employee, manager, { start: "2027-03-03" });
  await employOnly(company, "2027-03-02", "2027-03-06");
  await anApprovedTrip(company, { start: "2027-03-04", end: "2027-03-04" });
  await changeStandardRules(company.hr, { extraTime: "pay" });
  await aSmartWorkingDay(employee, "2027-03-02");
  await aWorkDay(server, employee, "2027-03-02", ["09:00", "19:30"]);
  await aWorkDay(server, employee, "2027-03-06", ["21:00", "23:00"]);

  const { days } = readCsv(await monthFile(server, consultant));

  expect(days.map((row) => [row.Date, row["Pay code"], row.Description, row.Minutes, row.Days])).toEqual([
    ["2027-03-02", "01", "Ordinary hours (clocked)", "480", ""],
    ["2027-03-02", "ST", "Overtime", "90", ""],
    ["2027-03-02", "SW", "Smart working", "", "1"],
    ["2027-03-03", "FE", "Annual leave (ferie)", "480", ""],
    ["2027-03-04", "01", "Ordinary hours (credited)", "480", ""],
    ["2027-03-04", "TR", "Trip days", "", "1"],
    ["2027-03-04", "BP", "Meal vouchers", "", "1"],
    ["2027-03-05", "AI", "Unexplained absence", "480", ""],
    ["2027-03-06", "SF", "Rest-day overtime", "120", ""],
    ["2027-03-06", "MN", "Night hours", "60", ""],
  ]);
});

test("a person's totals add up to the 184 hours of March's weekdays", async ({ server, company }) => {
  const { hr, employee, manager, consultant } = company;
  await changeTerms(hr, employee, { validFrom: "2027-03-04", exemptFromClocking: true });
  await anApprovedLeave(employee, manager, { start: "2027-03-03" });
  await aWorkDay(server, employee, "2027-03-02", ["09:00", "14:30"]);

  const { totals } = readCsv(await monthFile(server, consultant));

  const hours = totals.filter((row) => row.Name === "Emma Employee" && row["Total hours"] !== "");
  expect(hours.map((row) => [row["Pay code"], row.Description, row["Total hours"]])).toEqual([
    ["01", "Ordinary hours (clocked)", "5.50"],
    ["01", "Ordinary hours (credited)", "152.00"],
    ["FS", "Public holidays", "8.00"],
    ["FE", "Annual leave (ferie)", "8.00"],
    ["AI", "Unexplained absence", "8.00"],
    ["OM", "Hours short", "2.50"],
  ]);
});

test("a total adds minutes, not rounded hours", async ({ server, company: { employee, consultant } }) => {
  for (const day of ["02", "03", "04"]) await aWorkDay(server, employee, `2027-03-${day}`, ["09:00", "09:20"]);

  const { days, totals } = readCsv(await monthFile(server, consultant), ORDINARY);

  expect(days.map(({ Hours }) => Hours)).toEqual(["0.33", "0.33", "0.33"]);
  expect(totals.find(({ Name }) => Name === "Emma Employee")["Total hours"]).toBe("1.00");
});

test("the file for Italian Excel has a byte order mark, semicolons and decimal commas", async ({ server, company }) => {
  const { hr, employee, colleague, consultant } = company;
  await changePerson(hr, employee, { name: "Niccolò Weiß" });
  await changePerson(hr, colleague, { name: "Łucja; Żak" });
  for (const person of [employee, colleague]) await aWorkDay(server, person, "2027-03-02", ["09:00", "16:30"]);

  const text = (await monthFile(server, consultant, { format: "italianCsv" })).bytes.toString();

  expect(text).toMatch(/^\uFEFFPayroll number;Name;/);
  expect(text).toContain(";Niccolò Weiß;Milan;2027-03-02;01;Ordinary hours (clocked);7,50;450;");
  expect(text).toContain(';"Łucja; Żak";Milan;2027-03-02;01;Ordinary hours (clocked);7,50;450;');
});

test("a site's file holds only the days worked there", async ({ server, company: { hr, employee, siteIds } }) => {
  await changeTerms(hr, employee, { validFrom: "2027-03-15", siteId: siteIds.Turin });
  await aWorkDay(server, employee, "2027-03-12", ["09:00", "12:00"]);
  await aWorkDay(server, employee, "2027-03-15", ["09:00", "13:00"]);

  const { totals } = readCsv(await monthFile(server, hr, { siteId: siteIds.Turin }), ORDINARY);

  expect(totals).toMatchObject([{ Name: "Emma Employee", Site: "Turin", "Total minutes": "240" }]);
});

test("someone who has been deactivated is still paid for their days", async ({ server, company: { hr, employee } }) => {
  await aWorkDay(server, employee, "2027-03-02", ["09:00", "12:00"]);
  await deactivate(hr, employee);

  expect(readCsv(await monthFile(server, hr), ORDINARY).days).toMatchObject([
    { Name: "Emma Employee", Minutes: "180" },
  ]);
});

test("an export holds all of 2,000 people, and a punch does not wait for it", async ({ server, company }) => {
  const { employee, consultant } = company;
  await inOrganisation(server.runtime, company.id, ({ db }) =>
    sql`
      with hired as (
        insert into members (email, name, role, language, added_on)
        select n || '@example.com', 'Person ' || n, 'employee', 'en', '2027-03-01'
        from generate_series(1, 1995) as n returning id
      ), employed as (
        insert into employments (member_id, hire_date) select id, '2020-01-01' from hired
      )
      insert into terms (member_id, valid_from, site_id, pattern, contract_id)
      select hired.id, valid_from, site_id, pattern, contract_id from hired, terms where member_id = ${employee.id}
    `.execute(db),
  );

  const exporting = downloadExport(server, consultant, await consultant.send(EXPORT_ATTENDANCE, { month: MARCH }));
  const punching = aPunch(employee, "in", START, START);

  expect(await Promise.race([exporting.then(() => "export"), punching.then(() => "punch")])).toBe("punch");
  expect(new Set(readCsv(await exporting).totals.map(({ Name }) => Name)).size).toBe(2000);
});
