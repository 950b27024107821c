import { feedsPayslips, type FileChoice, type PayrollFormat } from "@hr/rules/payroll/inputs";
import type { PayrollFile } from "@hr/rules/payroll/payroll-file";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { Member, MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { findLayout, loadLayout } from "../layouts/queries.ts";

export async function loadChosenFile(context: MemberContext, { format, layoutId }: FileChoice): Promise<PayrollFile> {
  requirePermission(context.member, "payroll.view");
  if (format !== "ownLayout") return { format, layout: null };
  if (!layoutId) throw new Refusal("REQUIRED", { field: "layoutId" });
  return { format, layout: await loadLayout(context, layoutId) };
}

export async function findUsualFile(db: Db, memberId: string): Promise<PayrollFile | undefined> {
  const usual = await db
    .selectFrom("usualPayrollFiles")
    .select([sql<PayrollFormat>`format`.as("format"), "layoutId"])
    .where("memberId", "=", memberId)
    .executeTakeFirst();
  if (!usual) return undefined;
  if (usual.format !== "ownLayout") return { format: usual.format, layout: null };

  const layout = usual.layoutId ? await findLayout(db, memberId, usual.layoutId) : undefined;
  return layout && { format: usual.format, layout };
}

/** Until they choose, it is the CSV file that their Excel reads. */
export async function loadUsualFile(db: Db, { id, language }: Pick<Member, "id" | "language">): Promise<PayrollFile> {
  return (await findUsualFile(db, id)) ?? { format: language === "it" ? "italianCsv" : "csv", layout: null };
}

/** It is the member's own choice, and changes nothing of the company's. */
export async function chooseUsualFile(context: MemberContext, choice: FileChoice): Promise<boolean> {
  const { format, layout } = await loadChosenFile(context, choice);
  if (!feedsPayslips(format)) throw new Refusal("INVALID_VALUE", { field: "format" });

  const usual = { format, layoutId: layout?.id ?? null };
  await context.db
    .insertInto("usualPayrollFiles")
    .values({ memberId: context.member.id, ...usual })
    .onConflict((conflict) => conflict.column("memberId").doUpdateSet(usual))
    .execute();
  return true;
}
