import type { ReactNode } from "react";
import type { SentBack } from "../../slots.ts";
import { Loaded } from "../../ui/loaded.tsx";
import { ReportLines } from "./expense-reports/report-lines.tsx";
import { useReport } from "./expense-reports/use-report.ts";

export default function RequestDetail({ id, sentBack }: { id: string; sentBack?: SentBack }): ReactNode {
  return (
    <Loaded query={useReport(id)}>
      {(report) => {
        // An approved report waits only for an increase, which is decided as a whole.
        const hasParts = report.status === "submitted" && report.lines.length > 1;
        return <ReportLines report={report} sentBack={hasParts ? sentBack : undefined} />;
      }}
    </Loaded>
  );
}
