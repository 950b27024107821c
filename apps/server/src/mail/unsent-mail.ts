import { sql } from "kysely";
import type { Db } from "../database/database.ts";
import type { MailStatus } from "../database/tables.generated.ts";

export async function markInvitationsWaiting(db: Db, addresses: string[]): Promise<void> {
  await sql`
    insert into unsent_mail (address, is_invitation, status)
    select unnest(${addresses}::text[]), true, 'waiting'
    on conflict (org_id, address, is_invitation) do update set status = excluded.status
  `.execute(db);
}

/** Changes nothing once another invitation has reached the address. */
export async function updateInvitation(db: Db, address: string, status: MailStatus): Promise<void> {
  await db
    .updateTable("unsentMail")
    .set({ status })
    .where("address", "=", address)
    .where("isInvitation", "=", true)
    .execute();
}

/** For mail other than an invitation. */
export async function markRefused(db: Db, address: string): Promise<void> {
  await db
    .insertInto("unsentMail")
    .values({ address, isInvitation: false, status: "refused" })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** An invitation that failed stays failed, whatever else reaches its address. */
export async function forgetRefusal(db: Db, address: string): Promise<void> {
  await db.deleteFrom("unsentMail").where("address", "=", address).where("isInvitation", "=", false).execute();
}

export async function forgetUnsentMail(db: Db, address: string): Promise<void> {
  await db.deleteFrom("unsentMail").where("address", "=", address).execute();
}

export async function forgetUnusedAddresses(db: Db): Promise<void> {
  await sql`
    delete from unsent_mail where not exists (select from members where address in (email, pending_email))
  `.execute(db);
}
