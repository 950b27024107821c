import { randomUUID } from "node:crypto";
import { REGISTER_PUSH_TOKEN, signInByCode } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { approve } from "@hr/testing/approvals";
import { changePerson, invite } from "@hr/testing/people";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { sql } from "kysely";
import { expect } from "vitest";
import { aCompany, test } from "../../../../test/fixtures.ts";
import { dropDeadTokensJob } from "./jobs.ts";

async function aPushToken(user, token = `ExponentPushToken[${randomUUID()}]`) {
  await user.send(REGISTER_PUSH_TOKEN, { token });
  return token;
}

async function pushesTo(server, token) {
  await server.runJobs();
  return server.runtime.push.sent.filter((push) => push.token === token);
}

function sessionsWith({ runtime }, token) {
  return runtime.database.owner.selectFrom("sessions").select("id").where("pushToken", "=", token).execute();
}

test("an approver's phone is told of a request, with the way to it", async ({ server, company }) => {
  const { manager, employee } = company;
  const token = await aPushToken(manager);

  const week = await aSubmittedWeek(employee);

  expect(await pushesTo(server, token)).toEqual([
    {
      token,
      title: "Acme",
      body: "Timesheet from Emma Employee is waiting for you",
      path: `/requests/timesheet/${week}#member=${manager.id}`,
    },
  ]);
});

test("a decision is pushed to the one who asked", async ({ server, company: { manager, employee } }) => {
  const token = await aPushToken(employee);

  await approve(manager, await aSubmittedWeek(employee));

  expect(await pushesTo(server, token)).toMatchObject([{ body: expect.stringContaining("approved") }]);
});

test("a phone that shows one organisation is told of another's requests", async ({ server, company: { manager } }) => {
  const beta = await aCompany(server, { name: "Beta" });
  const id = await invite(beta.hr, { email: manager.email, role: "manager" });
  const laptop = await signInByCode(server, manager.email);
  await laptop.send("mutation ($id: Id!) { enterOrganisation(memberId: $id) { token } }", { id });
  await changePerson(beta.hr, beta.employee, { managerId: id });
  const token = await aPushToken(manager);

  await aSubmittedWeek(beta.employee);

  expect(await pushesTo(server, token)).toMatchObject([{ title: "Beta" }]);
});

test("no job is made for someone without a token", async ({ server, company: { employee } }) => {
  await aSubmittedWeek(employee);

  const jobs = sql`select from graphile_worker.jobs where task_identifier = 'sendPush'`;
  expect((await jobs.execute(server.runtime.database.owner)).rows).toEqual([]);
});

test("signing out stops even a push that is already waiting", async ({ server, company: { manager, employee } }) => {
  const token = await aPushToken(manager);
  await aSubmittedWeek(employee);

  await manager.send("mutation { signOut }");

  expect(await pushesTo(server, token)).toEqual([]);
});

test("a lapsed session gets no push", async ({ server, company: { manager, employee } }) => {
  server.setTime("2027-01-01T09:00:00Z");
  const token = await aPushToken(await signInByCode(server, manager.email));
  server.setTime("2027-03-01T09:00:00Z");

  await aSubmittedWeek(employee);

  expect(await pushesTo(server, token)).toEqual([]);
});

test("a phone that changes hands gets nothing for its last user", async ({ server, company }) => {
  const token = await aPushToken(company.manager);
  await aPushToken(company.colleague, token);

  await aSubmittedWeek(company.employee);

  expect(await pushesTo(server, token)).toEqual([]);
});

test("a token that is dead when sent to is dropped", async ({ server, company: { manager, employee } }) => {
  const token = await aPushToken(manager);
  server.runtime.push.deadTokens.add(token);

  await aSubmittedWeek(employee);
  await server.runJobs();

  expect(await sessionsWith(server, token)).toEqual([]);
});

test("a token that its receipt shows to be dead is dropped", async ({ server, company }) => {
  const token = await aPushToken(company.manager);
  await aSubmittedWeek(company.employee);
  await server.runJobs();
  server.runtime.push.deadTokens.add(token);

  server.setTime("2027-03-01T09:40:00+01:00");
  await dropDeadTokensJob.run({ runtime: server.runtime, orgId: company.id }, null);

  expect(await sessionsWith(server, token)).toEqual([]);
});

test("only Expo's tokens are taken", async ({ company: { employee } }) => {
  expect(await refusalOf(aPushToken(employee, "something else"))).toMatchObject({ field: "token" });
});
