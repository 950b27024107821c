import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { MinorUnits } from "@hr/rules/money/currency";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";

interface Repayment {
  id: string;
  memberId: string;
  name: string;
  date: CalendarDate;
  amount: MinorUnits;
}

/** Those that have not been undone. */
export function selectRepayments({ db, member }: MemberContext) {
  requirePermission(member, "payments.manage");
  return db
    .selectFrom("repayments")
    .innerJoin("members", "members.id", "repayments.memberId")
    .select(["repayments.id", "memberId", "name", "date", "amount"])
    .where("reversesId", "is", null)
    .where(sql<boolean>`not exists (select from repayments as reversal where reversal.reverses_id = repayments.id)`);
}

export function listRepayments(context: MemberContext, page: PageRequest): Promise<Page<Repayment>> {
  return loadPage(selectRepayments(context).orderBy("date", "desc").orderBy("repayments.id"), page);
}
