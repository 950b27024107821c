import { can, rolesWith } from "@hr/rules/accounts/access";
import type { Candidates } from "@hr/rules/approvals/route";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import { hasRole } from "../../../context/scopes.ts";
import { anyOf } from "../../../database/sql.ts";

export function selectDelegationsInForce({ db, now }: OrganisationContext) {
  return db
    .selectFrom("delegations")
    .select(["approverId", "delegateId"])
    .where("startsAt", "<=", now)
    .where("endsAt", ">", now);
}

/** Those who can approve today, out of HR, the fallback and the people named. */
export async function loadCandidates(context: OrganisationContext, namedIds: (string | null)[]): Promise<Candidates> {
  const isFallback = sql<boolean>`members.id = (select fallback_id from approval_settings)`;
  const hrRoles = rolesWith("approvals.decideAny");
  const people = await context.db
    .selectFrom("members")
    .leftJoin(selectDelegationsInForce(context).as("delegation"), "delegation.approverId", "members.id")
    .select(["id", "name", "role", "employed", "managedSiteIds", "delegateId", isFallback.as("isFallback")])
    .where("active", "=", true)
    .where("email", "is not", null)
    .where((eb) =>
      eb.or([eb("id", "=", anyOf(namedIds.filter((id) => id !== null))), hasRole("members", hrRoles), isFallback]),
    )
    .execute();

  const approvers = people.filter((person) => can(person, "approvals.takePart"));
  return {
    people: new Map(approvers.map((person) => [person.id, person])),
    hr: approvers.filter((person) => can(person, "approvals.decideAny")),
    fallbackId: approvers.find((person) => person.isFallback)?.id ?? null,
  };
}

/** Refuses someone who is deactivated, not employed, without an address or of another organisation. */
export function requireApprover({ people }: Candidates, id: string, field: string): { name: string } {
  const approver = people.get(id);
  if (!approver) throw new Refusal("CANNOT_APPROVE", { field });
  return approver;
}
