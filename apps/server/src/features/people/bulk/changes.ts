import { addMinutes } from "@hr/rules/calendar/instants";
import { DAYS_TO_UNDO, type BulkField } from "@hr/rules/people/bulk-change";
import { rolesManagedBy } from "@hr/rules/people/role-choice";
import type { MemberContext } from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { inScope } from "../../../context/scopes.ts";
import { anyOf } from "../../../database/sql.ts";
import { selectPeople, type Person } from "../queries.ts";

/** One person's part of a change of many. */
export interface Change<Value> {
  person: Person;
  before: Value;
  after: Value;
}

interface BulkChange {
  id: string;
  madeAt: Date;
  field: BulkField;
  valueName: string | null;
  people: number;
}

const MAX_LISTED = 50;

/** A change that was made before this can no longer be undone. */
export function undoLimit(now: Date): Date {
  return addMinutes(now, -DAYS_TO_UNDO * 24 * 60);
}

/** Locks these people, and gives the employees among them whom the member may change. */
export async function lockPeopleToChange(context: MemberContext, memberIds: string[]): Promise<Person[]> {
  await lockMembers(context.db, memberIds);
  return selectPeople(context)
    .where("members.id", "=", anyOf(memberIds))
    .where("members.employed", "=", true)
    .where("members.role", "=", anyOf(rolesManagedBy(context.member)))
    .where(inScope(context, "people.manage", "members.id"))
    .execute();
}

export function selectOwnChanges({ db, member, now }: MemberContext) {
  requirePermission(member, "people.manage");
  return db.selectFrom("bulkChanges").where("madeBy", "=", member.id).where("madeAt", ">", undoLimit(now));
}

/** The member's own changes that can still be undone, the latest first. */
export function listBulkChanges(context: MemberContext): Promise<BulkChange[]> {
  return selectOwnChanges(context)
    .select(({ fn }) => ["id", "madeAt", "field", "valueName", fn.countAll<number>().as("people")])
    .groupBy(["id", "madeAt", "field", "valueName"])
    .orderBy("madeAt", "desc")
    .limit(MAX_LISTED)
    .execute();
}
