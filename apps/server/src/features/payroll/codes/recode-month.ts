import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { recode } from "@hr/rules/payroll/recode";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { jsonb, refuseBreachOf } from "../../../database/sql.ts";
import { announceChange } from "../../../live/announce.ts";
import { translatedMonth } from "../../../translated.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { tellConsultants } from "../closing/tell-consultants.ts";
import { loadOpenHeader } from "../month/open-month.ts";
import { findVersion, loadOutline } from "../month/versions.ts";

/**
 * Makes the next version of a closed month from the figures that HR closed and today's numbers and codes.
 * Gives its number, or null if there was nothing to change.
 */
export async function recodeMonth(context: MemberContext, month: CalendarMonth): Promise<number | null> {
  const { db, member, organisation } = context;
  const closed = await findVersion(db, { month });
  if (!closed) return null;

  const people = await db.selectFrom("members").select(["id", "payrollNumber", "codiceFiscale"]).execute();
  const recoded = recode(await loadOutline(db, closed), { ...(await loadOpenHeader(context, month)), people });
  if (recoded.differences.length === 0) return null;

  const version = closed.header.version + 1;
  const header = { ...recoded.header, version };
  const closing = await db
    .selectFrom("monthVersions")
    .select(["closedAt", "closedBy"])
    .where("id", "=", closed.id)
    .executeTakeFirstOrThrow();
  const { id } = await db
    .insertInto("monthVersions")
    .values({
      ...closing,
      month,
      version,
      recodedBy: member.name,
      header: jsonb(header),
      differences: jsonb(recoded.differences),
    })
    .returning("id")
    .executeTakeFirstOrThrow()
    .catch(refuseBreachOf("month_versions_org_id_month_version_key", new Refusal("STALE_EDIT")));
  await copyPeople(db, closed.id, id);

  const name = translatedMonth(month);
  await recordAudit(context, {
    topic: "payroll",
    summary: {
      en: `Gave ${name.en} new numbers or codes, as version ${version}`,
      it: `Ha aggiornato matricole o codici di ${name.it} con la versione ${version}`,
    },
  });
  await tellConsultants(context, await loadOutline(db, { id, header }));
  await announceChange(db, [organisation.id]);
  return version;
}

async function copyPeople(db: Db, fromVersionId: string, toVersionId: string): Promise<void> {
  const kept = sql`member_id, site_ids, tracked_from, keys, lines, days, certificates, staff_changes`;
  await sql`
    insert into month_version_people (version_id, payroll_number, codice_fiscale, name, ${kept})
    select ${toVersionId}, members.payroll_number, members.codice_fiscale, closed.name, ${kept}
    from month_version_people as closed join members on members.id = member_id
    where version_id = ${fromVersionId}
  `.execute(db);
}
