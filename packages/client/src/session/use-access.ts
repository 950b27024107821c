import { accessTo, can, hasScope, type Access } from "@hr/rules/accounts/access";
import { PERMISSIONS, type Permission } from "@hr/rules/accounts/permissions";
import type { Area } from "@hr/rules/organisation/areas";
import { graphql } from "../api/graphql.ts";
import { useApiQuery } from "../api/use-api-query.ts";
import { useWorkplace } from "./session-context.ts";

const PERMISSIONS_OVER = graphql(`
  query PermissionsOver($memberId: Id!) {
    permissionsOver(memberId: $memberId)
  }
`);

export function useCan(permission: Permission): boolean {
  return can(useWorkplace().member, permission);
}

export function useArea(area: Area): boolean {
  return useWorkplace().flags.areas.includes(area);
}

/** What the member may do with one person's records. Give the person's manager where a manager's rights matter. */
export function useAccessTo({ memberId, managerId = null }: { memberId: string; managerId?: string | null }): Access {
  const { member } = useWorkplace();
  const known = accessTo(member, { id: memberId, managerId, siteId: null, hasEmail: true });

  // Only the server knows at which site someone works, and whether they have an address.
  const asksServer = hasScope(member, "sites") || (hasScope(member, "teamWithoutEmail") && !known.isOwn);
  const { data } = useApiQuery(PERMISSIONS_OVER, { memberId }, { enabled: asksServer });
  return data ? { ...known, permissions: PERMISSIONS.filter((each) => data.permissionsOver.includes(each)) } : known;
}
