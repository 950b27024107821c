import { apiUser, refusalOf } from "@hr/testing/api-user";
import { expect } from "vitest";
import { test } from "./upgraded-server.ts";

const VIEWER = "viewer { workplace { member { name } } }";
const PHONE = `{ client: mobile, name: "Phone" }`;
const MARCH = `query ($id: Id!) { attendanceMonth(memberId: $id, month: "2026-03") { totals { workedMinutes } } }`;

async function signInByCode(server, email) {
  const stranger = apiUser(server.url);
  await stranger.send("mutation ($email: String!) { sendCode(email: $email, language: en) }", { email });
  const [code] = server.mailer.sent.at(-1).subject.match(/\d{6}/);
  return stranger.send(
    `mutation ($email: String!, $code: String!) {
      signInWithCode(email: $email, code: $code, device: ${PHONE}) { ${VIEWER} }
    }`,
    { email, code },
  );
}

test("a session token from version 1 still works", async ({ company: { emma } }) => {
  const viewer = await emma.send(`{ ${VIEWER} }`);

  expect(viewer.workplace.member.name).toBe("Emma Employee");
});

test("a password from version 1 still works", async ({ server, company: { emma } }) => {
  const { viewer } = await apiUser(server.url).send(
    `mutation ($email: String!, $password: String!) {
      signInWithPassword(email: $email, password: $password, device: ${PHONE}) { ${VIEWER} }
    }`,
    { email: emma.email, password: emma.password },
  );

  expect(viewer.workplace.member.name).toBe("Emma Employee");
});

test("someone who was invited in version 1 can sign in for the first time", async ({ server, company: { ivo } }) => {
  const { viewer } = await signInByCode(server, ivo.email);

  expect(viewer.workplace.member.name).toBe("Ivo Invited");
});

test("someone who was deactivated stays out of the company", async ({ server, company: { dario } }) => {
  const { viewer } = await signInByCode(server, dario.email);

  expect(viewer.workplace).toBeNull();
});

test("an employee gains no access to a colleague's days", async ({ company: { tina, emma } }) => {
  expect(await refusalOf(tina.send(MARCH, { id: emma.id }))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("a manager gains no access to another team's days", async ({ company: { otto, emma } }) => {
  expect(await refusalOf(otto.send(MARCH, { id: emma.id }))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("the payroll consultant gains no access to the audit log", async ({ company: { paola } }) => {
  expect(await refusalOf(paola.send("{ auditEntries { items { summary } } }"))).toMatchObject({ code: "NOT_ALLOWED" });
});
