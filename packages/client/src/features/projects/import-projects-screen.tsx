import { PROJECTS_LAYOUT } from "@hr/rules/projects/import-layout";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { ImportScreen } from "../../imports/import-screen.tsx";
import { IMPORT_REPORT } from "../../imports/report.ts";
import { useImportMutation } from "../../imports/use-import-mutation.ts";
import { useProjectsText } from "./text.ts";

const IMPORT_PROJECTS = graphql(
  `
    mutation ImportProjects($input: ImportInput!) {
      report: importProjects(input: $input) {
        ...ImportReport
      }
    }
  `,
  [IMPORT_REPORT],
);

export default function ImportProjectsScreen(): ReactNode {
  const t = useProjectsText();
  return <ImportScreen layout={PROJECTS_LAYOUT} intro={t("importIntro")} send={useImportMutation(IMPORT_PROJECTS)} />;
}
