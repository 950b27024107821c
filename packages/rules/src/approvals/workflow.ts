import { z } from "zod";
import { idField } from "../input/fields.ts";
import { amountField } from "../money/typed-money.ts";
import { Refusal } from "../refusals/refusal.ts";
import { hasAmount, SUBJECTS, type Subject } from "./subjects.ts";

export const MAX_WORKFLOW_STEPS = 10;

/** "Manager" is the requester's own. "Lead" is the lead of each project that a week has hours on. */
export const APPROVER_KINDS = ["manager", "lead", "hr", "person"] as const;
export type ApproverKind = (typeof APPROVER_KINDS)[number];

export function approverKindsFor(subject: Subject): ApproverKind[] {
  return APPROVER_KINDS.filter((kind) => kind !== "lead" || subject === "timesheet");
}

/** HR's steps for everyone, or those that a manager adds for their own team. */
export const WORKFLOW_SCOPES = ["organisation", "team"] as const;
export type WorkflowScope = (typeof WORKFLOW_SCOPES)[number];

const workflowStep = z
  .object({
    kind: z.enum(APPROVER_KINDS),
    personId: idField.nullable().default(null),
    amountOver: amountField.nullable().default(null),
  })
  .transform((step) => ({ ...step, personId: step.kind === "person" ? step.personId : null }));
export type WorkflowStep = z.output<typeof workflowStep>;

export const workflowInput = z.object({
  subject: z.enum(SUBJECTS),
  scope: z.enum(WORKFLOW_SCOPES),
  steps: z.array(workflowStep).max(MAX_WORKFLOW_STEPS),
});
export type WorkflowInput = z.output<typeof workflowInput>;

export function checkWorkflow({ subject, scope, steps }: WorkflowInput): void {
  if (scope === "organisation" && steps.length === 0) throw new Refusal("WORKFLOW_EMPTY");
  for (const [index, { kind, personId, amountOver }] of steps.entries()) {
    if (kind === "person" && personId === null) throw new Refusal("REQUIRED", { field: `steps[${index}].personId` });
    if (!approverKindsFor(subject).includes(kind)) {
      throw new Refusal("LEAD_STEP_NEEDS_TIMESHEET", { field: `steps[${index}].kind` });
    }
    if (kind === "lead" && steps.slice(0, index).some((earlier) => earlier.kind === "lead")) {
      throw new Refusal("LEAD_STEP_REPEATED", { field: `steps[${index}].kind` });
    }
    if (amountOver !== null && !hasAmount(subject)) {
      throw new Refusal("SUBJECT_HAS_NO_AMOUNT", { field: `steps[${index}].amountOver` });
    }
  }
}
