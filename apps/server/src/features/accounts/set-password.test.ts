import { SET_PASSWORD, signInByCode, WITH_PASSWORD } from "@hr/testing/accounts";
import { apiUser, refusalOf } from "@hr/testing/api-user";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

async function signInByPassword(server, email, password) {
  return apiUser(server.url, await apiUser(server.url).send(WITH_PASSWORD, { email, password }));
}

test("a password that was set signs in", async ({ server, company: { employee } }) => {
  await employee.send(SET_PASSWORD, { password: "first password" });

  const user = await signInByPassword(server, employee.email, "first password");

  expect(await user.send("{ viewer { email } }")).toEqual({ email: employee.email });
});

test("an unknown address gets the same answer as a wrong password", async ({ server, company: { employee } }) => {
  await employee.send(SET_PASSWORD, { password: "first password" });

  const wrong = await refusalOf(signInByPassword(server, employee.email, "another password"));
  const unknown = await refusalOf(signInByPassword(server, "nobody@example.com", "another password"));

  expect([wrong.code, unknown.code]).toEqual(["WRONG_PASSWORD", "WRONG_PASSWORD"]);
});

test("after ten wrong passwords even the right one has to wait", async ({ server, company: { employee } }) => {
  await employee.send(SET_PASSWORD, { password: "first password" });
  for (let tries = 0; tries < 10; tries++) await refusalOf(signInByPassword(server, employee.email, "guess"));

  expect((await refusalOf(signInByPassword(server, employee.email, "first password"))).code).toBe("TOO_MANY_TRIES");
});

test("changing a password needs the current one", async ({ server, company: { employee } }) => {
  await employee.send(SET_PASSWORD, { password: "first password" });
  const user = await signInByPassword(server, employee.email, "first password");

  const refusal = await refusalOf(user.send(SET_PASSWORD, { password: "second password" }));

  expect(refusal).toMatchObject({ code: "WRONG_PASSWORD", field: "currentPassword" });
});

test("a code resets a forgotten password", async ({ server, company: { employee } }) => {
  await employee.send(SET_PASSWORD, { password: "first password" });
  const user = await signInByCode(server, employee.email);

  expect(await user.send(SET_PASSWORD, { password: "second password" })).toBe(true);
});

test("a new password signs the other devices out", async ({ server, company: { employee } }) => {
  const otherDevice = await signInByCode(server, employee.email);

  await employee.send(SET_PASSWORD, { password: "first password" });

  expect((await refusalOf(otherDevice.send("{ viewer { email } }"))).code).toBe("SESSION_REVOKED");
});
