import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { ExportButton } from "../../../ui/export-button.tsx";
import { choiceOf, type ShownFile } from "../file-options.ts";

const EXPORT_ATTENDANCE = graphql(`
  mutation ExportAttendance($selection: MonthSelection!, $format: PayrollFormat!, $layoutId: Id) {
    exportAttendance(selection: $selection, format: $format, layoutId: $layoutId)
  }
`);

interface Props {
  label: string;
  selection: MonthSelection;
  file: ShownFile;
  disabled?: boolean;
  onStart?: () => void;
}

export function DownloadButton({ selection, file, onStart, ...button }: Props): ReactNode {
  const exportAttendance = useApiMutation(EXPORT_ATTENDANCE);

  async function start(): Promise<string> {
    onStart?.();
    return (await exportAttendance({ selection, ...choiceOf(file) })).exportAttendance;
  }

  return <ExportButton {...button} start={start} />;
}
