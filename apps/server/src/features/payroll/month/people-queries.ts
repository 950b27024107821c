import { groupBy } from "@hr/rules/group-by";
import type { MonthSelection } from "@hr/rules/payroll/inputs";
import { isCountedInDays } from "@hr/rules/payroll/pay-codes";
import type { Payee } from "@hr/rules/payroll/payroll-month";
import { sumOf } from "@hr/rules/sum";
import { sql, type Expression } from "kysely";
import type { MemberContext, Task } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { byPayrollNumber, bySurname } from "../../../database/orders.ts";
import { containsWords } from "../../../database/search.ts";
import { MAX_PAGE_SIZE, type Page } from "../../../graphql/paging.ts";
import { countTable, sortedBy, type LoadRows, type TablePage } from "../../../graphql/tables.ts";
import { fitsFilter, type PeopleTableRequest } from "../../people/people-filter.ts";
import type { StoredMonth } from "./count-month.ts";
import { loadOpenMonth, selectPayees, workedAt } from "./open-month.ts";
import { showPeople, showPeopleInThread, type ItemSum, type ShownPerson } from "./shown-people.ts";
import { loadPersonSource } from "./source.ts";
import { findVersion, selectVersionPeople } from "./versions.ts";

interface PeopleRequest extends PeopleTableRequest {
  selection: MonthSelection;
  search: string;
}

interface PeopleTotals {
  rows: number;
  items: ItemSum[];
}

export function listPayrollPeople(task: Task, request: PeopleRequest): Promise<TablePage<ShownPerson, PeopleTotals>> {
  const itemKey = sortingItemOf(request);

  async function count(loadRows: LoadRows): Promise<Page<ShownPerson>> {
    const { source, nextOffset } = await loadSourceOfRows(task, request, loadRows);
    const language = await task.inTransaction(async ({ member }) => member.language);
    const shown = { source, language, siteId: request.selection.siteId };
    // One page is quick to add up, and should not wait for a thread behind an export.
    const isOnePage = source.people.length <= MAX_PAGE_SIZE;
    return { items: isOnePage ? showPeople(shown) : await showPeopleInThread(task.runtime, shown), nextOffset };
  }

  function figureOf({ totals }: ShownPerson): number {
    const total = totals.find(({ key }) => key === itemKey);
    if (!total) return 0;
    return isCountedInDays(total.item) ? total.days : total.minutes;
  }

  return countTable(request, { count, sortValueOf: itemKey ? figureOf : undefined, addUp });
}

/** The key of the pay item to sort by, if the table is sorted by one. */
function sortingItemOf({ table }: PeopleRequest): string | null {
  const sortBy = table?.sortBy ?? null;
  return sortBy === "name" || sortBy === "payrollNumber" ? null : sortBy;
}

export async function loadSourceOfRows(
  task: Task,
  request: PeopleRequest,
  loadRows: LoadRows,
): Promise<{ source: StoredMonth; nextOffset: number | null }> {
  const { month, siteId } = request.selection;
  const version = await task.inTransaction(({ db, member }) => {
    requirePermission(member, "payroll.view");
    return findVersion(db, request.selection);
  });

  if (version) {
    const { items, nextOffset } = await task.inTransaction((context) => {
      const people = selectVersionPeople(context.db, version.id);
      const atSite = siteId ? people.where(sql<boolean>`${siteId} = any(site_ids)`) : people;
      return loadRows(selectShown(context, atSite, request));
    });
    return { source: { header: version.header, people: items }, nextOffset };
  }

  const { items, nextOffset } = await task.inTransaction((context) => {
    const payees = selectPayees(context.db, month);
    return loadRows(selectShown(context, siteId ? payees.where(workedAt(siteId, month)) : payees, request));
  });
  return { source: await loadOpenMonth(task, month, items), nextOffset };
}

/** Searches, filters and sorts the people of an open or a closed month. */
function selectShown<Row extends Payee>(context: MemberContext, people: Expression<Row>, request: PeopleRequest) {
  const orders = { name: bySurname("members", "payee.name"), payrollNumber: byPayrollNumber("payee.payrollNumber") };
  const fitting = context.db
    .selectFrom(sql<Payee>`${people}`.as("payee"))
    .innerJoin("members", "members.id", "payee.id")
    .selectAll("payee")
    .where(containsWords(request.search, "payee.name", "payee.payrollNumber"))
    .where(fitsFilter(context, request));
  const sorted = sortingItemOf(request)
    ? fitting.orderBy(orders.name)
    : fitting.$call(sortedBy(request, orders, orders.name));
  return sorted.orderBy("payee.name").orderBy("payee.id").$castTo<Row>();
}

function addUp(people: ShownPerson[]): PeopleTotals {
  const byItem = groupBy(
    people.flatMap(({ totals }) => totals),
    ({ key }) => key,
  );
  const items = [...byItem.values()].map((totals) => ({
    ...totals[0],
    minutes: sumOf(totals, ({ minutes }) => minutes),
    days: sumOf(totals, ({ days }) => days),
  }));
  return { rows: people.length, items: items.toSorted((one, other) => one.position - other.position) };
}

export async function loadPayrollPerson(
  context: MemberContext,
  selection: MonthSelection,
  id: string,
): Promise<ShownPerson> {
  const { member } = context;
  requirePermission(member, "payroll.view");

  const source = await loadPersonSource(context, selection, id);
  const [person] = showPeople({ source, siteId: selection.siteId, language: member.language });
  if (!person) throw notAllowed();
  return person;
}
