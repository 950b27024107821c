import { canAtSite } from "@hr/rules/accounts/access";
import { FROM_THE_START } from "@hr/rules/calendar/dated";
import { dateInZone } from "@hr/rules/calendar/zones";
import { DEFAULT_PATTERN, type Terms, type WorkPattern } from "@hr/rules/people/terms";
import { Refusal } from "@hr/rules/refusals/refusal";
import { usualDays, type WorkRules } from "@hr/rules/schedules/work-calendar";
import { sql } from "kysely";
import type { Member, MemberContext, OrganisationContext } from "../../context/context.ts";
import { notAllowed, requirePermissionFor } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { anyOf, jsonb } from "../../database/sql.ts";

export interface NamedTerms extends Terms {
  /** Their own hours, or with a schedule the first week of its cycle. */
  week: WorkPattern;
  siteName: string;
  scheduleName: string | null;
  contractName: string;
}

/** The terms of the person in a row of `members`, in order of date. */
export const TERMS = sql<(Terms & { siteName: string })[]>`to_json(array(
  select json_build_object(
    'validFrom', valid_from, 'siteId', site_id, 'siteName', sites.name, 'timeZone', time_zone,
    'scheduleId', schedule_id, 'cycleStart', cycle_start, 'pattern', pattern, 'contractId', contract_id,
    'exemptFromClocking', exempt_from_clocking, 'keepsTimesheet', keeps_timesheet
  )
  from terms join sites on sites.id = terms.site_id where terms.member_id = members.id order by valid_from
))`;

/** Each person's terms, as they are stored. */
export async function loadTerms(db: Db, memberIds: string[]): Promise<Map<string, (Terms & { siteName: string })[]>> {
  const people = await db
    .selectFrom("members")
    .select(["id", TERMS.as("terms")])
    .where("id", "=", anyOf(memberIds))
    .execute();
  return new Map(people.map(({ id, terms }) => [id, terms]));
}

export async function listTerms(context: MemberContext, memberId: string): Promise<NamedTerms[]> {
  await requirePermissionFor(context, "people.manage", memberId);
  const history = (await loadNamedTerms(context, [memberId])).get(memberId);
  if (!history) throw notAllowed();
  return history;
}

/** Each person's terms, as HR reads them. */
export async function loadNamedTerms(
  { db, now, organisation, runtime }: OrganisationContext,
  memberIds: string[],
): Promise<Map<string, NamedTerms[]>> {
  const today = dateInZone(now, organisation.timeZone);
  const histories = await loadTerms(db, memberIds);
  const calendars = await runtime.effects.loadWorkCalendars(db, memberIds, { start: today, end: today });

  function named(terms: Terms & { siteName: string }, rules: WorkRules): NamedTerms {
    const days = usualDays(rules, terms, today);
    return {
      ...terms,
      week: terms.pattern.map((own, weekday) => days[weekday % days.length] ?? own),
      scheduleName: rules.schedules.get(terms.scheduleId ?? "")?.name ?? null,
      contractName: rules.contracts.get(terms.contractId)?.name ?? "",
    };
  }
  return new Map(
    calendars.entries().map(([id, rules]) => [id, (histories.get(id) ?? []).map((terms) => named(terms, rules))]),
  );
}

export function requireManagedSite(member: Member, siteId: string): void {
  if (!canAtSite(member, "people.manage", siteId)) throw new Refusal("SITE_NOT_MANAGED", { field: "siteId" });
}

/** Where a newcomer works: at the site named, or else at the first whose people the member manages. */
export async function chooseSite({ db, member }: MemberContext, siteId: string | null | undefined): Promise<string> {
  const sites = await db.selectFrom("sites").select("id").orderBy("active", "desc").orderBy("position").execute();
  const site = sites.find(({ id }) => (siteId ? id === siteId : canAtSite(member, "people.manage", id)));
  if (!site) throw notAllowed();
  requireManagedSite(member, site.id);
  return site.id;
}

/** What a newcomer gets: the default schedule and contract. With no default schedule they work the ordinary week. */
export async function loadUsualTerms(db: Db): Promise<Omit<Terms, "siteId" | "timeZone">> {
  const { contractId, scheduleId } = await db
    .selectFrom("contracts")
    .select((eb) => [
      "id as contractId",
      eb.selectFrom("schedules").select("id").where("isDefault", "=", true).as("scheduleId"),
    ])
    .where("isDefault", "=", true)
    .executeTakeFirstOrThrow();
  return {
    validFrom: FROM_THE_START,
    scheduleId,
    cycleStart: FROM_THE_START,
    pattern: DEFAULT_PATTERN,
    contractId,
    exemptFromClocking: false,
    keepsTimesheet: true,
  };
}

export async function giveFirstTerms({ db }: OrganisationContext, memberId: string, siteId: string): Promise<void> {
  await writeTerms(db, [{ ...(await loadUsualTerms(db)), memberId, siteId }]);
}

/** Each takes the place of any terms of that person that start on the same date. */
export async function writeTerms(db: Db, terms: (Omit<Terms, "timeZone"> & { memberId: string })[]): Promise<void> {
  await sql`
    insert into terms (
      member_id, valid_from, site_id, schedule_id, cycle_start, pattern, contract_id, exempt_from_clocking, keeps_timesheet
    )
    select * from jsonb_to_recordset(${jsonb(terms)}) as (
      "memberId" uuid, "validFrom" date, "siteId" uuid, "scheduleId" uuid, "cycleStart" date, pattern jsonb,
      "contractId" uuid, "exemptFromClocking" boolean, "keepsTimesheet" boolean
    )
    on conflict (member_id, valid_from) do update set
      site_id = excluded.site_id, schedule_id = excluded.schedule_id, cycle_start = excluded.cycle_start,
      pattern = excluded.pattern, contract_id = excluded.contract_id,
      exempt_from_clocking = excluded.exempt_from_clocking, keeps_timesheet = excluded.keeps_timesheet
  `.execute(db);
}
