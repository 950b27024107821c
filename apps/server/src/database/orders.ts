import { sql, type RawBuilder } from "kysely";
import type { Db } from "./database.ts";
import { anyOf } from "./sql.ts";

/** Sorts a text without regard to capitals and accents, and in the same way in every database. */
export function alphabetical(text: string | RawBuilder<unknown>): RawBuilder<string> {
  return sql`fold_text(${typeof text === "string" ? sql.ref(text) : text}) collate "C"`;
}

/**
 * Sorts a row of `members` by the surname in a name of theirs. Where the stored surname is not in that name, it makes
 * the same guess as `suggestedParts`: all but the first word.
 */
export function bySurname(person = "members", nameColumn = `${person}.name`): RawBuilder<string> {
  const [name, surname] = [sql.ref(nameColumn), sql.ref(`${person}.surname`)];
  const shownSurname = sql`case
    when right(${name}, length(${surname})) = ${surname} then ${surname}
    else substr(${name}, strpos(${name}, ' ') + 1) end`;
  // Two spaces put "Rossi" before "Rossi Doria", whatever their given names.
  return alphabetical(sql`${shownSurname} || '  ' || ${name}`);
}

/** The same for a list that is sorted in memory: what to sort each person by. */
export async function loadSurnameOrder(db: Db, memberIds: string[]): Promise<Map<string, string>> {
  const people = await db
    .selectFrom("members")
    .select(["id", bySurname().as("order")])
    .where("id", "=", anyOf(memberIds))
    .execute();
  return new Map(people.map(({ id, order }) => [id, order]));
}

/** Puts 9 before 10. */
export function byPayrollNumber(column: string): RawBuilder<string> {
  return alphabetical(sql`lpad(${sql.ref(column)}, 30, '0')`);
}
