import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { exportReport, REPORT_FORMATS } from "./export-report.ts";

const ReportFormatType = builder.enumType("ExpenseReportFormat", { values: REPORT_FORMATS });

builder.mutationField("exportExpenseReport", (t) =>
  t.field({
    type: "Id",
    description: "Starts making the file, in the caller's language. Follow it with `export`.",
    args: { id: t.arg({ type: "Id" }), format: t.arg({ type: ReportFormatType }) },
    resolve: (_, args, request) => asMember(request, (context) => exportReport(context, args)),
  }),
);
