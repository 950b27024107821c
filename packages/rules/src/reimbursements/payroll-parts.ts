import { z } from "zod";
import { optionalText } from "../input/fields.ts";
import type { Translated } from "../language.ts";
import type { MinorUnits } from "../money/currency.ts";
import type { Flags } from "../organisation/areas.ts";
import { sumOf } from "../sum.ts";
import type { Booking } from "./payment.ts";

/** Each of these may have a pay code of its own. Without one, it takes that of documented expenses. */
export const CODED_PARTS = [
  "mileage",
  "allowanceHome",
  "allowanceAbroad",
  "aboveLimit",
  "untraceable",
  "offsets",
] as const;

/** The parts of a payment that a payslip shows apart. */
export const PAYROLL_PARTS = ["expenses", ...CODED_PARTS] as const;
export type PayrollPart = (typeof PAYROLL_PARTS)[number];

export const PART_CODE_NAMES: Record<keyof PartCodes, Translated> = {
  mileage: { en: "Mileage", it: "Rimborsi chilometrici" },
  allowanceHome: { en: "Domestic daily allowances", it: "Diarie nazionali" },
  allowanceAbroad: { en: "Daily allowances abroad", it: "Diarie estere" },
  aboveLimit: { en: "Taxable: allowances above the limit", it: "Imponibile: diarie oltre il limite" },
  untraceable: { en: "Taxable: not paid traceably", it: "Imponibile: pagamenti non tracciabili" },
  offsets: { en: "Advances and debts", it: "Anticipi e debiti" },
};

export const PAYROLL_PART_NAMES: Record<PayrollPart, Translated> = {
  expenses: { en: "Documented expenses", it: "Spese documentate" },
  ...PART_CODE_NAMES,
};

const PARTS_OF_TRIPS: PayrollPart[] = ["allowanceHome", "allowanceAbroad", "aboveLimit"];

export function isPartInUse(part: PayrollPart, { areas }: Flags): boolean {
  return areas.includes(PARTS_OF_TRIPS.includes(part) ? "trips" : "expenses");
}

export const partCodesInput = z.record(z.enum(CODED_PARTS), optionalText(20));
export type PartCodes = z.output<typeof partCodesInput>;

export const NO_PART_CODES: PartCodes = {
  mileage: "",
  allowanceHome: "",
  allowanceAbroad: "",
  aboveLimit: "",
  untraceable: "",
  offsets: "",
};

const KINDS_OF_CLAIM: Booking["kind"][] = ["expense", "reversal", "correction"];

/** How payroll takes an expense. */
export interface Treatment {
  claimKind: Exclude<PayrollPart, "aboveLimit" | "offsets">;
  /** How much of it is free of tax. Null means all. */
  taxFreeLimit: MinorUnits | null;
}

export interface PartAmount {
  part: PayrollPart;
  amount: MinorUnits;
}

/** Splits what one person is paid, and leaves out the parts that come to nothing. They add up to the payment. */
export function payrollPartsOf(
  paid: MinorUnits,
  lines: (Pick<Booking, "kind" | "amount"> & Treatment)[],
): PartAmount[] {
  const claims = lines.filter(({ kind }) => KINDS_OF_CLAIM.includes(kind)).flatMap(splitAtLimit);
  const pieces = [...claims, { part: "offsets", amount: paid - sumOf(claims, ({ amount }) => amount) }];
  return PAYROLL_PARTS.map((part) => ({
    part,
    amount: sumOf(pieces, (piece) => (piece.part === part ? piece.amount : 0)),
  })).filter(({ amount }) => amount !== 0);
}

/** A reversal is below zero, and takes back both of the parts that were paid. */
function splitAtLimit({ amount, claimKind, taxFreeLimit }: Treatment & { amount: MinorUnits }): PartAmount[] {
  const above = Math.sign(amount) * Math.max(0, Math.abs(amount) - (taxFreeLimit ?? Infinity));
  const isUntraceable = claimKind === "untraceable";
  return [
    { part: isUntraceable ? "expenses" : claimKind, amount: amount - above },
    { part: isUntraceable ? claimKind : "aboveLimit", amount: above },
  ];
}

export function codeOfPart(
  part: PayrollPart,
  { payCode, partCodes }: { payCode: string; partCodes: PartCodes },
): string {
  return part === "expenses" ? payCode : partCodes[part] || payCode;
}
