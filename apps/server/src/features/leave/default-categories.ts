import type { MemberContext } from "../../context/context.ts";

export async function addDefaultAbsenceCategories(_context: MemberContext): Promise<void> {}
