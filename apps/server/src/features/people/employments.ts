import type { CalendarDate, Period } from "@hr/rules/calendar/dates";
import type { Employment } from "@hr/rules/people/employment";
import { sql, type RawBuilder } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { batchesOf } from "../../database/batches.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { chooseSite, giveFirstTerms } from "./terms.ts";

/** The employments of the person in a row of `members`, in order of date. */
export const EMPLOYMENTS = sql<Employment[]>`to_json(array(
  select json_build_object('hireDate', hire_date, 'leavingDate', leaving_date)
  from employments where employments.member_id = members.id order by hire_date
))`;

/** A condition on `members`. Someone who was deactivated with no leaving date never started that employment. */
export function employedIn({ start, end }: Period): RawBuilder<boolean> {
  return sql`exists (
    select from employments
    where employments.member_id = members.id and hire_date <= ${end} and coalesce(leaving_date >= ${start}, members.active)
  )`;
}

/** Replaces the employments of each of these people. */
export async function saveEmployments(db: Db, people: { id: string; employments: Employment[] }[]): Promise<void> {
  await db
    .deleteFrom("employments")
    .where("memberId", "=", anyOf(people.map(({ id }) => id)))
    .execute();
  const rows = people.flatMap(({ id, employments }) =>
    employments.map(({ hireDate, leavingDate }) => ({ memberId: id, hireDate, leavingDate })),
  );
  for (const batch of batchesOf(rows)) await db.insertInto("employments").values(batch).execute();
}

export async function employFounder(context: MemberContext, hireDate: CalendarDate): Promise<void> {
  const { id } = context.member;
  await saveEmployments(context.db, [{ id, employments: [{ hireDate, leavingDate: null }] }]);
  await giveFirstTerms(context, id, await chooseSite(context, null));
}
