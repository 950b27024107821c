import type { AllowanceRateInput } from "@hr/rules/trips/allowance";
import BedDouble from "lucide-react-native/icons/bed-double";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { List } from "../../../ui/list.tsx";
import { Actions, Screen } from "../../../ui/screen.tsx";
import { Text } from "../../../ui/text.tsx";
import { RateSheet } from "./rate-sheet.tsx";
import { useAllowancesText } from "./text.ts";

const ALLOWANCE_RATES = graphql(`
  query AllowanceRates($page: PageInput) {
    page: allowanceRates(page: $page) {
      items {
        id
        validFrom
        home
        abroad
      }
      nextOffset
    }
  }
`);

export default function AllowanceRatesScreen(): ReactNode {
  const t = useAllowancesText();
  const format = useFormat();
  const money = useAccountingMoney();
  const rates = usePagedQuery(ALLOWANCE_RATES, {});
  const [editing, setEditing] = useState<{ rate?: AllowanceRateInput } | null>(null);

  return (
    <Screen
      scroll={false}
      footer={
        <Actions>
          <Button icon={Plus} label={t("addRates")} onPress={() => setEditing({})} />
        </Actions>
      }
    >
      <List
        query={rates}
        header={
          <Text variant="small" colour="muted">
            {t("rule")}
          </Text>
        }
        empty={{ icon: BedDouble, title: t("noRates"), message: t("noRatesHint") }}
        keyOf={({ id }) => id}
        row={(rate) => ({
          title: t("from", { day: rate.validFrom }),
          subtitle: `${t("home")} ${money.format(rate.home)} · ${t("abroad")} ${money.format(rate.abroad)}`,
          onPress: () => setEditing({ rate }),
        })}
        columns={[
          { heading: t("validFrom"), cell: ({ validFrom }) => format.date(validFrom) },
          { heading: t("home"), cell: ({ home }) => money.format(home), figure: true },
          { heading: t("abroad"), cell: ({ abroad }) => money.format(abroad), figure: true },
        ]}
      />
      {editing && <RateSheet rate={editing.rate} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
