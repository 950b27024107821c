import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { useSort } from "../../navigation/use-sort.ts";
import { Actions, Screen } from "../../ui/layout/screen.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { CorrectReferenceButton } from "./correct-reference-button.tsx";
import { BilledHours } from "./hour-lines.tsx";
import { StatementLines } from "./statement-lines.tsx";
import { StatementSummary } from "./statement-summary.tsx";
import { LINE_PAGE, STATEMENT } from "./statement.ts";
import { UndoButton } from "./undo-button.tsx";

const BILLED = graphql(
  `
    query BilledStatement($id: Id!) {
      statement: billedStatement(id: $id) {
        ...RechargeStatementFacts
      }
    }
  `,
  [STATEMENT],
);

const LINES = graphql(
  `
    query BilledStatementLines($id: Id!, $table: TableInput, $page: PageInput) {
      page: billedStatementLines(id: $id, table: $table, page: $page) {
        ...RechargeLines
      }
    }
  `,
  [LINE_PAGE],
);

const EXPORT_BILLED = graphql(`
  mutation ExportBilledStatement($id: Id!, $format: RechargeFormat!) {
    id: exportBilledStatement(id: $id, format: $format)
  }
`);

export default function BilledScreen({ id }: { id: string }): ReactNode {
  const sort = useSort<"statementLines">("date");
  const lines = usePagedQuery(LINES, { id, table: sort.table });
  const exportBilled = useApiMutation(EXPORT_BILLED);
  return (
    <Loaded query={useApiQuery(BILLED, { id })}>
      {({ statement }) => (
        <Screen
          width="wide"
          scroll={false}
          footer={
            !statement.undo && (
              <Actions>
                <UndoButton id={id} />
                <CorrectReferenceButton id={id} invoiceReference={statement.invoiceReference ?? ""} />
              </Actions>
            )
          }
        >
          <StatementLines statement={statement} lines={lines} sort={sort}>
            <StatementSummary
              statement={statement}
              linesOf={(projectId) => <BilledHours id={id} projectId={projectId} />}
              startExport={(format) => exportBilled({ id, format })}
            />
          </StatementLines>
        </Screen>
      )}
    </Loaded>
  );
}
