import { sql, type RawBuilder } from "kysely";

/** A condition on `projects`: it lists no members, or this person is one of them or its lead. */
export function isOpenTo(memberId: string): RawBuilder<boolean> {
  return sql`(
    projects.lead_id is not distinct from ${memberId}
    or (select bool_or(member_id = ${memberId}) from project_members where project_id = projects.id) is not false
  )`;
}
