import { PERMISSIONS, SCOPES, type Permission, type Scope } from "./permissions.ts";
import { OWN_WORK, ROLE_TABLE, ROLES, type Role } from "./roles.ts";

/** All that decides what a member may do. */
export interface Rights {
  role: Role;
  /** False for someone from outside the company, such as a consultant. */
  employed: boolean;
  /** The sites of the scope "sites". */
  managedSiteIds: string[];
}

/** Where a person stands in the company today. */
export interface Placement {
  id: string;
  managerId: string | null;
  /** Null for someone who is not employed. */
  siteId: string | null;
  hasEmail: boolean;
}

/** What a member may do with the records of one person. */
export interface Access {
  isOwn: boolean;
  permissions: Permission[];
}

type Holder = Pick<Rights, "role" | "employed">;

function roleGrants(role: Role, permission: Permission, scope: Scope): boolean {
  return ROLE_TABLE[role].grants[scope]?.includes(permission) ?? false;
}

export function hasScope({ role }: Holder, scope: Scope): boolean {
  return ROLE_TABLE[role].grants[scope] !== undefined;
}

export function scopesOf({ role, employed }: Holder, permission: Permission): Scope[] {
  const isOwnWork = employed && OWN_WORK.includes(permission);
  return SCOPES.filter((scope) => roleGrants(role, permission, scope) || (scope === "self" && isOwnWork));
}

/** Whether the member has the permission over anyone at all. */
export function can(member: Holder, permission: Permission): boolean {
  return scopesOf(member, permission).length > 0;
}

export function canForOthers(member: Holder, permission: Permission): boolean {
  return scopesOf(member, permission).some((scope) => scope !== "self");
}

export function canForEveryone(member: Holder, permission: Permission): boolean {
  return scopesOf(member, permission).includes("everyone");
}

/** Whether the member has the permission over all who work at a site. */
export function canAtSite(member: Rights, permission: Permission, siteId: string): boolean {
  const isManaged = scopesOf(member, permission).includes("sites") && member.managedSiteIds.includes(siteId);
  return isManaged || canForEveryone(member, permission);
}

/** The server's lists ask the same in SQL, and a test holds the two together. */
export function canFor(member: Rights & { id: string }, permission: Permission, person: Placement): boolean {
  const isWithin: Record<Scope, boolean> = {
    self: person.id === member.id,
    team: person.managerId === member.id,
    teamWithoutEmail: person.managerId === member.id && !person.hasEmail,
    sites: person.siteId !== null && member.managedSiteIds.includes(person.siteId),
    everyone: true,
  };
  return scopesOf(member, permission).some((scope) => isWithin[scope]);
}

export function accessTo(member: Rights & { id: string }, person: Placement): Access {
  return {
    isOwn: person.id === member.id,
    permissions: PERMISSIONS.filter((permission) => canFor(member, permission, person)),
  };
}

/** The roles that grant a permission, in one scope or in any. */
export function rolesWith(permission: Permission, scope?: Scope): Role[] {
  const scopes = scope ? [scope] : SCOPES;
  return ROLES.filter((role) => scopes.some((each) => roleGrants(role, permission, each)));
}

/** Changes whenever the member's rights do, so that what was made for the old ones can be told apart. */
export function rightsKey({ role, employed, managedSiteIds }: Rights): string {
  return [role, employed, ...managedSiteIds].join(" ");
}
