import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { Translated } from "@hr/rules/language";
import type { Settlement } from "@hr/rules/reimbursements/payment";
import type { PaymentRoute } from "@hr/rules/reimbursements/run";
import type { MemberContext } from "../../context/context.ts";
import { lockMembers } from "../../context/lock-member.ts";
import { reimburseReportsOf } from "../expenses/expense-reports/reimburse-reports.ts";
import { notifyEach } from "../notifications/notify.ts";
import { auditRun, PAID_ON } from "./audit-run.ts";
import { moveRun } from "./move-run.ts";
import { selectPaymentsOfRun } from "./payment-queries.ts";
import { checkRunDate } from "./run-date.ts";

const NOTICES = {
  bank: { en: "Your expenses were reimbursed by bank transfer", it: "Le tue spese sono state rimborsate con bonifico" },
  payroll: {
    en: "Your expenses were reimbursed with your pay",
    it: "Le tue spese sono state rimborsate in busta paga",
  },
  even: {
    en: "Your expenses were settled, with nothing left to pay",
    it: "Le tue spese sono state conguagliate: non resta nulla da pagare",
  },
  owing: {
    en: "Your expenses were settled, and you have money to pay back",
    it: "Le tue spese sono state conguagliate: resta una somma da restituire",
  },
} satisfies Record<string, Translated>;

function noticeFor({ amount, owedAfter, route }: Settlement & { route: PaymentRoute }): Translated {
  if (owedAfter > 0) return NOTICES.owing;
  return amount > 0 ? NOTICES[route] : NOTICES.even;
}

export async function markRunPaid(context: MemberContext, id: string, date: CalendarDate): Promise<string> {
  const { db } = context;
  await checkRunDate(context, await moveRun(context, id, "pay"), date);
  await db.updateTable("paymentRuns").set({ date }).where("id", "=", id).execute();
  await auditRun(context, id, "paid", [{ label: PAID_ON, before: null, after: date }]);

  const payments = await selectPaymentsOfRun(db, id).execute();
  await lockMembers(
    db,
    payments.map(({ memberId }) => memberId),
  );
  await reimburseReportsOf(db, id);
  await notifyEach(
    context,
    payments.map((payment) => ({
      memberId: payment.memberId,
      topic: "decisions",
      text: noticeFor(payment),
      path: `/reimbursements/${payment.id}`,
      evenAfterLeaving: true,
    })),
  );
  return id;
}
