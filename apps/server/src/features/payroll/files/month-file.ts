import type { Language, Translated } from "@hr/rules/language";
import { gapsOf } from "@hr/rules/payroll/gaps";
import type { BuiltInFormat, PayrollFile } from "@hr/rules/payroll/payroll-file";
import { siteNameOf, type MonthOutline } from "@hr/rules/payroll/payroll-month";
import { Refusal } from "@hr/rules/refusals/refusal";
import { writeCsv } from "../../../exports/csv.ts";
import type { ExportedFile } from "../../../exports/define-export.ts";
import { fileNameOf } from "../../../exports/file-name.ts";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { writeWorkbook } from "../../../exports/workbook.ts";
import { monthWithDaysOf, payrollMonthOf, type MonthSource } from "../month/count-month.ts";
import { writeAttendanceSheets } from "./attendance-sheets.ts";
import { versionMark } from "./cells.ts";
import { centroPagheName, writeCentroPaghe } from "./centro-paghe.ts";
import { eventSheets } from "./event-sheets.ts";
import { writeOwnLayout } from "./own-layout.ts";
import { csvTable, voucherOrder, workbookSheets } from "./tables.ts";
import { writeZucchetti } from "./zucchetti.ts";

interface FileOrder {
  source: MonthSource;
  siteId?: string | null;
  file: PayrollFile;
  language: Language;
}

const ATTENDANCE = { en: "attendance", it: "presenze" };

const NAMES: Record<Exclude<BuiltInFormat, "centroPaghe">, { title: Translated; extension: string }> = {
  csv: { title: ATTENDANCE, extension: "csv" },
  italianCsv: { title: ATTENDANCE, extension: "csv" },
  workbook: { title: ATTENDANCE, extension: "xlsx" },
  zucchetti: { title: ATTENDANCE, extension: "xml" },
  sheets: { title: { en: "attendance sheets", it: "fogli presenze" }, extension: "pdf" },
  vouchers: { title: { en: "meal vouchers", it: "buoni pasto" }, extension: "xlsx" },
};

export async function monthFile(order: FileOrder): Promise<ExportedFile> {
  return { fileName: nameOf(order), bytes: await write(order) };
}

/** The name starts with the organisation's, since a consultant keeps the files of many. */
function nameOf({ source: { header }, siteId, file, language }: FileOrder): string {
  const site = siteId ? siteNameOf(header, siteId) : "";
  if (file.format === "centroPaghe") return centroPagheName(header, site);

  const { title, extension } = file.layout
    ? { title: ATTENDANCE, extension: file.layout.extension }
    : NAMES[file.format];
  const parts = [header.organisationName, site, title[language], header.month, versionMark(header, language)];
  return fileNameOf(parts, extension);
}

function write({ source, siteId, file, language }: FileOrder): Uint8Array | Promise<Uint8Array> {
  if (file.format === "sheets") return writeAttendanceSheets(monthWithDaysOf(source, siteId), language);
  if (file.format === "centroPaghe") return writeCentroPaghe(withoutGaps(monthWithDaysOf(source, siteId), file));

  const month = payrollMonthOf(source, siteId);
  switch (file.format) {
    case "csv":
      return writeCsv(csvTable(month, language), "international");
    case "italianCsv":
      return writeCsv(csvTable(month, language), "italian");
    case "workbook":
      return writeWorkbook([...workbookSheets(month, language), ...eventSheets(month, language)]);
    case "zucchetti":
      return writeZucchetti(withoutGaps(month, file));
    case "ownLayout":
      return writeOwnLayout(withoutGaps(month, file), file.layout, language);
    case "vouchers":
      return writeWorkbook([voucherOrder(month, language)]);
  }
}

/** An open month may have lost a number since the file was asked for. */
function withoutGaps<Month extends MonthOutline>(month: Month, file: PayrollFile): Month {
  if (gapsOf(month, file).length > 0) throw new Refusal("PAYROLL_DETAILS_MISSING");
  return month;
}

export const renderMonthFile = offMainThread(import.meta.url, monthFile);
