import { MANAGING_ROLES } from "@hr/rules/accounts/roles";
import type { Requester } from "@hr/rules/approvals/route";
import { SUBJECTS, type Subject } from "@hr/rules/approvals/subjects";
import type { WorkflowScope, WorkflowStep } from "@hr/rules/approvals/workflow";
import type { Member, MemberContext } from "../../context/context.ts";
import { notAllowed, requireHr, requireRole } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";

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
  { managerId }: Pick<Requester, "managerId">,
): Promise<StoredStep[]> {
  return selectWorkflowSteps(db, managerId).where("subject", "=", subject).execute();
}

export function loadRequester(db: Db, id: string): Promise<Requester & { name: string }> {
  return db
    .selectFrom("members")
    .select(["id", "name", "managerId"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
}

/** Refuses unless the member may edit this scope's steps. Gives their `teamManagerId`. */
export function requireWorkflowEditor(member: Member, scope: WorkflowScope): string | null {
  requireRole(member, MANAGING_ROLES);
  if (scope === "team") return member.id;
  requireHr(member);
  return null;
}

/** The organisation's steps for each subject, and those that the member has added for their own team. */
export async function listWorkflows({ db, member }: MemberContext): Promise<Workflow[]> {
  requireRole(member, MANAGING_ROLES);
  const steps = await selectWorkflowSteps(db, member.id).execute();
  return SUBJECTS.map((subject) => ({
    subject,
    organisationSteps: steps.filter((step) => step.subject === subject && step.teamManagerId === null),
    teamSteps: steps.filter((step) => step.subject === subject && step.teamManagerId !== null),
  }));
}
