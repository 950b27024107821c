import { sql } from "kysely";
import type { Db } from "../../../database/database.ts";
import { NAMED_TABLES, personalRows, SECRET_COLUMNS, type Subject } from "./personal-tables.ts";

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export type StoredRow = Record<string, unknown>;

export interface PersonalData {
  rowsByTable: Map<string, StoredRow[]>;
  /** Of the projects, categories, sites and colleagues that the rows refer to. */
  namesById: Record<string, string>;
}

export async function loadPersonalData(db: Db, person: Subject): Promise<PersonalData> {
  const rowsByTable = new Map<string, StoredRow[]>();

  for (const [name, conditions] of Object.entries(personalRows(person))) {
    // In a union each condition can use its own index. With `or`, the whole table would be read.
    const selects = conditions.map(
      (condition) =>
        sql`select to_jsonb(own_row) - ${SECRET_COLUMNS}::text[] as stored from ${sql.id(name)} as own_row where ${condition}`,
    );
    const { rows } = await sql<{ stored: StoredRow }>`${sql.join(selects, sql` union `)}`.execute(db);
    const storedRows = rows.map(({ stored }) => stored);
    if (storedRows.length > 0) rowsByTable.set(name, storedRows);
  }

  const ids = new Set(JSON.stringify([...rowsByTable.values()]).match(UUID));
  return { rowsByTable, namesById: await loadNames(db, [...ids]) };
}

async function loadNames(db: Db, ids: string[]): Promise<Record<string, string>> {
  const lookups = NAMED_TABLES.map((name) => sql`select id::text, name from ${sql.id(name)}`);
  const { rows } = await sql<{ id: string; name: string }>`
    select id, name from (${sql.join(lookups, sql` union all `)}) as named join unnest(${ids}::text[]) as id using (id)
  `.execute(db);
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
}
