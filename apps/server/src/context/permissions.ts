import { accessTo, can, canFor, canForOthers, scopesOf, type Access, type Placement } from "@hr/rules/accounts/access";
import type { Permission } from "@hr/rules/accounts/permissions";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Member, MemberContext, OrganisationContext } from "./context.ts";
import { selectPlacements } from "./scopes.ts";

/** Also the answer for a record that does not exist, so that ids reveal nothing. */
export function notAllowed(): Refusal {
  return new Refusal("NOT_ALLOWED");
}

/** For what names no other person. A list of people's records also needs `inScope`. */
export function requirePermission(member: Member, permission: Permission): void {
  if (!can(member, permission)) throw notAllowed();
}

/** For a team's list, which would be of no use to someone who sees only themselves. */
export function requirePermissionForOthers(member: Member, permission: Permission): void {
  if (!canForOthers(member, permission)) throw notAllowed();
}

export async function requirePermissionFor(
  context: MemberContext,
  permission: Permission,
  personId: string,
): Promise<void> {
  const { member } = context;
  if (personId === member.id && scopesOf(member, permission).includes("self")) return;
  if (!canFor(member, permission, await loadPlacement(context, personId))) throw notAllowed();
}

export function loadPlacement(context: OrganisationContext, personId: string): Promise<Placement & { name: string }> {
  return selectPlacements(context).where("id", "=", personId).executeTakeFirstOrThrow(notAllowed);
}

/** For a rule whose answer depends on who asks. */
export async function loadAccess(context: MemberContext, personId: string): Promise<Access> {
  return accessTo(context.member, await loadPlacement(context, personId));
}
