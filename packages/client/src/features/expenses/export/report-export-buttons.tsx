import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { defineText } from "../../../text/define-text.ts";
import { ExportButton } from "../../../ui/export-button.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";

const EXPORT_REPORT = graphql(`
  mutation ExportExpenseReport($id: Id!, $format: ExpenseReportFormat!) {
    exportExpenseReport(id: $id, format: $format)
  }
`);

const useText = defineText("expenseReportExport", {
  pdf: { en: "Export PDF", it: "Esporta PDF" },
  excel: { en: "Export Excel", it: "Esporta Excel" },
});

export function ReportExportButtons({ reportId }: { reportId: string }): ReactNode {
  const t = useText();
  const exportReport = useApiMutation(EXPORT_REPORT);

  async function start(format: "pdf" | "xlsx"): Promise<string> {
    return (await exportReport({ id: reportId, format })).exportExpenseReport;
  }

  return (
    <Actions>
      <ExportButton kind="secondary" label={t("pdf")} start={() => start("pdf")} />
      <ExportButton kind="secondary" label={t("excel")} start={() => start("xlsx")} />
    </Actions>
  );
}
