import { monthOf } from "@hr/rules/calendar/dates";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useToday } from "../../session/use-site-clock.ts";
import { defineText } from "../../text/define-text.ts";
import { ExportButton } from "../../ui/export-button.tsx";
import { Actions, Screen } from "../../ui/screen.tsx";
import { MonthStepper } from "../../ui/stepper.tsx";

const EXPORT_ATTENDANCE = graphql(`
  mutation ExportAttendance($month: Month!) {
    exportAttendance(month: $month)
  }
`);

const usePayrollText = defineText("payroll", { downloadCsv: { en: "Download CSV", it: "Scarica CSV" } });

export default function PayrollScreen(): ReactNode {
  const t = usePayrollText();
  const [month, setMonth] = useState(monthOf(useToday()));
  const exportAttendance = useApiMutation(EXPORT_ATTENDANCE);
  return (
    <Screen
      footer={
        <Actions>
          <ExportButton
            label={t("downloadCsv")}
            start={async () => (await exportAttendance({ month })).exportAttendance}
          />
        </Actions>
      }
    >
      <MonthStepper month={month} onChange={setMonth} />
    </Screen>
  );
}
