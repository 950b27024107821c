import type { Settlement } from "@hr/rules/reimbursements/payment";
import { sumOf } from "@hr/rules/sum";
import type { SortKeys } from "@hr/rules/tables/sort-keys";
import type { MemberContext } from "../../context/context.ts";
import { bySurname } from "../../database/orders.ts";
import { anyOf } from "../../database/sql.ts";
import { chosenOrder, tableOf, type Sums, type TablePage } from "../../graphql/tables.ts";
import { fitsFilter, type PeopleTableRequest } from "../people/people-filter.ts";

type Part = Exclude<keyof Settlement, "owedAfter">;

export type PayeeTable<Item> = TablePage<Item, Sums<Part>>;

/** One page of the payments that are due, or of those of a run. */
export async function payeeTableOf<Item extends Settlement & { memberId: string }>(
  context: MemberContext,
  payees: Item[],
  request: PeopleTableRequest,
): Promise<PayeeTable<Item>> {
  const fitting = await context.db
    .selectFrom("members")
    .select(["id", bySurname("members", "legalName").as("order")])
    .where("id", "=", anyOf(payees.map(({ memberId }) => memberId)))
    .where(fitsFilter(context, request))
    .execute();
  const surnames = new Map(fitting.map(({ id, order }) => [id, order]));
  const orders: Record<SortKeys["payments"], (payee: Item) => string | number> = {
    name: ({ memberId }) => surnames.get(memberId) ?? "",
    expenses: ({ expenses }) => expenses,
    advances: ({ advances }) => advances,
    amount: ({ amount }) => amount,
  };
  const shown = payees.filter(({ memberId }) => surnames.has(memberId));
  return tableOf(shown, request, { sortValueOf: chosenOrder(request, orders), addUp });
}

function addUp(payees: Settlement[]): Sums<Part> {
  const sum = (part: Part): number => sumOf(payees, (payee) => payee[part]);
  return {
    rows: payees.length,
    expenses: sum("expenses"),
    corrections: sum("corrections"),
    advances: sum("advances"),
    repayments: sum("repayments"),
    privateCharges: sum("privateCharges"),
    owedBefore: sum("owedBefore"),
    amount: sum("amount"),
  };
}
