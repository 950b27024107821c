import { readFile } from "node:fs/promises";
import { crc32 } from "node:zlib";
import { PDFDocument } from "@cantoo/pdf-lib";
import { refusalOf } from "@hr/testing/api-user";
import { anExpense, readExpense, submitExpense } from "@hr/testing/expenses";
import { aPdfThatUnpacksTo } from "@hr/testing/pdf-files";
import { aReceipt, ATTACH_RECEIPT, PHOTO, RECEIPT_LINK, REMOVE_RECEIPT } from "@hr/testing/receipts";
import sharp from "sharp";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { prepareFile } from "./prepare-file.ts";

const HEIC = new URL("../../../test/files/4032x3024.heic", import.meta.url);

const aPicture = (width, height) => sharp({ create: { width, height, channels: 3, background: "grey" } });

async function aTwoPagePdf(passwords?) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText("Invoice");
  pdf.addPage().drawText("Terms");
  if (passwords) pdf.encrypt(passwords);
  return pdf.save({ useObjectStreams: false });
}

function aPngThatClaims(edge) {
  const png = Buffer.from(PHOTO);
  png.writeUInt32BE(edge, 16);
  png.writeUInt32BE(edge, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const cutShort = (bytes) => bytes.subarray(0, bytes.length * 0.7);

async function asStored(user, bytes) {
  const id = await aReceipt(user, await anExpense(user), bytes);
  return user.download(await user.send(RECEIPT_LINK, { id }));
}

test("a HEIC photo of 4032 × 3024 is stored as a JPEG of 2000 × 1500", async ({ company: { employee } }) => {
  const heic = await readFile(HEIC);

  const stored = await asStored(employee, heic);

  expect(await sharp(stored).metadata()).toMatchObject({ format: "jpeg", width: 2000, height: 1500 });
});

test("a photo is stored upright and without its location", async ({ company: { employee } }) => {
  const sideways = aPicture(400, 300)
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitude: "45/1 28/1 0/1" } });

  const { width, height, exif } = await sharp(await asStored(employee, await sideways.jpeg().toBuffer())).metadata();

  expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
});

test("a PDF is stored as it came", async ({ company: { employee } }) => {
  const pdf = Buffer.from(await aTwoPagePdf());

  expect(await asStored(employee, pdf)).toEqual(pdf);
});

test("a PDF that is only locked against editing is stored unlocked", async ({ company: { employee } }) => {
  const stored = await asStored(employee, await aTwoPagePdf({ ownerPassword: "airline" }));

  expect((await PDFDocument.load(stored)).getPageCount()).toBe(2);
});

test.for([
  ["a text file", () => Buffer.from("Lunch, 18.40"), "RECEIPT_WRONG_TYPE"],
  ["an empty file", () => Buffer.alloc(0), "RECEIPT_WRONG_TYPE"],
  ["a PDF with a password", () => aTwoPagePdf({ userPassword: "secret" }), "RECEIPT_LOCKED"],
  ["a truncated PDF", () => aTwoPagePdf().then(cutShort), "RECEIPT_BROKEN"],
  ["a truncated photo", () => aPicture(900, 900).jpeg().toBuffer().then(cutShort), "RECEIPT_BROKEN"],
  ["a truncated HEIC photo", () => readFile(HEIC).then(cutShort), "RECEIPT_BROKEN"],
  ["a PDF that unpacks to 300 MB", () => aPdfThatUnpacksTo(300e6), "RECEIPT_TOO_COMPLEX"],
  ["an image of 60,000 × 60,000", () => aPngThatClaims(60_000), "RECEIPT_TOO_MANY_PIXELS"],
])("%s is refused with its reason, and the expense is kept", async ([, makeFile, code], { company: { employee } }) => {
  const expense = await anExpense(employee);

  const refusal = await refusalOf(aReceipt(employee, expense, await makeFile()));

  expect(refusal.code).toBe(code);
  expect(await readExpense(employee, expense, "amount receipts { id }")).toEqual({ amount: 1840, receipts: [] });
});

test("a file that is not decoded in time is refused", async ({ server }) => {
  await expect(prepareFile(server.runtime, () => readFile(HEIC), 1)).rejects.toMatchObject({
    code: "RECEIPT_TOO_SLOW",
  });
});

test("a receipt that is sent twice is attached once", async ({ company: { employee } }) => {
  const expense = await anExpense(employee);
  const variables = { write: employee.newWrite(), expenseId: expense.id };

  await employee.send(ATTACH_RECEIPT, { ...variables, uploadId: await employee.upload(PHOTO) });
  await employee.send(ATTACH_RECEIPT, { ...variables, uploadId: await employee.upload(PHOTO) });

  expect(await readExpense(employee, expense, "receipts { id }")).toEqual({ receipts: [{ id: variables.write.id }] });
});

test("a submitted expense takes no more receipts", async ({ company: { employee } }) => {
  const expense = await anExpense(employee);
  await submitExpense(employee, expense);

  expect((await refusalOf(aReceipt(employee, expense))).code).toBe("EXPENSE_LOCKED");
});

test("a removed receipt's file is deleted", async ({ server, company: { employee } }) => {
  const expense = await anExpense(employee);
  const id = await aReceipt(employee, expense);
  const link = await employee.send(RECEIPT_LINK, { id });

  await employee.send(REMOVE_RECEIPT, { write: employee.newWrite(), expenseId: expense.id, id });
  await server.runJobs();

  expect((await fetch(`${server.url}${link}`)).status).toBe(404);
});

test.for([
  ["a progressive JPEG", (picture) => picture.jpeg({ progressive: true })],
  ["a WebP", (picture) => picture.webp({ effort: 0 })],
])("%s of over 25 megapixels is refused", async ([, encode], { server }) => {
  await expect(prepareFile(server.runtime, () => encode(aPicture(5001, 5000)).toBuffer())).rejects.toMatchObject({
    code: "RECEIPT_TOO_MANY_PIXELS",
    values: { limit: 25 },
  });
});
