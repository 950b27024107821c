import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { MainFigure } from "../../../ui/main-figure.tsx";
import { Text } from "../../../ui/text.tsx";
import { ReasonSheet } from "../../expenses/corrections/reason-sheet.tsx";
import { ChargeList } from "../charges/charge-list.tsx";
import { CHARGE } from "../charges/queries.ts";
import { CARD_STATEMENT, ProgressBadge } from "./statement.tsx";
import { useCardStatementText } from "./text.ts";

const STATEMENT = graphql(
  `
    query CardStatement($id: Id!) {
      statement: cardStatement(id: $id) {
        ...CardStatementFacts
      }
    }
  `,
  [CARD_STATEMENT],
);

const CHARGES = graphql(
  `
    query ChargesOfStatement($id: Id!, $search: String!, $page: PageInput) {
      page: chargesOfStatement(id: $id, search: $search, page: $page) {
        items {
          ...ChargeOutline
        }
        nextOffset
      }
    }
  `,
  [CHARGE],
);

const DELETE_STATEMENT = graphql(`
  mutation DeleteCardStatement($id: Id!, $reason: String!) {
    deleteCardStatement(id: $id, reason: $reason)
  }
`);

export default function StatementScreen({ id }: { id: string }): ReactNode {
  const t = useCardStatementText();
  const common = useCommonText();
  const format = useFormat();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  const deleteStatement = useApiMutation(DELETE_STATEMENT);
  const [search, setSearch] = useState("");
  const [deleting, setDeleting] = useState(false);
  const charges = usePagedQuery(CHARGES, { id, search });

  return (
    <Loaded query={useApiQuery(STATEMENT, { id })}>
      {({ statement }) => (
        <Screen width="wide" scroll={false}>
          <Header
            title={format.period(statement)}
            actions={[{ icon: Trash, label: t("delete"), onPress: () => setDeleting(true) }]}
          />
          <ChargeList
            query={charges}
            header={
              <>
                <MainFigure label={t("unexplained")} value={money.format(statement.unexplained)} />
                <Inline wrap>
                  <ProgressBadge statement={statement} />
                  <Text variant="small" colour="muted">
                    {t("summary", { count: statement.charges, total: money.format(statement.total) })}
                  </Text>
                </Inline>
                <SearchField value={search} onChange={setSearch} />
              </>
            }
            empty={{ title: common("noMatch") }}
          />
          {deleting && (
            <ReasonSheet
              title={t("delete")}
              message={t("deleteHint")}
              onConfirm={(reason) => deleteStatement({ id, reason }).then(navigator.back)}
              onClose={() => setDeleting(false)}
            />
          )}
        </Screen>
      )}
    </Loaded>
  );
}
