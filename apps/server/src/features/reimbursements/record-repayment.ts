import { dateInZone } from "@hr/rules/calendar/zones";
import { checkRepayment, type RepaymentInput } from "@hr/rules/reimbursements/payment";
import { checkPaidOn } from "@hr/rules/reimbursements/run";
import type { MemberContext } from "../../context/context.ts";
import { lockMember } from "../../context/lock-member.ts";
import { requirePermission } from "../../context/permissions.ts";
import { translatedAmount } from "../../translated.ts";
import { notify } from "../notifications/notify.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { loadDuePayments } from "./due-payments.ts";

/** It lowers the debt at once, and reaches the journal with the next run. */
export async function recordRepayment(context: MemberContext, input: RepaymentInput): Promise<string> {
  const { db, member, now, organisation } = context;
  requirePermission(member, "payments.manage");
  await lockMember(db, input.memberId);

  const [due] = await loadDuePayments(context, [input.memberId]);
  const { name, owedAfter } = due ?? { name: "", owedAfter: 0 };
  checkRepayment(input.amount, owedAfter, organisation.currency);
  checkPaidOn(input.date, dateInZone(now, organisation.timeZone));

  const { id } = await db.insertInto("repayments").values(input).returning("id").executeTakeFirstOrThrow();
  await recordAudit(context, {
    topic: "payments",
    memberId: input.memberId,
    summary: { en: `Recorded money paid back by ${name}`, it: `Ha registrato una restituzione di ${name}` },
    changes: [
      {
        label: { en: "Amount", it: "Importo" },
        before: null,
        after: translatedAmount(input.amount, organisation.currency),
      },
    ],
  });
  await notify(context, [input.memberId], {
    topic: "changes",
    text: {
      en: `${member.name} recorded the money that you paid back`,
      it: `${member.name} ha registrato la somma che hai restituito`,
    },
    path: "/reimbursements",
  });
  return id;
}
