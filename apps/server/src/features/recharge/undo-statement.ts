import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { translatedAmount } from "../../translated.ts";
import { reasonGiven, recordAudit } from "../organisation/audit/audit.ts";
import { loadBilledHeading } from "./billed-statements.ts";
import { lockCustomer } from "./lock-customer.ts";

interface Correction {
  reference: string;
}

/** Its lines and hours can be billed again. The statement stays on record. */
export async function undoStatement(context: MemberContext, id: string, reason: string): Promise<string> {
  const { db, member, now, organisation } = context;
  const { customerId, customerName, invoiceReference, grandTotal } = await loadBilledHeading(context, id);
  await lockCustomer(db, customerId);

  await db
    .updateTable("billedStatements")
    .set({ undoneAt: now, undoneBy: member.id, undoReason: reason })
    .where("id", "=", id)
    .where("undoneAt", "is", null)
    .returning("id")
    .executeTakeFirstOrThrow(() => new Refusal("STATEMENT_UNDONE"));
  // A difference means nothing without the charge that it corrects.
  const later = (await findCorrectionOfLines(db, id, customerId)) ?? (await findCreditOfHours(db, id, customerId));
  if (later) throw new Refusal("STATEMENT_CORRECTED_SINCE", { values: { reference: later.reference } });
  await db.updateTable("billedLines").set({ undone: true }).where("statementId", "=", id).execute();

  await recordAudit(context, {
    topic: "payments",
    summary: {
      en: `Undid a statement billed to ${customerName}`,
      it: `Ha annullato un prospetto fatturato a ${customerName}`,
    },
    changes: [
      { label: { en: "Invoice", it: "Fattura" }, before: invoiceReference, after: null },
      {
        label: { en: "Total", it: "Totale" },
        before: translatedAmount(grandTotal, organisation.currency),
        after: null,
      },
      reasonGiven(reason),
    ],
  });
  return id;
}

// These two group the customer's rows in one pass. Joined to themselves, a large new statement's rows take minutes.

function findCorrectionOfLines(db: Db, statementId: string, customerId: string): Promise<Correction | undefined> {
  return db
    .selectFrom("billedStatements as statement")
    .innerJoin("billedLines", "billedLines.statementId", "statement.id")
    .select(sql<string>`(array_agg(invoice_reference order by times_billed desc))[1]`.as("reference"))
    .where("statement.customerId", "=", customerId)
    .where("undone", "=", false)
    .groupBy("expenseId")
    .having(sql<boolean>`max(times_billed) > max(times_billed) filter (where statement_id = ${statementId})`)
    .orderBy(sql`max(times_billed)`, "desc")
    .executeTakeFirst();
}

/** A statement that, now that this one is undone, credits more of one of its days than stands billed. */
function findCreditOfHours(db: Db, statementId: string, customerId: string): Promise<Correction | undefined> {
  return db
    .selectFrom("billedStatements as statement")
    .innerJoin("billedHours", "billedHours.statementId", "statement.id")
    .select(sql<string>`min(invoice_reference) filter (where minutes < 0 and undone_at is null)`.as("reference"))
    .where("statement.customerId", "=", customerId)
    .groupBy(["projectId", "memberId", "date"])
    .having(sql<boolean>`bool_or(statement_id = ${statementId}) and sum(minutes) filter (where undone_at is null) < 0`)
    .executeTakeFirst();
}
