import type { MemberContext } from "../../context/context.ts";

export async function addDefaultWorkflows(_context: MemberContext): Promise<void> {}
