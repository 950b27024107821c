import { importFile } from "@hr/testing/imports";
import { aSite } from "@hr/testing/organisation";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

const importPeople = (hr, lines) => importFile(hr, "importPeople", lines.join("\n"));

async function newcomers(hr, fields = "name") {
  return (await hr.send(`{ people(statuses: notInvited) { items { ${fields} } } }`)).items;
}

const PLAIN_CSV = Buffer.from("Nome;E-mail\r\nNiccolò Rossi;n@x.it\r\n", "latin1");

test.for([
  [
    "Google Workspace",
    "First Name [Required],Last Name [Required],Email Address [Required],New Primary Email [UPLOAD ONLY],Status [READ ONLY],Last Sign In [READ ONLY],Recovery Email,Employee ID,Manager Email",
    "Anna,Rossi,a@x.it,,Active,Never logged in,anna@home.it,,",
    "Bruno,Gone,b@x.it,,Suspended,2026/01/05 09:00:00,,,",
  ],
  [
    "Microsoft 365",
    "Block credential,Display name,First name,Last name,Office,Preferred language,User principal name",
    "False,Anna Rossi,,,,de-DE,a@x.it",
    "True,Bruno Gone,Bruno,Gone,,it-IT,b@x.it",
    "False,Gina Guest,,,,,g_home.it#EXT#@x.onmicrosoft.com",
  ],
  [
    "Microsoft Entra",
    "userPrincipalName,displayName,surname,mail,givenName,userType,accountEnabled",
    "ar@x.onmicrosoft.com,Rossi Anna (Sales),Rossi,a@x.it,Anna,Member,True",
    "b@x.it,Bruno Gone,Gone,,Bruno,Member,False",
  ],
  [
    "Entra's template",
    "version:v1.0",
    "Name [displayName] Required,User name [userPrincipalName] Required,Block sign in (Yes/No) [accountEnabled] Required,First name [givenName],Last name [surname]",
    "Anna Rossi,a@x.it,No,Anna,Rossi",
  ],
  ["Slack", "username,email,status,fullname,displayname", "anna,a@x.it,Member,Anna Rossi,annina"],
  [
    "BambooHR",
    'Employee #,"Last name, First name",Work Email,Hire Date,Termination Date,Supervisor',
    '7,"Rossi, Anna",a@x.it,2021-03-01,0000-00-00,"Manager, Mara"',
  ],
  ["Personio", "First name (legal),Last name (legal),Email,Termination date", "Anna,Rossi,a@x.it,"],
  [
    "an Italian payroll program",
    "Matr.;Cognome;Nome;E-mail;Responsabile;Contratto;Data cessazione",
    "00007;ROSSI;ANNA;A@X.IT;-;Tempo indeterminato;31/12/9999",
    "Totale dipendenti: 1",
  ],
])("a list from %s imports as it is", async ([, ...lines], { company: { hr } }) => {
  await importPeople(hr, lines);

  expect(await newcomers(hr, "name email leavingDate")).toEqual([
    { name: "Anna Rossi", email: "a@x.it", leavingDate: null },
  ]);
});

test("the preview names the people and the lines that are left out", async ({ company: { hr } }) => {
  const { notes } = await importPeople(hr, ["Name,E-mail,Status", "Bruno Gone,b@x.it,Suspended", "Total,1"]);

  expect(notes).toEqual([
    "Left out, since the file shows them as guests, or as not active with no leaving date: Bruno Gone",
    "The totals on these lines of the file are left out: 3",
  ]);
});

test("Excel's plain CSV waits for the answer about its letters", async ({ company: { hr } }) => {
  const report = await importFile(hr, "importPeople", PLAIN_CSV);

  expect(report.status).toBe("unsettled");
  expect(await newcomers(hr)).toEqual([]);
});

test("the answer about the letters decides the name", async ({ company: { hr } }) => {
  await importFile(hr, "importPeople", PLAIN_CSV, { encoding: "windowsWestern" });

  expect(await newcomers(hr)).toEqual([{ name: "Niccolò Rossi" }]);
});

test("a site is found as a payroll program spells it", async ({ company: { hr } }) => {
  await aSite(hr, { name: "Forlì" });

  await importPeople(hr, ["Nome;E-mail;Sede", "Anna;a@x.it;FORLI'"]);

  expect(await newcomers(hr, "siteName")).toEqual([{ siteName: "Forlì" }]);
});

test("a payroll program's spelling of a name renames nobody", async ({ company: { hr } }) => {
  await importPeople(hr, ["Name;E-mail", "Niccolò Rossi;n@x.it"]);

  await importPeople(hr, ["Nominativo;E-mail", "ROSSI NICCOLO';n@x.it"]);

  expect(await newcomers(hr)).toEqual([{ name: "Niccolò Rossi" }]);
});
