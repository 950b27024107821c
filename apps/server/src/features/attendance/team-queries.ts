import { dayFactsOf } from "@hr/rules/attendance/attendance-facts";
import type { DayFacts } from "@hr/rules/attendance/day-facts";
import { PRESENCES, whereaboutsOf, type Presence, type Whereabouts } from "@hr/rules/attendance/presence";
import { totalsOf, type AttendanceTotals } from "@hr/rules/attendance/totals";
import { addDays, periodOfMonth, type CalendarMonth, type Period } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { MemberContext } from "../../context/context.ts";
import { requirePermissionForOthers } from "../../context/permissions.ts";
import { bySurname } from "../../database/orders.ts";
import { containsWords } from "../../database/search.ts";
import { anyOf } from "../../database/sql.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";
import { loadAttendanceDays, loadFactsOfDays } from "./attendance-days.ts";
import { personFacts } from "./attendance-facts.ts";
import { selectVisibleEmployees, type Person } from "./visible-people.ts";

interface TeamFilter {
  search: string;
  page: PageRequest;
}

function selectTeam(context: MemberContext, period: Period, search: string) {
  requirePermissionForOthers(context.member, "attendance.view");
  return selectVisibleEmployees(context, period)
    .where(containsWords(search, "name"))
    .orderBy(bySurname())
    .orderBy("id");
}

function selectTodaysTeam(context: MemberContext, search: string) {
  const today = dateInZone(context.now, context.organisation.timeZone);
  return selectTeam(context, { start: today, end: today }, search);
}

function idsOf(people: Person[]): string[] {
  return people.map(({ id }) => id);
}

export async function listTeamMonth(
  context: MemberContext,
  { month, search, page }: TeamFilter & { month: CalendarMonth },
): Promise<Page<Person & { totals: AttendanceTotals }>> {
  const period = periodOfMonth(month);
  const { items, nextOffset } = await loadPage(selectTeam(context, period, search), page);
  const days = await loadAttendanceDays(context, idsOf(items), period);
  return { items: items.map((person) => ({ ...person, totals: totalsOf(days.get(person.id) ?? []) })), nextOffset };
}

export async function listPresence(
  context: MemberContext,
  { presence, search, page }: TeamFilter & { presence?: Presence | null },
): Promise<Page<Person & Whereabouts>> {
  let team = selectTodaysTeam(context, search);
  if (presence) {
    const everyone = await withWhereabouts(context, await team.execute());
    team = team.where("id", "=", anyOf(idsOf(everyone.filter((person) => person.presence === presence))));
  }
  const { items, nextOffset } = await loadPage(team, page);
  return { items: await withWhereabouts(context, items), nextOffset };
}

export async function countPresence(context: MemberContext): Promise<{ presence: Presence; people: number }[]> {
  const everyone = await withWhereabouts(context, await selectTodaysTeam(context, "").execute());
  return PRESENCES.map((presence) => ({
    presence,
    people: everyone.filter((person) => person.presence === presence).length,
  }));
}

async function withWhereabouts(context: MemberContext, people: Person[]): Promise<(Person & Whereabouts)[]> {
  const { now } = context;
  // Every site's today is within a day of the date in UTC.
  const date = dateInZone(now, "UTC");
  const facts = await loadFactsOfDays(context, idsOf(people), { start: addDays(date, -2), end: addDays(date, 2) });

  return people.map((person) => {
    const own = personFacts(facts, person.id);
    const dayAfter = (days: number): DayFacts => dayFactsOf(facts, own, addDays(own.today, days));
    return { ...person, ...whereaboutsOf([dayAfter(-1), dayAfter(0), dayAfter(1)], now) };
  });
}
