// What one member sends to reach each limit. A trial prepares its input, and gives the call that is timed.
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { setTimeout } from "node:timers/promises";
import { EXPORT_REPORT } from "@hr/testing/expense-export";
import { anExpense, aReport, readExpense } from "@hr/testing/expenses";
import { importFile } from "@hr/testing/imports";
import { EXPORT_ATTENDANCE } from "@hr/testing/payroll";
import { aPdfThatUnpacksTo } from "@hr/testing/pdf-files";
import { aReceipt } from "@hr/testing/receipts";
import {
  aBlankPicture,
  aLargeHeic,
  aReceiptPhoto,
  aWorkbookOfProjects,
  aWorkbookThatUnpacksTo,
  aWorkbookWith,
  MB,
  projectsCsv,
  times,
} from "./large-files.ts";

const CREATE_UPLOAD = "mutation { createUpload { link } }";
const EXPORT_PERSON = "mutation ($id: Id!) { exportPersonalData(id: $id) }";

const noticeLists = (count) => `{ ${times(count, (n) => `a${n}: notices { nextOffset }`).join(" ")} }`;

const sending = (document, variables?) => (user) => () => user.send(document, variables);

const importing = (makeFile) => async (user) => {
  const file = await makeFile();
  return () => importFile(user, "importProjects", file, { apply: false });
};

const attaching = (makeFile) => async (user) => {
  const [expense, file] = [await anExpense(user), await makeFile()];
  return () => aReceipt(user, expense, file);
};

/** Asks until a job's state has changed from the first, and fails unless it has become the second. */
async function untilChanged(ask, from: string, to: string) {
  while ((await ask()) === from) await setTimeout(100);
  const state = await ask();
  if (state !== to) throw new Error(state);
}

const untilExported = (user, id) =>
  untilChanged(
    async () => (await user.send("query ($id: Id!) { export(id: $id) { status } }", { id })).status,
    "running",
    "ready",
  );

async function scanning(user) {
  const photo = await aReceiptPhoto();
  return async () => {
    const expense = await anExpense(user, { amount: null, untouched: ["amount"] });
    await aReceipt(user, expense, photo);
    const reading = async () => (await readExpense(user, expense, "receipts { reading }")).receipts[0].reading;
    await untilChanged(reading, "pending", "read");
  };
}

async function aReportWithPhotos(user, count: number) {
  const photo = await aReceiptPhoto();
  const expenses = await Promise.all(times(count, () => anExpense(user)));
  for (const expense of expenses) await aReceipt(user, expense, photo);
  return aReport(user, expenses);
}

const printing = (photoCount) => async (user) => {
  const id = await aReportWithPhotos(user, photoCount);
  return async () => untilExported(user, await user.send(EXPORT_REPORT, { id, format: "pdf" }));
};

const exportingAllData = (photoCount) => async (user) => {
  await aReportWithPhotos(user, photoCount);
  return async () => untilExported(user, await user.send(EXPORT_PERSON, { id: user.id }));
};

// People who are exempt from clocking have a full month without punches.
const HIRE_EXEMPT_PEOPLE = `
  with hired as (
    insert into members (org_id, email, name, role, language, added_on)
    select org_id, n || '@example.com', 'Person ' || n, 'employee', 'en', '2020-01-01'
    from members, generate_series(1, $2::int) as n where id = $1 returning org_id as company_id, id
  ), employed as (
    insert into employments (org_id, member_id, hire_date) select company_id, id, '2020-01-01' from hired
  )
  insert into terms (org_id, member_id, valid_from, site_id, pattern, contract_id, exempt_from_clocking)
  select org_id, hired.id, valid_from, site_id, pattern, contract_id, true from hired, terms where member_id = $1`;

const exportingAMonth = (peopleCount, format) => async (user, _url, database) => {
  await database.query(HIRE_EXEMPT_PEOPLE, [user.id, peopleCount]);
  return async () => untilExported(user, await user.send(EXPORT_ATTENDANCE, { month: "2026-10", format }));
};

const atOnce = (count, trial) => async (user) => {
  const call = await trial(user);
  return () => Promise.all(times(count, call));
};

const together =
  (...trials) =>
  async (user) => {
    const calls = await Promise.all(trials.map((trial) => trial(user)));
    return () => Promise.all(calls.map((call) => call()));
  };

const uploading = (count, bytes) => async (user, url) => {
  const body = Buffer.alloc(bytes);
  const uploads = await Promise.all(times(count, () => user.send(CREATE_UPLOAD)));
  async function put({ link }) {
    // `fetch` would copy each body, and hold up this process's own timing.
    const [response] = await once(
      request(url + link, { method: "PUT" })
        .end(body)
        .on("error", () => {}),
      "response",
    );
    if (response.statusCode !== 204) throw new Error((await json(response)).code);
  }
  return () => Promise.all(uploads.map(put));
};

