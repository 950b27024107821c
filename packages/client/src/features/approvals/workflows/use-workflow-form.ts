import {
  checkWorkflow,
  workflowInput,
  type ApproverKind,
  type WorkflowInput,
  type WorkflowScope,
} from "@hr/rules/approvals/workflow";
import { parseInput } from "@hr/rules/input/parse-input";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import type { Form } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { choiceOf, type Choice } from "../../../ui/fields/lookup-field.tsx";
import { stepsIn, type SavedStep, type Workflow } from "./workflows.ts";

const SAVE_WORKFLOW = graphql(`
  mutation SaveWorkflow($input: WorkflowInput!) {
    saveWorkflow(input: $input)
  }
`);

export interface StepValues {
  kind: ApproverKind;
  personId: Choice | null;
  amountOver: string;
}

export type WorkflowForm = Form<{ steps: StepValues[] }>;

/** `readDraft` gives the steps as they would be saved, or throws what is wrong with them. */
export function useWorkflowForm(
  workflow: Workflow,
  scope: WorkflowScope,
): { form: WorkflowForm; readDraft: () => WorkflowInput } {
  const navigator = useNavigator();
  const saveWorkflow = useApiMutation(SAVE_WORKFLOW);
  const money = useAccountingMoney();

  function toValues({ kind, personId, personName, amountOver }: SavedStep): StepValues {
    return {
      kind,
      personId: choiceOf(personId, personName),
      amountOver: money.toTyped(amountOver),
    };
  }

  function toInput(values: StepValues[]): WorkflowInput {
    const steps = values.map(({ kind, personId, amountOver }, index) => ({
      kind,
      personId: personId?.id,
      amountOver: money.parseOptional(amountOver, `steps[${index}].amountOver`),
    }));
    const input = parseInput(workflowInput, { subject: workflow.subject, scope, steps });
    checkWorkflow(input);
    return input;
  }

  const form = useEditForm({
    initial: { steps: stepsIn(workflow, scope).map(toValues) },
    async save({ steps }, revision) {
      await saveWorkflow({ input: toInput(steps) }, revision);
      navigator.back();
    },
  });
  return { form, readDraft: () => toInput(form.values.steps) };
}
