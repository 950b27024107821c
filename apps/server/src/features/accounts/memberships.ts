import type { Role } from "@hr/rules/accounts/roles";
import { requiredOf, type SignInRequirements } from "@hr/rules/accounts/sign-in-requirements";
import { dateAtOffset } from "@hr/rules/calendar/instants";
import { sql } from "kysely";
import { findLeavers } from "../../context/leavers.ts";
import type { Db } from "../../database/database.ts";
import type { Runtime } from "../../services.ts";

export interface Membership {
  memberId: string;
  orgId: string;
  organisationName: string;
  role: Role;
  /** HR has given the member this account's address, and they have yet to enter with it. */
  isNewAddress: boolean;
  /** False for an invitation and for a new address. */
  hasJoined: boolean;
  /** What the organisation requires of this member. */
  required: SignInRequirements;
  lacksSecondFactor: boolean;
}

/** What the organisation in a query requires. */
export const REQUIRED = sql<SignInRequirements>`json_build_object(
  'singleSignOn', organisations.requires_single_sign_on, 'secondFactor', organisations.requires_second_factor
)`;

/** False for a member who has a second factor. They move to a new address only through `confirmAddressChange`. */
export const MOVES_BY_SIGNING_IN = sql<boolean>`not exists (
  select from accounts as present where present.id = members.account_id and present.second_factor_id is not null
)`;

/** Where an account is a member with access, or is invited under its address. */
export async function loadMemberships({ database, clock }: Runtime, accountId: string): Promise<Membership[]> {
  const now = clock();
  const isNewAddress = sql<boolean>`(members.pending_email = accounts.email and not exists (
    select from members as holder where holder.email = accounts.email and holder.org_id = members.org_id
  ) and ${MOVES_BY_SIGNING_IN})`;
  const memberships = await database.owner
    .selectFrom("accounts")
    .innerJoin("members", (join) =>
      join.on((eb) =>
        eb.or([
          eb("members.accountId", "=", eb.ref("accounts.id")),
          eb.and([eb("members.accountId", "is", null), eb("members.email", "=", eb.ref("accounts.email"))]),
          isNewAddress,
        ]),
      ),
    )
    .innerJoin("organisations", "organisations.id", "members.orgId")
    .select(["members.id as memberId", "members.orgId", "organisations.name as organisationName", "members.role"])
    .select(sql<boolean>`${isNewAddress} is true`.as("isNewAddress"))
    .select(["members.employed", "members.accountId", "accounts.secondFactorId", REQUIRED.as("required")])
    .select(sql<boolean>`last_day(members.id) <= ${dateAtOffset(now, 0)}`.as("mayHaveLeft"))
    .where("accounts.id", "=", accountId)
    .where("members.active", "=", true)
    .orderBy("organisations.name")
    .execute();

  const inDoubt = memberships.filter(({ mayHaveLeft }) => mayHaveLeft).map(({ memberId }) => memberId);
  const leaverIds = inDoubt.length === 0 ? [] : await findLeavers(database.owner, now, inDoubt);
  return memberships
    .filter(({ memberId }) => !leaverIds.includes(memberId))
    .map(({ accountId: joinedAs, secondFactorId, ...membership }) => {
      const required = requiredOf(membership, membership.required);
      const lacksSecondFactor = required.secondFactor && secondFactorId === null;
      return { ...membership, hasJoined: joinedAs === accountId, required, lacksSecondFactor };
    });
}

export async function acceptInvitation(db: Db, accountId: string, memberId: string): Promise<void> {
  await db
    .updateTable("members")
    .set({ accountId })
    .where("id", "=", memberId)
    .where("accountId", "is", null)
    .execute();
}
