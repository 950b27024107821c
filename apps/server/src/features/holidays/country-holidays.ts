import type { MemberContext } from "../../context/context.ts";

export async function addCountryHolidays(_context: MemberContext): Promise<void> {}
