import { z } from "zod";
import { can, canForEveryone, type Rights } from "../accounts/access.ts";
import type { Permission } from "../accounts/permissions.ts";
import { ROLE_TABLE, ROLES, type Role } from "../accounts/roles.ts";
import { idField } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";

const MAX_MANAGED_SITES = 200;

/** A role, and the answers to the questions that some roles ask. */
export const roleChoice = z.object({
  role: z.enum(ROLES),
  employed: z.boolean().nullish(),
  managedSiteIds: z.array(idField).max(MAX_MANAGED_SITES).nullish(),
});

export type RoleChoice = z.output<typeof roleChoice>;

export function asksForSites(role: Role): boolean {
  return ROLE_TABLE[role].grants.sites !== undefined;
}

export function asksIfEmployed(role: Role): boolean {
  return ROLE_TABLE[role].employed === "optionally";
}

export function isEmployedAs({ role, employed }: RoleChoice): boolean {
  return asksIfEmployed(role) ? (employed ?? true) : ROLE_TABLE[role].employed === "always";
}

/** An answer to a question that the role does not ask is dropped. */
export function rightsOf(choice: RoleChoice): Rights {
  const { role } = choice;
  const managedSiteIds = asksForSites(role) ? [...new Set(choice.managedSiteIds)].sort() : [];
  if (asksForSites(role) && managedSiteIds.length === 0) {
    throw new Refusal("ROLE_NEEDS_SITES", { field: "managedSiteIds" });
  }
  return { role, employed: isEmployedAs(choice), managedSiteIds };
}

/**
 * The roles that a member may give, which are also those whose holders they may change. Only someone who manages
 * everyone handles a role that reaches beyond a team, so nobody else can widen their own rights.
 */
export function rolesManagedBy(member: Rights): Role[] {
  if (canForEveryone(member, "people.manage")) return [...ROLES];
  return can(member, "people.manage") ? ROLES.filter(staysWithinTeam) : [];
}

function staysWithinTeam(role: Role): boolean {
  const { sites, everyone } = ROLE_TABLE[role].grants;
  return sites === undefined && everyone === undefined;
}

/** Whether someone's team, and the requests that wait for them, must pass to somebody else. */
export function stopsApproving(
  before: Pick<Rights, "role" | "employed">,
  after: Pick<Rights, "role" | "employed">,
): boolean {
  const loses = (permission: Permission): boolean => can(before, permission) && !can(after, permission);
  return loses("team.lead") || loses("approvals.takePart");
}

/** The role that an import gives to someone whom it names as a manager. */
export function roleAsLeader(role: Role): Role {
  return role === "employee" ? "manager" : role;
}
