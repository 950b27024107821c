import { randomUUID } from "node:crypto";
import type { Period } from "@hr/rules/calendar/dates";
import type { AbsenceCategory } from "@hr/rules/leave/category";
import type { PersonalShutdown, ShutdownLeave } from "@hr/rules/leave/shutdown";
import { sql, type RawBuilder } from "kysely";
import { lockOrganisation } from "../../../context/lock-organisation.ts";
import { notAllowed } from "../../../context/permissions.ts";
import { batchesOf } from "../../../database/batches.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import { employedIn } from "../../people/employments.ts";
import { selectCategories } from "../categories/category-queries.ts";
import type { NewLeave } from "../leave-records.ts";

export interface Shutdown extends PersonalShutdown {
  /** By member id: their own category, or null if they are left out. */
  exceptions: Map<string, AbsenceCategory | null>;
}

const EXCEPTIONS = sql<{ memberId: string; categoryId: string | null }[]>`to_json(array(
  select json_build_object('memberId', member_id, 'categoryId', exception.category_id)
  from shutdown_exceptions as exception where shutdown_id = shutdowns.id
))`;

/** Those that are not cancelled, in the order in which they were booked. */
export async function loadShutdowns(db: Db, condition: RawBuilder<boolean>): Promise<Shutdown[]> {
  const rows = await db
    .selectFrom("shutdowns")
    .select(["id", "siteId", "categoryId", "startDate as start", "endDate as end", "note"])
    .select(EXCEPTIONS.as("exceptions"))
    .where("cancelled", "=", false)
    .where(condition)
    .orderBy("position")
    .execute();
  if (rows.length === 0) return [];

  const categories = await selectCategories(db).execute();
  const categoryOf = ({ categoryId }: { categoryId: string | null }): AbsenceCategory | null =>
    categories.find(({ id }) => id === categoryId) ?? null;
  return rows.map((row) => ({
    ...row,
    category: categoryOf(row),
    exceptions: new Map(row.exceptions.map((exception) => [exception.memberId, categoryOf(exception)])),
  }));
}

export function shutdownFor(memberId: string, { exceptions, ...shutdown }: Shutdown): PersonalShutdown {
  const category = exceptions.get(memberId);
  return category === undefined ? shutdown : { ...shutdown, category };
}

/** Takes the organisation's lock, so that changes to shutdowns take turns, and reads the shutdown as it then stands. */
export async function lockShutdown(
  db: Db,
  id: string,
): Promise<Period & { siteId: string | null; cancelled: boolean }> {
  await lockOrganisation(db);
  return db
    .selectFrom("shutdowns")
    .select(["siteId", "startDate as start", "endDate as end", "cancelled"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
}

/** Everyone who has ever had terms at the site. Their calendars tell on which days they belong to it. */
export async function loadStaffOf(
  db: Db,
  { siteId, start, end }: Period & { siteId: string | null },
): Promise<string[]> {
  const everyone = db.selectFrom("members").select("id").where(employedIn({ start, end }));
  const staff = siteId
    ? everyone.where("id", "in", db.selectFrom("terms").select("memberId").where("siteId", "=", siteId))
    : everyone;
  return (await staff.execute()).map(({ id }) => id);
}

/** Leaves out someone who was deactivated before they started. Their calendar does not show that. */
export async function loadEmployedIds(db: Db, memberIds: string[], period: Period): Promise<string[]> {
  const people = await db
    .selectFrom("members")
    .select("id")
    .where("id", "=", anyOf(memberIds))
    .where(employedIn(period))
    .execute();
  return people.map(({ id }) => id);
}

export function asNewLeave(memberId: string, leave: ShutdownLeave): NewLeave {
  return { ...leave, id: randomUUID(), memberId, status: "approved", certificate: "", yieldsToWork: false };
}

/** The shutdown books no more leave for these people. */
export function leaveOut(db: Db, shutdownId: string, memberIds: string[]): Promise<void> {
  return saveExceptions(db, { shutdownId, categoryId: null }, memberIds);
}

export async function saveExceptions(
  db: Db,
  { shutdownId, categoryId }: { shutdownId: string; categoryId: string | null },
  memberIds: string[],
): Promise<void> {
  for (const batch of batchesOf(memberIds)) {
    await db
      .insertInto("shutdownExceptions")
      .values(batch.map((memberId) => ({ shutdownId, memberId, categoryId })))
      .onConflict((conflict) => conflict.columns(["shutdownId", "memberId"]).doUpdateSet({ categoryId }))
      .execute();
  }
}
