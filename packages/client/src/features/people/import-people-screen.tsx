import { PEOPLE_LAYOUT } from "@hr/rules/people/import-layout";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { ImportScreen } from "../../imports/import-screen.tsx";
import { IMPORT_REPORT } from "../../imports/report.ts";
import { IMPORT_TIMEOUT_MS } from "../../imports/use-import.ts";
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

export default function ImportPeopleScreen(): ReactNode {
  const t = usePeopleText();
  const importPeople = useApiMutation(IMPORT_PEOPLE, IMPORT_TIMEOUT_MS);
  return (
    <ImportScreen layout={PEOPLE_LAYOUT} intro={t("importIntro")} send={importPeople} nextStep={<UninvitedBanner />} />
  );
}
