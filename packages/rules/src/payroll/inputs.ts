import { z } from "zod";
import { idField, monthField, optionalText, requiredText } from "../input/fields.ts";

export const PAYROLL_FORMATS = ["csv", "italianCsv", "workbook", "zucchetti", "vouchers"] as const;

export type PayrollFormat = (typeof PAYROLL_FORMATS)[number];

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

export const documentInput = z.object({ title: requiredText(200), sharedWithPayroll: z.boolean() });

export type DocumentInput = z.output<typeof documentInput>;

export const documentFile = z.object({ uploadId: idField, fileName: requiredText(255) });

export type DocumentFile = z.output<typeof documentFile>;
