import { SUGGESTED_FIELDS, type ExpenseFacts, type SuggestedField } from "@hr/rules/expenses/expense";
import { fieldsToFill } from "@hr/rules/expenses/suggestions";
import { useEffect } from "react";
import { useLocale } from "../../../text/locale.ts";
import type { Expense } from "../expense.ts";
import { valuesOf, type ExpenseForm } from "./values.ts";

/** Brings what the server has read off a receipt into the open form. Gives the fields that are still untouched. */
export function useSuggestions(form: ExpenseForm, typed: ExpenseFacts, stored: Expense | undefined): SuggestedField[] {
  const locale = useLocale().tag;
  const untouched = (stored?.untouched ?? SUGGESTED_FIELDS).filter((field) => !form.isEdited(field));

  useEffect(() => {
    if (!stored) return;
    // The receipt's VAT does not fit an amount that was typed over its total.
    const vat = typed.amount === stored.amount && typed.currency === stored.currency ? stored.vat : null;
    const suggested = valuesOf({ ...stored, vat }, { locale, vehicle: "" });
    for (const field of fieldsToFill({ ...typed, untouched }, stored.currency)) {
      if (form.values[field] !== suggested[field]) form.set(field, suggested[field], { dontUpdateMeta: true });
    }
    if (untouched.includes("vat") && stored.vatCountry && !form.values.vatCountry) {
      form.set("vatCountry", stored.vatCountry, { dontUpdateMeta: true });
    }
  });
  return untouched;
}
