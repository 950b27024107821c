import { BOOKED_LEAVE_LAYOUT } from "@hr/rules/leave/import-layout";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { ImportScreen } from "../../imports/import-screen.tsx";
import { IMPORT_REPORT } from "../../imports/report.ts";
import { useImportMutation } from "../../imports/use-import-mutation.ts";
import { useBalancesText } from "./balances/text.ts";

const IMPORT_BOOKED_LEAVE = graphql(
  `
    mutation ImportBookedLeave($input: ImportInput!) {
      report: importBookedLeave(input: $input) {
        ...ImportReport
      }
    }
  `,
  [IMPORT_REPORT],
);

export default function ImportBookedLeaveScreen(): ReactNode {
  const t = useBalancesText();
  const send = useImportMutation(IMPORT_BOOKED_LEAVE);
  return <ImportScreen layout={BOOKED_LEAVE_LAYOUT} intro={t("bookedLeaveIntro")} send={send} />;
}
