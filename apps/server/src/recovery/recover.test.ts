import { signInByCode } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { aSecondFactor, aWaitingSignIn } from "@hr/testing/second-factor";
import { signInByProvider, workAccountOf } from "@hr/testing/single-sign-on";
import { expect } from "vitest";
import { test } from "../../test/fixtures.ts";
import { aProviderFor, requireSingleSignOn } from "../../test/provider-fixture.ts";
import { recover } from "./recover.ts";

const EMAIL = "{ viewer { email } }";

test("the operator lets a company sign in with codes again", async ({ server, company }) => {
  await requireSingleSignOn(server, company);

  await recover(server.runtime, ["allow-codes", company.hr.email]);

  const hr = await signInByCode(server, company.hr.email);
  expect(await hr.send("{ signInSettings { required { singleSignOn } } }")).toEqual({
    required: { singleSignOn: false },
  });
});

test("the operator's reset code signs the only HR member in", async ({ server, company: { hr } }) => {
  await aSecondFactor(server, hr);

  const [code] = (await recover(server.runtime, ["reset-code", hr.email])).split("\n");

  const enter = await aWaitingSignIn(server, hr);
  expect(await (await enter(code)).send(EMAIL)).toEqual({ email: hr.email });
});

test("the audit log shows the set-up and the operator's reset code", async ({ server, company: { hr } }) => {
  await aSecondFactor(server, hr);

  await recover(server.runtime, ["reset-code", hr.email]);

  const entries = await server.runtime.database.owner
    .selectFrom("auditEntries")
    .selectAll()
    .where("memberId", "=", hr.id)
    .orderBy("id")
    .execute();
  expect(entries.slice(-2)).toMatchObject([
    { actorId: hr.id, summary: { en: "Set up their second factor" } },
    { actorId: null, summary: { en: "Made a code to reset the second factor of Hanna Human" } },
  ]);
});

test("only the unlinked account takes a new subject", async ({ server, company }) => {
  const { hr, employee } = company;
  await aProviderFor(server, company);
  await signInByProvider(server, workAccountOf(hr));
  await signInByProvider(server, workAccountOf(employee));

  await recover(server.runtime, ["unlink", employee.email]);

  const user = await signInByProvider(server, workAccountOf(employee, { sub: "new" }));
  expect(await user.send(EMAIL)).toEqual({ email: employee.email });
  expect((await refusalOf(signInByProvider(server, workAccountOf(hr, { sub: "newer" })))).code).toBe(
    "ADDRESS_HAS_OTHER_IDENTITY",
  );
});

test("a command without its address changes nothing, and shows the usage", async ({ server }) => {
  await expect(recover(server.runtime, ["unlink"])).rejects.toThrow("npm run recover -- unlink <address>");
});
