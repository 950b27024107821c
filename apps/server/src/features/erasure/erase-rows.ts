import { sql, type RawBuilder } from "kysely";
import type { Db } from "../../database/database.ts";
import { jsonb } from "../../database/sql.ts";
import type { MentionSearch } from "./mention-search.ts";
import { tableErasures, type DeletedRow, type ErasedPerson, type TableErasure } from "./table-erasures.ts";

/** One organisation's part of a table. Row-level security is off here, so every statement starts from `isOurs`. */
interface Table {
  db: Db;
  name: RawBuilder<unknown>;
  isOurs: RawBuilder<unknown>;
}

interface MentioningRow {
  place: string;
  texts: Record<string, unknown>;
}

/** Does to every table what `tableErasures` says. Gives the keys of the files that no row names any more. */
export async function eraseRows(db: Db, person: ErasedPerson, mentions: MentionSearch): Promise<string[]> {
  const fileKeys: string[][] = [];
  for (const [name, erasure] of Object.entries(tableErasures(person))) {
    const table = { db, name: sql.id(name), isOurs: sql`org_id = ${person.organisation.id}` };
    fileKeys.push(await deleteRows(table, erasure));
    await overwriteRows(table, erasure);
    if (erasure.deletesIfNamedIn) await deleteMentioningRows(table, erasure.deletesIfNamedIn, mentions);
    if (erasure.searches) await replaceMentions(table, erasure.searches, mentions);
  }
  return fileKeys.flat();
}

async function deleteRows({ db, name, isOurs }: Table, { deletes, files }: TableErasure): Promise<string[]> {
  if (!deletes) return [];
  const { rows } = await sql<DeletedRow>`delete from ${name} where ${isOurs} and (${deletes}) returning *`.execute(db);
  return files ? rows.flatMap(files).flatMap((key) => key ?? []) : [];
}

async function overwriteRows({ db, name, isOurs }: Table, { overwrites = [] }: TableErasure): Promise<void> {
  for (const { where, values } of overwrites) {
    const changes = Object.entries(values).map(([column, value]) => sql`${sql.id(column)} = ${value}`);
    await sql`update ${name} set ${sql.join(changes)} where ${isOurs} and (${where})`.execute(db);
  }
}

/** The rows are locked, and so stay in their places. */
async function findMentions(
  { db, name, isOurs }: Table,
  columns: string[],
  mentions: MentionSearch,
): Promise<MentioningRow[]> {
  const texts = columns.map((column) => sql`${sql.lit(column)}, ${sql.id(column)}`);
  const { rows } = await sql<MentioningRow>`
    select ctid as place, json_build_object(${sql.join(texts)}) as texts
    from ${name} where ${isOurs} and ${mentions.mayBeIn(columns)} for no key update
  `.execute(db);
  return rows.filter((row) => mentions.isIn(row.texts));
}

async function deleteMentioningRows(table: Table, columns: string[], mentions: MentionSearch): Promise<void> {
  const places = (await findMentions(table, columns, mentions)).map(({ place }) => place);
  await sql`delete from ${table.name} where ${table.isOurs} and ctid = any(${places}::tid[])`.execute(table.db);
}

async function replaceMentions(table: Table, columns: string[], mentions: MentionSearch): Promise<void> {
  const rows = await findMentions(table, columns, mentions);
  if (rows.length === 0) return;

  const textsByPlace = Object.fromEntries(rows.map(({ place, texts }) => [place, mentions.replaceIn(texts)]));
  const list = sql.join(columns.map((column) => sql.id(column)));
  // Reading the texts as a row of the table gives each the type of its column.
  await sql`
    update ${table.name} as stored
    set (${list}) = (select ${list} from jsonb_populate_record(stored, ${jsonb(textsByPlace)} -> stored.ctid::text))
    where ${table.isOurs} and ctid = any(${Object.keys(textsByPlace)}::tid[])
  `.execute(table.db);
}
