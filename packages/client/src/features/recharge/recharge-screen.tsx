import type { MinorUnits } from "@hr/rules/money/currency";
import { mentionsRates, type HoursPrice } from "@hr/rules/recharge/hours-price";
import HandCoins from "lucide-react-native/icons/hand-coins";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useSort } from "../../navigation/use-sort.ts";
import { useCan } from "../../session/use-access.ts";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { useFormat } from "../../text/use-format.ts";
import { Badge } from "../../ui/badge.tsx";
import { Segments } from "../../ui/fields/segments.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { List } from "../../ui/list.tsx";
import type { Column } from "../../ui/table.tsx";
import { useRechargeText } from "./text.ts";
import { usePriceText } from "./use-price-text.ts";

const VIEWS = ["unbilled", "billed"] as const;

const UNBILLED = graphql(`
  query UnbilledCustomers($table: TableInput, $page: PageInput) {
    page: unbilledCustomers(table: $table, page: $page) {
      items {
        customerId
        hoursOnly
        customerName
        start
        end
        hoursAmount
        unpricedMinutes
        grandTotal
      }
      nextOffset
      totals {
        rows
        grandTotal
      }
    }
  }
`);

const BILLED = graphql(`
  query BilledStatements($table: TableInput, $page: PageInput) {
    page: billedStatements(table: $table, page: $page) {
      items {
        id
        customerName
        invoiceReference
        hoursOnly
        undo {
          at
        }
        start
        end
        hoursAmount
        unpricedMinutes
        grandTotal
      }
      nextOffset
      totals {
        rows
      }
    }
  }
`);

export default function RechargeScreen({ view = "unbilled" }: { view?: string }): ReactNode {
  const t = useRechargeText();
  const navigator = useNavigator();
  const options = VIEWS.map((value) => ({ value, label: t(value) }));
  const bills = useCan("recharge.bill");
  const views = bills && (
    <Segments
      label={t("show")}
      options={options}
      value={view}
      onChange={(chosen) => navigator.setParams({ view: chosen, sort: undefined })}
    />
  );
  return (
    <Screen width="wide" scroll={false}>
      {view === "billed" ? <BilledList views={views} /> : <UnbilledList views={views} />}
    </Screen>
  );
}

interface Heading extends HoursPrice {
  grandTotal: MinorUnits;
  hoursOnly: boolean;
}

function hasAmount({ hoursOnly, hoursAmount }: Heading): boolean {
  return !hoursOnly || hoursAmount !== null;
}

function useAmountText(): (heading: Heading) => string {
  const t = useRechargeText();
  const money = useAccountingMoney();
  return (heading) => {
    if (hasAmount(heading)) return money.format(heading.grandTotal);
    return t(mentionsRates(heading) ? "noRate" : "hoursOnly");
  };
}

function useAmountColumn(): Column<Heading> {
  const t = useRechargeText();
  const money = useAccountingMoney();
  const amountText = useAmountText();
  return {
    heading: t("amount"),
    figure: true,
    cell: amountText,
    exported: (heading) => (hasAmount(heading) ? money.toCell(heading.grandTotal) : amountText(heading)),
  };
}

function UnbilledList({ views }: { views: ReactNode }): ReactNode {
  const t = useRechargeText();
  const { period } = useFormat();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  const price = usePriceText();
  const amountText = useAmountText();
  const amountColumn = useAmountColumn();
  const sort = useSort<"unbilledCustomers">("customerName");
  const customers = usePagedQuery(UNBILLED, { table: sort.table });
  const totals = customers.firstAnswer?.page.totals;
  const noteOf = ({ unpricedMinutes }: Heading): string | null => price.missing(unpricedMinutes);
  return (
    <List
      query={customers}
      filters={views}
      rowCount={totals?.rows}
      exported={{ name: t("unbilled"), loadAll: customers.loadAll }}
      empty={{ icon: HandCoins, title: t("nothingToBill"), message: t("nothingToBillHint") }}
      keyOf={({ customerId }) => customerId}
      row={({ customerId, customerName, start, end, ...heading }) => ({
        title: customerName,
        subtitle: [period({ start, end }), noteOf(heading)].filter(Boolean).join(" · "),
        value: amountText(heading),
        onPress: () => navigator.open("draftStatement", { customerId, start, end }),
      })}
      columns={[
        { heading: t("customer"), cell: ({ customerName }) => customerName, sorting: sort.by("customerName") },
        { heading: t("period"), cell: period, sorting: sort.by("start") },
        ...(customers.data?.some(noteOf) ? [{ heading: t("note"), cell: noteOf }] : []),
        {
          ...amountColumn,
          total: totals?.grandTotal ? money.format(totals.grandTotal) : undefined,
          sorting: sort.byLargest("grandTotal"),
        },
      ]}
    />
  );
}

function BilledList({ views }: { views: ReactNode }): ReactNode {
  const amountColumn = useAmountColumn();
  const sort = useSort<"billedStatements">();
  const statements = usePagedQuery(BILLED, { table: sort.table });
  const t = useRechargeText();
  const { period } = useFormat();
  const amountText = useAmountText();
  const navigator = useNavigator();
  return (
    <List
      query={statements}
      filters={views}
      rowCount={statements.firstAnswer?.page.totals?.rows}
      exported={{ name: t("billed"), loadAll: statements.loadAll }}
      empty={{ icon: HandCoins, title: t("nothingBilled") }}
      keyOf={({ id }) => id}
      row={(statement) => ({
        title: statement.customerName,
        subtitle: `${t("invoice", { reference: statement.invoiceReference })} · ${period(statement)}`,
        value: amountText(statement),
        trailing: statement.undo && <Badge label={t("undone")} />,
        onPress: () => navigator.open("billedStatement", { id: statement.id }),
      })}
      columns={[
        {
          heading: t("customer"),
          cell: ({ customerName }) => customerName,
          share: 2,
          sorting: sort.by("customerName"),
        },
        {
          heading: t("invoiceReference"),
          cell: ({ invoiceReference }) => invoiceReference,
          share: 1.5,
          sorting: sort.by("invoiceReference"),
        },
        { heading: t("period"), cell: period, share: 2, sorting: sort.byLargest("start") },
        {
          heading: t("note"),
          cell: ({ undo }) => undo && <Badge label={t("undone")} />,
          exported: ({ undo }) => undo && t("undone"),
        },
        { ...amountColumn, sorting: sort.byLargest("grandTotal") },
      ]}
    />
  );
}
