import Banknote from "lucide-react-native/icons/banknote";
import type { ReactNode } from "react";
import type { Sort } from "../../../navigation/use-sort.ts";
import { useArea } from "../../../session/use-access.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { Badge } from "../../../ui/badge.tsx";
import { List, type ListProps } from "../../../ui/list.tsx";
import type { Column } from "../../../ui/table.tsx";
import { useColumnKinds } from "../../../ui/tables/use-column-kinds.ts";
import type { Payee } from "../settlement.tsx";
import { useReimbursementsText } from "../text.ts";
import type { Note } from "./iban-badge.tsx";
import type { PagedPayees } from "./queries.ts";
import { useRunsText } from "./text.ts";

interface Props<Item> extends Pick<ListProps<Item>, "header" | "filters"> {
  exportName: string;
  query: PagedPayees<Item>;
  sort: Sort<"payments">;
  /** For someone who is to be paid and has no IBAN in use. */
  ibanNote?: (payee: Item) => Note;
  onPress: (payee: Item) => void;
}

function adjustmentsOf({
  corrections,
  repayments,
  privateCharges,
  owedBefore,
}: Pick<Payee, "corrections" | "repayments" | "privateCharges" | "owedBefore">): number {
  return corrections + repayments + privateCharges - owedBefore;
}

export function PayeeList<Item extends Payee>({
  query,
  sort,
  ibanNote,
  onPress,
  exportName,
  ...list
}: Props<Item>): ReactNode {
  const t = useRunsText();
  const words = useReimbursementsText();
  const money = useAccountingMoney();
  const kinds = useColumnKinds();
  const totals = query.firstAnswer?.page.totals ?? undefined;
  const hasAdvances = useArea("trips") || Boolean(totals?.advances);

  function noteOf(payee: Item): Note | null {
    if (ibanNote && payee.amount > 0 && !payee.iban) return ibanNote(payee);
    if (payee.owedAfter === 0) return null;
    return { tone: "warning", label: words("toPayBack", { amount: money.format(payee.owedAfter) }) };
  }

  function badgeOf(payee: Item): ReactNode {
    const note = noteOf(payee);
    return note && <Badge {...note} />;
  }

  function part(heading: string, amountOf: (payee: Item) => number, total = 0): Column<Item> {
    const unlessZero = (amount: number): string => (amount === 0 ? "–" : money.format(amount));
    return {
      heading,
      figure: true,
      cell: (payee) => unlessZero(amountOf(payee)),
      exported: (payee) => money.toCell(amountOf(payee)),
      total: unlessZero(total),
    };
  }

  const advancesColumn = {
    ...part(words("advances"), ({ advances }) => advances, totals?.advances),
    sorting: sort.by("advances"),
  };

  return (
    <List
      {...list}
      query={query}
      exported={{ name: exportName, loadAll: query.loadAll }}
      rowCount={totals?.rows}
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
        { heading: t("person"), cell: ({ name }) => name, share: 2, sorting: sort.by("name") },
        { heading: t("note"), cell: badgeOf, exported: (payee) => noteOf(payee)?.label ?? null, share: 2 },
        {
          ...part(words("expenses"), ({ expenses }) => expenses, totals?.expenses),
          sorting: sort.byLargest("expenses"),
        },
        ...(hasAdvances ? [advancesColumn] : []),
        part(t("adjustments"), adjustmentsOf, totals && adjustmentsOf(totals)),
        kinds.money("amount", { heading: t("amount"), total: totals?.amount, sorting: sort.byLargest("amount") }),
      ]}
    />
  );
}
