import type { CalendarDate } from "@hr/rules/calendar/dates";
import { replacedNameOf } from "@hr/rules/people/names";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { jsonb } from "../../../database/sql.ts";
import { announceChange } from "../../../live/announce.ts";
import { saveEmployments } from "../employments.ts";
import { writeTerms } from "../terms.ts";
import type { Company, Merged } from "./merge-rows.ts";
import type { TermsPlan } from "./plan-terms.ts";

export async function writePeople(
  context: MemberContext,
  company: Company,
  people: (Merged & TermsPlan)[],
): Promise<void> {
  const { db, runtime } = context;
  await writeMembers(db, company.today, people);
  await writeEmployments(db, people.filter(hasNewDates));
  await writeTerms(
    db,
    people.flatMap(({ terms, laterTerms }) => (terms ? [terms, ...laterTerms] : [])),
  );

  const known = people.filter(({ before }) => before);
  const onShifts = known.flatMap(({ terms, hasShifts }) => (terms && hasShifts ? terms : []));
  for (const [from, terms] of Map.groupBy(onShifts, ({ validFrom }) => validFrom)) {
    await runtime.effects.shiftsChanged(
      context,
      terms.map(({ memberId }) => memberId),
      from,
    );
  }
  const others = people.filter((one) => !one.hasShifts && (one.terms || hasNewDates(one)));
  await runtime.effects.calendarChanged(context, idsOf(others));
  const moved = known.filter(({ before, after }) => before?.managerId !== after.managerId);
  await runtime.effects.managersChanged(context, idsOf(moved));
  await announceChange(db, idsOf(known));
}

function idsOf(people: Merged[]): string[] {
  return people.map(({ after }) => after.id);
}

function hasNewDates({ before, after }: Merged): boolean {
  return before?.hireDate !== after.hireDate || before.leavingDate !== after.leavingDate;
}

/** One statement, so that a manager may come after their team and two people may swap payroll numbers. */
async function writeMembers(db: Db, today: CalendarDate, people: Merged[]): Promise<void> {
  const rows = people.map(({ after }) => ({
    ...after,
    email: after.email || null,
    replacedName: replacedNameOf(after),
  }));
  await sql`
    insert into members
      (id, name, email, role, language, manager_id, profile_id, payroll_number, employed,
      replaced_name, given_name, surname, department, codice_fiscale, badge_number, added_on)
    select person.*, ${today}::date from jsonb_to_recordset(${jsonb(rows)}) as person (
      id uuid, name text, email text, role text, language member_language,
      "managerId" uuid, "profileId" uuid, "payrollNumber" text, employed boolean,
      "replacedName" text, "givenName" text, surname text, department text, "codiceFiscale" text, "badgeNumber" text
    )
    on conflict (id) do update set
      replaced_name = excluded.replaced_name, given_name = excluded.given_name, surname = excluded.surname,
      name = excluded.name, role = excluded.role, language = excluded.language,
      manager_id = excluded.manager_id, profile_id = excluded.profile_id, payroll_number = excluded.payroll_number,
      department = excluded.department, codice_fiscale = excluded.codice_fiscale,
      email = excluded.email, badge_number = excluded.badge_number
  `.execute(db);
}

function writeEmployments(db: Db, people: Merged[]): Promise<void> {
  const employees = people.map(({ after }) => after).filter(({ employed }) => employed);
  return saveEmployments(db, employees);
}
