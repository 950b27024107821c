import { z } from "zod";
import { idField, monthField, nameField, optionalText, requiredText } from "../input/fields.ts";
import { MAX_PAYROLL_NUMBER_LENGTH, payrollNumberField } from "../people/inputs.ts";
import { PAY_ITEM_KINDS } from "../schedules/pay-items.ts";

export const PAYROLL_FORMATS = [
  "csv",
  "italianCsv",
  "workbook",
  "zucchetti",
  "centroPaghe",
  "ownLayout",
  "sheets",
  "vouchers",
] as const;

export type PayrollFormat = (typeof PAYROLL_FORMATS)[number];

/** Payslips are made from these. The attendance sheets and the voucher order come beside them. */
export function feedsPayslips(format: PayrollFormat): boolean {
  return format !== "sheets" && format !== "vouchers";
}

/** Only `ownLayout` takes a layout. */
export const fileChoice = z.object({ format: z.enum(PAYROLL_FORMATS), layoutId: idField.nullish() });

export type FileChoice = z.output<typeof fileChoice>;

/** Without a version it means the newest, or the provisional figures of an open month. */
export const monthSelection = z.object({
  month: monthField,
  version: z.int().nullish(),
  siteId: idField.nullish(),
});

export type MonthSelection = z.output<typeof monthSelection>;

const codeField = optionalText(20);

export const payrollSettingsInput = z.object({
  companyCode: codeField,
  ordinary: codeField,
  overtime: codeField,
  restDayOvertime: codeField,
  holiday: codeField,
  unexplained: codeField,
  shortfall: codeField,
  night: codeField,
  trip: codeField,
  smartWorking: codeField,
  voucher: codeField,
});

export const MAX_PAY_ITEMS = 200;

const itemKey = requiredText(60);

export const payItemInput = z.object({
  key: itemKey,
  item: z.enum(PAY_ITEM_KINDS),
  name: z.object({ en: nameField, it: nameField }),
  code: codeField,
});

export const payItemsInput = z.object({
  /** Left out, it stays. */
  companyCode: codeField.nullish(),
  items: z.array(payItemInput).max(MAX_PAY_ITEMS),
  deletedKeys: z.array(itemKey).max(MAX_PAY_ITEMS).default([]),
});

export type PayItemsInput = z.output<typeof payItemsInput>;

/** Whatever it does not name stays as it is. */
export const codeSetInput = z.object({
  companyCode: codeField.nullish(),
  codes: z.array(z.object({ key: itemKey, code: codeField })).max(1000),
  numbers: z
    .array(z.object({ memberId: idField, payrollNumber: payrollNumberField.nullable().default(null) }))
    .max(5000),
  /** A closed month that is to have them too. */
  month: monthField.nullish(),
});

export type CodeSetInput = z.output<typeof codeSetInput>;

/** The same as a form holds it: by key and by member id, with an empty text for no number. */
export const typedCodeSet = z.object({
  companyCode: codeField,
  codes: z.record(itemKey, codeField),
  numbers: z.record(idField, optionalText(MAX_PAYROLL_NUMBER_LENGTH)),
});

export const documentInput = z.object({ title: requiredText(200), sharedWithPayroll: z.boolean() });

export type DocumentInput = z.output<typeof documentInput>;

export const documentFile = z.object({ uploadId: idField, fileName: requiredText(255) });

export type DocumentFile = z.output<typeof documentFile>;
