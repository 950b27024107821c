import type { SortKeys } from "@hr/rules/tables/sort-keys";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import { alphabetical } from "../../database/orders.ts";
import {
  loadTable,
  sortedBy,
  type Orders,
  type Sums,
  type TablePage,
  type TableRequest,
} from "../../graphql/tables.ts";
import type { Statement, StatementHeading, Undo } from "./draft-statement.ts";
import { billedDays, selectHourLines } from "./hour-lines.ts";

interface BilledHeading extends StatementHeading {
  id: string;
  invoiceReference: string;
  hoursOnly: boolean;
  undo: Undo | null;
}

const TOTAL = sql<number>`(select coalesce(sum(amount), 0)::bigint from billed_lines where statement_id = statement.id)`;
const GRAND_TOTAL = sql<number>`${TOTAL} + coalesce(hours_amount, 0)`;
const HOURS_ONLY = sql<boolean>`not exists (select from billed_lines where statement_id = statement.id)`;
const UNDO = sql<Undo | null>`(
  select json_build_object('at', undone_at, 'byName', name, 'reason', undo_reason) from members where id = undone_by
)`;

function selectBilled({ db, member }: MemberContext) {
  requirePermission(member, "recharge.bill");
  return db
    .selectFrom("billedStatements as statement")
    .innerJoin("customers", "customers.id", "statement.customerId")
    .select(["statement.id", "customerId", "customers.name as customerName", "invoiceReference"])
    .select(["startDate as start", "endDate as end", "hoursAmount", "unpricedMinutes"])
    .select([TOTAL.as("total"), GRAND_TOTAL.as("grandTotal"), HOURS_ONLY.as("hoursOnly"), UNDO.as("undo")]);
}

const ORDERS: Orders<SortKeys["billedStatements"]> = {
  customerName: alphabetical("customers.name"),
  invoiceReference: alphabetical("invoiceReference"),
  start: sql.ref("startDate"),
  total: sql.ref("total"),
  grandTotal: sql.ref("grandTotal"),
};

export function listBilledStatements(
  context: MemberContext,
  request: TableRequest,
): Promise<TablePage<BilledHeading, Sums>> {
  const statements = selectBilled(context)
    .$call(sortedBy(request, ORDERS))
    .orderBy("billedAt", "desc")
    .orderBy("statement.id");
  return loadTable(context.db, statements, request);
}

/** Refuses whoever may not bill. */
export function loadBilledHeading(context: MemberContext, id: string): Promise<BilledHeading> {
  return selectBilled(context).where("statement.id", "=", id).executeTakeFirstOrThrow(notAllowed);
}

export async function loadBilledStatement(context: MemberContext, id: string): Promise<Statement> {
  const { db } = context;
  const statement = await loadBilledHeading(context, id);
  const lines = await db
    .selectFrom("billedLines")
    .innerJoin("members", "members.id", "billedLines.memberId")
    .selectAll("billedLines")
    .select(["members.name as memberName", sql.lit(null).as("revision"), sql.lit(null).as("reviewerName")])
    .where("statementId", "=", id)
    .orderBy("date")
    .orderBy("expenseId")
    .execute();
  const hours = await selectHourLines(db, billedDays(id)).execute();
  return { ...statement, lines, hours };
}
