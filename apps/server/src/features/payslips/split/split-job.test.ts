import { refusalOf } from "@hr/testing/api-user";
import {
  CARLO_CODE,
  EMMA_CODE,
  EXPORT_PAGE,
  GIVE_PAGE,
  OTHER_CODE,
  payslipsSaying,
  PUBLISH_DELIVERY,
  readDelivery,
  uploadDelivery,
} from "@hr/testing/payslips";
import { aPdfSaying } from "@hr/testing/pdf-files";
import { expect } from "vitest";
import { downloadExport } from "../../../../test/download-export.ts";
import { test } from "../../../../test/fixtures.ts";
import { aDraft, aPublished, CARLO_PAGE, EMMA_PAGE, linesOf, openNewest, textsOf } from "../../../../test/payslips.ts";

async function encrypted(userPassword: string) {
  const pdf = await aPdfSaying(EMMA_PAGE, CARLO_PAGE);
  pdf.encrypt({ userPassword, ownerPassword: "owner" });
  return pdf.save();
}

test("the preview says who gets which pages, who gets none, and which pages are in doubt", async ({
  server,
  company,
}) => {
  const { hr } = company;
  const pages = [EMMA_PAGE, "Summary", `${EMMA_CODE} ${CARLO_CODE}`, OTHER_CODE, EMMA_PAGE];

  const id = await aDraft(server, company, { pages });

  expect(await linesOf(hr, id, "recipients", "person { name } pages")).toEqual([
    { person: { name: "Emma Employee" }, pages: [1, 5] },
  ]);
  expect((await linesOf(hr, id, "missing", "person { name } state")).slice(0, 2)).toEqual([
    { person: { name: "Carlo Colleague" }, state: "noPage" },
    { person: { name: "Hanna Human" }, state: "noCode" },
  ]);
  expect(await linesOf(hr, id, "doubtful", "pages state named")).toEqual([
    { pages: [2], state: "nobody", named: [] },
    { pages: [3], state: "several", named: ["Emma Employee", "Carlo Colleague"] },
    { pages: [4], state: "stranger", named: [OTHER_CODE] },
  ]);
});

test("a colleague's payslip that was cropped off the page still counts as being on it", async ({ server, company }) => {
  const pdf = await aPdfSaying(EMMA_PAGE);
  pdf.getPage(0).drawText(CARLO_PAGE, { x: 50, y: 100 });
  pdf.getPage(0).setMediaBox(0, 420, 595, 420);

  const id = await aDraft(server, company, { bytes: await pdf.save() });

  expect(await linesOf(company.hr, id, "doubtful", "state")).toEqual([{ state: "several" }]);
});

test("a file that is locked against editing only is split", async ({ server, company }) => {
  await aPublished(server, company, { bytes: await encrypted("") });

  expect(await textsOf(await openNewest(company.employee))).toEqual([EMMA_PAGE]);
});

test.for([
  ["PDF_WITHOUT_TEXT", () => payslipsSaying("", "")],
  ["PDF_LOCKED", () => encrypted("secret")],
  ["PDF_BROKEN", () => "%PDF-1.7 nothing %%EOF"],
])("a split fails with the reason %s", async ([failure, aFile], { server, company }) => {
  const id = await aDraft(server, company, { bytes: await aFile() });

  expect(await readDelivery(company.hr, id, "status failure")).toEqual({ status: "failed", failure });
});

test("a file that is no PDF is refused at once", async ({ company }) => {
  expect((await refusalOf(uploadDelivery(company.hr, "name;net"))).code).toBe("NOT_A_PDF");
});

test("a doubtful page can be looked at", async ({ server, company }) => {
  const id = await aDraft(server, company, { pages: [EMMA_PAGE, "Continued"] });

  const { bytes } = await downloadExport(server, company.hr, await company.hr.send(EXPORT_PAGE, { id, page: 2 }));

  expect(await textsOf(bytes)).toEqual(["Continued"]);
});

test("a page that HR gives to someone joins their file", async ({ server, company }) => {
  const { hr, employee } = company;
  const id = await aDraft(server, company, { pages: [EMMA_PAGE, "Continued"] });

  await hr.send(GIVE_PAGE, { id, page: 2, memberId: employee.id });
  await server.runJobs();
  await hr.send(PUBLISH_DELIVERY, { id, revision: 2 });

  expect(await textsOf(await openNewest(employee))).toEqual([EMMA_PAGE, "Continued"]);
});

test("a scanned contract for one person reaches them byte for byte", async ({ server, company }) => {
  const bytes = await payslipsSaying("", "");

  await aPublished(server, company, {
    bytes,
    input: { kind: "other", title: "Contract", recipientId: company.employee.id },
  });

  expect(await openNewest(company.employee)).toEqual(Buffer.from(bytes));
});
