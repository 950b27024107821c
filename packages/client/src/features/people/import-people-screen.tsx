import { PEOPLE_LAYOUT } from "@hr/rules/people/import-layout";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { ImportScreen } from "../../imports/import-screen.tsx";
import { IMPORT_REPORT } from "../../imports/report.ts";
import { useImportMutation } from "../../imports/use-import-mutation.ts";
import { useArea } from "../../session/use-access.ts";
import { usePeopleText } from "./text.ts";
import { UninvitedBanner } from "./uninvited-banner.tsx";

const IMPORT_PEOPLE = graphql(
  `
    mutation ImportPeople($input: ImportInput!) {
      report: importPeople(input: $input) {
        ...ImportReport
      }
    }
  `,
  [IMPORT_REPORT],
);

const LAYOUT_WITHOUT_BADGES = {
  ...PEOPLE_LAYOUT,
  columns: PEOPLE_LAYOUT.columns.map((column) =>
    column.key === "badgeNumber" ? { ...column, unlisted: true } : column,
  ),
};

export default function ImportPeopleScreen(): ReactNode {
  const t = usePeopleText();
  const importPeople = useImportMutation(IMPORT_PEOPLE);
  const layout = useArea("terminals") ? PEOPLE_LAYOUT : LAYOUT_WITHOUT_BADGES;
  return <ImportScreen layout={layout} intro={t("importIntro")} send={importPeople} nextStep={<UninvitedBanner />} />;
}
