import type { CalendarMonth } from "@hr/rules/calendar/dates";
import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { MonthHeader } from "@hr/rules/payroll/payroll-month";
import { sql } from "kysely";
import { notAllowed } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import type { StoredMonth } from "./count-month.ts";

export interface MonthVersion {
  version: number;
  closedAt: Date;
  closedBy: string;
  differenceCount: number;
}

/** Newest first. */
export function listVersions(db: Db, month: CalendarMonth): Promise<MonthVersion[]> {
  return db
    .selectFrom("monthVersions")
    .select(["version", "closedAt", "closedBy", sql<number>`jsonb_array_length(differences)`.as("differenceCount")])
    .where("month", "=", month)
    .orderBy("version", "desc")
    .execute();
}

/** The version named, or else the newest. An open month has none. */
export function findVersion(
  db: Db,
  { month, version }: MonthSelection,
): Promise<{ id: string; header: MonthHeader } | undefined> {
  const versions = db
    .selectFrom("monthVersions")
    .select(["id", sql<MonthHeader>`header`.as("header")])
    .where("month", "=", month);

  if (typeof version === "number") return versions.where("version", "=", version).executeTakeFirstOrThrow(notAllowed);
  return versions.orderBy("version", "desc").limit(1).executeTakeFirst();
}

export function selectVersionPeople(db: Db, versionId: string) {
  return db
    .selectFrom("monthVersionPeople")
    .select(["memberId as id", "name", "payrollNumber", "siteIds", sql<string>`lines::text`.as("linesJson")])
    .where("versionId", "=", versionId)
    .orderBy("name")
    .orderBy("memberId");
}

export async function loadClosedMonth(db: Db, selection: MonthSelection): Promise<StoredMonth | null> {
  const version = await findVersion(db, selection);
  if (!version) return null;
  return { header: version.header, people: await selectVersionPeople(db, version.id).execute() };
}
