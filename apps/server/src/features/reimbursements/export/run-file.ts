import { isJournal, type RunFile } from "@hr/rules/reimbursements/run";
import { dialectFor, writeCsv } from "../../../exports/csv.ts";
import type { ExportedFile } from "../../../exports/define-export.ts";
import { fileNameOf } from "../../../exports/file-name.ts";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { writeWorkbook } from "../../../exports/workbook.ts";
import { payrollSheet } from "../payroll-route/payroll-sheet.ts";
import { cbiFile, sepaFile } from "./bank-files.ts";
import type { RunFacts } from "./run-facts.ts";
import { journalSheet } from "./sheets.ts";

export async function runFile({ file, facts }: { file: RunFile; facts: RunFacts }): Promise<ExportedFile> {
  const named = (kind: string, extension: string): string =>
    fileNameOf([kind, String(facts.run.number), facts.run.date], extension);
  if (file === "sepa") return { fileName: named(file, "xml"), bytes: sepaFile(facts) };
  if (file === "cbi") return { fileName: named(file, "xml"), bytes: cbiFile(facts) };

  const sheet = isJournal(file) ? journalSheet(facts) : payrollSheet(facts);
  if (file === "payrollXlsx" || file === "journalXlsx") {
    return { fileName: named(sheet.name, "xlsx"), bytes: await writeWorkbook([sheet]) };
  }
  return { fileName: named(sheet.name, "csv"), bytes: writeCsv(sheet, dialectFor(facts.language)) };
}

export const renderRunFile = offMainThread(import.meta.url, runFile);
