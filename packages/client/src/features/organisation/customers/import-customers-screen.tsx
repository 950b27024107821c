import { CUSTOMERS_LAYOUT } from "@hr/rules/organisation/import-layouts";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { ImportScreen } from "../../../imports/import-screen.tsx";
import { IMPORT_REPORT } from "../../../imports/report.ts";
import { useImportMutation } from "../../../imports/use-import-mutation.ts";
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
  return <ImportScreen layout={CUSTOMERS_LAYOUT} intro={t("importIntro")} send={useImportMutation(IMPORT_CUSTOMERS)} />;
}
