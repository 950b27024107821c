import { importFile } from "@hr/testing/imports";
import { italianCsv, staffRows } from "@hr/testing/staff-list";
import { expect } from "vitest";
import { aCompany, test } from "../../../../test/fixtures.ts";
import { writeWorkbook } from "../../../exports/workbook.ts";

const PEOPLE = `{ people(statuses: notInvited, page: { limit: 200 }) {
  items { name email role managerName siteName payrollNumber hireDate }
} }`;

const [HEADINGS, ...ROWS] = staffRows();
const LIST = italianCsv(staffRows());
const DATE = /(\d\d)\/03\/2021/g;

async function peopleFrom(server, file) {
  const { hr } = await aCompany(server);
  await importFile(hr, "importPeople", file);
  return (await hr.send(PEOPLE)).items;
}

test("a list of 120 as Italian Excel saves it becomes people with managers, sites and dates", async ({ server }) => {
  const people = await peopleFrom(server, LIST);

  expect(people).toHaveLength(120);
  expect(people).toContainEqual({
    name: "Giulia D'Angelo",
    email: "person14@example.com",
    role: "employee",
    managerName: "Niccolò D'Angelo",
    siteName: "Turin",
    payrollNumber: "00014",
    hireDate: "2021-03-03",
  });
});

test.for([
  ["with commas", () => LIST.replaceAll(";", ",")],
  ["in capitals", () => LIST.toUpperCase()],
  ["in small letters", () => LIST.toLowerCase()],
  ["with ISO dates", () => LIST.replace(DATE, "2021-03-$1")],
  ["with American dates", () => LIST.replace(DATE, "3/$1/21")],
  ["with empty rows", () => LIST.replaceAll("\r\n", "\r\n;;;;;;;\r\n")],
  ["under a title", () => italianCsv([["Organico al 1 marzo, tutte le sedi"], [], HEADINGS, ...ROWS])],
  ["with each manager after their team", () => italianCsv([HEADINGS, ...ROWS.toReversed()])],
  ["as a workbook", () => writeWorkbook([{ name: "Organico", headings: HEADINGS, rows: ROWS }])],
])("the same list %s gives the same company", async ([, write], { server }) => {
  expect(await peopleFrom(server, await write())).toEqual(await peopleFrom(server, LIST));
});

test("importing the list again changes nothing", async ({ company: { hr } }) => {
  await importFile(hr, "importPeople", LIST);

  expect(await importFile(hr, "importPeople", LIST)).toMatchObject({ added: 0, changed: 0, unchanged: 120 });
});
