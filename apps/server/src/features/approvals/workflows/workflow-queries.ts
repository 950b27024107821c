import type { Placement } from "@hr/rules/accounts/access";
import { SUBJECTS, type Subject } from "@hr/rules/approvals/subjects";
import type { WorkflowScope, WorkflowStep } from "@hr/rules/approvals/workflow";
import { APPROVER_KIND_NAMES } from "@hr/rules/approvals/workflow-text";
import type { Member, MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";

interface StoredStep extends WorkflowStep {
  subject: Subject;
  teamManagerId: string | null;
  personName: string | null;
}

interface Workflow {
  subject: Subject;
  organisationSteps: StoredStep[];
  teamSteps: StoredStep[];
}

/** A team's steps come first, so that the organisation's have the last word. */
function selectWorkflowSteps(db: Db, teamManagerId: string | null) {
  return db
    .selectFrom("workflowSteps")
    .leftJoin("members", "members.id", "workflowSteps.personId")
    .select(["subject", "teamManagerId", "kind", "personId", "name as personName", "amountOver"])
    .where((eb) => eb("teamManagerId", "is", null).or("teamManagerId", "=", teamManagerId))
    .orderBy("teamManagerId", (order) => order.nullsLast())
    .orderBy("position");
}

export function loadStepsFor(
  db: Db,
  subject: Subject,
  { managerId }: Pick<Placement, "managerId">,
): Promise<StoredStep[]> {
  return selectWorkflowSteps(db, managerId).where("subject", "=", subject).execute();
}

/** Refuses unless the member may edit this scope's steps. Gives their `teamManagerId`. */
export function requireWorkflowEditor(member: Member, scope: WorkflowScope): string | null {
  requirePermission(member, "team.lead");
  if (scope === "team") return member.id;
  requirePermission(member, "organisation.manage");
  return null;
}

/** The organisation's steps for each subject, and those that the member has added for their own team. */
export async function listWorkflows({ db, member }: MemberContext): Promise<Workflow[]> {
  requirePermission(member, "team.lead");
  const stored = await selectWorkflowSteps(db, member.id).execute();
  // An app can show a kind of step that it does not know only if the step comes with a name.
  const leadName = APPROVER_KIND_NAMES.lead[member.language];
  const steps = stored.map((step) => (step.kind === "lead" ? { ...step, personName: leadName } : step));
  return SUBJECTS.map((subject) => ({
    subject,
    organisationSteps: steps.filter((step) => step.subject === subject && step.teamManagerId === null),
    teamSteps: steps.filter((step) => step.subject === subject && step.teamManagerId !== null),
  }));
}
