import { EMPLOYEE_ROLES } from "@hr/rules/accounts/roles";
import type { Period } from "@hr/rules/calendar/dates";
import { sql, type RawBuilder } from "kysely";
import { anyOf } from "../../database/sql.ts";

/** A condition on `members`. Someone who was deactivated with no leaving date never worked here. */
export function employedIn({ start, end }: Period): RawBuilder<boolean> {
  return sql`(role = ${anyOf(EMPLOYEE_ROLES)} and hire_date <= ${end} and coalesce(leaving_date >= ${start}, active))`;
}
