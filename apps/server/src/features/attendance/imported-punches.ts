import type { Punch } from "@hr/rules/attendance/punch";
import type { StoredPunch } from "@hr/rules/attendance/stored-punch";
import type { Period } from "@hr/rules/calendar/dates";
import { sql } from "kysely";
import type { Db } from "../../database/database.ts";
import { jsonb } from "../../database/sql.ts";

export interface MemberPeriod extends Period {
  memberId: string;
}

interface PunchKey {
  memberId: string;
  id: string;
}

/** Each person's punches of a period of their own, in every state. */
export async function loadPunchesIn(db: Db, periods: MemberPeriod[]): Promise<(StoredPunch & PunchKey)[]> {
  const { rows } = await sql<StoredPunch & PunchKey>`
    select punch.* from jsonb_to_recordset(${jsonb(periods)}) as period ("memberId" uuid, start date, "end" date), lateral (
      select member_id, id, kind, at, offset_minutes, work_date, source, state, to_be_voided from punches
      where member_id = period."memberId" and work_date between period.start and period."end"
      order by at, arrival
    ) as punch
  `.execute(db);
  return rows;
}

/** Its owners must be locked. What the file said is kept apart, so an imported punch can be made again from it. */
export async function replaceImportedPunches(
  db: Db,
  { removed, added }: { removed: PunchKey[]; added: (Punch & PunchKey & { receivedAt: Date })[] },
): Promise<void> {
  if (removed.length > 0) {
    await sql`
      delete from punches using jsonb_to_recordset(${jsonb(removed)}) as removed ("memberId" uuid, id uuid)
      where member_id = removed."memberId" and punches.id = removed.id
    `.execute(db);
  }
  await sql`
    insert into punches (member_id, id, kind, at, offset_minutes, work_date, received_at, source)
    select added.*, 'import' from jsonb_to_recordset(${jsonb(added)}) as added (
      "memberId" uuid, id uuid, kind punch_kind, at timestamptz, "offsetMinutes" integer, "workDate" date,
      "receivedAt" timestamptz
    )
    -- Of two punches that share an instant, the Out comes first.
    order by at, kind desc
  `.execute(db);
}
