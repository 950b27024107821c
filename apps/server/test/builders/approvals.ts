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
