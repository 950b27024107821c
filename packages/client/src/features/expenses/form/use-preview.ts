import { withoutHiddenFields, type ExpenseFacts } from "@hr/rules/expenses/expense";
import { isEditable } from "@hr/rules/expenses/lifecycle";
import { chargeAfterEdit, frozenRates, priceOf, ratesFor } from "@hr/rules/expenses/price";
import { withSignOfAmount } from "@hr/rules/expenses/refunds";
import { checkDate, dateField } from "@hr/rules/input/fields";
import { toTypedMoney } from "@hr/rules/money/typed-money";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useLocale } from "../../../text/locale.ts";
import { choiceOf } from "../../../ui/fields/lookup-field.tsx";
import type { Expense } from "../expense.ts";
import type { ExpenseOptions } from "../use-expense-options.ts";
import { NO_FIGURES, readFigures, type ExpenseValues, type Figures } from "./values.ts";

const EXCHANGE_RATE = graphql(`
  query ExchangeRate($currency: String!, $date: Date!) {
    exchangeRate(currency: $currency, date: $date)
  }
`);

export interface Preview {
  /** The expense so far. While there is a fault, it lacks its figures. */
  facts: ExpenseFacts;
  /** What keeps it from being saved. */
  fault: Refusal | null;
  isForeign: boolean;
  /** False while only the device's copy of the newest rates has been asked. */
  isRateKnown: boolean;
}

export function customerOfProject(
  { projects }: ExpenseOptions,
  project: ExpenseFacts["project"],
): ExpenseFacts["customer"] {
  const { customerId, customerName } = projects.find(({ id }) => id === project?.id) ?? {};
  return choiceOf(customerId, customerName);
}

/** A project's customer wins, but a submitted expense stays with its own when its project moves to another. */
function customerOf(
  { project, customer }: ExpenseValues,
  options: ExpenseOptions,
  stored: Expense | undefined,
): ExpenseFacts["customer"] {
  const projectsCustomer = customerOfProject(options, project);
  if (!projectsCustomer) return customer;
  const keepsProject = stored !== undefined && !isEditable(stored) && stored.project?.id === project?.id;
  return keepsProject ? (stored.customer ?? projectsCustomer) : projectsCustomer;
}

/** A card's charge sets the money, also when it arrives while the form is open. */
function withCharge(values: ExpenseValues, stored: Expense | undefined, locale: string): ExpenseValues {
  if (!stored?.charge) return values;
  const { amount, currency, paidBy } = stored;
  return { ...values, amount: toTypedMoney(amount, currency, locale), currency, paidBy, rateOverride: "" };
}

/** Reads and prices the form as it is typed, by the rules that the server applies. */
export function usePreview(typedValues: ExpenseValues, options: ExpenseOptions, stored: Expense | undefined): Preview {
  const { accountingCurrency } = options;
  const locale = useLocale().tag;
  const today = useToday();
  const values = withCharge(typedValues, stored, locale);
  const date = dateField.safeParse(values.date).data ?? today;
  const category = options.categories.find(({ id }) => id === values.categoryId) ?? null;
  const isMileage = category?.kind === "mileage";
  const currency = isMileage ? accountingCurrency : values.currency;
  const isForeign = currency !== accountingCurrency;
  const { data: serverRate } = useApiQuery(EXCHANGE_RATE, { currency, date }, { enabled: isForeign });

  const customer = customerOf(values, options, stored);

  function previewOf(figures: Figures, fault: Refusal | null): Preview {
    const trip = [...options.trips, stored?.trip].find((candidate) => candidate?.id === values.tripId) ?? null;
    const entered = withoutHiddenFields(withSignOfAmount({ ...values, ...figures, date, category, customer, trip }), {
      isMileage,
      accountingCurrency,
    });
    const rates = {
      ...ratesFor(entered, options),
      ...(serverRate && { tableRate: serverRate.exchangeRate }),
      ...(stored && !isEditable(stored) && frozenRates(stored, entered)),
    };
    const charged = { ...entered, charge: chargeAfterEdit(stored, entered) };
    const facts = { ...charged, ...priceOf(charged, rates, accountingCurrency) };
    return { facts, fault, isForeign, isRateKnown: serverRate !== undefined };
  }

  const typed = orRefusal(() => readFigures(values, { locale, isMileage, isForeign, categories: options.categories }));
  if (typed instanceof Refusal) return previewOf(NO_FIGURES, typed);
  const dateFault = orRefusal(() => checkDate(values.date, "date"));
  return previewOf(typed, dateFault instanceof Refusal ? dateFault : null);
}
