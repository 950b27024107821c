import type { Language } from "@hr/rules/language";
import type { Treatment } from "@hr/rules/reimbursements/payroll-parts";
import type { MemberContext } from "../../../context/context.ts";
import type { Payee } from "../due-payments.ts";
import { selectPaymentsOfRun } from "../payment-queries.ts";
import { loadRun, type Run } from "../run-queries.ts";
import { loadPaymentSettings, type PaymentSettings } from "../settings.ts";
import type { PaymentLine } from "../unsettled-lines.ts";

/** All that a run's files say. */
export interface RunFacts {
  language: Language;
  currency: string;
  run: Run;
  settings: PaymentSettings;
  payments: Payee[];
  lines: (PaymentLine & Treatment & { projectCode: string | null })[];
}

export async function loadRunFacts(context: MemberContext, id: string): Promise<RunFacts> {
  const { db, member, organisation } = context;
  return {
    language: member.language,
    currency: organisation.currency,
    run: await loadRun(context, id),
    settings: await loadPaymentSettings(context),
    payments: await selectPaymentsOfRun(db, id).execute(),
    lines: await db
      .selectFrom("paymentLines")
      .leftJoin("projects", "projects.id", "paymentLines.projectId")
      .selectAll("paymentLines")
      .select("projects.code as projectCode")
      .where("runId", "=", id)
      .orderBy("paymentLines.id")
      .execute(),
  };
}

/** Those who receive money. */
export function payeesOf({ payments }: RunFacts): Payee[] {
  return payments.filter(({ amount }) => amount > 0);
}
