import { sql } from "kysely";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { replaceFactor } from "../accounts/second-factor/factors.ts";

/** Deletes the accounts of these addresses, unless any organisation has or has invited them. It needs the owner's rights. */
export async function eraseAccounts(db: Db, addresses: string[]): Promise<void> {
  const unused = await db
    .selectFrom("accounts")
    .select(["id", "email"])
    .where("email", "=", anyOf(addresses))
    .where(
      sql<boolean>`not exists (
        select from members where account_id = accounts.id or email = accounts.email or pending_email = accounts.email
      )`,
    )
    .forUpdate()
    .execute();

  for (const { id, email } of unused) {
    await db.deleteFrom("sessions").where("accountId", "=", id).execute();
    await db.deleteFrom("signInCodes").where("email", "=", email).execute();
    await replaceFactor(db, id, null);
    await db.deleteFrom("accounts").where("id", "=", id).execute();
  }
}
