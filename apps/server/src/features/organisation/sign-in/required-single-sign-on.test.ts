import { randomUUID } from "node:crypto";
import { REGISTER_PUSH_TOKEN, signInByCode, startRequiring } from "@hr/testing/accounts";
import { apiUser, refusalOf } from "@hr/testing/api-user";
import { aPunch } from "@hr/testing/attendance";
import { changePerson, deactivate, invite } from "@hr/testing/people";
import { signInByProvider, workAccountOf } from "@hr/testing/single-sign-on";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { aCompany, START, test } from "../../../../test/fixtures.ts";
import { aPublished, EMMA_PAGE, openNewest, textsOf } from "../../../../test/payslips.ts";
import { aProviderFor, requireSingleSignOn } from "../../../../test/provider-fixture.ts";

const NOTICES = "{ notices { nextOffset } }";

test("it cannot be required on a server that has no provider", async ({ company: { hr } }) => {
  expect((await refusalOf(startRequiring(hr, "singleSignOn"))).code).toBe("NO_PROVIDER");
});

test("HR cannot require it before it has signed them in", async ({ server, company }) => {
  await aProviderFor(server, company);

  expect((await refusalOf(startRequiring(company.hr, "singleSignOn"))).code).toBe("OWN_SINGLE_SIGN_ON_FIRST");
});

test("HR sees the employees whose address the provider would refuse", async ({ server, company }) => {
  await aProviderFor(server, company);
  await invite(company.hr, { name: "Nina New", email: "nina@private.example" });
  await invite(company.hr, { name: "Olga Outside", email: "olga@studio.example", role: "payroll" });

  const { outsideDomains } = await company.hr.send("{ signInSettings { outsideDomains { names } } }");

  expect(outsideDomains.names).toEqual(["Nina New"]);
});

test("an employee's e-mailed code starts no session", async ({ server, company }) => {
  await requireSingleSignOn(server, company);

  expect((await refusalOf(signInByCode(server, company.employee.email))).code).toBe("SINGLE_SIGN_ON_REQUIRED");
});

test("an older session is refused with the code at which a device keeps its queue", async ({ server, company }) => {
  await requireSingleSignOn(server, company);

  expect((await refusalOf(aPunch(company.employee, "in", START, START))).code).toBe("SESSION_LAPSED");
});

test("an older session gets no push", async ({ server, company }) => {
  const token = `ExponentPushToken[${randomUUID()}]`;
  await company.manager.send(REGISTER_PUSH_TOKEN, { token });
  await requireSingleSignOn(server, company);
  const signedIn = await signInByProvider(server, workAccountOf(company.employee));

  await aSubmittedWeek(apiUser(server.url, { id: company.employee.id, token: signedIn.token }));
  await server.runJobs();

  expect(server.runtime.push.sent.filter((push) => push.token === token)).toEqual([]);
});

test("a code for another organisation does not open this one", async ({ server, company }) => {
  const { id, email } = company.employee;
  await invite((await aCompany(server)).hr, { email });
  await requireSingleSignOn(server, company);
  const user = await signInByCode(server, email);

  const entered = await user.send("mutation ($id: Id!) { enterOrganisation(memberId: $id) { token } }", { id });

  expect((await refusalOf(apiUser(server.url, entered).send(NOTICES))).code).toBe("SESSION_LAPSED");
});

test("a consultant still signs in with a code", async ({ server, company }) => {
  await requireSingleSignOn(server, company);

  const consultant = await signInByCode(server, company.consultant.email);

  expect(await consultant.send(NOTICES)).toEqual({ nextOffset: null });
});

test("a leaver still fetches their payslip with a code", async ({ server, company }) => {
  await aPublished(server, company);
  await deactivate(company.hr, company.employee);
  await requireSingleSignOn(server, company);

  const leaver = await signInByCode(server, company.employee.email);

  expect(await textsOf(await openNewest(leaver, company.employee.id))).toEqual([EMMA_PAGE]);
});

test("a leaver's phone still delivers what it had queued", async ({ server, company }) => {
  await changePerson(company.hr, company.employee, { leavingDate: "2027-02-26" });
  await requireSingleSignOn(server, company);

  const punchId = await aPunch(company.employee, "in", "2027-02-26T09:00:00+01:00", START);

  expect(punchId).toEqual(expect.any(String));
});

test("HR cannot lock themselves out by moving to an address that the provider lacks", async ({ server, company }) => {
  const email = `${randomUUID()}@private.example`;
  const hr = await requireSingleSignOn(server, company);
  await changePerson(hr, company.hr, { email });

  expect((await refusalOf(signInByCode(server, email))).code).toBe("SINGLE_SIGN_ON_REQUIRED");
  expect(await hr.send(NOTICES)).toEqual({ nextOffset: null });
});
