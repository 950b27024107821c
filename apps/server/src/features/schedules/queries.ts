import type { Contract } from "@hr/rules/schedules/contract";
import type { Schedule } from "@hr/rules/schedules/schedule";
import type { Shift } from "@hr/rules/schedules/shift";
import { sql, type RawBuilder } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";

// An organisation has few of these, so each list is always read whole.
function listOf<Item>(table: string, columns: string): RawBuilder<Item[]> {
  return sql`to_json(array(
    select item from (select id, name, active, versions, ${sql.raw(columns)} from ${sql.table(table)}) as item
    order by active desc, name
  ))`;
}

export const SHIFTS = listOf<Shift>("shifts", "label, colour");
export const SCHEDULES = listOf<Schedule>("schedules", `is_default as "isDefault"`);
export const CONTRACTS = listOf<Contract>("contracts", `is_default as "isDefault"`);

export async function loadAll<Item>(db: Db, list: RawBuilder<Item[]>): Promise<Item[]> {
  const { items } = await db.selectNoFrom(list.as("items")).executeTakeFirstOrThrow();
  return items;
}

export function listShifts({ db, member }: MemberContext): Promise<Shift[]> {
  requirePermission(member, "roster.plan");
  return loadAll(db, SHIFTS);
}

export function listSchedules({ db, member }: MemberContext): Promise<Schedule[]> {
  requirePermission(member, "people.manage");
  return loadAll(db, SCHEDULES);
}

export function listContracts({ db, member }: MemberContext): Promise<Contract[]> {
  requirePermission(member, "people.manage");
  return loadAll(db, CONTRACTS);
}

/** Everyone whose terms name one of these schedules or contracts, on any date. */
export async function loadHolderIds(db: Db, column: "scheduleId" | "contractId", ids: string[]): Promise<string[]> {
  const terms = await db.selectFrom("terms").select("memberId").distinct().where(column, "=", anyOf(ids)).execute();
  return terms.map(({ memberId }) => memberId);
}

/** Everyone who has the shift in a schedule or in the roster. */
export async function loadShiftWorkerIds(db: Db, shiftId: string): Promise<string[]> {
  const schedules = (await loadAll(db, SCHEDULES)).filter(({ versions }) =>
    versions.some(({ days }) => days.includes(shiftId)),
  );
  const scheduled = await loadHolderIds(
    db,
    "scheduleId",
    schedules.map(({ id }) => id),
  );
  const rostered = await db
    .selectFrom("rosterDays")
    .select("memberId")
    .distinct()
    .where("entry", "=", shiftId)
    .execute();
  return [...new Set([...scheduled, ...rostered.map(({ memberId }) => memberId)])];
}
