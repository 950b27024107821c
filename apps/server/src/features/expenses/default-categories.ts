import type { MemberContext } from "../../context/context.ts";

export async function addDefaultExpenseCategories(_context: MemberContext): Promise<void> {}
