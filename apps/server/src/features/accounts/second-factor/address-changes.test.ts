import { signInByCode } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { ownDocuments } from "@hr/testing/payslips";
import { changePerson, deactivate } from "@hr/testing/people";
import { appCode, aSecondFactor, CONFIRM_ADDRESS_CHANGE } from "@hr/testing/second-factor";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aPublished, EMMA_PAGE, openNewest, textsOf } from "../../../../test/payslips.ts";

const ENTER = "mutation ($id: Id!) { enterOrganisation(memberId: $id) { token } }";

async function atNewAddress(server, { hr, employee }) {
  const email = `new.${employee.email}`;
  await changePerson(hr, employee, { email });
  return signInByCode(server, email);
}

test("a new address does not open a member who has a second factor", async ({ server, company }) => {
  const { id } = company.employee;
  const { secret } = await aSecondFactor(server, company.employee);
  const user = await atNewAddress(server, company);

  await refusalOf(user.send(CONFIRM_ADDRESS_CHANGE, { id, code: appCode(server, secret, 100) }));

  expect((await refusalOf(user.send(ENTER, { id }))).code).toBe("NOT_ALLOWED");
});

test("the old factor's code moves the member to the new address", async ({ server, company }) => {
  const { id } = company.employee;
  const { nextCode } = await aSecondFactor(server, company.employee);
  const user = await atNewAddress(server, company);

  await user.send(CONFIRM_ADDRESS_CHANGE, { id, code: nextCode });

  const viewer = await user.send("{ viewer { memberships { memberId } addressChanges { memberId } } }");
  expect(viewer).toEqual({ memberships: [{ memberId: id }], addressChanges: [] });
});

test("the factor guards the new address too", async ({ server, company }) => {
  const { nextCode } = await aSecondFactor(server, company.employee);
  const user = await atNewAddress(server, company);

  await user.send(CONFIRM_ADDRESS_CHANGE, { id: company.employee.id, code: nextCode });

  expect((await refusalOf(signInByCode(server, user.email))).code).toBe("SECOND_FACTOR_NEEDED");
});

test("an old session of the new address cannot give it the factor", async ({ server, company }) => {
  const { recoveryCodes } = await aSecondFactor(server, company.employee);
  const user = await atNewAddress(server, company);
  server.setTime("2027-03-01T09:15:00+01:00");

  const confirming = user.send(CONFIRM_ADDRESS_CHANGE, { id: company.employee.id, code: recoveryCodes[0] });

  expect((await refusalOf(confirming)).code).toBe("CONFIRM_IDENTITY");
});

test("a leaver's documents move to a private address only with the factor", async ({ server, company }) => {
  const { id } = company.employee;
  const { nextCode } = await aSecondFactor(server, company.employee);
  await aPublished(server, company);
  await deactivate(company.hr, company.employee);
  const leaver = await atNewAddress(server, company);
  expect((await refusalOf(ownDocuments(leaver, id))).code).toBe("NOT_ALLOWED");

  await leaver.send(CONFIRM_ADDRESS_CHANGE, { id, code: nextCode });

  expect(await textsOf(await openNewest(leaver, id))).toEqual([EMMA_PAGE]);
});
