import type { ReactNode } from "react";

/** A record's history of approval, whom it waits for, and Withdraw for its requester. */
export function ApprovalTrail(_props: { subjectId: string }): ReactNode {
  return null;
}
