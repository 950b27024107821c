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
  // A difference means nothing without the charge that it corrects.
  const later = (await findCorrectionOfLines(db, id)) ?? (await findCreditOfHours(db, id));
  if (later) throw new Refusal("STATEMENT_CORRECTED_SINCE", { values: later });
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

function findCorrectionOfLines(db: Db, statementId: string): Promise<{ reference: string } | undefined> {
  return db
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
}

/** A statement that, now that this one is undone, credits more of one of its days than stands billed. */
function findCreditOfHours(db: Db, statementId: string): Promise<{ reference: string } | undefined> {
  return db
    .selectFrom("billedHours as hours")
    .innerJoin("billedStatements", "billedStatements.id", "hours.statementId")
    .select(sql<string>`min(invoice_reference) filter (where minutes < 0)`.as("reference"))
    .where("undoneAt", "is", null)
    .where(
      sql<boolean>`(hours.customer_id, project_id, member_id, date) in (
        select customer_id, project_id, member_id, date from billed_hours where statement_id = ${statementId}
      )`,
    )
    .groupBy(["projectId", "memberId", "date"])
    .having(sql`sum(minutes)`, "<", 0)
    .executeTakeFirst();
}
