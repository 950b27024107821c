import { NO_PART_CODES, type PartCodes, type PayrollPart } from "@hr/rules/reimbursements/payroll-parts";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { jsonb } from "../../../database/sql.ts";

/** As they were typed: a part that has no code of its own has an empty one. */
export async function loadReimbursementCodes(db: Db): Promise<Record<PayrollPart, string>> {
  const stored = await db
    .selectFrom("paymentSettings")
    .select(["payCode", sql<Partial<PartCodes>>`part_codes`.as("partCodes")])
    .executeTakeFirst();
  return { ...NO_PART_CODES, ...stored?.partCodes, expenses: stored?.payCode ?? "" };
}

/** The caller checks permission, and audits. */
export async function setReimbursementCode(context: OrganisationContext, part: string, code: string): Promise<void> {
  const { db, organisation } = context;
  const { expenses: payCode, ...partCodes } = { ...(await loadReimbursementCodes(db)), [part]: code };
  const codes = { payCode, partCodes: jsonb(partCodes) };
  await db
    .insertInto("paymentSettings")
    .values({ holder: organisation.name, iban: "", bic: "", cuc: "", accountCodes: jsonb({}), ...codes })
    .onConflict((conflict) => conflict.column("orgId").doUpdateSet(codes))
    .execute();
}
