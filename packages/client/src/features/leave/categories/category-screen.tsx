import { yearOf } from "@hr/rules/calendar/dates";
import { LEAVE_UNITS } from "@hr/rules/leave/amounts";
import { ABSENCE_KINDS, ACCRUALS } from "@hr/rules/leave/category";
import { monthsOfYear } from "@hr/rules/leave/grants";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { ActiveSwitch } from "../../../forms/active-switch.tsx";
import { Editor } from "../../../forms/editor.tsx";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useToday } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { LeaveAmountField } from "../amount-field.tsx";
import { useCategoriesText } from "./text.ts";
import { ABSENCE_CATEGORY, type Category } from "./use-categories.ts";
import { useCategoryForm, type CategoryForm } from "./use-category-form.ts";

const CATEGORY = graphql(
  `
    query AbsenceCategory($id: Id!) {
      record: absenceCategory(id: $id) {
        ...AbsenceCategory
      }
    }
  `,
  [ABSENCE_CATEGORY],
);

export default function CategoryScreen({ id }: { id?: string }): ReactNode {
  return (
    <Editor document={CATEGORY} id={id}>
      {(category) => <CategoryFields category={category} />}
    </Editor>
  );
}

function CategoryFields({ category }: { category: Category | null }): ReactNode {
  const t = useCategoriesText();
  const form = useCategoryForm(category);
  const kinds = ABSENCE_KINDS.map((kind) => ({ value: kind, label: t(kind), detail: t(`${kind}Hint`) }));
  const units = LEAVE_UNITS.map((unit) => ({ value: unit, label: t(unit) }));

  return (
    <FormScreen form={form}>
      <form.Field name="name">{(field) => <field.Text label={t("name")} />}</form.Field>
      <form.Field name="payCode">
        {(field) => <field.Text kind="code" label={t("payCode")} hint={t("payCodeHint")} />}
      </form.Field>
      <form.Field name="kind">{(field) => <field.Select label={t("kind")} options={kinds} />}</form.Field>
      <form.Field name="unit">{(field) => <field.Segments label={t("unit")} options={units} />}</form.Field>
      {form.values.unit === "days" && (
        <>
          <form.Field name="byTheHour">{(field) => <field.Switch label={t("byTheHour")} />}</form.Field>
          <form.Field name="countsCalendarDays">
            {(field) => <field.Switch label={t("countsCalendarDays")} hint={t("calendarDaysHint")} />}
          </form.Field>
        </>
      )}
      <form.Field name="needsApproval">{(field) => <field.Switch label={t("needsApproval")} />}</form.Field>
      <form.Field name="needsCertificate">{(field) => <field.Switch label={t("needsCertificate")} />}</form.Field>
      <form.Field name="deducts">{(field) => <field.Switch label={t("deducts")} />}</form.Field>
      {form.values.deducts && <PolicyFields form={form} />}
      {category && <form.Field name="active">{() => <ActiveSwitch />}</form.Field>}
    </FormScreen>
  );
}

function PolicyFields({ form }: { form: CategoryForm }): ReactNode {
  const t = useCategoriesText();
  const format = useFormat();
  const year = yearOf(useToday());
  const { unit, policy } = form.values;
  const carriesOver = policy.accrual !== "lapsesMonthly";

  const accruals = ACCRUALS.map((accrual) => ({ value: accrual, label: t(accrual), detail: t(`${accrual}Hint`) }));
  const monthEnds = monthsOfYear(year).map(({ end }, index) => ({
    value: index + 1,
    label: t("endOf", { month: format.date(end, "monthName") }),
  }));

  return (
    <>
      <form.Field name="policy.accrual">
        {(field) => <field.Select label={t("accrual")} options={accruals} />}
      </form.Field>
      <form.Field name="policy.allowance">
        {() => (
          <LeaveAmountField
            unit={unit}
            label={t(carriesOver ? `${unit}AYear` : `${unit}AMonth`)}
            hint={t("policyHint", { year })}
          />
        )}
      </form.Field>
      {carriesOver && (
        <>
          <form.Field name="policy.carryOverLimit">
            {() => <LeaveAmountField unit={unit} label={t("carryOverLimit")} hint={t("carryOverHint")} />}
          </form.Field>
          <form.Field name="policy.expiryMonth">
            {(field) => (
              <field.Select label={t("expiryMonth")} options={[{ value: null, label: t("never") }, ...monthEnds]} />
            )}
          </form.Field>
        </>
      )}
    </>
  );
}
