import { parseInput } from "@hr/rules/input/parse-input";
import { runInput } from "@hr/rules/reimbursements/run";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { useDateQuestion } from "../../expenses/corrections/use-date-question.ts";
import { BeforeStartWarning } from "./before-start-warning.tsx";
import type { Run } from "./queries.ts";
import { useRunsText } from "./text.ts";

const CANCEL_RUN = graphql(`
  mutation CancelPaymentRun($id: Id!) {
    cancelPaymentRun(id: $id)
  }
`);

const MARK_PAID = graphql(`
  mutation MarkPaymentRunPaid($id: Id!, $date: Date!) {
    markPaymentRunPaid(id: $id, date: $date)
  }
`);

export function RunActions({ run }: { run: Run }): ReactNode {
  const t = useRunsText();
  const confirm = useConfirm();
  const cancelRun = useApiMutation(CANCEL_RUN);
  const [paying, setPaying] = useState(false);

  async function askToCancel(): Promise<void> {
    const question = {
      title: t("cancelTitle"),
      message: t("cancelMessage"),
      action: t("cancelRun"),
      decline: t("keepRun"),
      destructive: true,
    };
    if (await confirm(question)) await cancelRun({ id: run.id });
  }

  return (
    <>
      <Actions>
        <Button kind="danger" label={t("cancelRun")} onPress={askToCancel} />
        <Button label={t("markPaid")} onPress={() => setPaying(true)} />
      </Actions>
      {paying && <PaidSheet run={run} onClose={() => setPaying(false)} />}
    </>
  );
}

function PaidSheet({ run, onClose }: { run: Run; onClose: () => void }): ReactNode {
  const t = useRunsText();
  const today = useToday();
  const markPaid = useApiMutation(MARK_PAID);
  const form = useForm({
    initial: { date: run.date < today ? run.date : today },
    async save(values) {
      await markPaid({ id: run.id, ...parseInput(runInput.pick({ date: true }), values) });
      onClose();
    },
  });

  const asking = useDateQuestion(form, form.values.date);

  return (
    <FormSheet form={asking} title={t("markPaid")} action={t("confirm")} onClose={onClose}>
      <form.Field name="date">{(field) => <field.Date label={t("paidOn")} hint={t("markPaidHint")} />}</form.Field>
      <BeforeStartWarning run={run} date={form.values.date} />
    </FormSheet>
  );
}
