import { utimes } from "node:fs/promises";
import { join } from "node:path";
import { anExpense } from "@hr/testing/expenses";
import { aDocument } from "@hr/testing/payroll";
import { aReceipt, PHOTO } from "@hr/testing/receipts";
import { expect } from "vitest";
import { test } from "../../test/fixtures.ts";
import { expiryJob } from "./expiry-job.ts";

const storedKeys = async ({ runtime }, { id }) => (await runtime.files.list(`org/${id}`)).map(({ key }) => key);
const addReceipt = async ({ employee }) => aReceipt(employee, await anExpense(employee));

async function backdateFiles(server, company, days) {
  const then = new Date(Date.now() - days * 86_400_000);
  for (const key of await storedKeys(server, company)) await utimes(join(server.filesFolder, key), then, then);
}

async function removedOvernight(server, company) {
  const before = await storedKeys(server, company);
  await expiryJob.run({ runtime: server.runtime, orgId: company.id }, null);
  const after = await storedKeys(server, company);
  return before.filter((key) => !after.includes(key));
}

test.for([
  ["receipts", 6, 0],
  ["receipts", 8, 1],
  ["documents", 8, 1],
])(
  "of a stray file among %s, %i days older than the newest, %i goes",
  async ([folder, days, count], { server, company }) => {
    await server.runtime.files.write(`org/${company.id}/${folder}/stray`, PHOTO);
    await backdateFiles(server, company, days);
    await addReceipt(company);

    expect(await removedOvernight(server, company)).toHaveLength(count);
  },
);

test("an old document does not keep a stray receipt", async ({ server, company }) => {
  const stray = `org/${company.id}/receipts/stray`;
  await aDocument(company.hr);
  await server.runtime.files.write(stray, PHOTO);
  await backdateFiles(server, company, 8);
  await addReceipt(company);

  expect(await removedOvernight(server, company)).toEqual([stray]);
});

test("old receipts, thumbnails and documents stay", async ({ server, company }) => {
  await addReceipt(company);
  await aDocument(company.hr);
  await backdateFiles(server, company, 400);
  await addReceipt(company);

  expect(await removedOvernight(server, company)).toEqual([]);
});

test("a database from an old backup leaves the files that came after it", async ({ server, company }) => {
  await addReceipt(company);
  await server.runtime.files.write(`org/${company.id}/receipts/later`, PHOTO);
  await backdateFiles(server, company, 400);

  expect(await removedOvernight(server, company)).toEqual([]);
});
