import { unzipSync } from "fflate";
import { sql } from "kysely";
import { textsOf } from "./payslips.ts";

/** Searches every column of every table, the job queue's too, and every stored file. Capitals do not matter. */
export async function placesHolding(server, texts: string[]) {
  const wanted = texts.map((text) => text.toLowerCase());
  return [...(await columnsHolding(server.runtime.database.owner, wanted)), ...(await filesHolding(server, wanted))];
}

async function columnsHolding(db, wanted: string[]) {
  const { rows: columns } = await sql`
    select table_schema, table_name, column_name, data_type
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')
  `.execute(db);

  const patterns = sql.lit(`{${wanted.map((text) => JSON.stringify(`%${text}%`)).join()}}`);
  const searches = columns.map(({ tableSchema, tableName, columnName, dataType }) => {
    const column = sql.id(columnName);
    const text = dataType === "bytea" ? sql`encode(${column}, 'escape')` : sql`${column}::text`;
    return sql`(
      ${sql.lit(`${tableName}.${columnName}`)},
      exists (select from ${sql.id(tableSchema, tableName)} where lower(${text}) like any(${patterns}))
    )`;
  });
  const { rows } = await sql`
    select place from (values ${sql.join(searches)}) as search (place, found) where found order by place
  `.execute(db);
  return rows.map(({ place }) => place);
}

async function filesHolding({ runtime: { files } }, wanted: string[]) {
  const found = [];
  for (const { key } of await files.list(".")) {
    const content = (await contentOf(await files.read(key))).toLowerCase();
    if (wanted.some((text) => content.includes(text))) found.push(`a file in ${key.split("/")[2]}`);
  }
  return [...new Set(found)];
}

/** PDFs and workbooks are compressed, so their bytes would show no name. */
async function contentOf(bytes) {
  const raw = bytes.toString();
  if (raw.startsWith("%PDF")) return raw + (await textsOf(bytes).catch(() => [])).join();
  if (!raw.startsWith("PK")) return raw;
  return Object.values(unzipSync(bytes))
    .map((entry) => Buffer.from(entry).toString())
    .join();
}
