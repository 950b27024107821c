import { rolesWith } from "@hr/rules/accounts/access";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Db } from "../../database/database.ts";
import type { Runtime } from "../../services.ts";
import { requireRecentProof } from "./second-factor/confirm-identity.ts";
import { replaceFactor } from "./second-factor/factors.ts";
import { endSessionsOfAccount, type Session } from "./sessions.ts";

/** Erases the sign-in and all that belongs to it. Members are the employers' records, and stay as invitations. */
export async function deleteAccount({ database, clock }: Runtime, session: Session, typedEmail: string): Promise<void> {
  const { accountId, email } = session;
  if (typedEmail !== email) throw new Refusal("NOT_YOUR_EMAIL", { field: "email" });
  if (session.secondFactorId !== null) requireRecentProof(session, clock());

  await database.owner.transaction().execute(async (db) => {
    for (const organisation of await lockOrganisationsRunBy(db, accountId)) {
      await checkOthersKeepHr(db, organisation, accountId);
    }

    await replaceFactor(db, accountId, null);
    await endSessionsOfAccount(db, accountId);
    await db.updateTable("members").set({ accountId: null }).where("accountId", "=", accountId).execute();
    await db.deleteFrom("signInCodes").where("email", "=", email).execute();
    await db.deleteFrom("accounts").where("id", "=", accountId).execute();
  });
}

/** Two people in HR who leave at once must not each count on the other. */
function lockOrganisationsRunBy(db: Db, accountId: string): Promise<{ id: string; name: string }[]> {
  const asHr = db
    .selectFrom("members")
    .select("orgId")
    .where("accountId", "=", accountId)
    .where("role", "in", rolesWith("organisation.manage"))
    .where("active", "=", true);
  return db
    .selectFrom("organisations")
    .select(["id", "name"])
    .where("id", "in", asHr)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

async function checkOthersKeepHr(db: Db, organisation: { id: string; name: string }, accountId: string): Promise<void> {
  const others = db
    .selectFrom("members")
    .select("id")
    .where("orgId", "=", organisation.id)
    .where("active", "=", true)
    .where("accountId", "is distinct from", accountId)
    .limit(1);
  const someone = await others.executeTakeFirst();
  const someoneInHr = await others
    .where("role", "in", rolesWith("organisation.manage"))
    .where("accountId", "is not", null)
    .executeTakeFirst();
  if (someone && !someoneInHr) throw new Refusal("ONLY_HR_ACCOUNT", { values: { organisation: organisation.name } });
}
