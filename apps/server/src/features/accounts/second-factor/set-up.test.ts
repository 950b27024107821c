import { aCodeFor, DELETE_ACCOUNT, signInByCode } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import {
  appCode,
  aSecondFactor,
  aWaitingSignIn,
  CONFIRM_IDENTITY,
  FINISH_SETUP,
  START_SETUP,
  TURN_OFF,
} from "@hr/testing/second-factor";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

const STATUS = "{ secondFactor { isOn recoveryCodesLeft } }";
const LATER = "2027-03-01T09:15:00+01:00";

test("a wrong code sets nothing up", async ({ server, company: { hr } }) => {
  const { id, secret } = await hr.send(START_SETUP);

  const refusal = await refusalOf(hr.send(FINISH_SETUP, { id, code: appCode(server, secret, 100) }));

  expect(refusal).toMatchObject({ code: "WRONG_APP_CODE", field: "code" });
  expect(await hr.send(STATUS)).toEqual({ isOn: false, recoveryCodesLeft: 0 });
});

test("a set-up that is finished twice counts once", async ({ server, company: { hr } }) => {
  const { id, secret } = await aSecondFactor(server, hr);

  await hr.send(FINISH_SETUP, { id, code: appCode(server, secret) });

  expect(await hr.send(STATUS)).toEqual({ isOn: true, recoveryCodesLeft: 10 });
  expect(server.mailer.sent).toMatchObject([
    { to: hr.email, subject: "An authenticator app was set up for your account" },
  ]);
});

test("only the session that began a set-up gets it again", async ({ server, company: { hr } }) => {
  const elsewhere = await signInByCode(server, hr.email);

  const { secret } = await hr.send(START_SETUP);

  expect((await hr.send(START_SETUP)).secret).toBe(secret);
  expect((await elsewhere.send(START_SETUP)).secret).not.toBe(secret);
});

test("setting it up ends the account's other sessions", async ({ server, company: { hr } }) => {
  const elsewhere = await signInByCode(server, hr.email);

  await aSecondFactor(server, hr);

  expect((await refusalOf(elsewhere.send(STATUS))).code).toBe("SESSION_REVOKED");
});

test("setting it up again ends the old recovery codes", async ({ server, company: { hr } }) => {
  const old = await aSecondFactor(server, hr);

  await aSecondFactor(server, hr);

  const enter = await aWaitingSignIn(server, hr);
  expect((await refusalOf(enter(old.recoveryCodes[0]))).code).toBe("WRONG_RECOVERY_CODE");
});

test("an old session sets it up only after an e-mailed code", async ({ server, company: { hr } }) => {
  const user = await signInByCode(server, hr.email);
  server.setTime(LATER);
  expect((await refusalOf(user.send(START_SETUP))).code).toBe("CONFIRM_IDENTITY");

  await user.send(CONFIRM_IDENTITY, { code: await aCodeFor(server, hr.email) });

  expect((await user.send(START_SETUP)).recoveryCodes).toHaveLength(10);
});

test.for([
  ["replace it", START_SETUP],
  ["turn it off", TURN_OFF],
  ["delete it with the account", DELETE_ACCOUNT],
])("an old session cannot %s", async ([, document], { server, company: { employee } }) => {
  const user = await signInByCode(server, employee.email);
  await aSecondFactor(server, user);

  server.setTime(LATER);

  expect((await refusalOf(user.send(document, { email: employee.email }))).code).toBe("CONFIRM_IDENTITY");
});

test("an e-mailed code does not confirm someone who has an app", async ({ server, company: { hr } }) => {
  await aSecondFactor(server, hr);

  const confirming = hr.send(CONFIRM_IDENTITY, { code: await aCodeFor(server, hr.email) });

  expect((await refusalOf(confirming)).code).toBe("WRONG_APP_CODE");
});

test("once it is off, an e-mailed code signs in again", async ({ server, company: { hr } }) => {
  await aSecondFactor(server, hr);

  await hr.send(TURN_OFF);

  const user = await signInByCode(server, hr.email);
  expect(await user.send(STATUS)).toEqual({ isOn: false, recoveryCodesLeft: 0 });
});

test("deleting the account erases its factor", async ({ server, company: { employee } }) => {
  const { id } = await aSecondFactor(server, employee);

  await employee.send(DELETE_ACCOUNT, { email: employee.email });

  expect(
    await server.runtime.database.owner.selectFrom("secondFactors").select("id").where("id", "=", id).execute(),
  ).toEqual([]);
});
