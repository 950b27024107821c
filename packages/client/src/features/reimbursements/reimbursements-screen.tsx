import Banknote from "lucide-react-native/icons/banknote";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { useFormat } from "../../text/use-format.ts";
import { Screen } from "../../ui/layout/screen.tsx";
import { List } from "../../ui/list.tsx";
import { OwingBanner } from "./settlement.tsx";
import { useReimbursementsText } from "./text.ts";
import { useMyPayments } from "./use-my-payments.ts";

const MY_DEBT = graphql(`
  query MyDebt {
    myDebt
  }
`);

export default function ReimbursementsScreen(): ReactNode {
  const t = useReimbursementsText();
  const navigator = useNavigator();
  const format = useFormat();
  const money = useAccountingMoney();
  const owed = useApiQuery(MY_DEBT, {}).data?.myDebt ?? 0;

  return (
    <Screen scroll={false}>
      <List
        query={useMyPayments()}
        header={owed > 0 && <OwingBanner owed={owed} />}
        empty={{ icon: Banknote, title: t("none"), message: t("noneHint") }}
        keyOf={({ id }) => id}
        row={({ id, date, route, amount }) => ({
          title: format.date(date),
          subtitle: t(route),
          value: money.format(amount),
          onPress: () => navigator.open("reimbursement", { id }),
        })}
      />
    </Screen>
  );
}
