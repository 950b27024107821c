import { checkNotOwnMoney } from "@hr/rules/money/own-money";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { lockMember } from "../../context/lock-member.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import { announceChange } from "../../live/announce.ts";
import { translatedAmount } from "../../translated.ts";
import { notify } from "../notifications/notify.ts";
import { reasonGiven, recordAudit } from "../organisation/audit/audit.ts";
import { PAID_ON } from "./audit-run.ts";
import { selectRepayments } from "./repayment-queries.ts";

/** The money is owed again. If a run has booked the repayment, the next run books the opposite. */
export async function undoRepayment(context: MemberContext, id: string, reason: string): Promise<string> {
  const { db, member, organisation } = context;
  requirePermission(member, "payments.manage");
  const { memberId } = await db
    .selectFrom("repayments")
    .select("memberId")
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
  checkNotOwnMoney(member, memberId);
  await lockMember(db, memberId);

  const { name, date, amount } = await selectRepayments(context)
    .where("repayments.id", "=", id)
    .executeTakeFirstOrThrow(() => new Refusal("REPAYMENT_UNDONE"));
  const booking = await db.selectFrom("paymentLines").select("id").where("sourceId", "=", id).executeTakeFirst();
  if (booking) await db.insertInto("repayments").values({ memberId, date, amount: -amount, reversesId: id }).execute();
  else await db.deleteFrom("repayments").where("id", "=", id).execute();

  await recordAudit(context, {
    topic: "payments",
    memberId,
    summary: { en: `Undid the record of money paid back by ${name}`, it: `Ha annullato una restituzione di ${name}` },
    changes: [
      { label: { en: "Amount", it: "Importo" }, before: translatedAmount(amount, organisation.currency), after: null },
      { label: PAID_ON, before: date, after: null },
      reasonGiven(reason),
    ],
  });
  await notify(context, [memberId], {
    topic: "changes",
    text: {
      en: `${member.name} undid a record of money that you paid back`,
      it: `${member.name} ha annullato la registrazione di una tua restituzione`,
    },
    path: "/reimbursements",
    evenAfterLeaving: true,
  });
  await announceChange(db, [organisation.id]);
  return id;
}
