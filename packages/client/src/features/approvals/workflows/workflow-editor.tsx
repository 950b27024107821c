import { hasAmount, type Subject } from "@hr/rules/approvals/subjects";
import { MAX_WORKFLOW_STEPS, type WorkflowScope } from "@hr/rules/approvals/workflow";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { Header } from "../../../navigation/header.tsx";
import { Button } from "../../../ui/button.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { useSubjectHeading } from "../subjects.ts";
import { RouteTrial } from "./route-trial.tsx";
import { StepFields } from "./step-fields.tsx";
import { useWorkflowText } from "./text.ts";
import { useWorkflowForm, type StepValues } from "./use-workflow-form.ts";
import { useWorkflowSummary, WORKFLOWS, type Workflow } from "./workflows.ts";

const NEW_STEPS: Record<WorkflowScope, StepValues> = {
  organisation: { kind: "hr", personId: null, amountOver: "" },
  team: { kind: "person", personId: null, amountOver: "" },
};

export function WorkflowEditor({ subject, scope }: { subject: Subject; scope: WorkflowScope }): ReactNode {
  const t = useWorkflowText();
  const heading = useSubjectHeading();
  const query = useApiQuery(WORKFLOWS, {}, { fresh: true });
  const workflow = query.data?.workflows.find((candidate) => candidate.subject === subject);
  return (
    <>
      <Header title={t("editorTitle", { subject: heading(subject) })} />
      <Loaded query={{ ...query, data: workflow }}>{(saved) => <StepsForm workflow={saved} scope={scope} />}</Loaded>
    </>
  );
}

function StepsForm({ workflow, scope }: { workflow: Workflow; scope: WorkflowScope }): ReactNode {
  const t = useWorkflowText();
  const summaryOf = useWorkflowSummary();
  const { form, readDraft } = useWorkflowForm(workflow, scope);
  const { steps } = form.values;
  const withAmount = hasAmount(workflow.subject);

  return (
    <FormScreen form={form}>
      {steps.map((step, index) => (
        <StepFields key={index} form={form} step={step} index={index} subject={workflow.subject} />
      ))}
      <Button
        kind="secondary"
        icon={Plus}
        label={t("addStep")}
        disabled={steps.length === MAX_WORKFLOW_STEPS}
        onPress={() => form.set("steps", [...steps, NEW_STEPS[scope]])}
      />
      {scope === "team" && (
        <Section title={t("companySteps")} footnote={t("companyStepsHint")}>
          <Row title={summaryOf(workflow.organisationSteps)} />
        </Section>
      )}
      <RouteTrial readDraft={readDraft} withAmount={withAmount} />
    </FormScreen>
  );
}
