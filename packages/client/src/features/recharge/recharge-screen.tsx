import HandCoins from "lucide-react-native/icons/hand-coins";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useCan } from "../../session/use-access.ts";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { useFormat } from "../../text/use-format.ts";
import { Badge } from "../../ui/badge.tsx";
import { Segments } from "../../ui/fields/segments.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { List } from "../../ui/list.tsx";
import { useRechargeText } from "./text.ts";

const VIEWS = ["unbilled", "billed"] as const;

const UNBILLED = graphql(`
  query UnbilledCustomers($page: PageInput) {
    page: unbilledCustomers(page: $page) {
      items {
        customerId
        hoursOnly
        customerName
        start
        end
        total
      }
      nextOffset
    }
  }
`);

const BILLED = graphql(`
  query BilledStatements($page: PageInput) {
    page: billedStatements(page: $page) {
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
        total
      }
      nextOffset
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
      onChange={(chosen) => navigator.setParams({ view: chosen })}
    />
  );
  return (
    <Screen scroll={false}>
      {view === "billed" ? <BilledList header={views} /> : <UnbilledList header={views} />}
    </Screen>
  );
}

function UnbilledList({ header }: { header: ReactNode }): ReactNode {
  const t = useRechargeText();
  const { period } = useFormat();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  return (
    <List
      query={usePagedQuery(UNBILLED, {})}
      header={header}
      empty={{ icon: HandCoins, title: t("nothingToBill"), message: t("nothingToBillHint") }}
      keyOf={({ customerId }) => customerId}
      row={({ customerName, total, hoursOnly, ...scope }) => ({
        title: customerName,
        subtitle: period(scope),
        value: hoursOnly ? t("hoursOnly") : money.format(total),
        onPress: () => navigator.open("draftStatement", scope),
      })}
    />
  );
}

function BilledList({ header }: { header: ReactNode }): ReactNode {
  const statements = usePagedQuery(BILLED, {});
  const t = useRechargeText();
  const { period } = useFormat();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  return (
    <List
      query={statements}
      header={header}
      empty={{ icon: HandCoins, title: t("nothingBilled") }}
      keyOf={({ id }) => id}
      row={(statement) => ({
        title: statement.customerName,
        subtitle: `${t("invoice", { reference: statement.invoiceReference })} · ${period(statement)}`,
        value: statement.hoursOnly ? t("hoursOnly") : money.format(statement.total),
        trailing: statement.undo && <Badge label={t("undone")} />,
        onPress: () => navigator.open("billedStatement", { id: statement.id }),
      })}
    />
  );
}
