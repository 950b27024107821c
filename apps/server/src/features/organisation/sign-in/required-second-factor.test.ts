import { signInByCode, startRequiring } from "@hr/testing/accounts";
import { apiUser, refusalOf } from "@hr/testing/api-user";
import { PUNCH } from "@hr/testing/attendance";
import { changeRole, invite } from "@hr/testing/people";
import { aSecondFactor, TURN_OFF } from "@hr/testing/second-factor";
import { expect } from "vitest";
import { aCompany, START, test } from "../../../../test/fixtures.ts";

const NOTICES = "{ notices { nextOffset } }";
const UNMET = "{ viewer { unmetRequirement { kind organisationName } } }";

async function requireSecondFactor(server, { hr }) {
  await aSecondFactor(server, hr);
  await startRequiring(hr, "secondFactor");
}

/** Gives the consultant's member in a second client, which requires a second factor. */
async function aStrictClient(server, { consultant }) {
  const strict = await aCompany(server, { name: "Strict" });
  await requireSecondFactor(server, strict);
  return invite(strict.hr, { email: consultant.email, role: "payroll" });
}

test("HR cannot require it without having one", async ({ company: { hr } }) => {
  expect((await refusalOf(startRequiring(hr, "secondFactor"))).code).toBe("OWN_SECOND_FACTOR_FIRST");
});

test("a session from before the requirement is refused, and told why", async ({ server, company }) => {
  await requireSecondFactor(server, company);

  expect((await refusalOf(company.consultant.send(NOTICES))).code).toBe("SESSION_LAPSED");
  expect(await company.consultant.send(UNMET)).toEqual({
    unmetRequirement: { kind: "secondFactor", organisationName: "Acme" },
  });
});

test("someone who sees nobody else's pay is not asked", async ({ server, company }) => {
  await requireSecondFactor(server, company);

  expect(await company.manager.send(NOTICES)).toEqual({ nextOffset: null });
});

test("a queued write waits for the second factor that a new role needs", async ({ server, company }) => {
  const { hr, employee } = company;
  const punch = { write: employee.newWrite(), kind: "in", at: START, sentAt: START };
  await requireSecondFactor(server, company);
  await changeRole(hr, employee, "finance");
  expect((await refusalOf(employee.send(PUNCH, punch))).code).toBe("SESSION_LAPSED");

  await aSecondFactor(server, employee);

  expect(await employee.send(PUNCH, punch)).toBe(punch.write.id);
});

test("a session does not keep a factor that was turned off", async ({ server, company }) => {
  await aSecondFactor(server, company.consultant);
  await company.consultant.send(TURN_OFF);

  await requireSecondFactor(server, company);

  expect((await refusalOf(company.consultant.send(NOTICES))).code).toBe("SESSION_LAPSED");
});

test("it cannot be turned off while it is required", async ({ server, company }) => {
  await requireSecondFactor(server, company);

  expect(await refusalOf(company.hr.send(TURN_OFF))).toMatchObject({
    code: "SECOND_FACTOR_REQUIRED",
    values: { organisation: "Acme" },
  });
});

test("a new sign-in by code does not open the organisation", async ({ server, company }) => {
  await requireSecondFactor(server, company);

  const user = await signInByCode(server, company.consultant.email);

  expect((await refusalOf(user.send(NOTICES))).code).toBe("SESSION_LAPSED");
});

test("switching from another organisation does not open it", async ({ server, company }) => {
  const id = await aStrictClient(server, company);

  const entered = await company.consultant.send("mutation ($id: Id!) { enterOrganisation(memberId: $id) { token } }", {
    id,
  });

  expect((await refusalOf(apiUser(server.url, entered).send(NOTICES))).code).toBe("SESSION_LAPSED");
});

test("a consultant cannot download its payroll from another client", async ({ server, company }) => {
  const id = await aStrictClient(server, company);

  const exporting = company.consultant.send("mutation ($id: Id!) { exportClients(memberIds: [$id]) }", { id });

  expect((await refusalOf(exporting)).code).toBe("NOT_ALLOWED");
});

test("HR sees who has yet to set it up", async ({ server, company: { hr } }) => {
  await aSecondFactor(server, hr);

  const { withoutSecondFactor } = await hr.send("{ signInSettings { withoutSecondFactor { count names } } }");

  expect(withoutSecondFactor).toEqual({ count: 1, names: ["Paola Payroll"] });
});
