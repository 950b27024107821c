import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { checkNotOwnMoney } from "@hr/rules/money/own-money";
import { checkPaidOn } from "@hr/rules/money/payment-date";
import { Refusal } from "@hr/rules/refusals/refusal";
import { checkRepayment, type RepaymentInput } from "@hr/rules/reimbursements/payment";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { lockMember } from "../../context/lock-member.ts";
import { requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { announceChange } from "../../live/announce.ts";
import { translatedAmount } from "../../translated.ts";
import { notify } from "../notifications/notify.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { loadDuePayments } from "./due-payments.ts";

/** It lowers the debt at once, and reaches the journal with the next run. */
export async function recordRepayment(context: MemberContext, input: RepaymentInput): Promise<string> {
  const { db, member, now, organisation } = context;
  requirePermission(member, "payments.manage");
  checkNotOwnMoney(member, input.memberId);
  await lockMember(db, input.memberId);
  await checkInNoOpenRun(db, input.memberId);

  const [due] = await loadDuePayments(context, [input.memberId]);
  const { name, owedAfter } = due ?? { name: "", owedAfter: 0 };
  checkRepayment(input.amount, owedAfter, organisation.currency);
  checkPaidOn(input.date, {
    earliest: await loadFirstPaidOn(db, input.memberId),
    today: dateInZone(now, organisation.timeZone),
  });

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
  await announceChange(db, [organisation.id]);
  return id;
}

/** What they owe is not known until that run is paid or cancelled. */
async function checkInNoOpenRun(db: Db, memberId: string): Promise<void> {
  const run = await db
    .selectFrom("payments")
    .innerJoin("paymentRuns", "paymentRuns.id", "payments.runId")
    .select("number")
    .where("memberId", "=", memberId)
    .where("status", "=", "open")
    .executeTakeFirst();
  if (run) throw new Refusal("PERSON_BEING_PAID", { values: run });
}

/** Whoever owes money has first been given some, as an advance, by a shop, on a card or in a run. */
async function loadFirstPaidOn(db: Db, memberId: string): Promise<CalendarDate> {
  const firstDay = sql<CalendarDate>`least(
    (select min(advance_paid_on) from trips where member_id = ${memberId}),
    (select min(date) from expenses where member_id = ${memberId} and amount < 0),
    (select min(date) from card_charges where member_id = ${memberId} and resolution = 'private'),
    (select min(date) from payments join payment_runs as run on run.id = run_id where member_id = ${memberId} and status = 'paid')
  )`;
  const { date } = await db.selectNoFrom(firstDay.as("date")).executeTakeFirstOrThrow();
  return date;
}
