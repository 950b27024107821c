import { smartWorkingAllowanceInput, type SmartWorkingAllowance } from "@hr/rules/attendance/settings";
import { addMonths, monthOf } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import { parseTypedNumber } from "@hr/rules/input/typed-number";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useLocale } from "../../../text/locale.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { Text } from "../../../ui/text.tsx";
import { teamLookup } from "../../people/lookups.ts";
import { useSettingsText } from "./text.ts";

const SAVE_ALLOWANCE = graphql(`
  mutation SaveSmartWorkingAllowance($memberId: Id!, $fromMonth: Month!, $days: Int!) {
    saveSmartWorkingAllowance(memberId: $memberId, fromMonth: $fromMonth, days: $days)
  }
`);

const REMOVE_ALLOWANCE = graphql(`
  mutation RemoveSmartWorkingAllowance($memberId: Id!, $fromMonth: Month!) {
    removeSmartWorkingAllowance(memberId: $memberId, fromMonth: $fromMonth)
  }
`);

/** From last month to a year ahead. */
const MONTH_STEPS = Array.from({ length: 14 }, (_, index) => index - 1);

export interface NamedAllowance extends SmartWorkingAllowance {
  name: string;
}

export function AllowanceSheet({
  allowance,
  onClose,
}: {
  allowance: NamedAllowance | null;
  onClose: () => void;
}): ReactNode {
  const t = useSettingsText();
  const common = useCommonText();
  const format = useFormat();
  const locale = useLocale().tag;
  const thisMonth = monthOf(useToday());
  const saveAllowance = useApiMutation(SAVE_ALLOWANCE);
  const removeAllowance = useApiMutation(REMOVE_ALLOWANCE);
  const months = MONTH_STEPS.map((step) => addMonths(thisMonth, step)).map((value) => ({
    value,
    label: format.month(value),
  }));

  const form = useForm({
    initial: {
      memberId: allowance && { id: allowance.memberId, name: allowance.name },
      fromMonth: allowance?.fromMonth ?? thisMonth,
      days: String(allowance?.days ?? ""),
    },
    async save(values) {
      const days = Number(parseTypedNumber(values.days, { field: "days", locale, maxDecimals: 0 }));
      await saveAllowance(parseInput(smartWorkingAllowanceInput, { ...values, memberId: values.memberId?.id, days }));
      onClose();
    },
  });

  async function remove({ memberId, fromMonth }: NamedAllowance): Promise<void> {
    await removeAllowance({ memberId, fromMonth });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={allowance?.name ?? t("allowance")}
      onClose={onClose}
      otherActions={allowance && <Button kind="danger" label={common("remove")} onPress={() => remove(allowance)} />}
    >
      {allowance ? (
        <Text colour="muted">{t("from", { month: allowance.fromMonth })}</Text>
      ) : (
        <>
          <form.Field name="memberId">{(field) => <field.Lookup label={t("person")} lookup={teamLookup} />}</form.Field>
          <form.Field name="fromMonth">
            {(field) => <field.Select label={t("fromMonth")} options={months} />}
          </form.Field>
        </>
      )}
      <form.Field name="days">{(field) => <field.Text kind="whole" label={t("smartWorkingDays")} />}</form.Field>
    </FormSheet>
  );
}
