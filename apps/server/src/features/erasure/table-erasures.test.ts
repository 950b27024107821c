import { sql } from "kysely";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { personalRows } from "../people/personal-data/personal-tables.ts";
import { tableErasures } from "./table-erasures.ts";

const ERASURES = tableErasures({ id: "", alias: "" });

test("every table says what erasure does to it", async ({ server }) => {
  const { rows } = await sql`
    select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'
  `.execute(server.runtime.database.owner);

  expect(Object.keys(ERASURES).toSorted()).toEqual(rows.map(({ tablename }) => tablename).toSorted());
});

test("every text in a person's rows is deleted, overwritten, searched, or left on purpose", async ({ server }) => {
  const { rows } = await sql`
    select table_name, column_name from information_schema.columns
    where table_schema = 'public' and table_name = any(${Object.keys(personalRows({ id: "" }))})
      and udt_name in ('text', '_text', 'varchar', 'json', 'jsonb', 'bytea', 'inet')
  `.execute(server.runtime.database.owner);

  const forgotten = rows.filter(({ tableName, columnName }) => {
    const { deletes, deletesIfNamedIn = [], overwrites = [], searches = [], leaves = [] } = ERASURES[tableName] ?? {};
    const overwritten = overwrites.flatMap(({ values }) => Object.keys(values));
    return !deletes && ![...deletesIfNamedIn, ...overwritten, ...searches, ...leaves].includes(columnName);
  });

  expect(forgotten).toEqual([]);
});
