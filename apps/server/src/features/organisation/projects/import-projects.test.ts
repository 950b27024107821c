import { importFile } from "@hr/testing/imports";
import { aCustomer, aProject } from "@hr/testing/organisation";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { writeCsv } from "../../../exports/csv.ts";
import { writeWorkbook } from "../../../exports/workbook.ts";

const PROJECTS = "{ projects(includeArchived: true) { items { code name customerName active } } }";
const CUSTOMERS = "{ customers(includeArchived: true) { items { name active } } }";
const RISKY_TEXT = { headings: ["Code", "Name", "Customer"], rows: [["007", "=2+2", "+Plus Srl"]] };

test.for([
  ["CSV", () => writeCsv(RISKY_TEXT, "italian")],
  ["Excel", () => writeWorkbook([{ name: "Projects", ...RISKY_TEXT }])],
])("text that looks like a number or a formula arrives from %s as typed", async ([, write], { company: { hr } }) => {
  await importFile(hr, "importProjects", await write());

  expect((await hr.send(PROJECTS)).items).toEqual([
    { code: "007", name: "=2+2", customerName: "+Plus Srl", active: true },
  ]);
});

test("a preview names the customers that it would add, and changes nothing", async ({ company: { hr } }) => {
  await aCustomer(hr, { name: "Globex" });
  const file = "Code,Name,Customer\nA,Apollo,GLOBEX\nB,Gemini,Initech\nC,Mercury,initech";

  const report = await importFile(hr, "importProjects", file, { apply: false });

  expect(report).toMatchObject({ status: "ready", added: 3, notes: ["New customers: Initech"] });
  expect((await hr.send(PROJECTS)).items).toEqual([]);
});

test("a known code updates its project, and an empty cell leaves what is stored", async ({ company: { hr } }) => {
  await aProject(hr, { code: "APO", name: "Apollo", customerId: await aCustomer(hr, { name: "Globex" }) });

  await importFile(hr, "importProjects", "Codice;Commessa;Cliente;Attivo\napo;Apollo 2;;no");

  expect((await hr.send(PROJECTS)).items).toEqual([
    { code: "APO", name: "Apollo 2", customerName: "Globex", active: false },
  ]);
});

test("a code that comes twice stops the whole import", async ({ company: { hr } }) => {
  const report = await importFile(hr, "importProjects", "Code,Name\nA,Apollo\na,Gemini");

  expect(report.problems).toEqual([{ row: 2, line: 3, column: "code", cell: "a", code: "ROW_REPEATED" }]);
  expect((await hr.send(PROJECTS)).items).toEqual([]);
});

test("importing customers again adds nobody twice", async ({ company: { hr } }) => {
  const file = "Ragione sociale\nRossi, Bianchi & C.\nGlobex";
  await importFile(hr, "importCustomers", file);

  const report = await importFile(hr, "importCustomers", file);

  expect(report).toMatchObject({ added: 0, changed: 0, unchanged: 2 });
  expect((await hr.send(CUSTOMERS)).items).toEqual([
    { name: "Globex", active: true },
    { name: "Rossi, Bianchi & C.", active: true },
  ]);
});
