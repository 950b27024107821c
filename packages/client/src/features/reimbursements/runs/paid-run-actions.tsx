import { dateField } from "@hr/rules/input/fields";
import { parseInput } from "@hr/rules/input/parse-input";
import { correctionReason } from "@hr/rules/money/correction";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { ReasonButton } from "../../expenses/corrections/reason-sheet.tsx";
import { useMoneyCorrectionText } from "../../expenses/corrections/text.ts";
import { useDateQuestion } from "../../expenses/corrections/use-date-question.ts";
import { BeforeStartWarning } from "./before-start-warning.tsx";
import type { Run } from "./queries.ts";
import { useRunsText } from "./text.ts";

const REOPEN_RUN = graphql(`
  mutation ReopenPaymentRun($id: Id!, $reason: String!) {
    reopenPaymentRun(id: $id, reason: $reason)
  }
`);

const CORRECT_DATE = graphql(`
  mutation CorrectPaymentRunDate($id: Id!, $date: Date!, $reason: String!) {
    correctPaymentRunDate(id: $id, date: $date, reason: $reason)
  }
`);

export function PaidRunActions({ run }: { run: Run }): ReactNode {
  const t = useRunsText();
  const reopenRun = useApiMutation(REOPEN_RUN);
  const [correcting, setCorrecting] = useState(false);

  return (
    <>
      <Actions>
        <ReasonButton
          kind="secondary"
          title={t("reopen")}
          message={t("reopenHint")}
          onConfirm={(reason) => reopenRun({ id: run.id, reason })}
        />
        <Button kind="secondary" label={t("correctDate")} onPress={() => setCorrecting(true)} />
      </Actions>
      {correcting && <DateSheet run={run} onClose={() => setCorrecting(false)} />}
    </>
  );
}

function DateSheet({ run, onClose }: { run: Run; onClose: () => void }): ReactNode {
  const t = useRunsText();
  const words = useMoneyCorrectionText();
  const correctDate = useApiMutation(CORRECT_DATE);
  const form = useForm({
    initial: { date: run.date, reason: "" },
    async save(values) {
      await correctDate({ id: run.id, ...parseInput(correctionReason.extend({ date: dateField }), values) });
      onClose();
    },
  });
  const asking = useDateQuestion(form, form.values.date);

  return (
    <FormSheet form={asking} title={t("correctDate")} action={t("confirm")} onClose={onClose}>
      <form.Field name="date">{(field) => <field.Date label={t("paidOn")} />}</form.Field>
      <BeforeStartWarning run={run} date={form.values.date} />
      <form.Field name="reason">
        {(field) => <field.Text label={words("reason")} hint={t("correctDateHint")} />}
      </form.Field>
    </FormSheet>
  );
}
