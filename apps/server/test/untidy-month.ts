import { datesOf, periodOfMonth } from "@hr/rules/calendar/dates";
import { expectedMinutes, plannedDay } from "@hr/rules/schedules/planned-day";
import { sql } from "kysely";
import { inOrganisation } from "../src/context/context.ts";
import { loadWorkCalendar } from "../src/features/schedules/work-calendars.ts";

/**
 * Hires "Person 0001" and so on, and has everyone work a month from 09:00 to 18:00. `missingOuts` and `absences` each
 * list `{ name, day }`, where the month's first working day is 0. Gives the working days.
 * It writes straight to the tables, since thousands of punches would take too long through the API.
 */
export function seedUntidyMonth(runtime, { id: orgId, hrId, month, hires, missingOuts, absences }) {
  return inOrganisation(runtime, orgId, async ({ db }) => {
    const period = periodOfMonth(month);
    const calendar = await loadWorkCalendar(db, hrId, period);
    const dates = datesOf(period).filter((date) => expectedMinutes(plannedDay(calendar, date)) > 0);
    const keysOf = (days) => days.map(({ name, day }) => name + dates[day]);

    await sql`
      with hired as (
        insert into members (email, name, role, language, added_on)
        select n || '@example.com', 'Person ' || lpad(n::text, 4, '0'), 'employee', 'en', ${period.start}
        from generate_series(1, ${hires}::int) as n returning id
      ), employed as (
        insert into employments (member_id, hire_date) select id, '2020-01-01' from hired
      )
      insert into terms (member_id, valid_from, site_id, pattern, contract_id)
      select hired.id, valid_from, site_id, pattern, contract_id from hired, terms where member_id = ${hrId}
    `.execute(db);
    await db.updateTable("members").set({ addedOn: period.start }).execute();

    await sql`
      insert into punches (id, member_id, kind, at, offset_minutes, work_date, received_at, source)
      select gen_random_uuid(), members.id, kind::punch_kind, at,
        extract(epoch from date + time - (at at time zone 'UTC')) / 60, date, at, 'mobile'
      from members, unnest(${dates}::date[]) as date,
        (values ('in', time '09:00'), ('out', time '18:00')) as tap (kind, time),
        timezone('Europe/Rome', date + time) as at
      where employed and name || date <> all(${keysOf(absences)})
        and (kind = 'in' or name || date <> all(${keysOf(missingOuts)}))
    `.execute(db);
    return dates;
  });
}
