import { rolesWith, scopesOf } from "@hr/rules/accounts/access";
import { SCOPES, type Permission, type Scope } from "@hr/rules/accounts/permissions";
import type { Role } from "@hr/rules/accounts/roles";
import { dateInZone } from "@hr/rules/calendar/zones";
import { sql, type Expression, type RawBuilder } from "kysely";
import type { TermsInForce } from "../database/tables.generated.ts";
import type { MemberContext, OrganisationContext } from "./context.ts";

/** A subquery for the terms of a member on a date. Both are expressions. */
export function termsOnDate(memberId: Expression<unknown>, date: Expression<unknown>): RawBuilder<TermsInForce> {
  return sql`(select * from terms_in_force as terms where terms.member_id = ${memberId} and terms.days @> ${date}::date)`;
}

/** Where the person in a row of `members` works today. Null for someone who is not employed. */
function siteOf({ now, organisation }: OrganisationContext, person: string): RawBuilder<string | null> {
  const terms = termsOnDate(sql.ref(`${person}.id`), sql.val(dateInZone(now, organisation.timeZone)));
  return sql`(select site_id from ${terms} as today where ${sql.ref(`${person}.employed`)})`;
}

/** The SQL twin of `canFor`. Holder and person are names for rows of `members`. */
function isWithin(context: OrganisationContext, scope: Scope, holder: string, person: string): RawBuilder<boolean> {
  switch (scope) {
    case "self":
      return sql`${sql.ref(`${person}.id`)} = ${sql.ref(`${holder}.id`)}`;
    case "team":
      return sql`${sql.ref(`${person}.managerId`)} = ${sql.ref(`${holder}.id`)}`;
    case "teamWithoutEmail":
      return sql`(${isWithin(context, "team", holder, person)} and ${sql.ref(`${person}.email`)} is null)`;
    case "sites":
      return sql`${siteOf(context, person)} = any(${sql.ref(`${holder}.managedSiteIds`)})`;
    case "everyone":
      return sql`true`;
  }
}

/** A condition on a column of member ids: the context's member has the permission over that person. */
export function inScope(context: MemberContext, permission: Permission, column: string): RawBuilder<boolean> {
  const { id, managedSiteIds } = context.member;
  const scopes = scopesOf(context.member, permission);
  if (scopes.length === 0) return sql`false`;
  if (scopes.includes("everyone")) return sql`true`;

  const conditions = scopes.map((scope) => isWithin(context, scope, "holder", "person"));
  return sql`${sql.ref(column)} in (
    select person.id
    from members as person, (values (${id}::uuid, ${managedSiteIds}::uuid[])) as holder (id, managed_site_ids)
    where ${sql.join(conditions, sql` or `)}
  )`;
}

/** The roles are literals, so that a prepared statement's plan knows how few people have them. */
export function hasRole(holder: string, roles: Role[]): RawBuilder<boolean> {
  return sql`${sql.ref(`${holder}.role`)} in (${sql.join(roles.map((role) => sql.lit(role)))})`;
}

/** A condition on two rows of `members`: the role of the one grants the permission over the other. */
export function roleGrants(
  context: OrganisationContext,
  permission: Permission,
  { holder, person }: { holder: string; person: string },
): RawBuilder<boolean> {
  const conditions = SCOPES.flatMap((scope) => {
    const roles = rolesWith(permission, scope);
    return roles.length === 0 ? [] : sql`${hasRole(holder, roles)} and ${isWithin(context, scope, holder, person)}`;
  });
  return sql`(${sql.join(conditions, sql` or `)})`;
}

export function selectPlacements(context: OrganisationContext) {
  return context.db
    .selectFrom("members")
    .select(["id", "name", "managerId", siteOf(context, "members").as("siteId")])
    .select(sql<boolean>`email is not null`.as("hasEmail"));
}
