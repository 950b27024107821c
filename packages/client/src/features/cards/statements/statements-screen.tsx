import CreditCard from "lucide-react-native/icons/credit-card";
import Upload from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { useExpenseText } from "../../expenses/text.ts";
import { ChargeList } from "../charges/charge-list.tsx";
import { CHARGE } from "../charges/queries.ts";
import { useCardsText } from "../text.ts";
import { CARD_STATEMENT, ProgressBadge, type CardStatement } from "./statement.tsx";
import { useCardStatementText } from "./text.ts";

const STATEMENTS = graphql(
  `
    query CardStatements($page: PageInput) {
      page: cardStatements(page: $page) {
        items {
          ...CardStatementFacts
        }
        nextOffset
      }
    }
  `,
  [CARD_STATEMENT],
);

const CHARGES_TO_CHECK = graphql(
  `
    query ChargesToCheck($page: PageInput) {
      page: chargesToCheck(page: $page) {
        items {
          ...ChargeOutline
        }
        nextOffset
      }
    }
  `,
  [CHARGE],
);

export default function StatementsScreen({ view = "statements" }: { view?: string }): ReactNode {
  const t = useCardStatementText();
  const words = useCardsText();
  const navigator = useNavigator();
  const toCheck = usePagedQuery(CHARGES_TO_CHECK, {});

  const views = (
    <Segments
      label={t("show")}
      options={[
        { value: "statements", label: t("statements") },
        { value: "toCheck", label: t("toCheck"), count: toCheck.data?.length },
      ]}
      value={view}
      onChange={(chosen) => navigator.setParams({ view: chosen })}
    />
  );
  const footer = (
    <Actions>
      <Button kind="secondary" label={words("cards")} onPress={() => navigator.open("companyCards")} />
      <Button icon={Upload} label={t("import")} onPress={() => navigator.open("importCardStatement")} />
    </Actions>
  );

  return (
    <Screen width="wide" scroll={false} footer={footer}>
      {view === "toCheck" ? (
        <ChargeList query={toCheck} header={views} empty={{ title: t("nothingToCheck") }} />
      ) : (
        <StatementList header={views} />
      )}
    </Screen>
  );
}

function StatementList({ header }: { header: ReactNode }): ReactNode {
  const t = useCardStatementText();
  const words = useCardsText();
  const expenseWords = useExpenseText();
  const format = useFormat();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  const whose = ({ holders, holderName }: CardStatement): string =>
    holders > 1 ? t("holders", { count: holders }) : holderName;

  return (
    <List
      query={usePagedQuery(STATEMENTS, {})}
      header={header}
      empty={{ icon: CreditCard, title: t("none"), message: t("noneHint") }}
      keyOf={({ id }) => id}
      row={(statement) => ({
        title: format.period(statement),
        subtitle: whose(statement),
        value: money.format(statement.total),
        trailing: <ProgressBadge statement={statement} />,
        onPress: () => navigator.open("cardStatement", { id: statement.id }),
      })}
      columns={[
        { heading: t("period"), cell: (statement) => format.period(statement), share: 3 },
        { heading: words("holder"), cell: whose, share: 2 },
        { heading: t("imported"), cell: ({ importedAt }) => format.moment(importedAt), share: 3 },
        { heading: expenseWords("status"), cell: (statement) => <ProgressBadge statement={statement} />, share: 2 },
        { heading: t("unexplained"), cell: ({ unexplained }) => money.format(unexplained), share: 2, figure: true },
        { heading: t("total"), cell: ({ total }) => money.format(total), share: 2, figure: true },
      ]}
    />
  );
}
