import type { Language, Translated } from "@hr/rules/language";
import type { PayrollFormat } from "@hr/rules/payroll/inputs";
import { siteNameOf, type PayrollMonth } from "@hr/rules/payroll/payroll-month";
import { writeCsv } from "../../../exports/csv.ts";
import type { ExportedFile } from "../../../exports/define-export.ts";
import { fileNameOf } from "../../../exports/file-name.ts";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { writeWorkbook } from "../../../exports/workbook.ts";
import { payrollMonthOf, type MonthSource } from "../month/count-month.ts";
import { versionMark } from "./cells.ts";
import { csvTable, voucherOrder, workbookSheets } from "./tables.ts";
import { writeZucchetti } from "./zucchetti.ts";

interface FileOrder {
  source: MonthSource;
  siteId?: string | null;
  format: PayrollFormat;
  language: Language;
}

interface Writer {
  title: Translated;
  extension: string;
  write: (month: PayrollMonth, language: Language) => Uint8Array | Promise<Uint8Array>;
}

const ATTENDANCE = { en: "attendance", it: "presenze" };

const WRITERS: Record<PayrollFormat, Writer> = {
  csv: {
    title: ATTENDANCE,
    extension: "csv",
    write: (month, language) => writeCsv(csvTable(month, language), "international"),
  },
  italianCsv: {
    title: ATTENDANCE,
    extension: "csv",
    write: (month, language) => writeCsv(csvTable(month, language), "italian"),
  },
  workbook: {
    title: ATTENDANCE,
    extension: "xlsx",
    write: (month, language) => writeWorkbook(workbookSheets(month, language)),
  },
  zucchetti: { title: ATTENDANCE, extension: "xml", write: writeZucchetti },
  vouchers: {
    title: { en: "meal vouchers", it: "buoni pasto" },
    extension: "xlsx",
    write: (month, language) => writeWorkbook([voucherOrder(month, language)]),
  },
};

/** The name starts with the organisation's, since a consultant keeps the files of many. */
export async function monthFile({ source, siteId, format, language }: FileOrder): Promise<ExportedFile> {
  const { header } = source;
  const { title, extension, write } = WRITERS[format];
  const site = siteId ? siteNameOf(header, siteId) : "";
  const parts = [header.organisationName, site, title[language], header.month, versionMark(header, language)];
  return { fileName: fileNameOf(parts, extension), bytes: await write(payrollMonthOf(source, siteId), language) };
}

export const renderMonthFile = offMainThread(import.meta.url, monthFile);
