import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";
import type { Statement, StatementHeading, Undo } from "./draft-statement.ts";
import { addUpHours } from "./unbilled-hours.ts";

interface BilledHeading extends StatementHeading {
  id: string;
  invoiceReference: string;
  hoursOnly: boolean;
  undo: Undo | null;
}

const TOTAL = sql<number>`(select coalesce(sum(amount), 0)::bigint from billed_lines where statement_id = statement.id)`;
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
    .select(["startDate as start", "endDate as end"])
    .select([TOTAL.as("total"), HOURS_ONLY.as("hoursOnly"), UNDO.as("undo")]);
}

export function listBilledStatements(context: MemberContext, page: PageRequest): Promise<Page<BilledHeading>> {
  return loadPage(selectBilled(context).orderBy("billedAt", "desc").orderBy("statement.id"), page);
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
    .select(["members.name as memberName", sql.lit(null).as("reviewerName")])
    .where("statementId", "=", id)
    .orderBy("date")
    .orderBy("expenseId")
    .execute();
  const hours = await addUpHours(db, db.selectFrom("billedHours").selectAll().where("statementId", "=", id));
  return { ...statement, lines, hours };
}
