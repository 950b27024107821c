// What one member sends to reach each limit. A trial prepares its input, and gives the call that is timed.
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import sharp from "sharp";
import { writeWorkbook } from "../../src/exports/workbook.ts";
import { anExpense } from "../builders/expenses.ts";
import { importFile } from "../builders/imports.ts";
import { aReceipt } from "../builders/receipts.ts";

const MB = 1024 * 1024;
const CREATE_UPLOAD = "mutation { createUpload { link } }";

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const noticeLists = (count) => `{ ${times(count, (n) => `a${n}: notices { nextOffset }`).join(" ")} }`;

const sending = (document, variables?) => (user) => () => user.send(document, variables);

const importing = (makeFile) => async (user) => {
  const file = await makeFile();
  return () => importFile(user, "importProjects", file, { apply: false });
};

const attaching =
  (edge, format, options = {}) =>
  async (user) => {
    const create = { width: edge, height: edge, channels: 3, background: "white" };
    const photo = await sharp({ create, limitInputPixels: false }).toFormat(format, options).toBuffer();
    const expense = await anExpense(user);
    return () => aReceipt(user, expense, photo);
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

async function aWorkbookWith(sheetEnding) {
  const parts = unzipSync(await writeWorkbook([{ name: "A", headings: ["Code", "Name"], rows: [["A", "Apollo"]] }]));
  const path = "xl/worksheets/sheet1.xml";
  return zipSync({ ...parts, [path]: strToU8(strFromU8(parts[path]).replace("</sheetData>", `${sheetEnding}$&`)) });
}

function wideSheet() {
  const others = times(13, (n) => `Other ${n}`);
  return {
    name: "A",
    headings: ["Code", "Name", ...others],
    rows: times(50_000, (n) => [`P${n}`, `Project ${n}`, ...others]),
  };
}

const projectsCsv = (count) => `Code;Name\n${times(count, (n) => `P${n};Project ${n}`).join("\n")}`;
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
  "A workbook of 50,000 rows and 15 columns": importing(() => writeWorkbook([wideSheet()])),
  "A workbook that unpacks to 300 MB": importing(() => aWorkbookWith(" ".repeat(300 * MB))),
  "A workbook of a million rows": importing(() => aWorkbookWith(times(1_000_000, numberedRow).join(""))),
  "A workbook of 2 million unnumbered rows": importing(() => aWorkbookWith("<row><c><v>1</v></c></row>".repeat(2e6))),
  "A workbook with one cell in its far corner": importing(() =>
    aWorkbookWith('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
  ),
  "A PNG of 400 megapixels": attaching(20_000, "png"),
  "A progressive JPEG of 69 megapixels": attaching(8300, "jpeg", { progressive: true }),
  "A progressive JPEG of 25 megapixels": attaching(5000, "jpeg", { progressive: true, chromaSubsampling: "4:4:4" }),
  "A JPEG of 69 megapixels": attaching(8300, "jpeg"),
  "An upload after 300 others": repeating(300, CREATE_UPLOAD),
  "An export after 100 others": repeating(100, "mutation ($id: Id!) { exportPersonalData(id: $id) }"),
  "A request after 6,000 root fields": repeating(240, noticeLists(25)),
};
