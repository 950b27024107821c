import { aCodeFor, signInByCode } from "@hr/testing/accounts";
import { apiUser, refusalOf } from "@hr/testing/api-user";
import { invite } from "@hr/testing/people";
import { expect } from "vitest";
import { aCompany, test } from "../../../test/fixtures.ts";

const PROJECTS = "{ projects { nextOffset } }";
const ENTER =
  "mutation ($id: Id!) { enterOrganisation(memberId: $id) { viewer { workplace { organisation { name } } } } }";

async function signInOnTheWeb(server, email) {
  const code = await aCodeFor(server, email);
  const query = `mutation { signInWithCode(email: "${email}", code: "${code}", device: { client: web, name: "Firefox" }) { token } }`;
  return server.app.inject({ method: "POST", url: "/graphql", body: { query } });
}

test("signing out ends the token at once", async ({ company: { employee } }) => {
  await employee.send("mutation { signOut }");

  expect((await refusalOf(employee.send(PROJECTS))).code).toBe("SESSION_REVOKED");
});

test("a session lapses after 30 days", async ({ server, company }) => {
  const user = await signInByCode(server, company.employee.email);

  server.setTime("2027-03-31T10:01:00+02:00");

  expect((await refusalOf(user.send(PROJECTS))).code).toBe("SESSION_LAPSED");
});

test("a token with another's claims is not accepted", async ({ server, company: { employee, hr } }) => {
  const [header, , signature] = employee.token.split(".");
  const altered = apiUser(server.url, { token: [header, hr.token.split(".")[1], signature].join(".") });

  expect((await refusalOf(altered.send(PROJECTS))).code).toBe("NOT_SIGNED_IN");
});

test("a consultant enters another client's organisation", async ({ server, company: { consultant } }) => {
  const client = await aCompany(server, { name: "Beta" });
  const id = await invite(client.hr, { email: consultant.email, role: "payroll" });

  const { viewer } = await consultant.send(ENTER, { id });

  expect(viewer.workplace.organisation.name).toBe("Beta");
});

test("entering another organisation ends the token for the first", async ({ server, company: { employee } }) => {
  const id = await invite((await aCompany(server)).hr, { email: employee.email });

  await employee.send(ENTER, { id });

  expect((await refusalOf(employee.send(PROJECTS))).code).toBe("SESSION_REVOKED");
});

test("a browser gets its token only in a cookie that scripts cannot read", async ({ server, company }) => {
  const response = await signInOnTheWeb(server, company.employee.email);

  expect(response.json().data.signInWithCode.token).toBeNull();
  expect(response.cookies).toMatchObject([{ name: "session", httpOnly: true, sameSite: "Strict" }]);
});

test("the cookie does not count on a request from another site", async ({ server, company }) => {
  const [{ value }] = (await signInOnTheWeb(server, company.employee.email)).cookies;

  const response = await server.app.inject({
    method: "POST",
    url: "/graphql",
    cookies: { session: value },
    headers: { origin: "https://elsewhere.example" },
    body: { query: PROJECTS },
  });

  expect(response.json().errors[0].extensions.code).toBe("NOT_SIGNED_IN");
});
