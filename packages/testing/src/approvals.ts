export const DECIDE = `mutation ($stepId: Id!, $decision: Decision!, $comment: String! = "") { decide(stepId: $stepId, decision: $decision, comment: $comment) }`;

/** The step at which a record waits in this approver's inbox. */
export async function stepOf(approver, subjectId: string) {
  const { items } = await approver.send("{ inbox { items { stepId subjectId } } }");
  return items.find((item) => item.subjectId === subjectId).stepId;
}

export async function approve(approver, subjectId: string) {
  await approver.send(DECIDE, { stepId: await stepOf(approver, subjectId), decision: "approved" });
}

export async function reject(approver, subjectId: string, comment = "Please check it.") {
  await approver.send(DECIDE, { stepId: await stepOf(approver, subjectId), decision: "rejected", comment });
}

export const WITHDRAW_REQUEST = "mutation ($subjectId: Id!) { withdrawRequest(subjectId: $subjectId) }";
export const REASSIGN_STEP = `mutation ($stepId: Id!, $approverId: Id!) { reassignStep(stepId: $stepId, approverId: $approverId) }`;
export const SAVE_WORKFLOW = "mutation ($input: WorkflowInput!) { saveWorkflow(input: $input) }";
export const NAME_DELEGATE = "mutation ($input: DelegationInput!) { nameDelegate(input: $input) }";
export const END_DELEGATION = "mutation ($id: Id!) { endDelegation(id: $id) }";
export const SET_FALLBACK = "mutation ($approverId: Id) { setFallbackApprover(approverId: $approverId) }";
export const ROUTE_PREVIEW = `query ($draft: WorkflowInput!, $requesterId: Id!, $amount: MinorUnits! = 0) {
  routePreview(draft: $draft, requesterId: $requesterId, amount: $amount) { approverName }
}`;
const APPROVAL_HISTORY = `query ($subjectId: Id!) {
  approvalHistory(subjectId: $subjectId) {
    rounds { status steps { id status approverName delegateName hasNobody reassignedByName decidedByName onBehalfOfName comment } }
  }
}`;

export function withdraw(requester, subjectId: string) {
  return requester.send(WITHDRAW_REQUEST, { subjectId });
}

/** A record's rounds, newest first. */
export async function roundsOf(user, subjectId: string) {
  return (await user.send(APPROVAL_HISTORY, { subjectId })).rounds;
}

/** The ids of the records that wait for this person. */
export async function waitingFor(approver) {
  const { items } = await approver.send("{ inbox(waitingFor: me) { items { subjectId } } }");
  return items.map((item) => item.subjectId);
}

/** A step is `{ kind: "manager" | "hr" | "person", personId?, amountOver? }`. */
export function aWorkflow(editor, subject: string, steps, scope = "organisation") {
  return editor.send(SAVE_WORKFLOW, { input: { subject, scope, steps } });
}

export function aDelegation(approver, delegate, period = { start: "2027-03-01", end: "2027-03-12" }) {
  return approver.send(NAME_DELEGATE, { input: { delegateId: delegate.id, ...period } });
}
