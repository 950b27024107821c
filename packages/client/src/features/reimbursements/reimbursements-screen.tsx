import Banknote from "lucide-react-native/icons/banknote";
import type { ReactNode } from "react";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useFormat } from "../../text/use-format.ts";
import { List } from "../../ui/list.tsx";
import { Screen } from "../../ui/screen.tsx";
import { useAccountingMoney } from "../trips/use-accounting-money.ts";
import { OwingBadge } from "./settlement.tsx";
import { useReimbursementsText } from "./text.ts";
import { useMyPayments } from "./use-my-payments.ts";

export default function ReimbursementsScreen(): ReactNode {
  const t = useReimbursementsText();
  const navigator = useNavigator();
  const format = useFormat();
  const money = useAccountingMoney();

  return (
    <Screen scroll={false}>
      <List
        query={useMyPayments()}
        empty={{ icon: Banknote, title: t("none"), message: t("noneHint") }}
        keyOf={({ id }) => id}
        row={({ id, date, route, amount, owedAfter }) => ({
          title: format.date(date),
          subtitle: t(route),
          value: money.format(amount),
          trailing: <OwingBadge owed={owedAfter} />,
          onPress: () => navigator.open("reimbursement", { id }),
        })}
      />
    </Screen>
  );
}
