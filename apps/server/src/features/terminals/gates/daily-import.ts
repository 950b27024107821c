import { dateInZone, startOfDayInZone } from "@hr/rules/calendar/zones";
import type { KeyCaller, MemberContext } from "../../../context/context.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";

/**
 * Gives the id of the import that takes a key's punches today. A gate may call for each punch, so a day's calls share
 * one import and one audit entry. Once HR has undone that import, the next punch starts another.
 */
export async function openDailyImport(context: MemberContext, key: KeyCaller): Promise<string> {
  const { db, member, now } = context;
  const { timeZone } = context.organisation;
  const open = await db
    .selectFrom("punchImports")
    .select("id")
    .where("apiKeyId", "=", key.id)
    .where("startedAt", ">=", startOfDayInZone(dateInZone(now, timeZone), timeZone))
    .where("status", "=", "imported")
    .orderBy("sequence")
    .limit(1)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (open) return open.id;

  const { id } = await db
    .insertInto("punchImports")
    .values({
      apiKeyId: key.id,
      fileName: `${key.name} (API)`,
      layoutId: "",
      startedBy: member.id,
      startedAt: now,
      status: "imported",
      progress: 1,
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  await recordAudit(context, {
    topic: "corrections",
    summary: { en: "Began to send the day's punches", it: "Ha iniziato a inviare le timbrature del giorno" },
  });
  return id;
}
