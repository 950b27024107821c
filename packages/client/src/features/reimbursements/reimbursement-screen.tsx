import { formatIban } from "@hr/rules/reimbursements/bank-account";
import type { ResultOf } from "gql.tada";
import Banknote from "lucide-react-native/icons/banknote";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { useFormat } from "../../text/use-format.ts";
import { Banner } from "../../ui/banner.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { List } from "../../ui/list.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Text } from "../../ui/text.tsx";
import { RunStatusBadge, SETTLEMENT, SettlementParts } from "./settlement.tsx";
import { useReimbursementsText } from "./text.ts";
import { TotalHeading } from "./total-heading.tsx";

const PAYMENT = graphql(
  `
    query Payment($id: Id!) {
      payment(id: $id) {
        date
        route
        status
        ...SettlementParts
      }
    }
  `,
  [SETTLEMENT],
);

const LINES = graphql(`
  query PaymentLines($id: Id!, $page: PageInput) {
    page: paymentLines(paymentId: $id, page: $page) {
      items {
        id
        kind
        sourceId
        date
        description
        amount
      }
      nextOffset
    }
  }
`);

const SOURCE_SCREENS = {
  expense: "expense",
  reversal: "expense",
  correction: "expense",
  advance: "trip",
  privateCharge: "cardCharge",
} as const;

export default function ReimbursementScreen({ id }: { id: string }): ReactNode {
  const t = useReimbursementsText();
  const format = useFormat();
  const navigator = useNavigator();
  const money = useAccountingMoney();
  const lines = usePagedQuery(LINES, { id });

  return (
    <Loaded query={useApiQuery(PAYMENT, { id })}>
      {({ payment }) => (
        <Screen scroll={false}>
          <List
            query={lines}
            header={<PaymentSummary payment={payment} />}
            empty={{ icon: Banknote, title: t("noLines") }}
            keyOf={(line) => line.id}
            row={({ kind, sourceId, date, description, amount }) => ({
              title: description || t(kind),
              subtitle: `${t(kind)} · ${format.date(date)}`,
              value: money.format(amount),
              ...(kind !== "repayment" && {
                onPress: () => navigator.open(SOURCE_SCREENS[kind], { id: sourceId }),
              }),
            })}
          />
        </Screen>
      )}
    </Loaded>
  );
}

function PaymentSummary({ payment }: ResultOf<typeof PAYMENT>): ReactNode {
  const t = useReimbursementsText();
  const format = useFormat();
  const money = useAccountingMoney();
  const { name, date, route, status, iban, amount, owedAfter } = payment;
  return (
    <>
      <TotalHeading total={amount} caption={`${name} · ${t(route)} · ${format.date(date)}`}>
        {route === "bank" && iban !== null && (
          <Text variant="small" colour="muted">
            {formatIban(iban)}
          </Text>
        )}
        <RunStatusBadge status={status} />
      </TotalHeading>
      {owedAfter > 0 && <Banner message={t("leftOwing", { amount: money.format(owedAfter) })} />}
      {amount !== payment.expenses && <SettlementParts settlement={payment} />}
    </>
  );
}
