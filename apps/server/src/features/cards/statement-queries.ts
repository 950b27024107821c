import type { Period } from "@hr/rules/calendar/dates";
import type { MinorUnits } from "@hr/rules/money/currency";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";
import { fromCharges, IS_UNEXPLAINED } from "./charge-queries.ts";

interface CardStatement extends Period {
  id: string;
  importedAt: Date;
  importedBy: string;
  /** The first of them, by name. */
  holderName: string;
  holders: number;
  charges: number;
  total: MinorUnits;
  unexplainedCharges: number;
  unexplained: MinorUnits;
}

function selectStatements({ db, member }: MemberContext) {
  requirePermission(member, "payments.manage");
  const figures = fromCharges(db)
    .innerJoin("statementCharges as line", "line.chargeId", "charge.id")
    .innerJoin("members", "members.id", "charge.memberId")
    .select(({ fn }) => [
      fn.min("charge.date").as("start"),
      fn.max("charge.date").as("end"),
      fn.min("members.name").as("holderName"),
      fn.count<number>("charge.memberId").distinct().as("holders"),
      fn.countAll<number>().as("charges"),
      sql<number>`sum(charge.amount_base)::bigint`.as("total"),
      fn.countAll<number>().filterWhere(IS_UNEXPLAINED).as("unexplainedCharges"),
      sql<number>`coalesce(sum(charge.amount_base) filter (where ${IS_UNEXPLAINED}), 0)::bigint`.as("unexplained"),
    ])
    .where(sql<boolean>`line.statement_id = statement.id`);

  return db
    .selectFrom("cardStatements as statement")
    .crossJoinLateral(figures.as("figures"))
    .select(["statement.id", "importedAt", "importedBy"])
    .selectAll("figures");
}

export function listCardStatements(context: MemberContext, page: PageRequest): Promise<Page<CardStatement>> {
  return loadPage(selectStatements(context).orderBy("position", "desc"), page);
}

export function loadCardStatement(context: MemberContext, id: string): Promise<CardStatement> {
  return selectStatements(context).where("statement.id", "=", id).executeTakeFirstOrThrow(notAllowed);
}
