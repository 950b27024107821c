import { sql, type RawBuilder } from "kysely";

/** The SQL twin of `matchesSearch`, over columns or expressions. A test holds the two together. */
export function containsWords(search: string, ...texts: (string | RawBuilder<unknown>)[]): RawBuilder<boolean> {
  const words = search.replaceAll("\0", "").replace(/\s+/g, " ").trim();
  if (words === "") return sql`true`;
  const searched = sql.join(texts.map((text) => (typeof text === "string" ? sql.ref(text) : text)));
  // As a subquery, the patterns are worked out once and not for each row.
  return sql`fold_text(concat_ws(' ', ${searched})) like all ((select search_patterns(${words}))::text[])`;
}
