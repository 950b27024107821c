import type { CalendarDate, Period } from "@hr/rules/calendar/dates";
import { checkLatestEmployment, withDates, type Employment } from "@hr/rules/people/employment";
import { sql, type RawBuilder } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { loadToday } from "../../context/time-zone.ts";
import { batchesOf } from "../../database/batches.ts";
import type { Db } from "../../database/database.ts";
import { anyOf, jsonb } from "../../database/sql.ts";
import { chooseSite, giveFirstTerms } from "./terms.ts";

function employmentsWhere(condition: RawBuilder<boolean>): RawBuilder<Employment[]> {
  return sql`to_json(array(
    select json_build_object('hireDate', hire_date, 'leavingDate', leaving_date)
    from employments where employments.member_id = members.id and (${condition}) order by hire_date
  ))`;
}

/** The employments of the person in a row of `members`, in order of date. One that they never started is left out. */
export const EMPLOYMENTS = employmentsWhere(sql`members.active or leaving_date is not null`);

/** All of them, for HR to read and change. */
export const STORED_EMPLOYMENTS = employmentsWhere(sql`true`);

/** A condition on `members`. Someone who was deactivated with no leaving date never started that employment. */
export function employedIn({ start, end }: Period): RawBuilder<boolean> {
  return sql`exists (
    select from employments
    where employments.member_id = members.id and hire_date <= ${end} and coalesce(leaving_date >= ${start}, members.active)
  )`;
}

/** Replaces the employments of each of these people. */
export async function saveEmployments(db: Db, people: { id: string; employments: Employment[] }[]): Promise<void> {
  await restoreAccessIfExtended(db, people);
  await db
    .deleteFrom("employments")
    .where("memberId", "=", anyOf(people.map(({ id }) => id)))
    .execute();
  const rows = people.flatMap(({ id, employments }) =>
    employments.map(({ hireDate, leavingDate }) => ({ memberId: id, hireDate, leavingDate })),
  );
  for (const batch of batchesOf(rows)) await db.insertInto("employments").values(batch).execute();
}

/** A contract is often extended only after it has run out. Access that ended by itself then returns by itself. */
async function restoreAccessIfExtended(db: Db, people: { id: string; employments: Employment[] }[]): Promise<void> {
  const latest = people.flatMap(({ id, employments }) => employments.slice(-1).map((dates) => ({ id, ...dates })));
  await sql`
    update members set active = true, auto_deactivated = false
    from jsonb_to_recordset(${jsonb(latest)}) as latest (id uuid, "leavingDate" date)
    where members.id = latest.id and auto_deactivated and coalesce("leavingDate", 'infinity') > last_day(members.id)
  `.execute(db);
}

/** Saves the dates that HR has entered for a person's latest employment. Does nothing for an outsider. */
export async function changeLatestEmployment(
  context: MemberContext,
  person: Employment & { id: string; employed: boolean; employments: Employment[] },
  dates: Employment,
): Promise<void> {
  const { id, employed, employments, hireDate, leavingDate } = person;
  if (!employed || (dates.hireDate === hireDate && dates.leavingDate === leavingDate)) return;
  const changed = withDates(employments, dates, await loadToday(context, id));
  checkLatestEmployment(dates, changed);
  await saveEmployments(context.db, [{ id, employments: changed }]);
  await context.runtime.effects.calendarChanged(context, [id]);
}

export async function employFounder(context: MemberContext, hireDate: CalendarDate): Promise<void> {
  const { id } = context.member;
  await saveEmployments(context.db, [{ id, employments: [{ hireDate, leavingDate: null }] }]);
  await giveFirstTerms(context, id, await chooseSite(context, null));
}
