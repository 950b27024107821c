import type { MonthSelection, PayrollFormat } from "@hr/rules/payroll/inputs";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { ExportButton } from "../../../ui/export-button.tsx";

const EXPORT_ATTENDANCE = graphql(`
  mutation ExportAttendance($selection: MonthSelection!, $format: PayrollFormat!) {
    exportAttendance(selection: $selection, format: $format)
  }
`);

interface Props {
  label: string;
  selection: MonthSelection;
  format: PayrollFormat;
  disabled?: boolean;
  onStart?: () => void;
}

export function DownloadButton({ selection, format, onStart, ...button }: Props): ReactNode {
  const exportAttendance = useApiMutation(EXPORT_ATTENDANCE);

  async function start(): Promise<string> {
    onStart?.();
    return (await exportAttendance({ selection, format })).exportAttendance;
  }

  return <ExportButton {...button} start={start} />;
}
