import { band } from "@hr/rules/schedules/contract";
import { refusalOf } from "@hr/testing/api-user";
import { changeAttendanceSettings } from "@hr/testing/attendance";
import { decideExtraTime } from "@hr/testing/extra-time";
import { anApprovedLeave, aSickNote, CORRECT_CERTIFICATE } from "@hr/testing/leave";
import { aLayout, changePayCodes, closeMonth, EXPORT_SHEET } from "@hr/testing/payroll";
import { readPdf } from "@hr/testing/pdf-files";
import { aPattern, changePerson, changeTerms, invite } from "@hr/testing/people";
import { changeStandardRules } from "@hr/testing/schedules";
import { readSheet } from "read-excel-file/node";
import { expect } from "vitest";
import { downloadExport } from "../../../../test/download-export.ts";
import { test } from "../../../../test/fixtures.ts";
import {
  aWorkDay,
  boardLines,
  employOnly,
  FIRST_OF_APRIL,
  MARCH,
  monthFile,
  readCsv,
} from "../../../../test/payroll-month.ts";

const CODICE_FISCALE = "PRVTST80A41Z999Y";

async function employWithCodes(company, start: string, end: string) {
  await employOnly(company, start, end);
  await changePayCodes(company.hr, { companyCode: "ACME" });
  await changePerson(company.hr, company.employee, { payrollNumber: "0000042", codiceFiscale: CODICE_FISCALE });
}

/** Monday is long, and its extra time is of every kind. On Tuesday she falls ill after 2 h 10 min. */
async function aClosedMonthOfEveryKind(server, company) {
  const { hr, employee } = company;
  const bands = [band("overtime", "overtime25"), band("ordinary", "night", { clock: { start: 1320, end: 1800 } })];
  await changeStandardRules(hr, { bands });
  await aWorkDay(server, employee, "2027-03-01", ["05:13", "12:00", "13:00", "18:20"]);
  await aWorkDay(server, employee, "2027-03-02", ["09:00", "11:10"]);
  await aSickNote(employee, { start: "2027-03-02" });
  await decideExtraTime(hr, employee, "2027-03-01", { paidMinutes: 127, bankedMinutes: 61 });
  await employWithCodes(company, "2027-03-01", "2027-03-02");
  await closeMonth(hr, MARCH);
}

function addUp(rows) {
  const totals = {};
  for (const [code, minutes] of rows) totals[code] = (totals[code] ?? 0) + Math.round(minutes);
  return totals;
}

function minutesIn(text: string, pattern: RegExp) {
  return Array.from(text.matchAll(pattern), ([, code, hours, minutes = 0]) => [
    code.trim(),
    hours * 60 + Number(minutes),
  ]);
}

test("every file gives each pay code the same minutes", async ({ server, company }) => {
  await aClosedMonthOfEveryKind(server, company);
  const { consultant } = company;
  const columns = [{ field: "name" }, { field: "day" }, { field: "payCode" }, { field: "hours" }];
  const layoutId = await aLayout(consultant, { hoursFormat: "clock", columns });
  const file = (format: string) => monthFile(server, consultant, { format, layoutId });
  const text = async (format: string) => (await file(format)).bytes.toString();

  const csv = readCsv(await file("csv")).days.map((row) => [row["Pay code"], Number(row.Minutes)]);
  const workbook = (await readSheet((await file("workbook")).bytes, "Totals")).slice(1).map((row) => [row[3], row[6]]);
  const xml = await text("zucchetti");
  const zucchetti = [
    ...minutesIn(xml, /Ufficiale>(\w+)<.*?<NumOre>(\d+)<\/NumOre>(?:\s*<NumMinuti>(\d+))?/gs),
    ...minutesIn(xml, /RilPres>(\w+)<.*?>H<.*?<Quantita>([\d.]+)/gs),
  ];
  const centroPaghe = minutesIn(
    (await text("centroPaghe")).replace("OL  ", "01  "),
    /^.{30}2.{14}(?!OT)(.{4})(...)(..)/gm,
  );
  const ownLayout = minutesIn(await text("ownLayout"), /(\w+);(\d+):(\d+)/g);
  const [page] = (await readPdf((await file("sheets")).bytes)).filter(({ lines }) => lines.includes("Emma Employee"));
  const sheet = minutesIn(
    page.lines.join("\n").replace(") 47 min", ") 0 h 47 min"),
    /^([A-Z\d]+) .*?(\d+) h (\d+) min$/gm,
  );

  for (const [name, rows] of Object.entries({ csv, workbook, zucchetti, centroPaghe, ownLayout, sheet })) {
    const coded = rows.filter(([code, minutes]) => code && minutes);
    expect(addUp(coded), name).toEqual({ "01": 610, S25: 127, BO: 61, MA: 350, MN: 47 });
  }
});

test("the Centro Paghe file has a person's days, totals and certificates in records of 200 bytes", async ({
  server,
  company,
}) => {
  await aClosedMonthOfEveryKind(server, company);

  const { name, bytes } = await monthFile(server, company.consultant, { format: "centroPaghe" });

  const records = bytes.toString("latin1").split("\r\n").slice(0, -1);
  expect(name).toBe("ORARIO_ACME_032027.TXT");
  expect(new Set(records.map((record) => `${record.length} ${record.slice(0, 30)}`))).toEqual(
    new Set([`200 ACME      0042${CODICE_FISCALE}`]),
  );
  expect(
    records.map((record) =>
      record
        .slice(30, 114)
        .trimEnd()
        .replace(/ +0{16}$/, ""),
    ),
  ).toEqual([
    "120270320270301051312001300182000000000000000000080000800S25 00207BO  00101MN  00047",
    "120270320270302090011100000000000000000000000000080000210MA  00550    00000    00000",
    "220270300000001OL  01010ORE LAVORATE",
    "220270300000002S25 00207STRAORDINARIO 25%",
    "220270300000003BO  00101ORE ACCANTONATE IN BANCA ORE",
    "220270300000004MA  00550MALATTIA",
    "220270300000005MN  00047ORE NOTTURNE",
    "220270300000006OT  01600ORE TEORICHE",
    "320270300000001PR418276305           2027030220270302",
  ]);
});

