import { tmpdir } from "node:os";
import { sql } from "kysely";
import { expect } from "vitest";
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
