import { readFileSync } from "node:fs";
import { apiUser } from "@hr/testing/api-user";
import { afterAll, beforeAll, expect, test } from "vitest";
import { signInOnPhone } from "../create-company.ts";
import { startTestServer } from "../test-server.ts";
import { storedJson, storedPath } from "./upgraded-server.ts";

const { hanna, tina, emma } = storedJson("company.json").people;

// The migration takes the year of the upgrade from PostgreSQL's clock.
const THIS_YEAR = Number(new Date().toLocaleDateString("en", { timeZone: "Europe/Rome", year: "numeric" }));

/** Two things that version 1 could store, and its company lacks: a shutdown's second pass, and an opening balance. */
const MORE_RECORDS = `
  update public.leave_requests set shutdown_id = gen_random_uuid() where shutdown_id is not null and member_id = '${emma.id}';
  insert into public.leave_adjustments (org_id, member_id, category_id, kind, date, amount, reason)
  select org_id, '${emma.id}', id, 'opening', '2025-01-01', 4.5, '' from public.absence_categories where pay_code = 'FE';
`;

let server;
let hr;

beforeAll(async () => {
  server = await startTestServer(undefined, readFileSync(storedPath("database.sql"), "utf8") + MORE_RECORDS);
  hr = apiUser(server.url, { token: await signInOnPhone(server.runtime, hanna.email) });
});
afterAll(() => server.close());

async function ferieOf(person, year) {
  const [{ id }] = await hr.send("{ absenceCategories { id } }");
  const { balance } = await hr.send(
    `{ leaveLedger(memberId: "${person.id}", categoryId: "${id}", year: ${year}) { balance { carried granted } } }`,
  );
  return balance;
}

test("a part-timer's allowance follows her terms from the year of the upgrade", async () => {
  expect((await ferieOf(tina, THIS_YEAR - 1)).granted).toBe(26);
  expect((await ferieOf(tina, THIS_YEAR)).granted).toBe(20.8);
});

test("HR is told whose balance has changed", async () => {
  await server.runJobs();

  const mails = server.mailer.sent.filter(({ to, subject }) => to === hanna.email && subject.includes("allowances"));
  expect(mails.map(({ subject }) => subject.split("balances of ")[1])).toEqual([
    "Hanna Human, Otto Other, Rita Resources, Tina Parttime",
  ]);
});

test("a stored opening balance stays in its ledger", async () => {
  expect(await ferieOf(emma, 2025)).toEqual({ carried: 4.5, granted: 26 });
});

test("a stored shutdown is listed at its site, with its second pass", async () => {
  const { items } = await hr.send("{ shutdowns { items { siteName start end note covered } } }");

  expect(items).toEqual([{ siteName: "Milan", start: "2025-12-29", end: "2026-01-02", note: "New Year", covered: 4 }]);
});
