import { refusalOf } from "@hr/testing/api-user";
import { noticesOf } from "@hr/testing/notifications";
import { aDocument, DOWNLOAD_DOCUMENT, DELETE_DOCUMENT, SAVE_DOCUMENT } from "@hr/testing/payroll";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

const DOCUMENTS = "{ documents { items { title } } }";

test("a new document is hidden from the consultant", async ({ company: { hr, consultant } }) => {
  const id = await aDocument(hr);

  expect((await consultant.send(DOCUMENTS)).items).toEqual([]);
  expect(await refusalOf(consultant.send(DOWNLOAD_DOCUMENT, { id }))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("sharing a document tells the consultant once, without its title", async ({ company: { hr, consultant } }) => {
  const id = await aDocument(hr);

  await hr.send(SAVE_DOCUMENT, { id, input: { title: "Contract", sharedWithPayroll: true } });
  await hr.send(SAVE_DOCUMENT, { id, input: { title: "Signed contract", sharedWithPayroll: true } });

  expect(await noticesOf(consultant)).toMatchObject([{ text: "Acme has shared a document with you." }]);
});

test("a download is audited", async ({ company: { hr, consultant } }) => {
  const id = await aDocument(hr, { sharedWithPayroll: true });

  await consultant.send(DOWNLOAD_DOCUMENT, { id });

  const { items } = await hr.send("{ auditEntries(topics: [payroll]) { items { actorName summary } } }");
  expect(items[0]).toEqual({ actorName: "Paola Payroll", summary: "Downloaded Contract" });
});

test("deleting a document removes its file", async ({ server, company: { hr } }) => {
  const id = await aDocument(hr);
  const { link } = await hr.send(DOWNLOAD_DOCUMENT, { id });

  await hr.send(DELETE_DOCUMENT, { id });
  await server.runJobs();

  expect((await fetch(`${server.url}${link}`)).status).toBe(404);
});

test("a file's name holds no folder", async ({ company: { hr } }) => {
  const id = await aDocument(hr, { fileName: "2026/27 terms.txt" });

  expect((await hr.send(DOWNLOAD_DOCUMENT, { id })).name).toBe("2026_27 terms.txt");
});

test("an empty file is refused", async ({ company: { hr } }) => {
  expect(await refusalOf(aDocument(hr, { content: "" }))).toMatchObject({ code: "DOCUMENT_EMPTY" });
});
