import { refusalOf } from "@hr/testing/api-user";
import {
  aBilledTaxi,
  BILL_STATEMENT,
  draftLines,
  draftStatement,
  EXPORT_BILLED,
  hoursForGlobex,
  UNDO_STATEMENT,
} from "@hr/testing/recharge";
import { amend } from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

async function anUndoneTaxi(company) {
  const billed = await aBilledTaxi(company);
  await company.hr.send(UNDO_STATEMENT, { id: billed.id });
  return billed;
}

/** The billed taxi is lowered to 35.00, and a second statement credits the difference. */
async function aCreditedTaxi(company) {
  const { id, taxi, scope } = await aBilledTaxi(company);
  await amend(company.hr, taxi, { amount: 35_00 });
  const creditId = await company.hr.send(BILL_STATEMENT, { scope, total: -3_50, invoiceReference: "NC 7" });
  return { id, creditId, scope };
}

test("the lines of an undone statement are to bill again, and not as differences", async ({ company }) => {
  const { scope } = await anUndoneTaxi(company);

  expect(await draftLines(company.hr, scope, "amount timesBilled")).toEqual([{ amount: 38_50, timesBilled: 0 }]);
});

test("the hours of an undone statement are to bill again", async ({ company }) => {
  const scope = await hoursForGlobex(company, 150);
  const id = await company.hr.send(BILL_STATEMENT, { scope, total: 0 });

  await company.hr.send(UNDO_STATEMENT, { id });

  expect(await draftStatement(company.hr, scope, "hours { minutes }")).toEqual({ hours: [{ minutes: 150 }] });
});

test("of two people who bill an undone line at once, one succeeds", async ({ company }) => {
  const { scope } = await anUndoneTaxi(company);

  const tries = await Promise.allSettled([1, 2].map(() => company.hr.send(BILL_STATEMENT, { scope, total: 38_50 })));

  expect(tries.map(({ status }) => status).toSorted()).toEqual(["fulfilled", "rejected"]);
});

test("an undone statement stays on record, with who undid it and why", async ({ company }) => {
  const { id } = await anUndoneTaxi(company);

  const query = "query ($id: Id!) { billedStatement(id: $id) { total undo { byName reason } } }";

  expect(await company.hr.send(query, { id })).toEqual({
    total: 38_50,
    undo: { byName: "Hanna Human", reason: "Wrong customer." },
  });
});

test.for([
  ["undone again", UNDO_STATEMENT],
  ["exported", EXPORT_BILLED],
])("an undone statement cannot be %s", async ([, action], { company }) => {
  const { id } = await anUndoneTaxi(company);

  expect((await refusalOf(company.hr.send(action, { id }))).code).toBe("STATEMENT_UNDONE");
});

test("an undo needs a reason", async ({ company }) => {
  const { id } = await aBilledTaxi(company);

  expect((await refusalOf(company.hr.send(UNDO_STATEMENT, { id, reason: " " }))).field).toBe("reason");
});

test("a statement cannot be undone while a later one corrects its line", async ({ company }) => {
  const { id } = await aCreditedTaxi(company);

  expect(await refusalOf(company.hr.send(UNDO_STATEMENT, { id }))).toMatchObject({
    code: "STATEMENT_CORRECTED_SINCE",
    values: { reference: "NC 7" },
  });
});

test("an undone difference is owed again", async ({ company }) => {
  const { creditId, scope } = await aCreditedTaxi(company);

  await company.hr.send(UNDO_STATEMENT, { id: creditId });

  expect(await draftLines(company.hr, scope, "amount timesBilled")).toEqual([{ amount: -3_50, timesBilled: 1 }]);
});
