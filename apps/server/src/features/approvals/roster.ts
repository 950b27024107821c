import { EMPLOYEE_ROLES } from "@hr/rules/accounts/roles";
import type { Roster } from "@hr/rules/approvals/route";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import { anyOf } from "../../database/sql.ts";

export function selectDelegationsInForce({ db, now }: OrganisationContext) {
  return db
    .selectFrom("delegations")
    .select(["approverId", "delegateId"])
    .where("startsAt", "<=", now)
    .where("endsAt", ">", now);
}

/** Those who can approve today, out of HR, the fallback and the people named. */
export async function loadRoster(context: OrganisationContext, namedIds: (string | null)[]): Promise<Roster> {
  const isFallback = sql<boolean>`members.id = (select fallback_id from approval_settings)`;
  const people = await context.db
    .selectFrom("members")
    .leftJoin(selectDelegationsInForce(context).as("delegation"), "delegation.approverId", "members.id")
    .select(["id", "name", "role", "delegateId", isFallback.as("isFallback")])
    .where("active", "=", true)
    .where("role", "=", anyOf(EMPLOYEE_ROLES))
    .where((eb) =>
      eb.or([eb("id", "=", anyOf(namedIds.filter((id) => id !== null))), eb("role", "=", sql.lit("hr")), isFallback]),
    )
    .execute();

  return {
    people: new Map(people.map((person) => [person.id, person])),
    hrIds: people.filter(({ role }) => role === "hr").map(({ id }) => id),
    fallbackId: people.find((person) => person.isFallback)?.id ?? null,
  };
}

/** Refuses someone who is deactivated, a consultant or of another organisation. */
export function requireApprover({ people }: Roster, id: string, field: string): { name: string } {
  const approver = people.get(id);
  if (!approver) throw new Refusal("CANNOT_APPROVE", { field });
  return approver;
}
