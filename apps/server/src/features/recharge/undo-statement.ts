import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { amountInWords } from "../../in-words.ts";
import { recordAudit } from "../organisation/audit.ts";
import { loadBilledHeading } from "./billed-statements.ts";
import { lockCustomer } from "./lock-customer.ts";

/** Its lines and hours can be billed again. The statement stays on record. */
export async function undoStatement(context: MemberContext, id: string, reason: string): Promise<string> {
  const { db, member, now, organisation } = context;
  const { customerId, customerName, invoiceReference, total } = await loadBilledHeading(context, id);
  await lockCustomer(db, customerId);

  await db
    .updateTable("billedStatements")
    .set({ undoneAt: now, undoneBy: member.id, undoReason: reason })
    .where("id", "=", id)
    .where("undoneAt", "is", null)
    .returning("id")
    .executeTakeFirstOrThrow(() => new Refusal("STATEMENT_UNDONE"));
  await checkNotCorrectedSince(db, id);
  await db.updateTable("billedLines").set({ undone: true }).where("statementId", "=", id).execute();

  await recordAudit(context, {
    topic: "payments",
    summary: {
      en: `Undid a statement billed to ${customerName}`,
      it: `Ha annullato un prospetto fatturato a ${customerName}`,
    },
    changes: [
      { label: { en: "Invoice", it: "Fattura" }, before: invoiceReference, after: null },
      { label: { en: "Total", it: "Totale" }, before: amountInWords(total, organisation.currency), after: null },
      { label: { en: "Reason", it: "Motivo" }, before: null, after: reason },
    ],
  });
  return id;
}

/** A difference means nothing without the line that it corrects. */
async function checkNotCorrectedSince(db: Db, statementId: string): Promise<void> {
  const later = await db
    .selectFrom("billedLines as line")
    .innerJoin("billedLines as difference", "difference.expenseId", "line.expenseId")
    .innerJoin("billedStatements", "billedStatements.id", "difference.statementId")
    .select("invoiceReference as reference")
    .where("line.statementId", "=", statementId)
    .where("difference.undone", "=", sql.lit(false))
    .whereRef("difference.customerId", "=", "line.customerId")
    .whereRef("difference.timesBilled", ">", "line.timesBilled")
    .orderBy("difference.timesBilled", "desc")
    .executeTakeFirst();
  if (later) throw new Refusal("STATEMENT_CORRECTED_SINCE", { values: later });
}
