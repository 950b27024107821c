import { smartWorkingAllowanceInput, type SmartWorkingAllowance } from "@hr/rules/attendance/settings";
import { addMonths, monthOf } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import { parseTypedNumber } from "@hr/rules/input/typed-number";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { SettingSheet, type SettingSheetProps } from "../../../forms/setting-list.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useLocale } from "../../../text/locale.ts";
import { useFormat } from "../../../text/use-format.ts";
import { choiceOf } from "../../../ui/fields/lookup-field.tsx";
import { Text } from "../../../ui/text.tsx";
import { teamLookup } from "../../people/lookups.ts";
import { useSettingsText } from "./text.ts";

const SAVE_ALLOWANCE = graphql(`
  mutation SaveSmartWorkingAllowance($memberId: Id!, $fromMonth: Month!, $days: Int!) {
    saveSmartWorkingAllowance(memberId: $memberId, fromMonth: $fromMonth, days: $days)
  }
`);

const DELETE_ALLOWANCE = graphql(`
  mutation DeleteSmartWorkingAllowance($memberId: Id!, $fromMonth: Month!) {
    deleteSmartWorkingAllowance(memberId: $memberId, fromMonth: $fromMonth)
  }
`);

/** From last month to a year ahead. */
const MONTH_STEPS = Array.from({ length: 14 }, (_, index) => index - 1);

interface NamedAllowance extends SmartWorkingAllowance {
  name: string;
}

export function AllowanceSheet({ item: allowance, onClose }: SettingSheetProps<NamedAllowance>): ReactNode {
  const t = useSettingsText();
  const format = useFormat();
  const locale = useLocale().tag;
  const thisMonth = monthOf(useToday());
  const saveAllowance = useApiMutation(SAVE_ALLOWANCE);
  const deleteAllowance = useApiMutation(DELETE_ALLOWANCE);
  const months = MONTH_STEPS.map((step) => addMonths(thisMonth, step)).map((value) => ({
    value,
    label: format.month(value),
  }));

  const form = useEditForm({
    initial: {
      memberId: choiceOf(allowance?.memberId, allowance?.name),
      fromMonth: allowance?.fromMonth ?? thisMonth,
      days: String(allowance?.days ?? ""),
    },
    isNew: !allowance,
    async save(values, revision) {
      const days = Number(parseTypedNumber(values.days, { field: "days", locale, maxDecimals: 0 }));
      await saveAllowance(
        parseInput(smartWorkingAllowanceInput, { ...values, memberId: values.memberId?.id, days }),
        revision,
      );
      onClose();
    },
  });

  return (
    <SettingSheet
      form={form}
      title={allowance?.name ?? t("allowance")}
      onClose={onClose}
      item={allowance}
      onDelete={({ memberId, fromMonth }) => deleteAllowance({ memberId, fromMonth })}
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
    </SettingSheet>
  );
}
