import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { defineText } from "../../text/define-text.ts";
import { ExportButton } from "../../ui/export-button.tsx";

const EXPORT_SHEET = graphql(`
  mutation ExportAttendanceSheet($selection: MonthSelection!, $memberId: Id!) {
    exportAttendanceSheet(selection: $selection, memberId: $memberId)
  }
`);

const useText = defineText("attendanceSheet", { label: { en: "Attendance sheet (PDF)", it: "Foglio presenze (PDF)" } });

export default function SheetButton({ memberId, ...selection }: MonthSelection & { memberId: string }): ReactNode {
  const t = useText();
  const exportSheet = useApiMutation(EXPORT_SHEET);
  const start = async (): Promise<string> => (await exportSheet({ selection, memberId })).exportAttendanceSheet;
  return <ExportButton kind="secondary" label={t("label")} start={start} />;
}