test("a fifth pair of punches goes into a second record, which repeats no hours", async ({ server, company }) => {
  const times = ["08", "09", "10", "11", "12"].flatMap((hour) => [`${hour}:00`, `${hour}:30`]);
  await aWorkDay(server, company.employee, "2027-03-01", times);
  await employWithCodes(company, "2027-03-01", "2027-03-01");

  const { bytes } = await monthFile(server, company.consultant, { format: "centroPaghe" });

  expect(bytes.toString().split("\r\n")[1].slice(37, 96)).toBe(`2027030112001230${"0".repeat(34)}    00000`);
});

test("someone whose only time is not decided has no record in the Centro Paghe file", async ({ server, company }) => {
  await employWithCodes(company, "2027-03-01", "2027-03-01");
  await aWorkDay(server, company.colleague, "2027-03-02");

  const { bytes } = await monthFile(server, company.consultant, { format: "centroPaghe" });

  const records = bytes.toString().split("\r\n").slice(0, -1);
  expect(new Set(records.map((record) => record.slice(10, 14)))).toEqual(new Set(["0042"]));
});

test("no Centro Paghe file is made with a code that it would cut short", async ({ server, company }) => {
  await employWithCodes(company, "2027-03-01", "2027-03-01");
  await changePayCodes(company.hr, { companyCode: "ACME", unexplained: "ASSING" });
  server.setTime(FIRST_OF_APRIL);

  const refusal = await refusalOf(monthFile(server, company.consultant, { format: "centroPaghe" }));

  expect(refusal.code).toBe("PAYROLL_DETAILS_MISSING");
});

test("the CSV file and the workbook end with the codice fiscale and the certificate number", async ({
  server,
  company,
}) => {
  await aSickNote(company.employee, { start: "2027-03-01" });
  await employWithCodes(company, "2027-03-01", "2027-03-01");

  const [, csv] = (await monthFile(server, company.consultant)).bytes.toString().match(/^(0000042.*)\r/m);
  const [, workbook] = await readSheet(
    (await monthFile(server, company.consultant, { format: "workbook" })).bytes,
    "Detail",
  );

  expect(csv.split(",").slice(-3)).toEqual(["Provisional", CODICE_FISCALE, "418276305"]);
  expect(workbook.slice(-2)).toEqual([CODICE_FISCALE, "418276305"]);
});

test("a certificate number that is corrected after closing is a difference", async ({ company: { hr, employee } }) => {
  const id = await aSickNote(employee, { start: "2027-03-01" });
  await closeMonth(hr, MARCH);

  await employee.send(CORRECT_CERTIFICATE, { id, certificate: "999" });

  expect(await boardLines(hr, "difference")).toMatchObject([
    { change: { what: "Certificate number", before: "418276305", after: "999" } },
  ]);
});

test("the workbook lists joiners, new hours, and leavers with the leave that remains", async ({ server, company }) => {
  const { hr, employee, colleague, manager, consultant } = company;
  await anApprovedLeave(employee, manager, { start: "2027-03-08" });
  await changePerson(hr, employee, { leavingDate: "2027-03-31" });
  await changeTerms(hr, colleague, { validFrom: "2027-03-15", pattern: aPattern(6, 6, 6, 6, 6) });
  await invite(hr, { hireDate: "2027-03-22" });
  await closeMonth(hr, MARCH);

  const [, ...rows] = await readSheet(
    (await monthFile(server, consultant, { format: "workbook" })).bytes,
    "Staff changes",
  );

  expect(rows.map(([, name, , ...change]) => [name, ...change])).toEqual([
    [colleague.name, new Date("2027-03-15"), "New hours", 30, 40, null, null, null],
    ["Emma Employee", new Date("2027-03-31"), "Left", null, null, "Annual leave (ferie)", 5.5, null],
    ["Emma Employee", new Date("2027-03-31"), "Left", null, null, "Time off (ROL)", null, 18],
    ["Nina New", new Date("2027-03-22"), "Joined", 40, null, null, null, null],
  ]);
});

test("the workbook says that a month was closed early and only partly tracked", async ({ server, company }) => {
  await changeAttendanceSettings(company.hr, { trackedFrom: "2027-03-15" });
  await closeMonth(company.hr, MARCH);

  const { bytes } = await monthFile(server, company.consultant, { format: "workbook" });

  const [, early, partly, person] = await readSheet(bytes, "Incomplete month");
  expect([early[0], partly[0], person.at(-1)]).toEqual([
    "The month was closed before it was over (1 Mar 2027).",
    "Only a part of the month was tracked for 5 people.",
    new Date("2027-03-15"),
  ]);
});

test("an employee's sheet is one page with their own punches", async ({ server, company: { hr, employee } }) => {
  await aWorkDay(server, employee, "2027-03-02");
  await closeMonth(hr, MARCH);

  const { name, bytes } = await downloadExport(
    server,
    employee,
    await employee.send(EXPORT_SHEET, { memberId: employee.id }),
  );

  const pages = await readPdf(bytes);
  expect([name, pages.length]).toEqual(["emma-employee-2027-03-v1.pdf", 1]);
  expect(pages[0].lines).toContainEqual(expect.stringMatching(/2 Mar 09:00– ?17:00 8 h 8 h Meal vouchers$/));
});
