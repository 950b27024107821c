import type { Language } from "@hr/rules/language";
import type { Treatment } from "@hr/rules/reimbursements/payroll-parts";
import type { Share } from "@hr/rules/reimbursements/shares";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { loadCompanyLinesOfRun, type CompanyPaidLine } from "../company-paid-lines.ts";
import type { Payee } from "../due-payments.ts";
import type { PaymentLine } from "../expense-lines.ts";
import { selectPaymentsOfRun } from "../payment-queries.ts";
import { loadRun, type Run } from "../run-queries.ts";
import { loadPaymentSettings, type PaymentSettings } from "../settings.ts";

/** All that a run's files say. */
export interface RunFacts {
  language: Language;
  currency: string;
  run: Run;
  settings: PaymentSettings;
  payments: Payee[];

  lines: (PaymentLine & Treatment)[];
  companyLines: CompanyPaidLine[];
  projectCodes: Map<string | null, string>;
}

export async function loadRunFacts(context: MemberContext, id: string): Promise<RunFacts> {
  const { db, member, organisation } = context;
  const projects = await db.selectFrom("projects").select(["id", "code"]).execute();
  return {
    language: member.language,
    currency: organisation.currency,
    run: await loadRun(context, id),
    settings: await loadPaymentSettings(context),
    payments: await selectPaymentsOfRun(db, id).execute(),
    lines: await db
      .selectFrom("paymentLines")
      .select(["memberId", "kind", "sourceId", "revision", "categoryId", "date", "description", "amount"])
      .select(["claimKind", "taxFreeLimit"])
      .select(sql<Share[]>`shares`.as("shares"))
      .where("runId", "=", id)
      .orderBy("paymentLines.id")
      .execute(),
    companyLines: await loadCompanyLinesOfRun(db, id),
    projectCodes: new Map(projects.map((project) => [project.id, project.code])),
  };
}

/** Those who receive money. */
export function payeesOf({ payments }: RunFacts): Payee[] {
  return payments.filter(({ amount }) => amount > 0);
}
