import type { ExpenseFacts } from "@hr/rules/expenses/expense";
import { totalsOf } from "@hr/rules/expenses/price";
import type { MemberContext } from "../../../context/context.ts";
import { jsonb } from "../../../database/sql.ts";
import { translatedAmount } from "../../../translated.ts";
import { notify } from "../../notifications/notify.ts";
import { reasonGiven, recordAudit } from "../../organisation/audit/audit.ts";
import { announceSpendOf } from "../announce-spend.ts";
import type { ReportHeading } from "../expense-reports/report-queries.ts";

interface NewAmendment {
  expenseId: string;
  reason: string;
  before: ExpenseFacts;
  after: ExpenseFacts;
  oldReceiptId: string | null;
  newReceiptId: string | null;
}

const WORDS = {
  amended: {
    audit: { en: "Amended an expense of", it: "Ha rettificato una spesa di" },
    notice: { en: "amended one of your expenses", it: "ha rettificato una tua spesa" },
  },
  askedToIncrease: {
    audit: { en: "Asked to increase an approved expense of", it: "Ha chiesto di aumentare una spesa già approvata di" },
    notice: {
      en: "asked to increase one of your approved expenses",
      it: "ha chiesto di aumentare una tua spesa già approvata",
    },
  },
  voided: {
    audit: { en: "Voided an expense of", it: "Ha stornato una spesa di" },
    notice: { en: "voided one of your expenses", it: "ha stornato una tua spesa" },
  },
};

/** Keeps what the expense was, who changed it and why, and tells its owner. */
export async function recordAmendment(
  context: MemberContext,
  report: ReportHeading,
  amendment: NewAmendment,
  action: keyof typeof WORDS,
): Promise<void> {
  const { db, member, now, organisation } = context;
  const { expenseId, reason, before, after } = amendment;
  const { audit, notice } = WORDS[action];
  await db.updateTable("expenses").set({ amendedBy: member.id }).where("id", "=", expenseId).execute();
  await db
    .insertInto("expenseAmendments")
    .values({
      ...amendment,
      memberId: report.memberId,
      approval: action === "askedToIncrease" ? "waiting" : null,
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
    summary: { en: `${audit.en} ${report.memberName}`, it: `${audit.it} ${report.memberName}` },
    changes: [
      {
        label: { en: "Amount", it: "Importo" },
        before: translatedAmount(totalsOf([before]).total, organisation.currency),
        after: translatedAmount(totalsOf([after]).total, organisation.currency),
      },
      reasonGiven(reason),
    ],
  });
  await notify(context, [report.memberId], {
    topic: "changes",
    text: { en: `${member.name} ${notice.en}`, it: `${member.name} ${notice.it}` },
    path: `/expense/${expenseId}`,
  });
  await announceSpendOf(context, report.memberId);
}
