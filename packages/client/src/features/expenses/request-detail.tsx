import type { ReactNode } from "react";
import { Loaded } from "../../ui/loaded.tsx";
import { ReportLines } from "./expense-reports/report-lines.tsx";
import { useReport } from "./expense-reports/use-report.ts";

export default function RequestDetail({ id }: { id: string }): ReactNode {
  return <Loaded query={useReport(id)}>{(report) => <ReportLines report={report} />}</Loaded>;
}
