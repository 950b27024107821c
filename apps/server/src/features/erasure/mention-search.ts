import { cluesTo, mentionReplacer, type Identity } from "@hr/rules/erasure/mentions";
import { sql, type RawBuilder } from "kysely";

export interface MentionSearch {
  /** A quick condition that holds for every row in which these columns mention the person, and for some others. */
  mayBeIn: (columns: string[]) => RawBuilder<boolean>;
  /** Gives a copy of any plain data, with each mention replaced. */
  replaceIn: (value: unknown) => unknown;
  isIn: (value: unknown) => boolean;
}

export function mentionSearch({ person, others }: { person: Identity; others: Identity }, alias = ""): MentionSearch {
  const replace = mentionReplacer(person, others, alias);
  const clues = cluesTo(person).join(" ");

  function replaceIn(value: unknown): unknown {
    if (typeof value === "string") return replace(value);
    if (Array.isArray(value)) return value.map(replaceIn);
    if (typeof value !== "object" || value === null || value.constructor !== Object) return value;
    return Object.fromEntries(Object.entries(value).map(([key, each]) => [key, replaceIn(each)]));
  }

  return {
    mayBeIn(columns) {
      const text = sql`fold_text(concat_ws(' ', ${sql.join(columns.map((column) => sql.id(column)))}))`;
      return sql`${text} like any ((select search_patterns(${clues}))::text[])`;
    },
    replaceIn,
    isIn: (value) => JSON.stringify(replaceIn(value)) !== JSON.stringify(value),
  };
}
