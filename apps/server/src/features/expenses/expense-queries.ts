import { EDITABLE_STATUSES } from "@hr/rules/expenses/lifecycle";
import type { ExpenseFilter, ExpenseGrouping } from "@hr/rules/expenses/listing";
import type { MinorUnits } from "@hr/rules/money/currency";
import { sql, type RawBuilder } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import { shownName } from "../../context/reader-language.ts";
import { containsWords } from "../../database/search.ts";
import { anyOf } from "../../database/sql.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";
import { requireViewOfRequest } from "../approvals/require-view.ts";
import { findExpense, selectExpenses, type Expense } from "./select-expenses.ts";

interface ExpenseGroup {
  key: string;
  total: MinorUnits;
  editable: { id: string; amountBase: MinorUnits | null }[];
}

interface ListRequest {
  groupBy: ExpenseGrouping;
  filter: ExpenseFilter;
}

const GROUPS: Record<ExpenseGrouping, { key: RawBuilder<string>; order: RawBuilder<unknown> }> = {
  month: { key: sql`to_char(date, 'YYYY-MM')`, order: sql`date desc` },
  project: { key: sql`coalesce(projects.id::text, '')`, order: sql`projects.name, projects.id` },
  customer: { key: sql`coalesce(customers.id::text, '')`, order: sql`customers.name, customers.id` },
  trip: { key: sql`coalesce(trips.id::text, '')`, order: sql`trips.start_date desc nulls last, trips.id` },
};

const SEARCHED_TEXT = sql<string>`concat_ws(' ', nullif(merchant, ''), nullif(expenses.note, ''),
 journey->>'from', journey->>'to',
  ${shownName("category")}, projects.name, customers.name, trips.destination)`;

/** The SQL twin of `matchesFilter`. A test holds the two together. */
function selectOwn({ db, member }: MemberContext, { search, status, categoryId, start, end }: ExpenseFilter) {
  requirePermission(member, "expenses.claim");
  let query = selectExpenses(db).where("expenses.memberId", "=", member.id);
  if (search) query = query.where(containsWords(search, SEARCHED_TEXT));
  if (status) query = query.where("expenses.status", "=", status);
  if (categoryId) query = query.where("expenses.categoryId", "=", categoryId);
  if (start) query = query.where("date", ">=", start);
  if (end) query = query.where("date", "<=", end);
  return query;
}

export function listExpenses(
  context: MemberContext,
  { groupBy, filter, page }: ListRequest & { page: PageRequest },
): Promise<Page<Expense>> {
  const query = selectOwn(context, filter)
    .orderBy(GROUPS[groupBy].order)
    .orderBy("date", "desc")
    .orderBy("expenses.createdAt", "desc")
    .orderBy("expenses.id");
  return loadPage(query, page);
}

export function listExpenseGroups(context: MemberContext, { groupBy, filter }: ListRequest): Promise<ExpenseGroup[]> {
  const editable = sql<ExpenseGroup["editable"]>`coalesce(
    json_agg(json_build_object('id', expenses.id, 'amountBase', amount_base))
      filter (where expenses.status = ${anyOf(EDITABLE_STATUSES)}),
    '[]'
  )`;
  return selectOwn(context, filter)
    .clearSelect()
    .select(GROUPS[groupBy].key.as("key"))
    .select([sql<number>`coalesce(sum(amount_base), 0)::bigint`.as("total"), editable.as("editable")])
    .groupBy("key")
    .orderBy("key")
    .execute();
}

export async function loadExpense(context: MemberContext, id: string): Promise<Expense> {
  const expense = await findExpense(context.db, id);
  if (!expense) throw notAllowed();
  await requireViewOfRequest(context, "expense", { id: expense.reportId ?? id, memberId: expense.memberId });
  return expense;
}
