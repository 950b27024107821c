import type { Area } from "@hr/rules/organisation/areas";
import { PEOPLE_LAYOUT } from "@hr/rules/people/import-layout";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { ImportScreen } from "../../imports/import-screen.tsx";
import { IMPORT_REPORT } from "../../imports/report.ts";
import { useImportMutation } from "../../imports/use-import-mutation.ts";
import { useWorkplace } from "../../session/session-context.ts";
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

const AREAS_OF_COLUMNS: Partial<Record<(typeof PEOPLE_LAYOUT.columns)[number]["key"], Area>> = {
  profile: "expenses",
  iban: "expenses",
  badgeNumber: "terminals",
  exemptFromClocking: "clocking",
  keepsTimesheet: "timesheets",
  cycleDay: "shifts",
};

/** A column of an area that is off is not offered, but it is still read. */
function layoutFor(areas: Area[]): typeof PEOPLE_LAYOUT {
  const columns = PEOPLE_LAYOUT.columns.map((column) => {
    const area = AREAS_OF_COLUMNS[column.key];
    return area && !areas.includes(area) ? { ...column, unlisted: true } : column;
  });
  return { ...PEOPLE_LAYOUT, columns };
}

export default function ImportPeopleScreen(): ReactNode {
  const t = usePeopleText();
  const importPeople = useImportMutation(IMPORT_PEOPLE);
  const layout = layoutFor(useWorkplace().flags.areas);
  return <ImportScreen layout={layout} intro={t("importIntro")} send={importPeople} nextStep={<UninvitedBanner />} />;
}
