import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { defineText } from "../../../text/define-text.ts";
import { ExportButton } from "../../../ui/export-button.tsx";

const EXPORT_PERSONAL_DATA = graphql(`
  mutation ExportPersonalData($id: Id!) {
    exportPersonalData(id: $id)
  }
`);

const useText = defineText("personalData", {
  exportAll: { en: "Export all data", it: "Esporta tutti i dati" },
});

export function ExportDataButton({ personId }: { personId: string }): ReactNode {
  const t = useText();
  const exportData = useApiMutation(EXPORT_PERSONAL_DATA);

  async function start(): Promise<string> {
    return (await exportData({ id: personId })).exportPersonalData;
  }

  return <ExportButton kind="secondary" label={t("exportAll")} start={start} />;
}
