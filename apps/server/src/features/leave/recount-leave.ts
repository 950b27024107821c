import type { MemberContext } from "../../context/context.ts";

export async function recountLeave(_context: MemberContext, _memberIds: string[]): Promise<void> {}
