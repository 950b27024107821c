import { CUSTOMERS_LAYOUT } from "@hr/rules/organisation/import-layouts";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { ImportScreen } from "../../../imports/import-screen.tsx";
import { IMPORT_REPORT } from "../../../imports/report.ts";
import { IMPORT_TIMEOUT_MS } from "../../../imports/use-import.ts";
import { useCustomersText } from "./text.ts";

const IMPORT_CUSTOMERS = graphql(
  `
    mutation ImportCustomers($input: ImportInput!) {
      report: importCustomers(input: $input) {
        ...ImportReport
      }
    }
  `,
  [IMPORT_REPORT],
);

export default function ImportCustomersScreen(): ReactNode {
  const t = useCustomersText();
  return (
    <ImportScreen
      layout={CUSTOMERS_LAYOUT}
      intro={t("importIntro")}
      send={useApiMutation(IMPORT_CUSTOMERS, IMPORT_TIMEOUT_MS)}
    />
  );
}
