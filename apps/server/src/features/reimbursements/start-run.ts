import { dateInZone } from "@hr/rules/calendar/zones";
import { Refusal } from "@hr/rules/refusals/refusal";
import { checkPayees, lacksDetails, type RunInput } from "@hr/rules/reimbursements/run";
import { checkRoute } from "@hr/rules/reimbursements/settings";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { lockMembers } from "../../context/lock-member.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requireHr } from "../../context/permissions.ts";
import { batchesOf } from "../../database/batches.ts";
import type { Db } from "../../database/database.ts";
import { auditRun } from "./audit-run.ts";
import { hasLines, loadDuePayments, loadItemisedPayments, type DuePayment } from "./due-payments.ts";
import { loadPaymentSettings } from "./settings.ts";

export async function startRun(context: MemberContext, { route, date, skipIncomplete }: RunInput): Promise<string> {
  const { db, member, now, organisation } = context;
  requireHr(member);
  if (date < dateInZone(now, organisation.timeZone)) throw new Refusal("PAYMENT_DATE_PASSED", { field: "date" });
  checkRoute(route, await loadPaymentSettings(context), organisation.currency);

  const due = await lockDuePayments(context);
  const payments = skipIncomplete ? due.filter((payment) => !lacksDetails(payment, route)) : due;
  checkPayees(payments, route);

  const { id } = await db
    .insertInto("paymentRuns")
    .values({ route, date, startedAt: now, number: sql`(select coalesce(max(number), 0) + 1 from payment_runs)` })
    .returning("id")
    .executeTakeFirstOrThrow();
  await insertPayments(db, id, payments);
  await auditRun(context, id);
  return id;
}

/** Two starts take turns. The payments are read again once their people are locked, in case one was being amended. */
async function lockDuePayments(context: MemberContext): Promise<DuePayment[]> {
  await lockOrganisation(context.db);
  const memberIds = (await loadDuePayments(context)).map(({ memberId }) => memberId);
  await lockMembers(context.db, memberIds);
  return (await loadItemisedPayments(context, memberIds)).filter(hasLines);
}

async function insertPayments(db: Db, runId: string, due: DuePayment[]): Promise<void> {
  const payments = due.map(({ lines: _lines, ...payment }) => ({ ...payment, runId }));
  const lines = due.flatMap((payment) => payment.lines).map((line) => ({ ...line, runId }));
  for (const batch of batchesOf(payments)) await db.insertInto("payments").values(batch).execute();
  for (const batch of batchesOf(lines)) await db.insertInto("paymentLines").values(batch).execute();
}
