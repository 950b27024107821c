import { randomUUID } from "node:crypto";
import { expenseFacts, type ExpenseFacts } from "@hr/rules/expenses/expense";
import { isEditable } from "@hr/rules/expenses/lifecycle";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { lockMember } from "../../../context/lock-member.ts";
import { notAllowed, requireHr } from "../../../context/permissions.ts";
import { jsonb } from "../../../database/sql.ts";
import { notify } from "../../notifications/notify.ts";
import { recordAudit } from "../../organisation/audit.ts";
import { amountInWords } from "../amount-in-words.ts";
import { loadHeading, type ReportHeading } from "../expense-reports/report-queries.ts";
import { columnsOf } from "../resolve-input.ts";
import { findExpense, type Expense } from "../select-expenses.ts";

interface Amendable {
  expense: Expense;
  report: ReportHeading;
}

interface Change {
  reason: string;
  after?: ExpenseFacts;
  oldReceiptId?: string | null;
  newReceiptId?: string;
}

/** HR amends what someone else has submitted. Until then it is its owner's to change. */
export async function lockForAmendment({ db, member }: MemberContext, id: string): Promise<Amendable> {
  requireHr(member);
  const { memberId } = await db
    .selectFrom("expenses")
    .select("memberId")
    .where("id", "=", id)
    .where("memberId", "!=", member.id)
    .executeTakeFirstOrThrow(notAllowed);
  await lockMember(db, memberId);

  const expense = await findExpense(db, id);
  if (!expense?.reportId || isEditable(expense)) throw new Refusal("EXPENSE_NOT_SUBMITTED");
  return { expense, report: await loadHeading(db, expense.reportId) };
}

/** Changes the expense, keeps what it was, and tells its owner. */
export async function applyAmendment(
  context: MemberContext,
  { expense, report }: Amendable,
  change: Change,
): Promise<void> {
  const { db, member, now, organisation } = context;
  const before = expenseFacts.parse(expense);
  const { after = before, ...details } = change;

  await db
    .updateTable("expenses")
    .set({ ...columnsOf(after), amendedBy: member.id, revision: randomUUID() })
    .where("id", "=", expense.id)
    .execute();
  await db
    .insertInto("expenseAmendments")
    .values({
      ...details,
      expenseId: expense.id,
      expenseStatus: expense.status,
      amendedBy: member.id,
      at: now,
      before: jsonb(before),
      after: jsonb(after),
    })
    .execute();

  await recordAudit(context, {
    topic: "corrections",
    summary: {
      en: `Amended an expense of ${report.memberName}`,
      it: `Ha rettificato una spesa di ${report.memberName}`,
    },
    changes: [
      {
        label: { en: "Amount", it: "Importo" },
        before: amountInWords(before.amountBase, organisation.currency),
        after: amountInWords(after.amountBase, organisation.currency),
      },
      { label: { en: "Reason", it: "Motivo" }, before: null, after: change.reason },
    ],
  });
  await notify(context, [expense.memberId], {
    topic: "changes",
    text: { en: `${member.name} amended one of your expenses`, it: `${member.name} ha rettificato una tua spesa` },
    path: `/expense/${expense.id}`,
  });
}
