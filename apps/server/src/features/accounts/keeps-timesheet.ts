import type { CalendarDate } from "@hr/rules/calendar/dates";
import { sql } from "kysely";
import { termsOnDate } from "../../context/scopes.ts";
import type { Db } from "../../database/database.ts";

export async function loadKeepsTimesheet(db: Db, memberId: string, date: CalendarDate): Promise<boolean> {
  const terms = await db
    .selectFrom(termsOnDate(sql.val(memberId), sql.val(date)).as("terms"))
    .select("keepsTimesheet")
    .executeTakeFirst();
  return terms?.keepsTimesheet ?? false;
}
