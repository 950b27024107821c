// The tables are found in the database's own catalogue, so one that is added later is exported with no change here.
import { sql, type RawBuilder } from "kysely";
import type { Db } from "../../../database/database.ts";

/** A row with one of these belongs to that member, whoever else it names. */
const OWNER_COLUMNS = ["member_id", "requester_id", "owner_id"];

export interface Subject {
  id: string;
  name: string;
  email: string;
}

interface ForeignKey {
  columns: string[];
  parent: string;
  parentColumns: string[];
}

export interface CatalogueTable {
  name: string;
  columns: string[];
  foreignKeys: ForeignKey[];
}

type Condition = RawBuilder<unknown>;

/** The tables that hold an organisation's data. */
export async function loadCatalogue(db: Db): Promise<CatalogueTable[]> {
  const { rows } = await sql<CatalogueTable>`
    select relname as name,
      array(select attname::text from pg_attribute where attrelid = pg_class.oid and attnum > 0) as columns,
      array(
        select json_build_object(
          'parent', confrelid::regclass,
          'columns', array(
            select attname from pg_attribute where attrelid = conrelid and attnum = any(conkey)
            order by array_position(conkey, attnum)),
          'parentColumns', array(
            select attname from pg_attribute where attrelid = confrelid and attnum = any(confkey)
            order by array_position(confkey, attnum)))
        from pg_constraint where conrelid = pg_class.oid and contype = 'f'
      ) as foreign_keys
    from pg_class
    where relnamespace = 'public'::regnamespace and relrowsecurity
    order by relname
  `.execute(db);
  return rows;
}

/** Each condition picks rows of the table that are about the person. A table with nothing personal has none. */
export function conditionsFor(catalogue: CatalogueTable[], tableName: string, person: Subject): Condition[] {
  function ownRows(name: string, path: string[]): Condition[] {
    const table = catalogue.find((candidate) => candidate.name === name);
    if (!table || path.includes(name)) return [];

    const owner = name === "members" ? "id" : OWNER_COLUMNS.find((column) => table.columns.includes(column));
    if (owner) return [sql`${sql.id(owner)} = ${person.id}`];

    const through = (keys: ForeignKey[]): Condition[] =>
      keys.flatMap((key) => ownRows(key.parent, [...path, name]).map((parentRows) => referringTo(key, parentRows)));
    // An amendment is about the owner of its expense, and not about whoever made it. A row that is part of nobody's
    // record is about those whom it names, but its own parts are not: a reading of the tracker holds everyone's hours.
    const asPartOfRecord = through(table.foreignKeys.filter(({ parent }) => parent !== "members"));
    return asPartOfRecord.length > 0 || path.length > 0 ? asPartOfRecord : through(table.foreignKeys);
  }

  return [...ownRows(tableName, []), ...(mentionsOf(person)[tableName] ?? [])];
}

function referringTo({ columns, parent, parentColumns }: ForeignKey, parentRows: Condition): Condition {
  const list = (names: string[]): Condition => sql.join(names.map((name) => sql.id(name)));
  return sql`(${list(columns)}) in (select ${list(parentColumns)} from ${sql.id(parent)} where ${parentRows})`;
}

/** Rows about the person that are no part of a record of theirs. */
function mentionsOf({ id, email }: Subject): Record<string, Condition[]> {
  const namesMatchedByHr = sql`select key from tracker_names where member_id = ${id}`;
  return {
    approval_steps: [sql`decided_by = ${id}`],
    audit_entries: [sql`(actor_id = ${id} and member_id is null)`],
    tracked_times: [sql`lower(email) = ${email}`, sql`person_key in (${namesMatchedByHr})`],
  };
}
