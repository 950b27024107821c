import { parseInput } from "@hr/rules/input/parse-input";
import { weekReturnInput } from "@hr/rules/timesheets/week-lifecycle";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useTeamText } from "./text.ts";

const RETURN_WEEK = graphql(`
  mutation ReturnWeek($id: Id!, $reason: String!) {
    returnWeek(id: $id, reason: $reason)
  }
`);

export function ReturnWeekSheet({ id, name, onClose }: { id: string; name: string; onClose: () => void }): ReactNode {
  const t = useTeamText();
  const returnWeek = useApiMutation(RETURN_WEEK);
  const form = useForm({
    initial: { reason: "" },
    async save({ reason }) {
      await returnWeek(parseInput(weekReturnInput, { id, reason }));
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t("return")} action={t("confirmReturn")} onClose={onClose}>
      <form.Field name="reason">
        {(field) => <field.Text autoFocus kind="note" label={t("reason")} hint={t("reasonHint", { name })} />}
      </form.Field>
    </FormSheet>
  );
}
