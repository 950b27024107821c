import type { Translated } from "@hr/rules/language";
import { PART_CODE_NAMES, type PartCodes } from "@hr/rules/reimbursements/payroll-parts";
import {
  checkPayer,
  FIXED_ACCOUNT_NAMES,
  FIXED_ACCOUNTS,
  type Payer,
  type PaymentSettingsInput,
} from "@hr/rules/reimbursements/settings";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { shownName } from "../../context/reader-language.ts";
import { jsonb } from "../../database/sql.ts";
import { changesOf, recordAudit } from "../organisation/audit/audit.ts";
import { loadReimbursementCodes } from "./payroll-route/pay-codes.ts";

export interface PaymentSettings extends Payer {
  partCodes: PartCodes;
  accounts: { key: string; name: string; code: string }[];
}

const LABELS: Record<keyof Payer, Translated> = {
  holder: { en: "Account holder", it: "Intestatario" },
  iban: { en: "IBAN", it: "IBAN" },
  bic: { en: "BIC", it: "BIC" },
  cuc: { en: "CUC", it: "CUC" },
  payCode: { en: "Pay code", it: "Codice paghe" },
};

export const BANK_ACCOUNT_LABELS = { holder: LABELS.holder, iban: LABELS.iban };

export async function loadPaymentSettings({ db, member, organisation }: MemberContext): Promise<PaymentSettings> {
  requirePermission(member, "payments.manage");
  const stored = await db
    .selectFrom("paymentSettings")
    .select(["holder", "iban", "bic", "cuc", sql<Record<string, string>>`account_codes`.as("codes")])
    .executeTakeFirst();
  const categories = await db
    .selectFrom("expenseCategories")
    .select(["id as key", shownName("expenseCategories").as("name")])
    .orderBy("position")
    .execute();
  const fixed = FIXED_ACCOUNTS.map((key) => ({ key, name: FIXED_ACCOUNT_NAMES[key][member.language] }));
  const { expenses: payCode, ...partCodes } = await loadReimbursementCodes(db);
  return {
    ...(stored ?? { holder: organisation.name, iban: "", bic: "", cuc: "" }),
    payCode,
    partCodes,
    accounts: [...categories, ...fixed].map((account) => ({ ...account, code: stored?.codes[account.key] ?? "" })),
  };
}

export async function savePaymentSettings(
  context: MemberContext,
  { accounts, partCodes: typedCodes, ...payer }: PaymentSettingsInput,
): Promise<boolean> {
  requirePermission(context.member, "payments.manage");
  checkPayer(payer);
  const before = await loadPaymentSettings(context);

  const codes = Object.fromEntries(accounts.map(({ key, code }) => [key, code]));
  const partCodes = typedCodes ?? before.partCodes;
  const settings = { ...payer, partCodes: jsonb(partCodes), accountCodes: jsonb(codes) };
  await context.db
    .insertInto("paymentSettings")
    .values(settings)
    .onConflict((conflict) => conflict.column("orgId").doUpdateSet(settings))
    .execute();
  await recordAudit(context, {
    topic: "settings",
    summary: { en: "Changed the payment settings", it: "Ha modificato le impostazioni dei pagamenti" },
    changes: [
      ...changesOf(LABELS, before, payer),
      ...changesOf(PART_CODE_NAMES, before.partCodes, partCodes),
      ...before.accounts.map(({ key, name, code }) => ({
        label: { en: name, it: name },
        before: code,
        after: codes[key] ?? "",
      })),
    ],
  });
  return true;
}
