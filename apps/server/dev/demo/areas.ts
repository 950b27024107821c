import type { Area } from "@hr/rules/organisation/areas";
import type { MemberContext } from "../../src/context/context.ts";
import { loadFlags } from "../../src/features/accounts/flags.ts";
import { chooseAreas } from "../../src/features/organisation/choose-areas.ts";

export async function switchOn(context: MemberContext, area: Area): Promise<void> {
  const { areas } = await loadFlags(context.db);
  await chooseAreas(context, [...areas, area]);
}
