import { reassignmentInput } from "@hr/rules/approvals/decision";
import { parseInput } from "@hr/rules/input/parse-input";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { Button } from "../../../ui/button.tsx";
import type { Choice } from "../../../ui/fields/lookup-field.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { colleagueLookup } from "../../people/lookups.ts";
import { useRequestText } from "./text.ts";

const REASSIGN = graphql(`
  mutation ReassignStep($stepId: Id!, $approverId: Id!) {
    reassignStep(stepId: $stepId, approverId: $approverId)
  }
`);

export function ReassignButton({ stepId, requesterId }: { stepId: string; requesterId: string }): ReactNode {
  const t = useRequestText();
  const [open, setOpen] = useState(false);
  if (!useAccessTo({ memberId: requesterId }).permissions.includes("approvals.decideAny")) return null;

  return (
    <>
      <Actions>
        <Button kind="secondary" label={t("reassign")} onPress={() => setOpen(true)} />
      </Actions>
      {open && <ReassignSheet stepId={stepId} onClose={() => setOpen(false)} />}
    </>
  );
}

function ReassignSheet({ stepId, onClose }: { stepId: string; onClose: () => void }): ReactNode {
  const t = useRequestText();
  const reassignStep = useApiMutation(REASSIGN);
  const form = useForm<{ approverId: Choice | null }>({
    initial: { approverId: null },
    async save({ approverId }) {
      await reassignStep(parseInput(reassignmentInput, { stepId, approverId: approverId?.id }));
      onClose();
    },
  });

  return (
    <FormSheet title={t("reassignTitle")} action={t("reassignAction")} form={form} onClose={onClose}>
      <form.Field name="approverId">
        {(field) => <field.Lookup label={t("newApprover")} lookup={colleagueLookup} />}
      </form.Field>
    </FormSheet>
  );
}
