import { randomUUID } from "node:crypto";
import { aCodeFor, signInByCode, WITH_CODE } from "@hr/testing/accounts";
import { apiUser, refusalOf } from "@hr/testing/api-user";
import { invite } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const anAddress = () => `${randomUUID()}@example.com`;
const tryCode = (server, email, code) => apiUser(server.url).send(WITH_CODE, { email, code });

test("an invited address signs in to its organisation, whatever its letter case", async ({ server, company }) => {
  const email = anAddress();
  await invite(company.hr, { email, role: "manager" });

  const user = await signInByCode(server, email.toUpperCase());

  expect(await user.send("{ viewer { workplace { member { role } } } }")).toEqual({
    workplace: { member: { role: "manager" } },
  });
});

test("an address that nobody invited signs in to no organisation", async ({ server }) => {
  const user = await signInByCode(server, anAddress());

  expect(await user.send("{ viewer { memberships { role } } }")).toEqual({ memberships: [] });
});

test("a wrong code is refused beside its field", async ({ server }) => {
  const email = anAddress();
  await aCodeFor(server, email);

  expect(await refusalOf(tryCode(server, email, "wrong"))).toMatchObject({ code: "WRONG_CODE", field: "code" });
});

test("a code works once", async ({ server }) => {
  const email = anAddress();
  const code = await aCodeFor(server, email);
  await tryCode(server, email, code);

  expect((await refusalOf(tryCode(server, email, code))).code).toBe("CODE_EXPIRED");
});

test("a code expires after ten minutes", async ({ server }) => {
  const email = anAddress();
  const code = await aCodeFor(server, email);

  server.setTime("2027-03-01T09:10:00+01:00");

  expect((await refusalOf(tryCode(server, email, code))).code).toBe("CODE_EXPIRED");
});

test("after five wrong tries the right code no longer works", async ({ server }) => {
  const email = anAddress();
  const code = await aCodeFor(server, email);

  for (let tries = 0; tries < 5; tries++) await refusalOf(tryCode(server, email, "wrong"));

  expect((await refusalOf(tryCode(server, email, code))).code).toBe("CODE_EXPIRED");
});

test("a sixth code within 15 minutes is not sent", async ({ server }) => {
  const email = anAddress();
  for (let sent = 0; sent < 5; sent++) await aCodeFor(server, email);

  expect(await refusalOf(aCodeFor(server, email))).toMatchObject({ code: "TOO_MANY_TRIES", values: { minutes: 15 } });
});

test("a code is not stored as it was sent", async ({ server }) => {
  const email = anAddress();
  const code = await aCodeFor(server, email);

  const stored = await server.runtime.database.owner
    .selectFrom("signInCodes")
    .select("codeHash")
    .where("email", "=", email)
    .executeTakeFirstOrThrow();

  expect(stored.codeHash).not.toContain(code);
});

test("with the mail server down, asking for a code says so", async ({ server }) => {
  server.mailer.down = true;

  expect((await refusalOf(aCodeFor(server, anAddress()))).code).toBe("CODE_NOT_SENT");
});
