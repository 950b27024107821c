import { monthOf, type CalendarMonth } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { lockOrganisation } from "../../../context/lock-organisation.ts";
import { requireHr } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { jsonb } from "../../../database/sql.ts";
import { monthInWords } from "../../../in-words.ts";
import { announceChange } from "../../../live/announce.ts";
import { notifyRole } from "../../notifications/notify-role.ts";
import { recordAudit } from "../../organisation/audit.ts";
import { draftVersionInThread } from "../counting.ts";
import { loadMonthFacts } from "../month/open-month.ts";
import { loadClosedMonth } from "../month/versions.ts";
import { closedNotice } from "./notices.ts";

/** Stores the month as it stands, as its next version. Lines left on the board do not stop it: payday will not wait. */
export async function closeMonth(context: MemberContext, month: CalendarMonth): Promise<number> {
  const { db, member, now, organisation, runtime } = context;
  requireHr(member);
  if (month > monthOf(dateInZone(now, organisation.timeZone))) throw new Refusal("MONTH_NOT_BEGUN");

  // Two people who close at once must make one version.
  await lockOrganisation(db);

  const closed = await loadClosedMonth(db, { month });
  const facts = await loadMonthFacts(context, month);
  const { peopleJson, differences } = await draftVersionInThread(runtime, { facts, closed });
  if (closed && differences.length === 0) throw new Refusal("MONTH_UNCHANGED");

  const version = (closed?.header.version ?? 0) + 1;
  const header = { ...facts.header, version };
  const { id } = await db
    .insertInto("monthVersions")
    .values({
      month,
      version,
      closedAt: now,
      closedBy: member.name,
      header: jsonb(header),
      differences: jsonb(differences),
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  await storePeople(db, id, peopleJson);

  const name = monthInWords(month);
  await recordAudit(context, {
    topic: "payroll",
    summary: { en: `Closed ${name.en} as version ${version}`, it: `Ha chiuso ${name.it} con la versione ${version}` },
  });
  await notifyRole(context, "payroll", closedNotice(header));
  await announceChange(db, [organisation.id]);
  return version;
}

async function storePeople(db: Db, versionId: string, peopleJson: string): Promise<void> {
  await sql`
    insert into month_version_people (version_id, member_id, name, payroll_number, site_ids, lines)
    select ${versionId}, person.*
    from json_to_recordset(${peopleJson})
      as person (id uuid, name text, "payrollNumber" text, "siteIds" uuid[], lines json)
  `.execute(db);
}
