import type { MemberContext } from "../../context/context.ts";

export async function handOnApprovals(_context: MemberContext, _fromId: string, _toId: string | null): Promise<void> {}
