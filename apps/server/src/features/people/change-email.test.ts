import { SET_PASSWORD, signInByCode, WITH_PASSWORD } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { CANCEL_EMAIL_CHANGE, changePerson, detailsOf, invite } from "@hr/testing/people";
import { expect } from "vitest";
import { aCompany, test } from "../../../test/fixtures.ts";

async function giveNewAddress({ hr, employee }) {
  const email = `new.${employee.email}`;
  await changePerson(hr, employee, { email });
  return email;
}

async function organisationsOf(user) {
  const { memberships } = await user.send("{ viewer { memberships { organisationName } } }");
  return memberships.map(({ organisationName }) => organisationName);
}

test("the old address holds until the new one is proved", async ({ company }) => {
  const { hr, employee } = company;

  const pendingEmail = await giveNewAddress(company);

  expect(await detailsOf(hr, employee, "email pendingEmail")).toEqual({ email: employee.email, pendingEmail });
  expect(await organisationsOf(employee)).toEqual(["Acme"]);
});

test("both addresses are told once, however often HR saves", async ({ server, company }) => {
  const email = await giveNewAddress(company);
  await giveNewAddress(company);

  await server.runJobs();

  // Mails that are queued together go out in any order.
  const mails = server.mailer.sent.filter(({ subject }) => subject.includes("address"));
  expect(mails.toSorted((one, other) => one.subject.localeCompare(other.subject))).toMatchObject([
    { to: email, subject: "Confirm your new address at Acme" },
    { to: company.employee.email, subject: "Your address at Acme is changing" },
  ]);
});

test("a code sent to the new address makes it theirs, and signs the old one out", async ({ server, company }) => {
  const { hr, employee } = company;
  const email = await giveNewAddress(company);

  await signInByCode(server, email);

  expect(await detailsOf(hr, employee, "email pendingEmail")).toEqual({ email, pendingEmail: null });
  expect(await refusalOf(organisationsOf(employee))).toMatchObject({ code: "SESSION_REVOKED" });
});

test("their other organisations stay with the old address", async ({ server, company }) => {
  await invite((await aCompany(server, { name: "Beta" })).hr, { email: company.employee.email });

  const withNewAddress = await signInByCode(server, await giveNewAddress(company));

  expect(await organisationsOf(withNewAddress)).toEqual(["Acme"]);
  expect(await organisationsOf(await signInByCode(server, company.employee.email))).toEqual(["Beta"]);
});

test("their password does not prove the new address", async ({ company }) => {
  const password = "a long password";
  await company.employee.send(SET_PASSWORD, { password });
  const email = await giveNewAddress(company);

  const refusal = await refusalOf(company.employee.send(WITH_PASSWORD, { email, password }));

  expect(refusal.code).toBe("WRONG_PASSWORD");
});

test("an address that HR has taken back opens nothing", async ({ server, company }) => {
  const email = await giveNewAddress(company);

  await company.hr.send(CANCEL_EMAIL_CHANGE, { id: company.employee.id });

  expect(await organisationsOf(await signInByCode(server, email))).toEqual([]);
});

test("a colleague's address is refused", async ({ company: { hr, employee } }) => {
  const refusal = await refusalOf(changePerson(hr, employee, { email: hr.email }));

  expect(refusal).toMatchObject({ code: "EMAIL_TAKEN", field: "email" });
});

test("nobody is invited under an address that someone is about to get", async ({ company }) => {
  const email = await giveNewAddress(company);

  expect(await refusalOf(invite(company.hr, { email }))).toMatchObject({ code: "EMAIL_TAKEN" });
});
