import { amend, aPaidAdvance, approvedExpenses, aRun, setUpPayments } from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

test("an expense lowered while its run is unpaid adds the difference to the debt", async ({ company }) => {
  await setUpPayments(company);
  const [expense] = await approvedExpenses(company, { amount: 878_00, tripId: await aPaidAdvance(company, 1000_00) });
  await aRun(company.hr);

  await amend(company.hr, expense, { amount: 800_00 });

  expect(await company.employee.send("{ myDebt }")).toBe(200_00);
});
