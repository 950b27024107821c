import { OPENING_BALANCES_LAYOUT } from "@hr/rules/leave/import-layout";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { ImportScreen } from "../../../imports/import-screen.tsx";
import { IMPORT_REPORT } from "../../../imports/report.ts";
import { useImportMutation } from "../../../imports/use-import-mutation.ts";
import { useBalancesText } from "./text.ts";

const IMPORT_BALANCES = graphql(
  `
    mutation ImportOpeningBalances($input: ImportInput!) {
      report: importOpeningBalances(input: $input) {
        ...ImportReport
      }
    }
  `,
  [IMPORT_REPORT],
);

export default function ImportOpeningBalancesScreen(): ReactNode {
  const t = useBalancesText();
  return (
    <ImportScreen layout={OPENING_BALANCES_LAYOUT} intro={t("importIntro")} send={useImportMutation(IMPORT_BALANCES)} />
  );
}
