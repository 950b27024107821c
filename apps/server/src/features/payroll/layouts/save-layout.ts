import { MAX_LAYOUTS, type Layout } from "@hr/rules/payroll/layout";
import { checkLayout } from "@hr/rules/payroll/layout-rows";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { accountOf } from "../../../context/member-account.ts";
import { jsonb } from "../../../database/sql.ts";
import { listLayouts, loadLayout } from "./queries.ts";

export async function addLayout(context: MemberContext, layout: Layout): Promise<string> {
  const stored = await listLayouts(context);
  if (stored.length >= MAX_LAYOUTS) throw new Refusal("TOO_MANY_RECORDS", { values: { limit: MAX_LAYOUTS } });
  checkLayout(layout);

  const { id } = await context.db
    .insertInto("payrollLayouts")
    .values({ accountId: accountOf(context.member.id), definition: jsonb(layout) })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function changeLayout(context: MemberContext, id: string, layout: Layout): Promise<string> {
  await loadLayout(context, id);
  checkLayout(layout);
  await context.db
    .updateTable("payrollLayouts")
    .set({ definition: jsonb(layout) })
    .where("id", "=", id)
    .execute();
  return id;
}

/** Wherever it was the usual file, that is CSV again. */
export async function deleteLayout(context: MemberContext, id: string): Promise<string> {
  await loadLayout(context, id);
  await context.db.deleteFrom("payrollLayouts").where("id", "=", id).execute();
  return id;
}
