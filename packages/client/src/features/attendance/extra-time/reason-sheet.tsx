import { extraTimeReasonInput } from "@hr/rules/attendance/extra-time-decision";
import { parseInput } from "@hr/rules/input/parse-input";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useFormat } from "../../../text/use-format.ts";
import type { ExtraTimeDay } from "./documents.ts";
import { useExtraTimeText } from "./text.ts";

const EXPLAIN_EXTRA_TIME = graphql(`
  mutation ExplainExtraTime($date: Date!, $reason: String!) {
    explainExtraTime(date: $date, reason: $reason)
  }
`);

export function ReasonSheet({ day, onClose }: { day: ExtraTimeDay; onClose: () => void }): ReactNode {
  const t = useExtraTimeText();
  const format = useFormat();
  const explain = useApiMutation(EXPLAIN_EXTRA_TIME);
  const form = useForm({
    initial: { reason: day.reason },
    async save({ reason }) {
      await explain(parseInput(extraTimeReasonInput, { date: day.date, reason }));
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={`${t("extraTime")}, ${format.date(day.date, "day")}`} onClose={onClose}>
      <form.Field name="reason">
        {(field) => <field.Text autoFocus kind="note" label={t("reason")} hint={t("reasonHint")} />}
      </form.Field>
    </FormSheet>
  );
}
