import type { Outcome } from "@hr/rules/approvals/subjects";
import type { MemberContext } from "../../context/context.ts";

export async function settleLeave(_context: MemberContext, _id: string, _outcome: Outcome): Promise<void> {}
