import type { Placement } from "../accounts/access.ts";
import type { MinorUnits } from "../money/currency.ts";
import { approverFor, isSameApprover, personOrHr, routeOf, type Candidates, type RouteStep } from "./route.ts";
import type { WorkflowStep } from "./workflow.ts";

/** A week's hours on one project. */
export interface ProjectHours {
  id: string;
  name: string;
  leadId: string | null;
  minutes: number;
}

export interface WeekHours {
  projects: ProjectHours[];
  hasHoursWithoutProject: boolean;
}

export const NO_HOURS: WeekHours = { projects: [], hasHoursWithoutProject: false };

/** A step without projects is about the whole request. */
type StageStep = RouteStep & { projects: ProjectHours[] };

/**
 * The stages of a request, in order. The project leads share one stage, in which each decides their own projects'
 * hours. Every other stage has one step. Hours that no step would cover bring in the manager.
 */
export function stagesOf(
  steps: WorkflowStep[],
  { hours, ...request }: { requester: Placement; amount: MinorUnits; hours: WeekHours },
  candidates: Candidates,
): StageStep[][] {
  const leadsAt = steps.findIndex(({ kind }) => kind === "lead");
  const leads = leadsAt === -1 ? [] : leadSteps(hours.projects, request.requester, candidates);
  const otherSteps = steps.filter(({ kind }) => kind !== "lead");
  const leadsDecideAlone = otherSteps.length === 0 && leads.length > 0 && !hours.hasHoursWithoutProject;
  if (leadsDecideAlone) return [leads];

  // A lead who decides the whole week anyway is asked only for that, so it must not pass to a new manager.
  const route = routeOf(otherSteps, request, candidates);
  const stages = route.map((step): StageStep[] => {
    const isLead = leads.some((lead) => isSameApprover(lead, step));
    return [{ ...step, forManager: step.forManager && !isLead, projects: [] }];
  });
  const otherLeads = leads.filter((lead) => !route.some((step) => isSameApprover(lead, step)));
  if (otherLeads.length === 0) return stages;

  const stagesBefore = leadsAt === 0 ? 0 : routeOf(steps.slice(0, leadsAt), request, candidates).length;
  return [...stages.slice(0, stagesBefore), otherLeads, ...stages.slice(stagesBefore)];
}

/** One step for each approver, however many of the projects are theirs. */
function leadSteps(projects: ProjectHours[], requester: Placement, candidates: Candidates): StageStep[] {
  const steps: StageStep[] = [];
  for (const project of projects) {
    const approver = approverFor(personOrHr(project.leadId), requester, candidates);
    const step = steps.find((other) => isSameApprover(approver, other));
    if (step) step.projects.push(project);
    else steps.push({ ...approver, forManager: false, projects: [project] });
  }
  return steps;
}
