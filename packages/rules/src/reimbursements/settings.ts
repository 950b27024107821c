import { isValidBIC } from "ibantools";
import { z } from "zod";
import { idField, nameField, optionalText } from "../input/fields.ts";
import type { Translated } from "../language.ts";
import { Refusal } from "../refusals/refusal.ts";
import { bankCodeField, checkBankAccount } from "./bank-account.ts";
import { partCodesInput } from "./payroll-parts.ts";
import type { PaymentRoute } from "./run.ts";

/** The ledger's accounts besides one for each expense category. */
export const FIXED_ACCOUNTS = [
  "vat",
  "advances",
  "owed",
  "bank",
  "payroll",
  "companyCard",
  "prepaid",
  "foreignVat",
] as const;

export const FIXED_ACCOUNT_NAMES: Record<(typeof FIXED_ACCOUNTS)[number], Translated> = {
  vat: { en: "Input VAT", it: "IVA a credito" },
  advances: { en: "Advances to employees", it: "Anticipi a dipendenti" },
  owed: { en: "Owed by employees", it: "Crediti verso dipendenti" },
  bank: { en: "Bank", it: "Banca" },
  payroll: { en: "Payable through payroll", it: "Rimborsi in busta paga" },
  companyCard: { en: "Company cards", it: "Carte aziendali" },
  prepaid: { en: "Prepaid by the company", it: "Spese prepagate dall'azienda" },
  foreignVat: { en: "Foreign VAT", it: "IVA estera" },
};

export const paymentSettingsInput = z.object({
  holder: nameField,
  iban: bankCodeField,
  bic: bankCodeField,
  cuc: bankCodeField,
  payCode: optionalText(20),
  /** Left out, they stay. */
  partCodes: partCodesInput.nullish(),
  accounts: z.array(z.object({ key: z.union([z.enum(FIXED_ACCOUNTS), idField]), code: optionalText(30) })).max(1000),
});
export type PaymentSettingsInput = z.output<typeof paymentSettingsInput>;
export type Payer = Omit<PaymentSettingsInput, "accounts" | "partCodes">;

export function checkPayer(payer: Payer): void {
  if (payer.iban) checkBankAccount(payer);
  if (payer.bic && !isValidBIC(payer.bic)) throw new Refusal("INVALID_BIC", { field: "bic" });
  if (payer.cuc && !/^[A-Z0-9]{8}$/.test(payer.cuc)) throw new Refusal("INVALID_CUC", { field: "cuc" });
}

/** Refuses a route that the company is not set up for. */
export function checkRoute(
  route: PaymentRoute,
  { iban, payCode }: Pick<Payer, "iban" | "payCode">,
  currency: string,
): void {
  if (route === "payroll" && !payCode) throw new Refusal("REIMBURSEMENT_CODE_MISSING");
  if (route === "bank" && currency !== "EUR") throw new Refusal("BANK_NEEDS_EURO");
  if (route === "bank" && !iban) throw new Refusal("COMPANY_IBAN_MISSING");
}

export function checkCbiDetails({ iban, cuc }: Payer): void {
  if (!cuc || !iban.startsWith("IT")) throw new Refusal("CBI_DETAILS_MISSING");
}
