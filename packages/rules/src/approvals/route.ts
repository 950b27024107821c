import { canFor, type Placement, type Rights } from "../accounts/access.ts";
import type { MinorUnits } from "../money/currency.ts";
import type { WorkflowStep } from "./workflow.ts";

/** A step is for one person, or for anyone in the requester's HR. */
export type Approver = { kind: "person"; id: string } | { kind: "hr" };

export const ANYONE_IN_HR: Approver = { kind: "hr" };

export interface Candidate extends Rights {
  id: string;
  name: string;
  /** Who stands in for them today. */
  delegateId: string | null;
}

/** Who can approve today. */
export interface Candidates {
  /** Active employees by id. */
  people: Map<string, Candidate>;
  /** Those among them who get the HR steps of at least some people. */
  hr: Candidate[];
  fallbackId: string | null;
}

/** The step of a person who may be missing, as the manager of someone who has none. */
export function personOrHr(id: string | null | undefined): Approver {
  return id ? { kind: "person", id } : ANYONE_IN_HR;
}

export function isSameApprover(one: Approver, other: Approver | undefined): boolean {
  return one.kind === "person" && other?.kind === "person" ? one.id === other.id : one.kind === other?.kind;
}

/** As if these people had left, so that their steps go to someone else. */
export function candidatesWithout(candidates: Candidates, excludedIds: string[]): Candidates {
  // Rerouting asks this for every waiting step of the company, and hardly any bars someone.
  if (excludedIds.length === 0) return candidates;
  const { people, hr, fallbackId } = candidates;
  return {
    people: new Map([...people].filter(([id]) => !excludedIds.includes(id))),
    hr: hr.filter(({ id }) => !excludedIds.includes(id)),
    fallbackId,
  };
}

/** Who decides a step that is meant for this approver. It is never the requester. */
export function approverFor(meantFor: Approver, requester: Placement, candidates: Candidates): Approver {
  const { people, fallbackId } = candidates;
  const canDecide = (id: string | null): boolean => id !== null && id !== requester.id && people.has(id);

  if (meantFor.kind === "person" && canDecide(meantFor.id) && people.get(meantFor.id)?.delegateId !== requester.id) {
    return meantFor;
  }
  if (!hasNobody(ANYONE_IN_HR, requester, candidates)) return ANYONE_IN_HR;
  return personOrHr([requester.managerId, fallbackId].find(canDecide));
}

/** True of a step for HR when the requester is all of their own HR. */
export function hasNobody(approver: Approver, requester: Placement, { hr }: Candidates): boolean {
  const decides = (person: Candidate): boolean =>
    person.id !== requester.id && canFor(person, "approvals.decideAny", requester);
  return approver.kind === "hr" && !hr.some(decides);
}

export interface Assignment {
  approver: Approver;
  /** Those who may not decide the step, in person or as a delegate. */
  barredIds: string[];
}

/** Who decides a step once these people have approved earlier ones. They may again only if nobody else can. */
export function assignmentAfter(
  approvedByIds: string[],
  meantFor: Approver,
  requester: Placement,
  candidates: Candidates,
): Assignment {
  const others = candidatesWithout(candidates, approvedByIds);
  const approver = approverFor(meantFor, requester, others);
  if (!hasNobody(approver, requester, others)) return { approver, barredIds: approvedByIds };
  return { approver: approverFor(meantFor, requester, candidates), barredIds: [] };
}

/** `forManager` says that the step follows a change of the requester's manager. */
export type RouteStep = Approver & { forManager: boolean };

const MANAGER_STEP: WorkflowStep = { kind: "manager", personId: null, amountOver: null };

/** The approvers of a request, in order. Nobody is asked twice in a row. */
export function routeOf(
  steps: WorkflowStep[],
  { requester, amount }: { requester: Placement; amount: MinorUnits },
  candidates: Candidates,
): RouteStep[] {
  const running = steps.filter(({ amountOver }) => amountOver === null || amount >= amountOver);
  const route: RouteStep[] = [];
  for (const { kind, personId } of running.length > 0 ? running : [MANAGER_STEP]) {
    const forManager = kind === "manager";
    const approver = approverFor(personOrHr(forManager ? requester.managerId : personId), requester, candidates);
    const previous = route.at(-1);
    if (previous && isSameApprover(approver, previous)) previous.forManager &&= forManager;
    else route.push({ ...approver, forManager });
  }
  return route;
}

/** A manager who submits for someone without an address has agreed to it, so their own step needs no second tap. */
export function submitsAsManager(member: Rights & { id: string }, requester: Placement): boolean {
  return !requester.hasEmail && requester.managerId === member.id && !canFor(member, "approvals.decideAny", requester);
}
