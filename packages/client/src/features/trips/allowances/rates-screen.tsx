import BedDouble from "lucide-react-native/icons/bed-double";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { SettingList } from "../../../forms/setting-list.tsx";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { FieldNote } from "../../../ui/fields/field.tsx";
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

  return (
    <SettingList
      query={usePagedQuery(ALLOWANCE_RATES, {})}
      header={<FieldNote hint={t("rule")} />}
      empty={{ icon: BedDouble, title: t("noRates"), message: t("noRatesHint") }}
      addLabel={t("addRates")}
      keyOf={({ id }) => id}
      row={(rate) => ({
        title: t("from", { day: rate.validFrom }),
        subtitle: `${t("home")} ${money.format(rate.home)} · ${t("abroad")} ${money.format(rate.abroad)}`,
      })}
      columns={[
        { heading: t("validFrom"), cell: ({ validFrom }) => format.date(validFrom) },
        { heading: t("home"), cell: ({ home }) => money.format(home), figure: true },
        { heading: t("abroad"), cell: ({ abroad }) => money.format(abroad), figure: true },
      ]}
      sheet={(props) => <RateSheet {...props} />}
    />
  );
}
