import type { StatementScope } from "@hr/rules/recharge/statement";
import type { ResultOf } from "gql.tada";
import HandCoins from "lucide-react-native/icons/hand-coins";
import type { ReactNode } from "react";
import { FlatList } from "react-native";
import { graphql } from "../../api/graphql.ts";
import { usePagedQuery, type Paged } from "../../api/use-paged-query.ts";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { useFormat } from "../../text/use-format.ts";
import { EmptyState } from "../../ui/empty-state.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Row } from "../../ui/row.tsx";
import { useRechargeText } from "./text.ts";
import { usePriceText } from "./use-price-text.ts";

const HOUR_PAGE = graphql(`
  fragment RechargeHourLines on RechargeHourLinePage {
    items {
      memberId
      memberName
      start
      end
      earlier
      minutes
      rate
      amount
    }
    nextOffset
  }
`);

const DRAFT_HOURS = graphql(
  `
    query DraftStatementHours($scope: RechargeScope!, $projectId: Id!, $page: PageInput) {
      page: draftStatementHours(scope: $scope, projectId: $projectId, page: $page) {
        ...RechargeHourLines
      }
    }
  `,
  [HOUR_PAGE],
);

const BILLED_HOURS = graphql(
  `
    query BilledStatementHours($id: Id!, $projectId: Id!, $page: PageInput) {
      page: billedStatementHours(id: $id, projectId: $projectId, page: $page) {
        ...RechargeHourLines
      }
    }
  `,
  [HOUR_PAGE],
);

type HourLine = ResultOf<typeof HOUR_PAGE>["items"][number];

export function DraftHours(variables: { scope: StatementScope; projectId: string }): ReactNode {
  return <HourLines lines={usePagedQuery(DRAFT_HOURS, variables)} />;
}

export function BilledHours(variables: { id: string; projectId: string }): ReactNode {
  return <HourLines lines={usePagedQuery(BILLED_HOURS, variables)} />;
}

function HourLines({ lines }: { lines: Paged<HourLine> }): ReactNode {
  const t = useRechargeText();
  const format = useFormat();
  const money = useAccountingMoney();
  const price = usePriceText();

  function subtitleOf(line: HourLine): string {
    const hours = format.duration(line.minutes);
    const sum = line.rate === null ? hours : t("hoursAtRate", { hours, rate: money.format(line.rate) });
    return [sum, format.period(line), line.earlier && t("earlier")].filter(Boolean).join("\n");
  }

  return (
    <FlatList
      data={lines.data}
      onEndReached={lines.loadMore}
      keyExtractor={({ memberId, start, rate }) => [memberId, start, rate].join()}
      renderItem={({ item: line }) => (
        <Row title={line.memberName} subtitle={subtitleOf(line)} value={price.amount(line.amount, line.minutes)} />
      )}
      ListEmptyComponent={
        <Loaded query={lines}>{() => <EmptyState icon={HandCoins} title={t("nothingToBill")} />}</Loaded>
      }
    />
  );
}
