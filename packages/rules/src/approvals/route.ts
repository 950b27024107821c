import type { MinorUnits } from "../money/currency.ts";
import type { WorkflowStep } from "./workflow.ts";

/** A person's id, or null for anyone in HR. */
export type ApproverId = string | null;

export interface Requester {
  id: string;
  managerId: string | null;
}

/** Who can approve today. */
export interface Roster {
  /** Active employees by id, each with their delegate if one stands in. */
  people: Map<string, { name: string; delegateId: string | null }>;
  hrIds: string[];
  fallbackId: string | null;
}

const HR = null;

/** As if these people had left, so that their steps go to someone else. */
export function rosterWithout(roster: Roster, barredIds: string[]): Roster {
  // Rerouting asks this for every waiting step of the company, and hardly any bars someone.
  if (barredIds.length === 0) return roster;

  const { people, hrIds, fallbackId } = roster;
  return {
    people: new Map([...people].filter(([id]) => !barredIds.includes(id))),
    hrIds: hrIds.filter((id) => !barredIds.includes(id)),
    fallbackId,
  };
}

/** Who decides a step that is meant for this approver. It is never the requester. */
export function approverFor(meantFor: ApproverId, requester: Requester, roster: Roster): ApproverId {
  const canDecide = (id: ApproverId): id is string => id !== null && id !== requester.id && roster.people.has(id);

  if (canDecide(meantFor) && roster.people.get(meantFor)?.delegateId !== requester.id) return meantFor;
  if (!hasNobody(HR, requester.id, roster)) return HR;
  return [requester.managerId, roster.fallbackId].find(canDecide) ?? HR;
}

/** True of a step for HR when the requester is all of HR. */
export function hasNobody(approverId: ApproverId, requesterId: string, { hrIds }: Roster): boolean {
  return approverId === HR && hrIds.every((id) => id === requesterId);
}

/** The approvers of a request, in order. Nobody is asked twice in a row. */
export function routeOf(
  steps: WorkflowStep[],
  { requester, amount }: { requester: Requester; amount: MinorUnits },
  roster: Roster,
): ApproverId[] {
  const running = steps.filter(({ amountOver }) => amountOver === null || amount >= amountOver);
  const meantFor = running.map(({ kind, personId }) => (kind === "manager" ? requester.managerId : personId));
  const route = (running.length > 0 ? meantFor : [requester.managerId]).map((id) => approverFor(id, requester, roster));
  return route.filter((approverId, index) => approverId !== route[index - 1]);
}
