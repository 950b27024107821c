import { changePerson, detailsOf, SAVE_PERSON } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../test/fixtures.ts";
import { sendWithHeaders } from "../../test/send-with-headers.ts";

async function openEditor(server, { hr, employee }) {
  const revision = await hr.send("{ revision }");
  const details = await detailsOf(hr, employee);
  return (change) =>
    sendWithHeaders(server, hr, { "x-revision": revision }, SAVE_PERSON, { input: { ...details, ...change } });
}

test("of two saves from one revision, only one goes through", async ({ server, company }) => {
  const save = await openEditor(server, company);

  const answers = await Promise.all([save({ payrollNumber: "1" }), save({ payrollNumber: "2" })]);

  expect(answers).toEqual(expect.arrayContaining([{ savePerson: true }, "STALE_EDIT"]));
});

test("a change that came without a revision makes an open editor stale too", async ({ server, company }) => {
  const save = await openEditor(server, company);
  await changePerson(company.hr, company.employee, { leavingDate: "2027-12-31" });

  expect(await save({ payrollNumber: "1" })).toBe("STALE_EDIT");
});
