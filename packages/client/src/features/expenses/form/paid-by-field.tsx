import { PAID_BY } from "@hr/rules/expenses/expense";
import type { ReactNode } from "react";
import { useWorkplace } from "../../../session/session-context.ts";
import type { Expense } from "../expense.ts";
import { useExpenseText } from "../text.ts";
import type { FieldsProps } from "./cost-fields.tsx";
import { useFormText } from "./text.ts";

export function PaidByField({ form, options, stored }: FieldsProps & { stored: Expense | undefined }): ReactNode {
  const t = useFormText();
  const words = useExpenseText();
  const { member } = useWorkplace();
  const isOwn = !stored || stored.memberId === member.id;
  const offersCard = options.hasCompanyCard || stored?.paidBy === "companyCard";
  const choices = PAID_BY.filter((value) => value !== "companyCard" || offersCard).map((value) => ({
    value,
    label: value === "employee" && isOwn ? t("me") : words(value),
  }));
  const hint = isOwn ? t(`${form.values.paidBy}Hint`) : undefined;

  if (stored?.charge) return null;
  return (
    <form.Field name="paidBy">
      {(field) => <field.Segments label={words("paidBy")} hint={hint} options={choices} />}
    </form.Field>
  );
}
