import { SUBJECTS } from "@hr/rules/approvals/subjects";
import type { MemberContext } from "../../../context/context.ts";

export async function addDefaultWorkflows({ db }: MemberContext): Promise<void> {
  await db.insertInto("approvalSettings").defaultValues().execute();
  await db
    .insertInto("workflowSteps")
    .values(SUBJECTS.map((subject) => ({ subject, position: 1, kind: "manager" })))
    .execute();
}
