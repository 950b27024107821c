import { DELETE_ACCOUNT, SET_PASSWORD, signInByCode, WITH_PASSWORD } from "@hr/testing/accounts";
import { apiUser, refusalOf } from "@hr/testing/api-user";
import { approve } from "@hr/testing/approvals";
import { noticesOf } from "@hr/testing/notifications";
import { changeRole, deactivate } from "@hr/testing/people";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

function deleteAccount(user) {
  return user.send(DELETE_ACCOUNT, { email: user.email });
}

test("deleting an account signs out all its devices", async ({ server, company: { employee } }) => {
  const otherPhone = await signInByCode(server, employee.email);

  await deleteAccount(employee);

  expect(await refusalOf(otherPhone.send("{ viewer { email } }"))).toMatchObject({ code: "SESSION_REVOKED" });
});

test("a deleted account's password no longer signs in", async ({ server, company: { employee } }) => {
  const credentials = { email: employee.email, password: "a long password" };
  await employee.send(SET_PASSWORD, credentials);

  await deleteAccount(employee);

  expect(await refusalOf(apiUser(server.url).send(WITH_PASSWORD, credentials))).toMatchObject({
    code: "WRONG_PASSWORD",
  });
});

test("the employer's records outlive the account", async ({ server, company: { employee, manager } }) => {
  const week = await aSubmittedWeek(employee);
  await deleteAccount(employee);

  await approve(manager, week);

  expect(await noticesOf(await signInByCode(server, employee.email))).toMatchObject([{ topic: "decisions" }]);
});

test("deletion is confirmed with the account's own address", async ({ company: { employee, colleague } }) => {
  const refusal = await refusalOf(employee.send(DELETE_ACCOUNT, { email: colleague.email }));

  expect(refusal).toMatchObject({ code: "NOT_YOUR_EMAIL", field: "email" });
});

test("the only one in HR cannot leave other people behind", async ({ company: { hr } }) => {
  expect(await refusalOf(deleteAccount(hr))).toMatchObject({
    code: "ONLY_HR_ACCOUNT",
    values: { organisation: "Acme" },
  });
});

test("of two in HR who delete their accounts at once, one is refused", async ({ company: { hr, colleague } }) => {
  await changeRole(hr, colleague, "hr");

  const outcomes = await Promise.allSettled([deleteAccount(hr), deleteAccount(colleague)]);

  expect(outcomes.map(({ status }) => status).toSorted()).toEqual(["fulfilled", "rejected"]);
});

test("a founder who is alone may delete their account", async ({ company }) => {
  const { hr, employee, colleague, manager, otherManager, consultant } = company;
  for (const person of [employee, colleague, manager, otherManager, consultant]) await deactivate(hr, person);

  expect(await deleteAccount(hr)).toBe(true);
});
