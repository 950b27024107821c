import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requireHr } from "../../context/permissions.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";
import type { BillableHours, Statement, StatementHeading } from "./draft-statement.ts";

function selectBilled({ db, member }: MemberContext) {
  requireHr(member);
  return db
    .selectFrom("billedStatements as statement")
    .innerJoin("customers", "customers.id", "statement.customerId")
    .select(["statement.id", "customerId", "customers.name as customerName", "invoiceReference"])
    .select(["startDate as start", "endDate as end"])
    .select(sql<number>`(select sum(amount)::bigint from billed_lines where statement_id = statement.id)`.as("total"));
}

export function listBilledStatements(
  context: MemberContext,
  page: PageRequest,
): Promise<Page<StatementHeading & { id: string; invoiceReference: string }>> {
  return loadPage(selectBilled(context).orderBy("billedAt", "desc").orderBy("statement.id"), page);
}

export async function loadBilledStatement(context: MemberContext, id: string): Promise<Statement> {
  const statement = await selectBilled(context)
    .select(sql<BillableHours[]>`hours`.as("hours"))
    .where("statement.id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
  const lines = await context.db
    .selectFrom("billedLines")
    .innerJoin("members", "members.id", "billedLines.memberId")
    .selectAll("billedLines")
    .select(["members.name as memberName", sql.lit(null).as("reviewerName")])
    .where("statementId", "=", id)
    .orderBy("date")
    .orderBy("expenseId")
    .execute();
  return { ...statement, lines };
}
