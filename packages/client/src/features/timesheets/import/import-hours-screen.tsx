import { canForEveryone } from "@hr/rules/accounts/access";
import { HOURS_LAYOUT } from "@hr/rules/timesheets/hours-layout";
import { UNKNOWN_NAME_CODES } from "@hr/rules/timesheets/match-names";
import { NAME_KINDS } from "@hr/rules/timesheets/tracked-time";
import { useState, type ReactNode } from "react";
import { z } from "zod";
import { graphql } from "../../../api/graphql.ts";
import { ImportScreen } from "../../../imports/import-screen.tsx";
import { IMPORT_REPORT, type ImportReport } from "../../../imports/report.ts";
import { useImportMutation } from "../../../imports/use-import-mutation.ts";
import type { SendImport } from "../../../imports/use-import.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { MatchNameSheet, type NameToMatch } from "./match-name-sheet.tsx";
import { SuggestedNames } from "./suggested-names.tsx";
import { useHoursImportText } from "./text.ts";

const IMPORT_HOURS = graphql(
  `
    mutation ImportHours($input: ImportInput!) {
      report: importHours(input: $input) {
        ...ImportReport
      }
    }
  `,
  [IMPORT_REPORT],
);

const problemValues = z.object({ name: z.string() });

function unknownNamesIn({ problems }: ImportReport): NameToMatch[] {
  return NAME_KINDS.flatMap((kind) =>
    problems
      .filter(({ code }) => code === UNKNOWN_NAME_CODES[kind])
      .map(({ values }) => ({ kind, name: problemValues.parse(JSON.parse(values)).name })),
  );
}

export default function ImportHoursScreen(): ReactNode {
  const t = useHoursImportText();
  const importsAll = canForEveryone(useWorkplace().member, "timesheets.import");
  const importHours = useImportMutation(IMPORT_HOURS);
  const [unknownNames, setUnknownNames] = useState<NameToMatch[]>([]);

  const send: SendImport = async (variables) => {
    const { report } = await importHours(variables);
    setUnknownNames(unknownNamesIn(report));
    return { report };
  };

  return (
    <ImportScreen
      layout={HOURS_LAYOUT}
      intro={t(importsAll ? "introForHr" : "intro")}
      send={send}
      questions={(checkAgain) =>
        importsAll && unknownNames.length > 0 && <UnknownNames names={unknownNames} onMatched={checkAgain} />
      }
    />
  );
}

function UnknownNames({ names, onMatched }: { names: NameToMatch[]; onMatched: () => void }): ReactNode {
  const t = useHoursImportText();
  const [opened, setOpened] = useState<NameToMatch | null>(null);
  return (
    <>
      <SuggestedNames onSaved={onMatched} />
      <Section title={t("names")}>
        {names.map(({ kind, name }) => (
          <Row
            key={`${kind} ${name}`}
            title={name}
            subtitle={t(kind)}
            trailing={<Badge tone="warning" label={t("unknown")} />}
            onPress={() => setOpened({ kind, name })}
          />
        ))}
      </Section>
      {opened && <MatchNameSheet {...opened} onSaved={onMatched} onClose={() => setOpened(null)} />}
    </>
  );
}
