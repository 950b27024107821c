import { dateInZone } from "@hr/rules/calendar/zones";
import { Refusal } from "@hr/rules/refusals/refusal";
import { checkPayees, lacksDetails, type RunInput } from "@hr/rules/reimbursements/run";
import { checkRoute } from "@hr/rules/reimbursements/settings";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { auditRun } from "./audit-run.ts";
import { insertCompanyLines, loadUnbookedCompanyLines } from "./company-paid-lines.ts";
import { lockDuePayments, type DuePayment } from "./due-payments.ts";
import { storeTreatments } from "./payroll-route/store-treatments.ts";
import { loadPaymentSettings } from "./settings.ts";

export async function startRun(context: MemberContext, { route, date, skipIncomplete }: RunInput): Promise<string> {
  const { db, member, now, organisation } = context;
  requirePermission(member, "payments.manage");
  if (date < dateInZone(now, organisation.timeZone)) throw new Refusal("PAYMENT_DATE_PASSED", { field: "date" });

  const due = await lockDuePayments(context);
  const payments = skipIncomplete ? due.filter((payment) => !lacksDetails(payment, route)) : due;
  const companyLines = await loadUnbookedCompanyLines(context);
  const isOnlyForJournal = payments.length === 0 && companyLines.length > 0;
  if (!isOnlyForJournal) {
    checkRoute(route, await loadPaymentSettings(context), organisation.currency);
    checkPayees(payments, route);
  }

  const { id } = await db
    .insertInto("paymentRuns")
    .values({ route, date, startedAt: now, number: sql`(select coalesce(max(number), 0) + 1 from payment_runs)` })
    .returning("id")
    .executeTakeFirstOrThrow();
  await insertPayments(db, id, payments);
  await storeTreatments(context, id);
  await insertCompanyLines(db, id, companyLines);
  await auditRun(context, id, "started");
  return id;
}

async function insertPayments(db: Db, runId: string, due: DuePayment[]): Promise<void> {
  const payments = due.map(({ lines: _lines, ...payment }) => payment);
  await sql`
    insert into payments (
      run_id, member_id, name, payroll_number, holder, iban,
      expenses, corrections, advances, repayments, private_charges, owed_before, amount, owed_after
    )
    select ${runId}, * from json_to_recordset(${JSON.stringify(payments)}) as payment (
      "memberId" uuid, name text, "payrollNumber" text, holder text, iban text,
      expenses bigint, corrections bigint, advances bigint, repayments bigint, "privateCharges" bigint,
      "owedBefore" bigint, amount bigint, "owedAfter" bigint
    )
  `.execute(db);

  const lines = due.flatMap((payment) => payment.lines);
  await sql`
    insert into payment_lines (
      run_id, member_id, kind, source_id, revision, date, description, category_id, amount, shares
    )
    select ${runId}, * from json_to_recordset(${JSON.stringify(lines)}) as line (
      "memberId" uuid, kind payment_line_kind, "sourceId" uuid, revision uuid, date date, description text,
      "categoryId" uuid, amount bigint, shares jsonb
    )
  `.execute(db);
}
