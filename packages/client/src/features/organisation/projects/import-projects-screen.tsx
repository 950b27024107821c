import { PROJECTS_LAYOUT } from "@hr/rules/organisation/import-layouts";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { ImportScreen } from "../../../imports/import-screen.tsx";
import { IMPORT_REPORT } from "../../../imports/report.ts";
import { IMPORT_TIMEOUT_MS } from "../../../imports/use-import.ts";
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
  return (
    <ImportScreen
      layout={PROJECTS_LAYOUT}
      intro={t("importIntro")}
      send={useApiMutation(IMPORT_PROJECTS, IMPORT_TIMEOUT_MS)}
    />
  );
}
