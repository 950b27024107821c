import { hash } from "node:crypto";
import { EXPORT_SHEET } from "@hr/testing/payroll";
import { readPdf } from "@hr/testing/pdf-files";
import { expect } from "vitest";
import { downloadExport } from "../download-export.ts";
import { expectedAnswer } from "./corrections.ts";
import { storedJson, test } from "./upgraded-server.ts";

const RECEIPT_LINK = "query ($id: Id!) { receiptLink(id: $id) }";

for (const record of storedJson("exports.json")) {
  test(`an upgrade keeps ${record.name}`, async ({ server, company }) => {
    const user = company[record.askedBy];

    const { name, bytes } = await downloadExport(server, user, await user.send(record.query));

    expect({ fileName: name, lines: bytes.toString().split("\n") }).toEqual(expectedAnswer(record));
  });
}

test("a month that version 1 closed has attendance sheets, with each day's plan", async ({ server, company }) => {
  const { emma } = company;

  const id = await emma.send(EXPORT_SHEET, { month: "2026-03", memberId: emma.id });

  const [page] = await readPdf((await downloadExport(server, emma, id)).bytes);
  expect(page.lines).toContainEqual(expect.stringMatching(/^Wed 11 Mar 8 h 6 h Time off \(ROL\) 2 h/));
});

test("an upgrade keeps a photo receipt", async ({ company: { emma, files } }) => {
  const link = await emma.send(RECEIPT_LINK, { id: files.photoReceipt.id });

  expect(hash("sha256", await emma.download(link))).toBe(files.photoReceipt.sha256);
});

test("an upgrade keeps a PDF receipt", async ({ company: { emma, files } }) => {
  const link = await emma.send(RECEIPT_LINK, { id: files.pdfReceipt.id });

  expect(hash("sha256", await emma.download(link))).toBe(files.pdfReceipt.sha256);
});

test("an upgrade keeps a document that is shared with the consultant", async ({ company: { paola, files } }) => {
  const { id, sha256 } = files.sharedDocument;

  const { link } = await paola.send("mutation ($id: Id!) { downloadDocument(id: $id) { link } }", { id });

  expect(hash("sha256", await paola.download(link))).toBe(sha256);
});
