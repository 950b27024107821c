import { cardName } from "@hr/rules/cards/card";
import CreditCard from "lucide-react-native/icons/credit-card";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import type { EmptyStateProps } from "../../../ui/empty-state.tsx";
import { List, type ListProps } from "../../../ui/list.tsx";
import { useExpenseText } from "../../expenses/text.ts";
import { useCardsText } from "../text.ts";
import { ChargeBadge } from "./charge-badge.tsx";
import type { Charge } from "./queries.ts";

interface Props extends Pick<ListProps<Charge>, "query" | "header"> {
  empty: Omit<EmptyStateProps, "icon">;
}

export function ChargeList({ empty, ...list }: Props): ReactNode {
  const words = useCardsText();
  const expenseWords = useExpenseText();
  const format = useFormat();
  const navigator = useNavigator();
  const { member } = useWorkplace();
  const billed = ({ amount, currency }: Charge): string => format.money(amount, currency);

  return (
    <List
      {...list}
      empty={{ icon: CreditCard, ...empty }}
      keyOf={({ id }) => id}
      row={(charge) => ({
        title: charge.merchant,
        subtitle: `${format.date(charge.date, "dayAndMonth")} · ${charge.memberId === member.id ? cardName(charge) : charge.holderName}`,
        value: billed(charge),
        trailing: <ChargeBadge state={charge.state} />,
        onPress: () => navigator.open("cardCharge", { id: charge.id }),
      })}
      columns={[
        { heading: expenseWords("date"), cell: ({ date }) => format.date(date), share: 2 },
        { heading: expenseWords("merchant"), cell: ({ merchant }) => merchant, share: 5 },
        { heading: words("holder"), cell: ({ holderName }) => holderName, share: 3 },
        { heading: words("card"), cell: cardName, share: 2 },
        { heading: expenseWords("status"), cell: ({ state }) => <ChargeBadge state={state} />, share: 2 },
        { heading: expenseWords("amount"), cell: billed, share: 2, figure: true },
      ]}
    />
  );
}
