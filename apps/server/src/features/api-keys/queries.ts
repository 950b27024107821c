import { knownPermissions, type KeyPermission } from "@hr/rules/api-keys/key-permissions";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { sql, type RawBuilder } from "kysely";
import { KEY_LAST_DAY } from "../../context/api-key.ts";
import type { MemberContext, OrganisationContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";

export const KEY_STATUSES = ["active", "expired", "revoked"] as const;

type KeyStatus = (typeof KEY_STATUSES)[number];

interface ListedKey {
  id: string;
  name: string;
  permissions: KeyPermission[];
  ending: string;
  status: KeyStatus;
  madeByName: string;
  madeAt: Date;
  expiresOn: CalendarDate;
  lastDay: CalendarDate;
  lastUsedAt: Date | null;
}

function statusOfKey({ now, organisation }: OrganisationContext): RawBuilder<KeyStatus> {
  return sql`case
    when revoked_at is not null then 'revoked'
    when ${KEY_LAST_DAY} < ${dateInZone(now, organisation.timeZone)} then 'expired'
    else 'active'
  end`;
}

export function selectActiveKeys(context: OrganisationContext) {
  return context.db.selectFrom("apiKeys").where(statusOfKey(context), "=", "active");
}

/** Those that work come first, and then the newest. */
export async function listApiKeys(context: MemberContext, page: PageRequest): Promise<Page<ListedKey>> {
  requirePermission(context.member, "apiKeys.manage");
  const query = context.db
    .selectFrom("apiKeys")
    .innerJoin("members", "members.id", "apiKeys.madeBy")
    .select(["apiKeys.id", "apiKeys.name", "permissions", "ending", "madeAt", "expiresOn", "lastUsedAt"])
    .select(["members.name as madeByName", KEY_LAST_DAY.as("lastDay"), statusOfKey(context).as("status")])
    .orderBy(sql`${statusOfKey(context)} <> 'active'`)
    .orderBy("sequence", "desc");

  const { items, nextOffset } = await loadPage(query, page);
  return { items: items.map((key) => ({ ...key, permissions: knownPermissions(key.permissions) })), nextOffset };
}
