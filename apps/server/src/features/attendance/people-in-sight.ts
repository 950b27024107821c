import { EMPLOYEE_ROLES } from "@hr/rules/accounts/roles";
import type { Period } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, visibleTo } from "../../context/permissions.ts";
import { anyOf } from "../../database/sql.ts";
import { employedIn } from "../people/employed-in.ts";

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

export function selectEmployedInSight(context: MemberContext, period: Period) {
  return selectPeopleInSight(context).where(employedIn(period));
}

export function loadPersonInSight(context: MemberContext, memberId: string): Promise<Person> {
  return selectPeopleInSight(context).where("id", "=", memberId).executeTakeFirstOrThrow(notAllowed);
}
