import { useState, type ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { useRegions } from "../../organisation/use-regions.ts";
import { ChargeRow } from "../charge-row.tsx";
import { RateDoubt } from "../rate-doubt.tsx";
import { useExpenseText } from "../text.ts";
import type { ExpenseOptions } from "../use-expense-options.ts";
import { JourneyFields } from "./journey-fields.tsx";
import { Conversion, MileageAmount } from "./price-preview.tsx";
import { useFormText } from "./text.ts";
import type { Preview } from "./use-preview.ts";
import type { ExpenseForm } from "./values.ts";

const MAX_CATEGORIES_IN_SIGHT = 8;

export interface FieldsProps {
  form: ExpenseForm;
  preview: Preview;
  options: ExpenseOptions;
}

/** The category, and the amount or journey that it asks for. */
export function CostFields(props: FieldsProps): ReactNode {
  const { form, preview, options } = props;
  return (
    <>
      <CategoryField {...props} />
      {preview.facts.category?.kind === "mileage" ? (
        <>
          <JourneyFields form={form} options={options} />
          <MileageAmount facts={preview.facts} />
        </>
      ) : (
        <AmountFields {...props} />
      )}
    </>
  );
}

function CategoryField({ form, preview, options }: FieldsProps): ReactNode {
  const t = useExpenseText();
  // The first choice leads, so that it is in view on a narrow screen.
  const [firstId] = useState(form.values.categoryId);
  const choices = [
    ...options.categories.filter(({ id }) => id === firstId),
    ...options.categories.filter(
      ({ id, active, kind }) =>
        id !== firstId && active && (kind === "purchase" || (kind === "mileage" && !preview.facts.charge)),
    ),
  ].map(({ id, name }) => ({ value: id, label: name }));

  return (
    <form.Field name="categoryId">
      {(field) =>
        choices.length <= MAX_CATEGORIES_IN_SIGHT ? (
          <field.Segments label={t("category")} options={choices} />
        ) : (
          <field.Select label={t("category")} options={choices} />
        )
      }
    </form.Field>
  );
}

function AmountFields({ form, preview, options }: FieldsProps): ReactNode {
  const t = useFormText();
  const words = useExpenseText();
  const navigator = useNavigator();
  const { currency } = form.values;
  const { accountingCurrency } = options;
  const names = new Map(useRegions().data?.currencies.map(({ value, label }) => [value, label]));
  const usedFirst = new Set([
    accountingCurrency,
    currency,
    ...options.expenses.map((expense) => expense.currency),
    ...names.keys(),
  ]);
  const currencies = [...usedFirst].map((code) => ({ value: code, label: code, detail: names.get(code) }));
  const { rateOverride, tableRate, charge } = preview.facts;

  function forgetOwnRate({ value }: { value: string }): void {
    if (value !== currency) form.set("rateOverride", "");
  }

  // The charge's screen can delete this draft or change its amount, so the form does not stay open behind it.
  if (charge)
    return <ChargeRow expense={preview.facts} onPress={() => navigator.replace("cardCharge", { id: charge.id })} />;

  return (
    <>
      <Inline align="flex-start" gap="m">
        <Stack grow>
          <form.Field name="amount">{(field) => <field.Text kind="decimal" label={words("amount")} />}</form.Field>
        </Stack>
        <form.Field name="currency" listeners={{ onChange: forgetOwnRate }}>
          {(field) => <field.Select label={words("currency")} options={currencies} />}
        </form.Field>
      </Inline>
      {preview.isForeign && (
        <>
          <Conversion preview={preview} />
          <form.Field name="rateOverride">
            {(field) => (
              <field.Text kind="decimal" label={words("rate")} hint={t("rateHint", { currency, accountingCurrency })} />
            )}
          </form.Field>
          {rateOverride !== null && (
            <RateDoubt
              currency={currency}
              rate={rateOverride}
              known={tableRate}
              onCorrect={(rate) => form.set("rateOverride", rate)}
            />
          )}
        </>
      )}
    </>
  );
}

export function MerchantAndDate({ form, preview }: FieldsProps): ReactNode {
  const t = useExpenseText();
  return (
    <>
      {preview.facts.category?.kind !== "mileage" && (
        <form.Field name="merchant">{(field) => <field.Text kind="name" label={t("merchant")} />}</form.Field>
      )}
      <form.Field name="date">{(field) => <field.Date label={t("date")} />}</form.Field>
    </>
  );
}
