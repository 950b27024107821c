import { EMPLOYEE_ROLES } from "@hr/rules/accounts/roles";
import type { Period } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, visibleTo } from "../../context/permissions.ts";
import { anyOf } from "../../database/sql.ts";

export interface Person {
  id: string;
  name: string;
}

/** The people who clock, and whose records the member may see. */
export function selectPeopleInSight({ db, member }: MemberContext) {
  return db
    .selectFrom("members")
    .select(["id", "name"])
    .where("role", "=", anyOf(EMPLOYEE_ROLES))
    .where(visibleTo(member, "members.id"));
}

/** Someone who was deactivated with no leaving date never worked here. */
export function selectEmployedInSight(context: MemberContext, { start, end }: Period) {
  return selectPeopleInSight(context)
    .where("hireDate", "<=", end)
    .where((eb) => eb("leavingDate", ">=", start).or(eb("leavingDate", "is", null).and("active", "=", true)));
}

export function loadPersonInSight(context: MemberContext, memberId: string): Promise<Person> {
  return selectPeopleInSight(context).where("id", "=", memberId).executeTakeFirstOrThrow(notAllowed);
}
