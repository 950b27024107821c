import { inForceOn } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { withLatest } from "@hr/rules/people/employment";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { jsonb } from "../../../database/sql.ts";
import { announceChange } from "../../../live/announce.ts";
import { saveEmployments } from "../employments.ts";
import { loadTerms, loadUsualTerms, writeTerms } from "../terms.ts";
import type { Company, Merged } from "./merge-rows.ts";

export async function writePeople(context: MemberContext, company: Company, people: Merged[]): Promise<void> {
  const { db, runtime } = context;
  await writeMembers(db, company.today, people);
  await writeEmployments(db, people.filter(hasNewDates));
  await changeTerms(db, company, people.filter(hasNewTerms));

  const known = people.filter(({ before }) => before);
  await runtime.effects.calendarChanged(context, idsOf(people.filter((one) => hasNewTerms(one) || hasNewDates(one))));
  await announceChange(db, idsOf(known));
}

function idsOf(people: Merged[]): string[] {
  return people.map(({ after }) => after.id);
}

function hasNewTerms({ before, after }: Merged): boolean {
  return before?.siteName !== after.siteName || before.exemptFromClocking !== after.exemptFromClocking;
}

function hasNewDates({ before, after }: Merged): boolean {
  return before?.hireDate !== after.hireDate || before.leavingDate !== after.leavingDate;
}

/** One statement, so that a manager may come after their team and two people may swap payroll numbers. */
async function writeMembers(db: Db, today: CalendarDate, people: Merged[]): Promise<void> {
  await sql`
    insert into members
      (id, name, email, role, language, manager_id, profile_id, payroll_number, employed, added_on)
    select person.*, ${today}::date from jsonb_to_recordset(${jsonb(people.map(({ after }) => after))}) as person (
      id uuid, name text, email text, role text, language member_language,
      "managerId" uuid, "profileId" uuid, "payrollNumber" text, employed boolean
    )
    on conflict (id) do update set
      name = excluded.name, role = excluded.role, language = excluded.language,
      manager_id = excluded.manager_id, profile_id = excluded.profile_id, payroll_number = excluded.payroll_number
  `.execute(db);
}

function writeEmployments(db: Db, people: Merged[]): Promise<void> {
  const employees = people.map(({ after }) => after).filter(({ employed }) => employed);
  return saveEmployments(
    db,
    employees.map((person) => ({ id: person.id, employments: withLatest(person.employments, person) })),
  );
}

/** A newcomer gets the usual terms. Anyone else's change from today, and keep their hours. */
async function changeTerms(db: Db, { sites, today }: Company, people: Merged[]): Promise<void> {
  const histories = await loadTerms(db, idsOf(people.filter(({ before }) => before)));
  const usual = await loadUsualTerms(db);
  const terms = people.flatMap(({ after }) => {
    const history = histories.get(after.id);
    const site = sites.find(({ name }) => name === after.siteName);
    const current = history ? { ...inForceOn(history, today), validFrom: today } : usual;
    return site
      ? { ...current, memberId: after.id, siteId: site.id, exemptFromClocking: after.exemptFromClocking ?? false }
      : [];
  });
  await writeTerms(db, terms);
}
