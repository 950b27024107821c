import { SET_PASSWORD, signInByCode, WITH_PASSWORD } from "@hr/testing/accounts";
import { apiUser, refusalOf } from "@hr/testing/api-user";
import { appCode, aSecondFactor, aWaitingSignIn } from "@hr/testing/second-factor";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { forgetTries } from "../throttle.ts";
import { stepOfCode } from "./authenticator.ts";
import { spendSecondFactorCode } from "./spend-code.ts";

const password = "a long password";

/** Gives wrong codes, slowly enough for the rate limit. */
async function guessSlowly(server, enter, { id, secret }, times: number) {
  for (let count = 0; count < times; count++) {
    await refusalOf(enter(appCode(server, secret, 100)));
    await forgetTries(server.runtime, "appCodesPerFactor", id);
  }
}

test("the codes are those of RFC 6238", () => {
  expect(stepOfCode("GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ", "287082", new Date(59_000))).toBe(1);
});

test("an e-mailed code alone starts no session", async ({ server, company: { hr } }) => {
  await aSecondFactor(server, hr);

  expect((await refusalOf(signInByCode(server, hr.email))).code).toBe("SECOND_FACTOR_NEEDED");
  expect((await hr.send("{ devices { items { current } } }")).items).toEqual([{ current: true }]);
});

test("a password alone starts no session", async ({ server, company: { hr } }) => {
  await hr.send(SET_PASSWORD, { password });
  await aSecondFactor(server, hr);

  const signingIn = apiUser(server.url).send(WITH_PASSWORD, { email: hr.email, password });

  expect((await refusalOf(signingIn)).code).toBe("SECOND_FACTOR_NEEDED");
});

test("the first step's ticket cannot reset the password", async ({ server, company: { hr } }) => {
  await aSecondFactor(server, hr);
  const { ticket } = (await refusalOf(signInByCode(server, hr.email))).values;

  const resetting = apiUser(server.url, { token: ticket }).send(SET_PASSWORD, { password });

  expect((await refusalOf(resetting)).code).toBe("NOT_SIGNED_IN");
});

test("the app's code finishes the sign-in, also when typed with a space", async ({ server, company: { hr } }) => {
  const { nextCode } = await aSecondFactor(server, hr);
  const enter = await aWaitingSignIn(server, hr);

  const user = await enter(`${nextCode.slice(0, 3)} ${nextCode.slice(3)}`);

  expect(await user.send("{ viewer { email } }")).toEqual({ email: hr.email });
});

test.for([
  ["an app's code", ({ nextCode }) => nextCode, "APP_CODE_USED"],
  ["a recovery code", ({ recoveryCodes }) => recoveryCodes[0].toLowerCase(), "WRONG_RECOVERY_CODE"],
])(
  "%s works once, even for two sign-ins at the same moment",
  async ([, codeOf, refusal], { server, company: { hr } }) => {
    const code = codeOf(await aSecondFactor(server, hr));
    const waiting = [await aWaitingSignIn(server, hr), await aWaitingSignIn(server, hr)];

    const results = await Promise.allSettled(waiting.map((enter) => enter(code)));

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([refusal]);
  },
);

test("the code that finished the set-up cannot sign in", async ({ server, company: { hr } }) => {
  const { secret } = await aSecondFactor(server, hr);
  const enter = await aWaitingSignIn(server, hr);

  expect((await refusalOf(enter(appCode(server, secret)))).code).toBe("APP_CODE_USED");
});

test("a first step serves one sign-in", async ({ server, company: { hr } }) => {
  const { recoveryCodes } = await aSecondFactor(server, hr);
  const enter = await aWaitingSignIn(server, hr);
  await enter(recoveryCodes[0]);

  expect((await refusalOf(enter(recoveryCodes[1]))).code).toBe("SIGN_IN_EXPIRED");
});

test("a first step expires after ten minutes", async ({ server, company: { hr } }) => {
  const { secret } = await aSecondFactor(server, hr);
  const enter = await aWaitingSignIn(server, hr);

  server.setTime("2027-03-01T09:10:00+01:00");

  expect((await refusalOf(enter(appCode(server, secret)))).code).toBe("SIGN_IN_EXPIRED");
});

test("after five wrong codes a new first step gives no more tries", async ({ server, company: { hr } }) => {
  const { secret, nextCode } = await aSecondFactor(server, hr);
  const guess = await aWaitingSignIn(server, hr);
  for (let count = 0; count < 5; count++) await refusalOf(guess(appCode(server, secret, 100)));

  const enter = await aWaitingSignIn(server, hr);

  expect((await refusalOf(enter(nextCode))).code).toBe("TOO_MANY_TRIES");
});

test("25 wrong codes in a row block the app, and its owner is told", async ({ server, company: { hr } }) => {
  const factor = await aSecondFactor(server, hr);
  const enter = await aWaitingSignIn(server, hr);

  await guessSlowly(server, enter, factor, 25);

  expect((await refusalOf(enter(factor.nextCode))).code).toBe("AUTHENTICATOR_BLOCKED");
  expect(server.mailer.sent.at(-1)).toMatchObject({ to: hr.email, subject: expect.stringContaining("blocked") });
});

test("a recovery code unblocks the app", async ({ server, company: { hr } }) => {
  const factor = await aSecondFactor(server, hr);
  const enter = await aWaitingSignIn(server, hr);
  await guessSlowly(server, enter, factor, 25);

  await enter(factor.recoveryCodes[0]);

  const enterAgain = await aWaitingSignIn(server, hr);
  expect((await enterAgain(factor.nextCode)).token).toEqual(expect.any(String));
});

test("the database holds no secret and no recovery code in plain", async ({ server, company: { hr } }) => {
  const { id, secret, recoveryCodes } = await aSecondFactor(server, hr);

  const row = await server.runtime.database.owner
    .selectFrom("secondFactors")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow();

  const stored = JSON.stringify(row).replaceAll("-", "");
  expect([secret, ...recoveryCodes].filter((text) => stored.includes(text.replaceAll("-", "")))).toEqual([]);
});

test("only recovery codes work after the server's secret has changed", async ({ server, company: { hr } }) => {
  const { id, nextCode, recoveryCodes } = await aSecondFactor(server, hr);
  const runtime = { ...server.runtime, secret: "another secret" };
  const account = await runtime.database.owner
    .selectFrom("accounts")
    .select("id")
    .where("email", "=", hr.email)
    .executeTakeFirstOrThrow();

  await expect(spendSecondFactorCode(runtime, account.id, nextCode)).rejects.toThrow("AUTHENTICATOR_BLOCKED");
  expect(await spendSecondFactorCode(runtime, account.id, recoveryCodes[0])).toBe(id);
});
