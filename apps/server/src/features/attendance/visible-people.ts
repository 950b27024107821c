import type { Period } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { inScope } from "../../context/scopes.ts";
import { employedIn } from "../people/employments.ts";

export interface Person {
  id: string;
  name: string;
}

/** The people who clock, and whose records the member may see. */
export function selectVisiblePeople(context: MemberContext) {
  return context.db
    .selectFrom("members")
    .select(["id", "name"])
    .where("employed", "=", true)
    .where(inScope(context, "attendance.view", "members.id"));
}

export function selectVisibleEmployees(context: MemberContext, period: Period) {
  return selectVisiblePeople(context).where(employedIn(period));
}

export function loadVisiblePerson(context: MemberContext, memberId: string): Promise<Person> {
  return selectVisiblePeople(context).where("id", "=", memberId).executeTakeFirstOrThrow(notAllowed);
}
