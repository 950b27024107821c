import { hasAmount, type Subject } from "@hr/rules/approvals/subjects";
import { approverKindsFor } from "@hr/rules/approvals/workflow";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useWorkplace } from "../../../session/session-context.ts";
import { IconButton } from "../../../ui/button.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { colleagueLookup } from "../../people/lookups.ts";
import { useWorkflowText } from "./text.ts";
import type { StepValues, WorkflowForm } from "./use-workflow-form.ts";

interface Props {
  form: WorkflowForm;
  step: StepValues;
  index: number;
  subject: Subject;
}

export function StepFields({ form, step, index, subject }: Props): ReactNode {
  const t = useWorkflowText();
  const { currency } = useWorkplace().organisation;
  const number = index + 1;
  const others = form.values.steps.filter((_, position) => position !== index);
  const kinds = approverKindsFor(subject).map((kind) => ({ value: kind, label: t(kind) }));

  function moveUp(): void {
    form.set("steps", [...others.slice(0, index - 1), step, ...others.slice(index - 1)]);
  }

  const buttons = (
    <Inline gap="none">
      {index > 0 && <IconButton icon={ArrowUp} label={t("moveUp", { number })} onPress={moveUp} />}
      <IconButton icon={Trash2} label={t("removeStep", { number })} onPress={() => form.set("steps", others)} />
    </Inline>
  );

  return (
    <Section padded title={t("step", { number })} aside={buttons}>
      <form.Field name={`steps[${index}].kind`}>
        {(field) => (
          <field.Segments
            label={t("approver")}
            hint={step.kind === "lead" ? t("leadHint") : undefined}
            options={kinds}
          />
        )}
      </form.Field>
      {step.kind === "person" && (
        <form.Field name={`steps[${index}].personId`}>
          {(field) => <field.Lookup label={t("name")} lookup={colleagueLookup} />}
        </form.Field>
      )}
      {hasAmount(subject) && (
        <form.Field name={`steps[${index}].amountOver`}>
          {(field) => <field.Text kind="decimal" label={t("amountOver", { currency })} placeholder={t("anyAmount")} />}
        </form.Field>
      )}
    </Section>
  );
}
