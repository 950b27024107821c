import { tmpdir } from "node:os";
import { sql } from "kysely";
import { expect, onTestFinished } from "vitest";
import { aCompany, test } from "../../test/fixtures.ts";
import { inOrganisation } from "../context/context.ts";
import { openDatabase } from "./database.ts";

test("every table with an organisation has a row policy", async ({ server }) => {
  const { rows } = await sql`
    select table_name from information_schema.columns
    join pg_class on oid = format('%I.%I', table_schema, table_name)::regclass
    where table_schema = 'public' and column_name = 'org_id'
      and not (relrowsecurity and exists (select from pg_policy where polrelid = pg_class.oid))
  `.execute(server.runtime.database.owner);

  expect(rows).toEqual([]);
});

test("requests can reach no table that lacks row-level security", async ({ server }) => {
  const { rows } = await sql`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'm')
      and has_any_column_privilege(oid, 'select, insert, update') and not row_security_active(oid)
  `.execute(server.runtime.database.tenant);

  expect(rows).toEqual([]);
});

test.for([
  ["lock_timeout", "10s"],
  ["statement_timeout", "1min"],
  ["idle_in_transaction_session_timeout", "2min"],
])("PostgreSQL holds a request to a %s of %s", async ([name, limit], { server, company }) => {
  const { rows } = await inOrganisation(server.runtime, company.id, ({ db }) =>
    sql`select current_setting(${name}) as limit`.execute(db),
  );

  expect(rows).toEqual([{ limit }]);
});

test("a connection that stays silent for too long is ended, and another takes its place", async ({ server }) => {
  const { tenant, close } = await openDatabase(server.runtime.database.ownerPool.options.connectionString, 1, 2000);
  onTestFinished(close);

  await expect(sql`select pg_sleep(50)`.execute(tenant)).rejects.toThrow("Connection terminated");

  expect((await sql`select 1 as one`.execute(tenant)).rows).toEqual([{ one: 1 }]);
});

test("a query with no filter sees only its own organisation", async ({ server, company }) => {
  await aCompany(server);

  const rows = await inOrganisation(server.runtime, company.id, ({ db }) =>
    db.selectFrom("members").select("orgId").distinct().execute(),
  );

  expect(rows).toEqual([{ orgId: company.id }]);
});

test("a connection that names no organisation sees nothing", async ({ server }) => {
  await aCompany(server);

  expect(await server.runtime.database.tenant.selectFrom("members").selectAll().execute()).toEqual([]);
});

test("a database that does not answer is reported with the way to start it", async () => {
  await expect(openDatabase(`postgres:///hr?host=${tmpdir()}/no-such-folder`)).rejects.toThrow(
    /does not answer .* start it with/,
  );
});
