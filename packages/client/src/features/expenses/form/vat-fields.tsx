import { DOCUMENT_KINDS_OF_EXPENSE, MAX_VAT_LINES } from "@hr/rules/expenses/expense";
import { countryOfVat } from "@hr/rules/expenses/vat";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useWorkplace } from "../../../session/session-context.ts";
import { Button, IconButton } from "../../../ui/button.tsx";
import { SelectField } from "../../../ui/fields/select-field.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { useRegions } from "../../organisation/use-regions.ts";
import { useExpenseText } from "../text.ts";
import type { FieldsProps } from "./cost-fields.tsx";
import { useFormText } from "./text.ts";
import type { ExpenseForm } from "./values.ts";

export function VatFields({ form, preview }: FieldsProps): ReactNode {
  const t = useFormText();
  const words = useExpenseText();
  const { organisation } = useWorkplace();
  const countries = useRegions().data?.countries ?? [];
  const { vat, moreVat } = form.values;
  const hasVat = vat.trim() !== "" || moreVat.length > 0;
  const isAbroad = countryOfVat({ ...preview.facts, vatCountry: null }, organisation) === null;
  const kinds = DOCUMENT_KINDS_OF_EXPENSE.map((value) => ({ value, label: words(value) }));

  return (
    <>
      <form.Field name="documentKind">
        {(field) => <field.Segments label={words("documentKind")} options={kinds} />}
      </form.Field>
      <Inline align="flex-start" gap="m">
        <Stack grow>
          <form.Field name="vat">{(field) => <field.Text kind="decimal" label={words("vat")} />}</form.Field>
        </Stack>
        <Stack grow>
          <form.Field name="vatRate">{(field) => <field.Text kind="decimal" label={t("vatRate")} />}</form.Field>
        </Stack>
      </Inline>
      {moreVat.map((_, index) => (
        <FurtherVat key={index} form={form} index={index} />
      ))}
      {hasVat && moreVat.length + 1 < MAX_VAT_LINES && (
        <Button
          kind="plain"
          icon={Plus}
          label={t("addVat")}
          onPress={() => form.set("moreVat", [...moreVat, { amount: "", rate: "" }])}
        />
      )}
      {hasVat && (
        <SelectField
          label={words("vatCountry")}
          options={isAbroad ? [{ value: null, label: t("abroad") }, ...countries] : countries}
          value={countryOfVat(preview.facts, organisation)}
          onChange={(country) => form.set("vatCountry", country)}
        />
      )}
    </>
  );
}

function FurtherVat({ form, index }: { form: ExpenseForm; index: number }): ReactNode {
  const t = useFormText();
  const number = index + 2;
  const remove = (): void =>
    form.set(
      "moreVat",
      form.values.moreVat.filter((_, other) => other !== index),
    );

  return (
    <Inline align="flex-end" gap="m">
      <Stack grow>
        <form.Field name={`moreVat[${index}].amount`}>
          {(field) => <field.Text kind="decimal" label={t("moreVat", { number })} />}
        </form.Field>
      </Stack>
      <Stack grow>
        <form.Field name={`moreVat[${index}].rate`}>
          {(field) => <field.Text kind="decimal" label={t("moreVatRate", { number })} />}
        </form.Field>
      </Stack>
      <IconButton icon={X} label={t("removeVat", { number })} onPress={remove} />
    </Inline>
  );
}
