import { idField } from "@hr/rules/input/fields";
import { z } from "zod";
import type { MemberContext } from "../../../context/context.ts";
import { defineExport } from "../../../exports/define-export.ts";
import { fileNameOf } from "../../../exports/file-name.ts";
import { withReceiptFiles } from "../../../exports/read-receipts.ts";
import { requireViewOfRequest } from "../../approvals/require-view.ts";
import { loadHeading } from "../expense-reports/report-queries.ts";
import { loadReportFacts } from "./report-facts.ts";
import { renderReportPdf } from "./report-pdf.ts";
import { renderReportWorkbook } from "./report-workbook.ts";
import { wordsIn } from "./words.ts";

export const REPORT_FORMATS = ["pdf", "xlsx"] as const;

const exportRequest = z.object({ id: idField, format: z.enum(REPORT_FORMATS) });

export const expenseReportExport = defineExport({
  name: "exportExpenseReport",
  request: exportRequest,
  async produce(task, { id, format }) {
    const facts = await task.inTransaction((context) => loadReportFacts(context, id));
    const { memberName, lines } = facts.report;
    const fileName = fileNameOf([wordsIn(facts.language)("report"), memberName, lines[0]?.date], format);
    await task.reportProgress(0.2);
    if (format === "xlsx") return { fileName, bytes: await renderReportWorkbook(task.runtime, facts) };

    const receipts = lines.flatMap((line) => line.receipts);
    const bytes = await withReceiptFiles(task.runtime, receipts, async (runtime, files) => {
      await task.reportProgress(0.6);
      return renderReportPdf(runtime, { facts, files });
    });
    return { fileName, bytes };
  },
});

export async function exportReport(context: MemberContext, request: z.output<typeof exportRequest>): Promise<string> {
  await requireViewOfRequest(context, "expense", await loadHeading(context.db, request.id));
  return expenseReportExport.start(context, request);
}
