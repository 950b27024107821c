import { signInByCode } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { aPunch } from "@hr/testing/attendance";
import { invite } from "@hr/testing/people";
import { sql } from "kysely";
import { expect } from "vitest";
import { START, test } from "../../test/fixtures.ts";
import { countUse } from "./rate-limits.ts";

const NOTICES = "{ notices { nextOffset } }";

const use = (rate, member, times) => Promise.all(Array.from({ length: times }, () => countUse(rate, member.id)));

test.for([
  ["operations", 6000, NOTICES],
  ["uploads", 300, "mutation { createUpload { id } }"],
  ["exports", 100, "mutation ($id: Id!) { exportPersonalData(id: $id) }"],
])("a member is told to wait once their %s pass %i", async ([rate, limit, document], { company: { hr } }) => {
  await use(rate, hr, limit - 1);
  await hr.send(document, { id: hr.id });

  expect((await refusalOf(hr.send(document, { id: hr.id }))).code).toBe("TOO_MANY_TRIES");
});

test("a member who is told to wait holds up no colleague", async ({ company: { employee, colleague } }) => {
  await use("operations", employee, 6000);

  expect(await colleague.send(NOTICES)).toEqual({ nextOffset: null });
});

test("one member's stuck requests leave connections for others", async ({
  server,
  company: { employee, colleague },
}) => {
  const { owner } = server.runtime.database;
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const holder = await owner.startTransaction().execute();
  await sql`select from members where id = ${employee.id} for update`.execute(holder);
  const stuck = Promise.allSettled(Array.from({ length: 20 }, () => aPunch(employee, "in", START, START)));
  await expect.poll(async () => (await waiting.execute(owner)).rows.length, { timeout: 8000 }).toBe(4);

  const answer = await colleague.send(NOTICES).finally(() => holder.rollback().execute());

  expect(answer).toEqual({ nextOffset: null });
  await stuck;
});

test("a whole office signs in and clocks from one address at 09:00", async ({ server, company: { hr } }) => {
  const office = [];
  for (let desk = 0; desk < 100; desk++) {
    const email = `desk${desk}.${hr.email}`;
    office.push({ id: await invite(hr, { email }), user: await signInByCode(server, email) });
  }

  const punches = office.map(({ id, user }) => {
    const newWrite = () => ({ ...user.newWrite(), memberId: id });
    return aPunch({ ...user, newWrite }, "in", START, START);
  });

  expect(new Set(await Promise.all(punches)).size).toBe(100);
});
