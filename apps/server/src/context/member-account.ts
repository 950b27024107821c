import { sql, type RawBuilder } from "kysely";

/** The id of the account that a membership belongs to now. A new e-mail address gives it to another. */
export function accountOf(memberId: string): RawBuilder<string> {
  return sql`(select account_id from members where id = ${memberId})`;
}
