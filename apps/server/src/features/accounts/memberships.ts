import type { Role } from "@hr/rules/accounts/roles";
import type { Db } from "../../database/database.ts";

export interface Membership {
  memberId: string;
  orgId: string;
  organisationName: string;
  role: Role;
}

/** Where an account is an active member, or is invited under its address. */
export function loadMemberships(db: Db, accountId: string): Promise<Membership[]> {
  return db
    .selectFrom("accounts")
    .innerJoin("members", (join) =>
      join.on((eb) =>
        eb.or([
          eb("members.accountId", "=", eb.ref("accounts.id")),
          eb.and([eb("members.accountId", "is", null), eb("members.email", "=", eb.ref("accounts.email"))]),
        ]),
      ),
    )
    .innerJoin("organisations", "organisations.id", "members.orgId")
    .select(["members.id as memberId", "members.orgId", "organisations.name as organisationName", "members.role"])
    .where("accounts.id", "=", accountId)
    .where("members.active", "=", true)
    .orderBy("organisations.name")
    .execute();
}

export async function acceptInvitation(db: Db, accountId: string, memberId: string): Promise<void> {
  await db
    .updateTable("members")
    .set({ accountId })
    .where("id", "=", memberId)
    .where("accountId", "is", null)
    .execute();
}
