import { sql } from "kysely";
import { inOrganisation, loadMember, type MemberContext } from "../../context/context.ts";
import { findLeavers } from "../../context/leavers.ts";
import { notAllowed } from "../../context/permissions.ts";
import { countUse, withConnectionLimit } from "../../context/rate-limits.ts";
import type { Runtime } from "../../services.ts";
import { acceptInvitation, MOVES_BY_SIGNING_IN } from "./memberships.ts";

export interface FormerMembership {
  memberId: string;
  orgId: string;
  organisationName: string;
}

/** The members whose access has ended, and who have documents to fetch. */
async function loadLeaversBy(
  { database, clock }: Runtime,
  column: "accountId" | "email" | "pendingEmail",
  value: string,
): Promise<FormerMembership[]> {
  const members = await database.owner
    .selectFrom("members")
    .innerJoin("organisations", "organisations.id", "members.orgId")
    .select(["members.id as memberId", "members.orgId", "organisations.name as organisationName", "members.active"])
    .where(column, "=", value)
    .$if(column === "email", (query) => query.where("accountId", "is", null))
    .$if(column === "pendingEmail", (query) => query.where(MOVES_BY_SIGNING_IN))
    .where(
      sql<boolean>`exists (select from personal_documents where member_id = members.id and published_at is not null)`,
    )
    .orderBy("organisations.name")
    .execute();
  if (members.length === 0) return [];

  const memberIds = members.map(({ memberId }) => memberId);
  const leaverIds = await findLeavers(database.owner, clock(), memberIds);
  return members.filter(({ memberId, active }) => !active || leaverIds.includes(memberId));
}

export function loadFormerMemberships(runtime: Runtime, accountId: string): Promise<FormerMembership[]> {
  return loadLeaversBy(runtime, "accountId", accountId);
}

function forLeaver<Result>(
  runtime: Runtime,
  { orgId, memberId }: FormerMembership,
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  return inOrganisation(runtime, orgId, async (context) =>
    work({ ...context, member: await loadMember(context.db, memberId) }),
  );
}

/** Only for a leaver's own documents. Signing in gives them no token for the member, so all else stays closed. */
export async function asFormerMember<Result>(
  runtime: Runtime,
  { accountId, memberId }: { accountId: string; memberId: string },
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  await countUse("operations", accountId);
  const membership = (await loadFormerMemberships(runtime, accountId)).find((each) => each.memberId === memberId);
  if (!membership) throw notAllowed();
  return withConnectionLimit(memberId, () => forLeaver(runtime, membership, work));
}

/** A leaver loses their work mailbox, so HR may name a private address. Signing in with it moves their documents there. */
export async function claimFormerMemberships(
  runtime: Runtime,
  account: { accountId: string; email: string },
): Promise<void> {
  // Someone who has never signed in has no pending address: HR's entry replaces theirs at once.
  for (const { memberId } of await loadLeaversBy(runtime, "email", account.email)) {
    await acceptInvitation(runtime.database.owner, account.accountId, memberId);
  }
  for (const membership of await loadLeaversBy(runtime, "pendingEmail", account.email)) {
    await forLeaver(runtime, membership, (context) => runtime.effects.addressProved(context, account));
  }
}
