import type { MemberContext } from "../../context/context.ts";

export async function watchBudget(_context: MemberContext, _tripId: string): Promise<void> {}
