import Banknote from "lucide-react-native/icons/banknote";
import type { ReactNode } from "react";
import type { Paged } from "../../../api/use-paged-query.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { List } from "../../../ui/list.tsx";
import { OwingBadge, type Payee } from "../settlement.tsx";
import { useReimbursementsText } from "../text.ts";
import { useRunsText } from "./text.ts";

interface Props<Item> {
  query: Paged<Item>;
  header: ReactNode;
  /** For someone who is to be paid and has no IBAN in use. */
  ibanBadge?: (payee: Item) => ReactNode;
  onPress: (payee: Item) => void;
}

export function PayeeList<Item extends Payee>({ query, header, ibanBadge, onPress }: Props<Item>): ReactNode {
  const t = useRunsText();
  const words = useReimbursementsText();
  const money = useAccountingMoney();
  const unlessZero = (amount: number): string => (amount === 0 ? "–" : money.format(amount));

  function badgeOf(payee: Item): ReactNode {
    if (ibanBadge && payee.amount > 0 && !payee.iban) return ibanBadge(payee);
    return <OwingBadge owed={payee.owedAfter} />;
  }

  return (
    <List
      query={query}
      header={header}
      empty={{ icon: Banknote, title: t("nothingDue"), message: t("nothingDueHint") }}
      keyOf={({ memberId }) => memberId}
      row={(payee) => ({
        title: payee.name,
        subtitle: payee.advances < 0 ? `${words("advances")} ${money.format(payee.advances)}` : null,
        value: money.format(payee.amount),
        trailing: badgeOf(payee),
        onPress: () => onPress(payee),
      })}
      columns={[
        { heading: t("person"), cell: ({ name }) => name, share: 2 },
        { heading: t("note"), cell: badgeOf, share: 2 },
        { heading: words("expenses"), cell: ({ expenses }) => unlessZero(expenses), figure: true },
        { heading: words("advances"), cell: ({ advances }) => unlessZero(advances), figure: true },
        {
          heading: t("adjustments"),
          cell: ({ corrections, repayments, privateCharges, owedBefore }) =>
            unlessZero(corrections + repayments + privateCharges - owedBefore),
          figure: true,
        },
        { heading: t("amount"), cell: ({ amount }) => money.format(amount), figure: true },
      ]}
    />
  );
}
