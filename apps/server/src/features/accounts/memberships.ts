import type { Role } from "@hr/rules/accounts/roles";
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
}

/** Where an account is a member with access, or is invited under its address. */
export async function loadMemberships({ database, clock }: Runtime, accountId: string): Promise<Membership[]> {
  const isNewAddress = sql<boolean>`(members.pending_email = accounts.email and not exists (
    select from members as holder where holder.email = accounts.email and holder.org_id = members.org_id
  ))`;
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
    .where("accounts.id", "=", accountId)
    .where("members.active", "=", true)
    .orderBy("organisations.name")
    .execute();

  const memberIds = memberships.map(({ memberId }) => memberId);
  const leaverIds = await findLeavers(database.owner, clock(), memberIds);
  return memberships.filter(({ memberId }) => !leaverIds.includes(memberId));
}

export async function acceptInvitation(db: Db, accountId: string, memberId: string): Promise<void> {
  await db
    .updateTable("members")
    .set({ accountId })
    .where("id", "=", memberId)
    .where("accountId", "is", null)
    .execute();
}
