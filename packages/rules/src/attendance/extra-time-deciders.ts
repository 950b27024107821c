import { canFor, type Placement } from "../accounts/access.ts";
import { approverFor, personOrHr, type Candidate, type Candidates } from "../approvals/route.ts";

/**
 * Those for whom a person's extra time waits. It goes where a request for their manager would go.
 * The candidates must include today's delegates.
 */
export function decidersOf(person: Placement, candidates: Candidates): Candidate[] {
  const { people, hr } = candidates;
  const approver = approverFor(personOrHr(person.managerId), person, candidates);
  const approvers =
    approver.kind === "person"
      ? [people.get(approver.id)]
      : hr.filter((holder) => holder.id !== person.id && canFor(holder, "extraTime.decide", person));
  const delegates = approvers.map((each) => (each?.delegateId ? people.get(each.delegateId) : undefined));

  return [...new Set([...approvers, ...delegates])]
    .filter((decider) => decider !== undefined)
    .filter(({ id }) => id !== person.id);
}
