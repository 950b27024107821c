import type { ReportQuery } from "@hr/rules/reports/query";
import type { ReactNode } from "react";
import { useApi } from "../../api/api-context.ts";
import { graphql } from "../../api/graphql.ts";
import { Button } from "../../ui/button.tsx";
import { ExportButton } from "../../ui/export-button.tsx";
import { Actions } from "../../ui/layout/screen.tsx";
import { useReportsText } from "./text.ts";

const EXPORT = graphql(`
  mutation ExportReportFigures($query: ReportQueryInput!, $format: ReportFileFormat!) {
    id: exportReport(query: $query, format: $format)
  }
`);

interface Props {
  query: ReportQuery;
  hasFigures: boolean;
  onSave: () => void;
}

export function ReportActions({ query, hasFigures, onSave }: Props): ReactNode {
  const t = useReportsText();
  const api = useApi();
  return (
    <Actions>
      {(["csv", "xlsx"] as const).map((format) => (
        <ExportButton
          key={format}
          kind="plain"
          label={t(format)}
          disabled={!hasFigures}
          start={async () => (await api.mutate(EXPORT, { query, format })).id}
        />
      ))}
      <Button label={t("saveReport")} onPress={onSave} />
    </Actions>
  );
}
