import { sql } from "kysely";
import type { Db } from "../../../database/database.ts";
import { conditionsFor, loadCatalogue, type CatalogueTable, type Subject } from "./personal-tables.ts";

const SECRET_COLUMN = /token|secret|password|hash/;
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export type StoredRow = Record<string, unknown>;

export interface PersonalData {
  rowsByTable: Map<string, StoredRow[]>;
  /** Of the projects, categories, sites and colleagues that the rows refer to. */
  namesById: Record<string, string>;
}

export async function loadPersonalData(db: Db, person: Subject): Promise<PersonalData> {
  const catalogue = await loadCatalogue(db);
  const rowsByTable = new Map<string, StoredRow[]>();

  for (const { name, columns } of catalogue) {
    const conditions = conditionsFor(catalogue, name, person);
    if (conditions.length === 0) continue;
    const secrets = columns.filter((column) => SECRET_COLUMN.test(column));
    // In a union each condition can use its own index. With `or`, the whole table would be read.
    const selects = conditions.map(
      (condition) =>
        sql`select to_jsonb(own_row) - ${secrets}::text[] as stored from ${sql.id(name)} as own_row where ${condition}`,
    );
    const { rows } = await sql<{ stored: StoredRow }>`${sql.join(selects, sql` union `)}`.execute(db);
    const storedRows = rows.map(({ stored }) => stored);
    if (storedRows.length > 0) rowsByTable.set(name, storedRows);
  }

  const ids = new Set(JSON.stringify([...rowsByTable.values()]).match(UUID));
  return { rowsByTable, namesById: await loadNames(db, catalogue, [...ids]) };
}

async function loadNames(db: Db, catalogue: CatalogueTable[], ids: string[]): Promise<Record<string, string>> {
  const lookups = catalogue
    .filter(({ columns }) => columns.includes("id") && columns.includes("name"))
    .map(({ name }) => sql`select id::text, name from ${sql.id(name)}`);
  const { rows } = await sql<{ id: string; name: string }>`
    select id, name from (${sql.join(lookups, sql` union all `)}) as named join unnest(${ids}::text[]) as id using (id)
  `.execute(db);
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
}
