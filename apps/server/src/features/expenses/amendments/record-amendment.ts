import type { ExpenseFacts } from "@hr/rules/expenses/expense";
import { totalsOf } from "@hr/rules/expenses/price";
import type { MemberContext } from "../../../context/context.ts";
import { jsonb } from "../../../database/sql.ts";
import { amountInWords } from "../../../in-words.ts";
import { notify } from "../../notifications/notify.ts";
import { recordAudit } from "../../organisation/audit.ts";
import type { ReportHeading } from "../expense-reports/report-queries.ts";

interface NewAmendment {
  expenseId: string;
  reason: string;
  before: ExpenseFacts;
  after: ExpenseFacts;
  oldReceiptId: string | null;
  newReceiptId: string | null;
}

/** Keeps what the expense was, who changed it and why, and tells its owner. */
export async function recordAmendment(
  context: MemberContext,
  report: ReportHeading,
  amendment: NewAmendment,
): Promise<void> {
  const { db, member, now, organisation } = context;
  const { expenseId, reason, before, after } = amendment;
  await db
    .insertInto("expenseAmendments")
    .values({
      ...amendment,
      before: jsonb(before),
      after: jsonb(after),
      expenseStatus: report.status,
      amendedBy: member.id,
      at: now,
    })
    .execute();

  await recordAudit(context, {
    topic: "corrections",
    memberId: report.memberId,
    summary: {
      en: `Amended an expense of ${report.memberName}`,
      it: `Ha rettificato una spesa di ${report.memberName}`,
    },
    changes: [
      {
        label: { en: "Amount", it: "Importo" },
        before: amountInWords(totalsOf([before]).total, organisation.currency),
        after: amountInWords(totalsOf([after]).total, organisation.currency),
      },
      { label: { en: "Reason", it: "Motivo" }, before: null, after: reason },
    ],
  });
  await notify(context, [report.memberId], {
    topic: "changes",
    text: { en: `${member.name} amended one of your expenses`, it: `${member.name} ha rettificato una tua spesa` },
    path: `/expense/${expenseId}`,
  });
}
