import { Refusal } from "@hr/rules/refusals/refusal";
import type { Db } from "../../../database/database.ts";
import { refuseBreachOf } from "../../../database/sql.ts";
import type { Runtime } from "../../../services.ts";
import { ensureAccount } from "../sign-in-with-code.ts";
import type { Identity } from "./identity-provider.ts";

/** The address finds the account once. From then on the subject does, so whoever inherits the address gains nothing. */
export async function accountOfIdentity(runtime: Runtime, { issuer, subject, email }: Identity): Promise<string> {
  const db = runtime.database.owner;
  const linked = await db
    .selectFrom("identities")
    .innerJoin("accounts", "accounts.id", "identities.accountId")
    .select(["accounts.id", "accounts.email"])
    .where("issuer", "=", issuer)
    .where("subject", "=", subject)
    .executeTakeFirst();
  if (linked && !(await hasMoved(db, linked, email))) return linked.id;
  if (!email) throw new Refusal("ADDRESS_NOT_VERIFIED");

  const accountId = await ensureAccount(runtime, email);
  await db
    .insertInto("identities")
    .values({ issuer, subject, accountId })
    .onConflict((conflict) => conflict.columns(["issuer", "subject"]).doUpdateSet({ accountId }))
    .execute()
    .catch(refuseBreachOf("identities_one_per_account", new Refusal("ADDRESS_HAS_OTHER_IDENTITY")));
  return accountId;
}

/** A new address at the provider counts once HR has entered it too, or if the old account opens nothing. */
async function hasMoved(db: Db, account: { id: string; email: string }, email: string | null): Promise<boolean> {
  if (email === null || email === account.email) return false;
  const members = await db.selectFrom("members").select("pendingEmail").where("accountId", "=", account.id).execute();
  return members.length === 0 || members.some(({ pendingEmail }) => pendingEmail === email);
}
