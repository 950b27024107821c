import type { StoredPunch } from "@hr/rules/attendance/stored-punch";
import { periodOfDays, withNeighbours } from "@hr/rules/calendar/dates";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { batchesOf } from "../../../database/batches.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf, jsonb } from "../../../database/sql.ts";
import { memberIdsOf, type MemberDay } from "../punches.ts";

/** By member id, in order of time. */
type PunchesOfPeople = Map<string, StoredPunch[]>;

/** The punches on and around these days, in every state. */
export async function loadPunchesOfPeople(db: Db, days: MemberDay[]): Promise<PunchesOfPeople> {
  const { start, end } = withNeighbours(periodOfDays(days));
  const punches = await db
    .selectFrom("punches")
    .select(["memberId", "id", "kind", "at", "offsetMinutes", "workDate", "source", "state", "toBeVoided"])
    .where("memberId", "=", anyOf(memberIdsOf(days)))
    .where("workDate", ">=", start)
    .where("workDate", "<=", end)
    .orderBy("at")
    .orderBy("arrival")
    .execute();
  return Map.groupBy(punches, ({ memberId }) => memberId);
}

function pick(punches: PunchesOfPeople, ids: string[]): (StoredPunch & { memberId: string })[] {
  const wanted = new Set(ids);
  return [...punches].flatMap(([memberId, own]) =>
    own.filter(({ id }) => wanted.has(id)).map((punch) => ({ ...punch, memberId })),
  );
}

export async function insertCorrections(
  { db, now }: MemberContext,
  punches: PunchesOfPeople,
  ids: string[],
): Promise<void> {
  const rows = pick(punches, ids).map((punch) => ({ ...punch, receivedAt: now }));
  for (const batch of batchesOf(rows)) await db.insertInto("punches").values(batch).execute();
}

export async function savePunchStates(db: Db, punches: PunchesOfPeople, ids: string[]): Promise<void> {
  await sql`
    update punches set state = changed.state
    from jsonb_to_recordset(${jsonb(pick(punches, ids))}) as changed ("memberId" uuid, id uuid, state punch_state)
    where member_id = changed."memberId" and punches.id = changed.id
  `.execute(db);
}
