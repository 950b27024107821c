import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { MinorUnits } from "@hr/rules/money/currency";
import type { SortKeys } from "@hr/rules/tables/sort-keys";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { bySurname } from "../../database/orders.ts";
import { loadTable, sortedBy, type Orders, type Sums, type TablePage } from "../../graphql/tables.ts";
import { fitsFilter, type PeopleTableRequest } from "../people/people-filter.ts";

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

const ORDERS: Orders<SortKeys["repayments"]> = { name: bySurname(), date: sql.ref("date"), amount: sql.ref("amount") };

export function listRepayments(
  context: MemberContext,
  request: PeopleTableRequest,
): Promise<TablePage<Repayment, Sums<"amount">>> {
  const repayments = selectRepayments(context)
    .where(fitsFilter(context, request))
    .$call(sortedBy(request, ORDERS))
    .orderBy("date", "desc")
    .orderBy("repayments.id");
  return loadTable(context.db, repayments, request, ["amount"]);
}
