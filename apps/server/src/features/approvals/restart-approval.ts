import type { MemberContext } from "../../context/context.ts";
import { dropApproval } from "./drop-approval.ts";
import { startApproval, type Submission } from "./start-approval.ts";

/** Starts a new round for a record whose amount the member has raised. Nobody who raised it may decide that round. */
export async function restartApproval(context: MemberContext, submission: Submission): Promise<void> {
  const dropped = await dropApproval(context, submission.id);
  await startApproval(context, submission, [...(dropped?.increasedByIds ?? []), context.member.id]);
}
