import { refusalOf } from "@hr/testing/api-user";
import { EXPORT_REPORT } from "@hr/testing/expense-export";
import { anExpense, aReport } from "@hr/testing/expenses";
import { aLogo } from "@hr/testing/organisation";
import { readPdf } from "@hr/testing/pdf-files";
import { PHOTO } from "@hr/testing/receipts";
import sharp from "sharp";
import { expect } from "vitest";
import { downloadExport } from "../../../../test/download-export.ts";
import { aCompany, test } from "../../../../test/fixtures.ts";

const LOGO = "{ logo { width height } }";

test("a large logo is shrunk, and keeps its shape", async ({ company: { hr, employee } }) => {
  const picture = sharp({ create: { width: 3000, height: 1500, channels: 3, background: "navy" } });

  await aLogo(hr, await picture.png().toBuffer());

  expect(await employee.send(LOGO)).toEqual({ width: 320, height: 160 });
});

test("a PDF shows the logo", async ({ server, company: { hr, employee } }) => {
  await aLogo(hr, PHOTO);
  const id = await aReport(employee, [await anExpense(employee)]);

  const { bytes } = await downloadExport(server, employee, await employee.send(EXPORT_REPORT, { id, format: "pdf" }));

  expect((await readPdf(bytes))[0].pictures).toHaveLength(1);
});

test("an SVG file is refused", async ({ company: { hr } }) => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  expect((await refusalOf(aLogo(hr, svg))).code).toBe("LOGO_UNREADABLE");
});

test("a logo can be removed", async ({ company: { hr } }) => {
  await aLogo(hr, PHOTO);

  await hr.send("mutation { removeLogo }");

  expect(await hr.send(LOGO)).toBeNull();
});

test("another organisation does not get the logo", async ({ server, company }) => {
  await aLogo(company.hr, PHOTO);

  expect(await (await aCompany(server)).hr.send(LOGO)).toBeNull();
});
