import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";

export interface ShiftFlags {
  /** An office with one set of usual hours does not. */
  worksShifts: boolean;
  hasOwnShifts: boolean;
}

export async function loadShiftFlags({ db, member }: MemberContext): Promise<ShiftFlags> {
  const { worksShifts, isPlanned } = await db
    .selectNoFrom([
      sql<boolean>`(select count(*) > 1 from shifts where active)`.as("worksShifts"),
      sql<boolean>`(
        exists (select from terms where member_id = ${member.id} and schedule_id is not null)
        or exists (select from roster_days where member_id = ${member.id})
      )`.as("isPlanned"),
    ])
    .executeTakeFirstOrThrow();
  return { worksShifts, hasOwnShifts: worksShifts && isPlanned };
}
