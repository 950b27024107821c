import { formatRate } from "@hr/rules/money/rates";
import Coins from "lucide-react-native/icons/coins";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { SettingList } from "../../../forms/setting-list.tsx";
import { useWorkplace } from "../../../session/session-context.ts";
import { useLocale } from "../../../text/locale.ts";
import { CurrencyRateSheet } from "./currency-rate-sheet.tsx";
import { RateFeed } from "./rate-feed.tsx";
import { useSettingsText } from "./text.ts";

const CURRENCY_RATES = graphql(`
  query CurrencyRates($page: PageInput) {
    page: currencyRates(page: $page) {
      items {
        id
        currency
        rate
        date
      }
      nextOffset
    }
  }
`);

export default function CurrencyRatesScreen(): ReactNode {
  const t = useSettingsText();
  const { tag } = useLocale();
  const { organisation } = useWorkplace();
  return (
    <SettingList
      query={usePagedQuery(CURRENCY_RATES, {})}
      header={<RateFeed />}
      empty={{ icon: Coins, title: t("noCurrencyRates") }}
      addLabel={t("addRate")}
      keyOf={({ id }) => id}
      row={({ currency, rate, date }) => ({
        title: `1 ${currency}`,
        subtitle: t("since", { date }),
        value: `${formatRate(rate, tag)} ${organisation.currency}`,
      })}
      sheet={(props) => <CurrencyRateSheet {...props} />}
    />
  );
}
