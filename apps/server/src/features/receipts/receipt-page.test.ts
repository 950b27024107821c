import { anExpense } from "@hr/testing/expenses";
import { aPdfSaying } from "@hr/testing/pdf-files";
import { aReceipt, RECEIPT_PAGE } from "@hr/testing/receipts";
import sharp from "sharp";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

async function pageOf(employee, file, number) {
  const id = await aReceipt(employee, await anExpense(employee), file);
  const { dataUri, pageCount } = await employee.send(RECEIPT_PAGE, { id, number });
  const picture = sharp(Buffer.from(dataUri.split(",")[1], "base64"));
  const { width, height } = await picture.metadata();
  return { pageCount, width, height, hasInk: (await picture.stats()).channels[0].min < 100 };
}

test("the page that is asked of a PDF comes as a picture", async ({ company: { employee } }) => {
  const pdf = await aPdfSaying(" ", "Total 420.00");

  expect(await pageOf(employee, await pdf.save(), 2)).toMatchObject({ pageCount: 2, hasInk: true });
});

test("a huge page is drawn no larger than a photo", async ({ company: { employee } }) => {
  const pdf = await aPdfSaying("Poster");
  pdf.getPage(0).setSize(14_400, 7200);

  expect(await pageOf(employee, await pdf.save(), 1)).toMatchObject({ width: 2000, height: 1000 });
});

test("a photo is its own one page", async ({ company: { employee } }) => {
  expect(await pageOf(employee, undefined, 1)).toMatchObject({ pageCount: 1, width: 6, height: 8 });
});