const repeating = (count, document) => async (user) => {
  const send = () => user.send(document, { id: user.id });
  await Promise.allSettled(times(count, send));
  return send;
};

const importingTheLargest = importing(() => aWorkbookThatUnpacksTo(39 * MB));
const doubling = (n) => `fragment f${n} on NoticePage { ...f${n + 1} ...f${n + 1} }`;
const numberedRow = (n) => `<row r="${n + 3}"><c r="A${n + 3}"><v>1</v></c></row>`;

export const TRIALS = {
  "A body of 2 MB": sending("{ __typename }", { note: "x".repeat(2 * MB) }),
  "A document of 900 kB": sending(`{ ${"a ".repeat(450_000)} }`),
  "A document of 9,000 tokens": sending(`{ ${"a ".repeat(9000)} }`),
  "A query 600 levels deep": sending(`${"{ a ".repeat(600)}${"}".repeat(600)}`),
  "200 root fields": sending(noticeLists(200)),
  "Fragments that double 100 times": sending(`{ notices { ...f0 } } ${times(100, doubling).join(" ")}`),
  "A page of a million rows": sending("{ notices(page: { limit: 1000000 }) { nextOffset } }"),
  "An upload of 200 MB": uploading(1, 200 * MB),
  "100 uploads of 10 MB at once": uploading(100, 10 * MB),
  "A CSV file of 50,000 rows": importing(() => projectsCsv(50_000)),
  "A CSV file of 50,001 rows": importing(() => projectsCsv(50_001)),
  "A CSV file of 2.5 million rows": importing(() => `Code;Name\n${"a;b\n".repeat(2_500_000)}`),
  "A CSV file of 10 million empty rows": importing(() => `Code;Name\n${"\n".repeat(10_000_000)}a;b`),
  "A CSV row of 10 million cells": importing(() => `Code;Name\n${";".repeat(10_000_000)}a`),
  "A workbook of 50,000 rows and 15 columns": importing(() => aWorkbookOfProjects(50_000, 15)),
  "A workbook that unpacks to 39 MB": importingTheLargest,
  "Four of those at once": atOnce(4, importingTheLargest),
  "A workbook of 51,000 rows and 15 columns": importing(() => aWorkbookOfProjects(51_000, 15)),
  "A workbook that unpacks to 300 MB": importing(() => aWorkbookWith(" ".repeat(300 * MB))),
  "A workbook of a million rows": importing(() => aWorkbookWith(times(1_000_000, numberedRow).join(""))),
  "A workbook of 1.5 million unnumbered rows": importing(() =>
    aWorkbookWith("<row><c><v>1</v></c></row>".repeat(1.5e6)),
  ),
  "A workbook with one cell in its far corner": importing(() =>
    aWorkbookWith('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
  ),
  "A PNG of 400 megapixels": attaching(() => aBlankPicture(20_000, "png")),
  "A progressive JPEG of 69 megapixels": attaching(() => aBlankPicture(8300, "jpeg", { progressive: true })),
  "A progressive JPEG of 25 megapixels": attaching(() =>
    aBlankPicture(5000, "jpeg", { progressive: true, chromaSubsampling: "4:4:4" }),
  ),
  "A JPEG of 69 megapixels": attaching(() => aBlankPicture(8300, "jpeg")),
  "A HEIC photo of 24.5 megapixels": attaching(aLargeHeic),
  "Five HEIC photos at once": atOnce(5, attaching(aLargeHeic)),
  "A PDF that unpacks to 1,000 MB": attaching(() => aPdfThatUnpacksTo(1000 * MB)),
  "Ten receipts to be read at once": atOnce(10, scanning),
  "Two PDFs at once of a report with 150 photos": atOnce(2, printing(150)),
  "All data of a person with 150 photos": exportingAllData(150),
  "The month's workbook for 1,000 people": exportingAMonth(1000, "workbook"),
  "The month's CSV file for 5,000 people": exportingAMonth(5000, "csv"),
  "With 1 GB: the largest workbook, a HEIC photo, a reading and that PDF, all twice at once": atOnce(
    2,
    together(importingTheLargest, attaching(aLargeHeic), scanning, printing(150)),
  ),
  "An upload after 300 others": repeating(300, CREATE_UPLOAD),
  "An export after 100 others": repeating(100, EXPORT_PERSON),
  "A request after 6,000 root fields": repeating(240, noticeLists(25)),
};
