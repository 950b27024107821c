import { monthOf, type CalendarMonth } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { MonthHeader } from "@hr/rules/payroll/payroll-month";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext, WritingTask } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { jsonb, refuseBreachOf } from "../../../database/sql.ts";
import { announceChange } from "../../../live/announce.ts";
import { translatedMonth } from "../../../translated.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { draftVersionInThread, type MonthAndVersion, type VersionDraft } from "../counting.ts";
import { loadMonthAndVersion } from "../month/source.ts";
import { loadOutline } from "../month/versions.ts";
import { tellConsultants } from "./tell-consultants.ts";

/** Stores the month as it stands, as its next version. Lines left on the board do not stop it: payday will not wait. */
export async function closeMonth(task: WritingTask, month: CalendarMonth): Promise<number> {
  const { facts, closed } = await task.inTransaction((context) => loadMonthToClose(context, month));
  const draft = await draftVersionInThread(task.runtime, { facts, closed });
  if (facts.payees.length === 0 && !closed) throw new Refusal("MONTH_HAS_NOBODY");
  if (closed && draft.differences.length === 0) throw new Refusal("MONTH_UNCHANGED");

  const header = { ...facts.header, version: (closed?.header.version ?? 0) + 1 };
  return task.commit((context) => storeVersion(context, header, draft));
}

function loadMonthToClose(context: MemberContext, month: CalendarMonth): Promise<MonthAndVersion> {
  const { member, now, organisation } = context;
  requirePermission(member, "payroll.manage");
  if (month > monthOf(dateInZone(now, organisation.timeZone))) throw new Refusal("MONTH_NOT_BEGUN");
  return loadMonthAndVersion(context, month);
}

/** Two people who close at once count the same version. The second is refused, as if they had come later. */
async function storeVersion(
  context: MemberContext,
  counted: MonthHeader & { version: number },
  { peopleJson, differences }: VersionDraft,
): Promise<number> {
  const { db, member, now, organisation } = context;
  const header = { ...counted, closedOn: dateInZone(now, organisation.timeZone) };
  const { month, version } = header;
  requirePermission(member, "payroll.manage");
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
    .executeTakeFirstOrThrow()
    .catch(refuseBreachOf("month_versions_org_id_month_version_key", new Refusal("MONTH_UNCHANGED")));
  await storePeople(db, id, peopleJson);

  const name = translatedMonth(month);
  await recordAudit(context, {
    topic: "payroll",
    summary: { en: `Closed ${name.en} as version ${version}`, it: `Ha chiuso ${name.it} con la versione ${version}` },
  });
  await tellConsultants(context, await loadOutline(db, { id, header }));
  await announceChange(db, [organisation.id]);
  return version;
}

async function storePeople(db: Db, versionId: string, peopleJson: string): Promise<void> {
  await sql`
    insert into month_version_people (
      version_id, member_id, name, payroll_number, codice_fiscale, tracked_from, site_ids,
      keys, lines, days, certificates, staff_changes
    )
    select ${versionId}, person.*
    from json_to_recordset(${peopleJson}) as person (
      id uuid, name text, "payrollNumber" text, "codiceFiscale" text, "trackedFrom" date, "siteIds" uuid[],
      keys text[], lines json, days json, certificates json, "staffChanges" json
    )
  `.execute(db);
}
