import { attendanceDays, datesNeededFor } from "@hr/rules/attendance/attendance-days";
import { gridDayOf, type GridDay, type GridPerson } from "@hr/rules/attendance/grid/grid-day";
import { OFFER_KINDS, openOffers, type OfferKind } from "@hr/rules/attendance/grid/offers";
import { needsFix, problemsOf } from "@hr/rules/attendance/grid/problems";
import { periodOfMonth, type CalendarDate, type CalendarMonth, type Period } from "@hr/rules/calendar/dates";
import type { CountedMonth } from "@hr/rules/payroll/counted-month";
import { sql } from "kysely";
import type { MemberContext, Task } from "../../../context/context.ts";
import { loadPlacement, requirePermissionForOthers } from "../../../context/permissions.ts";
import { inScope, selectPlacements } from "../../../context/scopes.ts";
import { bySurname } from "../../../database/orders.ts";
import { containsWords } from "../../../database/search.ts";
import { loadPage, pageOf, type Page, type PageRequest } from "../../../graphql/paging.ts";
import { employedIn } from "../../people/employments.ts";
import { fitsFilter, type PeopleFilter } from "../../people/people-filter.ts";
import { loadAttendanceFacts } from "../attendance-days.ts";
import { personFacts } from "../attendance-facts.ts";
import { loadFlaggedDays } from "../counted-months/read-months.ts";
import { loadVisiblePerson } from "../visible-people.ts";
import { countRows, type GridRow } from "./count-grid.ts";
import { loadGridFacts, loadGridPeople } from "./grid-facts.ts";

interface GridView extends PeopleFilter {
  month: CalendarMonth;
  search: string;
}

interface MonthProblems extends Page<GridDay> {
  count: number;
  offers: { kind: OfferKind; count: number }[];
  firstOfRows: { row: number; date: CalendarDate }[];
}

interface DayToFix {
  person: GridPerson;
  date: CalendarDate;
  offers: OfferKind[];
}

function selectPeople(context: MemberContext, { month, search, siteId, ...filter }: GridView) {
  requirePermissionForOthers(context.member, "attendance.view");
  const { start, end } = periodOfMonth(month);
  const isAtSite = sql<boolean>`members.id in (
    select member_id from terms_in_force where site_id = ${siteId} and days && daterange(${start}, ${end}, '[]')
  )`;
  return selectPlacements(context)
    .where("employed", "=", true)
    .where(inScope(context, "attendance.view", "members.id"))
    .where(employedIn({ start, end }))
    .where(containsWords(search, "name"))
    .$if(Boolean(siteId), (people) => people.where(isAtSite))
    .where(fitsFilter(context, { filter }))
    .orderBy(bySurname())
    .orderBy("id");
}

/** Counts only the people on the page, so it costs the same in a company of any size. */
export async function loadMonthGrid(
  context: MemberContext,
  { view, page }: { view: GridView; page: PageRequest },
): Promise<Page<GridRow> & { count: number }> {
  const people = selectPeople(context, view);
  const { items, nextOffset } = await loadPage(people, page);
  const { count } = await people
    .clearSelect()
    .clearOrderBy()
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  return { items: countRows(await loadGridFacts(context, items, periodOfMonth(view.month))), nextOffset, count };
}

export async function loadGridDays(context: MemberContext, memberId: string, month: CalendarMonth): Promise<GridDay[]> {
  const { id } = await loadVisiblePerson(context, memberId);
  const facts = await loadGridFacts(context, [await loadPlacement(context, id)], periodOfMonth(month));
  return countRows(facts).flatMap(({ days }) => days);
}

/** A page of the days to fix, with the counts of them all. */
export async function loadMonthProblems(
  task: Task,
  { view, offer, page }: { view: GridView; offer?: OfferKind | null; page: PageRequest },
): Promise<MonthProblems> {
  const period = periodOfMonth(view.month);
  const people = await task.inTransaction(async (context) =>
    loadGridPeople(context, await selectPeople(context, view).execute(), period),
  );
  const flagged = await loadFlaggedDays(
    task,
    people.map(({ id }) => id),
    period,
  );

  const rows = people.map((person) => daysToFix(person, flagged.get(person.id) ?? []));
  const days = rows.flat();
  const offered = (kind: OfferKind): DayToFix[] => days.filter(({ offers }) => offers.includes(kind));
  const { items, nextOffset } = pageOf(offer ? offered(offer) : days, page);
  return {
    items: await task.inTransaction((context) => showDays(context, items, period)),
    nextOffset,
    count: days.length,
    offers: OFFER_KINDS.map((kind) => ({ kind, count: offered(kind).length })).filter(({ count }) => count > 0),
    firstOfRows: rows.flatMap(([first], row) => (first ? { row, date: first.date } : [])),
  };
}

function daysToFix(person: GridPerson, flaggedDays: CountedMonth["flaggedDays"]): DayToFix[] {
  return flaggedDays.flatMap((day) => {
    const problems = problemsOf(day, person);
    return problems.some(needsFix)
      ? { person, date: day.date, offers: openOffers(day.offers, problems, person.allowed) }
      : [];
  });
}

async function showDays(context: MemberContext, days: DayToFix[], period: Period): Promise<GridDay[]> {
  const byPerson = [...Map.groupBy(days, ({ person }) => person)];
  const attendance = await loadAttendanceFacts(
    context,
    byPerson.map(([{ id }]) => id),
    period,
  );
  return byPerson.flatMap(([person, wanted]) => {
    const facts = { ...person, ...personFacts(attendance, person.id) };
    const dates = wanted.map(({ date }) => date);
    // Counting only the weeks that hold them gives the same days.
    const span = { start: dates[0] ?? period.start, end: dates.at(-1) ?? period.end };
    return attendanceDays({ ...attendance, ...datesNeededFor(span), period: span }, facts)
      .filter(({ date }) => dates.includes(date))
      .map((day) => gridDayOf(day, facts, attendance));
  });
}
