import { parseInput } from "@hr/rules/input/parse-input";
import { repaymentInput } from "@hr/rules/reimbursements/payment";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useDateQuestion } from "../../expenses/corrections/use-date-question.ts";
import { SettlementParts, type Payee } from "../settlement.tsx";
import { useReimbursementsText } from "../text.ts";
import { useRunsText } from "./text.ts";

const RECORD_REPAYMENT = graphql(`
  mutation RecordRepayment($input: RepaymentInput!) {
    recordRepayment(input: $input)
  }
`);

export function RepaymentSheet({ payee, onClose }: { payee: Payee; onClose: () => void }): ReactNode {
  const t = useRunsText();
  const words = useReimbursementsText();
  const money = useAccountingMoney();
  const recordRepayment = useApiMutation(RECORD_REPAYMENT);
  const form = useForm({
    initial: { date: useToday(), amount: money.toTyped(payee.owedAfter) },
    async save({ date, amount }) {
      const repayment = { memberId: payee.memberId, date, amount: money.parse(amount, "amount") };
      await recordRepayment({ input: parseInput(repaymentInput, repayment) });
      onClose();
    },
  });

  const asking = useDateQuestion(form, form.values.date);

  return (
    <FormSheet form={asking} title={payee.name} action={t("recordRepayment")} onClose={onClose}>
      <SettlementParts settlement={payee} />
      <form.Field name="amount">
        {(field) => <field.Text kind="decimal" label={money.label(words("repayments"))} hint={t("repaymentHint")} />}
      </form.Field>
      <form.Field name="date">{(field) => <field.Date label={t("date")} />}</form.Field>
    </FormSheet>
  );
}
