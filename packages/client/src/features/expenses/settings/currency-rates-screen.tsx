import { monthOf, periodOfMonth } from "@hr/rules/calendar/dates";
import { currencyRateInput } from "@hr/rules/expenses/settings";
import { parseInput } from "@hr/rules/input/parse-input";
import { toTypedNumber } from "@hr/rules/input/typed-number";
import { formatRate, parseTypedRate } from "@hr/rules/money/rates";
import type { ResultOf } from "gql.tada";
import Coins from "lucide-react-native/icons/coins";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { SettingList, SettingSheet, type SettingSheetProps } from "../../../forms/setting-list.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useLocale } from "../../../text/locale.ts";
import { useRegions } from "../../organisation/use-regions.ts";
import { useExpenseText } from "../text.ts";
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

const SAVE_RATE = graphql(`
  mutation SaveCurrencyRate($input: CurrencyRateInput!) {
    saveCurrencyRate(input: $input)
  }
`);

const DELETE_RATE = graphql(`
  mutation DeleteCurrencyRate($id: Id!) {
    deleteCurrencyRate(id: $id)
  }
`);

type Rate = ResultOf<typeof CURRENCY_RATES>["page"]["items"][number];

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
      sheet={(props) => <RateSheet {...props} />}
    />
  );
}

function RateSheet({ item, onClose }: SettingSheetProps<Rate>): ReactNode {
  const t = useSettingsText();
  const words = useExpenseText();
  const locale = useLocale().tag;
  const { currency } = useWorkplace().organisation;
  const currencies = useRegions().data?.currencies ?? [];
  const month = periodOfMonth(monthOf(useToday()));
  const saveRate = useApiMutation(SAVE_RATE);
  const deleteRate = useApiMutation(DELETE_RATE);
  const form = useForm({
    initial: { currency: "", date: month.start, ...item, rate: toTypedNumber(item?.rate ?? "", locale) },
    async save(values) {
      const rate = parseTypedRate(values.rate, { field: "rate", locale });
      await saveRate({ input: parseInput(currencyRateInput, { ...values, rate }) });
      onClose();
    },
  });

  return (
    <SettingSheet
      form={form}
      title={t("currencyRate")}
      onClose={onClose}
      item={item}
      onDelete={({ id }) => deleteRate({ id })}
    >
      <form.Field name="currency">
        {(field) => <field.Select label={words("currency")} options={currencies} />}
      </form.Field>
      <form.Field name="rate">
        {(field) => <field.Text kind="decimal" label={t("valueOfOne", { currency })} />}
      </form.Field>
      <form.Field name="date">{(field) => <field.Date label={t("validFrom")} />}</form.Field>
    </SettingSheet>
  );
}
