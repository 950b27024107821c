import { importFile } from "@hr/testing/imports";
import { aCustomer, aProject } from "@hr/testing/organisation";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { writeCsv } from "../../exports/csv.ts";
import { writeWorkbook } from "../../exports/workbook.ts";

const PROJECTS = "{ projects(includeArchived: true) { items { code name customerName active } } }";
const DETAILS = "{ projects { items { leadName members { name } tasks { name } budgetMinutes budgetAmount } } }";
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

test("projects without codes get numbers, and a second run adds none", async ({ company: { hr } }) => {
  const file = "Project,Client,Status\nWebsite,Globex,Active\nWebsite,Initech,Archived";
  await importFile(hr, "importProjects", file);

  await importFile(hr, "importProjects", file);

  expect((await hr.send(PROJECTS)).items).toEqual([
    { code: "#001", name: "Website", customerName: "Globex", active: true },
    { code: "#002", name: "Website", customerName: "Initech", active: false },
  ]);
});

test("a project that came without a code takes one from a later list", async ({ company: { hr } }) => {
  await importFile(hr, "importProjects", "Project\nApollo");

  await importFile(hr, "importProjects", "Code,Project\nAPO,Apollo");

  expect((await hr.send(PROJECTS)).items).toMatchObject([{ code: "APO", name: "Apollo" }]);
});

test("a name that two projects bear needs a code", async ({ company: { hr } }) => {
  await importFile(hr, "importProjects", "Code,Project\nA1,Apollo\nA2,Apollo");

  const report = await importFile(hr, "importProjects", "Project,Active\nApollo,No");

  expect(report.problems).toMatchObject([{ code: "NAME_AMBIGUOUS" }]);
});

test.for([
  ["importCustomers", "Cliente\nSOCIETA' ALFA SRL"],
  ["importProjects", "Progetto;Cliente\nApollo;Societa Alfa srl"],
])("%s knows a customer without its accents and dots", async ([mutation, file], { company: { hr } }) => {
  await aCustomer(hr, { name: "Società Alfa S.r.l." });

  expect(await importFile(hr, mutation, file)).toMatchObject({ status: "applied" });
  expect((await hr.send(CUSTOMERS)).items).toEqual([{ name: "Società Alfa S.r.l.", active: true }]);
});

test("an archived customer gets no new project", async ({ company: { hr } }) => {
  await aCustomer(hr, { name: "Globex", active: false });

  const report = await importFile(hr, "importProjects", "Project,Customer\nApollo,Globex");

  expect(report.problems).toMatchObject([{ column: "customerName", code: "NAME_ARCHIVED" }]);
});

test("a list gives leads, members, tasks and budgets", async ({ company: { hr, colleague } }) => {
  const file = `Code,Name,Lead,Members,Tasks,Budget hours,Budget amount
A,Apollo,EMPLOYEE EMMA,"${colleague.email}; Manager, Mara","Design, Build, design",120.5,0
B,Gemini,,"Other, Otto",,,"12,500.50"`;

  await importFile(hr, "importProjects", file);

  expect((await hr.send(DETAILS)).items).toEqual([
    {
      leadName: "Emma Employee",
      members: [{ name: "Carlo Colleague" }, { name: "Mara Manager" }],
      tasks: [{ name: "Build" }, { name: "Design" }],
      budgetMinutes: 7230,
      budgetAmount: null,
    },
    { leadName: null, members: [{ name: "Otto Other" }], tasks: [], budgetMinutes: null, budgetAmount: 12_500_50 },
  ]);
});

test("empty cells leave the lead, members, tasks and budget", async ({ company: { hr, employee } }) => {
  await aProject(hr, { leadId: employee.id, memberIds: [hr.id], tasks: [{ name: "Design" }], budgetMinutes: 600 });
  const before = await hr.send(DETAILS);

  await importFile(hr, "importProjects", "Code,Name,Lead,Members,Tasks,Budget hours\nAPO,Apollo 2,,,,");

  expect(await hr.send(DETAILS)).toEqual(before);
});

test.for([
  { headings: "Lead", cells: "Nina Nobody", column: "lead", code: "PROJECT_PERSON_UNKNOWN" },
  { headings: "Members", cells: "Emma Employee|Nina Nobody", column: "members", code: "PROJECT_PERSON_UNKNOWN" },
  { headings: "Budget hours", cells: "-5", column: "budgetHours", code: "NUMBER_TOO_SMALL" },
  {
    headings: "Budget hours,Budget amount",
    cells: "10,500",
    column: "budgetAmount",
    code: "BUDGET_IN_HOURS_AND_MONEY",
  },
])("$headings of $cells stops the import", async ({ headings, cells, ...problem }, { company: { hr } }) => {
  const report = await importFile(hr, "importProjects", `Code,Name,${headings}\nAPO,Apollo,${cells}`);

  expect(report.problems).toMatchObject([problem]);
});
