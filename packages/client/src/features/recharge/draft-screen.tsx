import { can } from "@hr/rules/accounts/access";
import type { StatementScope } from "@hr/rules/recharge/statement";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useSort } from "../../navigation/use-sort.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { MomentField } from "../../ui/fields/moment-field.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { Inline, Stack } from "../../ui/layout/stack.tsx";
import { BillButton } from "./bill-button.tsx";
import { DraftHours } from "./hour-lines.tsx";
import { ReviewButton } from "./review-button.tsx";
import { StatementLines } from "./statement-lines.tsx";
import { StatementSummary } from "./statement-summary.tsx";
import { LINE_PAGE, STATEMENT } from "./statement.ts";
import { useRechargeText } from "./text.ts";
import { UnapprovedHours } from "./unapproved-hours.tsx";
import { UnpricedHours } from "./unpriced-hours.tsx";

const DRAFT = graphql(
  `
    query DraftStatement($scope: RechargeScope!) {
      statement: draftStatement(scope: $scope) {
        ...RechargeStatementFacts
      }
    }
  `,
  [STATEMENT],
);

const LINES = graphql(
  `
    query DraftStatementLines($scope: RechargeScope!, $table: TableInput, $page: PageInput) {
      page: draftStatementLines(scope: $scope, table: $table, page: $page) {
        ...RechargeLines
      }
    }
  `,
  [LINE_PAGE],
);

const EXPORT_DRAFT = graphql(`
  mutation ExportDraftStatement($scope: RechargeScope!, $format: RechargeFormat!) {
    id: exportDraftStatement(scope: $scope, format: $format)
  }
`);

export default function DraftScreen({ customerId, start, end }: StatementScope): ReactNode {
  const t = useRechargeText();
  const navigator = useNavigator();
  const { member } = useWorkplace();
  const scope = { customerId, start, end };
  const statement = useApiQuery(DRAFT, { scope }).data?.statement;
  const sort = useSort<"statementLines">("date");
  const lines = usePagedQuery(LINES, { scope, table: sort.table });
  const exportDraft = useApiMutation(EXPORT_DRAFT);

  function mainAction(): ReactNode {
    if (!statement || !lines.data) return null;
    if (lines.data.length === 0 && statement.hours.length === 0) return null;
    if (can(member, "recharge.bill")) return <BillButton scope={scope} statement={statement} />;
    const unreviewed = lines.data.flatMap(({ expenseId, memberId, revision, reviewerName }) =>
      revision !== null && reviewerName === null && memberId !== member.id ? { expenseId, revision } : [],
    );
    return unreviewed.length > 0 && <ReviewButton lines={unreviewed} />;
  }

  return (
    <Screen width="wide" scroll={false} footer={mainAction()}>
      <StatementLines statement={statement} lines={lines} sort={sort}>
        <Inline align="flex-start">
          <PeriodField edge="start" date={start} />
          <PeriodField edge="end" date={end} />
        </Inline>
        <UnapprovedHours scope={scope} />
        <UnpricedHours
          minutes={statement?.unpricedMinutes ?? 0}
          message={t("unpricedDraft")}
          onSetRates={() => navigator.open("billingRates")}
        />
        {statement && (
          <StatementSummary
            statement={statement}
            linesOf={(projectId) => <DraftHours scope={scope} projectId={projectId} />}
            startExport={(format) => exportDraft({ scope, format })}
          />
        )}
      </StatementLines>
    </Screen>
  );
}

function PeriodField({ edge, date }: { edge: "start" | "end"; date: string }): ReactNode {
  const t = useRechargeText();
  const navigator = useNavigator();
  return (
    <Stack grow>
      <MomentField
        mode="date"
        label={t(edge === "start" ? "from" : "to")}
        value={date}
        onChange={(chosen) => navigator.setParams({ [edge]: chosen || date })}
      />
    </Stack>
  );
}
