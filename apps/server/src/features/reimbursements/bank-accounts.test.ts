import { refusalOf } from "@hr/testing/api-user";
import { noticesOf } from "@hr/testing/notifications";
import { auditOf } from "@hr/testing/organisation";
import { aBankAccount, anOpenRun, paymentsOfRun } from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

test("a mistyped IBAN is refused beside its field", async ({ company: { employee } }) => {
  const refusal = await refusalOf(aBankAccount(employee, { iban: "DE89370400440532013001" }));

  expect(refusal).toMatchObject({ code: "INVALID_IBAN", field: "iban" });
});

test("a change of IBAN is audited", async ({ company: { hr, employee } }) => {
  await aBankAccount(employee, { iban: "NL91 ABNA 0417 1643 00" });

  expect(await auditOf(hr, "bank account")).toMatchObject([
    { actorName: "Emma Employee", changes: [{ label: "IBAN", before: null, after: "NL91ABNA0417164300" }] },
  ]);
});

test("the owner is told when HR changes their IBAN", async ({ company: { hr, employee } }) => {
  await aBankAccount(hr, { memberId: employee.id });

  expect(await noticesOf(employee)).toMatchObject([
    { text: "Hanna Human changed the bank account for your reimbursements" },
  ]);
});

test("a run keeps the IBAN that it started with", async ({ company }) => {
  const id = await anOpenRun(company);

  await aBankAccount(company.employee, { iban: "NL91ABNA0417164300" });

  expect(await paymentsOfRun(company.hr, id, "iban")).toEqual([{ iban: "DE89370400440532013000" }]);
});
