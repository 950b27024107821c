import { randomUUID } from "node:crypto";
import type { OrganisationContext } from "../../../context/context.ts";
import { columnsOf } from "../resolve-input.ts";
import type { Amendment } from "../select-expenses.ts";
import { reportTripSpend } from "../trip-spend.ts";

export async function applyAmendment(
  context: OrganisationContext,
  expenseId: string,
  { before, after }: Pick<Amendment, "before" | "after">,
): Promise<void> {
  await context.db
    .updateTable("expenses")
    .set({ ...columnsOf(after), revision: randomUUID() })
    .where("id", "=", expenseId)
    .execute();
  await reportTripSpend(context, [before.trip?.id, after.trip?.id]);
}
