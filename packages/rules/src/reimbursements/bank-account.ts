import { friendlyFormatIBAN, isSEPACountry, isValidIBAN } from "ibantools";
import { z } from "zod";
import { idField, nameField, optionalText } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";
import { bankText } from "./bank-text.ts";

const MAX_HOLDER_LENGTH = 70;

/** As it was typed or pasted, with spaces and in any case. It may be empty. */
export const bankCodeField = optionalText(60).transform((code) => code.replace(/[\s-]/g, "").toUpperCase());

export interface BankAccount {
  holder: string;
  iban: string;
}

/** An empty IBAN removes the account. */
export const bankAccountInput = z.object({ memberId: idField, holder: nameField, iban: bankCodeField });
export type BankAccountInput = z.output<typeof bankAccountInput>;

export const bankAccountsInput = z.object({ accounts: z.array(bankAccountInput).min(1).max(2000) });

/** Why a payee's account deserves a second look before a run is sent to the bank, the gravest first. */
export const ACCOUNT_FLAGS = ["changed", "shared", "new"] as const;
export type AccountFlag = (typeof ACCOUNT_FLAGS)[number];

export function holderForBank(holder: string): string {
  return bankText(holder, MAX_HOLDER_LENGTH);
}

export function checkBankAccount({ holder, iban }: BankAccount): void {
  if (!isValidIBAN(iban)) throw new Refusal("INVALID_IBAN", { field: "iban" });
  if (!isSEPACountry(iban.slice(0, 2))) throw new Refusal("IBAN_OUTSIDE_SEPA", { field: "iban" });
  if (!/[a-z]/i.test(holderForBank(holder))) throw new Refusal("HOLDER_NOT_LATIN", { field: "holder" });
}

/** In groups of four. */
export function formatIban(iban: string): string {
  return friendlyFormatIBAN(iban) ?? iban;
}
