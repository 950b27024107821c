import { refusalOf } from "@hr/testing/api-user";
import { aCharge, cardStatements, DELETE_CARD_STATEMENT, MARK_PRIVATE, REOPEN_CHARGE } from "@hr/testing/cards";
import { approvedExpenses, aRun, duePayments, paidExpenses, payBack, setUpPayments } from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { journalOf } from "../../../test/journal.ts";

async function aPrivateCharge(company) {
  return company.employee.send(MARK_PRIVATE, { chargeId: await aCharge(company) });
}

test("a private charge comes off its holder's payment, and clears the card's account", async ({ server, company }) => {
  await setUpPayments(company);
  await approvedExpenses(company, { amount: 100_00 });

  await aPrivateCharge(company);

  expect(await journalOf(server, company.hr, await aRun(company.hr))).toEqual([
    "Meals|100.00|",
    "Company cards||49.00",
    "Bank||51.00",
  ]);
});

test("a private charge is deducted once", async ({ company }) => {
  await aPrivateCharge(company);

  await paidExpenses(company, { amount: 100_00 });

  expect(await duePayments(company.hr, "amount")).toEqual([]);
});

test("a deducted charge that was not private after all is given back", async ({ company }) => {
  const chargeId = await aPrivateCharge(company);
  await paidExpenses(company, { amount: 100_00 });

  await company.hr.send(REOPEN_CHARGE, { chargeId });

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 49_00 }]);
});

test("a holder cannot take back a private charge that they have repaid", async ({ company }) => {
  const chargeId = await aPrivateCharge(company);
  await payBack(company, 49_00);

  expect((await refusalOf(company.employee.send(REOPEN_CHARGE, { chargeId }))).code).toBe("OWN_CHARGE");
});

test("a holder cannot call a refund private, which would pay it to them", async ({ company }) => {
  const chargeId = await aCharge(company, { amount: "-49.00" });

  expect((await refusalOf(company.employee.send(MARK_PRIVATE, { chargeId }))).code).toBe("OWN_CHARGE");
});

test("a statement with a private charge cannot be deleted", async ({ company }) => {
  await aPrivateCharge(company);
  const [statement] = await cardStatements(company.hr, "id");

  expect((await refusalOf(company.hr.send(DELETE_CARD_STATEMENT, statement))).code).toBe(
    "STATEMENT_HAS_PRIVATE_CHARGES",
  );
});
