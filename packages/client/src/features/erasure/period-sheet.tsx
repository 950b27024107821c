import { retentionInput } from "@hr/rules/erasure/erasure";
import { parseInput } from "@hr/rules/input/parse-input";
import { parseTypedNumber } from "@hr/rules/input/typed-number";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { FormSheet } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { useLocale } from "../../text/locale.ts";
import { useErasureText } from "./text.ts";

const SAVE_RETENTION_YEARS = graphql(`
  mutation SaveRetentionYears($years: Int!) {
    saveRetentionYears(years: $years)
  }
`);

export function PeriodSheet({ years, onClose }: { years: number; onClose: () => void }): ReactNode {
  const t = useErasureText();
  const { tag } = useLocale();
  const saveYears = useApiMutation(SAVE_RETENTION_YEARS);
  const form = useForm({
    initial: { years: String(years) },
    async save(values) {
      const typed = parseTypedNumber(values.years, { field: "years", locale: tag, maxDecimals: 0 });
      await saveYears(parseInput(retentionInput, { years: Number(typed) }));
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t("period")} onClose={onClose}>
      <form.Field name="years">
        {(field) => <field.Text kind="whole" label={t("yearsLabel")} hint={t("yearsHint")} onSubmit={form.submit} />}
      </form.Field>
    </FormSheet>
  );
}
