import { periodOfYear, yearOf } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import { adjustmentInput } from "@hr/rules/leave/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { LeaveAmountField } from "../amount-field.tsx";
import { useLeaveFormat } from "../use-leave-format.ts";
import { useBalancesText } from "./text.ts";
import type { LedgerSheetProps } from "./use-ledger.ts";

const ADJUST = graphql(`
  mutation AdjustLeaveBalance($input: LeaveAdjustmentInput!) {
    adjustLeaveBalance(input: $input)
  }
`);

export function AdjustmentSheet({ memberId, ledger, onClose }: LedgerSheetProps): ReactNode {
  const t = useBalancesText();
  const format = useLeaveFormat();
  const today = useToday();
  const adjust = useApiMutation(ADJUST);
  const { categoryId, unit } = ledger.balance;
  const form = useForm({
    initial: {
      adds: true,
      amount: "",
      date: ledger.year === yearOf(today) ? today : periodOfYear(ledger.year).start,
      reason: "",
    },
    async save(values) {
      const typed = format.fromTyped(values.amount, "amount", unit);
      if (typed === 0) throw new Refusal("MUST_BE_ABOVE_ZERO", { field: "amount" });
      const amount = values.adds ? typed : -Math.abs(typed);
      await adjust({ input: parseInput(adjustmentInput, { ...values, memberId, categoryId, amount }) });
      onClose();
    },
  });
  const directions = [
    { value: true, label: t("add") },
    { value: false, label: t("subtract") },
  ];

  return (
    <FormSheet title={t("adjustTitle")} form={form} onClose={onClose}>
      <form.Field name="adds">{(field) => <field.Segments label={t("direction")} options={directions} />}</form.Field>
      <form.Field name="amount">{() => <LeaveAmountField unit={unit} label={t(unit)} />}</form.Field>
      <form.Field name="reason">
        {(field) => <field.Text label={t("reason")} hint={t("reasonHint", { name: ledger.memberName })} />}
      </form.Field>
      <form.Field name="date">{(field) => <field.Date label={t("date")} />}</form.Field>
    </FormSheet>
  );
}
