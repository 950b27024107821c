import { parseInput } from "@hr/rules/input/parse-input";
import { parseTypedNumber } from "@hr/rules/input/typed-number";
import { PADDINGS } from "@hr/rules/payroll/fixed-width";
import { LAYOUT_FIELDS, layoutColumn, type LayoutColumn } from "@hr/rules/payroll/layout";
import type { ReactNode } from "react";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useLocale } from "../../../text/locale.ts";
import { Button } from "../../../ui/button.tsx";
import { useFieldName, useLayoutText } from "./text.ts";

interface Props {
  column: LayoutColumn;
  isFixedWidth: boolean;
  onSave: (column: LayoutColumn) => void;
  /** A new column has none. */
  onRemove?: () => void;
  onClose: () => void;
}

export function ColumnSheet({ column, isFixedWidth, onSave, onRemove, onClose }: Props): ReactNode {
  const t = useLayoutText();
  const common = useCommonText();
  const fieldName = useFieldName();
  const locale = useLocale().tag;
  const form = useForm({
    initial: { ...column, width: String(column.width) },
    async save(values) {
      const width = Number(parseTypedNumber(values.width, { field: "width", locale, maxDecimals: 0 }));
      onSave(parseInput(layoutColumn, { ...values, width }));
    },
  });

  const paddings = PADDINGS.map((value) => ({ value, label: t(value) }));
  const fields = LAYOUT_FIELDS.map((value) => ({
    value,
    label: fieldName(value),
    detail: value === "quantity" || value === "unit" || value === "days" ? t(`${value}Hint`) : null,
  }));

  return (
    <FormSheet
      form={form}
      title={t("column")}
      action={common("done")}
      otherActions={onRemove && <Button kind="danger" label={common("remove")} onPress={onRemove} />}
      onClose={onClose}
    >
      <form.Field name="field">{(field) => <field.Select label={t("field")} options={fields} />}</form.Field>
      {form.values.field === "text" && (
        <form.Field name="text">
          {(field) => <field.Text kind="code" label={t("text")} hint={t("textHint")} />}
        </form.Field>
      )}
      {isFixedWidth && (
        <>
          <form.Field name="width">{(field) => <field.Text kind="whole" label={t("width")} />}</form.Field>
          <form.Field name="padding">
            {(field) => <field.Segments label={t("padding")} options={paddings} />}
          </form.Field>
        </>
      )}
    </FormSheet>
  );
}
