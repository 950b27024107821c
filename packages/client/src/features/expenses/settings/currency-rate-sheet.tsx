import { monthOf, periodOfMonth } from "@hr/rules/calendar/dates";
import { currencyRateInput, type CurrencyRateInput } from "@hr/rules/expenses/settings";
import { parseInput } from "@hr/rules/input/parse-input";
import { toTypedNumber, type Decimal } from "@hr/rules/input/typed-number";
import { isUnlikelyRate } from "@hr/rules/money/rate-slips";
import { formatRate, parseTypedRate } from "@hr/rules/money/rates";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { SettingSheet, type SettingSheetProps } from "../../../forms/setting-list.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useQuestionFirst } from "../../../forms/use-question-first.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useLocale } from "../../../text/locale.ts";
import { useRegions } from "../../organisation/use-regions.ts";
import { RateDoubt } from "../rate-doubt.tsx";
import { useExpenseText } from "../text.ts";
import { useExpenseOptions } from "../use-expense-options.ts";
import { useSettingsText } from "./text.ts";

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

/** The bank's latest, or else the company's own. */
function useUsualRate(currency: string): Decimal | null {
  const rates = useExpenseOptions().data?.currencyRates.filter((rate) => rate.currency === currency) ?? [];
  return (rates.find(({ source }) => source === "centralBank") ?? rates[0])?.rate ?? null;
}

export function CurrencyRateSheet({ item, onClose }: SettingSheetProps<CurrencyRateInput & { id: string }>): ReactNode {
  const t = useSettingsText();
  const words = useExpenseText();
  const locale = useLocale().tag;
  const { currency } = useWorkplace().organisation;
  const currencies = useRegions().data?.currencies ?? [];
  const month = periodOfMonth(monthOf(useToday()));
  const saveRate = useApiMutation(SAVE_RATE);
  const deleteRate = useApiMutation(DELETE_RATE);
  const form = useEditForm({
    initial: { currency: "", date: month.start, ...item, rate: toTypedNumber(item?.rate ?? "", locale) },
    isNew: !item,
    async save(values, revision) {
      const entered = { ...values, rate: parseTypedRate(values.rate, { field: "rate", locale }) };
      await saveRate({ input: parseInput(currencyRateInput, entered) }, revision);
      onClose();
    },
  });

  const typed = orRefusal(() => parseTypedRate(form.values.rate, { field: "rate", locale }));
  const rate = typed instanceof Refusal ? null : typed;
  const known = useUsualRate(form.values.currency);
  const question =
    rate !== null && known !== null && isUnlikelyRate(rate, known)
      ? {
          title: t("isRateRight", { foreign: form.values.currency, rate: formatRate(rate, locale), currency }),
          message: words("unlikelyRate", { known: formatRate(known, locale) }),
          action: t("rateIsRight"),
        }
      : null;
  const asking = useQuestionFirst(form, question);

  return (
    <SettingSheet
      form={asking}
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
      {rate !== null && form.values.currency !== "" && (
        <RateDoubt
          currency={form.values.currency}
          rate={rate}
          known={known}
          onCorrect={(corrected) => form.set("rate", corrected)}
        />
      )}
      <form.Field name="date">{(field) => <field.Date label={t("validFrom")} />}</form.Field>
    </SettingSheet>
  );
}
