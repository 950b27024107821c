import { z } from "zod";
import { idField, noteField } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";

export const DECISIONS = ["approved", "rejected"] as const;

export const decisionInput = z.object({ stepId: idField, decision: z.enum(DECISIONS), comment: noteField });
export type DecisionInput = z.output<typeof decisionInput>;

export function checkDecision({ decision, comment }: DecisionInput): void {
  if (decision === "rejected" && comment === "") throw new Refusal("COMMENT_REQUIRED", { field: "comment" });
}

export const reassignmentInput = z.object({ stepId: idField, approverId: idField });
export type ReassignmentInput = z.output<typeof reassignmentInput>;
