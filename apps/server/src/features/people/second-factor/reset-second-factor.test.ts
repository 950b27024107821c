import { signInByCode } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { invite } from "@hr/testing/people";
import { aSecondFactor, aWaitingSignIn, MAKE_RESET_CODE } from "@hr/testing/second-factor";
import { expect } from "vitest";
import { aCompany, test } from "../../../../test/fixtures.ts";

async function aLostFactor(server, { hr, employee }) {
  await aSecondFactor(server, hr);
  const lost = await aSecondFactor(server, employee);
  return { ...lost, resetCode: await hr.send(MAKE_RESET_CODE, { id: employee.id }) };
}

async function signInWith(server, { employee }, code) {
  const enter = await aWaitingSignIn(server, employee);
  return enter(code);
}

test("a reset code signs in, and leads to a new set-up", async ({ server, company }) => {
  const { resetCode } = await aLostFactor(server, company);

  const user = await signInWith(server, company, resetCode);

  expect(await user.send("{ viewer { unmetRequirement { kind } } }")).toEqual({
    unmetRequirement: { kind: "secondFactor" },
  });
});

test("a reset ends the lost phone's session, its app and the recovery codes", async ({ server, company }) => {
  const { resetCode, nextCode, recoveryCodes } = await aLostFactor(server, company);

  await signInWith(server, company, resetCode);

  expect((await refusalOf(company.employee.send("{ viewer { email } }"))).code).toBe("SESSION_REVOKED");
  expect((await refusalOf(signInWith(server, company, nextCode))).code).toBe("AUTHENTICATOR_BLOCKED");
  expect((await refusalOf(signInWith(server, company, recoveryCodes[0]))).code).toBe("WRONG_RECOVERY_CODE");
});

test("an e-mailed code alone opens nothing between a reset and the new set-up", async ({ server, company }) => {
  const { resetCode } = await aLostFactor(server, company);

  await signInWith(server, company, resetCode);

  expect((await refusalOf(signInByCode(server, company.employee.email))).code).toBe("SECOND_FACTOR_NEEDED");
});

test("a reset code works once", async ({ server, company }) => {
  const { resetCode } = await aLostFactor(server, company);
  await signInWith(server, company, resetCode);

  expect((await refusalOf(signInWith(server, company, resetCode))).code).toBe("WRONG_RECOVERY_CODE");
});

test("a reset code expires after 24 hours", async ({ server, company }) => {
  const { resetCode } = await aLostFactor(server, company);

  server.setTime("2027-03-02T09:00:00+01:00");

  expect((await refusalOf(signInWith(server, company, resetCode))).code).toBe("WRONG_RECOVERY_CODE");
});

test("the person is told of a reset code, but not sent it", async ({ server, company }) => {
  const { resetCode } = await aLostFactor(server, company);

  const mail = server.mailer.sent.at(-1);

  expect(mail).toMatchObject({ to: company.employee.email, subject: "A code was made to reset your second factor" });
  expect(mail.text).not.toContain(resetCode);
});

test("HR without a second factor cannot reset anybody's", async ({ server, company: { hr, employee } }) => {
  await aSecondFactor(server, employee);

  expect((await refusalOf(hr.send(MAKE_RESET_CODE, { id: employee.id }))).code).toBe("OWN_SECOND_FACTOR_FIRST");
});

test("HR cannot reset an account that also opens another organisation", async ({
  server,
  company: { hr, consultant },
}) => {
  await aSecondFactor(server, hr);
  await aSecondFactor(server, consultant);
  await invite((await aCompany(server)).hr, { email: consultant.email, role: "payroll" });

  expect((await refusalOf(hr.send(MAKE_RESET_CODE, { id: consultant.id }))).code).toBe("RESET_NEEDS_OPERATOR");
});
