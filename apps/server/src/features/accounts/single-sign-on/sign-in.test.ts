import { apiUser, refusalOf } from "@hr/testing/api-user";
import { changePerson } from "@hr/testing/people";
import { aSecondFactor, WITH_SECOND_FACTOR } from "@hr/testing/second-factor";
import {
  anAnsweredSignIn,
  FINISH_SINGLE_SIGN_ON,
  signInByProvider,
  START_SINGLE_SIGN_ON,
  workAccountOf,
} from "@hr/testing/single-sign-on";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aProviderFor } from "../../../../test/provider-fixture.ts";

test.beforeEach(({ server, company }) => aProviderFor(server, company));

async function memberIdOf(user) {
  return (await user.send("{ viewer { workplace { member { id } } } }")).workplace?.member.id;
}

function finish(server, variables) {
  return apiUser(server.url).send(FINISH_SINGLE_SIGN_ON, variables);
}

test("a verified company address opens its member", async ({ server, company: { employee } }) => {
  const user = await signInByProvider(server, workAccountOf(employee));

  expect(await memberIdOf(user)).toBe(employee.id);
});

test("an address that the provider has not verified opens nothing", async ({ server, company: { hr } }) => {
  const signingIn = signInByProvider(server, workAccountOf(hr, { email_verified: false }));

  expect((await refusalOf(signingIn)).code).toBe("ADDRESS_NOT_VERIFIED");
});

test("someone who inherits an address does not get its account", async ({ server, company: { hr } }) => {
  await signInByProvider(server, workAccountOf(hr));

  const signingIn = signInByProvider(server, workAccountOf(hr, { sub: "a successor" }));

  expect((await refusalOf(signingIn)).code).toBe("ADDRESS_HAS_OTHER_IDENTITY");
});

test("a subject keeps its account when it gets a colleague's address", async ({
  server,
  company: { hr, employee },
}) => {
  await signInByProvider(server, workAccountOf(employee));

  const user = await signInByProvider(server, workAccountOf(employee, { email: hr.email }));

  expect(await memberIdOf(user)).toBe(employee.id);
});

test("a member moves to a new address that both HR and the provider know", async ({
  server,
  company: { hr, employee },
}) => {
  const email = `new.${employee.email}`;
  await signInByProvider(server, workAccountOf(employee));
  await changePerson(hr, employee, { email });

  const user = await signInByProvider(server, workAccountOf(employee, { email }));

  expect(await user.send("{ viewer { email } }")).toEqual({ email });
  expect(await memberIdOf(user)).toBe(employee.id);
});

test("an answer works once", async ({ server, company: { employee } }) => {
  const answered = await anAnsweredSignIn(server, workAccountOf(employee));
  await finish(server, answered);

  expect((await refusalOf(finish(server, answered))).code).toBe("PROVIDER_FAILED");
});

test("another app cannot use an answer with a ticket and a state of its own", async ({ server, company: { hr } }) => {
  const caught = new URLSearchParams((await anAnsweredSignIn(server, workAccountOf(hr))).answer);
  const { url, ticket } = await apiUser(server.url).send(START_SINGLE_SIGN_ON);
  caught.set("state", new URL(url).searchParams.get("state"));

  expect((await refusalOf(finish(server, { ticket, answer: caught.toString() }))).code).toBe("PROVIDER_FAILED");
});

test("the provider is told to ask who is signing in", async ({ server }) => {
  const { url } = await apiUser(server.url).send(START_SINGLE_SIGN_ON);

  expect(new URL(url).searchParams.get("prompt")).toBe("login");
});

test("a ticket expires after 15 minutes", async ({ server, company: { employee } }) => {
  const answered = await anAnsweredSignIn(server, workAccountOf(employee));

  server.setTime("2027-03-01T09:15:00+01:00");

  expect((await refusalOf(finish(server, answered))).code).toBe("SIGN_IN_EXPIRED");
});

test("someone who cancels at the provider is told so", async ({ server }) => {
  const answered = await anAnsweredSignIn(server, null);

  expect(await refusalOf(finish(server, answered))).toMatchObject({
    code: "PROVIDER_DENIED",
    values: { name: "Acme ID" },
  });
});

test("a second factor is asked for after the provider too", async ({ server, company: { hr } }) => {
  const { nextCode } = await aSecondFactor(server, hr);

  const { values } = await refusalOf(signInByProvider(server, workAccountOf(hr)));
  const signedIn = await apiUser(server.url).send(WITH_SECOND_FACTOR, { ...values, code: nextCode });

  expect(await apiUser(server.url, signedIn).send("{ viewer { bySingleSignOn } }")).toEqual({ bySingleSignOn: true });
});

test("a session ends 30 days after the provider was asked, however much it is used", async ({
  server,
  company: { employee },
}) => {
  const user = await signInByProvider(server, workAccountOf(employee));
  server.setTime("2027-03-20T09:00:00+01:00");

  const { viewer } = await user.send(
    "mutation ($id: Id!) { enterOrganisation(memberId: $id) { viewer { expiresAt } } }",
    { id: employee.id },
  );

  expect(viewer.expiresAt).toBe("2027-03-31T08:00:00.000Z");
});
