import type { Layout } from "@hr/rules/payroll/layout";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { accountOf } from "../../../context/member-account.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";

type StoredLayout = Layout & { id: string };

async function loadLayoutsOf(db: Db, memberId: string): Promise<StoredLayout[]> {
  const layouts = await db
    .selectFrom("payrollLayouts")
    .select(["id", sql<Layout>`definition`.as("definition")])
    .where("accountId", "=", accountOf(memberId))
    .orderBy(sql`definition ->> 'name'`)
    .orderBy("id")
    .execute();
  return layouts.map(({ id, definition }) => ({ ...definition, id }));
}

export async function findLayout(db: Db, memberId: string, id: string): Promise<StoredLayout | undefined> {
  return (await loadLayoutsOf(db, memberId)).find((layout) => layout.id === id);
}

export function listLayouts({ db, member }: MemberContext): Promise<StoredLayout[]> {
  requirePermission(member, "payroll.view");
  return loadLayoutsOf(db, member.id);
}

export async function loadLayout(context: MemberContext, id: string): Promise<StoredLayout> {
  const layout = (await listLayouts(context)).find((each) => each.id === id);
  if (!layout) throw notAllowed();
  return layout;
}
