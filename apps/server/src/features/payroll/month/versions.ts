import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { Certificate, MonthHeader, MonthOutline } from "@hr/rules/payroll/payroll-month";
import type { StaffChange } from "@hr/rules/payroll/staff-changes";
import { sql } from "kysely";
import { notAllowed } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import type { StoredMonth } from "./count-month.ts";

interface Version {
  id: string;
  header: MonthHeader & { version: number };
}

/** The version named, or else the newest. An open month has none. */
export function findVersion(db: Db, { month, version }: MonthSelection): Promise<Version | undefined> {
  const versions = db
    .selectFrom("monthVersions")
    .select(["id", sql<Version["header"]>`header`.as("header")])
    .where("month", "=", month);

  if (typeof version === "number") return versions.where("version", "=", version).executeTakeFirstOrThrow(notAllowed);
  return versions.orderBy("version", "desc").limit(1).executeTakeFirst();
}

function selectOutlines(db: Db, versionId: string) {
  return db
    .selectFrom("monthVersionPeople")
    .select(["memberId as id", "name", "payrollNumber", "codiceFiscale", "trackedFrom", "siteIds", "keys"])
    .select(sql<Certificate[]>`certificates`.as("certificates"))
    .select(sql<StaffChange[] | null>`staff_changes`.as("staffChanges"))
    .where("versionId", "=", versionId)
    .orderBy("name")
    .orderBy("memberId");
}

export function selectVersionPeople(db: Db, versionId: string, { withDays = false } = {}) {
  return selectOutlines(db, versionId)
    .select(sql<string>`lines::text`.as("linesJson"))
    .$if(withDays, (people) => people.select(sql<string>`days::text`.as("daysJson")));
}

export async function loadOutline(db: Db, { id, header }: Version): Promise<MonthOutline> {
  return { header, people: await selectOutlines(db, id).execute() };
}

export async function loadClosedMonth(
  db: Db,
  selection: MonthSelection,
  options?: { withDays: boolean },
): Promise<StoredMonth | null> {
  const version = await findVersion(db, selection);
  if (!version) return null;
  return { header: version.header, people: await selectVersionPeople(db, version.id, options).execute() };
}
